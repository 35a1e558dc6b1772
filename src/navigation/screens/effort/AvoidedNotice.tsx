import Ban from "lucide-react-native/icons/ban";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ViewProps } from "react-native";
import { Banner } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import {
  allowExercise,
  selectAvoidedExerciseIds,
} from "../../../store/profile/avoidedExercises";

interface AvoidedNoticeProps extends Pick<ViewProps, "style"> {
  exerciseId: string;
  title?: string;
}

/** Renders nothing unless the exercise is avoided. */
export function AvoidedNotice({
  exerciseId,
  title,
  style,
}: AvoidedNoticeProps): ReactNode {
  const { t } = useTranslation("effort");
  const write = useWrite();
  return (
    useAppSelector(selectAvoidedExerciseIds).includes(exerciseId) && (
      <Banner
        testID="avoided-notice"
        icon={Ban}
        title={title}
        style={style}
        message={t("avoid.notice")}
        action={{
          label: t("avoid.allow"),
          onPress: () => void write(allowExercise(exerciseId)),
        }}
      />
    )
  );
}

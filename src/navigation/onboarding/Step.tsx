import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  ProgressBar,
  Screen,
  type ScreenProps,
} from "../../components";
import type { ProfileAnswers } from "../../store/profile/thunks";
import { space } from "../../theme";
import type { ProfileEditor } from "../screens/settings/useProfileEditor";

interface Flow {
  step: number;
  total: number;
  /** After the last step it saves the profile, with these answers on top. */
  next: (lastAnswers?: ProfileAnswers) => void;
}

export interface StepProps extends ProfileEditor {
  flow: Flow;
}

/** The frame of a question: progress above, Continue below. */
export function Step({
  flow: { step, total, next },
  ...screen
}: ScreenProps & { flow: Flow }): ReactElement {
  const { t } = useTranslation(["onboarding", "common"]);
  return (
    <Screen
      center={
        <ProgressBar
          label={t("progress", { step, total })}
          value={step / total}
          style={styles.progress}
        />
      }
      footer={<Button label={t("common:continue")} onPress={() => next()} />}
      {...screen}
    />
  );
}

const styles = StyleSheet.create({ progress: { marginHorizontal: space.sm } });

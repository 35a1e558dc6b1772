import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import {
  selectDueDay,
  selectRotation,
} from "../../../store/programs/selectors";
import { StartProgramButton } from "./StartProgramButton";

/** The main action of a program's screen. */
export function ProgramFooter({
  programId,
}: {
  programId: string;
}): ReactElement {
  const { t } = useTranslation(["programs", "programList"]);
  const navigation = useNavigation();
  const dueDay = useAppSelector(selectDueDay);
  const rotation = useAppSelector((state) => selectRotation(state, programId));

  if (rotation?.templateIds.length === 0)
    return (
      <Button
        label={t("programList:addWorkouts")}
        onPress={() =>
          navigation.navigate("RotationEditor", { rotationId: programId })
        }
      />
    );
  if (dueDay?.programId === programId)
    return (
      <Button
        label={t("openDay", { day: dueDay.day })}
        onPress={() =>
          navigation.navigate("Preview", { source: dueDay.source })
        }
      />
    );
  return <StartProgramButton programId={programId} />;
}

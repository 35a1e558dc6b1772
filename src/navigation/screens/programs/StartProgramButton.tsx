import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import {
  selectDueDay,
  selectEnrollment,
} from "../../../store/programs/selectors";
import { startProgram } from "../../../store/programs/thunks";
import { getDueDay } from "../../../training/programs/enrollment";
import { getWording } from "./wording";

/** Starts or resumes a program that is not active, and says what becomes of the active one. */
export function StartProgramButton({
  programId,
}: {
  programId: string;
}): ReactElement {
  const { t } = useTranslation("programs");
  const write = useWrite();
  const dueDay = useAppSelector(selectDueDay);
  const enrollment = useAppSelector((state) =>
    selectEnrollment(state, programId),
  );

  function getLabel(): string {
    if (!enrollment) return t("start", getWording(programId));
    return enrollment.status === "completed"
      ? t("startAgain")
      : t("lapse.resume", { day: getDueDay(enrollment) });
  }

  return (
    <>
      {dueDay && (
        <Text variant="caption" tone="muted" align="center">
          {t("pausesActive", { name: dueDay.programName, day: dueDay.day })}
        </Text>
      )}
      <Button
        label={getLabel()}
        onPress={() => void write(startProgram(programId))}
      />
    </>
  );
}

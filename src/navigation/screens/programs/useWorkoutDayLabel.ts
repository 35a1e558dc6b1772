import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../store/hooks";
import { selectProgram } from "../../../store/programs/selectors";
import type { Workout } from "../../../training/types";
import { getWording } from "./wording";

/** "Challenge day 4". Undefined outside a program, or if its rotation was deleted. */
export function useWorkoutDayLabel({
  programId,
  programDay: day,
}: Workout): string | undefined {
  const { t } = useTranslation("programs");
  const name = useAppSelector((state) => selectProgram(state, programId)?.name);
  return name && t("journalDay", { ...getWording(programId), name, day });
}

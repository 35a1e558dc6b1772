import type { ProgramWeek } from "../../catalog/programs";
import type { FitChange } from "../fitting/types";

/** Whether a note still describes the workouts that fitting made `changes` to. */
export function isNoteAccurate(
  { noteRequires = {} }: Pick<ProgramWeek, "noteRequires">,
  changes: readonly FitChange[],
): boolean {
  const { exerciseIds = [], allSets = false } = noteRequires;
  return !changes.some(
    ({ kind, exerciseId }) =>
      exerciseIds.includes(exerciseId) || (allSets && kind !== "replaced"),
  );
}

import type { ExerciseFacts } from "../catalog/types";

const SECONDS_PER_REP = 4;
const SECONDS_TO_PICK_UP = 10;
const SECONDS_TO_SET_UP = 30;

interface Targets {
  exerciseId: string;
  targetSets: number;
  targetReps: number;
}

export function estimateMinutes(
  items: readonly Targets[],
  exerciseOf: (id: string) => Pick<ExerciseFacts, "perSide">,
  restSec: number,
): number {
  let seconds = 0;
  for (const { exerciseId, targetSets, targetReps } of items) {
    const sides = exerciseOf(exerciseId).perSide ? 2 : 1;
    const setSeconds =
      targetReps * sides * SECONDS_PER_REP + SECONDS_TO_PICK_UP;
    seconds += SECONDS_TO_SET_UP + targetSets * (setSeconds + restSec);
  }
  // No rest follows the last set.
  return Math.round(Math.max(0, seconds - restSec) / 60);
}

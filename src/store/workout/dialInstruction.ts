import { isSameWeight } from "../../training/equipment/weights";
import type { LoggedSet } from "../../training/types";
import { isSameSuperset } from "../../training/workout/setOrder";
import { selectIndependentDumbbellCount } from "../profile/equipment";
import { selectExerciseGetter } from "../profile/selectors";
import { selectTargetWeightKg } from "../sensor/playerStatus";
import { selectSensedDialKg } from "../sensor/selectors";
import type { RootState } from "../types";
import { selectActiveWorkout, selectCurrentSet } from "./selectors";

/** In a superset of one-dumbbell exercises at different weights, each keeps its own dumbbell. */
function usesOtherDumbbell(state: RootState, set: LoggedSet): boolean {
  const current = selectCurrentSet(state);
  return (
    current?.exercise.dumbbells === 1 &&
    current.exercise.id !== set.exerciseId &&
    isSameSuperset(current.item, set) &&
    !isSameWeight(current.weightKg, set.weightKg) &&
    selectExerciseGetter(state)(set.exerciseId).dumbbells === 1 &&
    selectIndependentDumbbellCount(state) === 2
  );
}

/** The sensor's reading, or else the weight of the latest set that used the dumbbells. */
export function selectDialPositionKg(state: RootState): number | null {
  const getExercise = selectExerciseGetter(state);
  const latestSet = selectActiveWorkout(state)?.sets.findLast(
    (set) =>
      set.weightKg > 0 &&
      getExercise(set.exerciseId).loadType === "dumbbell" &&
      !usesOtherDumbbell(state, set),
  );
  return selectSensedDialKg(state) ?? latestSet?.weightKg ?? null;
}

/** Null unless the current set has a dumbbell load. */
export function selectDialInstruction(
  state: RootState,
): "turnDial" | "keepDial" | "noDumbbell" | null {
  if (selectCurrentSet(state)?.exercise.loadType !== "dumbbell") return null;
  const targetKg = selectTargetWeightKg(state);
  if (targetKg === 0) return "noDumbbell";
  return isSameWeight(targetKg, selectDialPositionKg(state) ?? 0)
    ? "keepDial"
    : "turnDial";
}

import { createSelector } from "@reduxjs/toolkit";
import type { ExerciseSummary } from "../../db/history/mergeExercises";
import {
  findMergeConflict,
  type MergeConflict,
} from "../../training/history/exerciseMerge";
import {
  looksLikePairSum,
  type UncheckedLift,
} from "../../training/history/pairSums";
import { selectIsInActiveWorkout } from "../library/selectors";
import { selectDial, selectExerciseGetter } from "../profile/selectors";
import type { RootState } from "../types";

/** Those of `lifts` that the user is asked about. The trainer ignores them until then. */
export const selectSuspectedPairSums: (
  state: RootState,
  lifts: readonly UncheckedLift[],
) => UncheckedLift[] = createSelector(
  [
    (_state: RootState, lifts: readonly UncheckedLift[]) => lifts,
    selectExerciseGetter,
    selectDial,
  ],
  (lifts, getExercise, dial) =>
    lifts.filter((lift) =>
      looksLikePairSum(lift, getExercise(lift.exerciseId), dial),
    ),
);

export function selectMergeConflict(
  state: RootState,
  sourceId: string,
  targetId: string,
  sourceSummary: ExerciseSummary,
): MergeConflict | "activeWorkout" | null {
  if (selectIsInActiveWorkout(state, sourceId)) return "activeWorkout";
  const getExercise = selectExerciseGetter(state);
  return findMergeConflict(
    getExercise(sourceId),
    getExercise(targetId),
    sourceSummary.maxWeightKg > 0,
  );
}

import { createSelector } from "@reduxjs/toolkit";
import type { ExerciseMetadata } from "../../catalog/types";
import {
  findRestriction,
  type DumbbellCount,
} from "../../training/equipment/restrictions";
import type { Replacements } from "../../training/templates/savedSwaps";
import { selectPairedDevice } from "../sensor/selectors";
import type { RootState } from "../types";
import { selectAvoidedExerciseIds } from "./avoidedExercises";
import {
  selectExerciseGetter,
  selectProfile,
  selectSavedSwaps,
} from "./selectors";

type CanDoExercise = (exercise: ExerciseMetadata) => boolean;

/** False for an exercise that needs missing equipment, loads a spared area, or was reported as painful. */
export const selectCanDoExercise: (state: RootState) => CanDoExercise =
  createSelector(
    [selectProfile, selectAvoidedExerciseIds],
    (profile, avoidedIds): CanDoExercise =>
      (exercise) =>
        !avoidedIds.includes(exercise.id) &&
        !findRestriction(exercise, profile),
  );

/** The saved swaps whose replacement the user can do. */
export const selectUsableSwaps: (state: RootState) => Replacements =
  createSelector(
    [selectSavedSwaps, selectExerciseGetter, selectCanDoExercise],
    (swaps, getExercise, canDo) =>
      Object.fromEntries(
        Object.entries(swaps)
          .map(
            ([id, replacementId]) => [id, getExercise(replacementId)] as const,
          )
          .filter(([, replacement]) => canDo(replacement)),
      ),
  );

/** How many weights can stay dialed at once. A paired sensor reports only one dumbbell's. */
export function selectIndependentDumbbellCount(
  state: RootState,
): DumbbellCount {
  return selectPairedDevice(state) ? 1 : selectProfile(state).dumbbellCount;
}

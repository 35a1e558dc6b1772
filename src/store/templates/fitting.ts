import { createSelector } from "@reduxjs/toolkit";
import { fitWorkout } from "../../training/fitting/fitWorkout";
import type {
  FitContext,
  FitOptions,
  FittedWorkout,
  ProgramDays,
} from "../../training/fitting/types";
import { estimateWorkoutSeconds } from "../../training/fitting/workoutDuration";
import { applySavedSwaps } from "../../training/templates/savedSwaps";
import type { Template, TemplateItem } from "../../training/types";
import {
  selectCanDoExercise,
  selectUsableSwaps,
  selectIndependentDumbbellCount,
} from "../profile/equipment";
import { selectExerciseGetter, selectProfile } from "../profile/selectors";
import type { RootState } from "../types";
import type { WorkoutDraft } from "./workoutDraft";

export const selectFitContext: (state: RootState) => FitContext =
  createSelector(
    [
      selectExerciseGetter,
      selectCanDoExercise,
      selectUsableSwaps,
      selectProfile,
      selectIndependentDumbbellCount,
    ],
    (getExercise, canDo, savedSwaps, profile, independentDumbbellCount) => ({
      getExercise,
      canDo,
      savedSwaps,
      experience: profile.experience,
      defaultRestSec: profile.restDefaultSec,
      guidedWarmUp: profile.guidedWarmUp,
      dialFreeSupersets: profile.dialFreeSupersets,
      independentDumbbellCount,
    }),
  );

type MinutesEstimator = (items: readonly TemplateItem[]) => number;

/** How long a workout takes with the user's own rest, guided warm-up and supersets. */
export const selectMinutesEstimator: (state: RootState) => MinutesEstimator =
  createSelector(
    [selectFitContext],
    (context): MinutesEstimator =>
      (items) =>
        Math.round(estimateWorkoutSeconds(items, context) / 60),
  );

type WorkoutFitter = (
  items: readonly TemplateItem[],
  options?: Partial<FitOptions>,
) => FittedWorkout;

/** `fitWorkout` for this user. `minutes` defaults to the profile's. */
export const selectWorkoutFitter: (state: RootState) => WorkoutFitter =
  createSelector(
    [selectFitContext, selectProfile],
    (context, { workoutMinutes }): WorkoutFitter =>
      (items, { minutes = workoutMinutes, ...options } = {}) =>
        fitWorkout(items, context, { minutes, ...options }),
  );

type TemplateItemsGetter = (template: Template) => TemplateItem[];

/** The items that a template opens with. Only a built-in one is fitted unasked. */
export const selectTemplateItemsGetter: (
  state: RootState,
) => TemplateItemsGetter = createSelector(
  [selectWorkoutFitter, selectUsableSwaps],
  (fit, savedSwaps): TemplateItemsGetter =>
    ({ source, items }) =>
      source === "builtin"
        ? fit(items).items
        : applySavedSwaps(items, savedSwaps),
);

/** Fits the items of `draft`, and keeps the originals for the Preview. */
export function fitDraft(
  state: RootState,
  draft: WorkoutDraft,
  programDays?: ProgramDays,
): WorkoutDraft {
  const { items } = selectWorkoutFitter(state)(draft.items, { programDays });
  return { ...draft, items, unfitted: { items: draft.items, programDays } };
}

import { createSelector } from "@reduxjs/toolkit";
import {
  buildWorkout,
  DEFAULT_BUILT_MINUTES,
  type BuildRequest,
  type BuiltWorkout,
} from "../../training/building/buildWorkout";
import { getTrainableRegions } from "../../training/building/movements";
import type { BodyRegion } from "../../training/history/balance";
import { selectProfile } from "../profile/selectors";
import type { RootState } from "../types";
import { selectFitContext } from "./fitting";

export function selectBuiltMinutes(state: RootState): number {
  return selectProfile(state).workoutMinutes ?? DEFAULT_BUILT_MINUTES;
}

export const selectTrainableRegions: (state: RootState) => BodyRegion[] =
  createSelector([selectFitContext], getTrainableRegions);

type WorkoutBuilder = (request: BuildRequest) => BuiltWorkout;

/** `buildWorkout` for this user's minutes and equipment. */
export const selectWorkoutBuilder: (state: RootState) => WorkoutBuilder =
  createSelector(
    [selectBuiltMinutes, selectFitContext],
    (minutes, context): WorkoutBuilder =>
      (request) =>
        buildWorkout(request, minutes, context),
  );

import { createSelector } from "@reduxjs/toolkit";
import type { SensorContext, SensorState } from "../../training/sensor/types";
import type { ActiveWorkout } from "../../training/types";
import { getItem, getLatestPlannedSet } from "../../training/workout/plan";
import { selectProfile } from "../profile/selectors";
import type { RootState } from "../types";
import {
  selectActiveWorkout,
  selectCurrentSet,
  selectDraft,
  selectFollowingSet,
} from "../workout/selectors";
import { selectTargetWeightKg } from "./playerStatus";

function getPreviousSet(
  activeWorkout: ActiveWorkout,
): SensorContext["previousSet"] {
  const logged = activeWorkout.sets.at(-1);
  const planned = getLatestPlannedSet(activeWorkout);
  const item = planned && getItem(activeWorkout.plan, planned.itemId);
  return logged && item
    ? { ...planned, item, completedAt: logged.completedAt }
    : null;
}

export const selectSensorContext: (state: RootState) => SensorContext =
  createSelector(
    [
      selectActiveWorkout,
      selectCurrentSet,
      selectFollowingSet,
      selectTargetWeightKg,
      (state: RootState) => selectProfile(state).followAlong,
    ],
    (activeWorkout, set, followingSet, targetWeightKg, isFollowingAlong) => ({
      rest: activeWorkout?.plan.rest ?? null,
      previousSet: activeWorkout && getPreviousSet(activeWorkout),
      set,
      followingSet,
      targetWeightKg,
      isFollowingAlong,
    }),
  );

export const selectSensorState: (state: RootState) => SensorState =
  createSelector(
    [(state: RootState) => state.sensor.memory, selectDraft],
    (memory, draft) => ({ ...memory, draft }),
  );

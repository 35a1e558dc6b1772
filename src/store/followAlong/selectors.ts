import { createSelector } from "@reduxjs/toolkit";
import { createMeasure, getMeasure } from "../../training/measures";
import {
  createSensedDraft,
  getCountedDraft,
  usesSensor,
} from "../../training/sensor/sensedDraft";
import type { LoggedSet, Measure } from "../../training/types";
import {
  getCompletedAmount,
  getPacePosition,
  getSensedPosition,
  type PacedSet,
  type PacePosition,
} from "../../training/workout/draft/paced";
import type { PacedDraft } from "../../training/workout/draft/types";
import {
  getProvisionalSets,
  isBetweenExercises,
} from "../../training/workout/followAlong";
import { selectProfile } from "../profile/selectors";
import { selectIsSensorActive } from "../sensor/selectors";
import type { RootState } from "../types";
import { selectDialInstruction } from "../workout/dialInstruction";
import {
  selectActiveWorkout,
  selectCurrentSet,
  selectDraft,
  selectRest,
  selectRunningTimer,
  selectSensedDraft,
  selectSetValues,
} from "../workout/selectors";

export function selectIsFollowingAlong(state: RootState): boolean {
  return selectProfile(state).followAlong;
}

export const selectProvisionalSets: (state: RootState) => LoggedSet[] =
  createSelector(
    [selectActiveWorkout, (state: RootState) => state.followAlong.pacedSetIds],
    (activeWorkout, pacedSetIds) =>
      getProvisionalSets(activeWorkout?.sets ?? [], pacedSetIds),
  );

export function selectPacedDraft(state: RootState): PacedDraft | null {
  const draft = selectDraft(state);
  return draft?.mode === "paced" ? draft : null;
}

/** The current set, with the target that its field shows. */
export const selectPacedSet: (state: RootState) => PacedSet | null =
  createSelector(
    [selectCurrentSet, selectSetValues],
    (set, values) =>
      set && values && { exercise: set.exercise, target: getMeasure(values) },
  );

export const selectPacePosition: (state: RootState) => PacePosition | null =
  createSelector(
    [selectPacedDraft, selectPacedSet],
    (draft, set) =>
      draft && set && getPacePosition(draft.pace, set, draft.advancedTo),
  );

/** `selectPacedSet` for a set that the sensor counts, whose field shows the count and not the target. */
export const selectSensedSet: (state: RootState) => PacedSet | null =
  createSelector(
    [
      selectCurrentSet,
      (state: RootState) => selectSensedDraft(state)?.enteredReps,
    ],
    (set, enteredReps) =>
      set && {
        exercise: set.exercise,
        target: enteredReps ? createMeasure("reps", enteredReps) : set.target,
      },
  );

/** The sensor's count as a position, with any correction that the user made. */
export const selectSensedPosition: (state: RootState) => PacePosition | null =
  createSelector(
    [selectSensedDraft, selectSensedSet],
    (draft, set) =>
      set && getSensedPosition(draft ?? createSensedDraft(0), set),
  );

/** The reps or seconds paced so far in the current set. Null before the first. */
export const selectPacedMeasure: (state: RootState) => Measure | null =
  createSelector([selectPacePosition, selectPacedSet], (position, set) => {
    if (!position || !set) return null;
    const amount = getCompletedAmount(position.completedBeats, set);
    return amount > 0 ? createMeasure(set.target.metric, amount) : null;
  });

/** Whether the dumbbell counts the current set, or will from its first rep. */
function selectIsSetSensed(state: RootState): boolean {
  const set = selectCurrentSet(state);
  const draft = selectDraft(state);
  if (getCountedDraft(draft)) return true;
  if (!set || !usesSensor(set) || !selectIsSensorActive(state)) return false;
  if (selectSetValues(state)?.weightKg === 0) return false;
  return draft?.mode === "manual"
    ? draft.origin !== "offlineEntry"
    : draft?.mode === "sensed";
}

/** Whether the sensor may have missed reps of the current set, which therefore cannot log itself. */
export function selectNeedsCountCheck(state: RootState): boolean {
  const draft = getCountedDraft(selectDraft(state));
  return draft !== null && (draft.mayMissReps || !selectIsSensorActive(state));
}

/** Whether a tap is due: after an exercise or superset, or before a turn of the dial. */
function selectNeedsConfirmation(state: RootState): boolean {
  const activeWorkout = selectActiveWorkout(state);
  const latestSet = activeWorkout?.sets.at(-1);
  if (!activeWorkout || !latestSet) return false;
  const draft = selectDraft(state);
  if (!draft) return selectProvisionalSets(state).length > 0;
  const hasStarted = draft.mode === "paced" || getCountedDraft(draft) !== null;
  if (hasStarted || latestSet.id === state.followAlong.confirmedSetId)
    return false;
  return (
    isBetweenExercises(activeWorkout) ||
    selectDialInstruction(state) === "turnDial"
  );
}

/** A rest may be running while it is "waiting". */
export type FollowAlongStatus =
  "off" | "waiting" | "resting" | "paused" | "pacing" | "sensing";

export function selectFollowAlongStatus(state: RootState): FollowAlongStatus {
  // A timer that was started by hand is also ended by hand.
  if (!selectIsFollowingAlong(state) || selectRunningTimer(state)) return "off";
  if (selectNeedsConfirmation(state)) return "waiting";
  if (!selectCurrentSet(state)) return "off";
  if (selectRest(state)) return "resting";
  if (state.followAlong.isPaused) return "paused";
  return selectIsSetSensed(state) ? "sensing" : "pacing";
}

/** Whether the awaited tap is optional: the first rep starts the set, and no paced set needs confirming. */
export function selectStartsOnRep(state: RootState): boolean {
  return selectIsSetSensed(state) && selectProvisionalSets(state).length === 0;
}

/** Whether a set is under way with no tap needed to log it. */
export function selectIsHandsFree(state: RootState): boolean {
  const status = selectFollowAlongStatus(state);
  return status === "pacing" || status === "sensing";
}

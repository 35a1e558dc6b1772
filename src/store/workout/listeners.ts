import { isAnyOf } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { replaceDrafts } from "../../db/workout/drafts";
import { SECOND } from "../../training/dates";
import { appBackgrounded, appLaunched } from "../lifecycle";
import { selectProfile } from "../profile/selectors";
import type { Listen } from "../types";
import { updateDraft } from "./draftThunks";
import { syncBodyWeight } from "./lifecycleThunks";
import { selectRunningTimer } from "./selectors";
import { workoutLoaded } from "./slice";

/**
 * Writes the drafts in the background. At most one write is queued, so a burst
 * of reps does not delay Complete Set. The next change repairs a failed write.
 */
export function storeDrafts(listen: Listen): void {
  let isWriteQueued = false;
  listen({
    predicate: (action, { workout }, previousState) =>
      workout.activeWorkout !== null &&
      !workoutLoaded.match(action) &&
      !shallowEqual(workout.drafts, previousState.workout.drafts),
    effect: async (_action, { getState, extra: { db, runExclusive } }) => {
      if (isWriteQueued) return;
      isWriteQueued = true;
      await runExclusive(async () => {
        isWriteQueued = false;
        const { activeWorkout, drafts } = getState().workout;
        if (!activeWorkout) return;
        const workoutId = activeWorkout.workout.id;
        await db.write((sql) => replaceDrafts(sql, workoutId, drafts));
      });
    },
  });
}

/** Stops a running timer when the app leaves the screen, so that the Player asks for the time held. */
export function interruptTimer(listen: Listen): void {
  listen({
    matcher: isAnyOf(appBackgrounded, appLaunched),
    effect: async (action, { dispatch, getState, extra: { services } }) => {
      const timer = selectRunningTimer(getState());
      if (!timer) return;
      // The time of a kill is unknown, so at most the target is proposed.
      const now = appLaunched.match(action)
        ? Math.min(services.now(), timer.startsAt + timer.targetSec * SECOND)
        : services.now();
      await dispatch(updateDraft({ type: "timerInterrupted", now }));
    },
  });
}

export function followBodyWeight(listen: Listen): void {
  listen({
    predicate: (_action, state, previousState) =>
      selectProfile(state).bodyWeightKg !==
      selectProfile(previousState).bodyWeightKg,
    effect: (_action, { dispatch }) => dispatch(syncBodyWeight()),
  });
}

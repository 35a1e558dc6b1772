import { isAnyOf } from "@reduxjs/toolkit";
import { writeTally } from "../../db/sensorTally";
import { isStale } from "../../training/sensorEvents";
import { appForegrounded, appLaunched } from "../lifecycle";
import type { Listen } from "../types";
import { workoutClosed, workoutStarted } from "../workout/slice";
import { catchUpWithSensor } from "./backlog";
import { selectConnectionStatus, selectPairedDevice } from "./selectors";
import { arrived, connectionChanged } from "./slice";
import { checkOnDumbbell, noteDumbbellSeen, refreshBattery } from "./thunks";

export function followDumbbell(listen: Listen): void {
  listen({
    actionCreator: appLaunched,
    effect: (_action, { dispatch, getState, extra: { services } }) => {
      const { dumbbell } = services;
      dumbbell.onEvent((event) => {
        if (!isStale(event, services.now())) dispatch(arrived(event));
      });
      dumbbell.onBatteryChange(
        (percent) => void dispatch(noteDumbbellSeen(percent)),
      );
      dumbbell.onConnectionChange((connection) => {
        if (selectConnectionStatus(getState()) === "connected")
          void dispatch(noteDumbbellSeen(null));
        dispatch(connectionChanged(connection));
        if (connection.status === "connected") void dispatch(refreshBattery());
        else dispatch(arrived({ type: "gap" }));
      });
      // Any earlier, and loading the pairing would connect with nobody listening.
      followPairing(listen);
    },
  });

  listen({
    matcher: isAnyOf(appLaunched, appForegrounded, workoutStarted),
    effect: (_action, { dispatch }) => dispatch(checkOnDumbbell()),
  });

  listen({
    matcher: isAnyOf(arrived, workoutClosed),
    // The Player shows a failure, and the next arrival tries again.
    effect: (_action, { dispatch }) =>
      dispatch(catchUpWithSensor()).catch(() => undefined),
  });
}

/** Forgetting, a change of model, a wipe and a restore all come down to this. */
function followPairing(listen: Listen): void {
  listen({
    predicate: (_action, state, before) =>
      selectPairedDevice(state)?.id !== selectPairedDevice(before)?.id,
    effect: (_action, { dispatch, getState, extra: { services } }) =>
      selectPairedDevice(getState())
        ? dispatch(checkOnDumbbell())
        : services.dumbbell.disconnect(),
  });
}

/**
 * Writes the tally in the background. At most one write is queued, so a burst
 * of reps does not delay Complete Set. The next change repairs a failed write.
 */
export function storeTally(listen: Listen): void {
  let isWriteQueued = false;
  listen({
    predicate: (_action, state, previousState) =>
      state.workout.tally !== previousState.workout.tally,
    effect: async (_action, { getState, extra: { db } }) => {
      if (isWriteQueued) return;
      isWriteQueued = true;
      try {
        await db.write((sql) => {
          isWriteQueued = false;
          const { tally, undoneKg } = getState().workout;
          // After a relaunch, an undone set's values would count as entered reps.
          return writeTally(sql, undoneKg === null ? tally : null);
        });
      } catch {
        // If BEGIN fails, the callback above does not run.
        isWriteQueued = false;
      }
    },
  });
}

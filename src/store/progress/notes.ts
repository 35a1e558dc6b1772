import { createAction } from "@reduxjs/toolkit";
import { updateWorkout } from "../../db/workouts";
import { historyChanged } from "../reads";
import type { AppThunk, Listen } from "../types";

const PAUSE_IN_TYPING_MS = 300;

const workoutNoted = createAction("progress/workoutNoted");

export function noteWorkout(workoutId: string, note: string): AppThunk {
  return async (dispatch, _getState, { db, services }) => {
    await db.write((sql) =>
      updateWorkout(sql, workoutId, { note, editedAt: services.now() }),
    );
    dispatch(workoutNoted());
  };
}

/** A note is stored at every keystroke, but the lists and charts need not be read again for each. */
export function refreshAfterNoting(listen: Listen): void {
  listen({
    actionCreator: workoutNoted,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      await api.delay(PAUSE_IN_TYPING_MS);
      api.dispatch(historyChanged());
    },
  });
}

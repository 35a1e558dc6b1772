import { createAction } from "@reduxjs/toolkit";
import { historyChanged } from "../reads";
import type { Listen } from "../types";

export const EDIT_DEBOUNCE_MS = 250;

/** A saved workout's sets, date or note changed. */
export const workoutEdited = createAction("progress/workoutEdited");

/** Refetches the lists and charts behind the edited workout, once the edits pause. */
export function refreshAfterEdit(listen: Listen): void {
  listen({
    actionCreator: workoutEdited,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      await api.delay(EDIT_DEBOUNCE_MS);
      api.dispatch(historyChanged());
    },
  });
}

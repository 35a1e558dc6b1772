import { updateWorkoutNote } from "../../db/history/noteWords";
import { reads } from "../reads";
import type { AppThunk } from "../types";

/** It runs at each keystroke, so it refreshes no query. Dispatch `notesChanged` after the last. */
export function noteWorkout(workoutId: string, note: string): AppThunk {
  return (_dispatch, _getState, { db, services }) =>
    db.write((sql) => updateWorkoutNote(sql, workoutId, note, services.now()));
}

export function notesChanged(): ReturnType<typeof reads.util.invalidateTags> {
  return reads.util.invalidateTags(["Notes"]);
}

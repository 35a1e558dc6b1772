import { updateWorkout } from "../../db/workouts";
import type { AppThunk } from "../types";
import { workoutEdited } from "./refreshAfterEdit";

export function noteWorkout(workoutId: string, note: string): AppThunk {
  return async (dispatch, _getState, { db, services }) => {
    await db.write((sql) =>
      updateWorkout(sql, workoutId, { note, editedAt: services.now() }),
    );
    dispatch(workoutEdited());
  };
}

import { writeAvoidedExercise } from "../../db/profile/avoidedExercises";
import { deleteSavedSwap } from "../../db/templates/savedSwaps";
import type { AppThunk, RootState } from "../types";
import { setupChanged } from "./slice";
import { changeSetup, readSetup } from "./thunks";

/** The exercises that nothing may suggest. */
export function selectAvoidedExerciseIds(state: RootState): string[] {
  return state.setup.avoidedExerciseIds;
}

export function avoidExercise(exerciseId: string): AppThunk {
  return changeSetup("avoidedExerciseIds", (sql) =>
    writeAvoidedExercise(sql, exerciseId, true),
  );
}

/** Also deletes the saved swap, which would otherwise go on replacing the exercise. */
export function allowExercise(exerciseId: string): AppThunk {
  return async (dispatch, _getState, { db }) => {
    const changed = await db.write(async (sql) => {
      await writeAvoidedExercise(sql, exerciseId, false);
      await deleteSavedSwap(sql, exerciseId);
      return readSetup(sql, ["avoidedExerciseIds", "savedSwaps"]);
    });
    dispatch(setupChanged(changed));
  };
}

import { writeOwnExercises } from "../../db/ownExercises";
import {
  archiveOrDeleteExercise,
  hasHistory,
} from "../../db/removeOwnExercise";
import type { OwnExercise } from "../../training/types";
import { setupChanged } from "../setup/slice";
import { changeSetup, readSetup } from "../setup/thunks";
import type { AppThunk } from "../types";

export function saveOwnExercise(exercise: OwnExercise): AppThunk {
  return changeSetup("ownExercises", (sql) =>
    writeOwnExercises(sql, [exercise]),
  );
}

export function checkHistory(exerciseId: string): AppThunk<boolean> {
  return (_dispatch, _getState, { db }) =>
    db.read((sql) => hasHistory(sql, exerciseId));
}

export function removeOwnExercise(id: string): AppThunk {
  return async (dispatch, _getState, { db }) => {
    const changed = await db.write(async (sql) => {
      await archiveOrDeleteExercise(sql, id);
      return readSetup(sql, [
        "ownExercises",
        "templates",
        "exerciseNotes",
        "standingSwaps",
      ]);
    });
    dispatch(setupChanged(changed));
  };
}

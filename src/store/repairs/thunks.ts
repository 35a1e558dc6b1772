import {
  confirmImportedWeights,
  halveImportedWeights,
} from "../../db/history/importedWeights";
import {
  mergeExercises,
  readExerciseSummary,
} from "../../db/history/mergeExercises";
import type { Undo } from "../../db/history/undoableChanges";
import type { Sql } from "../../db/sql";
import { selectCustomExercise } from "../library/selectors";
import { historyChanged } from "../reads";
import { reloadFromDatabase } from "../reload";
import type { AppThunk } from "../types";
import { replanExercises } from "../workout/planThunks";
import { selectMergeConflict } from "./selectors";

/** Commits `repair` and resolves to the thunk that undoes it. `refresh` runs after both. */
function runRepair(
  repair: (sql: Sql) => Promise<Undo>,
  refresh: AppThunk,
): AppThunk<AppThunk> {
  return async (dispatch, _getState, { db }) => {
    const undo = await db.write(repair);
    await dispatch(refresh);
    return async () => {
      await db.write(undo);
      await dispatch(refresh);
    };
  };
}

/** Stores how the imported weights of `exerciseIds` were counted, and halves them if `isPairSum`. */
export function resolveImportedWeights(
  exerciseIds: readonly string[],
  isPairSum: boolean,
): AppThunk<AppThunk> {
  const resolve = isPairSum ? halveImportedWeights : confirmImportedWeights;
  return runRepair(
    (sql) => resolve(sql, exerciseIds),
    async (dispatch) => {
      dispatch(historyChanged());
      await dispatch(
        replanExercises(exerciseIds, { includesRepeats: isPairSum }),
      );
    },
  );
}

export function mergeCustomExercise(
  sourceId: string,
  targetId: string,
): AppThunk<AppThunk> {
  return (dispatch, getState) =>
    dispatch(
      runRepair(async (sql) => {
        if (
          sourceId === targetId ||
          !selectCustomExercise(getState(), sourceId)
        )
          throw new Error(
            "sourceId must be a custom exercise other than targetId.",
          );
        const summary = await readExerciseSummary(sql, sourceId);
        const conflict = selectMergeConflict(
          getState(),
          sourceId,
          targetId,
          summary,
        );
        if (conflict) throw new Error(`The merge has a conflict: ${conflict}.`);
        return mergeExercises(sql, sourceId, targetId);
      }, reloadFromDatabase()),
    );
}

import { fromCustomExercise } from "../../catalog/exercises";
import type { Exercise } from "../../catalog/types";
import { refreshExerciseHistory } from "../../db/history/derivedData";
import { writeCustomExercises } from "../../db/profile/customExercises";
import {
  archiveOrDeleteExercise,
  hasHistory,
} from "../../db/profile/removeCustomExercise";
import type { Sql } from "../../db/sql";
import {
  readTemplates,
  writeTemplateItems,
} from "../../db/templates/templates";
import { changesMetricOrLoad } from "../../training/profile/customExercises";
import { convertItemRanges } from "../../training/templates/templates";
import type { CustomExercise } from "../../training/types";
import { setupChanged } from "../profile/slice";
import { changeSetup, readSetup } from "../profile/thunks";
import { historyChanged } from "../reads";
import type { AppThunk } from "../types";
import { selectCustomExercise, selectIsInActiveWorkout } from "./selectors";

async function convertTemplateRanges(
  sql: Sql,
  exercise: Exercise,
): Promise<void> {
  for (const { id, items } of await readTemplates(sql)) {
    if (!items.some((item) => item.exerciseId === exercise.id)) continue;
    const convertedItems = items.map((item) =>
      item.exerciseId === exercise.id
        ? convertItemRanges(item, exercise)
        : item,
    );
    await writeTemplateItems(sql, id, convertedItems);
  }
}

/** Logged sets keep their values. Their totals and records, and the templates' targets, follow `exercise`. */
function redefineExercise(exercise: CustomExercise): AppThunk {
  return async (dispatch, getState, { db }) => {
    if (selectIsInActiveWorkout(getState(), exercise.id))
      throw new Error(
        "The metric and loadType of an exercise in the active workout cannot change.",
      );
    const changed = await db.write(async (sql) => {
      await writeCustomExercises(sql, [exercise]);
      await convertTemplateRanges(sql, fromCustomExercise(exercise));
      await refreshExerciseHistory(sql, exercise.id);
      return readSetup(sql, ["customExercises", "templates"]);
    });
    dispatch(setupChanged(changed));
    dispatch(historyChanged());
  };
}

export function saveCustomExercise(exercise: CustomExercise): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      changesMetricOrLoad(
        selectCustomExercise(getState(), exercise.id),
        exercise,
      )
        ? redefineExercise(exercise)
        : changeSetup("customExercises", (sql) =>
            writeCustomExercises(sql, [exercise]),
          ),
    );
}

export function checkHistory(exerciseId: string): AppThunk<boolean> {
  return (_dispatch, _getState, { db }) =>
    db.read((sql) => hasHistory(sql, exerciseId));
}

export function removeCustomExercise(id: string): AppThunk {
  return async (dispatch, _getState, { db }) => {
    const changed = await db.write(async (sql) => {
      await archiveOrDeleteExercise(sql, id);
      return readSetup(sql, [
        "customExercises",
        "templates",
        "exerciseNotes",
        "savedSwaps",
      ]);
    });
    dispatch(setupChanged(changed));
  };
}

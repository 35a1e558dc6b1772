import {
  deleteBodyWeightRow,
  writeBodyWeight,
} from "../../db/history/bodyWeights";
import type { Sql } from "../../db/sql";
import type { BodyWeightEntry } from "../../training/profile/bodyWeight";
import type { LocalDay } from "../../training/types";
import { historyChanged } from "../reads";
import type { AppThunk } from "../types";
import { changeSetup } from "./thunks";

/** The log determines the profile's body weight and the calories of workouts. */
function changeLog(write: (sql: Sql) => Promise<void>): AppThunk {
  return async (dispatch) => {
    await dispatch(changeSetup("profile", write));
    dispatch(historyChanged());
  };
}

export function saveBodyWeight(entry: BodyWeightEntry): AppThunk {
  return changeLog((sql) => writeBodyWeight(sql, entry));
}

export function deleteBodyWeight(day: LocalDay): AppThunk {
  return changeLog((sql) => deleteBodyWeightRow(sql, day));
}

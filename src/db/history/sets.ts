import { countsForRecords } from "../../training/history/totals";
import { getAmount, getMeasure } from "../../training/measures";
import type { LoggedSet, Workout } from "../../training/types";
import { IN_LIST, readManyRows, upsertRows, type Sql } from "../sql";

/** The columns of a set that are not derived. */
export const ENTERED_SET_COLUMNS = [
  "workoutId",
  "id",
  "exerciseId",
  "plannedSetId",
  "sequence",
  "kind",
  "reps",
  "seconds",
  "weightKg",
  "rpe",
  "supersetId",
  "source",
  "note",
  "completedAt",
] as const satisfies (keyof LoggedSet)[];

const COLUMNS = [...ENTERED_SET_COLUMNS, "setNo", "weightKey"] as const;

const SETS_TABLE = {
  key: ["workoutId", "id"],
  columns: [...COLUMNS, "workoutStartedAt", "recordMetric", "recordAmount"],
} as const;

/** The select list of a `LoggedSet`. */
export const SET_COLUMNS = COLUMNS.map((column) => `sets.${column}`).join();

/** Each workout's sets in their order. To change sets, see `changeSets`. */
export function readSets(
  sql: Sql,
  workoutIds: readonly string[],
): Promise<LoggedSet[]> {
  return readManyRows(
    sql,
    COLUMNS,
    `SELECT ${SET_COLUMNS} FROM sets WHERE workoutId ${IN_LIST}
     ORDER BY workoutId, sequence, setNo`,
    [JSON.stringify(workoutIds)],
  );
}

/** For `changeSets` only, which keeps the derived data in step. */
export function upsertSets(
  sql: Sql,
  writes: readonly { workout: Workout; written: readonly LoggedSet[] }[],
): Promise<void> {
  const rows = writes.flatMap(({ workout, written }) =>
    written.map((set) => {
      const measure = countsForRecords(set) ? getMeasure(set) : null;
      return {
        ...set,
        workoutStartedAt: workout.startedAt,
        recordMetric: measure && measure.metric,
        recordAmount: measure && getAmount(measure),
      };
    }),
  );
  return upsertRows(sql, "sets", SETS_TABLE, rows);
}

/** For `changeSets` only. */
export async function deleteSets(
  sql: Sql,
  sets: readonly LoggedSet[],
): Promise<void> {
  if (sets.length === 0) return;
  await sql.run(
    `DELETE FROM sets WHERE (workoutId, id) IN
     (SELECT CAST(value ->> 0 AS TEXT), CAST(value ->> 1 AS TEXT) FROM json_each(?))`,
    [JSON.stringify(sets.map((set) => [set.workoutId, set.id]))],
  );
}

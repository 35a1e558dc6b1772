import type { LoggedSet } from "../training/types";
import { IN_LIST, type Sql } from "./sql";

/** Each workout's sets in their order. To change sets, see `changeSets`. */
export function readSets(
  sql: Sql,
  workoutIds: readonly string[],
): Promise<LoggedSet[]> {
  return sql.all(
    `SELECT * FROM sets WHERE workoutId ${IN_LIST} ORDER BY workoutId, sequence, setNo`,
    [JSON.stringify(workoutIds)],
  );
}

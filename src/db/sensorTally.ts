import type { Tally } from "../training/tally";
import type { Sql } from "./sql";

const COLUMNS = [
  "slot",
  "counted",
  "dialKg",
  "repOffset",
  "correctedKg",
  "splitFrom",
] as const satisfies (keyof Tally)[];

export async function readTally(sql: Sql): Promise<Tally | null> {
  const [row] = await sql.all<Tally>(
    `SELECT ${COLUMNS.join()}, isExtra FROM sensor_tally`,
  );
  return row ? { ...row, isExtra: Boolean(row.isExtra) } : null;
}

/** It is stored with the workout in progress, and not at all if there is none. */
export function writeTally(sql: Sql, tally: Tally | null): Promise<void> {
  if (!tally) return sql.run("DELETE FROM sensor_tally");
  return sql.run(
    `INSERT OR REPLACE INTO sensor_tally (workoutId, ${COLUMNS.join()}, isExtra)
     SELECT workoutId, ${COLUMNS.map(() => "?").join()}, ? FROM plan_positions`,
    [...COLUMNS.map((column) => tally[column]), Number(tally.isExtra)],
  );
}

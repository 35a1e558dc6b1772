import type { Sql } from "../sql";
import { changeSets } from "./changeSets";
import { refreshRecords } from "./records";

/** Recomputes everything that follows from the sets, by the current rules. */
export async function rebuildDerivedData(sql: Sql): Promise<void> {
  const rows = await sql.all<{ workoutId: string }>(
    "SELECT id AS workoutId FROM workouts ORDER BY id",
  );
  await changeSets(
    sql,
    rows.map(({ workoutId }) => ({ workoutId, put: "all" })),
    { cause: "transfer" },
  );
}

/** Recomputes the totals and records of an exercise whose load type has changed. */
export async function refreshExerciseHistory(
  sql: Sql,
  exerciseId: string,
): Promise<void> {
  const rows = await sql.all<{ workoutId: string }>(
    `SELECT workoutId FROM exercise_totals WHERE exerciseId = ?
     UNION SELECT id FROM workouts WHERE state = 'in_progress'`,
    [exerciseId],
  );
  await changeSets(sql, rows, { cause: "transfer" });
  await refreshRecords(sql, new Set([exerciseId]));
}

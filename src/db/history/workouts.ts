import type { Instant, LocalDay, Workout } from "../../training/types";
import { IN_LIST, insertRows, type Sql, type SqlValue } from "../sql";

const COLUMNS = [
  "id",
  "state",
  "name",
  "muscleGroup",
  "templateId",
  "programId",
  "programDay",
  "enrollmentId",
  "startedAt",
  "endedAt",
  "updatedAt",
  "editedAt",
  "localDay",
  "utcOffsetMin",
  "bodyWeightKg",
  "note",
  "setCount",
  "repCount",
  "holdSec",
  "volumeKg",
  "caloriesEst",
  "healthSyncState",
  "healthRecordId",
  "importBatchId",
  "sourceKey",
] as const satisfies (keyof Workout)[];

export function insertWorkouts(
  sql: Sql,
  workouts: readonly Workout[],
): Promise<void> {
  return insertRows(sql, "workouts", COLUMNS, workouts);
}

/** Totals are `changeSets`'s to write. Call it too after moving a workout's date. */
export function updateWorkout(
  sql: Sql,
  id: string,
  patch: Partial<Workout>,
): Promise<void> {
  const columns = COLUMNS.filter((column) => column in patch);
  const values: SqlValue[] = columns.map((column) => patch[column] ?? null);
  return sql.run(
    `UPDATE workouts SET ${columns.map((column) => `${column} = ?`).join()} WHERE id = ?`,
    [...values, id],
  );
}

export function readWorkouts(
  sql: Sql,
  ids: readonly string[],
): Promise<Workout[]> {
  return sql.all(`SELECT * FROM workouts WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
}

export async function readWorkout(
  sql: Sql,
  id: string,
): Promise<Workout | null> {
  const [workout] = await readWorkouts(sql, [id]);
  return workout ?? null;
}

export async function readStartTimesSince(
  sql: Sql,
  day: LocalDay,
): Promise<Instant[]> {
  const rows = await sql.all<{ startedAt: Instant }>(
    `SELECT startedAt FROM workouts
     WHERE state = 'completed' AND localDay >= ? ORDER BY startedAt`,
    [day],
  );
  return rows.map((row) => row.startedAt);
}

export async function readTotalSetCount(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ setCount: number | null }>(
    "SELECT sum(setCount) AS setCount FROM workouts",
  );
  return row?.setCount ?? 0;
}

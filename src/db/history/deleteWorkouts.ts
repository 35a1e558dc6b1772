import { queueHealthWork } from "./healthQueue";
import { refreshRecords } from "./records";
import { IN_LIST, type Sql } from "../sql";

/** Deletes workouts with their sets, and queues the deletion of any health records. */
export async function deleteWorkouts(
  sql: Sql,
  ids: readonly string[],
): Promise<void> {
  const params = [JSON.stringify(ids)];
  const exercises = await sql.all<{ id: string }>(
    `SELECT DISTINCT exerciseId AS id FROM sets WHERE workoutId ${IN_LIST}`,
    params,
  );
  const syncedWorkouts = await sql.all<{ id: string }>(
    `SELECT id FROM workouts WHERE id ${IN_LIST}
     AND (healthSyncState <> 'off' OR healthRecordId IS NOT NULL)`,
    params,
  );
  // This cascades to sets, records, plan_items and exercise_totals.
  await sql.run(`DELETE FROM workouts WHERE id ${IN_LIST}`, params);
  await refreshRecords(sql, new Set(exercises.map(({ id }) => id)));
  for (const { id } of syncedWorkouts) await queueHealthWork(sql, id, "delete");
}

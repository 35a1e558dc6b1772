import { changeSets } from "./changeSets";
import { queueHealthWork } from "./healthQueue";
import { IN_LIST, type Sql } from "./sql";
import { readWorkouts } from "./workouts";

/** Deletes workouts with their sets, and queues the deletion of any health records. */
export async function deleteWorkouts(
  sql: Sql,
  ids: readonly string[],
): Promise<void> {
  const workouts = await readWorkouts(sql, ids);
  await changeSets(
    sql,
    workouts.map(({ id }) => ({ workoutId: id, remove: "all" })),
    { cause: "transfer" },
  );
  await sql.run(`DELETE FROM workouts WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
  for (const { id, healthSyncState, healthRecordId } of workouts) {
    if (healthSyncState !== "off" || healthRecordId !== null) {
      await queueHealthWork(sql, id, "delete");
    }
  }
}

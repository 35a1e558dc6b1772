import type { PastWorkout } from "../../training/routines/findRoutines";
import type { LocalDay } from "../../training/types";
import { groupBy } from "../../utils/collections";
import type { Sql } from "../sql";
import { readSets } from "./sets";

/** Eight weeks of daily training. */
const WORKOUT_LIMIT = 56;

/** The latest imported workouts up to `lastDay`, newest first. */
export async function readLatestImportedWorkouts(
  sql: Sql,
  lastDay: LocalDay,
): Promise<PastWorkout[]> {
  const workouts = await sql.all<Omit<PastWorkout, "sets">>(
    `SELECT id, name, startedAt, localDay FROM workouts
     WHERE importBatchId IS NOT NULL AND localDay <= ?
     ORDER BY startedAt DESC, id DESC
     LIMIT (SELECT iif(count(*) > 0, ${WORKOUT_LIMIT}, 0) FROM import_batches)`,
    [lastDay],
  );
  const sets = await readSets(
    sql,
    workouts.map(({ id }) => id),
  );
  const setsByWorkout = groupBy(sets, (set) => set.workoutId);
  return workouts.map((workout) => ({
    ...workout,
    sets: setsByWorkout.get(workout.id) ?? [],
  }));
}

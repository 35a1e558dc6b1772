import {
  getExerciseTotals,
  type GetExerciseMetadata,
} from "../../training/history/totals";
import {
  findTrendSet,
  LIGHT_REASON_CODES,
} from "../../training/history/trendSets";
import type { LoggedSet, Workout } from "../../training/types";
import { groupBy } from "../../utils/collections";
import { IN_LIST, insertRows, type Sql } from "../sql";

export interface WorkoutWithSets {
  workout: Workout;
  sets: LoggedSet[];
}

const COLUMNS = [
  "exerciseId",
  "startedAt",
  "workoutId",
  "localDay",
  "setCount",
  "workingSetCount",
  "countedSetCount",
  "repCount",
  "volumeKg",
  "bestWeightKg",
  "bestOneRepMaxKg",
  "bestReps",
  "bestSeconds",
  "trendReps",
  "trendSeconds",
  "trendWeightKg",
] as const;

/** Returns a predicate for the sets of `workoutIds` that were planned with one of `LIGHT_REASON_CODES`. */
async function readLightSets(
  sql: Sql,
  workoutIds: readonly string[],
): Promise<(set: LoggedSet) => boolean> {
  const rows = await sql.all<{ workoutId: string; id: number }>(
    `SELECT p.workoutId, p.id FROM planned_sets AS p
     CROSS JOIN plan_items AS i ON i.workoutId = p.workoutId AND i.id = p.itemId
     WHERE p.workoutId ${IN_LIST} AND i.reasonCode ${IN_LIST}`,
    [JSON.stringify(workoutIds), JSON.stringify(LIGHT_REASON_CODES)],
  );
  const keys = new Set(rows.map((row) => `${row.workoutId} ${row.id}`));
  return (set) => keys.has(`${set.workoutId} ${set.plannedSetId}`);
}

/** A workout reaches charts and suggestions only once it is completed. */
export async function storeExerciseTotals(
  sql: Sql,
  workouts: readonly WorkoutWithSets[],
  getExercise: GetExerciseMetadata,
): Promise<void> {
  const completed = workouts.filter(
    ({ workout }) => workout.state === "completed",
  );
  if (completed.length === 0) return;
  const workoutIds = completed.map(({ workout }) => workout.id);
  const isLight = await readLightSets(sql, workoutIds);
  const rows = completed.flatMap(({ workout, sets }) =>
    [...groupBy(sets, (set) => set.exerciseId)].map(
      ([exerciseId, exerciseSets]) => {
        const exercise = getExercise(exerciseId);
        const trendSet = findTrendSet(
          exerciseSets.filter((set) => !isLight(set)),
          exercise,
        );
        return {
          exerciseId,
          startedAt: workout.startedAt,
          workoutId: workout.id,
          localDay: workout.localDay,
          ...getExerciseTotals(exerciseSets, exercise.loadType),
          trendReps: trendSet?.reps ?? null,
          trendSeconds: trendSet?.seconds ?? null,
          trendWeightKg: trendSet?.weightKg ?? null,
        };
      },
    ),
  );
  await sql.run(`DELETE FROM exercise_totals WHERE workoutId ${IN_LIST}`, [
    JSON.stringify(workoutIds),
  ]);
  await insertRows(sql, "exercise_totals", COLUMNS, rows);
}

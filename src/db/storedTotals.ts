import { exerciseTotals } from "../training/totals";
import type { LoggedSet, Workout } from "../training/types";
import { groupBy } from "../utils/collections";
import { IN_LIST, insertRows, type Sql } from "./sql";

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
  "repCount",
  "volumeKg",
  "bestWeightKg",
  "bestOneRepMaxKg",
  "bestReps",
] as const;

/** A workout reaches charts and suggestions only once it is completed. */
export async function storeExerciseTotals(
  sql: Sql,
  workouts: readonly WorkoutWithSets[],
): Promise<void> {
  const completed = workouts.filter(
    ({ workout }) => workout.state === "completed",
  );
  if (completed.length === 0) return;
  const rows = completed.flatMap(({ workout, sets }) =>
    [...groupBy(sets, (set) => set.exerciseId)].map(
      ([exerciseId, ofExercise]) => ({
        exerciseId,
        startedAt: workout.startedAt,
        workoutId: workout.id,
        localDay: workout.localDay,
        ...exerciseTotals(ofExercise),
      }),
    ),
  );
  await sql.run(`DELETE FROM exercise_totals WHERE workoutId ${IN_LIST}`, [
    JSON.stringify(completed.map(({ workout }) => workout.id)),
  ]);
  await insertRows(sql, "exercise_totals", COLUMNS, rows);
}

import {
  getExerciseTotals,
  type GetExerciseMetadata,
} from "../../training/history/totals";
import {
  findTrendSet,
  LIGHT_REASON_CODES,
  showsStrength,
  type LightPlan,
} from "../../training/history/trendSets";
import type { LoadedExercise } from "../../training/progression/loadScale";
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

type LightPlanGetter = (set: LoggedSet) => LightPlan | undefined;

/** Returns a lookup for the sets of `workoutIds` that were planned with one of `LIGHT_REASON_CODES`. */
async function readLightPlans(
  sql: Sql,
  workoutIds: readonly string[],
): Promise<LightPlanGetter> {
  const rows = await sql.all<LightPlan & { workoutId: string; id: number }>(
    `SELECT p.workoutId, p.id, p.weightKg, i.reasonCode FROM planned_sets AS p
     CROSS JOIN plan_items AS i ON i.workoutId = p.workoutId AND i.id = p.itemId
     WHERE p.workoutId ${IN_LIST} AND i.reasonCode ${IN_LIST}`,
    [JSON.stringify(workoutIds), JSON.stringify(LIGHT_REASON_CODES)],
  );
  const plans = new Map(rows.map((row) => [`${row.workoutId} ${row.id}`, row]));
  return (set) => plans.get(`${set.workoutId} ${set.plannedSetId}`);
}

/** Returns those of one exercise's `sets` that may stand for it in the strength trend. */
function getTrendCandidates(
  sets: readonly LoggedSet[],
  exercise: LoadedExercise,
  getLightPlan: LightPlanGetter,
): LoggedSet[] {
  const workingSets = sets.filter(({ kind }) => kind === "working");
  const plan = workingSets[0] && getLightPlan(workingSets[0]);
  return plan && showsStrength(workingSets, plan, exercise)
    ? workingSets
    : workingSets.filter((set) => !getLightPlan(set));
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
  const getLightPlan = await readLightPlans(sql, workoutIds);
  const rows = completed.flatMap(({ workout, sets }) =>
    [...groupBy(sets, (set) => set.exerciseId)].map(
      ([exerciseId, exerciseSets]) => {
        const exercise = getExercise(exerciseId);
        const trendSet = findTrendSet(
          getTrendCandidates(exerciseSets, exercise, getLightPlan),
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

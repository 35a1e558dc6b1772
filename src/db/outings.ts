import { OUTING_HISTORY_LIMIT } from "../training/outings";
import type { Lift, Outing } from "../training/types";
import { groupBy } from "../utils/collections";
import type { Sql } from "./sql";

type Targets = NonNullable<Outing["targets"]>;
type Row = Lift &
  Pick<Outing, "startedAt" | "localDay"> & {
    exerciseId: string;
    workoutId: string;
    planItemId: number | null;
  } & (Targets | Record<keyof Targets, null>);

/** If the plan listed the exercise more than once, only the item with the heaviest set counts. */
function toOuting(workoutRows: [Row, ...Row[]]): Outing {
  const heaviest = workoutRows.reduce((best, row) =>
    row.weightKg > best.weightKg ? row : best,
  );
  const rows = workoutRows.filter(
    (row) => row.planItemId === heaviest.planItemId,
  );
  return {
    startedAt: heaviest.startedAt,
    localDay: heaviest.localDay,
    targets:
      heaviest.targetSets === null
        ? null
        : {
            targetSets: heaviest.targetSets,
            baseReps: heaviest.baseReps,
            targetReps: heaviest.targetReps,
          },
    sets: rows.map(({ reps, weightKg }) => ({ reps, weightKg })),
  };
}

/** Each exercise's latest outings in completed workouts, newest heaviest. Outings with 0 reps are omitted. */
export async function readLatestOutings(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<Record<string, Outing[]>> {
  const rows = await sql.all<Row>(
    `SELECT t.exerciseId, t.workoutId, t.startedAt, t.localDay,
            s.planItemId, s.reps, s.weightKg, p.targetSets, p.baseReps, p.targetReps
     FROM json_each(?) AS requested
     CROSS JOIN exercise_totals AS t ON t.exerciseId = requested.value AND t.startedAt IN (
       SELECT startedAt FROM exercise_totals
       WHERE exerciseId = requested.value AND bestReps IS NOT NULL
       ORDER BY startedAt DESC LIMIT ${OUTING_HISTORY_LIMIT})
     CROSS JOIN sets AS s
       ON s.workoutId = t.workoutId AND s.exerciseId = t.exerciseId AND s.type = 'working'
     LEFT JOIN plan_items AS p ON p.workoutId = s.workoutId AND p.id = s.planItemId
     WHERE t.bestReps IS NOT NULL
     ORDER BY t.startedAt DESC, t.workoutId, s.sequence`,
    [JSON.stringify([...new Set(exerciseIds)])],
  );
  return Object.fromEntries(
    [...groupBy(rows, (row) => row.exerciseId)].map(
      ([exerciseId, ofExercise]) => [
        exerciseId,
        [...groupBy(ofExercise, (row) => row.workoutId).values()].map(toOuting),
      ],
    ),
  );
}

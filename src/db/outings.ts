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

type WorkoutRows = [Row, ...Row[]];

function toOuting(rows: WorkoutRows): Outing {
  const [first] = rows;
  return {
    startedAt: first.startedAt,
    localDay: first.localDay,
    targets:
      first.targetSets === null
        ? null
        : {
            targetSets: first.targetSets,
            baseReps: first.baseReps,
            targetReps: first.targetReps,
          },
    sets: rows.map(({ reps, weightKg }) => ({ reps, weightKg })),
  };
}

function getMaxLiftedKg(rows: readonly Row[]): number {
  return Math.max(
    ...rows.filter((row) => row.reps > 0).map((row) => row.weightKg),
  );
}

function selectHeaviestItemRows(rows: WorkoutRows): WorkoutRows {
  return [...groupBy(rows, (row) => row.planItemId).values()].reduce(
    (heaviestRows, itemRows) =>
      getMaxLiftedKg(itemRows) > getMaxLiftedKg(heaviestRows)
        ? itemRows
        : heaviestRows,
  );
}

/**
 * Each exercise's latest outings in completed workouts, newest first. Outings with 0 reps are omitted.
 * With `heaviestItemOnly`, an exercise that a plan listed twice keeps only the item with the heaviest set.
 */
export async function readLatestOutings(
  sql: Sql,
  exerciseIds: readonly string[],
  { heaviestItemOnly = false }: { heaviestItemOnly?: boolean } = {},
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
        [...groupBy(ofExercise, (row) => row.workoutId).values()].map(
          (workoutRows) =>
            toOuting(
              heaviestItemOnly
                ? selectHeaviestItemRows(workoutRows)
                : workoutRows,
            ),
        ),
      ],
    ),
  );
}

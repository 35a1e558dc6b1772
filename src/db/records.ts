import { holdsRecordAmong, newRecordsOf, recordsOf } from "../training/records";
import type {
  LoggedSet,
  NewRecord,
  PersonalRecord,
  Workout,
} from "../training/types";
import { IN_LIST, insertRows, type Sql } from "./sql";
import type { WorkoutWithSets } from "./storedTotals";

const COLUMNS = [
  "exerciseId",
  "kind",
  "weightKey",
  "value",
  "reps",
  "weightKg",
  "workoutId",
  "setId",
  "achievedAt",
] as const satisfies (keyof PersonalRecord)[];

const EXERCISE_SETS = `sets AS s INDEXED BY sets_best_first
  WHERE s.type = 'working' AND s.reps > 0 AND s.exerciseId = parent.exerciseId`;

const SETS_AT_WEIGHT = `${EXERCISE_SETS} AND s.weightKey = parent.weightKey`;

const ELIGIBLE_SETS_AT_PAIR = `${SETS_AT_WEIGHT} AND s.reps = parent.reps
  AND s.completedAt <= ?2 AND s.workoutId <> ?3`;

const NEXT_LOWER_REPS = `(SELECT max(s.reps) FROM ${SETS_AT_WEIGHT} AND s.reps < parent.reps)`;

// A loose index scan over (weightKey, reps) pairs, so the cost does not depend
// on how many sets share a pair. At each weight it stops at the first pair with
// an eligible set, and only at the heaviest does it visit every pair.
// ?1 is the exercise ids, ?2 the latest completedAt, ?3 a workout to exclude.
const CONTENDERS = `
  WITH RECURSIVE weights (exerciseId, weightKey) AS (
    SELECT exerciseId, (SELECT max(s.weightKey) FROM ${EXERCISE_SETS})
    FROM (SELECT value AS exerciseId FROM json_each(?1)) AS parent
    UNION ALL
    SELECT exerciseId,
      (SELECT max(s.weightKey) FROM ${EXERCISE_SETS} AND s.weightKey < parent.weightKey)
    FROM weights AS parent WHERE weightKey IS NOT NULL
  ), visited_pairs (exerciseId, weightKey, reps) AS (
    SELECT exerciseId, weightKey, (SELECT max(s.reps) FROM ${SETS_AT_WEIGHT})
    FROM weights AS parent WHERE weightKey IS NOT NULL
    UNION ALL
    SELECT exerciseId, weightKey, ${NEXT_LOWER_REPS} FROM visited_pairs AS parent
    WHERE reps IS NOT NULL AND NOT EXISTS (SELECT 1 FROM ${ELIGIBLE_SETS_AT_PAIR})
  ), best_pairs AS (
    SELECT * FROM visited_pairs AS parent
    WHERE EXISTS (SELECT 1 FROM ${ELIGIBLE_SETS_AT_PAIR})
  ), heaviest_pairs (exerciseId, weightKey, reps) AS (
    SELECT exerciseId, max(weightKey), reps FROM best_pairs GROUP BY exerciseId
    UNION ALL
    SELECT exerciseId, weightKey, ${NEXT_LOWER_REPS} FROM heaviest_pairs AS parent
    WHERE reps IS NOT NULL
  )
  SELECT sets.* FROM (SELECT * FROM best_pairs UNION SELECT * FROM heaviest_pairs) AS parent
  CROSS JOIN sets ON (sets.workoutId, sets.id) = (
    SELECT s.workoutId, s.id FROM ${ELIGIBLE_SETS_AT_PAIR}
    ORDER BY s.completedAt, s.sequence, s.id LIMIT 1)`;

/** The sets that can hold a record: the most reps at each weight, and the earliest of each rep count at the heaviest. */
function readContenders(
  sql: Sql,
  exerciseIds: Iterable<string>,
  before?: Workout,
): Promise<LoggedSet[]> {
  // Everything else came before a workout in progress, whatever the clock said.
  const until =
    before?.state === "completed" ? before.startedAt : Number.MAX_SAFE_INTEGER;
  return sql.all(CONTENDERS, [
    JSON.stringify([...exerciseIds]),
    until,
    before?.id ?? "",
  ]);
}

async function replaceRecords(
  sql: Sql,
  exerciseIds: Iterable<string>,
  contenders: readonly LoggedSet[],
): Promise<void> {
  await sql.run(`DELETE FROM records WHERE exerciseId ${IN_LIST}`, [
    JSON.stringify([...exerciseIds]),
  ]);
  await insertRows(sql, "records", COLUMNS, recordsOf(contenders));
}

export async function refreshRecords(
  sql: Sql,
  exerciseIds: ReadonlySet<string>,
): Promise<void> {
  if (exerciseIds.size === 0) return;
  await replaceRecords(
    sql,
    exerciseIds,
    await readContenders(sql, exerciseIds),
  );
}

/** Stores the records that the latest set of the workout in progress holds, and returns those that it broke. */
export async function storeLatestSetRecords(
  sql: Sql,
  { workout, sets }: WorkoutWithSets,
): Promise<NewRecord[]> {
  const latestSet = sets.at(-1);
  // Most sets equal an earlier one of their workout, and need no query.
  if (!latestSet || !holdsRecordAmong(latestSet, sets)) return [];

  const { exerciseId } = latestSet;
  const workoutSets = sets.filter((set) => set.exerciseId === exerciseId);
  const earlierSets = await readContenders(sql, [exerciseId], workout);
  const contenders = [...earlierSets, ...workoutSets];
  if (holdsRecordAmong(latestSet, contenders))
    await replaceRecords(sql, [exerciseId], contenders);
  return newRecordsOf(workoutSets, earlierSets).filter(
    (record) => record.setId === latestSet.id,
  );
}

/** The records that these sets of a workout broke when they were lifted. */
export async function readNewRecords(
  sql: Sql,
  workout: Workout,
  sets: readonly LoggedSet[],
): Promise<NewRecord[]> {
  const exerciseIds = new Set(sets.map((set) => set.exerciseId));
  return newRecordsOf(sets, await readContenders(sql, exerciseIds, workout));
}

import {
  findExerciseRecords,
  findNewRecords,
  isHeldBy,
} from "../../training/history/records";
import type { GetExerciseMetadata } from "../../training/history/totals";
import type {
  Instant,
  LoggedSet,
  NewRecord,
  PersonalRecord,
  Workout,
} from "../../training/types";
import { groupBy } from "../../utils/collections";
import { IN_LIST, insertRows, type Sql } from "../sql";
import { readExerciseMetadata } from "./exerciseMetadata";
import { SET_COLUMNS } from "./sets";
import type { WorkoutWithSets } from "./storedTotals";

export const RECORD_COLUMNS = [
  "exerciseId",
  "kind",
  "weightKey",
  "value",
  "reps",
  "seconds",
  "weightKg",
  "workoutId",
  "setId",
  "achievedAt",
] as const satisfies (keyof PersonalRecord)[];

const EXERCISE_SETS = `sets AS s INDEXED BY sets_best_first
  WHERE s.exerciseId = parent.exerciseId AND s.recordMetric = parent.metric`;

const SETS_AT_WEIGHT = `${EXERCISE_SETS} AND s.weightKey = parent.weightKey`;

const ELIGIBLE_SETS_AT_PAIR = `${SETS_AT_WEIGHT} AND s.recordAmount = parent.amount
  AND (s.workoutStartedAt, s.workoutId) < (?2, ?3) AND s.workoutId <> ?3`;

const NEXT_LOWER_AMOUNT = `(SELECT max(s.recordAmount) FROM ${SETS_AT_WEIGHT}
  AND s.recordAmount < parent.amount)`;

// A loose index scan over (weightKey, amount) pairs, so the cost does not depend
// on how many sets share a pair. At each weight it stops at the first pair with
// an eligible set, and only at the best weight does it visit every pair.
// ?1 maps each exercise id to a sign: 1 if heavier is better, and otherwise -1.
// A set is eligible if its workout precedes (startedAt ?2, id ?3).
const CONTENDERS = `
  WITH RECURSIVE metrics (metric) AS (VALUES ('reps'), ('duration')),
  weights (exerciseId, metric, sign, weightKey) AS (
    SELECT exerciseId, metric, sign, (SELECT max(s.weightKey) FROM ${EXERCISE_SETS})
    FROM (SELECT key AS exerciseId, metric, value AS sign FROM json_each(?1), metrics) AS parent
    UNION ALL
    SELECT exerciseId, metric, sign,
      (SELECT max(s.weightKey) FROM ${EXERCISE_SETS} AND s.weightKey < parent.weightKey)
    FROM weights AS parent WHERE weightKey IS NOT NULL
  ), visited_pairs (exerciseId, metric, sign, weightKey, amount) AS (
    SELECT *, (SELECT max(s.recordAmount) FROM ${SETS_AT_WEIGHT})
    FROM weights AS parent WHERE weightKey IS NOT NULL
    UNION ALL
    SELECT exerciseId, metric, sign, weightKey, ${NEXT_LOWER_AMOUNT} FROM visited_pairs AS parent
    WHERE amount IS NOT NULL AND NOT EXISTS (SELECT 1 FROM ${ELIGIBLE_SETS_AT_PAIR})
  ), best_pairs AS (
    SELECT * FROM visited_pairs AS parent
    WHERE EXISTS (SELECT 1 FROM ${ELIGIBLE_SETS_AT_PAIR})
  ), best_weight_pairs (exerciseId, metric, sign, weightKey, amount) AS (
    SELECT exerciseId, metric, sign, sign * max(sign * weightKey), amount
    FROM best_pairs GROUP BY exerciseId, metric
    UNION ALL
    SELECT exerciseId, metric, sign, weightKey, ${NEXT_LOWER_AMOUNT}
    FROM best_weight_pairs AS parent WHERE amount IS NOT NULL AND metric = 'reps'
  )
  SELECT ${SET_COLUMNS}, sets.workoutStartedAt
  FROM (SELECT * FROM best_pairs UNION SELECT * FROM best_weight_pairs) AS parent
  CROSS JOIN sets ON (sets.workoutId, sets.id) = (
    SELECT s.workoutId, s.id FROM ${ELIGIBLE_SETS_AT_PAIR}
    ORDER BY s.workoutStartedAt, s.workoutId, s.sequence LIMIT 1)
  ORDER BY sets.workoutStartedAt, sets.workoutId, sets.sequence`;

interface Contender extends LoggedSet {
  workoutStartedAt: Instant;
}

/**
 * Reads the sets that can hold a record, in order of performance: the most reps or
 * seconds at each weight, and the earliest of each rep count at the best weight.
 */
export function readContenders(
  sql: Sql,
  exerciseIds: ReadonlySet<string>,
  getExercise: GetExerciseMetadata,
  before?: Workout,
): Promise<Contender[]> {
  const signs = [...exerciseIds].map((id) => [
    id,
    getExercise(id).loadType === "assisted" ? -1 : 1,
  ]);
  return sql.all(CONTENDERS, [
    JSON.stringify(Object.fromEntries(signs)),
    // Everything else came before a workout in progress, whatever the clock said.
    before?.state === "completed" ? before.startedAt : Number.MAX_SAFE_INTEGER,
    before?.id ?? "",
  ]);
}

/** `recordLists` has the ordered records of each of `exerciseIds` that has any. */
async function replaceRecords(
  sql: Sql,
  exerciseIds: readonly string[],
  recordLists: readonly PersonalRecord[][],
): Promise<void> {
  const rows = recordLists.flatMap((records) =>
    records.map((record, position) => ({ ...record, position })),
  );
  await sql.run(`DELETE FROM records WHERE exerciseId ${IN_LIST}`, [
    JSON.stringify(exerciseIds),
  ]);
  await insertRows(sql, "records", [...RECORD_COLUMNS, "position"], rows);
}

export async function refreshRecords(
  sql: Sql,
  exerciseIds: ReadonlySet<string>,
): Promise<void> {
  if (exerciseIds.size === 0) return;
  const getExercise = await readExerciseMetadata(sql, exerciseIds);
  const contenders = await readContenders(sql, exerciseIds, getExercise);
  await replaceRecords(
    sql,
    [...exerciseIds],
    [...groupBy(contenders, (set) => set.exerciseId)].map(
      ([exerciseId, sets]) =>
        findExerciseRecords(sets, getExercise(exerciseId).loadType),
    ),
  );
}

/** Reads the records that `sets` of `workout` broke when they were lifted. */
export async function readNewRecords(
  sql: Sql,
  workout: Workout,
  sets: readonly LoggedSet[],
): Promise<NewRecord[]> {
  const exerciseIds = new Set(sets.map((set) => set.exerciseId));
  const getExercise = await readExerciseMetadata(sql, exerciseIds);
  const earlier = await readContenders(sql, exerciseIds, getExercise, workout);
  return findNewRecords(sets, earlier, getExercise);
}

/** Stores the records that the latest set of the workout in progress holds, and returns those that it broke. */
export async function storeLatestSetRecords(
  sql: Sql,
  { workout, sets }: WorkoutWithSets,
  getExercise: GetExerciseMetadata,
): Promise<NewRecord[]> {
  const latestSet = sets.at(-1);
  if (!latestSet) return [];
  const { exerciseId } = latestSet;
  const { loadType } = getExercise(exerciseId);
  const exerciseSets = sets.filter((set) => set.exerciseId === exerciseId);
  const isLatest = (record: PersonalRecord): boolean =>
    isHeldBy(record, latestSet);
  // Most sets equal an earlier one of their workout, and need no query.
  if (!findExerciseRecords(exerciseSets, loadType).some(isLatest)) return [];

  const otherSets = await readContenders(
    sql,
    new Set([exerciseId]),
    getExercise,
    workout,
  );
  // A tie goes to the earlier workout, and another one can have a later start.
  const isEarlier = (set: Contender): boolean =>
    set.workoutStartedAt === workout.startedAt
      ? set.workoutId < workout.id
      : set.workoutStartedAt < workout.startedAt;
  const records = findExerciseRecords(
    [
      ...otherSets.filter(isEarlier),
      ...exerciseSets,
      ...otherSets.filter((set) => !isEarlier(set)),
    ],
    loadType,
  );
  if (!records.some(isLatest)) return [];
  await replaceRecords(sql, [exerciseId], [records]);
  return findNewRecords(exerciseSets, otherSets, getExercise).filter(isLatest);
}

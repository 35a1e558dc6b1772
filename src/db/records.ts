import { newRecordsOf, recordsOf } from "../training/records";
import type {
  LoggedSet,
  NewRecord,
  PersonalRecord,
  Workout,
} from "../training/types";
import { IN_LIST, insertRows, type Sql } from "./sql";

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

const ELIGIBLE = `sets AS s INDEXED BY sets_best_first
  WHERE s.type = 'working' AND s.reps > 0 AND s.exerciseId = w.exerciseId
    AND s.completedAt <= ?2 AND s.workoutId <> ?3`;

function firstAtWeight(order: string): string {
  return `SELECT sets.* FROM weights AS w CROSS JOIN sets
    ON (sets.workoutId, sets.id) = (
      SELECT s.workoutId, s.id FROM ${ELIGIBLE} AND s.weightKey = w.weightKey
      ORDER BY ${order} LIMIT 1)`;
}

// Hops down the index from weight to weight, so the cost follows the number of
// weights that an exercise was done at, not the number of its sets.
const CONTENDERS = `
  WITH RECURSIVE weights (exerciseId, weightKey, isHeaviest) AS (
    SELECT w.exerciseId, (SELECT max(s.weightKey) FROM ${ELIGIBLE}), 1
    FROM (SELECT value AS exerciseId FROM json_each(?1)) AS w
    UNION ALL
    SELECT w.exerciseId, (SELECT max(s.weightKey) FROM ${ELIGIBLE} AND s.weightKey < w.weightKey), 0
    FROM weights AS w WHERE w.weightKey IS NOT NULL
  )
  ${firstAtWeight("s.reps DESC, s.completedAt, s.sequence, s.id")}
  UNION
  ${firstAtWeight("s.completedAt, s.sequence, s.id")} WHERE w.isHeaviest`;

/** The few sets that can hold a record: the best at each weight, and the first at the heaviest. */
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

export async function refreshRecords(
  sql: Sql,
  exerciseIds: ReadonlySet<string>,
): Promise<void> {
  if (exerciseIds.size === 0) return;
  const records = recordsOf(await readContenders(sql, exerciseIds));
  await sql.run(`DELETE FROM records WHERE exerciseId ${IN_LIST}`, [
    JSON.stringify([...exerciseIds]),
  ]);
  await insertRows(sql, "records", COLUMNS, records);
}

export function readRecords(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<PersonalRecord[]> {
  return sql.all(
    `SELECT * FROM records WHERE exerciseId ${IN_LIST}
     ORDER BY exerciseId, kind DESC, weightKey DESC`,
    [JSON.stringify(exerciseIds)],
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

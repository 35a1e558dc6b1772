import type { Instant, Workout } from "../training/types";
import { groupBy, sumBy } from "../utils/collections";
import { changeSets } from "./changeSets";
import { deleteWorkouts } from "./deleteWorkouts";
import { IN_LIST, insertRows, type Sql } from "./sql";

export interface ImportBatch {
  id: string;
  tracker: string;
  fileName: string;
  importedAt: Instant;
}

export interface PastImport extends ImportBatch {
  workoutCount: number;
}

export interface ImportMatch {
  nameKey: string;
  matchedId: string;
  halved: number;
}

export type WorkoutIdentity = Pick<
  Workout,
  "id" | "sourceKey" | "startedAt" | "editedAt" | "setCount"
>;

/** What undoing an import would remove. */
export interface ImportContents {
  workoutCount: number;
  setCount: number;
  edited: Workout[];
}

/** An import may add sets to an earlier import's workout. Their ids tell which. */
export function importedSetId(batchId: string, index: number): string {
  return `${batchId}/${index}`;
}

export function readWorkoutIdentities(sql: Sql): Promise<WorkoutIdentity[]> {
  return sql.all(
    "SELECT id, sourceKey, startedAt, editedAt, setCount FROM workouts",
  );
}

/** Oldest first. */
export function readImportMatches(
  sql: Sql,
  tracker: string,
): Promise<ImportMatch[]> {
  return sql.all(
    `SELECT nameKey, matchedId, halved FROM import_matches
     JOIN import_batches ON id = importBatchId
     WHERE tracker = ? ORDER BY import_batches.rowid`,
    [tracker],
  );
}

export async function insertImportBatch(
  sql: Sql,
  batch: ImportBatch,
  matches: readonly ImportMatch[],
  createdExerciseIds: readonly string[],
): Promise<void> {
  await insertRows(
    sql,
    "import_batches",
    ["id", "tracker", "fileName", "importedAt"],
    [batch],
  );
  await insertRows(
    sql,
    "import_matches",
    ["importBatchId", "nameKey", "matchedId", "halved"],
    matches.map((match) => ({ ...match, importBatchId: batch.id })),
  );
  await sql.run(
    `UPDATE own_exercises SET importBatchId = ? WHERE id ${IN_LIST}`,
    [batch.id, JSON.stringify(createdExerciseIds)],
  );
}

export function readPastImports(sql: Sql): Promise<PastImport[]> {
  return sql.all(
    `SELECT import_batches.*, coalesce(workoutCount, 0) AS workoutCount
     FROM import_batches LEFT JOIN (
       SELECT importBatchId, count(*) AS workoutCount FROM workouts GROUP BY 1
     ) ON importBatchId = id
     ORDER BY import_batches.rowid DESC`,
  );
}

function readBatchWorkouts(sql: Sql, batchId: string): Promise<Workout[]> {
  return sql.all("SELECT * FROM workouts WHERE importBatchId = ?", [batchId]);
}

function readSetsAddedElsewhere(
  sql: Sql,
  batchId: string,
): Promise<(Workout & { setId: string })[]> {
  return sql.all(
    `SELECT workouts.*, sets.id AS setId
     FROM workouts CROSS JOIN sets ON workoutId = workouts.id
     WHERE importBatchId <> ?1 AND instr(sets.id, ?1 || '/') = 1`,
    [batchId],
  );
}

export async function readImportContents(
  sql: Sql,
  batchId: string,
): Promise<ImportContents> {
  const workouts = await readBatchWorkouts(sql, batchId);
  const added = await readSetsAddedElsewhere(sql, batchId);
  const touched = groupBy([...workouts, ...added], ({ id }) => id);
  return {
    workoutCount: workouts.length,
    setCount: sumBy(workouts, (each) => each.setCount) + added.length,
    edited: [...touched.values()]
      .map(([workout]) => workout)
      .filter((workout) => workout.editedAt !== null)
      .sort((a, b) => b.startedAt - a.startedAt),
  };
}

/** The exercises that it created go too, unless the user has used them since. */
export async function deleteImport(sql: Sql, batchId: string): Promise<void> {
  const added = await readSetsAddedElsewhere(sql, batchId);
  await changeSets(
    sql,
    [...groupBy(added, ({ id }) => id)].map(([workoutId, sets]) => ({
      workoutId,
      remove: sets.map(({ setId }) => setId),
    })),
    { cause: "transfer" },
  );
  const workouts = await readBatchWorkouts(sql, batchId);
  await deleteWorkouts(
    sql,
    workouts.map(({ id }) => id),
  );
  await sql.run(
    `DELETE FROM own_exercises WHERE importBatchId = ? AND cues = '' AND id NOT IN (
       SELECT exerciseId FROM exercise_totals
       UNION SELECT exerciseId FROM sets
         WHERE workoutId IN (SELECT id FROM workouts WHERE state = 'in_progress')
       UNION SELECT exerciseId FROM plan_items
       UNION SELECT exerciseId FROM template_items
       UNION SELECT exerciseId FROM challenge_lifts
       UNION SELECT exerciseId FROM exercise_notes
       UNION SELECT exerciseId FROM standing_swaps
       UNION SELECT replacementId FROM standing_swaps)`,
    [batchId],
  );
  // Those that stay pass to another import that uses them, if there is one.
  await sql.run(
    `UPDATE own_exercises SET importBatchId = (
       SELECT importBatchId FROM import_matches
       WHERE matchedId = own_exercises.id AND importBatchId <> ?1)
     WHERE importBatchId = ?1`,
    [batchId],
  );
  await sql.run("DELETE FROM import_batches WHERE id = ?", [batchId]);
}

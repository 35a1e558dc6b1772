import type { NewSet, Workout } from "../../training/types";
import { groupBy } from "../../utils/collections";
import { IN_LIST, inChunks, type Sql } from "../sql";
import { hasAmendments, revertAmendments } from "./amendedSets";
import { createSetWriter } from "./changeSets";
import { deleteWorkouts } from "./deleteWorkouts";
import { ENTERED_SET_COLUMNS } from "./sets";

/** What undoing an import would remove. */
export interface ImportContents {
  workoutCount: number;
  setCount: number;
  /** Whether it added a superset or a time to a set that was already stored. */
  hasAmendedSets: boolean;
  edited: Workout[];
}

const WORKOUTS_PER_CHUNK = 100;

// In these fragments, ?1 is the id of the import.
const IS_BATCH_SET = "instr(id, ?1 || '/') = 1";
const TOUCHED_WORKOUT_IDS = `SELECT workoutId FROM import_versions WHERE importBatchId = ?1
  UNION SELECT id FROM workouts WHERE importBatchId = ?1`;

/** Selects the first later import that wrote to the workout `workoutId` and meets `condition`. */
function selectLaterImport(workoutId: string, condition = "TRUE"): string {
  return `(SELECT later.id FROM import_versions AS version
    JOIN import_batches AS later ON later.id = version.importBatchId
    WHERE version.workoutId = ${workoutId} AND ${condition}
      AND later.rowid > (SELECT rowid FROM import_batches WHERE id = ?1)
    ORDER BY later.rowid LIMIT 1)`;
}

// An import that only amended sets has no results, and would inherit an empty workout.
const LATER_IMPORT = selectLaterImport("workouts.id", "results <> '{}'");
const LATER_REPLACEMENT = selectLaterImport(
  "replaced_sets.workoutId",
  "isReplacement",
);

/** Reads the ids of the workouts that the import created and no later one added sets to. */
async function readExclusiveWorkoutIds(
  sql: Sql,
  batchId: string,
): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM workouts WHERE importBatchId = ?1 AND ${LATER_IMPORT} IS NULL`,
    [batchId],
  );
  return rows.map(({ id }) => id);
}

export async function readImportContents(
  sql: Sql,
  batchId: string,
): Promise<ImportContents> {
  const [sets] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM sets
     WHERE workoutId IN (${TOUCHED_WORKOUT_IDS}) AND ${IS_BATCH_SET}`,
    [batchId],
  );
  return {
    workoutCount: (await readExclusiveWorkoutIds(sql, batchId)).length,
    setCount: sets?.count ?? 0,
    hasAmendedSets: await hasAmendments(sql, batchId),
    edited: await sql.all(
      `SELECT * FROM workouts WHERE id IN (${TOUCHED_WORKOUT_IDS})
       AND editedAt IS NOT NULL ORDER BY startedAt DESC`,
      [batchId],
    ),
  };
}

/** Removes the import's sets from the workouts that stay, and brings back those that it replaced. */
async function revertSharedWorkouts(sql: Sql, batchId: string): Promise<void> {
  await sql.run(`DELETE FROM replaced_sets WHERE ${IS_BATCH_SET}`, [batchId]);
  // Where a later import replaced the sets again, the originals wait for its undo.
  await sql.run(
    `UPDATE replaced_sets SET importBatchId = coalesce(${LATER_REPLACEMENT}, ?1)
     WHERE importBatchId = ?1`,
    [batchId],
  );
  await revertAmendments(sql, batchId);
  const workouts = await sql.all<{ workoutId: string }>(TOUCHED_WORKOUT_IDS, [
    batchId,
  ]);
  const writer = createSetWriter(sql, { cause: "transfer" });
  for (const chunk of inChunks(workouts, WORKOUTS_PER_CHUNK)) {
    const params = [batchId, JSON.stringify(chunk.map((row) => row.workoutId))];
    const added = await sql.all<{ workoutId: string; id: string }>(
      `SELECT workoutId, id FROM sets WHERE ${IS_BATCH_SET} AND workoutId ${IN_LIST}`,
      params,
    );
    const replaced = await sql.all<NewSet & { workoutId: string }>(
      `SELECT ${ENTERED_SET_COLUMNS.join()} FROM replaced_sets
       WHERE importBatchId = ?1 AND workoutId ${IN_LIST}`,
      params,
    );
    const addedByWorkout = groupBy(added, (set) => set.workoutId);
    const replacedByWorkout = groupBy(replaced, (set) => set.workoutId);
    await writer.writeChunk(
      chunk.map(({ workoutId }) => ({
        workoutId,
        remove: addedByWorkout.get(workoutId)?.map(({ id }) => id),
        put: replacedByWorkout.get(workoutId),
      })),
    );
  }
  await writer.refreshRecords();
  await sql.run("DELETE FROM replaced_sets WHERE importBatchId = ?", [batchId]);
  await sql.run(
    `UPDATE workouts SET importBatchId = ${LATER_IMPORT} WHERE importBatchId = ?1`,
    [batchId],
  );
}

/** The user may have deleted the sets that another import wrote to a shared workout. */
async function deleteEmptiedWorkouts(sql: Sql, batchId: string): Promise<void> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM workouts WHERE id IN (${TOUCHED_WORKOUT_IDS}) AND setCount = 0`,
    [batchId],
  );
  await deleteWorkouts(
    sql,
    rows.map(({ id }) => id),
  );
}

/** Deletes the exercises that the import created, unless the user has used them since. */
async function deleteUnusedExercises(sql: Sql, batchId: string): Promise<void> {
  await sql.run(
    `DELETE FROM custom_exercises WHERE importBatchId = ? AND cues = '' AND id NOT IN (
       SELECT exerciseId FROM exercise_totals
       UNION SELECT exerciseId FROM sets
         WHERE workoutId IN (SELECT id FROM workouts WHERE state = 'in_progress')
       UNION SELECT exerciseId FROM replaced_sets
       UNION SELECT exerciseId FROM plan_items
       UNION SELECT exerciseId FROM template_items
       UNION SELECT exerciseId FROM exercise_notes
       UNION SELECT exerciseId FROM saved_swaps
       UNION SELECT replacementId FROM saved_swaps)`,
    [batchId],
  );
  // Those that stay pass to another import that uses them, if there is one.
  await sql.run(
    `UPDATE custom_exercises SET importBatchId = (
       SELECT importBatchId FROM import_matches
       WHERE matchedId = custom_exercises.id AND importBatchId <> ?1)
     WHERE importBatchId = ?1`,
    [batchId],
  );
}

/** Removes what the import wrote, and nothing that another import did. */
export async function deleteImport(sql: Sql, batchId: string): Promise<void> {
  await deleteWorkouts(sql, await readExclusiveWorkoutIds(sql, batchId));
  await revertSharedWorkouts(sql, batchId);
  await deleteEmptiedWorkouts(sql, batchId);
  await deleteUnusedExercises(sql, batchId);
  await sql.run("DELETE FROM import_batches WHERE id = ?", [batchId]);
}

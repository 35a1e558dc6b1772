import { KG_PER_WEIGHT_KEY } from "../../training/equipment/weights";
import type { UncheckedLift } from "../../training/history/pairSums";
import type { LocalDay, LoggedSet } from "../../training/types";
import { IN_LIST, type Sql } from "../sql";
import { SET_COLUMNS } from "./sets";
import {
  changeSetField,
  combineUndos,
  snapshotRows,
  type Undo,
} from "./undoableChanges";

export interface ImportedSet extends LoggedSet {
  localDay: LocalDay;
}

/**
 * True if the row `sets` came from the import match `m`, and still has the
 * weight that the file gave: neither the import nor the user has changed it.
 * `replaced_sets` stores no `weightKey`, so the SQL computes it.
 */
const HAS_FILE_WEIGHT = `sets.weightKg > 0 AND instr(sets.id, m.importBatchId || '/') = 1
  AND EXISTS (
    SELECT 1 FROM import_versions AS version,
      json_each(version.results, '$.' || json_quote(m.importedId)) AS result
    WHERE version.workoutId = sets.workoutId AND version.importBatchId = m.importBatchId
      AND m.halved = coalesce(date(version.wallStart / 1000, 'unixepoch') < m.changedOn, 0)
      AND iif(result.type = 'array', result.value ->> 2, NULL) = round(sets.weightKg / ${KG_PER_WEIGHT_KEY}))`;

const HALVABLE_SETS = `import_matches AS m
  CROSS JOIN exercise_totals AS t ON t.exerciseId = m.matchedId
  CROSS JOIN sets ON sets.workoutId = t.workoutId AND sets.exerciseId = t.exerciseId
  WHERE m.matchedId ${IN_LIST} AND (NOT m.halved OR m.changedOn IS NOT NULL) AND ${HAS_FILE_WEIGHT}`;

export async function hasHalvableSets(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<boolean> {
  const rows = await sql.all(`SELECT 1 FROM ${HALVABLE_SETS} LIMIT 1`, [
    JSON.stringify(exerciseIds),
  ]);
  return rows.length > 0;
}

/** The sets that `halveImportedWeights` would change, newest first. */
export function readHalvableSets(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<ImportedSet[]> {
  return sql.all(
    `SELECT DISTINCT ${SET_COLUMNS}, t.localDay FROM ${HALVABLE_SETS}
     ORDER BY t.startedAt DESC, sets.sequence`,
    [JSON.stringify(exerciseIds)],
  );
}

/**
 * Reads the heaviest set of each exercise's latest session, where that session
 * is imported and nobody has said how its weights were counted. Sessions that a
 * later import halved are passed over, since its answer left the earlier ones whole.
 */
export function readUncheckedLifts(
  sql: Sql,
  lastDay: LocalDay,
): Promise<UncheckedLift[]> {
  return sql.all(
    `SELECT sets.exerciseId, sets.reps, sets.seconds, max(sets.weightKg) AS weightKg, tracker, m.nameKey,
       (SELECT count(*) FROM import_batches AS other
        CROSS JOIN import_matches ON importBatchId = other.id
        WHERE other.tracker = batch.tracker AND halved
          AND (isPairChecked OR other.isPairSum)) AS halvedLiftCount
     FROM import_batches AS batch
     CROSS JOIN import_matches AS m ON m.importBatchId = batch.id AND NOT m.isPairChecked
     CROSS JOIN sets ON sets.exerciseId = m.matchedId AND sets.workoutId = (
       SELECT workoutId FROM exercise_totals AS t
       WHERE exerciseId = m.matchedId AND localDay <= ? AND workingSetCount > 0
         AND NOT EXISTS (
           SELECT 1 FROM import_versions AS version
           CROSS JOIN import_matches AS later USING (importBatchId)
           WHERE version.workoutId = t.workoutId AND importBatchId <> batch.id
             AND later.matchedId = m.matchedId AND later.halved)
       ORDER BY startedAt DESC LIMIT 1)
     WHERE batch.isPairSum IS NULL AND ${HAS_FILE_WEIGHT}
     GROUP BY sets.exerciseId`,
    [lastDay],
  );
}

async function updateMatches(
  sql: Sql,
  exerciseIds: readonly string[],
  assignments: string,
): Promise<Undo> {
  const condition = `matchedId ${IN_LIST}`;
  const params = [JSON.stringify(exerciseIds)];
  const undo = await snapshotRows(sql, "import_matches", condition, params);
  await sql.run(
    `UPDATE import_matches SET ${assignments} WHERE ${condition}`,
    params,
  );
  return undo;
}

/** Undoing a later import brings these sets back. */
async function halveReplacedSets(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<Undo> {
  const condition = `exerciseId ${IN_LIST}`;
  const params = [JSON.stringify(exerciseIds)];
  const undo = await snapshotRows(sql, "replaced_sets", condition, params);
  await sql.run(
    `UPDATE replaced_sets AS sets SET weightKg = weightKg / 2 WHERE ${condition} AND EXISTS (
       SELECT 1 FROM import_matches AS m WHERE m.matchedId = sets.exerciseId AND ${HAS_FILE_WEIGHT})`,
    params,
  );
  return undo;
}

/** Records that the imported weights of `exerciseIds` are one dumbbell's. */
export function confirmImportedWeights(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<Undo> {
  return updateMatches(sql, exerciseIds, "isPairChecked = 1");
}

/** Later imports from the same trackers halve these exercises too. */
export async function halveImportedWeights(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<Undo> {
  const sets = await readHalvableSets(sql, exerciseIds);
  return combineUndos([
    await changeSetField(sql, sets, "weightKg", (set) => set.weightKg / 2),
    await halveReplacedSets(sql, exerciseIds),
    await updateMatches(
      sql,
      exerciseIds,
      "isPairChecked = 1, halved = 1, changedOn = NULL",
    ),
  ]);
}

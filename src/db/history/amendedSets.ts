import type { NewSet } from "../../training/types";
import { insertRows, type Sql } from "../sql";

const COLUMNS = [
  "workoutId",
  "setId",
  "importBatchId",
  "addedSupersetId",
  "previousNote",
  "amendedNote",
] as const;

interface SetMerge {
  workoutId: string;
  storedSets: readonly NewSet[];
  mergedSets: readonly NewSet[];
}

/** Records each superset and note that the import adds to a stored set. */
export function insertAmendments(
  sql: Sql,
  importBatchId: string,
  merges: readonly SetMerge[],
): Promise<void> {
  const rows = merges.flatMap(({ workoutId, storedSets, mergedSets }) => {
    const storedById = new Map(storedSets.map((set) => [set.id, set]));
    return mergedSets.flatMap(({ id, supersetId, note }) => {
      const stored = storedById.get(id);
      if (!stored || (stored.supersetId === supersetId && stored.note === note))
        return [];
      return {
        workoutId,
        setId: id,
        importBatchId,
        addedSupersetId: stored.supersetId === null ? supersetId : null,
        previousNote: stored.note,
        amendedNote: note,
      };
    });
  });
  return insertRows(sql, "amended_sets", COLUMNS, rows);
}

/**
 * Removes the supersets and notes that the import added, except those changed
 * since. The caller must then refresh the workouts through `changeSets`.
 */
export async function revertAmendments(
  sql: Sql,
  importBatchId: string,
): Promise<void> {
  for (const table of ["sets", "replaced_sets"]) {
    await sql.run(
      `UPDATE ${table} SET supersetId = nullif(supersetId, addedSupersetId),
         note = iif(note = amendedNote, previousNote, note)
       FROM amended_sets AS amended
       WHERE amended.importBatchId = ? AND amended.workoutId = ${table}.workoutId AND setId = id`,
      [importBatchId],
    );
  }
}

export async function hasAmendments(
  sql: Sql,
  importBatchId: string,
): Promise<boolean> {
  const rows = await sql.all(
    "SELECT 1 FROM amended_sets WHERE importBatchId = ? LIMIT 1",
    [importBatchId],
  );
  return rows.length > 0;
}

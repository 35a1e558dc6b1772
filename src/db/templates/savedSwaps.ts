import type { SavedSwaps } from "../../training/templates/savedSwaps";
import type { Sql } from "../sql";

export async function readSavedSwaps(sql: Sql): Promise<SavedSwaps> {
  const rows = await sql.all<{ exerciseId: string; replacementId: string }>(
    "SELECT * FROM saved_swaps",
  );
  return Object.fromEntries(
    rows.map((row) => [row.exerciseId, row.replacementId]),
  );
}

export function deleteSavedSwap(sql: Sql, exerciseId: string): Promise<void> {
  return sql.run("DELETE FROM saved_swaps WHERE exerciseId = ?", [exerciseId]);
}

/** Swaps never chain: the replacement is no longer replaced, and earlier swaps lead straight to it. */
export async function writeSavedSwap(
  sql: Sql,
  exerciseId: string,
  replacementId: string,
): Promise<void> {
  const isSwappingBack =
    replacementId === exerciseId ||
    (await readSavedSwaps(sql))[replacementId] === exerciseId;
  await deleteSavedSwap(sql, replacementId);
  if (isSwappingBack) return;
  await sql.run(
    "UPDATE saved_swaps SET replacementId = ? WHERE replacementId = ?",
    [replacementId, exerciseId],
  );
  await sql.run("INSERT OR REPLACE INTO saved_swaps VALUES (?, ?)", [
    exerciseId,
    replacementId,
  ]);
}

import type { StandingSwaps } from "../training/templates";
import type { Sql } from "./sql";

export async function readStandingSwaps(sql: Sql): Promise<StandingSwaps> {
  const rows = await sql.all<{ exerciseId: string; replacementId: string }>(
    "SELECT * FROM standing_swaps",
  );
  return Object.fromEntries(
    rows.map((row) => [row.exerciseId, row.replacementId]),
  );
}

export function deleteStandingSwap(
  sql: Sql,
  exerciseId: string,
): Promise<void> {
  return sql.run("DELETE FROM standing_swaps WHERE exerciseId = ?", [
    exerciseId,
  ]);
}

/** Swaps never chain: the replacement is wanted again, and earlier swaps lead straight to it. */
export async function writeStandingSwap(
  sql: Sql,
  exerciseId: string,
  replacementId: string,
): Promise<void> {
  const isSwappingBack =
    (await readStandingSwaps(sql))[replacementId] === exerciseId;
  await deleteStandingSwap(sql, replacementId);
  if (isSwappingBack) return;
  await sql.run(
    "UPDATE standing_swaps SET replacementId = ? WHERE replacementId = ?",
    [replacementId, exerciseId],
  );
  await sql.run("INSERT OR REPLACE INTO standing_swaps VALUES (?, ?)", [
    exerciseId,
    replacementId,
  ]);
}

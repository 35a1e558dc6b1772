import type { SetDraft, SetDrafts } from "../../training/workout/draft/types";
import { insertRows, type Sql } from "../sql";

export async function readDrafts(sql: Sql): Promise<SetDrafts> {
  const rows = await sql.all<{ plannedSetId: number; draft: string }>(
    "SELECT plannedSetId, draft FROM set_drafts",
  );
  return Object.fromEntries(
    rows.map((row) => [row.plannedSetId, JSON.parse(row.draft) as SetDraft]),
  );
}

/** Only the workout in progress has drafts. */
export function deleteDrafts(sql: Sql): Promise<void> {
  return sql.run("DELETE FROM set_drafts");
}

export async function replaceDrafts(
  sql: Sql,
  workoutId: string,
  drafts: SetDrafts,
): Promise<void> {
  await deleteDrafts(sql);
  await insertRows(
    sql,
    "set_drafts",
    ["workoutId", "plannedSetId", "draft"],
    Object.entries(drafts).map(([id, draft]) => ({
      workoutId,
      plannedSetId: Number(id),
      draft: JSON.stringify(draft),
    })),
  );
}

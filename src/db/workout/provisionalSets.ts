import type { LoggedSet } from "../../training/types";
import type { Sql } from "../sql";

export async function readProvisionalSetIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ setId: string }>(
    "SELECT setId FROM provisional_sets",
  );
  return rows.map(({ setId }) => setId);
}

export function markSetProvisional(
  sql: Sql,
  { workoutId, id }: LoggedSet,
): Promise<void> {
  return sql.run(
    "INSERT INTO provisional_sets (workoutId, setId) VALUES (?, ?)",
    [workoutId, id],
  );
}

/** Only the workout in progress has such marks. Its sets stay. */
export function clearProvisionalMarks(sql: Sql): Promise<void> {
  return sql.run("DELETE FROM provisional_sets");
}

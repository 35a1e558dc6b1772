import type { Sql } from "../sql";

export async function readAvoidedExerciseIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ exerciseId: string }>(
    "SELECT exerciseId FROM avoided_exercises ORDER BY exerciseId",
  );
  return rows.map((row) => row.exerciseId);
}

export function writeAvoidedExercise(
  sql: Sql,
  exerciseId: string,
  isAvoided: boolean,
): Promise<void> {
  return sql.run(
    isAvoided
      ? "INSERT OR IGNORE INTO avoided_exercises VALUES (?)"
      : "DELETE FROM avoided_exercises WHERE exerciseId = ?",
    [exerciseId],
  );
}

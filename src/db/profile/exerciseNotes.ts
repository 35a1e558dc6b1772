import type { Sql } from "../sql";

/** Notes by exercise id. */
export async function readExerciseNotes(
  sql: Sql,
): Promise<Record<string, string>> {
  const rows = await sql.all<{ exerciseId: string; note: string }>(
    "SELECT * FROM exercise_notes",
  );
  return Object.fromEntries(rows.map((row) => [row.exerciseId, row.note]));
}

export function writeExerciseNote(
  sql: Sql,
  exerciseId: string,
  note: string,
): Promise<void> {
  return note === ""
    ? sql.run("DELETE FROM exercise_notes WHERE exerciseId = ?", [exerciseId])
    : sql.run("INSERT OR REPLACE INTO exercise_notes VALUES (?, ?)", [
        exerciseId,
        note,
      ]);
}

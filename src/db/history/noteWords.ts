import { splitWords } from "../../catalog/search/words";
import type { Instant } from "../../training/types";
import { IN_LIST, insertRows, type Sql } from "../sql";
import { readWorkoutWithSets } from "./reports";
import type { WorkoutWithSets } from "./storedTotals";
import { updateWorkout } from "./workouts";

const COLUMNS = ["startedAt", "workoutId", "words"] as const;

/** Returns the distinct folded words of the notes, each after a space. */
function joinNoteWords({ workout, sets }: WorkoutWithSets): string {
  const notes = [workout, ...sets].map(({ note }) => note).filter(Boolean);
  const words = new Set(notes.flatMap(splitWords));
  return [...words].map((word) => ` ${word}`).join("");
}

/** SQLite cannot fold accents, so the Journal's search reads notes in this form. */
export async function storeNoteWords(
  sql: Sql,
  workouts: readonly WorkoutWithSets[],
): Promise<void> {
  const rows = workouts
    .filter(({ workout }) => workout.state === "completed")
    .map((stored) => ({
      startedAt: stored.workout.startedAt,
      workoutId: stored.workout.id,
      words: joinNoteWords(stored),
    }));
  if (rows.length === 0) return;
  await sql.run(`DELETE FROM note_words WHERE workoutId ${IN_LIST}`, [
    JSON.stringify(rows.map(({ workoutId }) => workoutId)),
  ]);
  await insertRows(
    sql,
    "note_words",
    COLUMNS,
    rows.filter(({ words }) => words !== ""),
  );
}

export async function updateWorkoutNote(
  sql: Sql,
  workoutId: string,
  note: string,
  editedAt: Instant,
): Promise<void> {
  await updateWorkout(sql, workoutId, { note, editedAt });
  const stored = await readWorkoutWithSets(sql, workoutId);
  if (stored) await storeNoteWords(sql, [stored]);
}

import { writeExerciseNote } from "./exerciseNotes";
import type { Sql } from "../sql";
import { deleteSavedSwap } from "../templates/savedSwaps";

/** Whether the journal or the workout in progress names it. */
export async function hasHistory(
  sql: Sql,
  exerciseId: string,
): Promise<boolean> {
  const rows = await sql.all(
    `SELECT 1 FROM exercise_totals WHERE exerciseId = ?1
     UNION ALL SELECT 1 FROM plan_items JOIN workouts ON workouts.id = workoutId
       WHERE exerciseId = ?1 AND state <> 'discarded'
     UNION ALL SELECT 1 FROM sets WHERE exerciseId = ?1
       AND workoutId IN (SELECT id FROM workouts WHERE state = 'in_progress')
     LIMIT 1`,
    [exerciseId],
  );
  return rows.length > 0;
}

/** Archives an exercise that has history. Any other goes, with all that names it. */
export async function archiveOrDeleteExercise(
  sql: Sql,
  id: string,
): Promise<void> {
  await sql.run("DELETE FROM saved_swaps WHERE replacementId = ?", [id]);
  if (await hasHistory(sql, id)) {
    return sql.run("UPDATE custom_exercises SET archived = 1 WHERE id = ?", [
      id,
    ]);
  }
  // A template that holds nothing else would be left empty.
  await sql.run(
    `DELETE FROM templates WHERE id IN
     (SELECT templateId FROM template_items GROUP BY templateId HAVING min(exerciseId = ?))`,
    [id],
  );
  await sql.run("DELETE FROM template_items WHERE exerciseId = ?", [id]);
  await sql.run("DELETE FROM plan_items WHERE exerciseId = ?", [id]);
  await deleteSavedSwap(sql, id);
  await writeExerciseNote(sql, id, "");
  await sql.run("DELETE FROM custom_exercises WHERE id = ?", [id]);
}

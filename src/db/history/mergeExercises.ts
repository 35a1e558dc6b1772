import { mergeSavedSwaps } from "../../training/history/exerciseMerge";
import type { LoggedSet } from "../../training/types";
import { readExerciseNotes, writeExerciseNote } from "../profile/exerciseNotes";
import { insertRows, type Sql } from "../sql";
import { readSavedSwaps } from "../templates/savedSwaps";
import { SET_COLUMNS } from "./sets";
import {
  changeSetField,
  combineUndos,
  replaceColumnValue,
  snapshotRows,
  type ColumnReference,
  type Undo,
} from "./undoableChanges";

export interface ExerciseSummary {
  setCount: number;
  maxWeightKg: number;
}

/** The columns that hold an exercise id and are not part of a key. */
const EXERCISE_REFERENCES: readonly ColumnReference[] = [
  { table: "plan_items", key: ["workoutId", "id"], column: "exerciseId" },
  {
    table: "plan_items",
    key: ["workoutId", "id"],
    column: "originalExerciseId",
  },
  {
    table: "template_items",
    key: ["templateId", "position"],
    column: "exerciseId",
  },
  {
    table: "import_matches",
    key: ["importBatchId", "nameKey"],
    column: "matchedId",
  },
  { table: "replaced_sets", key: ["workoutId", "id"], column: "exerciseId" },
];

const COMPLETED_WORKOUT_IDS =
  "SELECT workoutId FROM exercise_totals WHERE exerciseId = ?1";

export async function readExerciseSummary(
  sql: Sql,
  exerciseId: string,
): Promise<ExerciseSummary> {
  const [summary] = await sql.all<ExerciseSummary>(
    `SELECT count(*) AS setCount,
       coalesce(max(weightKg), 0) AS maxWeightKg
     FROM sets WHERE exerciseId = ?1 AND workoutId IN (${COMPLETED_WORKOUT_IDS})`,
    [exerciseId],
  );
  return summary as ExerciseSummary;
}

async function moveSets(
  sql: Sql,
  sourceId: string,
  targetId: string,
): Promise<Undo> {
  const sets = await sql.all<LoggedSet>(
    `SELECT ${SET_COLUMNS} FROM sets WHERE exerciseId = ?1 AND workoutId IN (
       ${COMPLETED_WORKOUT_IDS} UNION SELECT id FROM workouts WHERE state <> 'completed')`,
    [sourceId],
  );
  return changeSetField(sql, sets, "exerciseId", () => targetId);
}

async function mergeNotes(
  sql: Sql,
  sourceId: string,
  targetId: string,
): Promise<Undo> {
  const undo = await snapshotRows(
    sql,
    "exercise_notes",
    "exerciseId IN (?, ?)",
    [sourceId, targetId],
  );
  const notes = await readExerciseNotes(sql);
  const distinctNotes = new Set(
    [notes[targetId], notes[sourceId]].filter(Boolean),
  );
  await writeExerciseNote(sql, targetId, [...distinctNotes].join(" · "));
  await writeExerciseNote(sql, sourceId, "");
  return undo;
}

async function mergeSwaps(
  sql: Sql,
  sourceId: string,
  targetId: string,
): Promise<Undo> {
  const undo = await snapshotRows(sql, "saved_swaps", "TRUE");
  const swaps = mergeSavedSwaps(await readSavedSwaps(sql), sourceId, targetId);
  await sql.run("DELETE FROM saved_swaps");
  await insertRows(
    sql,
    "saved_swaps",
    ["exerciseId", "replacementId"],
    Object.entries(swaps).map(([exerciseId, replacementId]) => ({
      exerciseId,
      replacementId,
    })),
  );
  return undo;
}

async function mergeAvoidance(
  sql: Sql,
  sourceId: string,
  targetId: string,
): Promise<Undo> {
  const ids = [sourceId, targetId];
  const undo = await snapshotRows(
    sql,
    "avoided_exercises",
    "exerciseId IN (?, ?)",
    ids,
  );
  await sql.run(
    "UPDATE OR REPLACE avoided_exercises SET exerciseId = ?2 WHERE exerciseId = ?1",
    ids,
  );
  return undo;
}

/** Gives `targetId` everything that refers to the custom exercise `sourceId`, and deletes that. */
export async function mergeExercises(
  sql: Sql,
  sourceId: string,
  targetId: string,
): Promise<Undo> {
  const undos: Undo[] = [];
  for (const merge of [moveSets, mergeNotes, mergeSwaps, mergeAvoidance])
    undos.push(await merge(sql, sourceId, targetId));
  for (const reference of EXERCISE_REFERENCES)
    undos.push(await replaceColumnValue(sql, reference, sourceId, targetId));
  // Last, so that the undo restores the load type before it recomputes the totals.
  undos.push(await snapshotRows(sql, "custom_exercises", "id = ?", [sourceId]));
  await sql.run("DELETE FROM custom_exercises WHERE id = ?", [sourceId]);
  return combineUndos(undos);
}

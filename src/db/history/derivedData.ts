import { ignoreProgress, type OnProgress } from "../../utils/progress";
import { inChunks, type Sql } from "../sql";
import { changeSets, createSetWriter, WORKOUTS_PER_CHUNK } from "./changeSets";
import { refreshRecords } from "./records";

/** Recomputes all totals and records from the sets, by the current rules. */
export async function rebuildDerivedData(
  sql: Sql,
  onProgress: OnProgress = ignoreProgress,
): Promise<void> {
  const rows = await sql.all<{ workoutId: string }>(
    "SELECT id AS workoutId FROM workouts ORDER BY id",
  );
  const writer = createSetWriter(sql, { cause: "transfer" });
  const exerciseIds = new Set<string>();
  let rebuiltCount = 0;
  for (const chunk of inChunks(rows, WORKOUTS_PER_CHUNK)) {
    for (const { sets } of await writer.writeChunk(chunk)) {
      for (const { exerciseId } of sets) exerciseIds.add(exerciseId);
    }
    rebuiltCount += chunk.length;
    await onProgress(rebuiltCount / rows.length);
  }
  await refreshRecords(sql, exerciseIds);
}

/** Recomputes the totals and records of an exercise whose load type has changed. */
export async function refreshExerciseHistory(
  sql: Sql,
  exerciseId: string,
): Promise<void> {
  const rows = await sql.all<{ workoutId: string }>(
    `SELECT workoutId FROM exercise_totals WHERE exerciseId = ?
     UNION SELECT id FROM workouts WHERE state = 'in_progress'`,
    [exerciseId],
  );
  await changeSets(sql, rows, { cause: "transfer" });
  await refreshRecords(sql, new Set([exerciseId]));
}

import type { Workout } from "../../training/types";
import type { Sql } from "../sql";
import { updateWorkout } from "./workouts";

/** "send" is a write that the user asked for, which runs even with sync disabled. */
export type HealthAction = "write" | "send" | "delete";

/** One entry per workout: the latest wins. */
export function queueHealthWork(
  sql: Sql,
  workoutId: string,
  action: HealthAction,
): Promise<void> {
  return sql.run(
    "INSERT OR REPLACE INTO health_queue (workoutId, action) VALUES (?, ?)",
    [workoutId, action],
  );
}

export interface HealthJob {
  ticket: number;
  workoutId: string;
  action: HealthAction;
}

export type HealthOutcome = Pick<Workout, "healthSyncState"> &
  Partial<Pick<Workout, "healthRecordId">>;

export async function readHealthJobAfter(
  sql: Sql,
  ticket: number,
): Promise<HealthJob | null> {
  const [job] = await sql.all<HealthJob>(
    "SELECT * FROM health_queue WHERE ticket > ? ORDER BY ticket LIMIT 1",
    [ticket],
  );
  return job ?? null;
}

/** A failed job stays queued. One that was replaced meanwhile leaves the outcome to its successor. */
export async function settleHealthJob(
  sql: Sql,
  { ticket, workoutId }: HealthJob,
  outcome: HealthOutcome,
): Promise<void> {
  const current = await sql.all(
    "SELECT 1 FROM health_queue WHERE ticket = ? AND workoutId = ?",
    [ticket, workoutId],
  );
  if (current.length === 0) return;
  await updateWorkout(sql, workoutId, outcome);
  if (outcome.healthSyncState !== "failed") {
    await sql.run("DELETE FROM health_queue WHERE ticket = ?", [ticket]);
  }
}

import type { Sql } from "./sql";

export type HealthAction = "write" | "delete";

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

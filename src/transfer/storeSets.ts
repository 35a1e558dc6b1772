import { changeSets, type SetChange } from "../db/changeSets";
import type { Sql } from "../db/sql";

/** From 0 to 1. */
export type OnProgress = (share: number) => void;

export function storeSets(
  sql: Sql,
  changes: readonly SetChange[],
  onProgress?: OnProgress,
): Promise<void> {
  let stored = 0;
  return changeSets(sql, changes, { cause: "transfer" }, (workouts) => {
    stored += workouts.length;
    onProgress?.(stored / changes.length);
  });
}

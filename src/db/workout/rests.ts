import type { Plan, Rest } from "../../training/types";
import { upsertRows, type Sql } from "../sql";

type RestState = Pick<Plan, "rest" | "restAdjustments">;

const RESTS_TABLE = {
  key: ["workoutId"],
  columns: ["workoutId", "deadline", "lengthSec"],
} as const;

const ADJUSTMENTS_TABLE = {
  key: ["workoutId", "plannedSec"],
  columns: ["workoutId", "plannedSec", "lengthSec"],
} as const;

export async function readRestState(
  sql: Sql,
  workoutId: string,
): Promise<RestState> {
  const [rest = null] = await sql.all<Rest>(
    "SELECT deadline, lengthSec FROM rests WHERE workoutId = ?",
    [workoutId],
  );
  const rows = await sql.all<{ plannedSec: number; lengthSec: number }>(
    "SELECT plannedSec, lengthSec FROM rest_adjustments WHERE workoutId = ?",
    [workoutId],
  );
  const restAdjustments = Object.fromEntries(
    rows.map((row) => [row.plannedSec, row.lengthSec]),
  );
  return { rest, restAdjustments };
}

function writeRest(
  sql: Sql,
  workoutId: string,
  rest: Rest | null,
): Promise<void> {
  return rest
    ? upsertRows(sql, "rests", RESTS_TABLE, [{ ...rest, workoutId }])
    : sql.run("DELETE FROM rests WHERE workoutId = ?", [workoutId]);
}

/** `rest` is always written, because one that ran out ended without a write. */
export async function writeRestState(
  sql: Sql,
  workoutId: string,
  stored: RestState,
  { rest, restAdjustments }: RestState,
): Promise<void> {
  await writeRest(sql, workoutId, rest);
  if (restAdjustments === stored.restAdjustments) return;
  const rows = Object.entries(restAdjustments).map(([key, lengthSec]) => ({
    workoutId,
    plannedSec: Number(key),
    lengthSec,
  }));
  await upsertRows(sql, "rest_adjustments", ADJUSTMENTS_TABLE, rows);
}

export async function deleteRestState(
  sql: Sql,
  workoutId: string,
): Promise<void> {
  await writeRest(sql, workoutId, null);
  await sql.run("DELETE FROM rest_adjustments WHERE workoutId = ?", [
    workoutId,
  ]);
}

import type { LiveWorkout, Plan, PlanItem, Workout } from "../training/types";
import { readSets } from "./sets";
import { IN_LIST, upsertRows, type Sql } from "./sql";

const ITEM_COLUMNS = [
  "id",
  "exerciseId",
  "targetSets",
  "baseReps",
  "targetReps",
  "weightKg",
  "advice",
  "extraSets",
  "skippedSets",
] as const satisfies (keyof PlanItem)[];

const ITEMS_TABLE = {
  key: ["workoutId", "id"],
  columns: ["workoutId", "position", ...ITEM_COLUMNS],
} as const;

const POSITIONS_TABLE = {
  key: ["workoutId"],
  columns: ["workoutId", "currentItemId", "restSec", "restDeadline"],
} as const;

function writePlanPosition(
  sql: Sql,
  workoutId: string,
  plan: Plan,
): Promise<void> {
  return upsertRows(sql, "plan_positions", POSITIONS_TABLE, [
    { ...plan, workoutId },
  ]);
}

/** Inserts or updates the items and the position. It deletes no item. */
export async function writePlan(
  sql: Sql,
  workoutId: string,
  plan: Plan,
): Promise<void> {
  const items = plan.items.map((item, position) => ({
    ...item,
    workoutId,
    position,
  }));
  await upsertRows(sql, "plan_items", ITEMS_TABLE, items);
  await writePlanPosition(sql, workoutId, plan);
}

/** Replaces `live.plan`, which is the stored one, with `plan`. Unchanged items are not rewritten. */
export async function updatePlan(
  sql: Sql,
  live: LiveWorkout,
  plan: Plan,
): Promise<void> {
  const workoutId = live.workout.id;
  if (JSON.stringify(plan.items) === JSON.stringify(live.plan.items))
    return writePlanPosition(sql, workoutId, plan);

  await writePlan(sql, workoutId, plan);
  await sql.run(
    `DELETE FROM plan_items WHERE workoutId = ? AND id NOT ${IN_LIST}`,
    [workoutId, JSON.stringify(plan.items.map(({ id }) => id))],
  );
}

/** The items stay, so that the trainer can judge the sets against their targets. */
export function deletePlanPosition(sql: Sql, workoutId: string): Promise<void> {
  return sql.run("DELETE FROM plan_positions WHERE workoutId = ?", [workoutId]);
}

export function readPlanItems(
  sql: Sql,
  workoutId: string,
): Promise<PlanItem[]> {
  return sql.all(
    `SELECT ${ITEM_COLUMNS.join()} FROM plan_items WHERE workoutId = ? ORDER BY position`,
    [workoutId],
  );
}

export async function readLiveWorkout(sql: Sql): Promise<LiveWorkout | null> {
  const [row] = await sql.all<Workout & Omit<Plan, "items">>(
    `SELECT workouts.*, currentItemId, restSec, restDeadline
     FROM workouts JOIN plan_positions ON workoutId = id WHERE state = 'in_progress'`,
  );
  if (!row) return null;
  const { currentItemId, restSec, restDeadline, ...workout } = row;
  const items = await readPlanItems(sql, workout.id);
  return {
    workout,
    plan: { items, currentItemId, restSec, restDeadline },
    sets: await readSets(sql, [workout.id]),
  };
}

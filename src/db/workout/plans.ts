import type { Metric } from "../../catalog/types";
import { createMeasure, getAmount } from "../../training/measures";
import type {
  ActiveWorkout,
  Plan,
  PlanItem,
  PlannedSet,
  Workout,
} from "../../training/types";
import { readSets } from "../history/sets";
import { IN_LIST, upsertRows, type Sql, type SqlValue } from "../sql";
import { readRestState, writeRestState } from "./rests";

interface PlannedSetRow extends Omit<
  PlannedSet,
  "range" | "target" | "isSkipped"
> {
  metric: Metric;
  rangeMin: number;
  rangeMax: number;
  target: number;
  isSkipped: number;
}

/** A table that holds one ordered list per workout, in the columns `workoutId`, `position` and these. */
interface ListTable<Row> {
  name: string;
  columns: readonly (keyof Row & string)[];
}

const ITEMS: ListTable<PlanItem> = {
  name: "plan_items",
  columns: [
    "id",
    "exerciseId",
    "supersetId",
    "reasonCode",
    "originalExerciseId",
    "roundOffset",
  ],
};

const PLANNED_SETS: ListTable<PlannedSetRow> = {
  name: "planned_sets",
  columns: [
    "id",
    "itemId",
    "kind",
    "metric",
    "rangeMin",
    "rangeMax",
    "target",
    "weightKg",
    "restSec",
    "isSkipped",
  ],
};

function toRow({ range, ...set }: PlannedSet): PlannedSetRow {
  return {
    ...set,
    metric: range.metric,
    rangeMin: range.min,
    rangeMax: range.max,
    target: getAmount(set.target),
    isSkipped: Number(set.isSkipped),
  };
}

function fromRow(row: PlannedSetRow): PlannedSet {
  const { metric, rangeMin, rangeMax, ...fields } = row;
  return {
    ...fields,
    range: { metric, min: rangeMin, max: rangeMax },
    target: createMeasure(metric, row.target),
    isSkipped: Boolean(row.isSkipped),
  };
}

function readList<Row>(
  sql: Sql,
  { name, columns }: ListTable<Row>,
  workoutId: string,
): Promise<Row[]> {
  return sql.all(
    `SELECT ${columns.join()} FROM ${name} WHERE workoutId = ? ORDER BY position`,
    [workoutId],
  );
}

/** Writes the elements of `rows` that differ from those of `storedRows`, and deletes the removed ones. */
async function updateList<
  Row extends { id: number } & Record<keyof Row, SqlValue>,
>(
  sql: Sql,
  { name, columns }: ListTable<Row>,
  workoutId: string,
  storedRows: readonly Row[],
  rows: readonly Row[],
): Promise<void> {
  const changedRows = rows
    .map((row, position) => ({ ...row, workoutId, position }))
    .filter((row, index) =>
      columns.some((column) => row[column] !== storedRows[index]?.[column]),
    );
  await upsertRows<string>(
    sql,
    name,
    {
      key: ["workoutId", "id"],
      columns: ["workoutId", "position", ...columns],
    },
    changedRows,
  );

  const removedIds = storedRows
    .map(({ id }) => id)
    .filter((id) => !rows.some((row) => row.id === id));
  if (removedIds.length === 0) return;
  await sql.run(`DELETE FROM ${name} WHERE workoutId = ? AND id ${IN_LIST}`, [
    workoutId,
    JSON.stringify(removedIds),
  ]);
}

/** Replaces `storedPlan` with `plan`, writing only what changed. */
export async function updatePlan(
  sql: Sql,
  workoutId: string,
  storedPlan: Plan,
  plan: Plan,
): Promise<void> {
  await updateList(sql, ITEMS, workoutId, storedPlan.items, plan.items);
  await updateList(
    sql,
    PLANNED_SETS,
    workoutId,
    storedPlan.sets.map(toRow),
    plan.sets.map(toRow),
  );
  await writeRestState(sql, workoutId, storedPlan, plan);
}

/** A completed workout keeps these, so that its sets can be judged against their targets. */
export async function readPlan(
  sql: Sql,
  workoutId: string,
): Promise<Pick<Plan, "items" | "sets">> {
  const items = await readList(sql, ITEMS, workoutId);
  const rows = await readList(sql, PLANNED_SETS, workoutId);
  return { items, sets: rows.map(fromRow) };
}

export async function readActiveWorkout(
  sql: Sql,
): Promise<ActiveWorkout | null> {
  const [workout] = await sql.all<Workout>(
    "SELECT * FROM workouts WHERE state = 'in_progress'",
  );
  if (!workout) return null;
  return {
    workout,
    plan: {
      ...(await readPlan(sql, workout.id)),
      ...(await readRestState(sql, workout.id)),
    },
    sets: await readSets(sql, [workout.id]),
  };
}

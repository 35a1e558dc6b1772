import { changeWorkoutSets } from "../../db/changeSets";
import { updatePlan } from "../../db/plans";
import { readNewRecords } from "../../db/records";
import type { Sql } from "../../db/sql";
import type { WorkoutWithSets } from "../../db/storedTotals";
import { afterSet, withSetAdded, type CurrentSet } from "../../training/plan";
import { holdsRecordAmong } from "../../training/records";
import { withoutRest, withRestStarted } from "../../training/rest";
import type { NewRecord, SetValues } from "../../training/types";
import { nextSequence } from "../../training/workoutLife";
import type { SetLogged } from "./slice";
import type { Step } from "./step";

export async function readLatestSetRecords(
  sql: Sql,
  { workout, sets }: WorkoutWithSets,
): Promise<NewRecord[]> {
  const latest = sets.at(-1);
  // Most sets equal an earlier one of their workout, and need no query.
  if (!latest || !holdsRecordAmong(latest, sets)) return [];
  const ofExercise = sets.filter((set) => set.exerciseId === latest.exerciseId);
  const records = await readNewRecords(sql, workout, ofExercise);
  return records.filter((record) => record.setId === latest.id);
}

/**
 * Logs the current set. With `then` as "continue", the same exercise's next set
 * starts at once, an extra one if need be.
 */
export async function writeSet(
  { sql, live, now, newId }: Step,
  current: CurrentSet,
  values: SetValues,
  then: "rest" | "continue",
): Promise<SetLogged> {
  const { item } = current;
  const { id: workoutId, startedAt } = live.workout;

  const newSet = {
    ...values,
    id: newId(),
    exerciseId: item.exerciseId,
    planItemId: item.id,
    sequence: nextSequence(live.sets),
    type: "working",
    note: "",
    // A clock set back must not put a set before the ones that it followed.
    completedAt: Math.max(now, live.sets.at(-1)?.completedAt ?? startedAt),
  } as const;
  const stored = await changeWorkoutSets(
    sql,
    { workoutId, put: [newSet], stored: live },
    now,
  );

  const needsExtraSet = then === "continue" && current.number === current.count;
  const moved = afterSet(
    {
      plan: needsExtraSet ? withSetAdded(live, item.id) : live.plan,
      sets: stored.sets,
    },
    item.id,
    values.weightKg,
  );
  const plan =
    then === "rest" ? withRestStarted(moved, now) : withoutRest(moved);
  await updatePlan(sql, live, plan);

  const set = stored.sets.at(-1);
  if (!set) throw new Error("The set was not stored.");
  const records = await readLatestSetRecords(sql, stored);
  return { live: { ...stored, plan }, set, records };
}

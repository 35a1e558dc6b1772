import { appendLiveSet } from "../../db/changeSets";
import { updatePlan } from "../../db/plans";
import { afterSet, withSetAdded, type CurrentSet } from "../../training/plan";
import { withoutRest, withRestStarted } from "../../training/rest";
import type { SetValues } from "../../training/types";
import { nextSequence } from "../../training/workoutLife";
import type { SetLogged } from "./slice";
import type { Step } from "./step";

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
  const { startedAt } = live.workout;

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
  const { records, ...stored } = await appendLiveSet(sql, live, newSet, now);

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
  return { live: { ...stored, plan }, set, records };
}

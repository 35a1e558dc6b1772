import { appendActiveSet } from "../../db/history/changeSets";
import { updatePlan } from "../../db/workout/plans";
import type { Instant, NewSet, SetValues } from "../../training/types";
import { getNextSequence } from "../../training/workout/lifecycle";
import { hasOpenSets } from "../../training/workout/plan";
import { withSetAdded } from "../../training/workout/planEdits";
import { withoutRest, withRestStarted } from "../../training/workout/rest";
import type { UpcomingSet } from "./selectors";
import type { SetLogged } from "./slice";
import { getRestContext, type Transaction } from "./transaction";

/**
 * Logs `currentSet` as finished at `endedAt`, from which its rest runs. With `then`
 * as "continue", the next set starts at once: an extra one if none is left.
 */
export async function writeSet(
  transaction: Transaction,
  currentSet: UpcomingSet,
  values: SetValues,
  then: "rest" | "continue",
  endedAt: Instant = transaction.now,
): Promise<SetLogged> {
  const { sql, activeWorkout, now, newId } = transaction;
  const { workout, sets } = activeWorkout;
  const { item } = currentSet;
  // `endedAt` is in the future after the clock was set back.
  const finishedAt = Math.min(endedAt, now);
  const newSet: NewSet = {
    ...values,
    id: newId(),
    exerciseId: item.exerciseId,
    plannedSetId: currentSet.id,
    sequence: getNextSequence(sets),
    kind: currentSet.kind,
    rpe: null,
    supersetId: item.supersetId,
    note: "",
    // A clock set back must not put a set before the ones that it followed.
    completedAt: Math.max(
      finishedAt,
      sets.at(-1)?.completedAt ?? workout.startedAt,
    ),
  };
  const { records, ...stored } = await appendActiveSet(
    sql,
    activeWorkout,
    newSet,
    now,
  );

  const progress = { ...activeWorkout, ...stored };
  const plan =
    then === "rest"
      ? withRestStarted(progress, getRestContext(transaction), finishedAt)
      : withoutRest(
          hasOpenSets(progress)
            ? progress.plan
            : withSetAdded(progress, item.id),
        );
  await updatePlan(sql, workout.id, activeWorkout.plan, plan);

  const set = stored.sets.at(-1);
  if (!set) throw new Error(`Set ${newSet.id} was not stored.`);
  return {
    activeWorkout: { ...stored, plan },
    set,
    records,
    startedWithoutRest: currentSet.startsWithoutRest,
  };
}

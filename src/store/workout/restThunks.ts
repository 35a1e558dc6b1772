import { updatePlan } from "../../db/workout/plans";
import type { ActiveWorkout } from "../../training/types";
import {
  withoutRest,
  withRestLength,
  withRestSettled,
} from "../../training/workout/rest";
import type { AppThunk, StoreContext } from "../types";
import { storePlan } from "./planThunks";
import { selectActiveWorkout } from "./selectors";
import { planChanged, restEnded, restSkipped } from "./slice";
import { getRestContext, runTransaction } from "./transaction";

export function setRestLength(seconds: number): AppThunk {
  return runTransaction(async (transaction) => {
    const restContext = getRestContext(transaction);
    const plan = withRestLength(
      transaction.activeWorkout,
      seconds,
      restContext,
    );
    return [await storePlan(transaction, plan)];
  });
}

export function skipRest(): AppThunk {
  return runTransaction(async (transaction) => [
    await storePlan(transaction, withoutRest(transaction.activeWorkout.plan)),
    restSkipped(),
  ]);
}

/**
 * Returns `activeWorkout` with its rest adjusted to the clock. A deadline moved by
 * a clock change is also stored, since each relaunch would otherwise restart the rest.
 */
export async function adjustRestToClock(
  { db, services }: StoreContext,
  activeWorkout: ActiveWorkout,
): Promise<ActiveWorkout> {
  const { workout, plan: storedPlan } = activeWorkout;
  const plan = withRestSettled(storedPlan, services.now());
  if (plan === storedPlan) return activeWorkout;
  if (plan.rest) {
    // A failed write must block neither the launch nor the countdown.
    await db
      .write((sql) => updatePlan(sql, workout.id, storedPlan, plan))
      .catch((error: unknown) =>
        services.logger.logError("workout.adjustRest", error),
      );
  }
  return { ...activeWorkout, plan };
}

/** Ends the rest if its deadline has passed. That needs no database write. */
export function checkRest(): AppThunk {
  return (dispatch, getState, context) =>
    context.runExclusive(async () => {
      const before = selectActiveWorkout(getState());
      if (!before?.plan.rest) return;
      const activeWorkout = await adjustRestToClock(context, before);
      const lateMs = context.services.now() - before.plan.rest.deadline;
      if (!activeWorkout.plan.rest)
        dispatch(restEnded({ activeWorkout, lateMs }));
      else if (activeWorkout !== before)
        dispatch(planChanged({ activeWorkout }));
    });
}

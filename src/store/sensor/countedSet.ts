import {
  getCountedDraft,
  getSensedValues,
  isTrial,
} from "../../training/sensor/sensedDraft";
import type { Instant, SetValues } from "../../training/types";
import type { RootState } from "../types";
import { selectCurrentSet, type UpcomingSet } from "../workout/selectors";
import type { Transaction } from "../workout/transaction";
import { writeSet } from "../workout/writeSet";

interface CountedSet {
  set: UpcomingSet;
  values: SetValues;
  endedAt: Instant;
}

/** The current set, if the sensor has counted more in it than a trial. */
export function selectCountedSet(state: RootState): CountedSet | null {
  const { activeWorkout, drafts } = state.workout;
  const set = selectCurrentSet(state);
  const draft = set && getCountedDraft(drafts[set.id] ?? null);
  if (!activeWorkout || !set || !draft || isTrial(draft, set)) return null;
  return {
    set,
    values: getSensedValues(draft, set.exercise),
    // A count migrated from database version 1 has no rep times.
    endedAt: draft.repTimes.at(-1) ?? activeWorkout.workout.updatedAt,
  };
}

/** Logs the set of `selectCountedSet`, and returns `transaction` with the workout that results. */
export async function logCountedSet(
  transaction: Transaction,
): Promise<Transaction> {
  const counted = selectCountedSet(transaction.state);
  if (!counted) return transaction;
  const { set, values, endedAt } = counted;
  const logged = await writeSet(transaction, set, values, "rest", endedAt);
  return { ...transaction, activeWorkout: logged.activeWorkout };
}

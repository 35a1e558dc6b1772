import type { UnknownAction } from "@reduxjs/toolkit";
import { changeWorkoutSets } from "../../db/history/changeSets";
import { clearProvisionalMarks } from "../../db/workout/provisionalSets";
import { selectIsPlayerFocused } from "../sensor/selectors";
import type { AppThunk } from "../types";
import { runTransaction, type Transaction } from "../workout/transaction";
import { selectFollowAlongStatus, selectProvisionalSets } from "./selectors";
import { followAlongResumed, setsConfirmed } from "./slice";

/** Confirms the provisional sets, and lets a waiting Player go on. */
export async function writeConfirmation({
  sql,
  activeWorkout,
  state,
  now,
}: Transaction): Promise<UnknownAction[]> {
  await clearProvisionalMarks(sql);
  const latestSetId = activeWorkout.sets.at(-1)?.id ?? null;
  const confirmed = setsConfirmed({ latestSetId, now });
  const isPlayerWaiting =
    selectFollowAlongStatus(state) === "waiting" &&
    selectIsPlayerFocused(state);
  return isPlayerWaiting ? [followAlongResumed(now), confirmed] : [confirmed];
}

export function confirmSets(): AppThunk {
  return runTransaction(writeConfirmation);
}

/** Deletes the provisional sets, and returns `transaction` with the workout that remains. */
export async function dropProvisionalSets(
  transaction: Transaction,
): Promise<Transaction> {
  const { sql, activeWorkout, state, now } = transaction;
  const remove = selectProvisionalSets(state).map(({ id }) => id);
  if (remove.length === 0) return transaction;
  const workoutId = activeWorkout.workout.id;
  const stored = await changeWorkoutSets(sql, { workoutId, remove }, now);
  return { ...transaction, activeWorkout: { ...activeWorkout, ...stored } };
}

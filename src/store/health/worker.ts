import type { UnknownAction } from "@reduxjs/toolkit";
import {
  readHealthJobAfter,
  settleHealthJob,
  type HealthJob,
  type HealthOutcome,
} from "../../db/healthQueue";
import { readWorkout, updateWorkout } from "../../db/workouts";
import { createQueue } from "../../utils/queue";
import { appOpened } from "../lifecycle";
import { reads } from "../reads";
import { selectProfile } from "../setup/selectors";
import type { AppThunk, Listen } from "../types";
import { readHealthAccess } from "./thunks";

const OFF: HealthOutcome = { healthSyncState: "off" };
const FAILED: HealthOutcome = { healthSyncState: "failed" };

function mayWrite(): AppThunk<boolean> {
  return async (dispatch, getState) => {
    if (!selectProfile(getState()).healthSync) return false;
    let access = await dispatch(readHealthAccess("checkPermission"));
    // A profile restored on a new phone wants sync, and was never asked there.
    if (access === "undetermined")
      access = await dispatch(readHealthAccess("requestPermission"));
    return access === "granted";
  };
}

/** A "delete" job runs even with sync disabled, and rejects until access is granted. */
function runHealthJob({
  action,
  workoutId,
}: HealthJob): AppThunk<HealthOutcome> {
  return async (dispatch, _getState, { db, services }) => {
    if (action === "delete") {
      await services.health.delete(workoutId);
      return OFF;
    }
    const workout = await db.read((sql) => readWorkout(sql, workoutId));
    if (!workout?.endedAt || !(await dispatch(mayWrite()))) return OFF;
    // Store healthRecordId first: after a kill during saveWorkout, deleting the
    // workout must still queue the deletion of its record.
    await db.write((sql) =>
      updateWorkout(sql, workoutId, { healthRecordId: workoutId }),
    );
    const healthRecordId = await services.health.saveWorkout({
      id: workoutId,
      start: workout.startedAt,
      end: workout.endedAt,
      calories: workout.caloriesEst,
    });
    return { healthSyncState: "synced", healthRecordId };
  };
}

/** Tries each queued job once. */
function drain(afterTicket = 0): AppThunk {
  return async (dispatch, _getState, { db }) => {
    const job = await db.read((sql) => readHealthJobAfter(sql, afterTicket));
    if (!job) return;
    const outcome = await dispatch(runHealthJob(job)).catch(() => FAILED);
    await db.write((sql) => settleHealthJob(sql, job, outcome));
    dispatch(reads.util.invalidateTags(["Health"]));
    await dispatch(drain(job.ticket));
  };
}

function changesHistory(action: UnknownAction): boolean {
  return (
    reads.util.invalidateTags.match(action) &&
    action.payload.includes("History")
  );
}

export function syncHealth(listen: Listen): void {
  const oneAtATime = createQueue();
  listen({
    predicate: (action) => appOpened(action) || changesHistory(action),
    // If the database itself fails, the job is still queued for the next round.
    effect: (_action, { dispatch }) =>
      oneAtATime(() => dispatch(drain())).catch(() => undefined),
  });
  listen({
    predicate: (action, state, before) =>
      appOpened(action) ||
      selectProfile(state).healthSync !== selectProfile(before).healthSync,
    effect: async (_action, { dispatch }) => {
      await dispatch(readHealthAccess("checkPermission")).catch(
        () => undefined,
      );
    },
  });
}

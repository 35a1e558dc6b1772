import { isAnyOf } from "@reduxjs/toolkit";
import {
  readHealthJobAfter,
  settleHealthJob,
  type HealthJob,
  type HealthOutcome,
} from "../../db/history/healthQueue";
import { readWorkout, updateWorkout } from "../../db/history/workouts";
import type { HealthAccess } from "../../services/health/types";
import type { Workout } from "../../training/types";
import { createQueue } from "../../utils/queue";
import { appBackgrounded, appOpened } from "../lifecycle";
import { isHistoryChange, reads } from "../reads";
import { selectProfile } from "../profile/selectors";
import type { AppThunk, Listen, RootState } from "../types";
import { healthWorkQueued } from "./slice";
import { readHealthAccess } from "./thunks";

const OFF: HealthOutcome = { healthSyncState: "off" };
const FAILED: HealthOutcome = { healthSyncState: "failed" };

interface DrainOptions {
  /** False while the app is opening, when no permission prompt may appear. */
  canPrompt: boolean;
}

/** Access is "undetermined" on an iPhone that was restored from a device backup. */
function resolveAccess({ canPrompt }: DrainOptions): AppThunk<HealthAccess> {
  return async (dispatch) => {
    const access = await dispatch(readHealthAccess("checkPermission"));
    return access === "undetermined" && canPrompt
      ? dispatch(readHealthAccess("requestPermission"))
      : access;
  };
}

/**
 * Skips a write that sync or access does not allow. If `workout` has a record,
 * returns null, so that the job stays queued and replaces that record later.
 */
function skipWrite(workout: Workout): AppThunk<HealthOutcome | null> {
  return async (dispatch, _getState, { db }) => {
    if (workout.healthRecordId === null) return OFF;
    if (workout.healthSyncState !== "off") {
      await db.write((sql) => updateWorkout(sql, workout.id, OFF));
      dispatch(reads.util.invalidateTags(["Health"]));
    }
    return null;
  };
}

/** A "delete" job runs even with sync disabled, and rejects until access is granted. */
function runHealthJob(
  { action, workoutId }: HealthJob,
  options: DrainOptions,
): AppThunk<HealthOutcome | null> {
  return async (dispatch, getState, { db, services }) => {
    if (action === "delete") {
      await services.health.delete(workoutId);
      return OFF;
    }
    const workout = await db.read((sql) => readWorkout(sql, workoutId));
    if (!workout?.endedAt) return OFF;
    if (action === "write" && !selectProfile(getState()).healthSync)
      return dispatch(skipWrite(workout));
    const access = await dispatch(resolveAccess(options));
    if (access === "undetermined") return FAILED;
    if (access !== "granted") return dispatch(skipWrite(workout));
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
function drainQueue(options: DrainOptions, afterTicket = 0): AppThunk {
  return async (dispatch, _getState, { db, services }) => {
    const job = await db.read((sql) => readHealthJobAfter(sql, afterTicket));
    if (!job) return;
    const outcome = await dispatch(runHealthJob(job, options)).catch(
      (error) => {
        services.logger.logError(`health.${job.action}`, error);
        return FAILED;
      },
    );
    if (outcome) {
      await db.write((sql) => settleHealthJob(sql, job, outcome));
      dispatch(reads.util.invalidateTags(["Health"]));
    }
    await dispatch(drainQueue(options, job.ticket));
  };
}

function hasSyncSettingChanged(
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    selectProfile(state).healthSync !== selectProfile(previousState).healthSync
  );
}

export function syncHealth(listen: Listen): void {
  const enqueue = createQueue();
  // Loading and the 12-hour rule change the history before `appOpened`.
  let isAppOpen = false;
  listen({
    matcher: isAnyOf(appOpened, appBackgrounded),
    effect: (action) => {
      isAppOpen = appOpened(action);
    },
  });
  listen({
    predicate: (action, state, previousState) =>
      appOpened(action) ||
      isHistoryChange(action) ||
      healthWorkQueued.match(action) ||
      hasSyncSettingChanged(state, previousState),
    effect: async (action, { dispatch }) => {
      const canPrompt = isAppOpen && isHistoryChange(action);
      // After a database error the job stays queued for the next run.
      await enqueue(() => dispatch(drainQueue({ canPrompt })));
    },
  });
  listen({
    predicate: (action, state, previousState) =>
      appOpened(action) || hasSyncSettingChanged(state, previousState),
    effect: async (_action, { dispatch }) => {
      await dispatch(readHealthAccess("checkPermission"));
    },
  });
}

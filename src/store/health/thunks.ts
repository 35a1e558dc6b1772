import { queueHealthWork } from "../../db/history/healthQueue";
import { updateWorkout } from "../../db/history/workouts";
import type { HealthAccess } from "../../services/health/types";
import { updateProfile } from "../profile/thunks";
import { reads } from "../reads";
import type { AppThunk } from "../types";
import { healthAccessRead, healthWorkQueued } from "./slice";

export function readHealthAccess(
  how: "checkPermission" | "requestPermission",
): AppThunk<HealthAccess> {
  return async (dispatch, _getState, { services }) => {
    const access = await services.health[how]();
    dispatch(healthAccessRead(access));
    return access;
  };
}

/** Never rejects: a failed request counts as a denial. */
export function requestHealthAccess(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(readHealthAccess("requestPermission")).catch((error) => {
      services.logger.logError("health.requestPermission", error);
      dispatch(healthAccessRead("denied"));
    });
  };
}

/** Requests permission if `healthSync` is true. A denial shows on the switch and is not an error. */
export function setHealthSync(healthSync: boolean): AppThunk {
  return async (dispatch) => {
    if (healthSync) await dispatch(requestHealthAccess());
    await dispatch(updateProfile({ healthSync }));
  };
}

/** Queues one workout, whether or not sync is on. Resolves to false if access is not granted. */
export function sendToHealth(workoutId: string): AppThunk<boolean> {
  return async (dispatch, getState, { db }) => {
    await dispatch(requestHealthAccess());
    if (getState().health.access !== "granted") return false;
    await db.write(async (sql) => {
      await updateWorkout(sql, workoutId, { healthSyncState: "pending" });
      await queueHealthWork(sql, workoutId, "send");
    });
    dispatch(reads.util.invalidateTags(["Health"]));
    dispatch(healthWorkQueued());
    return true;
  };
}

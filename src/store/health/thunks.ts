import type { HealthAccess } from "../../services/health/types";
import { updateProfile } from "../setup/thunks";
import type { AppThunk } from "../types";
import { healthAccessRead } from "./slice";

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
  return async (dispatch) => {
    await dispatch(readHealthAccess("requestPermission")).catch(() =>
      dispatch(healthAccessRead("denied")),
    );
  };
}

/** Requests permission if `healthSync` is true. A denial shows on the switch and is not an error. */
export function setHealthSync(healthSync: boolean): AppThunk {
  return async (dispatch) => {
    if (healthSync) await dispatch(requestHealthAccess());
    await dispatch(updateProfile({ healthSync }));
  };
}

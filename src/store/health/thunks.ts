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

/** Switching on asks for permission. A refusal shows on the switch, and is no error. */
export function setHealthSync(healthSync: boolean): AppThunk {
  return async (dispatch) => {
    if (healthSync) {
      await dispatch(readHealthAccess("requestPermission")).catch(() =>
        dispatch(healthAccessRead("denied")),
      );
    }
    await dispatch(updateProfile({ healthSync }));
  };
}

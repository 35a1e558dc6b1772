import { historyChanged } from "./reads";
import { loadSetup } from "./profile/thunks";
import type { AppThunk } from "./types";
import { loadActiveWorkout } from "./workout/lifecycleThunks";

/** Reads everything afresh: at launch, and after an import, a restore or a wipe. */
export function reloadFromDatabase(): AppThunk {
  return async (dispatch) => {
    await dispatch(loadSetup());
    await dispatch(loadActiveWorkout());
    dispatch(historyChanged());
  };
}

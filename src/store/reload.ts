import { historyChanged } from "./reads";
import { loadSetup } from "./setup/thunks";
import type { AppThunk } from "./types";
import { loadLiveWorkout } from "./workout/lifeThunks";

/** Reads everything afresh: at launch, and after an import, a restore or a wipe. */
export function reloadFromDatabase(): AppThunk {
  return async (dispatch) => {
    await dispatch(loadSetup());
    await dispatch(loadLiveWorkout());
    dispatch(historyChanged());
  };
}

import { emptyAllTables } from "../db/tables";
import { reads } from "./reads";
import { reloadFromDatabase } from "./reload";
import type { AppThunk } from "./types";

/** Leaves the app as it was installed. The health dashboard keeps its copies. */
export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { db, services, inTurn }) => {
    await inTurn(() => db.write(emptyAllTables));
    // The flags, the rest alert, the voice and the dumbbell follow the emptied store.
    await dispatch(reloadFromDatabase());
    dispatch(reads.util.resetApiState());
    await Promise.all([db.compact(), services.device.clearCache()]);
  };
}

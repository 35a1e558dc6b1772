import { emptyAllTables } from "../db/tables";
import { reads } from "./reads";
import { reloadFromDatabase } from "./reload";
import type { AppThunk } from "./types";

/**
 * Removes what outlives a wipe's transaction: free pages, files and the log. It also
 * runs at launch, in case the app was killed or a step failed. Never rejects.
 */
export function finishPendingWipe(): AppThunk {
  return async (_dispatch, _getState, { db, services }) => {
    const { clips, device, flags, logger } = services;
    try {
      if (!(await flags.isWipePending())) return;
      await clips.removeDownloads();
      await Promise.all([db.compact(), device.clearCache()]);
      await logger.clear();
      await flags.setWipePending(false);
    } catch (error) {
      logger.logError("wipe.finish", error);
    }
  };
}

/** Leaves the app as it was installed. The health dashboard keeps its copies. */
export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { db, services, runExclusive }) => {
    await services.flags.setWipePending(true);
    await runExclusive(() => db.write(emptyAllTables));
    // The flags, the notifications, the voice and the dumbbell follow the emptied store.
    await dispatch(reloadFromDatabase());
    dispatch(reads.util.resetApiState());
    await dispatch(finishPendingWipe());
  };
}

import {
  readRecentTraining,
  type RecentTraining,
} from "../../db/history/recentTraining";
import { reading, reads } from "../reads";
import type { AppThunk, StoreContext } from "../types";

const homeReads = reads.injectEndpoints({
  endpoints: (build) => ({
    recentTraining: build.query<RecentTraining, void>({
      queryFn: (_argument, api) =>
        reading(readRecentTraining)(
          (api.extra as StoreContext).services.now(),
          api,
        ),
      providesTags: ["History"],
    }),
  }),
});

/** Subscribes for the store's lifetime, and resolves after the first read. */
export function subscribeToRecentTraining(): AppThunk {
  return async (dispatch) => {
    await dispatch(homeReads.endpoints.recentTraining.initiate());
  };
}

export function waitForRecentTraining(): AppThunk {
  return async (dispatch) => {
    await dispatch(
      homeReads.util.getRunningQueryThunk("recentTraining", undefined),
    );
  };
}

export const { useRecentTrainingQuery } = homeReads;

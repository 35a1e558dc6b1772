import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Instant } from "../../training/types";
import {
  setLogged,
  setUndone,
  workoutClosed,
  workoutStarted,
} from "../workout/slice";

interface FollowAlongState {
  /** While true, no set starts, advances or logs itself. */
  isPaused: boolean;
  /** The latest tap that resumed or confirmed. */
  tappedAt: Instant;
  /** The sets that were paced since the latest confirmation. */
  pacedSetIds: string[];
  /** The latest logged set at the time of that confirmation. */
  confirmedSetId: string | null;
}

// A workout that is loaded at launch starts paused.
const initialState: FollowAlongState = {
  isPaused: true,
  tappedAt: 0,
  pacedSetIds: [],
  confirmedSetId: null,
};

export const followAlongSlice = createSlice({
  name: "followAlong",
  initialState,
  reducers: {
    pacedSetsLoaded: (_state, { payload }: PayloadAction<string[]>) => ({
      ...initialState,
      pacedSetIds: payload,
    }),
    /** Precedes the set's `setLogged`. */
    setPaced(state, { payload }: PayloadAction<string>) {
      state.pacedSetIds.push(payload);
    },
    setsConfirmed(
      state,
      { payload }: PayloadAction<{ latestSetId: string | null; now: Instant }>,
    ) {
      state.pacedSetIds = [];
      state.confirmedSetId = payload.latestSetId;
      state.tappedAt = payload.now;
    },
    followAlongPaused(state) {
      state.isPaused = true;
    },
    followAlongResumed(state, { payload }: PayloadAction<Instant>) {
      state.isPaused = false;
      state.tappedAt = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(workoutStarted, () => ({ ...initialState, isPaused: false }))
      .addCase(workoutClosed, () => initialState)
      .addCase(setLogged, (state, { payload }) => {
        if (!state.pacedSetIds.includes(payload.set.id)) state.isPaused = false;
      })
      .addCase(setUndone, (state) => {
        state.isPaused = true;
        state.confirmedSetId = null;
      }),
});

export const {
  pacedSetsLoaded,
  setPaced,
  setsConfirmed,
  followAlongPaused,
  followAlongResumed,
} = followAlongSlice.actions;

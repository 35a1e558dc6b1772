import { createAction, createSlice, isAnyOf } from "@reduxjs/toolkit";
import type { Instant } from "../training/types";

/** The stored data is loaded and the 12-hour rule has run. */
export const appLaunched = createAction<Instant>("app/launched");

/** The app is in front again, and the 12-hour rule has run. */
export const appForegrounded = createAction<Instant>("app/foregrounded");

export const appBackgrounded = createAction("app/backgrounded");

/** The payload is true while a call or other system UI covers the running app. */
export const interruptionChanged = createAction<boolean>(
  "app/interruptionChanged",
);

export const appOpened = isAnyOf(appLaunched, appForegrounded);

export const lifecycleSlice = createSlice({
  name: "lifecycle",
  initialState: { openedAt: 0 },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(appOpened, (_state, { payload }) => ({
      openedAt: payload,
    })),
});

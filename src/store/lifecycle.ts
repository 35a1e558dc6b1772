import { createAction, isAnyOf } from "@reduxjs/toolkit";

/** The stored data is loaded and the 12-hour rule has run. */
export const appLaunched = createAction("app/launched");

/** The app is in front again, and the 12-hour rule has run. */
export const appForegrounded = createAction("app/foregrounded");

export const appBackgrounded = createAction("app/backgrounded");

export const appOpened = isAnyOf(appLaunched, appForegrounded);

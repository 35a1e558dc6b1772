import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { RootState } from "../types";

interface NotificationsState {
  /** Null until it has been read. */
  hasPermission: boolean | null;
  /** A request failed since launch, so the system may not prompt again. */
  wasRefused: boolean;
}

const initialState: NotificationsState = {
  hasPermission: null,
  wasRefused: false,
};

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<boolean>) {
      state.hasPermission = payload;
    },
    permissionAnswered: (_state, { payload }: PayloadAction<boolean>) => ({
      hasPermission: payload,
      wasRefused: !payload,
    }),
  },
});

export const { permissionRead, permissionAnswered } =
  notificationsSlice.actions;

export function selectNotifications(state: RootState): NotificationsState {
  return state.notifications;
}

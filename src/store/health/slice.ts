import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";
import type { HealthAccess } from "../../services/health/types";

const initialState: { access: HealthAccess } = { access: "undetermined" };

export const healthWorkQueued = createAction("health/workQueued");

export const healthSlice = createSlice({
  name: "health",
  initialState,
  reducers: {
    healthAccessRead(state, { payload }: PayloadAction<HealthAccess>) {
      state.access = payload;
    },
  },
});

export const { healthAccessRead } = healthSlice.actions;

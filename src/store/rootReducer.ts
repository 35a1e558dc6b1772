import { combineSlices } from "@reduxjs/toolkit";
import { followAlongSlice } from "./followAlong/slice";
import { healthSlice } from "./health/slice";
import { lifecycleSlice } from "./lifecycle";
import { reads } from "./reads";
import { notificationsSlice } from "./reminders/slice";
import { sensorSlice } from "./sensor/slice";
import { setupSlice } from "./profile/slice";
import { workoutSlice } from "./workout/slice";

export const rootReducer = combineSlices(
  reads,
  lifecycleSlice,
  followAlongSlice,
  healthSlice,
  notificationsSlice,
  sensorSlice,
  setupSlice,
  workoutSlice,
);

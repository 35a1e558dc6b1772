import { combineSlices } from "@reduxjs/toolkit";
import { healthSlice } from "./health/slice";
import { reads } from "./reads";
import { sensorSlice } from "./sensor/slice";
import { setupSlice } from "./setup/slice";
import { workoutSlice } from "./workout/slice";

export const rootReducer = combineSlices(
  reads,
  healthSlice,
  sensorSlice,
  setupSlice,
  workoutSlice,
);

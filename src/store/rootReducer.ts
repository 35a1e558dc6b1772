import { combineSlices } from "@reduxjs/toolkit";
import { healthSlice } from "./health/slice";
import { lifecycleSlice } from "./lifecycle";
import { reads } from "./reads";
import { sensorSlice } from "./sensor/slice";
import { setupSlice } from "./setup/slice";
import { workoutSlice } from "./workout/slice";

export const rootReducer = combineSlices(
  reads,
  lifecycleSlice,
  healthSlice,
  sensorSlice,
  setupSlice,
  workoutSlice,
);

import { combineSlices } from "@reduxjs/toolkit";
import { reads } from "./reads";
import { setupSlice } from "./setup/slice";
import { workoutSlice } from "./workout/slice";

export const rootReducer = combineSlices(reads, setupSlice, workoutSlice);

import { createSelector } from "@reduxjs/toolkit";
import {
  getDropSetDeadline,
  getUnattendedSetEnd,
  type SetEnd,
} from "../../training/sensor/timing";
import type { Instant } from "../../training/types";
import type { RootState } from "../types";
import { selectSensorContext, selectSensorState } from "./machineSelectors";

/** When `logSetIfOver` will log the current set. Null while it would not. */
export const selectSensedSetEnd: (state: RootState) => SetEnd | null =
  createSelector([selectSensorState, selectSensorContext], getUnattendedSetEnd);

/** Until when a drop set may still follow the latest logged set. It may be in the past. */
export function selectDropSetDeadline(state: RootState): Instant | null {
  return getDropSetDeadline(
    selectSensorState(state),
    selectSensorContext(state),
  );
}

import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Connection } from "../../services/dumbbell/types";
import type { RepCounter, SensorEvent } from "../../training/sensorEvents";
import type { Instant } from "../../training/types";
import { workoutStarted } from "../workout/slice";

/** A gap in the connection queues with the events, since their order matters. */
export type Arrival = SensorEvent | { type: "gap" };

/** The dumbbell, as the arrivals applied so far describe it. */
export interface Readings {
  /** Null whenever the sensor is not live. */
  dialKg: number | null;
  /** The timestamp of the latest weight event. */
  dialReadAt: Instant;
  /** The timestamp of the latest weight event that changed `dialKg`. */
  turnedAt: Instant;
  repCounter: RepCounter | null;
  /** No rep has come since the last gap. */
  isAfterGap: boolean;
}

interface SensorState {
  connection: Connection;
  /** The workout started without a connection, and none has been made since. */
  isAwaitingConnection: boolean;
  readings: Readings;
  /** Each stays here until it is applied, so that a failed write loses none. */
  backlog: Arrival[];
  isStuck: boolean;
  /** While true, arrivals update `readings` but add no reps and log no set. */
  isCountingPaused: boolean;
}

const initialState: SensorState = {
  connection: { status: "disconnected" },
  isAwaitingConnection: false,
  readings: {
    dialKg: null,
    dialReadAt: 0,
    turnedAt: 0,
    repCounter: null,
    isAfterGap: false,
  },
  backlog: [],
  isStuck: false,
  isCountingPaused: false,
};

export const sensorSlice = createSlice({
  name: "sensor",
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Connection>) {
      state.connection = payload;
      if (payload.status === "connected") state.isAwaitingConnection = false;
    },
    arrived(state, { payload }: PayloadAction<Arrival>) {
      state.backlog.push(payload);
    },
    arrivalApplied(state, { payload }: PayloadAction<Partial<Readings>>) {
      state.backlog.shift();
      state.isStuck = false;
      Object.assign(state.readings, payload);
    },
    backlogStuck(state) {
      state.isStuck = true;
    },
    countingPaused(state) {
      state.isCountingPaused = true;
    },
    countingResumed(state) {
      state.isCountingPaused = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(workoutStarted, (state) => {
      state.isAwaitingConnection = state.connection.status !== "connected";
    }),
});

export const {
  connectionChanged,
  arrived,
  arrivalApplied,
  backlogStuck,
  countingPaused,
  countingResumed,
} = sensorSlice.actions;

import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Connection } from "../../services/dumbbell/types";
import { INITIAL_SENSOR_MEMORY } from "../../training/sensor/machine";
import type { SensorInput, SensorMemory } from "../../training/sensor/types";
import { workoutStarted } from "../workout/slice";

interface SensorSliceState {
  connection: Connection;
  /** The app launched or the workout started without a connection, and none has been made since. */
  isAwaitingConnection: boolean;
  isPlayerFocused: boolean;
  memory: SensorMemory;
  /** Each input stays here until it is consumed, so that a failed write loses none. */
  backlog: SensorInput[];
  hasWriteFailed: boolean;
}

const initialState: SensorSliceState = {
  connection: { status: "disconnected" },
  isAwaitingConnection: true,
  isPlayerFocused: false,
  memory: INITIAL_SENSOR_MEMORY,
  backlog: [],
  hasWriteFailed: false,
};

interface MachineStep {
  memory: SensorMemory;
  isInputConsumed: boolean;
}

export const sensorSlice = createSlice({
  name: "sensor",
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Connection>) {
      state.connection = payload;
      if (payload.status === "connected") state.isAwaitingConnection = false;
    },
    playerFocusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPlayerFocused = payload;
    },
    inputQueued(state, { payload }: PayloadAction<SensorInput>) {
      state.backlog.push(payload);
    },
    machineStepped(state, { payload }: PayloadAction<MachineStep>) {
      state.memory = payload.memory;
      state.hasWriteFailed = false;
      if (payload.isInputConsumed) state.backlog.shift();
    },
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(workoutStarted, (state) => {
      state.isAwaitingConnection = state.connection.status !== "connected";
      state.memory.turnedAt = 0;
      state.memory.run = null;
      state.memory.lastCountedRep = null;
    }),
});

export const {
  connectionChanged,
  playerFocusChanged,
  inputQueued,
  machineStepped,
  writeFailed,
} = sensorSlice.actions;

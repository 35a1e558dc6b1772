import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { currentSet } from "../../training/plan";
import type {
  Lift,
  LiveWorkout,
  LoggedSet,
  NewRecord,
} from "../../training/types";

interface WorkoutState {
  live: LiveWorkout | null;
  /** What the user changed in the current set's fields. */
  entered: Partial<Lift>;
  /** The records that the latest set broke. */
  freshRecords: NewRecord[];
}

export interface SetLogged {
  live: LiveWorkout;
  set: LoggedSet;
  records: NewRecord[];
}

export interface WorkoutClosed {
  workoutId: string;
  state: "completed" | "discarded";
}

const initialState: WorkoutState = {
  live: null,
  entered: {},
  freshRecords: [],
};

function slotOf(live: LiveWorkout | null): string | undefined {
  return live ? currentSet(live)?.slot : undefined;
}

// Every action here reports what the database has already committed, apart from
// the fields being filled in and a rest running out.
export const workoutSlice = createSlice({
  name: "workout",
  initialState,
  reducers: {
    workoutLoaded: (
      _state,
      { payload }: PayloadAction<LiveWorkout | null>,
    ) => ({
      ...initialState,
      live: payload,
    }),
    workoutStarted: (_state, { payload }: PayloadAction<LiveWorkout>) => ({
      ...initialState,
      live: payload,
    }),
    planChanged(state, { payload }: PayloadAction<LiveWorkout>) {
      if (slotOf(state.live) !== slotOf(payload)) state.entered = {};
      state.live = payload;
    },
    setLogged: (_state, { payload }: PayloadAction<SetLogged>) => ({
      live: payload.live,
      entered: {},
      freshRecords: payload.records,
    }),
    setCorrected(state, { payload }: PayloadAction<Omit<SetLogged, "set">>) {
      state.live = payload.live;
      state.freshRecords = payload.records;
    },
    setUndone: (
      _state,
      { payload }: PayloadAction<Omit<SetLogged, "records">>,
    ) => ({
      live: payload.live,
      entered: { reps: payload.set.reps, weightKg: payload.set.weightKg },
      freshRecords: [],
    }),
    valueEntered(state, { payload }: PayloadAction<Partial<Lift>>) {
      Object.assign(state.entered, payload);
    },
    /** The rest ran out `lateMs` ago. Skipping it is a `planChanged`. */
    restEnded(state, _action: PayloadAction<{ lateMs: number }>) {
      if (state.live) state.live.plan.restDeadline = null;
    },
    workoutClosed: (_state, _action: PayloadAction<WorkoutClosed>) =>
      initialState,
  },
});

export const {
  workoutLoaded,
  workoutStarted,
  planChanged,
  setLogged,
  setCorrected,
  setUndone,
  valueEntered,
  restEnded,
  workoutClosed,
} = workoutSlice.actions;

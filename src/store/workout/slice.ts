import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { currentSet } from "../../training/plan";
import { matchesEnteredValues, type Tally } from "../../training/tally";
import type {
  Lift,
  LiveWorkout,
  LoggedSet,
  NewRecord,
} from "../../training/types";
import { isSameWeight } from "../../training/weights";

interface WorkoutState {
  live: LiveWorkout | null;
  /** What the user changed in the current set's fields. */
  entered: Partial<Lift>;
  /** Once the sensor has a part in the current set, this replaces `entered`. */
  tally: Tally | null;
  /** The dial weight of the undone set whose values the fields hold, until they change. */
  undoneKg: number | null;
  /** Lifts sensed during this rest. They count only if the user starts the set. */
  restReps: number;
  /** Complete Set was pressed on this set while its tally had no reps. */
  isEmptySetRejected: boolean;
  /** The records that the latest set broke. */
  freshRecords: NewRecord[];
}

export interface SetLogged {
  live: LiveWorkout;
  set: LoggedSet;
  records: NewRecord[];
}

type SetUndone = Omit<SetLogged, "records"> & Pick<WorkoutState, "undoneKg">;

export interface WorkoutClosed {
  workoutId: string;
  state: "completed" | "discarded";
}

const BLANK_SET = {
  entered: {},
  tally: null,
  undoneKg: null,
  restReps: 0,
  isEmptySetRejected: false,
};

const initialState: WorkoutState = {
  ...BLANK_SET,
  live: null,
  freshRecords: [],
};

function slotOf(live: LiveWorkout | null): string | undefined {
  return live ? currentSet(live)?.slot : undefined;
}

// Every action here reports what the database has already committed, apart from
// the fields being filled in, by hand or by sensor, and a rest running out.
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
      if (slotOf(state.live) !== slotOf(payload))
        Object.assign(state, BLANK_SET);
      if (payload.plan.restDeadline === null) state.restReps = 0;
      state.live = payload;
    },
    setLogged: (_state, { payload }: PayloadAction<SetLogged>) => ({
      ...BLANK_SET,
      live: payload.live,
      freshRecords: payload.records,
    }),
    setCorrected(state, { payload }: PayloadAction<Omit<SetLogged, "set">>) {
      state.live = payload.live;
      state.freshRecords = payload.records;
    },
    setUndone: (_state, { payload }: PayloadAction<SetUndone>) => ({
      ...BLANK_SET,
      live: payload.live,
      entered: { reps: payload.set.reps, weightKg: payload.set.weightKg },
      undoneKg: payload.undoneKg,
      freshRecords: [],
    }),
    /** An undone set can be continued only at its own weight. At another, the count starts at 0. */
    dialRead(state, { payload: dialKg }: PayloadAction<number>) {
      if (state.undoneKg !== null && !isSameWeight(state.undoneKg, dialKg))
        Object.assign(state, BLANK_SET);
    },
    valueEntered(state, { payload }: PayloadAction<Partial<Lift>>) {
      Object.assign(state.entered, payload);
      state.undoneKg = null;
    },
    tallyChanged(state, { payload }: PayloadAction<Tally | null>) {
      // One that was stored just before a kill can be of a set logged since.
      if (payload && payload.slot !== slotOf(state.live)) return;
      // Lifts at another weight are not the coming set's.
      if (state.tally && state.tally.dialKg !== payload?.dialKg)
        state.restReps = 0;
      if (payload && !matchesEnteredValues(payload, state.entered))
        state.undoneKg = null;
      state.tally = payload;
    },
    liftedDuringRest(
      state,
      { payload }: PayloadAction<{ tally: Tally; reps: number }>,
    ) {
      state.tally = payload.tally;
      state.restReps += payload.reps;
    },
    emptySetRejected(state) {
      state.isEmptySetRejected = true;
    },
    /** The rest ran out `lateMs` ago. Skipping it is a `planChanged`. */
    restEnded(state, _action: PayloadAction<{ lateMs: number }>) {
      if (state.live) state.live.plan.restDeadline = null;
      state.restReps = 0;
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
  dialRead,
  valueEntered,
  tallyChanged,
  liftedDuringRest,
  emptySetRejected,
  restEnded,
  workoutClosed,
} = workoutSlice.actions;

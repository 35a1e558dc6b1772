import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";
import type { ActiveWorkout, LoggedSet, NewRecord } from "../../training/types";
import { reconcileDrafts } from "../../training/workout/draft/reconcile";
import type { SetDrafts } from "../../training/workout/draft/types";

interface WorkoutState {
  activeWorkout: ActiveWorkout | null;
  drafts: SetDrafts;
  /** The records of the sets since the last rest, the latest set's first. */
  freshRecords: NewRecord[];
}

interface WorkoutChange {
  activeWorkout: ActiveWorkout;
  /** Drafts to add or replace. */
  drafts?: SetDrafts;
  records?: NewRecord[];
}

export interface SetLogged extends WorkoutChange {
  set: LoggedSet;
  records: NewRecord[];
  startedWithoutRest: boolean;
}

export interface WorkoutClosed {
  workoutId: string;
  state: "completed" | "discarded";
}

const initialState: WorkoutState = {
  activeWorkout: null,
  drafts: {},
  freshRecords: [],
};

function applyChange(
  state: WorkoutState,
  { activeWorkout, drafts, records = state.freshRecords }: WorkoutChange,
): WorkoutState {
  return {
    activeWorkout,
    drafts: reconcileDrafts({ ...state.drafts, ...drafts }, activeWorkout),
    freshRecords: records,
  };
}

function reduceChange(
  state: WorkoutState,
  { payload }: PayloadAction<WorkoutChange>,
): WorkoutState {
  return applyChange(state, payload);
}

// Every action here reports what the database has already committed, apart from
// `draftsChanged`, which `storeDrafts` writes afterwards, and `restEnded`.
export const workoutSlice = createSlice({
  name: "workout",
  initialState,
  reducers: {
    workoutLoaded: (
      _state,
      { payload }: PayloadAction<WorkoutChange | null>,
    ) => (payload ? applyChange(initialState, payload) : initialState),
    workoutStarted: (_state, { payload }: PayloadAction<ActiveWorkout>) => ({
      ...initialState,
      activeWorkout: payload,
    }),
    planChanged: reduceChange,
    setLogged(state, { payload }: PayloadAction<SetLogged>) {
      // A record early in a superset round waits for the rest screen, which shows it.
      const records = payload.startedWithoutRest
        ? [...payload.records, ...state.freshRecords]
        : payload.records;
      return applyChange(state, { ...payload, records });
    },
    setCorrected: reduceChange,
    setUndone: reduceChange,
    draftsChanged(state, { payload }: PayloadAction<SetDrafts>) {
      Object.assign(state.drafts, payload);
    },
    /** The rest ran out `lateMs` ago. Skipping it is a `planChanged`. */
    restEnded: (
      state,
      { payload }: PayloadAction<WorkoutChange & { lateMs: number }>,
    ) => applyChange(state, payload),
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
  draftsChanged,
  restEnded,
  workoutClosed,
} = workoutSlice.actions;

/** Follows the `planChanged` with which the user skipped a rest. */
export const restSkipped = createAction("workout/restSkipped");

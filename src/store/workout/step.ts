import type { UnknownAction } from "@reduxjs/toolkit";
import type { Sql } from "../../db/sql";
import type { Instant, LiveWorkout } from "../../training/types";
import type { AppThunk, RootState } from "../types";
import { selectLiveWorkout } from "./selectors";

export interface Step {
  sql: Sql;
  live: LiveWorkout;
  state: RootState;
  now: Instant;
  newId: () => string;
}

type Write = (step: Step) => Promise<UnknownAction[]>;

/**
 * Takes one step of the live workout in one transaction, after any step before
 * it. The actions that `write` returns are dispatched only once it is committed.
 */
export function step(write: Write): AppThunk {
  return (dispatch, _getState, { inTurn }) =>
    inTurn(() => dispatch(commit(write)));
}

/** A step for a caller that already holds the workout's turn. */
export function commit(write: Write): AppThunk {
  return async (dispatch, getState, { db, services }) => {
    const state = getState();
    const live = selectLiveWorkout(state);
    if (!live) return;
    const actions = await db.write((sql) =>
      write({
        sql,
        live,
        state,
        now: services.now(),
        newId: () => services.newId(),
      }),
    );
    for (const action of actions) dispatch(action);
  };
}

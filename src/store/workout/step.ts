import type { UnknownAction } from "@reduxjs/toolkit";
import type { Sql } from "../../db/sql";
import type { Services } from "../../services/types";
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

/** Returns `write` as database work on the live workout, or null if there is none. */
function bindStep(
  write: Write,
  state: RootState,
  services: Services,
): ((sql: Sql) => Promise<UnknownAction[]>) | null {
  const live = selectLiveWorkout(state);
  if (!live) return null;
  return (sql) =>
    write({
      sql,
      live,
      state,
      now: services.now(),
      newId: () => services.newId(),
    });
}

/** A step for a caller that already holds the workout's turn. */
export function commit(write: Write): AppThunk {
  return async (dispatch, getState, { db, services }) => {
    const work = bindStep(write, getState(), services);
    if (!work) return;
    for (const action of await db.write(work)) dispatch(action);
  };
}

/** Compiles the SQL of `write`. It changes no row and dispatches no action. */
export function prepareStep(write: Write): AppThunk {
  return async (_dispatch, getState, { db, services }) => {
    const work = bindStep(write, getState(), services);
    if (work) await db.prepare(work);
  };
}

import type { UnknownAction } from "@reduxjs/toolkit";
import type { Sql } from "../../db/sql";
import type { ActiveWorkout, Instant } from "../../training/types";
import type { RestContext } from "../../training/workout/rest";
import { selectProfile } from "../profile/selectors";
import type { AppThunk, RootState } from "../types";
import { selectActiveWorkout } from "./selectors";

export interface Transaction {
  sql: Sql;
  activeWorkout: ActiveWorkout;
  state: RootState;
  now: Instant;
  newId: () => string;
}

type Write = (transaction: Transaction) => Promise<UnknownAction[]>;

/** `runTransaction` for a caller that is already inside `runExclusive`. */
export function commitTransaction(write: Write): AppThunk {
  return async (dispatch, getState, { db, services: { now, newId } }) => {
    const state = getState();
    const activeWorkout = selectActiveWorkout(state);
    if (!activeWorkout) return;
    const actions = await db.write((sql) =>
      write({ sql, activeWorkout, state, now: now(), newId }),
    );
    for (const action of actions) dispatch(action);
  };
}

/**
 * Changes the active workout in one transaction, after any earlier change.
 * The actions that `write` returns are dispatched only once it is committed.
 */
export function runTransaction(write: Write): AppThunk {
  return (dispatch, _getState, { runExclusive }) =>
    runExclusive(() => dispatch(commitTransaction(write)));
}

export function getRestContext({ state, now }: Transaction): RestContext {
  return { now, defaultSec: selectProfile(state).restDefaultSec };
}

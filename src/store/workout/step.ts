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

/**
 * Takes one step of the live workout in one transaction, after any step before
 * it. The actions that `write` returns are dispatched only once it is committed.
 */
export function step(
  write: (step: Step) => Promise<UnknownAction[]>,
): AppThunk {
  return (dispatch, getState, { db, services, inTurn }) =>
    inTurn(async () => {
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
    });
}

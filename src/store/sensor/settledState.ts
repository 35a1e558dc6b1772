import type { UnknownAction } from "@reduxjs/toolkit";
import type { Services } from "../../services/types";
import type { Listen, RootState } from "../types";
import {
  selectHasPendingSensorInput,
  selectHasSensorWriteFailed,
} from "./selectors";

/**
 * False between the dispatches that apply a sensor input. There, a set may
 * already be logged while the weight or rep that ended it is not yet applied.
 */
export function selectIsSettled(state: RootState): boolean {
  return (
    !selectHasPendingSensorInput(state) || selectHasSensorWriteFailed(state)
  );
}

interface SettledChange {
  /** The action that completed the change. */
  action: UnknownAction;
  state: RootState;
  previousState: RootState;
}

interface SettledListener {
  predicate(change: SettledChange): boolean;
  effect(change: SettledChange, services: Services): Promise<void>;
}

/** Like `listen`, but all the dispatches of a sensor input are one change. */
export function listenToSettledState(
  listen: Listen,
  { predicate, effect }: SettledListener,
): void {
  let previousState: RootState;
  listen({
    predicate: (action, state, originalState) => {
      if (selectIsSettled(originalState)) previousState = originalState;
      return (
        selectIsSettled(state) && predicate({ action, state, previousState })
      );
    },
    effect: (action, { getState, extra: { services } }) =>
      effect({ action, state: getState(), previousState }, services),
  });
}

import { createAction } from "@reduxjs/toolkit";
import type { Listen, RootState } from "../types";
import { selectCountingDraft } from "../workout/selectors";

export const REST_COUNTDOWN_SEC = 10;
const TICKED_SEC = 3;

/** One of a rest's last `REST_COUNTDOWN_SEC` seconds has begun. */
export const restCountedDown = createAction<{ secondsLeft: number }>(
  "feedback/restCountedDown",
);

export function tickOnRestCountdown(listen: Listen): void {
  listen({
    actionCreator: restCountedDown,
    effect: ({ payload: { secondsLeft } }, { extra: { services } }) => {
      if (secondsLeft <= TICKED_SEC) services.haptics.tick();
    },
  });
}

/** Undefined while the sensor is not counting. */
function selectSensedRepCount(state: RootState): number | undefined {
  return selectCountingDraft(state)?.count;
}

export function hasSensedRep(
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    (selectSensedRepCount(state) ?? 0) >
    (selectSensedRepCount(previousState) ?? Infinity)
  );
}

export function tickOnSensedRep(listen: Listen): void {
  listen({
    predicate: (_action, state, previousState) =>
      hasSensedRep(state, previousState),
    effect: (_action, { extra: { services } }) => services.haptics.tick(),
  });
}

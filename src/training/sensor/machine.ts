import type { Instant } from "../types";
import { applyDisconnection, applyWeight, endSet } from "./dialTransitions";
import { applyRep, applyRestEnd } from "./repTransitions";
import { isOutOfOrder } from "./sensorEvents";
import { getUnattendedSetEnd } from "./timing";
import type {
  SensorContext,
  SensorInput,
  SensorMemory,
  SensorState,
  Transition,
} from "./types";

export const INITIAL_SENSOR_MEMORY: SensorMemory = {
  dialKg: null,
  dialReadAt: 0,
  turnedAt: 0,
  repCounter: null,
  isAfterGap: false,
  run: null,
  lastCountedRep: null,
};

function acceptTrial(state: SensorState): Transition {
  const { draft } = state;
  if (draft?.mode !== "sensed" || !draft.trial) return { state };
  return {
    state: { ...state, draft: { ...draft, trial: null } },
    command: { type: "logTrial", values: draft.trial },
  };
}

/** Decides which set each rep belongs to, and when a set is logged. */
export function stepSensor(
  state: SensorState,
  input: SensorInput,
  context: SensorContext,
  now: Instant,
): Transition {
  switch (input.type) {
    case "rep":
      // A rep is obsolete after a later weight change.
      return isOutOfOrder(input, state.turnedAt, now)
        ? { state }
        : applyRep(state, input, context);
    case "weight":
      return isOutOfOrder(input, state.dialReadAt, now)
        ? { state }
        : applyWeight(state, input, context);
    case "disconnected":
      return { state: applyDisconnection(state, context) };
    case "restEnded":
      return { state: applyRestEnd(state, input.ts, context) };
    case "stillnessChecked": {
      const end = getUnattendedSetEnd(state, context);
      return end && input.ts >= end.overAt
        ? endSet(state, "rest", context)
        : { state };
    }
    case "trialAccepted":
      return acceptTrial(state);
  }
}

import { isSameWeight } from "../equipment/weights";
import { createDraft, reduceDraft } from "../workout/draft/setDraft";
import type { SetDraft } from "../workout/draft/types";
import { getRestLeftMs } from "../workout/rest";
import {
  convertToManual,
  getCountedDraft,
  getSensedValues,
  isEndedByDial,
  isTrial,
  isUntouched,
  restartAfterTrial,
} from "./sensedDraft";
import type { WeightEvent } from "./sensorEvents";
import type {
  SensorContext,
  SensorReading,
  SensorState,
  Transition,
} from "./types";

/** Logs the current set's sensed reps or, if they were a trial, restarts the count. */
export function endSet(
  state: SensorState,
  then: "rest" | "continue",
  { set }: SensorContext,
): Transition {
  const draft = getCountedDraft(state.draft);
  if (!set || !draft) return { state };
  if (isTrial(draft, set))
    return {
      state: { ...state, draft: restartAfterTrial(draft, set.exercise) },
    };
  const values = getSensedValues(draft, set.exercise);
  const lastRepAt = draft.repTimes.at(-1);
  return { state, command: { type: "logSet", values, lastRepAt, then } };
}

function readDial(
  state: SensorState,
  dialKg: number,
  { set }: SensorContext,
): SensorState {
  if (!set || !state.draft) return state;
  const draft = reduceDraft(state.draft, { type: "dialRead", dialKg }, set);
  return { ...state, draft };
}

/** Gives the current set the weight `dialKg`, after ending it if it has reps at another. */
export function applyDialWeight(
  state: SensorState,
  dialKg: number,
  context: SensorContext,
): Transition {
  const { set, followingSet, isFollowingAlong } = context;
  const draft = getCountedDraft(state.draft);
  // A user who follows along has no Complete Set with which to start the rest.
  const continues = followingSet?.itemId === set?.itemId && !isFollowingAlong;
  const ended =
    draft && isEndedByDial(draft, dialKg)
      ? endSet(state, continues ? "continue" : "rest", context)
      : { state };
  return ended.command
    ? ended
    : { state: readDial(ended.state, dialKg, context) };
}

/** Marks a set in which the user may have lifted while the sensor was not live. */
function markConnectionGap(
  draft: SetDraft | null,
  mayHaveLifted: boolean,
  { set }: SensorContext,
): SetDraft | null {
  if (!set || draft?.mode !== "sensed") return draft;
  if (draft.count > 0) return { ...draft, mayMissReps: true };
  return mayHaveLifted
    ? convertToManual(draft, "connectionGap", set.exercise)
    : draft;
}

export function applyWeight(
  before: SensorState,
  { weightKg, ts, isPlayerInFront }: SensorReading & WeightEvent,
  context: SensorContext,
): Transition {
  const transition = isPlayerInFront
    ? applyDialWeight(before, weightKg, context)
    : { state: readDial(before, weightKg, context) };
  if (transition.command) return transition;
  const state = { ...transition.state, dialKg: weightKg, dialReadAt: ts };

  if (before.dialKg === null) {
    // A first connection on another screen, as in pairing or at launch, precedes the set.
    const wasSetShown =
      (isPlayerInFront || before.dialReadAt > 0) &&
      getRestLeftMs(context.rest, ts) === 0;
    // The sensor takes a paced set over only during its count-in, before any rep.
    const mayHaveLifted = wasSetShown && before.draft?.mode !== "paced";
    const draft = markConnectionGap(state.draft, mayHaveLifted, context);
    return { state: { ...state, draft } };
  }
  return isSameWeight(before.dialKg, weightKg)
    ? { state }
    : { state: { ...state, turnedAt: ts, run: null } };
}

/**
 * The weight field keeps the last reading, unless that was left over from before this set:
 * the user may still turn the dial to the advised weight, and the sensor would not report it.
 */
export function applyDisconnection(
  state: SensorState,
  { previousSet, set, targetWeightKg }: SensorContext,
): SensorState {
  const { draft, turnedAt } = state;
  const disconnected = { ...state, dialKg: null, isAfterGap: true };
  if (!set || draft?.mode !== "sensed") return disconnected;
  const wasTurnedForSet = previousSet
    ? turnedAt >= previousSet.completedAt
    : turnedAt > 0;
  const isReadingLeftOver =
    isUntouched(draft) &&
    draft.weightKg === null &&
    draft.splitFromId === null &&
    isSameWeight(targetWeightKg, set.weightKg) &&
    !wasTurnedForSet;
  return isReadingLeftOver
    ? { ...disconnected, draft: createDraft(set.target) }
    : disconnected;
}

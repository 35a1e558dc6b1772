import type { Instant } from "../types";
import type { ManualDraft, SensedDraft } from "../workout/draft/types";
import { getRestLeftMs } from "../workout/rest";
import { applyDialWeight, endSet } from "./dialTransitions";
import {
  createSensedDraft,
  getCountedDraft,
  isUnloaded,
  MIN_SET_REPS,
  usesSensor,
} from "./sensedDraft";
import { advanceRepCounter, type RepEvent } from "./sensorEvents";
import { getDropSetDeadline, getRunDeadline, isSetOver } from "./timing";
import type {
  CurrentSet,
  Run,
  SensorContext,
  SensorReading,
  SensorState,
  Transition,
} from "./types";

/** An undone set starts again, and a set planned at 0 takes the dial's weight. */
function convertToSensed(
  { origin, reps, weightKg }: ManualDraft,
  dialKg: number,
  set: CurrentSet,
): SensedDraft {
  if (origin === "undo") return createSensedDraft(dialKg);
  return {
    ...createSensedDraft(dialKg),
    enteredReps: reps,
    weightKg: set.weightKg === 0 ? null : weightKg,
    mayMissReps: origin === "connectionGap",
  };
}

/** Returns the draft that reps would be added to, or null if the current set ignores reps. */
function getReceivingDraft(
  { draft, dialKg }: SensorState,
  { set }: SensorContext,
): SensedDraft | null {
  if (!set || !usesSensor(set) || dialKg === null) return null;
  const receiving =
    draft?.mode === "manual" && draft.origin !== "offlineEntry"
      ? convertToSensed(draft, dialKg, set)
      : draft;
  return receiving?.mode === "sensed" && !isUnloaded(receiving)
    ? receiving
    : null;
}

/** A set that stays manual keeps its reps, but a run shows which weight is being lifted. */
function discardPendingReps(
  state: SensorState,
  run: Run,
  set: CurrentSet,
): SensorState {
  const { draft, dialKg } = state;
  const discarded = { ...state, run: { ...run, pendingCount: 0 } };
  const isLifting = usesSensor(set) && run.repCount >= MIN_SET_REPS;
  if (!isLifting || draft?.mode !== "manual" || dialKg === null)
    return discarded;
  return {
    ...discarded,
    draft: { ...draft, dialKg },
    lastCountedRep: { plannedSetId: set.id, dialKg, ts: run.lastRepAt },
  };
}

/** Adds the run's pending reps to the current set, or discards them if that set ignores reps. */
function assignPendingReps(
  state: SensorState,
  context: SensorContext,
): SensorState {
  const { set } = context;
  if (!set || !state.run?.pendingCount) return state;
  const { pendingCount, lastRepAt: ts } = state.run;
  const draft = getReceivingDraft(state, context);
  if (!draft) return discardPendingReps(state, state.run, set);
  const addsLoad = state.draft?.mode === "manual" && set.weightKg === 0;
  if (addsLoad && pendingCount < MIN_SET_REPS) return state;

  const count = draft.count + pendingCount;
  const repTimes = [
    ...draft.repTimes,
    ...Array<Instant>(pendingCount).fill(ts),
  ];
  return {
    ...state,
    run: { ...state.run, pendingCount: 0 },
    draft: { ...draft, count, repTimes },
    lastCountedRep: { plannedSetId: set.id, dialKg: draft.dialKg, ts },
  };
}

/** Returns the run that a rep at `ts` belongs to, without that rep. */
function findRun(state: SensorState, ts: Instant, context: SensorContext): Run {
  const { run } = state;
  const newRun = {
    firstRepAt: ts,
    lastRepAt: ts,
    repCount: 0,
    pendingCount: 0,
  };
  if (run && ts <= getRunDeadline(run, context)) {
    // Only in a superset can a set be over before its run's deadline.
    const followsSet = run.pendingCount === 0 && isSetOver(state, ts, context);
    if (followsSet) return { ...newRun, candidate: "partnerSet" };
    // A candidate lapses if the user logs or undoes a set during the run.
    const lastCountedSet =
      run.pendingCount < run.repCount ? context.set : context.previousSet;
    return state.lastCountedRep?.plannedSetId === lastCountedSet?.id
      ? run
      : { ...run, candidate: null };
  }
  const dropSetDeadline = getDropSetDeadline({ ...state, run: null }, context);
  const isDrop = dropSetDeadline !== null && ts <= dropSetDeadline;
  return { ...newRun, candidate: isDrop ? "dropSet" : null };
}

/** Takes back the reps that `run` gave to the current set, since it turned out to be another. */
function withdrawReps(state: SensorState, run: Run): SensorState {
  const withdrawn = {
    ...state,
    run: { ...run, pendingCount: run.repCount, candidate: null },
  };
  const draft = getCountedDraft(state.draft);
  if (!draft) return withdrawn;
  const count = draft.count - (run.repCount - run.pendingCount);
  const repTimes = draft.repTimes.filter((ts) => ts < run.firstRepAt);
  return {
    ...withdrawn,
    draft:
      count > 0
        ? { ...draft, count, repTimes }
        : createSensedDraft(draft.dialKg),
  };
}

function startCandidateSet(
  state: SensorState,
  run: Run,
  weightKg: number,
  context: SensorContext,
): Transition {
  const withdrawn = withdrawReps(state, run);
  return run.candidate === "dropSet"
    ? { state: withdrawn, command: { type: "addDropSet", weightKg } }
    : endSet(withdrawn, "continue", context);
}

function countRep(
  before: SensorState,
  event: RepEvent,
  dialKg: number,
  context: SensorContext,
): Transition {
  const { ts } = event;
  const run = findRun(before, ts, context);
  const isOver = !run.candidate && isSetOver(before, ts, context);
  const isResting = getRestLeftMs(context.rest, ts) > 0;
  const startsSet =
    run.pendingCount === 0 && (isOver || !getCountedDraft(before.draft));
  const { counter, addedReps } = advanceRepCounter(
    before.repCounter,
    event,
    startsSet || before.isAfterGap,
  );
  if (addedReps === 0) return { state: before };

  const continuesLoggedSet = isResting && run.pendingCount < run.repCount;
  const pendingCount = continuesLoggedSet ? 0 : run.pendingCount + addedReps;
  const repCount = run.repCount + addedReps;
  const state = {
    ...before,
    repCounter: counter,
    isAfterGap: false,
    run: { ...run, lastRepAt: ts, repCount, pendingCount },
  };
  if (continuesLoggedSet) return { state };
  if (run.candidate && repCount >= MIN_SET_REPS)
    return startCandidateSet(before, run, dialKg, context);
  if (!isResting && !isOver)
    return { state: assignPendingReps(state, context) };

  if (pendingCount < MIN_SET_REPS || !getReceivingDraft(state, context))
    return { state };
  if (isResting) return { state: before, command: { type: "endRest" } };
  const { state: restarted, command } = endSet(state, "continue", context);
  return command
    ? { state: before, command }
    : { state: assignPendingReps(restarted, context) };
}

/** Keeps the counter current, so that the rep is not recovered later as a missed event. */
function ignoreRep(state: SensorState, event: RepEvent): SensorState {
  const { counter } = advanceRepCounter(state.repCounter, event, true);
  const counted = getCountedDraft(state.draft);
  const draft = counted ? { ...counted, mayMissReps: true } : state.draft;
  return { ...state, repCounter: counter, draft };
}

export function applyRep(
  state: SensorState,
  event: SensorReading & RepEvent,
  context: SensorContext,
): Transition {
  const { dialKg } = state;
  if (!event.isPlayerInFront || dialKg === null)
    return { state: ignoreRep(state, event) };
  // The dial may have been turned while another screen was in front.
  const transition = applyDialWeight(state, dialKg, context);
  return transition.command
    ? transition
    : countRep(transition.state, event, dialKg, context);
}

/** A run that is still going begins the planned set, so no drop set can follow any more. */
export function applyRestEnd(
  before: SensorState,
  ts: Instant,
  context: SensorContext,
): SensorState {
  if (getCountedDraft(before.draft)) return before;
  const { run } = before;
  const isRunGoing = run !== null && ts <= getRunDeadline(run, context);
  return assignPendingReps(
    {
      ...before,
      run: isRunGoing ? { ...run, candidate: null } : null,
      lastCountedRep: null,
    },
    context,
  );
}

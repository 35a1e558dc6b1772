import { SECOND } from "../dates";
import { toWeightKey } from "../equipment/weights";
import type { Instant } from "../types";
import type { SensedDraft } from "../workout/draft/types";
import { isSameSuperset } from "../workout/setOrder";
import { getCountedDraft, hasReachedTarget, isTrial } from "./sensedDraft";
import type {
  CurrentSet,
  PositionedSet,
  Run,
  SensorContext,
  SensorState,
} from "./types";

const MAX_RUN_INTERVAL_MS = 8 * SECOND;
const STILLNESS_AT_TARGET_MS = 20 * SECOND;
const STILLNESS_BELOW_TARGET_MS = 45 * SECOND;
const DROP_SET_WINDOW_MS = 15 * SECOND;
/** Shorter intervals come from events that were delivered in a burst. */
const MIN_REP_INTERVAL_MS = SECOND / 2;

/** Returns the latest time at which a rep continues `run`. */
export function getRunDeadline(run: Run, { set }: SensorContext): Instant {
  const plannedRepMs = (set?.exercise.secondsPerRep ?? 0) * SECOND;
  return run.lastRepAt + Math.max(MAX_RUN_INTERVAL_MS, 2 * plannedRepMs);
}

function areSupersetPartners(
  set: PositionedSet,
  other: PositionedSet | null,
): boolean {
  return (
    other !== null &&
    other.itemId !== set.itemId &&
    isSameSuperset(set.item, other.item)
  );
}

/** Returns the median interval between the reps or, without one, the planned rep time. */
export function getUsualIntervalMs(
  { repTimes }: SensedDraft,
  secondsPerRep: number,
): number {
  const intervals = repTimes
    .map((ts, index) => ts - (repTimes[index - 1] ?? ts))
    .filter((intervalMs) => intervalMs >= MIN_REP_INTERVAL_MS)
    .sort((a, b) => a - b);
  const median = intervals[Math.floor(intervals.length / 2)];
  return median ?? secondsPerRep * SECOND;
}

function getStillnessMs(
  draft: SensedDraft,
  set: CurrentSet,
  followingSet: PositionedSet | null,
): number {
  if (!hasReachedTarget(draft, set)) return STILLNESS_BELOW_TARGET_MS;
  if (!areSupersetPartners(set, followingSet)) return STILLNESS_AT_TARGET_MS;
  const intervalMs = getUsualIntervalMs(draft, set.exercise.secondsPerRep);
  return Math.min(STILLNESS_AT_TARGET_MS, 2 * intervalMs);
}

export interface SetEnd {
  plannedSetId: number;
  lastRepAt: Instant;
  /** The set is over at this time, unless a rep comes first. */
  overAt: Instant;
}

/** Null unless the current set has sensed reps. */
function getSetEnd(
  state: SensorState,
  { set, followingSet }: SensorContext,
): SetEnd | null {
  const draft = getCountedDraft(state.draft);
  const lastRepAt = draft?.repTimes.at(-1);
  if (!set || !draft || lastRepAt === undefined) return null;
  const overAt = lastRepAt + getStillnessMs(draft, set, followingSet);
  return { plannedSetId: set.id, lastRepAt, overAt };
}

export function isSetOver(
  state: SensorState,
  ts: Instant,
  context: SensorContext,
): boolean {
  return ts >= (getSetEnd(state, context)?.overAt ?? Infinity);
}

/**
 * Returns when the current set may be logged with neither a tap nor a further
 * run. Null if the user has to confirm its count, or the sensor is not live.
 */
export function getUnattendedSetEnd(
  state: SensorState,
  context: SensorContext,
): SetEnd | null {
  const { run, dialKg } = state;
  const draft = getCountedDraft(state.draft);
  const end = getSetEnd(state, context);
  if (!end || !draft || !context.set || dialKg === null) return null;
  if (draft.mayMissReps || isTrial(draft, context.set)) return null;
  return run?.pendingCount
    ? { ...end, overAt: getRunDeadline(run, context) }
    : end;
}

/** Returns the latest time at which a rep begins or continues a drop set that is not added yet. */
export function getDropSetDeadline(
  { dialKg, run, lastCountedRep }: SensorState,
  context: SensorContext,
): Instant | null {
  const { previousSet, set } = context;
  if (run?.candidate === "dropSet") return getRunDeadline(run, context);
  if (!previousSet || !lastCountedRep || dialKg === null) return null;
  const isDropPlanned =
    set?.kind === "drop" && set.itemId === previousSet.itemId;
  const allowsDropSet =
    lastCountedRep.plannedSetId === previousSet.id &&
    toWeightKey(dialKg) < toWeightKey(lastCountedRep.dialKg) &&
    previousSet.kind !== "warmup" &&
    !isDropPlanned &&
    !areSupersetPartners(previousSet, set);
  return allowsDropSet ? lastCountedRep.ts + DROP_SET_WINDOW_MS : null;
}

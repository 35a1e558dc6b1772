import { SECOND } from "../dates";
import type { Instant } from "../types";

export interface WeightEvent {
  type: "weight";
  weightKg: number;
  /** When it happened, on the phone's clock. */
  ts: Instant;
}

export interface RepEvent {
  type: "rep";
  /** The dumbbell's running counter, if it keeps one. */
  repCount?: number;
  ts: Instant;
}

export type SensorEvent = WeightEvent | RepEvent;

/** The dumbbell's running rep counter, as received so far. */
export interface RepCounter {
  latestValue: number;
  latestAt: Instant;
  /** Values that the last rebase skipped. Each is one rep if its event arrives late. */
  skippedValues: number[];
}

const MAX_EVENT_AGE_MS = 5 * SECOND;
/** The largest difference between the timestamps of two events for one rep. */
const DUPLICATE_WINDOW_MS = SECOND;
/** A larger change means that the counter overflowed or was reset. */
const MAX_COUNTER_DELTA = 20;

export function isStale({ ts }: SensorEvent, now: Instant): boolean {
  return now - ts > MAX_EVENT_AGE_MS;
}

/** False if `appliedAt` is in the future, which means that the clock was set back. */
export function isOutOfOrder(
  { ts }: SensorEvent,
  appliedAt: Instant,
  now: Instant,
): boolean {
  return ts < appliedAt && appliedAt <= now;
}

/**
 * `addedReps` is 0 for a duplicate event and above 1 after missed events.
 * With `isRebasing`, missed events are not recovered: they may precede the set.
 */
export function advanceRepCounter(
  counter: RepCounter | null,
  { repCount, ts }: RepEvent,
  isRebasing: boolean,
): { counter: RepCounter | null; addedReps: number } {
  if (repCount === undefined) return { counter: null, addedReps: 1 };

  const latest = { latestValue: repCount, latestAt: ts };
  const afterReset = {
    counter: { ...latest, skippedValues: [] },
    addedReps: 1,
  };
  if (!counter) return afterReset;
  const delta = repCount - counter.latestValue;
  if (Math.abs(delta) > MAX_COUNTER_DELTA) return afterReset;

  if (delta > 0 && isRebasing) {
    const skippedValues = Array.from(
      { length: delta - 1 },
      (_, index) => counter.latestValue + 1 + index,
    );
    return { counter: { ...latest, skippedValues }, addedReps: 1 };
  }
  if (delta > 0)
    return { counter: { ...counter, ...latest }, addedReps: delta };

  const isLaterRep = ts - counter.latestAt > DUPLICATE_WINDOW_MS;
  if (isRebasing && isLaterRep) return afterReset;
  if (!counter.skippedValues.includes(repCount))
    return { counter, addedReps: 0 };
  const skippedValues = counter.skippedValues.filter(
    (value) => value !== repCount,
  );
  return { counter: { ...counter, skippedValues }, addedReps: 1 };
}

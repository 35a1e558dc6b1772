import { SECOND } from "./dates";
import type { Instant } from "./types";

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

const FRESH_FOR = 5 * SECOND;
/** Two reports of one rep are stamped no further apart than this. */
const SAME_REP_WITHIN = SECOND;
/** A counter that leaps further has wrapped round or started afresh. */
const LONGEST_LEAP = 20;

export function isStale({ ts }: SensorEvent, now: Instant): boolean {
  return now - ts > FRESH_FOR;
}

/** It was overtaken by a later turn of the dial. A clock set back proves nothing. */
export function predates(
  { ts }: SensorEvent,
  turnedAt: Instant,
  now: Instant,
): boolean {
  return ts < turnedAt && turnedAt <= now;
}

/**
 * How many reps an event adds: none for a repeat, several after missed events.
 * When `rebasing`, whatever the counter did since `latest` is not this set's.
 */
export function newReps(
  event: RepEvent,
  latest: RepEvent | null,
  rebasing: boolean,
): number {
  if (event.repCount === undefined || latest?.repCount === undefined) return 1;
  const leap = event.repCount - latest.repCount;
  if (Math.abs(leap) > LONGEST_LEAP) return 1;
  if (!rebasing) return Math.max(0, leap);
  return leap <= 0 && event.ts - latest.ts <= SAME_REP_WITHIN ? 0 : 1;
}

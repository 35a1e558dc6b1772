import { SECOND } from "../dates";
import { clamp } from "../limits";
import type { SetEnd } from "../sensor/timing";
import type { Instant, LoggedSet, PlannedSet } from "../types";
import {
  getCurrentPlannedSet,
  getItem,
  getLatestPlannedSet,
  type Progress,
} from "./plan";
import { isSameSuperset } from "./setOrder";

const MIN_COUNT_IN_MS = 5 * SECOND;
/** The time to leave the phone, pick up the dumbbells and get into position. */
const SETUP_MS = 12 * SECOND;
const SETUP_WITH_DIAL_TURN_MS = 20 * SECOND;
const MAX_LOGGING_COUNTDOWN_MS = 10 * SECOND;

/**
 * Returns when the first rep of `set` starts. `sinceLastActionMs` is the time since
 * the latest tap or set, so after a rest that ran out only the short count-in remains.
 */
export function getFirstRepTime(
  set: Pick<PlannedSet, "kind">,
  {
    now,
    sinceLastActionMs,
    needsDialTurn,
  }: { now: Instant; sinceLastActionMs: number; needsDialTurn: boolean },
): Instant {
  if (set.kind === "drop") return now + MIN_COUNT_IN_MS;
  const setupMs = needsDialTurn ? SETUP_WITH_DIAL_TURN_MS : SETUP_MS;
  return (
    now +
    clamp(setupMs - sinceLastActionMs, { min: MIN_COUNT_IN_MS, max: setupMs })
  );
}

/**
 * Returns the seconds until a sensed set logs itself. Null in the first half of
 * the stillness, so that the countdown does not flash between two reps.
 */
export function getLoggingCountdownSec(
  { lastRepAt, overAt }: SetEnd,
  now: Instant,
): number | null {
  const leftMs = overAt - now;
  const lengthMs = Math.min(MAX_LOGGING_COUNTDOWN_MS, (overAt - lastRepAt) / 2);
  return leftMs <= lengthMs ? Math.max(1, Math.ceil(leftMs / SECOND)) : null;
}

/**
 * Whether the current set belongs to another exercise or superset than the
 * latest logged one. The moves of a guided warm-up count as one exercise.
 */
export function isBetweenExercises(progress: Progress): boolean {
  const [previous, next] = [
    getLatestPlannedSet(progress),
    getCurrentPlannedSet(progress),
  ].map((set) => set && getItem(progress.plan, set.itemId));
  if (!previous || !next) return false;
  const isInWarmUp =
    previous.reasonCode === "mobility" && next.reasonCode === "mobility";
  return previous !== next && !isInWarmUp && !isSameSuperset(previous, next);
}

/** Returns the sets of `pacedSetIds` that are unconfirmed. A set logged by hand confirms those before it. */
export function getProvisionalSets(
  sets: readonly LoggedSet[],
  pacedSetIds: readonly string[],
): LoggedSet[] {
  const lastManualIndex = sets.findLastIndex(
    ({ id, source }) => source === "manual" && !pacedSetIds.includes(id),
  );
  return sets
    .slice(lastManualIndex + 1)
    .filter(({ id }) => pacedSetIds.includes(id));
}

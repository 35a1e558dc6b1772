import { SECOND } from "../dates";
import type { SensedDraft } from "../workout/draft/types";
import { MIN_SET_REPS } from "./sensedDraft";
import { getUsualIntervalMs } from "./timing";

/** Added to twice the usual interval, which is the gap that one unsensed rep leaves. */
const PAUSE_MARGIN_MS = SECOND;
/** A pause after more reps than this beyond the target belongs to the second side. */
const MAX_EXTRA_REPS = 3;

/** Returns the count before each pause that is long enough for a change of sides. */
function getPausedCounts(draft: SensedDraft, secondsPerRep: number): number[] {
  const { count, repTimes } = draft;
  const pauseMs =
    2 * getUsualIntervalMs(draft, secondsPerRep) + PAUSE_MARGIN_MS;
  return repTimes.flatMap((ts, index) =>
    ts - (repTimes[index - 1] ?? ts) > pauseMs
      ? [count - (repTimes.length - index)]
      : [],
  );
}

/**
 * Returns the reps of a one-sided set's first side. The sensor does not report
 * the side, so it ends at a pause near `targetReps` or, without one, at `targetReps`.
 */
export function getFirstSideReps(
  draft: SensedDraft,
  targetReps: number,
  secondsPerRep: number,
): number {
  const counts = getPausedCounts(draft, secondsPerRep).filter(
    (count) => count >= MIN_SET_REPS && count <= targetReps + MAX_EXTRA_REPS,
  );
  return (
    counts.findLast((count) => count <= targetReps) ?? counts[0] ?? targetReps
  );
}

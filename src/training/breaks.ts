import { DAY } from "./dates";
import type { Instant } from "./types";

/** A longer gap between workouts is a break. It equals the challenge's lapse threshold. */
const TRAINING_BREAK = 14 * DAY;
/** A longer gap for one exercise is a break, whatever else was trained. */
export const EXERCISE_BREAK = 84 * DAY;
const YEAR = 365 * DAY;

export interface WorkoutTimeline {
  /** The start times of the workouts within `EXERCISE_BREAK` of `now`, oldest first. */
  recentWorkouts: readonly Instant[];
  now: Instant;
}

export function hadBreakSince(
  since: Instant,
  { recentWorkouts, now }: WorkoutTimeline,
): boolean {
  const times = [...recentWorkouts.filter((time) => time > since), now];
  return (
    now - since > EXERCISE_BREAK ||
    times.some(
      (time, index) => time - (times[index - 1] ?? since) > TRAINING_BREAK,
    )
  );
}

/** Returns the maximum fraction of the last weight to suggest after a break from `since` to `now`. */
export function getRetentionRatio(since: Instant, now: Instant): number {
  if (now - since > YEAR) return 0.65;
  return now - since > EXERCISE_BREAK ? 0.8 : 1;
}

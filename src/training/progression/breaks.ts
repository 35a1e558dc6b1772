import { DAY } from "../dates";
import type { Instant } from "../types";
import type { Lifter } from "./types";

/** A longer gap between any two workouts is a break. */
const TRAINING_BREAK = 28 * DAY;
/** A longer gap for one exercise is a break, whatever else was trained. */
export const EXERCISE_BREAK = 84 * DAY;
const YEAR = 365 * DAY;

/** Returns the share of the strength at `since` that is expected to remain. */
export function getRetentionRatio(
  since: Instant,
  { recentStartTimes, now }: Pick<Lifter, "recentStartTimes" | "now">,
): number {
  if (now - since > YEAR) return 0.8;
  if (now - since > EXERCISE_BREAK) return 0.9;
  const times = [...recentStartTimes.filter((time) => time > since), now];
  const hadBreak = times.some(
    (time, index) => time - (times[index - 1] ?? since) > TRAINING_BREAK,
  );
  return hadBreak ? 0.95 : 1;
}

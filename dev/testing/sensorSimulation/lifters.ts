import type { Range } from "../../../src/training/limits";

/** How a simulated lifter behaves. Ranges are seconds, sampled uniformly. */
export interface LifterProfile {
  restSec: Range;
  /** Between the exercises of a superset round. */
  transitionSec: Range;
  /** A pause in mid-set, before the target is reached. */
  breathSec: Range;
  /** From a set's last rep until the drop set's first begins. */
  dropDelaySec: Range;
  /** The probability of tapping Complete Set after a set short of its target. */
  shortSetTapRate: number;
  /** The probability that picking the dumbbell up is sensed as a rep. */
  falseRepRate: number;
}

/** Stays inside the timing rules, so every set must be logged as lifted. */
export const REGULAR_LIFTER: LifterProfile = {
  restSec: { min: 20, max: 90 },
  transitionSec: { min: 6, max: 15 },
  breathSec: { min: 5, max: 25 },
  dropDelaySec: { min: 3, max: 10 },
  shortSetTapRate: 1,
  falseRepRate: 0,
};

/** Crosses every threshold of the timing rules, so some sets cannot be logged as lifted. */
export const IRREGULAR_LIFTER: LifterProfile = {
  restSec: { min: 10, max: 120 },
  transitionSec: { min: 2, max: 20 },
  breathSec: { min: 5, max: 50 },
  dropDelaySec: { min: 3, max: 18 },
  shortSetTapRate: 0.5,
  falseRepRate: 0.02,
};

import type { Metric } from "../../catalog/types";
import type { Range } from "../limits";
import { TARGET_LIMITS } from "../templates/ranges";
import type { TargetRange } from "../types";
import {
  findEasierStep,
  findNearestStep,
  getAmountAt,
  estimateLoad,
  INCREMENT,
  type LoadScale,
} from "./loadScale";

/** A single target is the bottom of a range this many increments wide. */
const MIN_RANGE_WIDTH = 2;
/** Before a large step, a target may exceed the template's by this many increments. */
const MAX_EXTRA_INCREMENTS = 6;
const MAX_INCREMENTS = 20;
/** After a large step, a target may fall to this share of the template's. */
const MIN_SHARE = 0.6;

/** Limits `amount` to what the Player accepts. Imported and sensed sets may exceed that. */
export function capAmount(metric: Metric, amount: number): number {
  return Math.min(amount, TARGET_LIMITS[metric].max);
}

/** Returns the amount at which the weight should rise. */
export function getRangeTop({ metric, min, max }: TargetRange): number {
  return min < max
    ? max
    : capAmount(metric, max + MIN_RANGE_WIDTH * INCREMENT[metric]);
}

export function getRangeMiddle({ metric, min, max }: TargetRange): number {
  const increment = INCREMENT[metric];
  return min + Math.floor((max - min) / 2 / increment) * increment;
}

/** Returns the amounts that the trainer may ask for where no step of the dial suits `range`. */
export function getTargetLimits(range: TargetRange): Range {
  const increment = INCREMENT[range.metric];
  const extendedMax = Math.min(
    range.max + MAX_EXTRA_INCREMENTS * increment,
    MAX_INCREMENTS * increment,
  );
  return {
    min: Math.ceil((range.min * MIN_SHARE) / increment) * increment,
    max: Math.max(getRangeTop(range), extendedMax),
  };
}

/** Returns the step at which `strength` allows about `amount`, or the one below if that would leave the limits of `range`. */
export function findStepForAmount(
  strength: number,
  amount: number,
  range: TargetRange,
  scale: LoadScale,
): number {
  const nearestKg = findNearestStep(
    estimateLoad(strength, amount, scale),
    scale,
  );
  return getAmountAt(strength, nearestKg, scale) >= getTargetLimits(range).min
    ? nearestKg
    : (findEasierStep(nearestKg, scale) ?? nearestKg);
}

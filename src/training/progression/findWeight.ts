import { clamp } from "../limits";
import type { SessionSet, TargetRange } from "../types";
import { getEffort, type Effort } from "./effort";
import { toSetLoad } from "./exerciseSessions";
import {
  findEasierStep,
  findHarderStep,
  findNearestStep,
  findStepWithin,
  getAmountAt,
  estimateLoad,
  getLoadKg,
  getStrength,
  type LoadScale,
} from "./loadScale";
import { findStepForAmount, getRangeMiddle, getTargetLimits } from "./targets";
import type { SetLoad } from "./types";

/** A rating moves the next set by at most this share of the weight, or one step. */
const MAX_CHANGE = 0.3;
/** The increments in reserve that a rating stands for. For Easy it is a minimum. */
const RESERVE: Record<Effort, number> = { easy: 4, right: 2, hard: 0 };

export type RatedSet = Omit<SessionSet, "planned">;

/** Returns the strength that `set` shows with its reserve. An unrated set has none. */
export function getRatedStrength(set: RatedSet, scale: LoadScale): number {
  const { amount, weightKg } = toSetLoad(set);
  const reserve = RESERVE[getEffort(set.rpe) ?? "hard"] * scale.increment;
  return getStrength({ amount: amount + reserve, weightKg }, scale);
}

/** Whether `sets` end with Easy and have no other rating, so that the lifter's limit is unknown. */
export function isLimitUnknown(
  sets: readonly Pick<RatedSet, "rpe">[],
): boolean {
  const efforts = sets.map((set) => getEffort(set.rpe));
  return (
    efforts.at(-1) === "easy" &&
    efforts.every((effort) => effort === null || effort === "easy")
  );
}

/** Keeps the steps that one rating may move `weightKg` to. */
export function limitScale(weightKg: number, scale: LoadScale): LoadScale {
  const neighbors = [
    findEasierStep(weightKg, scale),
    findHarderStep(weightKg, scale),
  ];
  const maxChangeKg = weightKg * MAX_CHANGE + 1e-6;
  const steps = scale.steps.filter(
    (step) =>
      Math.abs(step - weightKg) <= maxChangeKg || neighbors.includes(step),
  );
  return { ...scale, steps };
}

/** Returns the step nearest to `MAX_CHANGE` above `weightKg`, and at least the next one, if there is any. */
function findTrialWeight(weightKg: number, scale: LoadScale): number {
  const loadKg = Math.max(
    getLoadKg(weightKg, scale) + weightKg * MAX_CHANGE,
    getLoadKg(findHarderStep(weightKg, scale) ?? weightKg, scale),
  );
  return findNearestStep(loadKg, scale);
}

/** Returns the set that follows an Easy one at `lastKg`. Fewer reps pay for a step beyond `MAX_CHANGE`. */
export function fitTrialSet(
  lastKg: number,
  range: TargetRange,
  scale: LoadScale,
): SetLoad {
  const weightKg = findTrialWeight(lastKg, scale);
  const middle = getRangeMiddle(range);
  const maxStrength =
    getStrength({ amount: middle, weightKg: lastKg }, scale) * (1 + MAX_CHANGE);
  const amount = clamp(getAmountAt(maxStrength, weightKg, scale), {
    min: getTargetLimits(range).min,
    max: middle,
  });
  return { weightKg, amount };
}

/** Returns the hardest step that `strength` is known to manage, with fewer or more reps to match. */
export function fitSafeSet(
  strength: number,
  range: TargetRange,
  scale: LoadScale,
): SetLoad {
  const limits = getTargetLimits(range);
  const weightKg = findStepWithin(
    estimateLoad(strength, limits.min - scale.increment, scale),
    scale,
  );
  const amount = clamp(getAmountAt(strength, weightKg, scale), limits);
  return { weightKg, amount };
}

/** Returns the set that a lifter with `strength` would rate Right. */
export function fitRightSet(
  strength: number,
  range: TargetRange,
  scale: LoadScale,
): SetLoad {
  const reserve = RESERVE.right * scale.increment;
  const maxAmount = getRangeMiddle(range) + reserve;
  const weightKg = findStepForAmount(strength, maxAmount, range, scale);
  const amount = getAmountAt(strength, weightKg, scale) - reserve;
  return { weightKg, amount: clamp(amount, getTargetLimits(range)) };
}

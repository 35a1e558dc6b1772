import { isSameWeight, snapToDial } from "../equipment/weights";
import { clamp } from "../limits";
import { getWorkingLoad } from "./exerciseSessions";
import {
  findHarderStep,
  findNearestStep,
  getAmountAt,
  getLoadKg,
  getStrength,
  type LoadScale,
} from "./loadScale";
import { getRangeTop, getTargetLimits } from "./targets";
import type { WorkingSet } from "./types";

/** A step up asks for at most this much more strength. Fewer reps pay for the remainder. */
const STEP_GROWTH = 1.04;

export function filterWorkingWeight(
  sets: readonly WorkingSet[],
  scale: LoadScale,
): WorkingSet[] {
  const { weightKg } = getWorkingLoad(sets, scale);
  return sets.filter((set) => isSameWeight(set.weightKg, weightKg));
}

/** Returns the sets at the working weight that are lowest in their ranges. */
export function filterLaggingSets(
  sets: readonly WorkingSet[],
  scale: LoadScale,
): WorkingSet[] {
  const getPosition = (set: WorkingSet): number =>
    set.amount - getRangeTop(set.range);
  const candidates = filterWorkingWeight(sets, scale);
  const lowestPosition = Math.min(...candidates.map(getPosition));
  return candidates.filter((set) => getPosition(set) === lowestPosition);
}

/** Adds `amount` reps or seconds to `set`, up to the limit of its range. */
export function addAmount(set: WorkingSet, amount: number): WorkingSet {
  const limit = Math.max(set.amount, getTargetLimits(set.range).max);
  return { ...set, amount: Math.min(set.amount + amount, limit) };
}

/**
 * Moves the working weight one step up and the other weights in proportion.
 * Amounts are what the strength allows, without limits. Null at the last step.
 */
export function stepUp(
  sets: readonly WorkingSet[],
  scale: LoadScale,
): WorkingSet[] | null {
  const { weightKg: workingKg } = getWorkingLoad(sets, scale);
  const nextKg = findHarderStep(workingKg, scale);
  if (nextKg === undefined) return null;
  const workingLoadKg = getLoadKg(workingKg, scale);
  const ratio = getLoadKg(nextKg, scale) / workingLoadKg;
  const maxStrength =
    Math.max(...sets.map((set) => getStrength(set, scale))) * STEP_GROWTH;

  return sets.map((set) => {
    const loadKg = getLoadKg(set.weightKg, scale);
    const weightKg = findNearestStep(loadKg * ratio, scale);
    // A lighter set was not at the lifter's limit, so it can keep its reps.
    const strength =
      loadKg < workingLoadKg
        ? maxStrength
        : getStrength(set, scale) * STEP_GROWTH;
    const amount = Math.min(set.amount, getAmountAt(strength, weightKg, scale));
    return { ...set, weightKg, amount };
  });
}

/** Reduces each set to `ratio` of its strength: by weight where a step is near enough, and otherwise by amount. */
export function reduceSets(
  sets: readonly WorkingSet[],
  ratio: number,
  scale: LoadScale,
): WorkingSet[] {
  return sets.map((set) => {
    const strength = getStrength(set, scale) * ratio;
    const loadKg = getLoadKg(set.weightKg, scale) * ratio;
    const weightKg = findNearestStep(loadKg, scale);
    const amount = clamp(getAmountAt(strength, weightKg, scale), {
      min: getTargetLimits(set.range).min,
      max: set.amount,
    });
    return { ...set, weightKg, amount };
  });
}

/** Moves each set to the nearest step, with the amount that makes it as hard as it was. */
export function snapSets(
  sets: readonly WorkingSet[],
  scale: LoadScale,
): WorkingSet[] {
  return sets.map((set) => {
    const weightKg = snapToDial(set.weightKg, scale.steps);
    if (isSameWeight(weightKg, set.weightKg)) return { ...set, weightKg };
    const amount = getAmountAt(getStrength(set, scale), weightKg, scale);
    return {
      ...set,
      weightKg,
      amount: clamp(amount, getTargetLimits(set.range)),
    };
  });
}

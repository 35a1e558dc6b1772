import { sumBy } from "../../utils/collections";
import { clamp } from "../limits";
import type { TargetRange } from "../types";
import {
  addAmount,
  filterLaggingSets,
  filterWorkingWeight,
  stepUp,
} from "./changeLoad";
import { getStrength, type LoadScale } from "./loadScale";
import type { ReasonCode } from "./reasonCodes";
import { getRangeTop, getTargetLimits } from "./targets";
import type { WorkingPlan, WorkingSet } from "./types";

/** A rating of Easy counts as this many more increments in every set. */
const EASY_INCREMENTS = 2;
/** A step is a jump if even its lowest target asks for over this multiple of the strength shown. */
const JUMP_STRENGTH_RATIO = 1.2;

/** Whether the sets at the working weight reach `getThreshold` on average. */
function reaches(
  sets: readonly WorkingSet[],
  getThreshold: (range: TargetRange) => number,
  scale: LoadScale,
): boolean {
  const getSurplus = (set: WorkingSet): number =>
    set.amount - getThreshold(set.range);
  return sumBy(filterWorkingWeight(sets, scale), getSurplus) >= 0;
}

function isAtLimit(sets: readonly WorkingSet[], scale: LoadScale): boolean {
  return reaches(sets, (range) => getTargetLimits(range).max, scale);
}

/** Returns the plan one step up, or null if `sets` have not earned it. */
function planStepUp(
  sets: readonly WorkingSet[],
  scale: LoadScale,
): WorkingPlan | null {
  const raised = stepUp(sets, scale);
  if (!raised) return null;
  const isEarned =
    reaches(raised, (range) => range.max, scale) ||
    (reaches(sets, getRangeTop, scale) &&
      reaches(raised, (range) => getTargetLimits(range).min, scale)) ||
    isAtLimit(sets, scale);
  if (!isEarned) return null;

  const isLargeStep = !reaches(raised, (range) => range.min, scale);
  const reasonCode = isLargeStep ? "big_step_up" : "step_up";
  return {
    sets: raised.map((set) => {
      const limits = { ...getTargetLimits(set.range), max: set.range.max };
      return { ...set, amount: clamp(set.amount, limits) };
    }),
    reasonCode: scale.direction === 1 ? reasonCode : "less_assistance",
  };
}

function isJump(
  sets: readonly WorkingSet[],
  raisedSets: readonly WorkingSet[],
  scale: LoadScale,
): boolean {
  const getSetStrength = (set: WorkingSet): number => getStrength(set, scale);
  return (
    sumBy(raisedSets, getSetStrength) >
    sumBy(sets, getSetStrength) * JUMP_STRENGTH_RATIO
  );
}

function getAddReason(
  sets: readonly WorkingSet[],
  wasEasy: boolean,
  scale: LoadScale,
): ReasonCode {
  if (wasEasy) return "felt_easy";
  if (sets.some((set) => set.range.metric === "duration")) return "add_time";
  return stepUp(sets, scale) && reaches(sets, getRangeTop, scale)
    ? "reps_before_jump"
    : "add_reps";
}

/**
 * Double progression: more reps or seconds up to the top of the range, then the
 * next step. A jump needs both the highest target and a rating of Easy.
 */
export function advanceSets(
  sets: WorkingSet[],
  wasEasy: boolean,
  scale: LoadScale,
): WorkingPlan {
  const credit = wasEasy ? EASY_INCREMENTS * scale.increment : 0;
  const creditedSets = sets.map((set) => ({
    ...set,
    amount: set.amount + credit,
  }));
  const raisedPlan = planStepUp(creditedSets, scale);
  if (raisedPlan && !isJump(sets, raisedPlan.sets, scale)) return raisedPlan;
  if (isAtLimit(sets, scale)) {
    if (!raisedPlan) return { sets, reasonCode: "at_top" };
    return wasEasy ? raisedPlan : { sets, reasonCode: "easy_before_jump" };
  }
  const setsToRaise = wasEasy
    ? filterWorkingWeight(sets, scale)
    : filterLaggingSets(sets, scale);
  return {
    sets: sets.map((set) =>
      setsToRaise.includes(set)
        ? addAmount(set, wasEasy ? credit : scale.increment)
        : set,
    ),
    reasonCode: getAddReason(sets, wasEasy, scale),
  };
}

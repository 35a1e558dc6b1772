import type { ExerciseMetadata } from "../../catalog/types";
import { isSameWeight } from "../equipment/weights";
import { createMeasure, getAmount, getMeasure } from "../measures";
import type { Measure, SuggestedSet } from "../types";
import { getEffort } from "./effort";
import { toSetLoad } from "./exerciseSessions";
import {
  fitRightSet,
  fitSafeSet,
  fitTrialSet,
  getRatedStrength,
  isLimitUnknown,
  limitScale,
  type RatedSet,
} from "./findWeight";
import { createLoadScale, INCREMENT } from "./loadScale";
import {
  isFindingWeight,
  isUninformedGuess,
  type ReasonCode,
} from "./reasonCodes";
import { capAmount, getRangeMiddle } from "./targets";
import type { Lifter, SetLoad } from "./types";

export interface CompletedSet {
  /** The set as it was prefilled. */
  planned: SuggestedSet;
  result: RatedSet;
  /** The exercise's sets before it in this workout. */
  earlierResults: readonly RatedSet[];
}

export interface AdaptationContext extends Pick<Lifter, "dial" | "units"> {
  exercise: ExerciseMetadata;
  reasonCode: ReasonCode;
}

/** Returns the set that a rating calls for while the weight is being found, or null for no change. */
function getRatedCorrection(
  { planned, result, earlierResults }: CompletedSet,
  context: AdaptationContext,
): SetLoad | null {
  if (planned.kind !== "working" || !isFindingWeight(context.reasonCode))
    return null;
  const { range } = planned;
  const { amount, weightKg } = toSetLoad(result);
  const scale = limitScale(
    weightKg,
    createLoadScale(context.exercise, range.metric, [weightKg], context),
  );
  const strength = getRatedStrength(result, scale);

  if (getEffort(result.rpe) === "hard") {
    const set = fitRightSet(strength, range, scale);
    return isSameWeight(set.weightKg, weightKg)
      ? null
      : { ...set, amount: Math.min(set.amount, getRangeMiddle(range)) };
  }
  if (!isLimitUnknown([...earlierResults, result])) return null;
  if (!isUninformedGuess(context.reasonCode)) {
    // A reduced target is restored before the weight rises again.
    const steps = amount < range.min ? [weightKg] : scale.steps;
    return fitSafeSet(strength, range, { ...scale, steps });
  }
  return fitTrialSet(weightKg, range, scale);
}

/** Returns the amount just done, less the drop that was planned from that set to `target`. */
function getFollowingTarget(
  target: Measure,
  { planned, result }: CompletedSet,
): Measure {
  const { metric } = target;
  const increment = INCREMENT[metric];
  const measure = getMeasure(result);
  const plannedAmount = getAmount(planned.target);
  const difference =
    Math.floor((getAmount(measure) - plannedAmount) / increment) * increment;
  const followsPlan =
    difference === 0 && isSameWeight(result.weightKg, planned.weightKg);
  if (followsPlan || measure.metric !== metric || getAmount(measure) === 0)
    return target;

  const plannedDrop = Math.max(0, plannedAmount - getAmount(target));
  const amount = capAmount(metric, plannedAmount + difference - plannedDrop);
  return createMeasure(metric, Math.max(increment, amount));
}

/**
 * Makes the `remainingSets` of one exercise follow `completed`. Only the sets
 * of its kind that shared its planned weight change, so a pyramid keeps its shape.
 */
export function adaptRemainingSets<Set extends SuggestedSet>(
  remainingSets: readonly Set[],
  completed: CompletedSet,
  context: AdaptationContext,
): Set[] {
  const { planned, result } = completed;
  const correction = getRatedCorrection(completed, context);

  return remainingSets.map((set) => {
    if (
      set.kind !== planned.kind ||
      !isSameWeight(set.weightKg, planned.weightKg)
    )
      return set;
    if (correction) {
      const target = createMeasure(set.range.metric, correction.amount);
      return { ...set, target, weightKg: correction.weightKg };
    }
    const target =
      set.kind === "working"
        ? getFollowingTarget(set.target, completed)
        : set.target;
    return { ...set, target, weightKg: result.weightKg };
  });
}

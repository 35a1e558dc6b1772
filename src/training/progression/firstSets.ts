import type { ExerciseMetadata, Level } from "../../catalog/types";
import { sumBy } from "../../utils/collections";
import { DAY } from "../dates";
import { getEquivalentWeight, estimateOneRepMax } from "../history/totals";
import type { TargetRange, TemplateSet } from "../types";
import {
  findStepWithin,
  getAmountAt,
  getLoadKg,
  getStrength,
  type LoadScale,
} from "./loadScale";
import type { ReasonCode } from "./reasonCodes";
import { getRangeMiddle, getTargetLimits } from "./targets";
import type { KnownLift, Lifter, WorkingPlan, WorkingSet } from "./types";

/** An older lift says too little about today's strength. */
export const KNOWN_LIFT_MAX_AGE = 365 * DAY;

/** Multiples of the catalog's starting weights. */
const LEVEL_RATIO: Record<Level, number> = {
  beginner: 1,
  intermediate: 1.5,
  advanced: 2,
};
/** An estimate from other lifts errs on the light side. */
const ESTIMATE_SHARE = 0.8;
/** With more than this share of the known lifts rated Easy, the estimate is only a lower bound. */
const MAX_EASY_SHARE = 0.8;
/** A first step may be this much heavier than the level's weight, since lb and kg dials differ. */
const ROUNDING_RATIO = 1.06;

function getRelatedness(a: ExerciseMetadata, b: ExerciseMetadata): number {
  if (a.family === b.family) return 16;
  return a.muscleGroup === b.muscleGroup ? 4 : 1;
}

function getCatalogRatio({ exercise, oneRepMaxKg }: KnownLift): number {
  const startLift = {
    weightKg: exercise.startWeightKg,
    reps: exercise.startTarget,
  };
  return oneRepMaxKg / estimateOneRepMax(startLift);
}

/** Returns the lifter's multiple of the catalog's weights, mostly from related lifts, or null without any. */
function estimateCatalogRatio(
  exercise: ExerciseMetadata,
  { knownLifts, experience }: Lifter,
): number | null {
  const lifts = knownLifts.filter(
    (lift) => lift.oneRepMaxKg > 0 && lift.exercise.startWeightKg > 0,
  );
  if (lifts.length === 0 || exercise.family === null) return null;
  const getWeighting = (lift: KnownLift): number =>
    getRelatedness(exercise, lift.exercise);
  const meanRatio = Math.exp(
    sumBy(
      lifts,
      (lift) => getWeighting(lift) * Math.log(getCatalogRatio(lift)),
    ) / sumBy(lifts, getWeighting),
  );
  // The level's own weights are light already, so they are not reduced again.
  return Math.max(
    meanRatio * ESTIMATE_SHARE,
    Math.min(meanRatio, LEVEL_RATIO[experience]),
  );
}

/** Takes the hardest step within `maxKg`. Below the dial, it takes the first step with fewer reps, or else no weight. */
function planFirstSet(
  range: TargetRange,
  maxKg: number,
  scale: LoadScale,
): WorkingSet {
  const amount = getRangeMiddle(range);
  const weightKg = findStepWithin(getLoadKg(maxKg, scale), scale);
  if (maxKg === 0) return { range, amount: range.min, weightKg };
  const firstStepKg = scale.steps.find((step) => step > 0) ?? 0;
  if (firstStepKg <= maxKg) return { range, amount, weightKg };

  const strength = getStrength({ amount, weightKg: maxKg }, scale);
  const reducedAmount = getAmountAt(strength, firstStepKg, scale);
  const minAmount = getTargetLimits(range).min;
  return weightKg === 0 && reducedAmount < minAmount / 2
    ? { range, amount, weightKg }
    : {
        range,
        amount: Math.max(minAmount, reducedAmount),
        weightKg: firstStepKg,
      };
}

/** Plans the working `sets` of an exercise without history. */
export function planFirstSets(
  sets: readonly TemplateSet[],
  exercise: ExerciseMetadata,
  scale: LoadScale,
  lifter: Lifter,
): WorkingPlan {
  const estimatedRatio = estimateCatalogRatio(exercise, lifter);
  const ratio = estimatedRatio ?? LEVEL_RATIO[lifter.experience];
  const { startWeightKg, startTarget } = exercise;
  const unitLift = { weightKg: 1, reps: startTarget / scale.increment };

  const roundingRatio = estimatedRatio === null ? ROUNDING_RATIO : 1;
  const workingSets = sets.map(({ range }) => {
    const reps = getRangeMiddle(range) / scale.increment;
    const loadRatio =
      ratio * getEquivalentWeight(unitLift, reps) * roundingRatio;
    // Where a load would be heavier, assistance is lighter.
    const maxKg = startWeightKg * loadRatio ** scale.direction;
    return planFirstSet(range, maxKg, scale);
  });

  function getReasonCode(): ReasonCode {
    const isUnloaded = workingSets.every((set) => set.weightKg === 0);
    if (isUnloaded && (startWeightKg === 0 || estimatedRatio !== null))
      return "first_unloaded";
    if (workingSets.some((set) => set.amount < getRangeMiddle(set.range)))
      return "heavy_start";
    if (estimatedRatio === null) return "first_time";
    const { knownLifts } = lifter;
    const easyCount = knownLifts.filter((lift) => lift.wasEasy).length;
    return easyCount > knownLifts.length * MAX_EASY_SHARE
      ? "from_easy_related"
      : "from_related";
  }

  return { sets: workingSets, reasonCode: getReasonCode() };
}

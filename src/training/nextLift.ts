import type { ExerciseFacts } from "../catalog/types";
import { sumBy } from "../utils/collections";
import { getJumpAdjustment } from "./jumps";
import { clamp, TARGET_REPS } from "./limits";
import type { OutingResult } from "./outings";
import { getEquivalentReps, equivalentWeight } from "./totals";
import type { Advice, DialSteps, Lift } from "./types";
import {
  isSameWeight,
  snapToDial,
  stepAbove,
  stepBelow,
  weightKey,
} from "./weights";

export type Suggestion = Lift & { advice: Advice };

/** An exercise's targets in today's template, and its recent results. */
export interface ProgressionContext {
  exercise: Pick<ExerciseFacts, "muscleGroup">;
  steps: DialSteps;
  sets: number;
  reps: number;
  last: OutingResult;
  /** The outings before `last`, newest first, back to the latest break. */
  earlier: readonly OutingResult[];
}

/** Bounds on the trainer's adjustments. A template's own target may lie outside them. */
export const MIN_SUGGESTED_REPS = 5;
const MAX_SUGGESTED_REPS = 30;
/** Weights within this ratio are treated as the same load. */
const WEIGHT_TOLERANCE_RATIO = 1.05;
const REPS_BEFORE_RETRY = 4;
const LARGE_SHORTFALL_REPS = 2;
const MAX_BUILD_UP_REPS = 3;

/** Returns the step nearest to `weightKg`, or the one below if it is above the tolerance. */
function snapWithinTolerance(weightKg: number, steps: DialSteps): number {
  const nearest = snapToDial(weightKg, steps);
  return nearest > weightKg * WEIGHT_TOLERANCE_RATIO
    ? (stepBelow(nearest, steps) ?? nearest)
    : nearest;
}

/** Returns the step for `maxKg`, at least one step below `last` where the dial allows. */
function findLighterStep(
  { last, steps }: ProgressionContext,
  maxKg: number,
): number {
  return Math.min(
    stepBelow(last.weightKg, steps) ?? last.weightKg,
    snapWithinTolerance(maxKg, steps),
  );
}

function clampReps(
  requestedReps: number,
  { reps }: ProgressionContext,
): number {
  return Math.max(reps, Math.min(requestedReps, MAX_SUGGESTED_REPS));
}

function findSuccessAtWeight(
  weightKg: number,
  results: readonly OutingResult[],
): OutingResult | undefined {
  return results.find(
    (result) => result.onTarget && isSameWeight(result.weightKg, weightKg),
  );
}

/** A deload must be achievable, so it repeats the reps already completed at `weightKg`. */
function suggestDeload(
  weightKg: number,
  context: ProgressionContext,
  advice: Advice,
): Suggestion {
  const reps = findSuccessAtWeight(weightKg, context.earlier)?.minReps ?? 0;
  return { weightKg, reps: clampReps(reps, context), advice };
}

/** Returns the reps required at `weightKg` before the next step, or the rep limit at the top step. */
function getRepsRequiredForStepUp(
  weightKg: number,
  context: ProgressionContext,
): number {
  const next = stepAbove(weightKg, context.steps);
  if (next === undefined) return clampReps(MAX_SUGGESTED_REPS, context);
  const { requiredExtraReps } = getJumpAdjustment(
    weightKg,
    next,
    context.exercise,
  );
  return clamp(context.reps + requiredExtraReps, TARGET_REPS);
}

/**
 * Returns the reps required at the current weight before `nextKg` is retried, or
 * 0 unless the latest attempt at `nextKg` was a miss far below today's target.
 */
function getRepsRequiredForRetry(
  nextKg: number,
  context: ProgressionContext,
): number {
  const { last, earlier, reps } = context;
  const attempt = earlier.find(({ weightKg }) =>
    isSameWeight(weightKg, nextKg),
  );
  if (!attempt?.missed || attempt.reps > reps - LARGE_SHORTFALL_REPS) return 0;
  const priorSuccess = findSuccessAtWeight(
    last.weightKg,
    earlier.slice(earlier.indexOf(attempt)),
  );
  return clampReps(
    (priorSuccess?.minReps ?? reps) + REPS_BEFORE_RETRY,
    context,
  );
}

function suggestAfterSuccess(context: ProgressionContext): Suggestion {
  const { weightKg, minReps, nextTargetReps } = context.last;
  const suggestMoreReps = (maxReps: number, advice: Advice): Suggestion => ({
    weightKg,
    reps: clamp(nextTargetReps, { min: context.reps, max: maxReps }),
    advice,
  });

  const next = stepAbove(weightKg, context.steps);
  const stepUpReps = getRepsRequiredForStepUp(weightKg, context);
  if (next === undefined) return suggestMoreReps(stepUpReps, "reps_at_top");
  if (minReps < stepUpReps)
    return suggestMoreReps(stepUpReps, "reps_before_jump");
  const retryReps = getRepsRequiredForRetry(next, context);
  if (minReps < retryReps)
    return suggestMoreReps(retryReps, "reps_before_retry");

  const { repReduction } = getJumpAdjustment(weightKg, next, context.exercise);
  const reps = Math.max(MIN_SUGGESTED_REPS, minReps - repReduction);
  return reps < context.reps
    ? { weightKg: next, reps, advice: "big_step_up" }
    : { weightKg: next, reps: context.reps, advice: "step_up" };
}

function suggestBuildUp({ last, reps }: ProgressionContext): Suggestion {
  return {
    weightKg: last.weightKg,
    reps: Math.min(reps, last.nextTargetReps),
    advice: "build_up",
  };
}

/** Returns the mean number of reps per set that were missing from `requiredReps`. */
function getMeanShortfall({ repCounts, requiredReps }: OutingResult): number {
  const missingReps = sumBy(repCounts, (reps) =>
    Math.max(0, requiredReps - reps),
  );
  return missingReps / repCounts.length;
}

function suggestAfterMiss(context: ProgressionContext): Suggestion {
  const { last, earlier, reps, steps } = context;
  const hold = { weightKg: last.weightKg, reps: last.requiredReps };
  if (stepBelow(last.weightKg, steps) === undefined)
    return suggestBuildUp(context);

  const lighter = findLighterStep(context, equivalentWeight(last, reps));
  if (last.reps < last.requiredReps / 2)
    return suggestDeload(lighter, context, "too_heavy");

  const [previous] = earlier;
  if (!previous?.missed || !isSameWeight(previous.weightKg, last.weightKg))
    return { ...hold, advice: "hold" };
  return getMeanShortfall(last) <= getMeanShortfall(previous) / 2
    ? { ...hold, advice: "closing_in" }
    : suggestDeload(lighter, context, "step_back");
}

/** A single logged set is insufficient if `sets` is greater than 1. */
function qualifiesForProgression({
  last,
  sets,
  reps,
}: ProgressionContext): boolean {
  return (
    last.onTarget &&
    last.minReps >= reps &&
    last.repCounts.length >= Math.min(sets, 2)
  );
}

/** Whether an earlier outing at `lighterKg` qualified for the step to `last`, and `last` was not a miss. */
function hasEarnedStepUp(
  lighterKg: number,
  context: ProgressionContext,
): boolean {
  const { last, earlier, steps } = context;
  const completedReps = findSuccessAtWeight(lighterKg, earlier)?.minReps ?? 0;
  return (
    isSameWeight(stepAbove(lighterKg, steps) ?? lighterKg, last.weightKg) &&
    !last.missed &&
    last.reps >= MIN_SUGGESTED_REPS &&
    completedReps >= getRepsRequiredForStepUp(lighterKg, context)
  );
}

function suggestForNewRepTarget(context: ProgressionContext): Suggestion {
  const { last, reps, steps, exercise } = context;
  const advice = "new_rep_target";
  // Reaching the target in every set implies at least one rep in reserve.
  const capacity = { ...last, reps: last.reps + Number(last.onTarget) };
  const nextStepKg = stepAbove(last.weightKg, steps) ?? last.weightKg;
  const weightKg = Math.min(
    snapWithinTolerance(equivalentWeight(capacity, reps), steps),
    stepAbove(nextStepKg, steps) ?? nextStepKg,
  );

  if (qualifiesForProgression(context)) {
    // A lower rep target must not cancel a progression that `last` qualified for.
    const progression = suggestAfterSuccess(context);
    return weightKey(weightKg) > weightKey(progression.weightKg)
      ? { weightKg, reps, advice }
      : progression;
  }
  const weightDelta = weightKey(weightKg) - weightKey(last.weightKg);
  if (weightDelta > 0 || last.reps >= reps) return { weightKg, reps, advice };
  // If the step down is large, a few missing reps is the smaller change in load.
  const keepsWeight =
    weightDelta === 0 ||
    (getJumpAdjustment(weightKg, last.weightKg, exercise).requiredExtraReps >
      0 &&
      (reps - last.reps <= MAX_BUILD_UP_REPS ||
        hasEarnedStepUp(weightKg, context)));
  return keepsWeight
    ? suggestBuildUp(context)
    : suggestDeload(weightKg, context, advice);
}

/** The returned weight can be `last.weightKg`, which may not be one of `steps`. */
export function suggestNextLift(context: ProgressionContext): Suggestion {
  const { last, reps } = context;
  if (last.baseReps !== reps) return suggestForNewRepTarget(context);
  if (last.missed) return suggestAfterMiss(context);
  if (qualifiesForProgression(context)) return suggestAfterSuccess(context);
  if (last.onTarget && last.minReps < reps) return suggestBuildUp(context);
  return {
    weightKg: last.weightKg,
    reps: Math.min(last.minReps, last.targetReps),
    advice: "hold",
  };
}

export function suggestAfterBreak(
  context: ProgressionContext,
  retentionRatio: number,
): Suggestion {
  const { last, reps } = context;
  const weightKg = findLighterStep(
    context,
    retentionRatio * Math.min(last.weightKg, equivalentWeight(last, reps)),
  );
  return {
    weightKg,
    reps:
      weightKg < last.weightKg
        ? reps
        : clamp(Math.floor(last.reps), { min: 1, max: reps }),
    advice: "after_break",
  };
}

/** Snaps `lift` to the dial, and adjusts its reps if the weight changes by more than the tolerance. */
export function suggestNearestStep(
  lift: Lift,
  context: ProgressionContext,
): Suggestion {
  const weightKg = snapWithinTolerance(lift.weightKg, context.steps);
  const matchingReps = Math.round(getEquivalentReps(context.last, weightKg));
  let { reps } = lift;
  if (weightKg > lift.weightKg * WEIGHT_TOLERANCE_RATIO)
    reps = Math.min(reps, Math.max(MIN_SUGGESTED_REPS, matchingReps));
  else if (weightKg * WEIGHT_TOLERANCE_RATIO < lift.weightKg)
    reps = clamp(matchingReps, {
      min: context.reps,
      max: getRepsRequiredForStepUp(weightKg, context),
    });
  return { weightKg, reps, advice: "nearest_step" };
}

import type { ExerciseFacts } from "../catalog/types";
import { sumBy } from "../utils/collections";
import { jumpBetween } from "./jumps";
import { clamp, TARGET_REPS } from "./limits";
import type { Verdict } from "./outings";
import { equivalentReps, equivalentWeight } from "./totals";
import type { Advice, DialSteps, Lift } from "./types";
import {
  isSameWeight,
  snapToDial,
  stepAbove,
  stepBelow,
  weightKey,
} from "./weights";

export type Suggestion = Lift & { advice: Advice };

/** What today's workout asks of an exercise, and how that exercise has gone. */
export interface Brief {
  exercise: Pick<ExerciseFacts, "muscleGroup">;
  steps: DialSteps;
  sets: number;
  reps: number;
  last: Verdict;
  /** The outings before `last`, newest first, back to the latest break. */
  earlier: readonly Verdict[];
}

/** Of its own accord, the trainer asks for no fewer and no more reps than these. */
export const FEWEST_REPS = 5;
const MOST_REPS = 30;
/** Weights this close are about as hard. */
const CLOSE_ENOUGH = 1.05;
const REPS_BEFORE_RETRY = 4;
const LARGE_SHORTFALL_REPS = 2;
const MAX_BUILD_UP_REPS = 3;

/** The nearest step, unless that is clearly too heavy. */
function manageableStep(weightKg: number, steps: DialSteps): number {
  const nearest = snapToDial(weightKg, steps);
  return nearest > weightKg * CLOSE_ENOUGH
    ? (stepBelow(nearest, steps) ?? nearest)
    : nearest;
}

/** At least one step lighter than last time, where the dial allows. */
function lighterStep({ last, steps }: Brief, atMostKg: number): number {
  return Math.min(
    stepBelow(last.weightKg, steps) ?? last.weightKg,
    manageableStep(atMostKg, steps),
  );
}

function withinReason(wanted: number, { reps }: Brief): number {
  return Math.max(reps, Math.min(wanted, MOST_REPS));
}

function successAt(
  weightKg: number,
  verdicts: readonly Verdict[],
): Verdict | undefined {
  return verdicts.find(
    (verdict) => verdict.onTarget && isSameWeight(verdict.weightKg, weightKg),
  );
}

/** A deload must be achievable, so it repeats the reps already completed at `weightKg`. */
function suggestDeload(
  weightKg: number,
  brief: Brief,
  advice: Advice,
): Suggestion {
  const reps = successAt(weightKg, brief.earlier)?.fewestReps ?? 0;
  return { weightKg, reps: withinReason(reps, brief), advice };
}

/** The reps at this weight that earn the step above, or the most to ask at the top. */
function repsToLeave(weightKg: number, brief: Brief): number {
  const next = stepAbove(weightKg, brief.steps);
  if (next === undefined) return withinReason(MOST_REPS, brief);
  const { repsFirst } = jumpBetween(weightKg, next, brief.exercise);
  return clamp(brief.reps + repsFirst, TARGET_REPS);
}

/**
 * Returns the reps required at the current weight before `nextKg` is retried, or
 * 0 unless the latest attempt at `nextKg` was a miss far below today's target.
 */
function getRepsRequiredForRetry(nextKg: number, brief: Brief): number {
  const { last, earlier, reps } = brief;
  const attempt = earlier.find(({ weightKg }) =>
    isSameWeight(weightKg, nextKg),
  );
  if (!attempt?.missed || attempt.reps > reps - LARGE_SHORTFALL_REPS) return 0;
  const earned = successAt(
    last.weightKg,
    earlier.slice(earlier.indexOf(attempt)),
  );
  return withinReason((earned?.fewestReps ?? reps) + REPS_BEFORE_RETRY, brief);
}

function afterSuccess(brief: Brief): Suggestion {
  const { weightKg, fewestReps, nextReps } = brief.last;
  const moreReps = (upTo: number, advice: Advice): Suggestion => ({
    weightKg,
    reps: clamp(nextReps, { min: brief.reps, max: upTo }),
    advice,
  });

  const next = stepAbove(weightKg, brief.steps);
  const toLeave = repsToLeave(weightKg, brief);
  if (next === undefined) return moreReps(toLeave, "reps_at_top");
  if (fewestReps < toLeave) return moreReps(toLeave, "reps_before_jump");
  const toRetry = getRepsRequiredForRetry(next, brief);
  if (fewestReps < toRetry) return moreReps(toRetry, "reps_before_retry");

  const { repsLost } = jumpBetween(weightKg, next, brief.exercise);
  const reps = Math.max(FEWEST_REPS, fewestReps - repsLost);
  return reps < brief.reps
    ? { weightKg: next, reps, advice: "big_step_up" }
    : { weightKg: next, reps: brief.reps, advice: "step_up" };
}

function buildUp({ last, reps }: Brief): Suggestion {
  return {
    weightKg: last.weightKg,
    reps: Math.min(reps, last.nextReps),
    advice: "build_up",
  };
}

/** Returns the mean number of reps per set that were missing from `dueReps`. */
function getMeanShortfall({ repsOfSets, dueReps }: Verdict): number {
  const missingReps = sumBy(repsOfSets, (reps) => Math.max(0, dueReps - reps));
  return missingReps / repsOfSets.length;
}

function suggestAfterMiss(brief: Brief): Suggestion {
  const { last, earlier, reps, steps } = brief;
  const hold = { weightKg: last.weightKg, reps: last.dueReps };
  if (stepBelow(last.weightKg, steps) === undefined) return buildUp(brief);

  const lighter = lighterStep(brief, equivalentWeight(last, reps));
  if (last.reps < last.dueReps / 2)
    return suggestDeload(lighter, brief, "too_heavy");

  const [before] = earlier;
  if (!before?.missed || !isSameWeight(before.weightKg, last.weightKg))
    return { ...hold, advice: "hold" };
  return getMeanShortfall(last) <= getMeanShortfall(before) / 2
    ? { ...hold, advice: "closing_in" }
    : suggestDeload(lighter, brief, "step_back");
}

/** One set says too little about several. */
function hasEarnedMore({ last, sets, reps }: Brief): boolean {
  return (
    last.onTarget &&
    last.fewestReps >= reps &&
    last.repsOfSets.length >= Math.min(sets, 2)
  );
}

function suggestForNewRepTarget(brief: Brief): Suggestion {
  const { last, reps, steps, exercise } = brief;
  const advice = "new_rep_target";
  // Reaching the target in every set implies at least one rep in reserve.
  const capacity = { ...last, reps: last.reps + Number(last.onTarget) };
  const oneUp = stepAbove(last.weightKg, steps) ?? last.weightKg;
  const weightKg = Math.min(
    manageableStep(equivalentWeight(capacity, reps), steps),
    stepAbove(oneUp, steps) ?? oneUp,
  );

  if (hasEarnedMore(brief)) {
    // A lower target must not take away the progress that was earned.
    const earned = afterSuccess(brief);
    return weightKey(weightKg) > weightKey(earned.weightKg)
      ? { weightKg, reps, advice }
      : earned;
  }
  const change = weightKey(weightKg) - weightKey(last.weightKg);
  if (change > 0 || last.reps >= reps) return { weightKg, reps, advice };
  // If the step down is large, a few missing reps is the smaller change in load.
  const keepsWeight =
    change === 0 ||
    (jumpBetween(weightKg, last.weightKg, exercise).repsFirst > 0 &&
      reps - last.reps <= MAX_BUILD_UP_REPS);
  return keepsWeight ? buildUp(brief) : suggestDeload(weightKg, brief, advice);
}

/** Its weight may be last time's, and so off the dial. */
export function nextLift(brief: Brief): Suggestion {
  const { last, reps } = brief;
  if (last.baseReps !== reps) return suggestForNewRepTarget(brief);
  if (last.missed) return suggestAfterMiss(brief);
  if (hasEarnedMore(brief)) return afterSuccess(brief);
  return last.onTarget && last.fewestReps < reps
    ? buildUp(brief)
    : { weightKg: last.weightKg, reps: last.dueReps, advice: "hold" };
}

export function afterBreak(brief: Brief, share: number): Suggestion {
  const { last, reps } = brief;
  const weightKg = lighterStep(
    brief,
    share * Math.min(last.weightKg, equivalentWeight(last, reps)),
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

/** For a weight that this dial lacks. Reps make up for a clear difference. */
export function onNearestStep(lift: Lift, brief: Brief): Suggestion {
  const weightKg = manageableStep(lift.weightKg, brief.steps);
  const matching = Math.round(equivalentReps(brief.last, weightKg));
  let { reps } = lift;
  if (weightKg > lift.weightKg * CLOSE_ENOUGH)
    reps = Math.min(reps, Math.max(FEWEST_REPS, matching));
  else if (weightKg * CLOSE_ENOUGH < lift.weightKg)
    reps = clamp(matching, {
      min: brief.reps,
      max: repsToLeave(weightKg, brief),
    });
  return { weightKg, reps, advice: "nearest_step" };
}

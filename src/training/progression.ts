import type { ExerciseFacts, Level } from "../catalog/types";
import {
  hadBreakSince,
  getRetentionRatio,
  type WorkoutTimeline,
} from "./breaks";
import { getJumpAdjustment } from "./jumps";
import {
  suggestAfterBreak,
  MIN_SUGGESTED_REPS,
  suggestNextLift,
  suggestNearestStep,
  type ProgressionContext,
  type Suggestion,
} from "./nextLift";
import { evaluateOuting } from "./outings";
import { equivalentWeight } from "./totals";
import type { DialSteps, Outing, PlannedExercise, TemplateItem } from "./types";
import { isOnDial, snapToDial, stepsFor } from "./weights";

export interface Lifter extends WorkoutTimeline {
  dial: DialSteps;
  experience: Level;
}

type ProgressionFacts = Pick<
  ExerciseFacts,
  "startWeightKg" | "allowsBodyweight" | "muscleGroup"
>;

const STARTING_REPS = 10;
const STRENGTH: Record<Level, number> = {
  beginner: 1,
  intermediate: 1.5,
  advanced: 2,
};

function suggestFirstLift(
  exercise: ProgressionFacts,
  reps: number,
  steps: DialSteps,
  experience: Level,
): Suggestion {
  const weightKg = equivalentWeight(
    {
      weightKg: exercise.startWeightKg * STRENGTH[experience],
      reps: STARTING_REPS,
    },
    reps,
  );
  const { requiredExtraReps } = getJumpAdjustment(
    weightKg,
    Math.min(...steps),
    exercise,
  );
  const fewerReps = Math.max(MIN_SUGGESTED_REPS, reps - requiredExtraReps);
  return fewerReps < reps
    ? { weightKg, reps: fewerReps, advice: "heavy_start" }
    : { weightKg, reps, advice: "first_time" };
}

/** Double progression. `outings` are the exercise's latest, newest first. */
export function suggest(
  item: TemplateItem,
  exercise: ProgressionFacts,
  [latest, ...earlier]: readonly Outing[],
  lifter: Lifter,
): PlannedExercise {
  const steps = stepsFor(exercise, lifter.dial);
  const reps = item.targetReps;

  function chooseSuggestion(): Suggestion {
    const { weightKg, weightOnce } = item;
    if (weightKg !== null) {
      if (!isOnDial(weightKg, steps))
        return { weightKg, reps, advice: "nearest_to_own" };
      return { weightKg, reps, advice: weightOnce ? "planned" : "own_weight" };
    }
    if (!latest)
      return suggestFirstLift(exercise, reps, steps, lifter.experience);

    const context: ProgressionContext = {
      exercise,
      steps,
      sets: item.targetSets,
      reps,
      last: evaluateOuting(latest),
      earlier: earlier
        .filter(({ startedAt }) => !hadBreakSince(startedAt, lifter))
        .map(evaluateOuting),
    };
    const next = hadBreakSince(latest.startedAt, lifter)
      ? suggestAfterBreak(
          context,
          getRetentionRatio(latest.startedAt, lifter.now),
        )
      : suggestNextLift(context);
    return isOnDial(next.weightKg, steps)
      ? next
      : suggestNearestStep(next, context);
  }

  const suggestion = chooseSuggestion();
  return {
    exerciseId: item.exerciseId,
    targetSets: item.targetSets,
    baseReps: reps,
    targetReps: suggestion.reps,
    weightKg: snapToDial(suggestion.weightKg, steps),
    advice: suggestion.advice,
  };
}

import type { ExerciseFacts, Level } from "../catalog/types";
import { hadBreakSince, shareKept, type Attendance } from "./breaks";
import { jumpBetween } from "./jumps";
import {
  afterBreak,
  FEWEST_REPS,
  nextLift,
  onNearestStep,
  type Brief,
  type Suggestion,
} from "./nextLift";
import { judge } from "./outings";
import { equivalentWeight } from "./totals";
import type { DialSteps, Outing, PlannedExercise, TemplateItem } from "./types";
import { isOnDial, snapToDial, stepsFor } from "./weights";

export interface Lifter extends Attendance {
  dial: DialSteps;
  experience: Level;
}

type Facts = Pick<
  ExerciseFacts,
  "startWeightKg" | "allowsBodyweight" | "muscleGroup"
>;

const STARTING_REPS = 10;
const STRENGTH: Record<Level, number> = {
  beginner: 1,
  intermediate: 1.5,
  advanced: 2,
};

function firstTime(
  exercise: Facts,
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
  const { repsFirst } = jumpBetween(weightKg, Math.min(...steps), exercise);
  const fewerReps = Math.max(FEWEST_REPS, reps - repsFirst);
  return fewerReps < reps
    ? { weightKg, reps: fewerReps, advice: "heavy_start" }
    : { weightKg, reps, advice: "first_time" };
}

/** Double progression. `outings` are the exercise's latest, newest first. */
export function suggest(
  item: TemplateItem,
  exercise: Facts,
  [latest, ...earlier]: readonly Outing[],
  lifter: Lifter,
): PlannedExercise {
  const steps = stepsFor(exercise, lifter.dial);
  const reps = item.targetReps;

  function choose(): Suggestion {
    const { weightKg, weightOnce } = item;
    if (weightKg !== null) {
      if (!isOnDial(weightKg, steps))
        return { weightKg, reps, advice: "nearest_to_own" };
      return { weightKg, reps, advice: weightOnce ? "planned" : "own_weight" };
    }
    if (!latest) return firstTime(exercise, reps, steps, lifter.experience);

    const brief: Brief = {
      exercise,
      steps,
      sets: item.targetSets,
      reps,
      last: judge(latest),
      earlier: earlier
        .filter(({ startedAt }) => !hadBreakSince(startedAt, lifter))
        .map(judge),
    };
    const next = hadBreakSince(latest.startedAt, lifter)
      ? afterBreak(brief, shareKept(latest.startedAt, lifter.now))
      : nextLift(brief);
    return isOnDial(next.weightKg, steps) ? next : onNearestStep(next, brief);
  }

  const suggestion = choose();
  return {
    exerciseId: item.exerciseId,
    targetSets: item.targetSets,
    baseReps: reps,
    targetReps: suggestion.reps,
    weightKg: snapToDial(suggestion.weightKg, steps),
    advice: suggestion.advice,
  };
}

import type { ExerciseFacts, Level } from "../catalog/types";
import { DAY } from "./dates";
import { clamp, TARGET_REPS } from "./limits";
import { judge, type Verdict } from "./outings";
import { equivalentWeight } from "./totals";
import type {
  Advice,
  DialSteps,
  Instant,
  Lift,
  Outing,
  PlannedExercise,
  TemplateItem,
} from "./types";
import {
  isSameWeight,
  snapToDial,
  stepAbove,
  stepBelow,
  stepsFor,
} from "./weights";

export interface Lifter {
  dial: DialSteps;
  experience: Level;
  /** When each workout of the last `EXERCISE_BREAK` began, oldest first. */
  recentWorkouts: readonly Instant[];
  now: Instant;
}

type Suggestion = Lift & { advice: Advice };

/** This long without any training is a break. */
const TRAINING_BREAK = 21 * DAY;
/** So is this long without the exercise, whatever else was trained. */
export const EXERCISE_BREAK = 84 * DAY;

const STARTING_REPS = 10;
const STRENGTH: Record<Level, number> = {
  beginner: 1,
  intermediate: 1.5,
  advanced: 2,
};
const REPS_ADDED_AT_ONCE = 2;
const MOST_REPS_AT_TOP = 30;

/** The reps beyond the target that make the next step manageable. */
function repsToEarn(fromKg: number, toKg: number): number {
  const rise = toKg / fromKg;
  if (rise <= 1.26) return 0;
  if (rise <= 1.34) return 2;
  return rise <= 1.51 ? 4 : 6;
}

function hadBreakSince(
  since: Instant,
  { recentWorkouts, now }: Lifter,
): boolean {
  const times = [...recentWorkouts.filter((time) => time > since), now];
  return (
    now - since > EXERCISE_BREAK ||
    times.some(
      (time, index) => time - (times[index - 1] ?? since) > TRAINING_BREAK,
    )
  );
}

function afterSuccess(last: Lift, reps: number, steps: DialSteps): Suggestion {
  const { weightKg } = last;
  const moreReps = last.reps + REPS_ADDED_AT_ONCE;
  const next = stepAbove(weightKg, steps);
  if (next === undefined) {
    const most = Math.max(reps, MOST_REPS_AT_TOP);
    return { weightKg, reps: Math.min(moreReps, most), advice: "reps_at_top" };
  }
  const needed = clamp(reps + repsToEarn(weightKg, next), TARGET_REPS);
  return last.reps >= needed
    ? { weightKg: next, reps, advice: "step_up" }
    : {
        weightKg,
        reps: Math.min(moreReps, needed),
        advice: "reps_before_jump",
      };
}

function forNewRepTarget(
  last: Verdict,
  reps: number,
  steps: DialSteps,
): Suggestion {
  // Whoever finished every set had a rep to spare.
  const capacity = { ...last, reps: last.reps + (last.onTarget ? 1 : 0) };
  const weightKg = snapToDial(equivalentWeight(capacity, reps), steps);
  if (last.onTarget && last.reps >= reps) {
    // A lower target must not take away the progress that was earned.
    const earned = afterSuccess(last, reps, steps);
    if (snapToDial(earned.weightKg, steps) >= weightKg) return earned;
  }
  return { weightKg, reps, advice: "new_rep_target" };
}

function fromHistory(
  [latest, earlier]: readonly [Outing, Outing | undefined],
  reps: number,
  steps: DialSteps,
  lifter: Lifter,
): Suggestion {
  const last = judge(latest);
  const hold: Suggestion = { weightKg: last.weightKg, reps, advice: "hold" };
  const retargeted =
    last.baseReps === reps ? null : forNewRepTarget(last, reps, steps);

  function stepBack(advice: Advice): Suggestion {
    const lighter = stepBelow(last.weightKg, steps);
    if (lighter === undefined) return hold;
    return {
      weightKg: Math.min(lighter, retargeted?.weightKg ?? lighter),
      reps,
      advice,
    };
  }

  if (hadBreakSince(latest.startedAt, lifter)) return stepBack("after_break");
  if (retargeted) return retargeted;
  if (last.onTarget) return afterSuccess(last, reps, steps);
  if (!last.missed) {
    // Reps that the trainer had added are still the aim.
    return { ...hold, reps: latest.targets?.targetReps ?? reps };
  }
  const before = earlier && judge(earlier);
  return before?.missed && isSameWeight(before.weightKg, last.weightKg)
    ? stepBack("step_back")
    : hold;
}

/** Double progression. `outings` are the exercise's latest, newest first. */
export function suggest(
  item: TemplateItem,
  exercise: Pick<ExerciseFacts, "startWeightKg" | "allowsBodyweight">,
  [latest, earlier]: readonly Outing[],
  lifter: Lifter,
): PlannedExercise {
  const steps = stepsFor(exercise, lifter.dial);
  const reps = item.targetReps;

  function choose(): Suggestion {
    if (item.weightKg !== null) {
      const advice = item.weightOnce ? "planned" : "own_weight";
      return { weightKg: item.weightKg, reps, advice };
    }
    if (latest) return fromHistory([latest, earlier], reps, steps, lifter);
    const start = {
      weightKg: exercise.startWeightKg * STRENGTH[lifter.experience],
      reps: STARTING_REPS,
    };
    return {
      weightKg: equivalentWeight(start, reps),
      reps,
      advice: "first_time",
    };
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

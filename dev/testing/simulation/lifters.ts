import type { ExerciseFacts, Level } from "../../../src/catalog/types";
import type { Lift, PlannedExercise } from "../../../src/training/types";

export interface SimulatedLifter {
  experience: Level;
  /** Returns the ten-rep maximum as a multiple of an exercise's `startWeightKg`. */
  getStrength(elapsedWeeks: number): number;
}

export const SIMULATED_LIFTERS = {
  beginner: {
    experience: "beginner",
    getStrength: (elapsedWeeks) => 1.3 + 0.1 * elapsedWeeks,
  },
  steady: {
    experience: "intermediate",
    getStrength: (elapsedWeeks) => 1.9 + 0.08 * elapsedWeeks,
  },
  stalling: {
    experience: "intermediate",
    getStrength: (elapsedWeeks) => 1.8 + 0.08 * Math.min(elapsedWeeks, 1),
  },
} satisfies Record<string, SimulatedLifter>;

const REPS_LOST_PER_SET = 0.6;
/** 10% more load costs about three reps of ten. The trainer assumes a different curve, Epley's. */
const LOAD_EXPONENT = 3.5;

/** Returns the body mass that moves with the dumbbell. */
function getBodyLoadKg({ muscleGroup }: ExerciseFacts): number {
  if (muscleGroup === "legs") return 15;
  return muscleGroup === "core" ? 8 : 2;
}

/** Each set stops at `targetReps` or at failure, whichever comes first. */
export function simulateSets(
  exercise: ExerciseFacts,
  { weightKg, targetSets, targetReps }: PlannedExercise,
  strength: number,
): Lift[] {
  const bodyLoadKg = getBodyLoadKg(exercise);
  const tenRepMaxKg =
    exercise.startWeightKg * strength + bodyLoadKg * (0.8 + strength / 5);
  const maxReps = 10 * (tenRepMaxKg / (weightKg + bodyLoadKg)) ** LOAD_EXPONENT;
  return Array.from({ length: targetSets }, (_, setIndex) => {
    const repsToFailure = Math.round(maxReps - setIndex * REPS_LOST_PER_SET);
    return { weightKg, reps: Math.min(targetReps, Math.max(1, repsToFailure)) };
  });
}

import type { ExerciseMetadata, Level } from "../../../src/catalog/types";
import type { Effort } from "../../../src/training/progression/effort";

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
function getBodyLoadKg({ muscleGroup }: ExerciseMetadata): number {
  if (muscleGroup === "legs") return 15;
  return muscleGroup === "core" ? 8 : 2;
}

function getTenRepMaxLoadKg(
  exercise: ExerciseMetadata,
  strength: number,
): number {
  return (
    exercise.startWeightKg * strength +
    getBodyLoadKg(exercise) * (0.8 + strength / 5)
  );
}

export function getRepsToFailure(
  exercise: ExerciseMetadata,
  strength: number,
  weightKg: number,
  setIndex: number,
): number {
  const loadRatio =
    getTenRepMaxLoadKg(exercise, strength) /
    (weightKg + getBodyLoadKg(exercise));
  const reps = 10 * loadRatio ** LOAD_EXPONENT - setIndex * REPS_LOST_PER_SET;
  return Math.max(1, Math.round(reps));
}

/** Returns the weight at which a first set of ten leaves two reps in reserve. */
export function getIdealWeightKg(
  exercise: ExerciseMetadata,
  strength: number,
): number {
  return (
    getTenRepMaxLoadKg(exercise, strength) * (10 / 12) ** (1 / LOAD_EXPONENT) -
    getBodyLoadKg(exercise)
  );
}

export function rateEffort(repsInReserve: number): Effort {
  if (repsInReserve >= 4) return "easy";
  return repsInReserve >= 1 ? "right" : "hard";
}

import type {
  ExerciseMetadata,
  Metric,
  MuscleGroup,
} from "../../catalog/types";
import { getWeightSteps } from "../equipment/loads";
import {
  isOnDial,
  snapToDial,
  getStepAbove,
  getStepBelow,
} from "../equipment/weights";
import { EPLEY_REPS } from "../history/totals";
import { getAmount, getMeasure } from "../measures";
import type { DialSteps, SetResult } from "../types";
import type { Lifter, SetLoad } from "./types";

/** The smallest change of a target. Five seconds of a hold count as one rep. */
export const INCREMENT: Record<Metric, number> = { reps: 1, duration: 5 };

/** An amount is rounded down, unless it is this close to the next increment. */
const ROUNDING_MARGIN = 0.2;
const BODY_KG = 75;
/** The body mass that moves with the weight, and so is part of the load. */
const MOVING_BODY_KG: Partial<Record<MuscleGroup, number>> = {
  legs: 15,
  core: 6,
};
const ARM_KG = 1.5;
/** Keeps the load positive where the assistance approaches `BODY_KG`. */
const MIN_ASSISTED_LOAD_KG = 15;

/** Converts between an exercise's weights, targets and difficulty. */
export interface LoadScale {
  steps: DialSteps;
  increment: number;
  /** The load at a weight of 0. */
  baseKg: number;
  /** -1 where the weight is assistance. */
  direction: 1 | -1;
}

export function getDirection({
  loadType,
}: Pick<ExerciseMetadata, "loadType">): LoadScale["direction"] {
  return loadType === "assisted" ? -1 : 1;
}

export type LoadedExercise = Pick<ExerciseMetadata, "loadType" | "muscleGroup">;

function getBaseKg(exercise: LoadedExercise, weightKg: number): number {
  if (exercise.loadType === "assisted")
    return Math.max(BODY_KG, weightKg + MIN_ASSISTED_LOAD_KG);
  return exercise.loadType === "bodyweight"
    ? BODY_KG
    : (MOVING_BODY_KG[exercise.muscleGroup] ?? ARM_KG);
}

/** Off the dial, the steps are `weightsKg` and the plate increments around the heaviest of them. */
function getSteps(
  exercise: ExerciseMetadata,
  weightsKg: readonly number[],
  { dial, units }: Pick<Lifter, "dial" | "units">,
): DialSteps {
  const maxKg = Math.max(...weightsKg);
  const steps = getWeightSteps(maxKg, exercise, dial, units);
  if (exercise.loadType === "dumbbell") return steps;
  // Only the user knows whether they have any means of adding weight.
  if (maxKg === 0 && exercise.loadType !== "assisted") return [0];
  const otherWeightsKg = weightsKg.filter((kg) => !isOnDial(kg, steps));
  return [...steps, ...new Set(otherWeightsKg)].sort((a, b) => a - b);
}

/** `weightsKg` are weights that the exercise was lifted or planned with. */
export function createLoadScale(
  exercise: ExerciseMetadata,
  metric: Metric,
  weightsKg: readonly number[],
  lifter: Pick<Lifter, "dial" | "units">,
): LoadScale {
  return {
    steps: getSteps(exercise, weightsKg, lifter),
    increment: INCREMENT[metric],
    baseKg: getBaseKg(exercise, Math.max(...weightsKg)),
    direction: getDirection(exercise),
  };
}

export function getLoadKg(weightKg: number, scale: LoadScale): number {
  return scale.baseKg + scale.direction * weightKg;
}

function getWeightKg(loadKg: number, scale: LoadScale): number {
  return scale.direction * (loadKg - scale.baseKg);
}

/** Returns the one-rep load that `set` is equivalent to. */
export function getStrength(set: SetLoad, scale: LoadScale): number {
  const reps = set.amount / scale.increment;
  return getLoadKg(set.weightKg, scale) * (1 + reps / EPLEY_REPS);
}

/** `getStrength` of a logged set, which depends on no dial. */
export function getSetStrength(
  set: SetResult,
  exercise: LoadedExercise,
): number {
  const measure = getMeasure(set);
  return getStrength(
    { amount: getAmount(measure), weightKg: set.weightKg },
    {
      steps: [],
      increment: INCREMENT[measure.metric],
      baseKg: getBaseKg(exercise, set.weightKg),
      direction: getDirection(exercise),
    },
  );
}

/** Returns the whole increments that `strength` allows at `weightKg`, which may be none or fewer. */
export function getAmountAt(
  strength: number,
  weightKg: number,
  scale: LoadScale,
): number {
  const reps = EPLEY_REPS * (strength / getLoadKg(weightKg, scale) - 1);
  return Math.floor(reps + ROUNDING_MARGIN) * scale.increment;
}

export function estimateLoad(
  strength: number,
  amount: number,
  scale: LoadScale,
): number {
  return strength / (1 + amount / scale.increment / EPLEY_REPS);
}

export function findNearestStep(loadKg: number, scale: LoadScale): number {
  return snapToDial(getWeightKg(loadKg, scale), scale.steps);
}

/** Returns the hardest step within `loadKg`, or else the easiest. */
export function findStepWithin(loadKg: number, scale: LoadScale): number {
  const nearestKg = findNearestStep(loadKg, scale);
  return getLoadKg(nearestKg, scale) > loadKg + 1e-6
    ? (findEasierStep(nearestKg, scale) ?? nearestKg)
    : nearestKg;
}

export function findHarderStep(
  weightKg: number,
  { steps, direction }: LoadScale,
): number | undefined {
  return (direction === 1 ? getStepAbove : getStepBelow)(weightKg, steps);
}

export function findEasierStep(
  weightKg: number,
  { steps, direction }: LoadScale,
): number | undefined {
  return (direction === 1 ? getStepBelow : getStepAbove)(weightKg, steps);
}

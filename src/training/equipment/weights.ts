import type { ExerciseMetadata, Units } from "../../catalog/types";
import type { DialSteps } from "../types";

const KG_PER_LB = 0.45359237;
const KEYS_PER_LB = 20;
/** Absorbs the noise of converting units, so that a tie stays a tie. */
const TIE_KG = 1e-9;

export function toKg(weight: number, units: Units): number {
  return units === "kg" ? weight : weight * KG_PER_LB;
}

export function fromKg(weightKg: number, units: Units): number {
  return units === "kg" ? weightKg : weightKg / KG_PER_LB;
}

/** Weights are compared and grouped by this integer: the nearest 0.05 lb. */
export function toWeightKey(weightKg: number): number {
  return Math.round(fromKg(weightKg, "lb") * KEYS_PER_LB);
}

/** The weight that one unit of `toWeightKey` stands for. */
export const KG_PER_WEIGHT_KEY = toKg(1 / KEYS_PER_LB, "lb");

export function isSameWeight(aKg: number, bKg: number): boolean {
  return toWeightKey(aKg) === toWeightKey(bKg);
}

/** The dial's steps, and 0 for an exercise that can be done unloaded. */
export function getExerciseSteps(
  exercise: Pick<ExerciseMetadata, "allowsBodyweight">,
  dial: DialSteps,
): DialSteps {
  return exercise.allowsBodyweight ? [0, ...dial] : dial;
}

export function isOnDial(weightKg: number, steps: DialSteps): boolean {
  return steps.some((step) => isSameWeight(step, weightKg));
}

/** The nearest step. A tie takes the lighter one. */
export function snapToDial(weightKg: number, steps: DialSteps): number {
  const reachable = Math.min(weightKg, Math.max(...steps));
  return steps.reduce((nearest, step) =>
    Math.abs(step - reachable) < Math.abs(nearest - reachable) - TIE_KG
      ? step
      : nearest,
  );
}

/** The first step above the weight, or undefined at the top of the dial. */
export function getStepAbove(
  weightKg: number,
  steps: DialSteps,
): number | undefined {
  return steps.find((step) => toWeightKey(step) > toWeightKey(weightKg));
}

export function getStepBelow(
  weightKg: number,
  steps: DialSteps,
): number | undefined {
  return steps.findLast((step) => toWeightKey(step) < toWeightKey(weightKg));
}

import type { MuscleGroup, Units } from "../../catalog/types";
import { getWeightSteps, type ExerciseLoad } from "../equipment/loads";
import type { DialSteps } from "../types";
import { getStepBelow } from "../equipment/weights";

const HEAVIEST_SHARE = 0.6;

export const WARM_UP_AREA = {
  chest: "upper",
  back: "upper",
  shoulders: "upper",
  biceps: "upper",
  triceps: "upper",
  legs: "lower",
  core: "lower",
  full_body: "whole",
} as const satisfies Record<MuscleGroup, string>;

/** About half the working weight. Undefined where no step is that light. */
export function getWarmUpWeight(
  workingKg: number,
  exercise: ExerciseLoad,
  dial: DialSteps,
  units: Units,
): number | undefined {
  const steps = getWeightSteps(workingKg, exercise, dial, units);
  return getStepBelow(
    workingKg * HEAVIEST_SHARE,
    steps.filter((step) => step > 0),
  );
}

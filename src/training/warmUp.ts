import type { MuscleGroup, Units } from "../catalog/types";
import { exceedsDial, getPlateSteps } from "./freeWeights";
import type { DialSteps } from "./types";
import { stepBelow } from "./weights";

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

/** About half the working weight. Undefined where the dial does not go that light. */
export function warmUpWeight(
  workingKg: number,
  dial: DialSteps,
  units: Units,
): number | undefined {
  const steps = exceedsDial(workingKg, dial)
    ? getPlateSteps(workingKg, units)
    : dial;
  return stepBelow(workingKg * HEAVIEST_SHARE, steps);
}

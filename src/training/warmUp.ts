import type { MuscleGroup } from "../catalog/types";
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
): number | undefined {
  return stepBelow(workingKg * HEAVIEST_SHARE, dial);
}

import type { Units } from "../../catalog/types";
import { readTypedNumber } from "../typedNumber";
import { roundStep, STEP_COUNT, STEP_WEIGHT } from "./customDial";

export const ADD_ON_COUNTS = [1, 2, 3, 4];
/** In either unit. Anything lighter would make steps that count as one weight. */
const MIN_ADD_ON = 0.1;

/** The builder's fields, as typed. */
export interface DialRangeInput {
  from: string;
  to: string;
  by: string;
  /** Empty where the dumbbell takes no add-on weights. */
  addOn: string;
  addOnCount: number;
}

export type DialRangeError =
  "unreadable" | "outOfRange" | "notAscending" | "tooMany" | "addOn";

/** `to` is always a step, even where `by` does not land on it. Add-ons go on top of every step. */
export function buildDialSteps(
  input: DialRangeInput,
  units: Units,
): number[] | DialRangeError {
  const [from, to, by] = [input.from, input.to, input.by].map(readTypedNumber);
  if (!from || !to || !by) return "unreadable";
  if (to <= from) return "notAscending";

  const addOnCount = input.addOn.trim() === "" ? 0 : input.addOnCount;
  const addOn = readTypedNumber(input.addOn) ?? 0;
  if (addOnCount > 0 && addOn < MIN_ADD_ON) return "addOn";

  const { min, max } = STEP_WEIGHT[units];
  if (Math.min(from, by) < min || to + addOn * addOnCount > max)
    return "outOfRange";

  const baseSteps = Array.from(
    { length: Math.ceil((to - from) / by) + 1 },
    (_, index) => Math.min(from + index * by, to),
  );
  const steps = new Set(
    baseSteps.flatMap((step) =>
      Array.from({ length: addOnCount + 1 }, (_, count) =>
        roundStep(step + count * addOn),
      ),
    ),
  );
  return steps.size > STEP_COUNT.max
    ? "tooMany"
    : [...steps].sort((a, b) => a - b);
}

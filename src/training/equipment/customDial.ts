import { getDialEditions, getStandardSteps } from "../../catalog/dials";
import type { DumbbellModel, Units } from "../../catalog/types";
import { clamp, type Range } from "../limits";
import { readTypedNumber } from "../typedNumber";
import { fromKg, isSameWeight, toKg } from "./weights";

// Here a step is the number printed on the dial, in the user's units.

export const STEP_COUNT: Range = { min: 2, max: 100 };
export const STEP_WEIGHT: Record<Units, Range> = {
  kg: { min: 0.5, max: 100 },
  lb: { min: 1, max: 220 },
};

export type StepErrorCode = "unreadable" | "outOfRange" | "tooMany";

/**
 * Adds one typed weight, or several set apart by spaces or semicolons.
 * A weight that is on the dial already stays there once.
 */
export function addTypedSteps(
  steps: readonly number[],
  text: string,
  units: Units,
): number[] | StepErrorCode {
  const { min, max } = STEP_WEIGHT[units];
  const result = [...steps];
  for (const word of text.split(/,?[\s;]+/).filter(Boolean)) {
    const typed = readTypedNumber(word);
    if (typed === null) return "unreadable";
    if (typed < min || typed > max) return "outOfRange";
    const step = roundStep(typed);
    if (
      !result.some((other) =>
        isSameWeight(toKg(other, units), toKg(step, units)),
      )
    )
      result.push(step);
    if (result.length > STEP_COUNT.max) return "tooMany";
  }
  return result.sort((a, b) => a - b);
}

export function roundStep(step: number): number {
  return Number(step.toFixed(2));
}

export function areSameSteps(
  a: readonly number[],
  b: readonly number[],
): boolean {
  return a.length === b.length && a.every((step, index) => step === b[index]);
}

/** Returns the same weights as steps in `toUnits`. */
export function convertSteps(
  steps: readonly number[],
  fromUnits: Units,
  toUnits: Units,
): number[] {
  const converted = steps.map((step) =>
    clamp(
      roundStep(fromKg(toKg(step, fromUnits), toUnits)),
      STEP_WEIGHT[toUnits],
    ),
  );
  return [...new Set(converted)];
}

/** False for steps that the user entered or built. */
export function isCatalogDial(
  steps: readonly number[],
  model: DumbbellModel,
  units: Units,
): boolean {
  return (
    areSameSteps(steps, getStandardSteps(model, units)) ||
    getDialEditions(model, units).some((edition) =>
      areSameSteps(steps, edition.steps),
    )
  );
}

/** Evenly spaced steps. A lone step runs from itself to itself. */
export interface StepRun {
  from: number;
  to: number;
  by: number;
}

const SHORTEST_RUN = 4;

export function getStepRuns(steps: readonly number[]): StepRun[] {
  const [from, second] = steps;
  if (from === undefined) return [];
  const by = roundStep((second ?? from) - from);
  const firstOff = steps.findIndex(
    (step, index) => step !== roundStep(from + index * by),
  );
  const even = firstOff === -1 ? steps.length : firstOff;
  const length = even < SHORTEST_RUN ? 1 : even;
  return [
    { from, to: steps[length - 1] ?? from, by },
    ...getStepRuns(steps.slice(length)),
  ];
}

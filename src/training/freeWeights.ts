import type { Units } from "../catalog/types";
import { WEIGHT_KG } from "./limits";
import type { DialSteps } from "./types";
import { toKg, weightKey } from "./weights";

const PLATE_INCREMENT: Record<Units, number> = { kg: 2.5, lb: 5 };
/** The largest increase that the trainer suggests. */
const MAX_STEPS_UP = 2;

/** Whether `weightKg` is heavier than every step of `dial`, as an imported barbell set is. */
export function exceedsDial(weightKg: number, dial: DialSteps): boolean {
  return weightKey(weightKg) > weightKey(Math.max(...dial));
}

/** Returns 0, then the weights whole plate increments from `weightKg`, up to `MAX_STEPS_UP` above it. */
export function getPlateSteps(weightKg: number, units: Units): DialSteps {
  const incrementKg = toKg(PLATE_INCREMENT[units], units);
  const lighterCount = Math.floor(weightKg / incrementKg);
  const steps = Array.from(
    { length: lighterCount + 1 + MAX_STEPS_UP },
    (_, index) => weightKg + (index - lighterCount) * incrementKg,
  );
  return [
    0,
    ...steps.filter((step) => weightKey(step) > 0 && step <= WEIGHT_KG.max),
  ];
}

import type { Units } from "../catalog/types";
import type { DialSteps, Lift } from "./types";
import { toKg, weightKey } from "./weights";

const PLATE_INCREMENT: Record<Units, number> = { kg: 2.5, lb: 5 };

/** Whether any of `sets` is heavier than the top step of `dial`, as imported barbell sets are. */
export function exceedsDial(sets: readonly Lift[], dial: DialSteps): boolean {
  const topKey = weightKey(Math.max(...dial));
  return sets.some(({ weightKg }) => weightKey(weightKg) > topKey);
}

/** One plate increment below and above `weightKg`, in kilograms and never negative. */
export function getPlateSteps(weightKg: number, units: Units): DialSteps {
  const incrementKg = toKg(PLATE_INCREMENT[units], units);
  return [Math.max(0, weightKg - incrementKg), weightKg + incrementKg];
}

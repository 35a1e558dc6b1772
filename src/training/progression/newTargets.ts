import { clamp } from "../limits";
import type { TemplateSet } from "../types";
import { fitSetsToStrength } from "./baseline";
import { limitScale } from "./findWeight";
import {
  findEasierStep,
  findHarderStep,
  findNearestStep,
  getAmountAt,
  getLoadKg,
  getStrength,
  type LoadScale,
} from "./loadScale";
import { getRangeTop } from "./targets";
import type { SetLoad, WorkingSet } from "./types";

/**
 * Plans targets other than those of `lastSets`. An estimate from other reps is
 * uncertain, so the weight rises by at most two steps, or what `limitScale` allows.
 * Unless `allowsLargeStep`, it rises only where the reps stay in their range.
 */
export function fitSetsToNewTargets(
  strength: number,
  lastSets: readonly SetLoad[],
  templateSets: readonly TemplateSet[],
  scale: LoadScale,
  { allowsLargeStep }: { allowsLargeStep: boolean },
): WorkingSet[] {
  const lastKg = findNearestStep(
    Math.max(...lastSets.map((set) => getLoadKg(set.weightKg, scale))),
    scale,
  );
  const isHarder = (weightKg: number): boolean =>
    getLoadKg(weightKg, scale) > getLoadKg(lastKg, scale);
  const allowedSteps = [
    ...limitScale(lastKg, scale).steps,
    findHarderStep(findHarderStep(lastKg, scale) ?? lastKg, scale),
  ];
  const steps = scale.steps.filter(
    (step) => !isHarder(step) || allowedSteps.includes(step),
  );

  return fitSetsToStrength(strength, templateSets, { ...scale, steps }).map(
    (set) => {
      const limits = { min: set.range.min, max: getRangeTop(set.range) };
      const easierKg = findEasierStep(set.weightKg, scale) ?? set.weightKg;
      const amount = getAmountAt(getStrength(set, scale), easierKg, scale);
      if (!isHarder(set.weightKg)) {
        const reachesRange =
          set.amount < limits.min && clamp(amount, limits) === amount;
        return reachesRange ? { ...set, weightKg: easierKg, amount } : set;
      }
      // Only a single step up may be paid for with a target below the range.
      if (set.amount >= limits.min || (allowsLargeStep && !isHarder(easierKg)))
        return { ...set, amount: Math.min(set.amount, limits.max) };
      return { ...set, weightKg: easierKg, amount: clamp(amount, limits) };
    },
  );
}

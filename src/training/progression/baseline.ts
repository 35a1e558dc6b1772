import { sumBy } from "../../utils/collections";
import { isSameWeight, toWeightKey } from "../equipment/weights";
import { isFailedAttempt } from "../history/totals";
import { clamp } from "../limits";
import { getAmount } from "../measures";
import type { ExerciseSession, SessionSet, TemplateSet } from "../types";
import { getEffort } from "./effort";
import { getWorkingLoad, toSetLoad } from "./exerciseSessions";
import {
  getAmountAt,
  getLoadKg,
  getStrength,
  type LoadScale,
} from "./loadScale";
import { isFindingWeight } from "./reasonCodes";
import { findStepForAmount, getRangeTop, getTargetLimits } from "./targets";
import type { SetLoad, WorkingSet } from "./types";

function hasMixedWeights(
  sets: readonly Pick<TemplateSet, "weightKg">[],
): boolean {
  const keys = sets.flatMap(({ weightKg }) =>
    weightKg === null ? [] : [toWeightKey(weightKg)],
  );
  return new Set(keys).size > 1;
}

function isAtPlannedWeight({ planned, weightKg }: SessionSet): boolean {
  return planned !== null && isSameWeight(planned.weightKg, weightKg);
}

/** Returns the sets of `session` without failed attempts, and without the trials that led to a first weight. */
export function getRepresentativeSets(session: ExerciseSession): SetLoad[] {
  const sets = session.sets.map(toSetLoad).filter((set) => set.amount > 0);
  const [firstSet] = session.sets;
  if (!firstSet || !isFindingWeight(session.reasonCode)) return sets;
  const firstEffort = getEffort(firstSet.rpe);
  if (firstEffort === "easy" || firstEffort === "hard") return sets.slice(-1);
  // A lifter who chose even the first weight also chose the shape.
  if (!isAtPlannedWeight(firstSet)) return sets;
  const finalKg = sets.at(-1)?.weightKg ?? 0;
  return sets.filter((set) => isSameWeight(set.weightKg, finalKg));
}

/** Returns the working weight of `session` with its mean amount, which is 0 if every attempt failed. */
export function getSessionLoad(
  session: ExerciseSession,
  scale: Pick<LoadScale, "direction">,
): SetLoad {
  const sets = getRepresentativeSets(session);
  return getWorkingLoad(
    sets.length > 0 ? sets : session.sets.map(toSetLoad),
    scale,
  );
}

/** Returns the mean decrease between consecutive sets at one weight, in whole increments. */
export function getUsualDrop(
  sessions: readonly ExerciseSession[],
  { increment }: LoadScale,
): number {
  const drops = sessions.map(getRepresentativeSets).flatMap((sets) =>
    sets.flatMap((set, index) => {
      const previous = sets[index - 1];
      return previous && isSameWeight(previous.weightKg, set.weightKg)
        ? [previous.amount - set.amount]
        : [];
    }),
  );
  if (drops.length === 0) return 0;
  const meanDrop = sumBy(drops, (drop) => drop) / drops.length;
  return Math.max(0, Math.round(meanDrop / increment) * increment);
}

/** True while the reps are rebuilt after a large step, which other targets should not undo. */
function isPlannedBelowRange({ planned }: SessionSet): boolean {
  return planned !== null && getAmount(planned.target) < planned.range.min;
}

/** Whether `session` trained the ranges and the shape that `templateSets` ask for. */
export function matchesTemplate(
  session: ExerciseSession,
  templateSets: readonly TemplateSet[],
): boolean {
  if (
    hasMixedWeights(templateSets) &&
    !hasMixedWeights(getRepresentativeSets(session))
  )
    return false;
  return templateSets.every(({ range }, index) => {
    const set = session.sets[index];
    if (!set || (!set.planned && isFailedAttempt(set))) return true;
    const { amount } = toSetLoad(set);
    const { min, max } = set.planned?.range ?? {};
    const hasSameRange = min === range.min && max === range.max;
    const limits =
      set.planned && !isPlannedBelowRange(set)
        ? { min: range.min, max: getRangeTop(range) - 1 }
        : getTargetLimits(range);
    return hasSameRange || clamp(amount, limits) === amount;
  });
}

/** Lays `lastSets` over `templateSets`. Each additional set loses `usualDrop`. */
export function alignSets(
  lastSets: readonly SetLoad[],
  templateSets: readonly TemplateSet[],
  usualDrop: number,
  scale: LoadScale,
): WorkingSet[] {
  const loads = lastSets.map((set) => getLoadKg(set.weightKg, scale));
  // With fewer sets today, the hardest one stays.
  const offset = Math.max(
    0,
    loads.indexOf(Math.max(...loads)) + 1 - templateSets.length,
  );
  return templateSets.flatMap(({ range }, index) => {
    const sourceIndex = Math.min(index + offset, lastSets.length - 1);
    const source = lastSets[sourceIndex];
    if (!source) return [];
    const amount = Math.max(
      source.amount - (index + offset - sourceIndex) * usualDrop,
      Math.min(source.amount, getTargetLimits(range).min),
    );
    const incrementCount = Math.max(1, Math.floor(amount / scale.increment));
    return [{ ...source, range, amount: incrementCount * scale.increment }];
  });
}

/** Plans `templateSets` so that the hardest one takes `strength`. Their weights, if any, give the proportions. */
export function fitSetsToStrength(
  strength: number,
  templateSets: readonly TemplateSet[],
  scale: LoadScale,
): WorkingSet[] {
  const templateStrengths = templateSets.map(({ range, weightKg }) =>
    weightKg === null ? 0 : getStrength({ amount: range.min, weightKg }, scale),
  );
  const maxTemplateStrength = Math.max(...templateStrengths);
  return templateSets.map(({ range }, index) => {
    const templateStrength = templateStrengths[index];
    const setStrength = templateStrength
      ? (strength * templateStrength) / maxTemplateStrength
      : strength;
    const weightKg = findStepForAmount(setStrength, range.min, range, scale);
    const amount = getAmountAt(setStrength, weightKg, scale);
    return { range, weightKg, amount: clamp(amount, getTargetLimits(range)) };
  });
}

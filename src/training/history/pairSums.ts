import type { Exercise } from "../../catalog/types";
import { namesTwoDumbbells } from "../equipment/namedEquipment";
import { toWeightKey } from "../equipment/weights";
import type { DialSteps, SetResult } from "../types";

/** An imported set whose weight may be one dumbbell's or the sum of two. */
export interface UncheckedLift extends SetResult {
  exerciseId: string;
  tracker: string;
  /** The exercise's name in the file, in lower case. */
  nameKey: string;
  /** How many exercises from the same tracker the user has called a sum. */
  halvedLiftCount: number;
}

/** These always write one dumbbell's weight. */
const PER_DUMBBELL_TRACKERS: readonly string[] = ["Detent", "Fitbod"];
const PER_DUMBBELL_NAME = /\b(each|per) (side|hand|arm)\b/i;

/** From these multiples of a beginner's weight, a lift may be a sum. */
const MIN_RATIO = 3.5;
const MIN_RATIO_WHERE_SUMS_ARE_USUAL = 2;
/** Stands in for the beginner's weight of an exercise that starts unloaded. */
const DEFAULT_START_KG = 5;

/** True if `tracker`, or the exercise's `name` in its file, says that weights are one dumbbell's. */
export function isLoggedPerDumbbell(tracker: string, name: string): boolean {
  return (
    PER_DUMBBELL_TRACKERS.includes(tracker) || PER_DUMBBELL_NAME.test(name)
  );
}

/**
 * Goes by the name, because an imported exercise's load is inferred from its weights:
 * a light machine passes for dumbbells, and a sum beyond the dial for other equipment.
 */
export function isCustomPairLift({
  name,
  dumbbells,
}: Pick<Exercise, "name" | "dumbbells">): boolean {
  return dumbbells !== 1 && namesTwoDumbbells(name);
}

export function looksLikePairSum(
  lift: UncheckedLift,
  exercise: Exercise,
  dial: DialSteps,
): boolean {
  const { tracker, nameKey, halvedLiftCount, weightKg } = lift;
  const isPairLift = exercise.bundled
    ? exercise.dumbbells === 2
    : isCustomPairLift(exercise);
  if (!isPairLift || isLoggedPerDumbbell(tracker, nameKey)) return false;
  // Most Hevy users log the sum.
  const areSumsUsual = tracker === "Hevy" || halvedLiftCount > 0;
  const minKg =
    (exercise.startWeightKg || DEFAULT_START_KG) *
    (areSumsUsual ? MIN_RATIO_WHERE_SUMS_ARE_USUAL : MIN_RATIO);
  return (
    toWeightKey(weightKg) >= toWeightKey(minKg) ||
    toWeightKey(weightKg) > toWeightKey(Math.max(...dial))
  );
}

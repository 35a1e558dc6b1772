import type { LoadType } from "../../catalog/types";
import { groupBy, sumBy } from "../../utils/collections";
import { isSameWeight, toWeightKey } from "../equipment/weights";
import type { ExerciseSession, SetResult } from "../types";
import { findBestWeightKg, isFailedAttempt } from "./totals";

export interface Change {
  quantity: "weight" | "reps" | "seconds" | "sets";
  /** Kilograms, reps, seconds or sets. 0 if nothing changed. */
  difference: number;
  isImprovement: boolean;
}

/** Returns the latest of `sessions`, which are newest first, that was not an easy day. */
export function findComparisonSession(
  sessions: readonly ExerciseSession[],
): ExerciseSession | undefined {
  return (
    sessions.find(({ reasonCode }) => reasonCode !== "easy_day") ?? sessions[0]
  );
}

function findLiftedKg(
  sets: readonly SetResult[],
  loadType: LoadType,
): number | null {
  const completedSets = sets.filter((set) => !isFailedAttempt(set));
  return findBestWeightKg(completedSets, loadType);
}

/** Sums the change in `quantity` over the sets that pair up by weight and order. */
function sumPairedChanges(
  previousSets: readonly SetResult[],
  currentSets: readonly SetResult[],
  quantity: "reps" | "seconds",
): number {
  const getWeightKey = (set: SetResult): number => toWeightKey(set.weightKg);
  const previousByWeight = groupBy(previousSets, getWeightKey);
  const changes = [...groupBy(currentSets, getWeightKey)].flatMap(
    ([weightKey, sets]) =>
      sets.map((set, index) => {
        const previous = previousByWeight.get(weightKey)?.[index];
        return previous ? (set[quantity] ?? 0) - (previous[quantity] ?? 0) : 0;
      }),
  );
  return sumBy(changes, (change) => change);
}

function countCompletedSets(sets: readonly SetResult[]): number {
  return sets.filter((set) => !isFailedAttempt(set)).length;
}

/**
 * Compares working sets: by the best weight, then by the reps or seconds of
 * corresponding sets, then by their number. A day with fewer sets can thus be a gain.
 */
export function compareSets(
  previousSets: readonly SetResult[],
  currentSets: readonly SetResult[],
  loadType: LoadType,
): Change {
  const previousKg = findLiftedKg(previousSets, loadType);
  const currentKg = findLiftedKg(currentSets, loadType);
  if (
    previousKg !== null &&
    currentKg !== null &&
    !isSameWeight(previousKg, currentKg)
  ) {
    const difference = currentKg - previousKg;
    const isImprovement =
      loadType === "assisted" ? difference < 0 : difference > 0;
    return { quantity: "weight", difference, isImprovement };
  }
  const isTimed = currentSets.some((set) => set.seconds !== null);
  const quantity = isTimed ? "seconds" : "reps";
  const difference = sumPairedChanges(previousSets, currentSets, quantity);
  const addedSetCount =
    countCompletedSets(currentSets) - countCompletedSets(previousSets);
  if (difference === 0 && addedSetCount !== 0)
    return {
      quantity: "sets",
      difference: addedSetCount,
      isImprovement: addedSetCount > 0,
    };
  return { quantity, difference, isImprovement: difference > 0 };
}

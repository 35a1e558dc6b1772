import type { LoadType } from "../../catalog/types";
import { sumBy } from "../../utils/collections";
import { isSameWeight } from "../equipment/weights";
import type { SetResult } from "../types";
import { findBestWeightKg, isFailedAttempt } from "./totals";

export interface Change {
  quantity: "weight" | "reps" | "seconds";
  /** Kilograms, reps or seconds. 0 if nothing changed. */
  difference: number;
  isImprovement: boolean;
}

function findLiftedKg(
  sets: readonly SetResult[],
  loadType: LoadType,
): number | null {
  const completedSets = sets.filter((set) => !isFailedAttempt(set));
  return findBestWeightKg(completedSets, loadType);
}

/** Compares working sets. The best weight decides and, where that is the same, the total reps or seconds. */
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
  const getQuantity = (set: SetResult): number => set[quantity] ?? 0;
  const difference =
    sumBy(currentSets, getQuantity) - sumBy(previousSets, getQuantity);
  return { quantity, difference, isImprovement: difference > 0 };
}

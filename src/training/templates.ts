import type { CatalogItem } from "../catalog/types";
import type { Advice, TemplateItem } from "./types";

/** The exercise to use in place of another, by the other's id. */
export type StandingSwaps = Readonly<Record<string, string>>;

/** An item whose weight the trainer suggests. */
export function trainerItem(
  exerciseId: string,
  targetSets: number = 3,
  targetReps: number = 10,
): TemplateItem {
  return {
    exerciseId,
    targetSets,
    targetReps,
    weightKg: null,
    weightOnce: false,
  };
}

export function fromCatalogItems(
  items: readonly CatalogItem[],
  hasBench: boolean,
): TemplateItem[] {
  return items.map(
    ({ exerciseId, noBenchExerciseId, targetSets, targetReps }) =>
      trainerItem(
        hasBench ? exerciseId : (noBenchExerciseId ?? exerciseId),
        targetSets,
        targetReps,
      ),
  );
}

/** The targets stay. The weight was the other exercise's, so it goes. */
export function swapped(item: TemplateItem, exerciseId: string): TemplateItem {
  return trainerItem(exerciseId, item.targetSets, item.targetReps);
}

/** False for the advice of an item with a fixed weight, which standing swaps skip. */
export function allowsStandingSwap(advice: Advice | undefined): boolean {
  return advice !== "own_weight" && advice !== "nearest_to_own";
}

/** Whether `weightKg` applies every time, as a weight typed into a template does. */
function hasFixedWeight({ weightKg, weightOnce }: TemplateItem): boolean {
  return weightKg !== null && !weightOnce;
}

/** Skips an item that has a fixed weight, or whose replacement is already in the workout. */
export function applyStandingSwaps(
  items: readonly TemplateItem[],
  swaps: StandingSwaps,
): TemplateItem[] {
  const exerciseIds = new Set(items.map((item) => item.exerciseId));
  return items.map((item) => {
    const replacementId = swaps[item.exerciseId];
    if (
      !replacementId ||
      exerciseIds.has(replacementId) ||
      hasFixedWeight(item)
    )
      return item;
    exerciseIds.add(replacementId);
    return swapped(item, replacementId);
  });
}

import type { ExerciseMetadata } from "../../catalog/types";
import type { ReasonCode } from "../progression/reasonCodes";
import type { TemplateItem } from "../types";
import { swapItemExercise } from "./templates";

/** The id of each replacement, by the id of the exercise that it replaces. */
export type SavedSwaps = Readonly<Record<string, string>>;

/** Each replacement, by the id of the exercise that it replaces. */
export type Replacements = Readonly<Record<string, ExerciseMetadata>>;

/** False for the reason code of an item with fixed weights, which saved swaps skip. */
export function allowsSavedSwap(reasonCode: ReasonCode | undefined): boolean {
  return reasonCode !== "custom_weight" && reasonCode !== "nearest_to_custom";
}

/** Skips an item that has fixed weights, or whose replacement is already in the workout. */
export function applySavedSwaps(
  items: readonly TemplateItem[],
  replacements: Replacements,
): TemplateItem[] {
  const exerciseIds = new Set(items.map((item) => item.exerciseId));
  return items.map((item) => {
    const replacement = replacements[item.exerciseId];
    if (
      !replacement ||
      exerciseIds.has(replacement.id) ||
      item.weightMode === "fixed"
    )
      return item;
    exerciseIds.add(replacement.id);
    return swapItemExercise(item, replacement);
  });
}

/** An item of a workout that has yet to start. */
export interface DraftItem extends TemplateItem {
  /** What it was before the user swapped it for this workout. */
  originalItem?: TemplateItem;
}

/** Swaps from the original item, so that swapping back restores its targets and weights. */
export function swapDraftItem(
  item: DraftItem,
  replacement: ExerciseMetadata,
): DraftItem {
  const originalItem = item.originalItem ?? item;
  return replacement.id === originalItem.exerciseId
    ? originalItem
    : { ...swapItemExercise(originalItem, replacement), originalItem };
}

/** Identifies the item at `index` by its original exercise and occurrence, which outlast a change of the list. */
export function getItemKey(items: readonly DraftItem[], index: number): string {
  const ids = items.map((item) => (item.originalItem ?? item).exerciseId);
  const earlierCount = ids
    .slice(0, index)
    .filter((id) => id === ids[index]).length;
  return `${ids[index]}:${earlierCount}`;
}

/**
 * Applies `replacementsByKey`, whose keys are from `getItemKey`. It skips a
 * replacement that a changed list now holds as an unswapped item.
 */
export function swapDraftItems(
  items: readonly TemplateItem[],
  replacementsByKey: Replacements,
): DraftItem[] {
  const replacements = items.map(
    (_, index) => replacementsByKey[getItemKey(items, index)],
  );
  const unswappedIds = items
    .filter((_, index) => !replacements[index])
    .map((item) => item.exerciseId);
  return items.map((item, index) => {
    const replacement = replacements[index];
    return replacement && !unswappedIds.includes(replacement.id)
      ? swapDraftItem(item, replacement)
      : item;
  });
}

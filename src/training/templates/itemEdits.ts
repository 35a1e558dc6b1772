import type { TemplateItem, TemplateSet } from "../types";
import { isSameRange } from "./ranges";
import { hasUniformWeight } from "./templates";

/** Whether a set count, one range and one weight describe all of `sets`. */
export function areStraightSets(sets: readonly TemplateSet[]): boolean {
  return (
    hasUniformWeight(sets) &&
    sets.every(
      ({ kind, range }) =>
        kind === "working" && isSameRange(range, sets[0]?.range ?? range),
    )
  );
}

export function hasWeights(sets: readonly TemplateSet[]): boolean {
  return sets.some(({ weightKg }) => weightKg !== null);
}

/** Removes sets from the end, or appends copies of the last working set. */
export function resizeSets(item: TemplateItem, setCount: number): TemplateItem {
  const lastSet =
    item.sets.findLast(({ kind }) => kind === "working") ?? item.sets.at(-1);
  if (!lastSet) return item;
  const sets = Array.from(
    { length: setCount },
    (_, index): TemplateSet =>
      item.sets[index] ?? { ...lastSet, kind: "working" },
  );
  return { ...item, sets };
}

export function removeSet(item: TemplateItem, setIndex: number): TemplateItem {
  return { ...item, sets: item.sets.filter((_, index) => index !== setIndex) };
}

/** Applies `patch` to the set at `setIndex`, or to every set without one. An entered weight makes the weights fixed. */
export function patchSets(
  item: TemplateItem,
  patch: Partial<TemplateSet>,
  setIndex?: number,
): TemplateItem {
  const weightMode = patch.weightKg === undefined ? item.weightMode : "fixed";
  // A working set's proportion does not suit a warm-up or a drop set.
  const clearsWeight = weightMode === "relative" && patch.kind !== undefined;
  const sets = item.sets.map((set, index) =>
    index === (setIndex ?? index) && patch.kind !== set.kind
      ? { ...set, ...patch, ...(clearsWeight && { weightKg: null }) }
      : set,
  );
  return { ...item, sets, weightMode };
}

/**
 * Changes the weight of one of `weighedSets`, which are the item's sets with their
 * suggested weights. A relative item stays relative, so the weights are its proportions.
 */
export function changeSetWeight(
  item: TemplateItem,
  weighedSets: TemplateSet[],
  setIndex: number,
  weightKg: number,
): TemplateItem {
  if (item.weightMode !== "relative")
    return patchSets(item, { weightKg }, setIndex);
  const sets = weighedSets.map((set, index) =>
    index === setIndex ? { ...set, weightKg } : set,
  );
  return { ...item, sets };
}

/** Gives the item's sets the weights of `weighedSets`, for every workout. */
export function fixWeights(
  item: TemplateItem,
  weighedSets: readonly { weightKg: number }[],
): TemplateItem {
  const sets = item.sets.map((set, index) => ({
    ...set,
    weightKg: weighedSets[index]?.weightKg ?? null,
  }));
  return { ...item, sets, weightMode: "fixed" };
}

import type { LoggedSet, Plan, PlannedSet } from "../types";
import {
  getItemSets,
  getPlannedSet,
  orderPlannedSets,
  type Progress,
} from "./plan";
import { isSameSuperset, needsRestBetween } from "./setOrder";

/** "2 of 3". */
export interface Ordinal {
  number: number;
  count: number;
}

/** Numbers `set` among its item's sets of the same kind, skipped ones included. */
export function getSetOrdinal(plan: Plan, set: PlannedSet): Ordinal {
  const ids = getItemSets(plan, set.itemId)
    .filter(({ kind }) => kind === set.kind)
    .map(({ id }) => id);
  return { number: ids.indexOf(set.id) + 1, count: ids.length };
}

/** Returns the logged sets of `itemId`, each with the number that the Player gave it as its `setNo`. */
export function getNumberedSets(
  { plan, sets }: Progress,
  itemId: number,
): LoggedSet[] {
  return sets.flatMap((set) => {
    const planned = getPlannedSet(plan, set.plannedSetId);
    return planned?.itemId === itemId
      ? { ...set, setNo: getSetOrdinal(plan, planned).number }
      : [];
  });
}

/** Null outside a superset, and for the warm-ups before its first round. */
export function getSupersetRound(plan: Plan, set: PlannedSet): Ordinal | null {
  const entries = orderPlannedSets(plan);
  const entry = entries.find((other) => other.set.id === set.id);
  if (!entry || entry.round === 0) return null;
  const lastEntry = entries.findLast(({ item }) =>
    isSameSuperset(item, entry.item),
  );
  return lastEntry ? { number: entry.round, count: lastEntry.round } : null;
}

/** False if either set is missing: no rest precedes the first set or follows the last. */
export function hasRestBetween(
  plan: Plan,
  previous: PlannedSet | undefined,
  next: PlannedSet | undefined,
): boolean {
  const entries = orderPlannedSets(plan);
  const from = entries.find(({ set }) => set.id === previous?.id);
  const to = entries.find(({ set }) => set.id === next?.id);
  return from !== undefined && to !== undefined && needsRestBetween(from, to);
}

import type { LoggedSet, Plan, PlanItem, PlannedSet } from "../types";
import {
  getItemSets,
  getLatestPlannedSet,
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

/** Returns the items that have a set in the superset round of the latest logged set, and that round's sets. */
export function getLatestRound(progress: Progress): {
  items: PlanItem[];
  plannedSetIds: number[];
} {
  const entries = orderPlannedSets(progress.plan);
  const latestId = getLatestPlannedSet(progress)?.id;
  const latest = entries.find(({ set }) => set.id === latestId);
  const roundEntries = entries.filter(
    ({ item, round }) =>
      round === latest?.round && isSameSuperset(item, latest.item),
  );
  return {
    items: [...new Set(roundEntries.map(({ item }) => item))],
    plannedSetIds: roundEntries.map(({ set }) => set.id),
  };
}

/** Returns the logged sets of `getLatestRound`, or null unless they are of several exercises. */
export function getLatestRoundSets(progress: Progress): LoggedSet[] | null {
  const { items, plannedSetIds } = getLatestRound(progress);
  const sets = items
    .flatMap(({ id }) => getNumberedSets(progress, id))
    .filter((set) => plannedSetIds.some((id) => id === set.plannedSetId));
  return new Set(sets.map((set) => set.exerciseId)).size > 1 ? sets : null;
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

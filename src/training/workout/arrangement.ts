import { moveItem } from "../templates/supersets";
import type { Plan, PlanItem } from "../types";
import {
  getCurrentPlannedSet,
  getItem,
  getOpenSets,
  hasOpenSets,
  orderPlannedSets,
  type Progress,
} from "./plan";
import { groupItems, MAX_SUPERSET_SIZE } from "./setOrder";

// `plan.items` is the order that the overview shows. `plan.sets` follows it, but
// starts at the group being done and wraps around to the groups jumped over.

/** A superset, or a single item. */
type Group = readonly PlanItem[];

/** -1 is towards the start of the workout. */
export type Direction = -1 | 1;

function findGroupIndex(
  items: readonly PlanItem[],
  itemId: number | undefined,
): number {
  return groupItems(items).findIndex((group) =>
    group.some(({ id }) => id === itemId),
  );
}

function startAtGroup(plan: Plan, groupIndex: number): Plan {
  const groups = groupItems(plan.items);
  const start = Math.max(0, groupIndex);
  const items = [...groups.slice(start), ...groups.slice(0, start)].flat();
  return { ...plan, sets: orderPlannedSets(plan, items).map(({ set }) => set) };
}

/** Orders the sets so that the workout goes on with the group of `itemId`. */
export function continueAtGroup(plan: Plan, itemId: number | undefined): Plan {
  return startAtGroup(plan, findGroupIndex(plan.items, itemId));
}

/** Like `continueAtGroup`, and the next set of `itemId` also precedes those of its superset partners. */
export function continueAtItem(
  progress: Progress,
  itemId: number | undefined,
): Plan {
  const plan = continueAtGroup(progress.plan, itemId);
  const openSets = getOpenSets({ ...progress, plan });
  const target = openSets.find((set) => set.itemId === itemId);
  if (!target || target === openSets[0]) return plan;
  const leadingSets = plan.sets
    .slice(0, plan.sets.indexOf(target) + 1)
    .filter((set) => set.itemId === itemId);
  const otherSets = plan.sets.filter((set) => !leadingSets.includes(set));
  return { ...plan, sets: [...leadingSets, ...otherSets] };
}

export function withItemMoved(
  progress: Progress,
  itemId: number,
  direction: Direction,
): Plan {
  const { plan } = progress;
  const item = getItem(plan, itemId);
  if (!item) return plan;
  const items = moveItem(plan.items, item, direction);

  // A group that moves ahead of the current one is done first.
  const currentItemId = getCurrentPlannedSet(progress)?.itemId;
  return startAtGroup(
    { ...plan, items },
    Math.min(
      findGroupIndex(plan.items, currentItemId),
      findGroupIndex(items, currentItemId),
    ),
  );
}

/** Returns the group of `itemId` and the next group with open sets, if they can form one superset. */
export function getPairableGroups(
  progress: Progress,
  itemId: number,
): [Group, Group] | null {
  function countOpenItems(group: Group): number {
    return group.filter(({ id }) => hasOpenSets(progress, id)).length;
  }

  if (!hasOpenSets(progress, itemId)) return null;
  const { items } = progress.plan;
  const [group, ...laterGroups] = groupItems(items).slice(
    findGroupIndex(items, itemId),
  );
  const partner = laterGroups.find((other) => countOpenItems(other) > 0);
  if (!group || !partner) return null;
  return countOpenItems([...group, ...partner]) <= MAX_SUPERSET_SIZE
    ? [group, partner]
    : null;
}

/** A superset's id is the lowest of its items' ids, so that no two supersets share one. */
function withGroups(progress: Progress, groups: readonly Group[]): Plan {
  const items = groups.flatMap((group) => {
    const supersetId =
      group.length > 1 ? Math.min(...group.map(({ id }) => id)) : null;
    return group.map((item) => ({ ...item, supersetId }));
  });
  return continueAtGroup(
    { ...progress.plan, items },
    getCurrentPlannedSet(progress)?.itemId,
  );
}

/** Joins the groups of `getPairableGroups`. */
export function withItemPaired(progress: Progress, itemId: number): Plan {
  const pair = getPairableGroups(progress, itemId);
  if (!pair) return progress.plan;
  const [first, second] = pair;
  const groups = groupItems(progress.plan.items)
    .filter(([item]) => !second.includes(item))
    .map((group) => (first.includes(group[0]) ? pair.flat() : group));
  return withGroups(progress, groups);
}

/** Takes an item out of its superset. It stays in front if it led the superset, and otherwise follows it. */
export function withItemUnpaired(progress: Progress, itemId: number): Plan {
  const groups = groupItems(progress.plan.items).flatMap((group) => {
    const item = group.find(({ id }) => id === itemId);
    if (!item) return [group];
    const partners = group.filter((other) => other !== item);
    return item === group[0] ? [[item], partners] : [partners, [item]];
  });
  return withGroups(progress, groups);
}

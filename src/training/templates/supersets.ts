import { moveElement } from "../../utils/collections";
import type { TemplateItem } from "../types";
import {
  groupItems,
  isSameSuperset,
  MAX_SUPERSET_SIZE,
} from "../workout/setOrder";

type SupersetMember = Pick<TemplateItem, "supersetId">;

/** The inverse of `groupItems`. A group that is too small or too large for a superset is unpaired. */
export function flattenGroups<Item extends SupersetMember>(
  groups: readonly (readonly Item[])[],
): Item[] {
  return groups.flatMap((group, index) => {
    const isSuperset = group.length > 1 && group.length <= MAX_SUPERSET_SIZE;
    return group.map((item) => ({
      ...item,
      supersetId: isSuperset ? index + 1 : null,
    }));
  });
}

/** Unpairs the items that are not adjacent to a partner. */
export function normalizeSupersets<Item extends SupersetMember>(
  items: readonly Item[],
): Item[] {
  return flattenGroups(groupItems(items));
}

/** Returns the superset of `item`, or `item` alone. */
export function getGroup<Item extends SupersetMember>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return groupItems(items).find((group) => group.includes(item)) ?? [item];
}

/** Joins the group of `item` to the next group, with one rest. Returns null if they cannot form a superset. */
export function pairWithNext<Item extends TemplateItem>(
  items: readonly Item[],
  item: Item,
): Item[] | null {
  const groups: Item[][] = groupItems(items);
  const index = groups.findIndex((group) => group.includes(item));
  const members = groups.slice(index, index + 2).flat();
  if (index === groups.length - 1 || members.length > MAX_SUPERSET_SIZE)
    return null;
  const restSec = members.find((member) => member.restSec)?.restSec ?? null;
  const superset = members.map((member) => ({ ...member, restSec }));
  groups.splice(index, 2, superset);
  return flattenGroups(groups);
}

/** Splits the superset of `item` after it. */
export function unpairFromNext<Item extends SupersetMember>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return flattenGroups(
    groupItems(items).flatMap((group) => {
      const splitIndex = group.indexOf(item) + 1;
      return [group.slice(0, splitIndex), group.slice(splitIndex)];
    }),
  );
}

/** A superset rests once per round, so all of its items share one rest. */
export function setGroupRest<Item extends TemplateItem>(
  items: readonly Item[],
  item: Item,
  restSec: number | null,
): Item[] {
  const group = getGroup(items, item);
  return items.map((other) =>
    group.includes(other) ? { ...other, restSec } : other,
  );
}

/** Moves `item` within its superset or, at the superset's edge, moves the whole group. */
export function moveItem<Item extends SupersetMember>(
  items: readonly Item[],
  item: Item,
  direction: -1 | 1,
): Item[] {
  const index = items.indexOf(item);
  const neighbor = items[index + direction];
  if (!neighbor) return [...items];
  if (isSameSuperset(item, neighbor))
    return moveElement(items, index, index + direction);
  const groups = groupItems(items);
  const groupIndex = groups.findIndex((group) => group.includes(item));
  return moveElement(groups, groupIndex, groupIndex + direction).flat();
}

import type { SetKind } from "../types";

export const MAX_SUPERSET_SIZE = 4;

interface SupersetMember {
  supersetId: number | null;
}

interface OrderableItem extends SupersetMember {
  sets: readonly { kind: SetKind }[];
  roundOffset?: number;
}

export interface OrderedSet<Item extends OrderableItem> {
  item: Item;
  set: Item["sets"][number];
  /** Counts the item's working sets, so a leading warm-up is in round 0 and a drop set in its working set's round. */
  round: number;
}

export function isSameSuperset(a: SupersetMember, b: SupersetMember): boolean {
  return a.supersetId !== null && a.supersetId === b.supersetId;
}

/** Splits `items` into supersets and single items, in order. */
export function groupItems<Item extends SupersetMember>(
  items: readonly Item[],
): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && isSameSuperset(group[0], item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function assignRounds<Item extends OrderableItem>(
  item: Item,
): OrderedSet<Item>[] {
  let round = item.roundOffset ?? 0;
  return item.sets.map((set) => {
    if (set.kind === "working") round += 1;
    return { item, set, round };
  });
}

/** Returns the sets of `items` in order of performance: A×3 paired with B×2 gives A1 B1 A2 B2 A3. */
export function orderSets<Item extends OrderableItem>(
  items: readonly Item[],
): OrderedSet<Item>[] {
  return groupItems(items).flatMap((group) =>
    group.flatMap(assignRounds).sort((a, b) => a.round - b.round),
  );
}

/** False before a drop set, and between the exercises of one superset round. */
export function needsRestBetween<Item extends OrderableItem>(
  previous: OrderedSet<Item>,
  next: OrderedSet<Item>,
): boolean {
  if (previous.item === next.item) return next.set.kind !== "drop";
  return (
    !isSameSuperset(previous.item, next.item) || previous.round !== next.round
  );
}

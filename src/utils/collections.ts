/** Hermes has no Map.groupBy. Groups keep the order of their first items. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the first item with the highest value. */
export function maxBy<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): Item | undefined {
  const values = items.map(valueOf);
  return items[values.indexOf(Math.max(...values))];
}

export function sumBy<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

export function moveElement<Element>(
  elements: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const result = [...elements];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns the value that makes up more than half of `values`, if one does. */
export function findMajority<Value>(
  values: readonly Value[],
): Value | undefined {
  return [...groupBy(values, (value) => value).values()].find(
    ({ length }) => length > values.length / 2,
  )?.[0];
}

/** Removes `element` if `elements` has it, and otherwise appends it. */
export function toggleElement<Element>(
  elements: readonly Element[],
  element: Element,
): Element[] {
  return elements.includes(element)
    ? elements.filter((other) => other !== element)
    : [...elements, element];
}

import { groupItems } from "../workout/setOrder";
import {
  flattenGroups,
  moveItem,
  normalizeSupersets,
  pairWithNext,
  setGroupRest,
  unpairFromNext,
} from "./supersets";
import { createTemplateItem } from "./templates";

/** In `layout`, a letter is an exercise and a word is a group: "ab c". */
function parseLayout(layout) {
  return flattenGroups(
    layout
      .split(" ")
      .map((ids) => [...ids].map((id) => createTemplateItem(id))),
  );
}

function formatLayout(items) {
  return groupItems(items)
    .map((group) => group.map((item) => item.exerciseId).join(""))
    .join(" ");
}

/** Applies `edit` to exercise b. */
function editLayout(layout, edit, ...options) {
  const items = parseLayout(layout);
  const item = items.find(({ exerciseId }) => exerciseId === "b");
  const editedItems = edit(items, item, ...options);
  return editedItems && formatLayout(editedItems);
}

test.each([
  ["a b c", "a bc"],
  ["ab cd", "abcd"],
  ["ab cde", null],
  ["a b", null],
])("pairWithNext turns %s into %s", (layout, expected) => {
  expect(editLayout(layout, pairWithNext)).toBe(expected);
});

test.each([
  ["a bc de", "a b c de"],
  ["abcd", "ab cd"],
])("unpairFromNext turns %s into %s", (layout, expected) => {
  expect(editLayout(layout, unpairFromNext)).toBe(expected);
});

test.each([
  ["a b c", -1, "b a c"],
  ["ab c", -1, "ba c"],
  ["ab c", 1, "c ab"],
  ["b cd", 1, "cd b"],
])("moveItem in %s by %d gives %s", (layout, direction, expected) => {
  expect(editLayout(layout, moveItem, direction)).toBe(expected);
});

test("pairing gives both exercises the rest that one of them names", () => {
  const [first, second] = parseLayout("a b");
  const items = pairWithNext([first, { ...second, restSec: 90 }], first);
  expect(items.map((item) => item.restSec)).toEqual([90, 90]);
});

test("setGroupRest applies to the item's superset only", () => {
  const items = parseLayout("ab c");
  const rests = setGroupRest(items, items[0], 90).map((item) => item.restSec);
  expect(rests).toEqual([90, 90, null]);
});

test("normalizeSupersets unpairs an item whose partner was removed", () => {
  const [item] = normalizeSupersets(parseLayout("ab c").slice(1));
  expect(item.supersetId).toBeNull();
});

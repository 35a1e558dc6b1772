import { leadingGroup, moved } from "./templateDraft";

test("a workout takes the group of most of its exercises", () => {
  expect(leadingGroup(["triceps", "chest", "chest"])).toBe("chest");
  expect(leadingGroup(["chest", "back"])).toBe("full_body");
  expect(leadingGroup([])).toBe("full_body");
});

test("an item moves either way, and the rest keep their order", () => {
  expect(moved([..."abcd"], 0, 2)).toEqual([..."bcad"]);
  expect(moved([..."abcd"], 3, 1)).toEqual([..."adbc"]);
});

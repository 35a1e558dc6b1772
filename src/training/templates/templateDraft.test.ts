import { getLeadingGroup } from "./templateDraft";

test("a workout takes the group of most of its exercises", () => {
  expect(getLeadingGroup(["triceps", "chest", "chest"])).toBe("chest");
  expect(getLeadingGroup(["chest", "back"])).toBe("full_body");
  expect(getLeadingGroup([])).toBe("full_body");
});

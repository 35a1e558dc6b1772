import { raiseItem } from "../training/templates/planNext";
import { createRange } from "../training/templates/ranges";
import { createTemplateItem } from "../training/templates/templates";
import { createFormat } from "./format";
import { formatIncrement } from "./increment";

const DIAL = [5, 10, 15, 20];

function getIncrementText(loadType, weightKg, category = "strength") {
  const exercise = { loadType, category, metric: "reps" };
  const item = {
    ...createTemplateItem("lift"),
    weightMode: "fixed",
    sets: [{ kind: "working", range: createRange("reps", 10), weightKg }],
  };
  const raisedItem = raiseItem(item, exercise, DIAL, "kg");
  const format = createFormat("en", "kg");
  const text = formatIncrement(raisedItem, item, exercise, format);
  return text && text.replaceAll("\u00a0", " ");
}

test.each([
  ["dumbbell", 10, "One step harder than 10 kg"],
  ["dumbbell", 20, "Your dial goes no higher"],
  ["dumbbell", 30, "Your dial goes no higher"],
  ["external", 80, "One step harder than 80 kg"],
  ["assisted", 30, "One step harder than 30 kg assist"],
  ["bodyweight", 0, "One step harder: 1 rep more"],
])("a %s load of %d kg reads: %s", (loadType, weightKg, expected) => {
  expect(getIncrementText(loadType, weightKg)).toBe(expected);
});

test("a stretch has no increment", () => {
  expect(getIncrementText("bodyweight", 0, "stretch")).toBeNull();
});

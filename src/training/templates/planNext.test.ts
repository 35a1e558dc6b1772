import { raiseItem } from "./planNext";
import { createRange } from "./ranges";
import { createTemplateItem } from "./templates";

const DIAL = [5, 10, 15, 20];

function createSet(
  weightKg,
  kind = "working",
  range = createRange("reps", 10),
) {
  return { kind, range, weightKg };
}

function raiseSets(loadType, sets, category = "strength") {
  const item = { ...createTemplateItem("lift"), weightMode: "fixed", sets };
  const exercise = { loadType, category, allowsBodyweight: true };
  return raiseItem(item, exercise, DIAL, "kg").sets;
}

test("each set of a pyramid rises by one step", () => {
  expect(raiseSets("dumbbell", [createSet(5), createSet(15)])).toEqual([
    createSet(10),
    createSet(20),
  ]);
});

test("warm-up and drop sets stay", () => {
  const sets = [createSet(5, "warmup"), createSet(15), createSet(10, "drop")];
  expect(raiseSets("dumbbell", sets)).toEqual(sets.with(1, createSet(20)));
});

test.each([
  ["dumbbell", 0, 5],
  ["external", 81, 83.5],
  ["bodyweight", 10, 12.5],
  ["assisted", 30, 27.5],
])("a %s load of %d kg becomes %d", (loadType, weightKg, expectedKg) => {
  expect(raiseSets(loadType, [createSet(weightKg)])).toEqual([
    createSet(expectedKg),
  ]);
});

test.each([
  ["reps", 10, 11],
  ["duration", 30, 35],
])("an unloaded set's %s target rises", (metric, amount, expected) => {
  const set = createSet(0, "working", createRange(metric, amount));
  expect(raiseSets("bodyweight", [set])).toEqual([
    { ...set, range: createRange(metric, expected) },
  ]);
});

test("a warm-up move does not get longer", () => {
  const range = createRange("duration", 30);
  const [set] = raiseSets(
    "bodyweight",
    [createSet(0, "working", range)],
    "warmup",
  );
  expect(set.range).toEqual(range);
});

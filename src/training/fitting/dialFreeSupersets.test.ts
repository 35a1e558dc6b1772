import { getExercise } from "../../../dev/testing/catalogFixture";
import { createTemplateItem } from "../templates/templates";
import { groupItems } from "../workout/setOrder";
import { pairDialFreeSupersets } from "./dialFreeSupersets";

function createItems(weightsKg) {
  return Object.entries(weightsKg).map(([id, weightKg]) =>
    createTemplateItem(id, 3, 10, weightKg),
  );
}

function getGroupedIds(items, independentDumbbellCount = 2) {
  return groupItems(
    pairDialFreeSupersets(items, { getExercise, independentDumbbellCount }),
  ).map((group) => group.map((item) => item.exerciseId));
}

test.each([
  ["share a weight", { "bench-press": 10, "bent-over-row": 10 }],
  ["take one dumbbell each", { "goblet-squat": 15, "one-arm-row": 10 }],
  ["include an unloaded one", { "bent-over-row": 10, "push-up": 0 }],
])("exercises that %s are paired", (_, weightsKg) => {
  expect(getGroupedIds(createItems(weightsKg))).toHaveLength(1);
});

test.each([
  ["need a turn of the dial", { "bench-press": 10, "bent-over-row": 12.5 }],
  ["compete for a muscle", { "bench-press": 10, "overhead-press": 10 }],
  ["need the bench moved", { "bench-press": 10, "chest-supported-row": 10 }],
])("exercises that %s stay single", (_, weightsKg) => {
  expect(getGroupedIds(createItems(weightsKg))).toHaveLength(2);
});

test("a single dumbbell cannot hold two weights", () => {
  const items = createItems({ "goblet-squat": 15, "one-arm-row": 10 });
  expect(getGroupedIds(items, 1)).toHaveLength(2);
});

test("a later partner moves up", () => {
  const items = createItems({
    "bench-press": 10,
    "overhead-press": 5,
    "bent-over-row": 10,
  });
  expect(getGroupedIds(items)).toEqual([
    ["bench-press", "bent-over-row"],
    ["overhead-press"],
  ]);
});

test("an existing superset gains no member", () => {
  const items = createItems({
    "bench-press": 10,
    squat: 10,
    "bent-over-row": 10,
  }).map((item, index) => ({ ...item, supersetId: index < 2 ? 1 : null }));
  expect(getGroupedIds(items)).toEqual([
    ["bench-press", "squat"],
    ["bent-over-row"],
  ]);
});

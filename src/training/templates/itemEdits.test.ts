import { findBundledMetadata } from "../../catalog/exercises";
import {
  areStraightSets,
  changeSetWeight,
  patchSets,
  resizeSets,
} from "./itemEdits";
import { createRange } from "./ranges";
import { swapDraftItem } from "./savedSwaps";
import {
  createTemplateItem,
  fromCatalogItems,
  releaseWeights,
  swapItemExercise,
} from "./templates";

const STRAIGHT = createTemplateItem("bench-press", 3, 10, 20);
const PYRAMID = patchSets(STRAIGHT, { weightKg: 15 }, 0);

const getWeights = (item) => item.sets.map(({ weightKg }) => weightKg);

test.each([
  { kind: "warmup" },
  { weightKg: 15 },
  { range: createRange("reps", 8, 10) },
])("one set with %j makes the sets not straight", (patch) => {
  expect(areStraightSets(STRAIGHT.sets)).toBe(true);
  expect(areStraightSets(patchSets(STRAIGHT, patch, 0).sets)).toBe(false);
});

test("an added set copies the last working set, not a drop set", () => {
  const item = patchSets(STRAIGHT, { kind: "drop", weightKg: 10 }, 2);
  expect(resizeSets(item, 4).sets[3]).toEqual(STRAIGHT.sets[1]);
});

test("an entered weight makes a plan's weights fixed", () => {
  const item = patchSets({ ...STRAIGHT, weightMode: "once" }, { weightKg: 15 });
  expect(item.weightMode).toBe("fixed");
});

test("a set that becomes a warm-up loses its proportion", () => {
  const item = patchSets(releaseWeights(PYRAMID), { kind: "warmup" }, 0);
  expect(getWeights(item)).toEqual([null, 20, 20]);
});

test("one set's weight turns suggested weights into proportions", () => {
  const item = changeSetWeight(releaseWeights(STRAIGHT), STRAIGHT.sets, 0, 15);
  expect(item).toEqual({ ...PYRAMID, weightMode: "relative" });
});

describe("releaseWeights", () => {
  test("keeps a pyramid's proportions", () => {
    expect(releaseWeights(PYRAMID)).toEqual({
      ...PYRAMID,
      weightMode: "relative",
    });
  });

  test("clears the one weight of straight sets", () => {
    expect(releaseWeights(STRAIGHT)).toEqual(createTemplateItem("bench-press"));
  });
});

describe("a swap", () => {
  const [plank, floorPress, inclinePress, benchPress] = [
    "plank",
    "floor-press",
    "incline-press",
    "bench-press",
  ].map(findBundledMetadata);

  test("to a timed exercise takes that exercise's first target", () => {
    expect(swapItemExercise(STRAIGHT, plank).sets[0].range).toEqual(
      createRange("duration", plank.startTarget),
    );
  });

  test("after another swap remembers the first exercise", () => {
    const item = swapDraftItem(
      swapDraftItem(PYRAMID, floorPress),
      inclinePress,
    );
    expect(item.originalItem.exerciseId).toBe("bench-press");
  });

  test("back to the original restores its weights", () => {
    const item = swapDraftItem(swapDraftItem(PYRAMID, plank), benchPress);
    expect(item).toEqual(PYRAMID);
  });
});

test("a catalog item can state a range, seconds, a rest and a superset", () => {
  const shared = { targetSets: 1, restSec: 45, supersetId: 1 };
  const items = fromCatalogItems([
    { ...shared, exerciseId: "squat", targetReps: 8, maxReps: 12 },
    { ...shared, exerciseId: "plank", targetSeconds: 30 },
  ]);
  expect(items).toMatchObject([
    {
      restSec: 45,
      supersetId: 1,
      sets: [{ range: { metric: "reps", min: 8, max: 12 } }],
    },
    {
      restSec: 45,
      supersetId: 1,
      sets: [{ range: { metric: "duration", min: 30, max: 30 } }],
    },
  ]);
});

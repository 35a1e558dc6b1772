import { getExercise } from "../../../dev/testing/catalogFixture";
import { createFitContext } from "../../../dev/testing/fittingFixture";
import replacements from "../../catalog/data/replacements.json";
import { findBundledMetadata } from "../../catalog/exercises";
import { createTemplateItem } from "../templates/templates";
import { fitWorkout } from "./fitWorkout";
import { addGuidedWarmUp } from "./guidedWarmUp";
import { estimateWorkoutSeconds } from "./workoutDuration";

const FULL_BODY_IDS = [
  "goblet-squat",
  "bench-press",
  "biceps-curl",
  "bent-over-row",
  "weighted-crunch",
];

function createItems(exerciseIds) {
  return exerciseIds.map((id) => createTemplateItem(id));
}

function fit(items, equipment, minutes = null) {
  return fitWorkout(items, createFitContext(equipment), { minutes });
}

function describeItems(items) {
  return items.map(({ exerciseId, sets }) => `${exerciseId} ${sets.length}`);
}

describe("replacing", () => {
  test.each([
    ["bench-press", { bench: "none" }, "floor-press"],
    ["incline-press", { bench: "flat" }, "bench-press"],
    ["bench-press", { dumbbellCount: 1 }, "one-arm-floor-press"],
    ["lateral-raise", { dumbbellCount: 1 }, "one-arm-lateral-raise"],
    ["goblet-squat", { sparedAreas: ["knee"] }, "sit-to-stand"],
    ["overhead-press", { sparedAreas: ["shoulder"] }, "scaption"],
    ["bent-over-row", { sparedAreas: ["lowerBack"] }, "chest-supported-row"],
    ["floor-press", { sparedAreas: ["floor"] }, "bench-press"],
    ["step-up", {}, "split-squat"],
    ["pull-up", { extraEquipment: ["pullUpBar"] }, "pull-up"],
  ])("%s with %j gives %s", (exerciseId, equipment, expectedId) => {
    const { items } = fit(createItems([exerciseId]), equipment);
    expect(items[0].exerciseId).toBe(expectedId);
  });

  test("the preferred replacements name only bundled exercises", () => {
    const ids = Object.entries(replacements).flat(2);
    expect(ids.filter((id) => !findBundledMetadata(id))).toEqual([]);
  });

  test("a saved swap of the replacement applies", () => {
    const context = {
      ...createFitContext({ bench: "none" }),
      savedSwaps: { "floor-press": getExercise("push-up") },
    };
    const { items } = fitWorkout(createItems(["bench-press"]), context, {
      minutes: null,
    });
    expect(items[0].exerciseId).toBe("push-up");
  });

  test("an exercise with no suitable replacement is reported", () => {
    const { changes } = fit(createItems(["one-arm-low-fly", "bench-press"]), {
      dumbbellCount: 1,
      sparedAreas: ["floor", "wrist", "shoulder"],
    });
    expect(changes).toEqual([
      { kind: "unsuitable", exerciseId: "bench-press" },
    ]);
  });
});

describe("trimming", () => {
  test("accessories go before any set of a main lift", () => {
    const { items } = fit(createItems(FULL_BODY_IDS), {}, 20);
    expect(describeItems(items)).toEqual([
      "goblet-squat 3",
      "bench-press 3",
      "biceps-curl 2",
      "bent-over-row 3",
    ]);
  });

  test("main lifts lose sets before one of them goes", () => {
    const { items } = fit(createItems(FULL_BODY_IDS), {}, 11);
    expect(describeItems(items)).toEqual([
      "goblet-squat 2",
      "bench-press 2",
      "bent-over-row 2",
    ]);
  });

  test("a drop set goes with its working set, and a warm-up set stays", () => {
    const item = createTemplateItem("bench-press");
    const kinds = ["warmup", "working", "working", "working", "drop"];
    const sets = kinds.map((kind) => ({ ...item.sets[0], kind }));
    const { items } = fit([{ ...item, sets }], {}, 5);
    expect(items[0].sets).toEqual(sets.slice(0, 3));
  });

  test("the guided warm-up counts toward the minutes", () => {
    const context = { ...createFitContext(), guidedWarmUp: true };
    const { items } = fitWorkout(createItems(FULL_BODY_IDS), context, {
      minutes: 20,
    });
    expect(estimateWorkoutSeconds(items, context)).toBeLessThanOrEqual(22 * 60);
  });
});

describe("the guided warm-up", () => {
  const context = createFitContext();

  test.each(["bench-press", "goblet-squat"])(
    "puts three timed moves before %s",
    (exerciseId) => {
      const items = addGuidedWarmUp(createItems([exerciseId]), context);
      expect(items.map(({ sets }) => sets[0].range.metric)).toEqual([
        "duration",
        "duration",
        "duration",
        "reps",
      ]);
    },
  );

  test("gives only the first loaded lift a warm-up set", () => {
    const items = addGuidedWarmUp(
      createItems(["push-up", "goblet-squat", "bench-press"]),
      context,
    );
    const firstKinds = items.slice(-3).map(({ sets }) => sets[0].kind);
    expect(firstKinds).toEqual(["working", "warmup", "working"]);
  });

  test("adds nothing to a workout that has its own", () => {
    const items = addGuidedWarmUp(createItems(FULL_BODY_IDS), context);
    expect(addGuidedWarmUp(items, context)).toEqual(items);
  });
});

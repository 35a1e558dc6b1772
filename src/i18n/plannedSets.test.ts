import { createRange } from "../training/templates/ranges";
import { createFormat } from "./format";
import { formatPlannedSets } from "./plannedSets";

const format = createFormat("en", "kg");
const DUMBBELL = { loadType: "dumbbell", perSide: false };

function createSet(reps, weightKg, kind = "working") {
  return { kind, range: createRange("reps", reps), weightKg };
}

function formatLines(sets, exercise = DUMBBELL) {
  return formatPlannedSets(sets, exercise, format).map((line) =>
    line.replace(/\s/g, " "),
  );
}

test.each([
  ["2 × 10 · 20 kg", [createSet(10, 20), createSet(10, 20)]],
  ["12 / 10", [createSet(12, null), createSet(10, null)]],
  ["12 × 15 kg · 10 × 20 kg", [createSet(12, 15), createSet(10, 20)]],
])("formats working sets as %s", (expected, sets) => {
  expect(formatLines(sets)).toEqual([expected]);
});

test("gives warm-up and drop sets their own lines", () => {
  expect(
    formatLines([
      createSet(8, 10, "warmup"),
      createSet(10, 20),
      createSet(12, 15, "drop"),
    ]),
  ).toEqual([
    "Warm-up · 1 × 8 · 10 kg",
    "1 × 10 · 20 kg",
    "Drop set · 1 × 12 · 15 kg",
  ]);
});

test("states the sides and the load type", () => {
  const exercise = { loadType: "bodyweight", perSide: true };
  expect(formatLines([createSet(8, 5)], exercise)).toEqual([
    "1 × 8 per side · +5 kg",
  ]);
});

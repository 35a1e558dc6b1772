import { createFormat } from "./format";

const format = createFormat("en", "kg");
const createSet = (reps, weightKg) => ({ reps, seconds: null, weightKg });
const createHold = (seconds, weightKg) => ({ reps: 0, seconds, weightKg });

function formatSets(sets, loadType) {
  return format.sets(sets, loadType).replaceAll("\u00a0", " ");
}

test.each([
  ["10 × 20 kg", createSet(10, 20), "dumbbell"],
  ["10 × 100 kg", createSet(10, 100), "external"],
  ["25 reps", createSet(25, 0), "bodyweight"],
  ["8 × +10 kg", createSet(8, 10), "bodyweight"],
  ["8 × 30 kg assist", createSet(8, 30), "assisted"],
  ["45 s", createHold(45, 0), "bodyweight"],
  ["45 s × 20 kg", createHold(45, 20), "dumbbell"],
  ["2:30", createHold(150, 0), "bodyweight"],
])("a set reads %s", (expected, set, loadType) => {
  expect(format.set(set, loadType)).toBe(expected);
});

test.each([
  ["10", { metric: "reps", min: 10, max: 10 }],
  ["8–12", { metric: "reps", min: 8, max: 12 }],
  ["30–45 s", { metric: "duration", min: 30, max: 45 }],
])("a range reads %s", (expected, range) => {
  expect(format.range(range)).toBe(expected);
});

test("a list of sets keeps their order", () => {
  const sets = [createSet(7, 30), createSet(8, 25), createSet(5, 30)];
  expect(formatSets(sets, "dumbbell")).toBe(
    "7 × 30 kg · 8 × 25 kg · 5 × 30 kg",
  );
});

test("consecutive sets share their weight", () => {
  const sets = [
    createSet(10, 20),
    createSet(8, 20),
    createSet(12, 0),
    createSet(9, 0),
  ];
  expect(formatSets(sets, "dumbbell")).toBe("10/8 × 20 kg · 12/9 reps");
});

test("unloaded sets that end in a single rep are plural", () => {
  const sets = [createSet(4, 0), createSet(1, 0)];
  expect(formatSets(sets, "bodyweight")).toBe("4/1 reps");
});

test("twelve sets at one weight can wrap", () => {
  const text = format.sets(Array(12).fill(createSet(10, 20)), "dumbbell");
  expect(text.split(" · ")).toHaveLength(3);
});

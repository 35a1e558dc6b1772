import { toWeightKey } from "../equipment/weights";
import { findExerciseRecords } from "./records";
import { findRecordInReach, getRecordDialState } from "./recordTargets";

function createRecords(results, loadType = "dumbbell") {
  const sets = results.map(([reps, weightKg, seconds = null], index) => ({
    id: String(index),
    workoutId: "earlier",
    kind: "working",
    reps,
    seconds,
    weightKg,
    weightKey: toWeightKey(weightKg),
  }));
  return findExerciseRecords(sets, loadType);
}

function createTarget(reps, weightKg, kind = "working") {
  return { kind, weightKg, target: { metric: "reps", reps } };
}

const RECORDS = createRecords([
  [12, 10],
  [8, 20],
]);

test("the dial has the best reps of each step that was lifted", () => {
  const { steps } = getRecordDialState(RECORDS, [10, 15, 20, 25]);
  expect(steps.map(({ record }) => record?.reps)).toEqual([
    12,
    undefined,
    8,
    undefined,
  ]);
});

test.each([
  [[10, 20, 25, 30], 25],
  [[12, 18, 24], 24],
  [[10, 20], undefined],
])("after 20 kg, the next step of %j is %s", (dial, nextKg) => {
  expect(getRecordDialState(RECORDS, dial).nextKg).toBe(nextKg);
});

test.each([
  [10, 10, null],
  [11, 10, { metric: "reps", reps: 13 }],
  [14, 10, { metric: "reps", reps: 13 }],
  [20, 15, null],
  [5, 25, "weight"],
])("a target of %d × %d kg has in reach %j", (reps, weightKg, expected) => {
  expect(
    findRecordInReach(RECORDS, createTarget(reps, weightKg), "today"),
  ).toEqual(expected);
});

test("a warm-up set has no record in reach", () => {
  expect(
    findRecordInReach(RECORDS, createTarget(12, 10, "warmup"), "today"),
  ).toBeNull();
});

test("a record from the same workout is not offered again", () => {
  expect(
    findRecordInReach(RECORDS, createTarget(12, 10), "earlier"),
  ).toBeNull();
});

test("a hold has a record in reach within ten seconds", () => {
  const set = {
    kind: "working",
    weightKg: 0,
    target: { metric: "duration", seconds: 40 },
  };
  expect(findRecordInReach(createRecords([[0, 0, 45]]), set, "today")).toEqual({
    metric: "duration",
    seconds: 46,
  });
});

test("less assistance than ever is a record weight", () => {
  expect(
    findRecordInReach(
      createRecords([[8, 30]], "assisted"),
      createTarget(6, 25),
      "today",
    ),
  ).toBe("weight");
});

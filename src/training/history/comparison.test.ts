import { compareSets, findComparisonSession } from "./comparison";

const createSet = (reps, weightKg) => ({ reps, seconds: null, weightKg });
const createHold = (seconds) => ({ reps: 0, seconds, weightKg: 0 });
const previousSets = [createSet(10, 20), createSet(8, 20)];

test("a different heaviest weight is reported as a weight change", () => {
  expect(compareSets(previousSets, [createSet(5, 22.5)], "dumbbell")).toEqual({
    quantity: "weight",
    difference: 2.5,
    isImprovement: true,
  });
});

test("at the same heaviest weight, reps are compared", () => {
  const sets = [createSet(10, 20), createSet(10, 20)];
  expect(compareSets(previousSets, sets, "dumbbell")).toEqual({
    quantity: "reps",
    difference: 2,
    isImprovement: true,
  });
});

test("more reps are a gain on a day with fewer sets", () => {
  expect(compareSets(previousSets, [createSet(12, 20)], "dumbbell")).toEqual({
    quantity: "reps",
    difference: 2,
    isImprovement: true,
  });
});

test("reps are compared only with sets of the same weight", () => {
  const sets = [createSet(15, 10), createSet(11, 20)];
  expect(compareSets(previousSets, sets, "dumbbell").difference).toBe(1);
});

test("with equal reps, the number of sets is compared", () => {
  const sets = [...previousSets, createSet(8, 20)];
  expect(compareSets(previousSets, sets, "dumbbell")).toEqual({
    quantity: "sets",
    difference: 1,
    isImprovement: true,
  });
});

test("a heavier set of 0 reps is no change", () => {
  const sets = [...previousSets, createSet(0, 25)];
  expect(compareSets(previousSets, sets, "dumbbell")).toEqual({
    quantity: "reps",
    difference: 0,
    isImprovement: false,
  });
});

test("less assistance is an improvement", () => {
  expect(compareSets(previousSets, [createSet(8, 15)], "assisted")).toEqual({
    quantity: "weight",
    difference: -5,
    isImprovement: true,
  });
});

test("timed sets are compared by their seconds", () => {
  expect(
    compareSets(
      [createHold(30)],
      [createHold(45), createHold(20)],
      "bodyweight",
    ),
  ).toEqual({ quantity: "seconds", difference: 15, isImprovement: true });
});

test("the workout after an easy day is compared with the one before it", () => {
  const sessions = [{ reasonCode: "easy_day" }, { reasonCode: "add_reps" }];
  expect(findComparisonSession(sessions)).toBe(sessions[1]);
});

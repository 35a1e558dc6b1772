import { getStandardSteps } from "../../catalog/dials";
import {
  constrainActiveCorrection,
  constrainJournalCorrection,
  constrainWeight,
  getWeightSteps,
  isImplausibleCorrection,
} from "./loads";
import { getStepAbove, getStepBelow, toKg } from "./weights";

const DIAL = [5, 10, 15, 20, 25];
const DUMBBELL = { loadType: "dumbbell", allowsBodyweight: false };
const EXTERNAL = { loadType: "external", allowsBodyweight: true };
const OTHER_LOAD_TYPES = ["bodyweight", "assisted", "external"];

describe("constrainWeight", () => {
  test("snaps a dumbbell load to the dial", () => {
    expect(constrainWeight(81, DUMBBELL, DIAL)).toBe(25);
  });

  test("allows 0 only where a dumbbell exercise works unloaded", () => {
    const unloadable = { ...DUMBBELL, allowsBodyweight: true };
    expect(constrainWeight(0, DUMBBELL, DIAL)).toBe(5);
    expect(constrainWeight(0, unloadable, DIAL)).toBe(0);
  });

  test.each(OTHER_LOAD_TYPES)("keeps any %s load", (loadType) => {
    expect(constrainWeight(81, { ...EXTERNAL, loadType }, DIAL)).toBe(81);
  });
});

test.each(OTHER_LOAD_TYPES)("a %s load steps by plates", (loadType) => {
  const steps = getWeightSteps(11, { ...EXTERNAL, loadType }, DIAL, "kg");
  expect([getStepBelow(11, steps), getStepAbove(11, steps)]).toEqual([
    8.5, 13.5,
  ]);
});

describe("constrainActiveCorrection of 35 kg on a dial that ends at 25", () => {
  test.each([
    [325, 35],
    [26, 25],
    [16, 15],
  ])("snaps %d to %d", (typedKg, expectedKg) => {
    expect(constrainActiveCorrection(typedKg, 35, DUMBBELL, DIAL)).toBe(
      expectedKg,
    );
  });
});

describe("constrainJournalCorrection", () => {
  const lbToKg = (weightLb) => toKg(weightLb, "lb");
  const dial = getStandardSteps("manual_b", "lb").map(lbToKg);
  const correctWeight = (typedLb, loggedLb) =>
    constrainJournalCorrection(
      lbToKg(typedLb),
      lbToKg(loggedLb),
      DUMBBELL,
      dial,
    );

  test("snaps the new weight of a set that was on the dial", () => {
    expect(correctWeight(23, 20)).toBe(lbToKg(25));
  });

  test("keeps the new weight of a set that was off the dial", () => {
    expect(correctWeight(23, 22.5)).toBe(lbToKg(23));
  });

  test("clamps a retyped off-dial weight to 5000 kg", () => {
    expect(correctWeight(999_999, 22.5)).toBe(5000);
  });
});

test.each([
  ["more than double an off-dial weight", 325, 35, DUMBBELL, true],
  ["exactly double an off-dial weight", 70, 35, DUMBBELL, false],
  ["a dial step", 25, 5, DUMBBELL, false],
  ["more than double an external load", 200, 20, EXTERNAL, true],
  ["a load added to an unloaded set", 10, 0, EXTERNAL, false],
])("isImplausibleCorrection: %s", (_, newKg, oldKg, exercise, expected) => {
  expect(isImplausibleCorrection(newKg, oldKg, exercise, DIAL)).toBe(expected);
});

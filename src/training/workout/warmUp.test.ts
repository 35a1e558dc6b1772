import { getWarmUpWeight } from "./warmUp";

const DUMBBELL = { loadType: "dumbbell", allowsBodyweight: true };
const DIAL_KG = [5, 7.5, 10, 12.5, 15, 17.5, 20];

test("the warm-up weight is the heaviest step below 60% of the working weight", () => {
  expect(getWarmUpWeight(20, DUMBBELL, DIAL_KG, "kg")).toBe(10);
});

test("there is no warm-up weight if the lightest step is too heavy", () => {
  expect(getWarmUpWeight(7.5, DUMBBELL, DIAL_KG, "kg")).toBeUndefined();
});

test("an external load warms up in plate increments", () => {
  expect(
    getWarmUpWeight(100, { ...DUMBBELL, loadType: "external" }, DIAL_KG, "kg"),
  ).toBe(57.5);
});

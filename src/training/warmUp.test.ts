import { warmUpWeight } from "./warmUp";

const DIAL_KG = [5, 7.5, 10, 12.5, 15, 17.5, 20];

test("the warm-up weight is the heaviest step below 60% of the working weight", () => {
  expect(warmUpWeight(20, DIAL_KG, "kg")).toBe(10);
});

test("there is no warm-up weight if the lightest step is too heavy", () => {
  expect(warmUpWeight(7.5, DIAL_KG, "kg")).toBeUndefined();
});

test("a lift that is heavier than the dial warms up in plate increments", () => {
  expect(warmUpWeight(100, DIAL_KG, "kg")).toBe(57.5);
});

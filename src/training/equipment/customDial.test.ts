import { getStandardSteps } from "../../catalog/dials";
import { addTypedSteps, STEP_COUNT, getStepRuns } from "./customDial";

test.each([
  ["3", [2, 3, 5]],
  ["3,5", [2, 3.5, 5]],
  [" 7; 1.25  3,5 ", [1.25, 2, 3.5, 5, 7]],
  ["2.5, 3, 4", [2, 2.5, 3, 4, 5]],
  ["5 5,0 5.001", [2, 5]],
  ["", [2, 5]],
  ["2,3,4", "unreadable"],
  ["3 heavy", "unreadable"],
  ["-3", "unreadable"],
  ["0", "outOfRange"],
  ["101", "outOfRange"],
])("typing %j on a dial of 2 and 5 kg gives %j", (text, result) => {
  expect(addTypedSteps([2, 5], text, "kg")).toEqual(result);
});

test("a full dial takes no more steps", () => {
  const full = Array.from({ length: STEP_COUNT.max }, (_, index) => index + 1);
  expect(addTypedSteps(full, "150", "lb")).toBe("tooMany");
});

test("a dial is described by its even runs and its lone steps", () => {
  expect(getStepRuns(getStandardSteps("manual_a", "lb"))).toMatchObject([
    { from: 5, to: 25, by: 2.5 },
    { from: 30, to: 50, by: 5 },
    { from: 52.5, to: 52.5 },
  ]);
  expect(getStepRuns([1, 2.3, 4.6, 6.9, 9.2])).toMatchObject([
    { from: 1, to: 1 },
    { from: 2.3, to: 9.2, by: 2.3 },
  ]);
});

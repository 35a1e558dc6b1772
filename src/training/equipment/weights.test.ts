import { getStandardSteps } from "../../catalog/dials";
import { readTypedNumber } from "../typedNumber";
import { isSameWeight, snapToDial, getStepAbove, toKg } from "./weights";

const lbToKg = (weightLb) => toKg(weightLb, "lb");

function getDial(model, units = "lb") {
  return getStandardSteps(model, units).map((step) => toKg(step, units));
}

describe("isSameWeight", () => {
  test("treats an imported 11.34 kg as 25 lb", () => {
    expect(isSameWeight(11.34, lbToKg(25))).toBe(true);
  });

  test("distinguishes weights 0.05 lb apart", () => {
    expect(isSameWeight(lbToKg(25.05), lbToKg(25))).toBe(false);
  });
});

describe("snapToDial", () => {
  test.each([
    ["the nearest step above", 23, 25],
    ["the nearest step below", 22, 20],
    ["the lightest step when below the range", 2, 10],
    ["the heaviest step when above the range", 200, 90],
    ["the heaviest step for a huge value", 1e30, 90],
  ])("returns %s", (_description, typedLb, expectedLb) => {
    expect(snapToDial(lbToKg(typedLb), getDial("manual_b"))).toBe(
      lbToKg(expectedLb),
    );
  });

  test.each([
    ["manual_a", "lb"],
    ["manual_b", "lb"],
    ["connected", "kg"],
  ])("resolves every tie on %s in %s to the lighter step", (model, units) => {
    const steps = getStandardSteps(model, units);
    const dial = getDial(model, units);
    const midpointsKg = steps
      .slice(1)
      .map((step, index) => toKg((step + steps[index]) / 2, units));
    expect(midpointsKg.map((weightKg) => snapToDial(weightKg, dial))).toEqual(
      dial.slice(0, -1),
    );
  });
});

describe("getStepAbove", () => {
  test("returns 30 lb after 25 lb on manual_a", () => {
    expect(getStepAbove(lbToKg(25), getDial("manual_a"))).toBe(lbToKg(30));
  });

  test("returns the first step above a weight that is off the dial", () => {
    expect(getStepAbove(lbToKg(24), getDial("manual_a"))).toBe(lbToKg(25));
  });

  test("returns undefined at the heaviest step", () => {
    expect(getStepAbove(lbToKg(52.5), getDial("manual_a"))).toBeUndefined();
  });
});

describe("readTypedNumber", () => {
  test.each(["22,5", "22.5", " 22.5 "])("parses %j as 22.5", (text) => {
    expect(readTypedNumber(text)).toBe(22.5);
  });

  test.each(["", " ", ".", "abc", "2.2.5", "-5", "1e3"])(
    "returns null for %j",
    (text) => {
      expect(readTypedNumber(text)).toBeNull();
    },
  );
});

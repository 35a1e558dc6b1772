import { getExercise } from "../../../dev/testing/catalogFixture";
import {
  parseSets,
  printSets,
  TEST_LIFTER,
} from "../../../dev/testing/trainerFixture";
import { toKg } from "../equipment/weights";
import { getAmount, getMeasure } from "../measures";
import { adaptRemainingSets } from "./adaptSets";

/** Returns the sets of `plannedText` that remain after those of `doneText`. */
function adapt(
  plannedText,
  doneText,
  reasonCode = "add_reps",
  dial = TEST_LIFTER.dial,
) {
  let remainingSets = parseSets(plannedText).map((set) => {
    const target = getMeasure(set);
    const amount = getAmount(target);
    const range = { metric: target.metric, min: amount, max: amount };
    return { kind: "working", range, target, weightKg: set.weightKg };
  });
  const context = {
    ...TEST_LIFTER,
    dial,
    exercise: getExercise("bench-press"),
    reasonCode,
  };
  const results = parseSets(doneText);
  for (const [index, result] of results.entries()) {
    const [planned, ...followingSets] = remainingSets;
    const earlierResults = results.slice(0, index);
    remainingSets = adaptRemainingSets(
      followingSets,
      { planned, result, earlierResults },
      context,
    );
  }
  return printSets(remainingSets);
}

describe("the following sets", () => {
  test("stay as planned after a set that went to plan", () => {
    expect(adapt("10x20 10x20 11x20", "10x20")).toBe("10x20 11x20");
  });

  test("take the reps just done", () => {
    expect(adapt("10x20 10x20 11x20", "7x20")).toBe("7x20 7x20");
  });

  test("keep their planned drop", () => {
    expect(adapt("12x20 10x20 8x20", "13x20")).toBe("11x20 9x20");
  });

  test("take a changed weight only if they shared the old one", () => {
    expect(adapt("10x20 10x20 8x30", "10x25")).toBe("10x25 8x30");
  });

  test("keep their target after a failed attempt", () => {
    expect(adapt("10x20 10x20", "0x20")).toBe("10x20");
  });

  test("ignore the seconds that it takes to stop a hold", () => {
    expect(adapt("30sx0 30sx0", "33sx0")).toBe("30sx0");
  });

  test("stay within the entry limit after a longer sensed set", () => {
    expect(adapt("10x20 10x20", "120x20")).toBe("100x20");
  });

  test("ignore a rating once the weight is known", () => {
    expect(adapt("10x20 10x20", "10x20@6")).toBe("10x20");
  });
});

describe("while a first weight is being found", () => {
  test("Easy adds up to 30%", () => {
    expect(adapt("10x20 10x20", "10x20@6", "first_time")).toBe("10x25");
  });

  test("Easy adds one step where that is more than 30%", () => {
    expect(adapt("10x5 10x5", "10x5@6", "first_time")).toBe("10x7.5");
  });

  test("Easy lowers the reps for a step that doubles the weight", () => {
    const dial = [5, 10].map((weightLb) => toKg(weightLb, "lb"));
    expect(adapt("12x5 12x5", "12x5@6", "first_time", dial)).toBe("8x10");
  });

  test("Easy on an estimate from other lifts also lowers the reps", () => {
    expect(adapt("10x20 10x20", "10x20@6", "from_related")).toBe("6x25");
  });

  test("Right keeps the weight", () => {
    expect(adapt("10x20 10x20", "10x20@8", "first_time")).toBe("10x20");
  });

  test("Hard removes at most 30%", () => {
    expect(adapt("10x50 10x50", "1x50@9.5", "first_time")).toBe("10x35");
  });

  test("Easy after Hard does not return to the hard weight", () => {
    expect(adapt("10x20 10x20 10x20", "5x20@9.5 10x15@6", "first_time")).toBe(
      "10x15",
    );
  });
});

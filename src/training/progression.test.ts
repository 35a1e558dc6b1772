import fc from "fast-check";
import { TEST_START } from "../../dev/testing/testServices";
import { standardSteps } from "../catalog/dials";
import { DUMBBELL_MODELS } from "../catalog/types";
import { DAY, localDayAt } from "./dates";
import { suggest } from "./progression";
import { trainerItem } from "./templates";
import { fromKg, toKg } from "./weights";

const lbToKg = (weightLb) => toKg(weightLb, "lb");

const PRESS = {
  muscleGroup: "chest",
  startWeightKg: lbToKg(15),
  allowsBodyweight: false,
};

/** Returns an earlier workout's sets, planned as 3 × 10 unless `targets` overrides that. */
function createOuting(weightLb, repCounts, targets = {}) {
  return {
    targets: { targetSets: 3, baseReps: 10, targetReps: 10, ...targets },
    sets: repCounts.map((reps) => ({ reps, weightKg: lbToKg(weightLb) })),
  };
}

/** `outings` are listed oldest first, three days apart. Returns `[weightLb, targetReps, advice]`. */
function getSuggestion(outings, options = {}) {
  const {
    model = "manual_a",
    experience = "beginner",
    daysSinceLatest = 3,
    recentWorkouts = [],
  } = options;
  const history = outings.toReversed().map((outing, index) => {
    const startedAt = TEST_START - (daysSinceLatest + 3 * index) * DAY;
    return { ...outing, startedAt, localDay: localDayAt(startedAt) };
  });
  const dial = (options.dial ?? standardSteps(model, "lb")).map(lbToKg);
  const { weightKg, targetReps, advice } = suggest(
    { ...trainerItem("press"), ...options.item },
    { ...PRESS, ...options.exercise },
    history,
    { dial, experience, recentWorkouts, now: TEST_START },
  );
  return [Number(fromKg(weightKg, "lb").toFixed(6)), targetReps, advice];
}

const ON_TARGET = [10, 10, 10];

describe("without history", () => {
  test.each([
    ["beginner", 15],
    ["intermediate", 22.5],
    ["advanced", 30],
  ])("experience %s starts at %d lb", (experience, expectedLb) => {
    expect(getSuggestion([], { experience })).toEqual([
      expectedLb,
      10,
      "first_time",
    ]);
  });

  test("a higher rep target starts lighter", () => {
    const options = { item: { targetReps: 20 } };
    expect(getSuggestion([], options)).toEqual([12.5, 20, "first_time"]);
  });

  test("reps are reduced if the lightest step far exceeds the starting weight", () => {
    const options = {
      model: "manual_b",
      exercise: { startWeightKg: lbToKg(5) },
    };
    expect(getSuggestion([], options)).toEqual([10, 5, "heavy_start"]);
  });
});

describe("after every set reached the target", () => {
  test.each([
    ["manual_a", 22.5],
    ["manual_b", 25],
  ])("20 lb rises by one step of %s", (model, expectedLb) => {
    const history = [createOuting(20, ON_TARGET)];
    expect(getSuggestion(history, { model })).toEqual([
      expectedLb,
      10,
      "step_up",
    ]);
  });

  test("surplus reps earn only one step", () => {
    const history = [createOuting(20, [25, 25, 25])];
    expect(getSuggestion(history)).toEqual([22.5, 10, "step_up"]);
  });

  test("a short extra set is ignored", () => {
    const history = [createOuting(20, [10, 10, 10, 4])];
    expect(getSuggestion(history)).toEqual([22.5, 10, "step_up"]);
  });

  test("lighter sets beyond the plan do not change the working weight", () => {
    const outing = createOuting(20, ON_TARGET);
    outing.sets.push(...createOuting(10, [10, 10, 10, 10]).sets);
    expect(getSuggestion([outing])).toEqual([22.5, 10, "step_up"]);
  });

  test("heavier sets beyond the plan can be the working sets", () => {
    const outing = createOuting(10, ON_TARGET);
    outing.sets.push(...createOuting(20, ON_TARGET).sets);
    expect(getSuggestion([outing])).toEqual([22.5, 10, "step_up"]);
  });

  test("an extra set replaces a failed heavier attempt", () => {
    const outing = createOuting(30, [3], { targetSets: 2 });
    outing.sets.push(...createOuting(20, [10, 10]).sets);
    expect(getSuggestion([outing])).toEqual([22.5, 10, "step_up"]);
  });

  test("the weight holds if a set was skipped", () => {
    expect(getSuggestion([createOuting(20, [10, 10])])).toEqual([
      20,
      10,
      "hold",
    ]);
  });

  test("added reps are kept if a set was skipped", () => {
    const history = [createOuting(52.5, [20, 20], { targetReps: 20 })];
    expect(getSuggestion(history)).toEqual([52.5, 20, "hold"]);
  });

  test("a large step that was logged without targets is kept", () => {
    const history = [
      createOuting(5, [16, 16, 16], { targetReps: 16 }),
      { ...createOuting(10, [6, 6, 6]), targets: null },
    ];
    const dial = [5, 10, 15];
    expect(getSuggestion(history, { dial })).toEqual([10, 8, "build_up"]);
  });

  test("a weight two steps above the last success is not treated as earned", () => {
    const history = [
      createOuting(15, [15, 15, 15], { baseReps: 15, targetReps: 15 }),
      createOuting(20, [5, 5, 5], { baseReps: 5, targetReps: 5 }),
    ];
    const [weightLb] = getSuggestion(history, { item: { targetReps: 15 } });
    expect(weightLb).toBe(15);
  });

  test("the weight holds if only one set was planned", () => {
    const history = [createOuting(20, [10], { targetSets: 1 })];
    expect(getSuggestion(history)).toEqual([20, 10, "hold"]);
  });

  test("the weight holds if the last set used a lighter weight", () => {
    const outing = createOuting(20, [10, 10]);
    outing.sets.push({ reps: 10, weightKg: lbToKg(15) });
    expect(getSuggestion([outing])).toEqual([20, 10, "hold"]);
  });

  test("imported sets without targets earn a step", () => {
    const history = [{ ...createOuting(20, ON_TARGET), targets: null }];
    expect(getSuggestion(history)).toEqual([22.5, 10, "step_up"]);
  });
});

describe("after a miss", () => {
  const miss = createOuting(25, [9, 8, 7]);

  test("the first miss holds the weight", () => {
    expect(getSuggestion([miss])).toEqual([25, 10, "hold"]);
  });

  test("a second consecutive miss steps back", () => {
    expect(getSuggestion([miss, miss])).toEqual([22.5, 10, "step_back"]);
  });

  test("a second miss steps back despite a marginal improvement", () => {
    const history = [miss, createOuting(25, [9, 9, 8])];
    expect(getSuggestion(history)).toEqual([22.5, 10, "step_back"]);
  });

  test("a second miss holds the weight if the shortfall has halved", () => {
    const history = [miss, createOuting(25, [10, 10, 9])];
    expect(getSuggestion(history)).toEqual([25, 10, "closing_in"]);
  });

  test("misses at different weights are not consecutive", () => {
    const history = [createOuting(30, [9, 8, 7]), miss];
    expect(getSuggestion(history)).toEqual([25, 10, "hold"]);
  });

  test("fewer than half the target reps steps back immediately", () => {
    const history = [createOuting(25, [4, 3, 3])];
    expect(getSuggestion(history)).toEqual([20, 10, "too_heavy"]);
  });

  test("a step back asks for no more reps than were completed at that weight", () => {
    const history = [createOuting(22.5, ON_TARGET), miss, miss];
    expect(getSuggestion(history)).toEqual([22.5, 10, "step_back"]);
  });

  test("at the lightest step the reps are reduced instead", () => {
    expect(getSuggestion([createOuting(5, [7, 6, 6])])).toEqual([
      5,
      7,
      "build_up",
    ]);
  });
});

describe("retrying a step that was missed by two reps a set", () => {
  const success = createOuting(22.5, ON_TARGET);
  const miss = createOuting(25, [9, 8, 7]);

  test("requires more reps first", () => {
    const history = [success, miss, miss, success];
    expect(getSuggestion(history)).toEqual([22.5, 12, "reps_before_retry"]);
  });

  test("is suggested after four more reps than last earned it", () => {
    const improved = createOuting(22.5, [14, 14, 14], { targetReps: 14 });
    const history = [success, miss, miss, improved];
    expect(getSuggestion(history)).toEqual([25, 10, "step_up"]);
  });

  test("measures the miss against today's rep target", () => {
    const missAtEight = createOuting(25, [8, 7, 6], {
      baseReps: 8,
      targetReps: 8,
    });
    const history = [success, missAtEight, success];
    expect(getSuggestion(history)).toEqual([22.5, 12, "reps_before_retry"]);
  });
});

describe("before a large step", () => {
  const options = { model: "manual_b" };

  test.each([
    [10, 12],
    [12, 14],
  ])("%d reps at 10 lb rise to %d", (reps, expectedReps) => {
    const history = [
      createOuting(10, [reps, reps, reps], { targetReps: reps }),
    ];
    expect(getSuggestion(history, options)).toEqual([
      10,
      expectedReps,
      "reps_before_jump",
    ]);
  });

  test("the step is taken with fewer reps once the added reps are reached", () => {
    const history = [createOuting(10, [14, 14, 14], { targetReps: 14 })];
    expect(getSuggestion(history, options)).toEqual([15, 8, "big_step_up"]);
  });

  test("the reps return to the target after the step", () => {
    const history = [createOuting(15, [8, 8, 8], { targetReps: 8 })];
    expect(getSuggestion(history, options)).toEqual([15, 10, "build_up"]);
  });

  test("falling short of the added reps is not a miss", () => {
    const outing = createOuting(10, [12, 11, 11], { targetReps: 12 });
    expect(getSuggestion([outing, outing], options)).toEqual([
      10,
      12,
      "reps_before_jump",
    ]);
  });

  test.each([
    ["legs", [15, 10, "step_up"]],
    ["core", [10, 12, "reps_before_jump"]],
  ])(
    "the body load of a %s exercise counts towards the step size",
    (muscleGroup, expected) => {
      const history = [createOuting(10, ON_TARGET)];
      expect(
        getSuggestion(history, { ...options, exercise: { muscleGroup } }),
      ).toEqual(expected);
    },
  );
});

describe("at the heaviest step", () => {
  test("reps are added", () => {
    expect(getSuggestion([createOuting(52.5, ON_TARGET)])).toEqual([
      52.5,
      12,
      "reps_at_top",
    ]);
  });

  test("added reps stop at 30", () => {
    const history = [createOuting(52.5, [30, 30, 30], { targetReps: 30 })];
    expect(getSuggestion(history)).toEqual([52.5, 30, "reps_at_top"]);
  });
});

describe("with a changed rep target", () => {
  test.each([
    [3, 25],
    [20, 15],
  ])(
    "3 × 10 at 20 lb converts to %d reps at %d lb",
    (targetReps, expectedLb) => {
      const history = [createOuting(20, ON_TARGET)];
      expect(getSuggestion(history, { item: { targetReps } })).toEqual([
        expectedLb,
        targetReps,
        "new_rep_target",
      ]);
    },
  );

  test("the weight rises by at most two steps", () => {
    const history = [
      createOuting(15, [30, 30, 30], { baseReps: 30, targetReps: 30 }),
    ];
    expect(getSuggestion(history, { item: { targetReps: 5 } })).toEqual([
      20,
      5,
      "new_rep_target",
    ]);
  });

  test("an earned step is kept at a slightly lower target", () => {
    const history = [createOuting(30, ON_TARGET)];
    expect(getSuggestion(history, { item: { targetReps: 9 } })).toEqual([
      35,
      9,
      "step_up",
    ]);
  });
});

describe("after a break", () => {
  const history = [createOuting(50, ON_TARGET)];
  const weeklyWorkouts = Array.from(
    { length: 12 },
    (_, index) => TEST_START - (12 - index) * 7 * DAY,
  );

  test.each([
    [14, [52.5, 10, "step_up"]],
    [15, [45, 10, "after_break"]],
    [85, [40, 10, "after_break"]],
    [366, [30, 10, "after_break"]],
  ])("%d days without training gives %j", (daysSinceLatest, expected) => {
    expect(getSuggestion(history, { daysSinceLatest })).toEqual(expected);
  });

  test.each([
    [84, [52.5, 10, "step_up"]],
    [85, [40, 10, "after_break"]],
  ])(
    "%d days of training other exercises gives %j",
    (daysSinceLatest, expected) => {
      const options = { daysSinceLatest, recentWorkouts: weeklyWorkouts };
      expect(getSuggestion(history, options)).toEqual(expected);
    },
  );
});

describe("with history from another dial", () => {
  test("a held weight moves to a lighter step with equivalent reps", () => {
    const history = [createOuting(22.5, [10, 10, 9])];
    expect(getSuggestion(history, { model: "manual_b" })).toEqual([
      20,
      10,
      "nearest_step",
    ]);
  });

  test("a weight above the range becomes the heaviest step with more reps", () => {
    expect(getSuggestion([createOuting(70, ON_TARGET)])).toEqual([
      52.5,
      23,
      "nearest_step",
    ]);
  });
});

describe("with a template weight", () => {
  const history = [createOuting(40, ON_TARGET)];

  test("the weight overrides the history", () => {
    const item = { weightKg: lbToKg(20) };
    expect(getSuggestion(history, { item })).toEqual([20, 10, "own_weight"]);
  });

  test("a weight off the dial is snapped", () => {
    const item = { weightKg: lbToKg(21) };
    expect(getSuggestion(history, { item })).toEqual([
      20,
      10,
      "nearest_to_own",
    ]);
  });
});

describe("for arbitrary history", () => {
  const repTarget = fc.integer({ min: 1, max: 50 });
  const setCount = fc.integer({ min: 1, max: 10 });
  const set = fc.record({
    reps: fc.oneof(fc.nat(15), fc.nat(500)),
    weightKg: fc.constantFrom(0, 1, 10, 11.34, lbToKg(5), lbToKg(52.5), 100),
  });
  const outing = fc.record({
    targets: fc.option(
      fc.record({
        targetSets: setCount,
        baseReps: repTarget,
        targetReps: repTarget,
      }),
    ),
    // `readLatestOutings` omits workouts without a single rep.
    sets: fc
      .array(set, { maxLength: 5 })
      .filter((sets) => sets.some(({ reps }) => reps > 0)),
  });
  const options = fc.record({
    model: fc.constantFrom(...DUMBBELL_MODELS),
    daysSinceLatest: fc.constantFrom(-2, 3, 3, 30, 400),
    item: fc.record({ targetSets: setCount, targetReps: repTarget }),
    exercise: fc.record({
      allowsBodyweight: fc.boolean(),
      muscleGroup: fc.constantFrom("chest", "legs", "core"),
      startWeightKg: fc.constantFrom(0, 2, 10),
    }),
  });

  test("the suggestion is a dial step with 1 to 50 whole reps", () => {
    const property = fc.property(
      fc.array(outing, { maxLength: 4 }),
      options,
      (history, generated) => {
        const [weightLb, targetReps] = getSuggestion(history, generated);
        const steps = standardSteps(generated.model, "lb");
        expect(
          generated.exercise.allowsBodyweight ? [0, ...steps] : steps,
        ).toContain(weightLb);
        expect(Number.isInteger(targetReps)).toBe(true);
        expect(targetReps).toBeGreaterThanOrEqual(1);
        expect(targetReps).toBeLessThanOrEqual(50);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});

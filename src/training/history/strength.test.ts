import { addDays } from "../dates";
import { findBiggestGain, getStrengthTrend, getVerdict } from "./strength";

const FIRST_DAY = "2026-01-05";
const ARM_KG = 1.5;

function getExercise(id) {
  return {
    muscleGroup: "chest",
    loadType: ["bodyweight", "assisted"].includes(id) ? id : "dumbbell",
  };
}

/** One set a week from `firstWeek` on. A number is the whole load of a set of 10 reps. */
function createWeeks(exerciseId, results, firstWeek = 0) {
  return results.map((result, index) => ({
    exerciseId,
    day: addDays(FIRST_DAY, 7 * (firstWeek + index)),
    reps: 10,
    seconds: null,
    weightKg: 0,
    ...(typeof result === "number" ? { weightKg: result - ARM_KG } : result),
  }));
}

function getTrend(...lifts) {
  return getStrengthTrend(lifts.flat(), getExercise, FIRST_DAY);
}

function getChanges(...lifts) {
  return getTrend(...lifts).points.map(
    ({ value }) => Math.round(value * 1000) / 10,
  );
}

const RISING_PRESS = createWeeks("press", [10, 11, 12.1, 13.31]);

describe("the overall trend", () => {
  test("is the geometric mean of the lifts' changes", () => {
    expect(
      getChanges(
        createWeeks("press", [10, 12.1]),
        createWeeks("row", [30, 30]),
      ),
    ).toEqual([0, 10]);
  });

  test("does not move when a heavier lift is added", () => {
    expect(getChanges(RISING_PRESS, createWeeks("row", [40, 44], 2))).toEqual([
      0, 10, 21, 33.1,
    ]);
  });

  test("does not move when a heavier lift is dropped", () => {
    expect(getChanges(RISING_PRESS, createWeeks("row", [40, 44]))).toEqual([
      0, 10, 21, 33.1,
    ]);
  });

  test("carries on through a change of every lift", () => {
    expect(
      getChanges(
        createWeeks("row", [40, 44]),
        createWeeks("press", [10, 11], 2),
      ),
    ).toEqual([0, 10, 10, 21]);
  });

  test("ignores one light day", () => {
    expect(getChanges(createWeeks("press", [20, 20, 12]))).toEqual([0, 0, 0]);
  });

  test("falls after three light days", () => {
    expect(getChanges(createWeeks("press", [20, 18, 18, 18]))).toEqual([
      0, 0, 0, -10,
    ]);
  });

  test("starts after the trials of a first weight", () => {
    expect(getChanges(createWeeks("press", [5, 10, 20, 22]))).toEqual([0, 10]);
  });

  test("is empty while no lift is repeated", () => {
    expect(
      getChanges(createWeeks("press", [10]), createWeeks("row", [20], 1)),
    ).toEqual([]);
  });

  test("does not count the return from a weak first day as a gain", () => {
    expect(getChanges(createWeeks("press", [20, 17, 20], -1))).toEqual([0, 0]);
  });
});

test.each([
  ["rising", "more weight", "press", [20, 22]],
  [
    "rising",
    "more reps at bodyweight",
    "bodyweight",
    [{ reps: 10 }, { reps: 12 }],
  ],
  [
    "rising",
    "a longer hold",
    "bodyweight",
    [
      { reps: 0, seconds: 30 },
      { reps: 0, seconds: 40 },
    ],
  ],
  [
    "rising",
    "less assistance",
    "assisted",
    [{ weightKg: 30 }, { weightKg: 25 }],
  ],
  ["steady", "three repeats of a best", "press", [20, 22, 22, 22, 22]],
  [
    "steady",
    "fewer reps after a step up",
    "press",
    [12, 7, 8, 9, 10].map((reps, index) => ({
      reps,
      weightKg: index === 0 ? 23 : 24,
    })),
  ],
  ["stalled", "four repeats of a best", "press", [20, 22, 22, 22, 22, 22]],
  ["stalled", "a lasting loss", "press", [22, 20, 20, 20]],
])("a lift is %s with %s", (status, _description, exerciseId, results) => {
  expect(getTrend(createWeeks(exerciseId, results)).lifts).toMatchObject([
    { status },
  ]);
});

test("a lift that was dropped over six weeks ago is not listed", () => {
  const { lifts } = getTrend(
    createWeeks("row", [40, 44]),
    createWeeks("press", [10, 11], 7),
  );
  expect(lifts).toMatchObject([{ exerciseId: "press" }]);
});

test.each([
  [0.02, "up"],
  [0.01, "level"],
  [-0.01, "level"],
  [-0.02, "down"],
])("a change of %d is %s", (change, verdict) => {
  expect(getVerdict(change)).toBe(verdict);
});

test("the biggest gain is relative to the lift's level before the period", () => {
  const sets = [
    ...createWeeks("row", [40, 44], -1),
    ...createWeeks("press", [10, 8, 12], -2),
  ];
  expect(findBiggestGain(sets, getExercise, FIRST_DAY)).toMatchObject({
    exerciseId: "press",
    change: expect.closeTo(0.2),
  });
});

test("a period without a gain has no biggest gain", () => {
  expect(
    findBiggestGain(createWeeks("row", [40, 40], -1), getExercise, FIRST_DAY),
  ).toBeNull();
});

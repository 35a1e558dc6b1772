import { createItem } from "../../../dev/testing";
import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import { SECOND } from "../../training/dates";
import { selectRestDeadline } from "../workout/selectors";
import { selectSensedSetEnd } from "./setEnd";
import { logSetIfOver } from "./thunks";

const SUPERSET = ["floor-press", "floor-fly"].map((id) => ({
  ...createItem(id),
  supersetId: 1,
}));

/** `stillSec` is the time from the first run's last rep to the second run's first. */
async function liftTwoRuns({ items, firstCount, stillSec, secondCount }) {
  const app = await startPairedWorkout(items);
  await app.liftReps(firstCount);
  await app.liftReps(1, stillSec);
  await app.liftReps(secondCount - 1);
  return app;
}

test.each([
  { firstCount: 10, stillSec: 30, secondCount: 10, expected: [10, 10] },
  { firstCount: 10, stillSec: 20, secondCount: 3, expected: [10, 3] },
  { firstCount: 10, stillSec: 19, secondCount: 3, expected: [13] },
  { firstCount: 10, stillSec: 20, secondCount: 2, expected: [10] },
  { firstCount: 7, stillSec: 25, secondCount: 3, expected: [10] },
  { firstCount: 7, stillSec: 44, secondCount: 3, expected: [10] },
  { firstCount: 7, stillSec: 45, secondCount: 3, expected: [7, 3] },
])(
  "$firstCount reps of 10, $stillSec s of stillness and $secondCount more log $expected",
  async ({ expected, ...runs }) => {
    const app = await liftTwoRuns(runs);
    await app.completeSet();
    const sets = await app.readStoredSets();
    expect(sets.map(({ reps }) => reps)).toEqual(expected);
  },
);

test("a pause between the sides of a one-sided set does not end it", async () => {
  const items = [createItem("one-arm-row")];
  const app = await liftTwoRuns({
    items,
    firstCount: 10,
    stillSec: 30,
    secondCount: 10,
  });
  await app.completeSet();
  expect(app.describeSets()).toEqual(["one-arm-row 10 × 10"]);
});

test("a rep after the set is over says what starts the next", async () => {
  const app = await liftTwoRuns({
    firstCount: 10,
    stillSec: 30,
    secondCount: 1,
  });
  expect(app.getSensorStatus()).toBe("setOver");
});

test("the stillness is measured across a kill", async () => {
  const app = await startPairedWorkout();
  await app.liftReps(10);
  await app.relaunch(30 * SECOND);
  await app.liftReps(3);
  expect(app.describeSets()).toEqual(["floor-press 10 × 10"]);
});

test("a run after the workout's last set is an extra set", async () => {
  const items = [createItem("floor-press", 1)];
  const app = await liftTwoRuns({
    items,
    firstCount: 10,
    stillSec: 60,
    secondCount: 8,
  });
  await app.completeSet();
  expect(app.describeSets()).toEqual([
    "floor-press 10 × 10",
    "floor-press 8 × 10",
  ]);
});

describe("in a superset lifted at 3 s a rep", () => {
  test.each([
    [10, 6, ["floor-press 10 × 10", "floor-fly 3 × 10"]],
    [10, 5, ["floor-press 13 × 10"]],
    [7, 10, ["floor-press 10 × 10"]],
  ])(
    "%i reps of 10, %i s of stillness and 3 more log %j",
    async (firstCount, stillSec, expected) => {
      const app = await liftTwoRuns({
        items: SUPERSET,
        firstCount,
        stillSec,
        secondCount: 3,
      });
      await app.completeSet();
      expect(app.describeSets()).toEqual(expected);
    },
  );

  test("slow reps past the target that start no run stay in the set", async () => {
    const app = await liftTwoRuns({
      items: SUPERSET,
      firstCount: 10,
      stillSec: 7,
      secondCount: 2,
    });
    await app.completeSet();
    expect(app.describeSets()).toEqual(["floor-press 12 × 10"]);
  });
});

describe("logging without a tap", () => {
  async function liftAndCheck(repCount, stillSec) {
    const app = await startPairedWorkout();
    await app.liftReps(repCount);
    const lastRepAt = app.services.now();
    await app.waitSeconds(stillSec);
    await app.dispatch(logSetIfOver());
    return { app, lastRepAt };
  }

  test("exposes the last rep and the time at which the set is over", async () => {
    const { app, lastRepAt } = await liftAndCheck(10, 5);
    expect(app.select(selectSensedSetEnd)).toEqual({
      plannedSetId: app.getCurrentSet().id,
      lastRepAt,
      overAt: lastRepAt + 20 * SECOND,
    });
  });

  test("is postponed by a rep", async () => {
    const { app } = await liftAndCheck(10, 19);
    await app.performReps(1);
    await app.waitSeconds(19);
    await app.dispatch(logSetIfOver());
    expect(app.describeSets()).toEqual([]);
  });

  test("dates the set and its rest from the last rep", async () => {
    const { app, lastRepAt } = await liftAndCheck(10, 20);
    expect(app.getActiveWorkout().sets).toMatchObject([
      { reps: 10, completedAt: lastRepAt },
    ]);
    expect(app.select(selectRestDeadline)).toBe(lastRepAt + 60 * SECOND);
  });

  test("does not log one or two reps against a higher target", async () => {
    const { app } = await liftAndCheck(2, 60);
    expect(app.describeSets()).toEqual([]);
  });

  test("does not log a set that may be missing reps", async () => {
    const { app } = await liftAndCheck(5, 0);
    await app.dropConnection();
    await app.restoreConnection();
    expect(app.select(selectSensedSetEnd)).toBeNull();
  });
});

import { createItem } from "../../../dev/testing";
import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import { SECOND } from "../../training/dates";
import { changeSetKind } from "../workout/planThunks";
import { skipRest } from "../workout/restThunks";
import { selectFollowingSet } from "../workout/selectors";
import { undoSet } from "../workout/setThunks";
import { selectDropSetDeadline } from "./setEnd";

const FIRST_SET = "floor-press 10 × 10";
const DROP_SET = "floor-press 6 × 5 drop";
const ONE_SET_EACH = [createItem("floor-press", 1), createItem("floor-fly", 1)];

async function liftFirstSet(items?) {
  const app = await startPairedWorkout(items);
  await app.liftReps(10);
  return app;
}

/** Dials `weightKg`, lifts six reps of which the first comes after `delaySec`, and completes the set. */
async function liftSecondSet(app, weightKg, delaySec) {
  await app.setDial(weightKg);
  await app.liftReps(1, delaySec);
  await app.liftReps(5);
  await app.completeSet();
}

describe("after an exercise's last set", () => {
  test.each([
    [5, 15, DROP_SET],
    [5, 16, "floor-fly 6 × 5"],
    [5, 30, "floor-fly 6 × 5"],
    [15, 10, "floor-fly 6 × 15"],
  ])(
    "a run at %i kg after %i s is %s",
    async (weightKg, delaySec, expected) => {
      const app = await liftFirstSet(ONE_SET_EACH);
      await liftSecondSet(app, weightKg, delaySec);
      expect(app.describeSets()).toEqual([FIRST_SET, expected]);
    },
  );
});

test("a drop set uses up no planned set", async () => {
  const app = await liftFirstSet();
  await liftSecondSet(app, 5, 10);
  expect(app.describeSets()).toEqual([FIRST_SET, DROP_SET]);
  expect(app.getCurrentSet()).toMatchObject({
    number: 2,
    count: 3,
    weightKg: 10,
  });
  expect(app.getEntry().reps).toBe(0);
});

test("a drop set can follow Complete Set", async () => {
  const app = await liftFirstSet();
  await app.completeSet();
  await liftSecondSet(app, 5, 10);
  expect(app.describeSets()).toEqual([FIRST_SET, DROP_SET]);
});

test("a drop set can follow a drop set", async () => {
  const app = await liftFirstSet();
  await liftSecondSet(app, 5, 10);
  await liftSecondSet(app, 2.5, 10);
  expect(app.describeSets()).toEqual([
    FIRST_SET,
    DROP_SET,
    "floor-press 6 × 2.5 drop",
  ]);
});

test("a lighter run after Skip rest is the next planned set", async () => {
  const app = await liftFirstSet();
  await app.completeSet();
  await app.dispatch(skipRest());
  await liftSecondSet(app, 5, 10);
  expect(app.describeSets()).toEqual([FIRST_SET, "floor-press 6 × 5"]);
});

test("a lighter run is the superset partner that comes next", async () => {
  const app = await liftFirstSet(
    ONE_SET_EACH.map((item) => ({ ...item, supersetId: 1 })),
  );
  await liftSecondSet(app, 5, 10);
  expect(app.describeSets()).toEqual([FIRST_SET, "floor-fly 6 × 5"]);
});

test("undoing the set during a lighter run adds no drop set", async () => {
  const app = await liftFirstSet(ONE_SET_EACH);
  await app.setDial(5);
  await app.liftReps(2);
  await app.dispatch(undoSet(app.getActiveWorkout().sets[0].id));
  await app.liftReps(4);
  await app.completeSet();
  expect(app.describeSets()).toEqual(["floor-press 6 × 5"]);
});

test("a planned drop set is used instead of an added one", async () => {
  const app = await liftFirstSet();
  await app.dispatch(changeSetKind(app.select(selectFollowingSet).id, "drop"));
  await liftSecondSet(app, 5, 10);
  expect(app.describeSets()).toEqual([FIRST_SET, DROP_SET]);
  expect(app.getCurrentSet().kind).toBe("working");
});

describe("after the workout's last set", () => {
  const items = [createItem("floor-press", 1)];

  test("a lighter dial leaves 15 s for a drop set", async () => {
    const app = await liftFirstSet(items);
    await app.setDial(5);
    expect(app.select(selectDropSetDeadline)).toBe(
      app.services.now() + 15 * SECOND,
    );
  });

  test("a drop set is added", async () => {
    const app = await liftFirstSet(items);
    await liftSecondSet(app, 5, 10);
    expect(app.describeSets()).toEqual([FIRST_SET, DROP_SET]);
  });
});

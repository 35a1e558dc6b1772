import { createItem } from "../../../dev/testing";
import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import { enterValues } from "../workout/draftThunks";
import { flushBacklog } from "./backlog";

const FIRST_SET = { reps: 6, weightKg: 10, source: "sensor" };
const ONE_SET_EACH = [createItem("floor-press", 1), createItem("floor-fly", 1)];

async function changeWeightAfterSixReps(items?) {
  const app = await startPairedWorkout(items);
  await app.performReps(6);
  await app.setDial(7.5);
  return app;
}

describe("a weight change after a rep", () => {
  test("logs the set at the previous weight", async () => {
    const app = await changeWeightAfterSixReps();
    expect(await app.readStoredSets()).toEqual([FIRST_SET]);
  });

  test("starts the next set without rest", async () => {
    const app = await changeWeightAfterSixReps();
    expect(app.isResting()).toBe(false);
    await app.waitSeconds(30);
    await app.performReps(4);
    expect(app.getCurrentSet()).toMatchObject({ number: 2, count: 3 });
    expect(app.getEntry()).toEqual({
      reps: 4,
      weightKg: 7.5,
      source: "sensor",
    });
  });

  test("leads to the rest and the next exercise after an exercise's last set", async () => {
    const app = await changeWeightAfterSixReps(ONE_SET_EACH);
    expect(app.isResting()).toBe(true);
    expect(app.getCurrentSet().exercise.id).toBe("floor-fly");
  });

  test("logs one set when the dial passes through five steps", async () => {
    const app = await startPairedWorkout();
    await app.performReps(6);
    await Promise.all([12.5, 15, 17.5, 20, 22.5].map(app.setDial));
    expect(await app.readStoredSets()).toEqual([FIRST_SET]);
  });

  test("assigns each rep of a burst to the weight at which it occurred", async () => {
    const app = await startPairedWorkout();
    await Promise.all([
      app.performReps(6),
      app.setDial(7.5),
      app.performReps(4),
    ]);
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual([
      FIRST_SET,
      { reps: 4, weightKg: 7.5, source: "sensor" },
    ]);
  });

  test("logs the corrected rep count", async () => {
    const app = await startPairedWorkout();
    await app.performReps(6);
    await app.dispatch(enterValues({ reps: 7 }));
    await app.setDial(7.5);
    expect(await app.readStoredSets()).toEqual([
      { reps: 7, weightKg: 10, source: "sensor_edited" },
    ]);
  });
});

describe("Complete Set after a weight change", () => {
  test("starts the rest without logging a second set", async () => {
    const app = await changeWeightAfterSixReps();
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual([FIRST_SET]);
    expect(app.isResting()).toBe(true);
  });

  test("starts the rest when it arrives before the change is applied", async () => {
    const app = await startPairedWorkout();
    await app.performReps(6);
    await Promise.all([app.setDial(7.5), app.completeSet()]);
    expect(await app.readStoredSets()).toEqual([FIRST_SET]);
    expect(app.isResting()).toBe(true);
  });

  test("logs the new set when it arrives in one burst with the change and its reps", async () => {
    const app = await startPairedWorkout();
    await app.performReps(6);
    await Promise.all([
      app.setDial(7.5),
      app.performReps(4),
      app.completeSet(),
    ]);
    expect(await app.readStoredSets()).toEqual([
      FIRST_SET,
      { reps: 4, weightKg: 7.5, source: "sensor" },
    ]);
  });

  test("starts the rest after a relaunch", async () => {
    const app = await changeWeightAfterSixReps();
    await app.relaunch();
    await app.completeSet();
    expect(app.isResting()).toBe(true);
  });
});

describe("a weight event logs nothing", () => {
  test("before the first rep", async () => {
    const app = await startPairedWorkout();
    for (const weightKg of [12.5, 15, 17.5, 20, 22.5])
      await app.setDial(weightKg);
    expect(await app.readStoredSets()).toEqual([]);
    expect(app.getEntry().weightKg).toBe(22.5);
  });

  test("after a total that was entered before the first rep", async () => {
    const app = await startPairedWorkout();
    await app.dispatch(enterValues({ reps: 9 }));
    await app.setDial(20);
    expect(await app.readStoredSets()).toEqual([]);
    expect(app.getEntry()).toMatchObject({ reps: 9, weightKg: 20 });
  });

  test("at an unchanged weight", async () => {
    const app = await startPairedWorkout();
    await app.performReps(6);
    await app.emitWeightEvent(10);
    expect(await app.readStoredSets()).toEqual([]);
    expect(app.getEntry()).toEqual(FIRST_SET);
  });
});

describe("a failed write of the set", () => {
  async function failWriteOnWeightChange() {
    const app = await startPairedWorkout();
    await app.performReps(6);
    app.injectFault({ kind: "diskFull", at: "COMMIT" });
    await app.setDial(7.5);
    return app;
  }

  test("is reported and keeps the set's values", async () => {
    const app = await failWriteOnWeightChange();
    expect(app.getSensorStatus()).toBe("writeFailed");
    expect(app.getEntry()).toEqual(FIRST_SET);
  });

  test("succeeds on a manual retry", async () => {
    const app = await failWriteOnWeightChange();
    await app.dispatch(flushBacklog());
    expect(await app.readStoredSets()).toEqual([FIRST_SET]);
    expect(app.getSensorStatus()).toBe("loggedByDial");
  });

  test("is retried by the next rep, which counts in the next set", async () => {
    const app = await failWriteOnWeightChange();
    await app.performReps(1);
    expect(await app.readStoredSets()).toEqual([FIRST_SET]);
    expect(app.getEntry()).toMatchObject({ reps: 1, weightKg: 7.5 });
  });
});

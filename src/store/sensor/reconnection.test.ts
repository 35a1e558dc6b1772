import { createItem } from "../../../dev/testing";
import {
  launchPairedApp,
  startPairedWorkout,
} from "../../../dev/testing/sensorApp";
import { enterValues } from "../workout/draftThunks";
import { skipRest } from "../workout/restThunks";

async function startAndDisconnect(exerciseId = "floor-press") {
  const app = await startPairedWorkout([createItem(exerciseId)]);
  await app.dropConnection();
  return app;
}

async function startAsleep(exerciseId) {
  const app = await launchPairedApp();
  await app.dropConnection();
  await app.relaunch();
  await app.startWorkout([createItem(exerciseId)]);
  return app;
}

async function disconnectInRest() {
  const app = await startPairedWorkout();
  await app.liftReps(10);
  await app.completeSet();
  await app.dropConnection();
  return app;
}

describe("a set entered without a connection", () => {
  test.each([
    ["a lost dumbbell", startAndDisconnect, "floor-press", 12, 12],
    ["a sleeping dumbbell", startAsleep, "floor-press", 12, 12],
    ["a one-sided lift", startAndDisconnect, "one-arm-row", 10, 20],
  ])(
    "stays manual after reconnecting, with %s",
    async (_title, startWorkout, exerciseId, reps, sensedCount) => {
      const app = await startWorkout(exerciseId);
      await app.dispatch(enterValues({ reps }));
      await app.restoreConnection();
      await app.liftReps(sensedCount);
      expect(app.getSensorStatus()).toBe("manualSet");
      await app.completeSet();
      expect(await app.readStoredSets()).toEqual([
        { reps, weightKg: 10, source: "manual" },
      ]);
    },
  );

  test("is followed by a sensed set", async () => {
    const app = await startAndDisconnect();
    await app.dispatch(enterValues({ reps: 12 }));
    await app.restoreConnection();
    await app.completeSet();
    await app.dispatch(skipRest());
    await app.liftReps(4);
    expect(app.getEntry()).toEqual({ reps: 4, weightKg: 10, source: "sensor" });
  });

  test("is not logged by reconnecting at another weight", async () => {
    const app = await startAndDisconnect();
    await app.dispatch(enterValues({ reps: 9 }));
    await app.setDial(15);
    await app.restoreConnection();
    expect(app.describeSets()).toEqual([]);
    expect(app.getEntry()).toEqual({ reps: 9, weightKg: 10, source: "manual" });
  });

  test("is one set, at the weight lifted, after a turn of the dial in the rest before it", async () => {
    const app = await disconnectInRest();
    await app.setDial(15);
    await app.waitSeconds(60);
    await app.dispatch(enterValues({ reps: 8 }));
    await app.restoreConnection();
    await app.liftReps(8);
    await app.completeSet();
    expect(app.describeSets()).toEqual([
      "floor-press 10 × 10",
      "floor-press 8 × 15",
    ]);
  });

  test("keeps an entered weight whatever is lifted", async () => {
    const app = await startAndDisconnect();
    await app.dispatch(enterValues({ weightKg: 20 }));
    await app.restoreConnection();
    await app.liftReps(8);
    expect(app.getEntry().weightKg).toBe(20);
  });

  test("does not snap the weight that was sensed before the loss", async () => {
    const app = await startPairedWorkout();
    await app.setDial(13.6);
    await app.liftReps(3);
    await app.dropConnection();
    await app.dispatch(enterValues({ reps: 9 }));
    expect(app.getEntry().weightKg).toBe(13.6);
  });
});

describe("reconnecting in a set for which nothing was entered", () => {
  test("keeps the shown reps for Complete Set", async () => {
    const app = await startAndDisconnect();
    await app.liftReps(10);
    await app.restoreConnection();
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual([
      { reps: 10, weightKg: 10, source: "manual" },
    ]);
  });

  test("on the Pairing screen keeps the shown reps too", async () => {
    const app = await startAndDisconnect();
    app.setPlayerFocus(false);
    await app.restoreConnection();
    expect(app.getEntry().reps).toBe(10);
  });

  test("counts from the first sensed rep, and says that reps may be missing", async () => {
    const app = await startAndDisconnect();
    await app.liftReps(4);
    await app.restoreConnection();
    await app.liftReps(1);
    expect(app.getEntry().reps).toBe(1);
    expect(app.getSensorStatus()).toBe("mayMissReps");
  });
});

test("reconnecting during the rest starts the set at 0", async () => {
  const app = await disconnectInRest();
  await app.restoreConnection();
  await app.waitSeconds(60);
  expect(app.getEntry().reps).toBe(0);
  expect(app.getSensorStatus()).toBe("ready");
});

describe("reconnecting in mid-set", () => {
  async function missTwoReps() {
    const app = await startPairedWorkout();
    await app.liftReps(3);
    await app.dropConnection();
    await app.liftReps(2);
    return app;
  }

  test("rebases the counter, and says that reps may be missing", async () => {
    const app = await missTwoReps();
    await app.restoreConnection();
    await app.liftReps(1);
    expect(app.getEntry().reps).toBe(4);
    expect(app.getSensorStatus()).toBe("mayMissReps");
  });

  test("stops the warning once the count is corrected", async () => {
    const app = await missTwoReps();
    await app.restoreConnection();
    await app.dispatch(enterValues({ reps: 5 }));
    expect(app.getSensorStatus()).toBe("corrected");
  });

  test("applies a weight change made while disconnected", async () => {
    const app = await missTwoReps();
    await app.setDial(15);
    await app.restoreConnection();
    expect(app.describeSets()).toEqual(["floor-press 3 × 10"]);
    expect(app.getEntry().weightKg).toBe(15);
  });
});

test("a connection lost before a planned turn of the dial leaves the planned weight", async () => {
  const item = createItem("floor-press");
  const sets = [item.sets[0], { ...item.sets[1], weightKg: 15 }];
  const app = await startPairedWorkout([{ ...item, sets }]);
  await app.liftReps(10);
  await app.completeSet();
  await app.dropConnection();
  expect(app.getEntry()).toEqual({ reps: 10, weightKg: 15, source: "manual" });
});

test("a connection lost before the first turn of the dial leaves the planned weight", async () => {
  const app = await launchPairedApp();
  await app.setDial(20);
  await app.startWorkout([createItem("floor-press")]);
  await app.dropConnection();
  expect(app.getEntry()).toEqual({ reps: 10, weightKg: 10, source: "manual" });
});

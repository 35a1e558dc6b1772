import {
  createItem,
  flushListeners,
  launchTestApp,
} from "../../../dev/testing";
import {
  launchPairedApp,
  startPairedWorkout,
} from "../../../dev/testing/sensorApp";
import { OTHER_DUMBBELL } from "../../../dev/standIns/dumbbellWorld";
import { SECOND } from "../../training/dates";
import { updateProfile } from "../profile/thunks";
import { deleteAllData } from "../wipe";
import { discardWorkout } from "../workout/lifecycleThunks";
import { enterValues } from "../workout/draftThunks";
import { selectTargetWeightKg } from "./playerStatus";
import {
  selectConnectionStatus,
  selectIsBatteryLow,
  selectPairedDevice,
} from "./selectors";
import { forgetDumbbell, pairDumbbell } from "./thunks";

describe("a lost connection", () => {
  test("keeps the reps counted so far", async () => {
    const app = await startPairedWorkout();
    await app.performReps(5);
    await app.dropConnection();
    expect(app.getSensorStatus()).toBe("connectionLost");
    expect(app.getEntry()).toEqual({ reps: 5, weightKg: 10, source: "sensor" });
  });

  test("before the first rep prefills the target and the last dial weight", async () => {
    const app = await startPairedWorkout();
    await app.setDial(15);
    await app.dropConnection();
    expect(app.getEntry()).toEqual({
      reps: 10,
      weightKg: 15,
      source: "manual",
    });
  });

  async function restBeforeSecondExercise() {
    const app = await startPairedWorkout([
      createItem("floor-press", 1),
      createItem("floor-fly"),
    ]);
    await app.setDial(20);
    await app.performReps(10);
    app.services.clock.advance(SECOND);
    await app.completeSet();
    return app;
  }

  test("prefills a new exercise's planned weight if the dial was not turned", async () => {
    const app = await restBeforeSecondExercise();
    await app.dropConnection();
    expect(app.getEntry().weightKg).toBe(10);
  });

  test("keeps the weight that the user dialed for a new exercise", async () => {
    const app = await restBeforeSecondExercise();
    await app.setDial(7.5);
    await app.dropConnection();
    expect(app.getEntry().weightKg).toBe(7.5);
  });

  test("is reported during a bodyweight set too", async () => {
    const app = await startPairedWorkout([createItem("push-up", 3, 0)]);
    await app.dropConnection();
    expect(app.getSensorStatus()).toBe("connectionLost");
  });

  test("keeps the target weight that the user dialed during a set", async () => {
    const app = await startPairedWorkout();
    await app.performReps(5);
    await app.setDial(7.5);
    await app.dropConnection();
    expect(app.select(selectTargetWeightKg)).toBe(7.5);
  });

  test("keeps the target weight that the user dialed during a rest", async () => {
    const app = await startPairedWorkout();
    await app.performReps(10);
    await app.completeSet();
    await app.setDial(12.5);
    await app.dropConnection();
    expect(app.select(selectTargetWeightKg)).toBe(12.5);
  });

  test("after a failed write logs one set for one tap", async () => {
    const app = await startPairedWorkout();
    await app.performReps(6);
    app.injectFault({ kind: "error", at: "INSERT INTO sets" });
    await app.setDial(15);
    app.injectFault({ kind: "error", at: "INSERT INTO sets" });
    await app.dropConnection();
    await app.completeSet();
    expect(await app.readStoredSets()).toMatchObject([{ reps: 6 }]);
  });

  test("lets the user finish the set manually", async () => {
    const app = await startPairedWorkout();
    await app.performReps(5);
    await app.dropConnection();
    await app.dispatch(enterValues({ reps: 10 }));
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual([
      { reps: 10, weightKg: 10, source: "manual" },
    ]);
  });
});

describe("a dumbbell that is unreachable at the start of a workout", () => {
  async function startDisconnectedWorkout() {
    const app = await launchPairedApp();
    await app.dropConnection();
    await app.startWorkout([createItem("floor-press")]);
    return app;
  }

  test("is not reported as a lost connection", async () => {
    const app = await startDisconnectedWorkout();
    expect(app.getSensorStatus()).toBe("notConnected");
  });

  test("is not reported as lost after a relaunch", async () => {
    const app = await startDisconnectedWorkout();
    await app.relaunch();
    expect(app.getSensorStatus()).toBe("notConnected");
  });

  test("logs no set from reps that were entered before it connected", async () => {
    const app = await startDisconnectedWorkout();
    await app.dispatch(enterValues({ reps: 12 }));
    await app.restoreConnection();
    await app.setDial(15);
    expect(await app.readStoredSets()).toEqual([]);
  });

  test("is reported as lost once it has connected and dropped", async () => {
    const app = await startDisconnectedWorkout();
    await app.restoreConnection();
    await app.dropConnection();
    expect(app.getSensorStatus()).toBe("connectionLost");
  });
});

describe("a flapping connection", () => {
  const EXPECTED_SETS = [{ reps: 10, weightKg: 10, source: "sensor" }];

  test("yields one set with every received rep", async () => {
    const app = await startPairedWorkout();
    for (let cycle = 0; cycle < 10; cycle++) {
      await app.performReps(1);
      await app.dropConnection();
      app.services.clock.advance(SECOND);
      await app.restoreConnection();
    }
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual(EXPECTED_SETS);
  });

  test("yields the same set when all events arrive in one tick", async () => {
    const app = await startPairedWorkout();
    const { dumbbell } = app.services;
    for (let cycle = 0; cycle < 10; cycle++) {
      dumbbell.rep();
      dumbbell.stop();
      dumbbell.start();
    }
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual(EXPECTED_SETS);
  });
});

describe("a kill during a set", () => {
  test("keeps the count, and counting continues after the relaunch", async () => {
    const app = await startPairedWorkout();
    await app.performReps(5);
    await app.relaunch(20 * SECOND);
    await app.performReps(3);
    expect(app.getEntry()).toEqual({ reps: 8, weightKg: 10, source: "sensor" });
  });

  test("keeps the count although an earlier write of it failed", async () => {
    const app = await startPairedWorkout();
    app.injectFault({ kind: "error", at: "BEGIN" });
    await app.performReps(1);
    await app.performReps(1);
    await app.relaunch();
    expect(app.getEntry().reps).toBe(2);
  });

  test("keeps the corrections", async () => {
    const app = await startPairedWorkout();
    await app.performReps(5);
    await app.dispatch(enterValues({ reps: 6, weightKg: 12.5 }));
    await flushListeners();
    await app.relaunch();
    expect(app.getEntry()).toEqual({
      reps: 6,
      weightKg: 12.5,
      source: "sensor_edited",
    });
  });

  test("keeps the count when the dumbbell is unreachable at the relaunch", async () => {
    const app = await startPairedWorkout();
    await app.performReps(5);
    await app.dropConnection();
    await app.relaunch();
    expect(app.getEntry().reps).toBe(5);
  });

  test("directly after Complete Set commits does not copy the count to the next set", async () => {
    const app = await startPairedWorkout();
    await app.performReps(5);
    app.injectFault({ kind: "kill", at: "COMMIT" });
    await expect(app.completeSet()).rejects.toThrow("kill");
    await app.relaunch();
    expect(await app.readStoredSets()).toHaveLength(1);
    expect(app.getEntry().reps).toBe(0);
  });

  test("does not restore the count of a discarded workout", async () => {
    const app = await startPairedWorkout();
    await app.performReps(5);
    await app.dispatch(discardWorkout());
    await app.startWorkout([createItem("floor-press")]);
    await app.relaunch();
    expect(app.getEntry().reps).toBe(0);
  });
});

describe("pairing", () => {
  test("stores nothing for an unsupported device", async () => {
    const app = await launchTestApp({ dumbbellModel: "connected" });
    app.services.dumbbell.setOtherNearby(true);
    await expect(
      app.dispatch(pairDumbbell(OTHER_DUMBBELL)),
    ).rejects.toMatchObject({ errorKind: "unsupported" });
    expect(app.select(selectPairedDevice)).toBeNull();
  });

  test.each([
    ["forgetting the dumbbell", forgetDumbbell()],
    ["choosing a manual model", updateProfile({ dumbbellModel: "manual_a" })],
    ["deleting all data", deleteAllData()],
  ])("ends its connection on %s", async (_title, thunk) => {
    const app = await launchPairedApp();
    await app.dispatch(thunk);
    await flushListeners();
    expect(app.select(selectConnectionStatus)).toBe("disconnected");
  });

  test("does not reconnect at launch while a manual model is selected", async () => {
    const app = await launchPairedApp();
    await app.dispatch(updateProfile({ dumbbellModel: "manual_a" }));
    await app.relaunch();
    expect(app.select(selectConnectionStatus)).toBe("disconnected");
  });

  test("reconnects without requesting permission", async () => {
    const app = await startPairedWorkout();
    await app.dropConnection();
    await app.suspendAndResume(SECOND);
    await app.relaunch();
    await app.restoreConnection();
    expect(app.select(selectConnectionStatus)).toBe("connected");
    expect(app.services.dumbbell.world.get().permissionRequests).toBe(0);
  });

  test.each([
    [21, false],
    [20, true],
  ])(
    "reports a battery level of %i as low: %s",
    async (batteryPct, expected) => {
      const app = await launchPairedApp();
      app.services.dumbbell.setBattery(batteryPct);
      await flushListeners();
      expect(app.select(selectIsBatteryLow)).toBe(expected);
    },
  );
});

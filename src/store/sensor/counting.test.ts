import { createItem } from "../../../dev/testing";
import {
  launchPairedApp,
  startPairedWorkout,
} from "../../../dev/testing/sensorApp";
import {
  saveTestExercises,
  TEST_EXERCISES,
} from "../../../dev/testing/testExercises";
import { createRange } from "../../training/templates/ranges";
import { createTemplateItem } from "../../training/templates/templates";
import { skipRest } from "../workout/restThunks";
import { completeSet } from "../workout/setThunks";
import { enterValues } from "../workout/draftThunks";

describe("an active set", () => {
  test("starts at 0 reps and the weight dialled before the workout", async () => {
    const app = await launchPairedApp();
    await app.setDial(17.5);
    await app.startWorkout([createItem("floor-press")]);
    expect(app.getEntry()).toEqual({
      reps: 0,
      weightKg: 17.5,
      source: "sensor",
    });
  });

  test("logs every event of a burst when Complete Set follows in the same tick", async () => {
    const app = await startPairedWorkout();
    await Promise.all([app.setDial(15), app.performReps(8), app.completeSet()]);
    expect(await app.readStoredSets()).toEqual([
      { reps: 8, weightKg: 15, source: "sensor" },
    ]);
  });

  test("is logged once by a double tap", async () => {
    const app = await startPairedWorkout();
    await app.performReps(8);
    const { id } = app.getCurrentSet();
    await Promise.all([
      app.dispatch(completeSet(id)),
      app.dispatch(completeSet(id)),
    ]);
    expect(await app.readStoredSets()).toHaveLength(1);
  });

  test("counts from 0 after the previous set", async () => {
    const app = await startPairedWorkout();
    await app.performReps(8);
    await app.completeSet();
    await app.dispatch(skipRest());
    await app.performReps(3);
    expect(app.getEntry().reps).toBe(3);
  });

  test("excludes reps performed before the workout", async () => {
    const app = await launchPairedApp();
    await app.performReps(5);
    await app.startWorkout([createItem("floor-press")]);
    await app.performReps(1);
    expect(app.getEntry().reps).toBe(1);
  });

  test("does not snap a sensor weight to the dial steps", async () => {
    const app = await startPairedWorkout();
    await app.setDial(13.6);
    await app.performReps(5);
    await app.completeSet();
    expect(await app.readStoredSets()).toMatchObject([{ weightKg: 13.6 }]);
  });

  test("stops counting at 100 reps", async () => {
    const app = await startPairedWorkout();
    await app.performReps(105);
    expect(app.getEntry().reps).toBe(100);
  });

  test("rejects Complete Set while it has no reps", async () => {
    const app = await startPairedWorkout();
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual([]);
    expect(app.isResting()).toBe(false);
    expect(app.getSensorStatus()).toBe("noReps");
  });

  test("reports a dial that differs from the planned weight", async () => {
    const app = await startPairedWorkout();
    expect(app.getSensorStatus()).toBe("ready");
    await app.setDial(15);
    expect(app.getSensorStatus()).toBe("dialMismatch");
  });

  test("keeps the Player's selector results identical across a rep", async () => {
    const app = await startPairedWorkout();
    const [workout, set] = [app.getActiveWorkout(), app.getCurrentSet()];
    await app.performReps(1);
    expect(app.getActiveWorkout()).toBe(workout);
    expect(app.getCurrentSet()).toBe(set);
  });

  test.each([
    [16, 8],
    [15, 8],
    [1, 1],
  ])(
    "of a per-side exercise logs a count of %i as %i reps",
    async (sensedCount, expectedReps) => {
      const app = await startPairedWorkout([createItem("one-arm-row")]);
      await app.performReps(sensedCount);
      await app.completeSet();
      expect(await app.readStoredSets()).toEqual([
        { reps: expectedReps, weightKg: 10, source: "sensor" },
      ]);
    },
  );
});

describe("a correction", () => {
  test.each([{ reps: 9 }, { weightKg: 12.5 }])(
    "of %j logs the set as sensor_edited",
    async (correction) => {
      const app = await startPairedWorkout();
      await app.performReps(8);
      await app.dispatch(enterValues(correction));
      await app.completeSet();
      expect(await app.readStoredSets()).toEqual([
        { reps: 8, weightKg: 10, ...correction, source: "sensor_edited" },
      ]);
    },
  );

  test("is the base that later reps add to", async () => {
    const app = await startPairedWorkout();
    await app.performReps(3);
    await app.dispatch(enterValues({ reps: 5 }));
    await app.performReps(2);
    expect(app.getEntry().reps).toBe(7);
  });

  test.each([
    [5, 12],
    [12, 12],
    [14, 14],
  ])(
    "to 12 before the first rep is the total, so %i sensed reps give %i",
    async (sensedCount, expectedReps) => {
      const app = await startPairedWorkout();
      await app.dispatch(enterValues({ reps: 12 }));
      await app.liftReps(sensedCount);
      expect(app.getEntry().reps).toBe(expectedReps);
    },
  );

  test("back to the sensor's value restores the source", async () => {
    const app = await startPairedWorkout();
    await app.performReps(8);
    await app.dispatch(enterValues({ reps: 9 }));
    await app.dispatch(enterValues({ reps: 8 }));
    expect(app.getEntry().source).toBe("sensor");
  });

  test("logs a set for which the sensor counted nothing", async () => {
    const app = await startPairedWorkout();
    await app.dispatch(enterValues({ reps: 10 }));
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual([
      { reps: 10, weightKg: 10, source: "sensor_edited" },
    ]);
  });
});

describe("a dumbbell exercise at a weight of 0", () => {
  const MANUAL_SET = { reps: 10, weightKg: 0, source: "manual" };
  const STEP_UPS = [createItem("step-up", 3, 0)];

  test("stays unloaded after two sensed reps", async () => {
    const app = await startPairedWorkout(STEP_UPS);
    await app.liftReps(2);
    await app.setDial(15);
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual([MANUAL_SET]);
  });

  test("takes the dial's weight with the third sensed rep", async () => {
    const app = await startPairedWorkout(STEP_UPS);
    await app.liftReps(3);
    expect(app.getEntry()).toEqual({ reps: 2, weightKg: 10, source: "sensor" });
  });

  test("takes the dial's weight instead of the step that a tap on + gave it", async () => {
    const app = await startPairedWorkout(STEP_UPS);
    await app.dispatch(enterValues({ weightKg: 2.5 }));
    await app.liftReps(20);
    await app.completeSet();
    expect(app.describeSets()).toEqual(["step-up 10 × 10"]);
  });

  test("ignores sensor events once the user enters a weight of 0", async () => {
    const app = await startPairedWorkout([createItem("squat")]);
    await app.dispatch(enterValues({ weightKg: 0 }));
    await app.performReps(4);
    await app.setDial(15);
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual([MANUAL_SET]);
  });
});

test.each(TEST_EXERCISES)(
  "a set of $metric with the load type $loadType ignores the sensor",
  async ({ id, metric }) => {
    const app = await launchPairedApp();
    await saveTestExercises(app);
    await app.startWorkout([
      createTemplateItem(id, 3, createRange(metric, 10), 10),
    ]);
    const expectedValues = { ...app.getEntry(), source: "manual" };
    await app.performReps(4);
    await app.setDial(15);
    await app.completeSet();
    expect(await app.readStoredSets()).toEqual([expectedValues]);
  },
);

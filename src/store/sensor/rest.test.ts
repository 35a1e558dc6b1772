import { createItem } from "../../../dev/testing";
import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import EXERCISES from "../../catalog/data/exercises.json";
import { SECOND } from "../../training/dates";
import { checkRest, skipRest } from "../workout/restThunks";

async function startRest() {
  const app = await startPairedWorkout();
  await app.performReps(8);
  await app.completeSet();
  return app;
}

describe("a new run during rest", () => {
  async function liftInRest(repCount, startSec = 20) {
    const app = await startRest();
    await app.waitSeconds(startSec);
    await app.liftReps(repCount, 2);
    return app;
  }

  test("does not end the rest with two reps", async () => {
    const app = await liftInRest(2);
    expect(app.isResting()).toBe(true);
  });

  test("ends the rest with its third rep, and counts whole", async () => {
    const app = await liftInRest(3);
    expect(app.isResting()).toBe(false);
    expect(app.getEntry()).toEqual({ reps: 3, weightKg: 10, source: "sensor" });
  });

  test("counts whole if it begins 5 s before the rest ends", async () => {
    const app = await liftInRest(10, 55);
    expect(app.getEntry().reps).toBe(10);
  });

  test.each([2, 4])(
    "counts whole if Skip rest follows its first %i reps",
    async (repCount) => {
      const app = await liftInRest(repCount);
      await app.dispatch(skipRest());
      await app.liftReps(10 - repCount);
      expect(app.getEntry().reps).toBe(10);
    },
  );

  test("is shown as soon as the rest ends", async () => {
    const app = await liftInRest(2, 55);
    await app.waitSeconds(1);
    expect(app.getEntry().reps).toBe(2);
  });

  test("keeps a rep that arrives while Skip rest is being written", async () => {
    const app = await liftInRest(1);
    await Promise.all([app.dispatch(skipRest()), app.performReps(1)]);
    expect(app.getEntry().reps).toBe(2);
  });

  test("is discarded if it stops before the rest ends", async () => {
    const app = await liftInRest(2);
    await app.waitSeconds(40);
    await app.liftReps(1);
    expect(app.getEntry().reps).toBe(1);
  });

  test("is ended by a weight change", async () => {
    const app = await liftInRest(2);
    await app.setDial(15);
    await app.liftReps(2);
    expect(app.isResting()).toBe(true);
  });

  test("does not hide a lost connection", async () => {
    const app = await liftInRest(2);
    await app.dropConnection();
    expect(app.getSensorStatus()).toBe("connectionLost");
  });

  test.each([
    [8, false],
    [8.5, true],
  ])(
    "of reps %d s apart leaves the rest running: %s",
    async (repSec, expected) => {
      const app = await liftInRest(0);
      await app.liftReps(3, repSec);
      expect(app.isResting()).toBe(expected);
    },
  );
});

test("a run of a slow exercise allows twice its planned rep time", async () => {
  const { id, secondsPerRep } = EXERCISES.find(
    (exercise) =>
      exercise.secondsPerRep > 4 &&
      exercise.loadType === "dumbbell" &&
      exercise.metric === "reps",
  );
  const app = await startPairedWorkout([createItem(id)]);
  await app.performReps(20);
  await app.completeSet();
  await app.waitSeconds(5);
  await app.liftReps(3, 2 * secondsPerRep);
  expect(app.isResting()).toBe(false);
});

describe("a run that continues from the set just logged", () => {
  test("does not end the rest", async () => {
    const app = await startRest();
    await app.liftReps(4);
    expect(app.isResting()).toBe(true);
  });

  test("is not counted by Skip rest", async () => {
    const app = await startRest();
    await app.liftReps(3);
    await app.dispatch(skipRest());
    await app.liftReps(1);
    expect(app.getEntry().reps).toBe(1);
  });
});

test("a run does not end the rest before a bodyweight set", async () => {
  const app = await startPairedWorkout([
    createItem("floor-press", 1),
    createItem("push-up", 1, 0),
  ]);
  await app.liftReps(10);
  await app.completeSet();
  await app.waitSeconds(20);
  await app.liftReps(5);
  expect(app.isResting()).toBe(true);
});

test("a rep after the deadline counts before the rest timer fires", async () => {
  const app = await startRest();
  app.services.clock.advance(60 * SECOND);
  await app.performReps(1);
  await app.dispatch(checkRest());
  expect(app.getEntry().reps).toBe(1);
});

test("a weight change during rest sets the next set's weight", async () => {
  const app = await startRest();
  await app.setDial(15);
  expect(app.isResting()).toBe(true);
  await app.dispatch(skipRest());
  expect(app.getEntry()).toEqual({ reps: 0, weightKg: 15, source: "sensor" });
});

test("a duplicate of the previous set's last rep is not counted", async () => {
  const app = await startRest();
  await app.dispatch(skipRest());
  await app.emitRepEvents([8]);
  expect(app.getEntry().reps).toBe(0);
});

test("a weight chosen between two sets of an exercise is not a mismatch", async () => {
  const app = await startRest();
  await app.setDial(15);
  await app.dispatch(skipRest());
  expect(app.getSensorStatus()).toBe("ready");
});

test("the notification names a weight chosen between two sets of an exercise", async () => {
  const app = await startRest();
  await app.setDial(15);
  expect(app.services.scheduledAlert().body).toBe(
    "Floor Press, set 2 of 3: 8 × 15 kg",
  );
});

test("the notification names a new exercise's planned weight, not the dial's", async () => {
  const app = await startPairedWorkout([
    createItem("floor-press", 1, 10),
    createItem("floor-fly", 3, 5),
  ]);
  await app.performReps(8);
  await app.completeSet();
  expect(app.services.scheduledAlert().body).toMatch(/^Floor Fly.* × 5 kg$/);
});

import { createItem } from "../../../dev/testing";
import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import { SECOND } from "../../training/dates";
import { checkRest, skipRest } from "../workout/planThunks";
import { startSetNow } from "./thunks";

async function startRest() {
  const app = await startPairedWorkout();
  await app.performReps(8);
  await app.completeSet();
  return app;
}

test("reps during rest raise the offer instead of counting", async () => {
  const app = await startRest();
  await app.performReps(3);
  expect(app.getEntry().reps).toBe(0);
  expect(app.getSensorStatus()).toBe("repsDuringRest");
});

test("accepting the offer ends the rest and counts its reps", async () => {
  const app = await startRest();
  await app.performReps(3);
  await app.dispatch(startSetNow());
  expect(app.isResting()).toBe(false);
  expect(app.getEntry()).toEqual({ reps: 3, weightKg: 10, source: "sensor" });
});

test("accepting the offer twice counts its reps once", async () => {
  const app = await startRest();
  await app.performReps(3);
  await Promise.all([app.dispatch(startSetNow()), app.dispatch(startSetNow())]);
  expect(app.getEntry().reps).toBe(3);
});

test("a rep that arrives while the acceptance is being written counts", async () => {
  const app = await startRest();
  await app.performReps(3);
  await Promise.all([app.dispatch(startSetNow()), app.performReps(1)]);
  expect(app.getEntry().reps).toBe(4);
});

test("Skip rest discards the reps performed during rest", async () => {
  const app = await startRest();
  await app.performReps(3);
  await app.dispatch(skipRest());
  await app.performReps(1);
  expect(app.getEntry().reps).toBe(1);
});

test("an expired rest discards the reps performed during it", async () => {
  const app = await startRest();
  await app.performReps(3);
  app.services.clock.advance(60 * SECOND);
  await app.dispatch(checkRest());
  expect(app.getEntry().reps).toBe(0);
  expect(app.getSensorStatus()).toBe("ready");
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

test("a weight change during rest withdraws the offer and logs nothing", async () => {
  const app = await startRest();
  await app.performReps(3);
  await app.setDial(15);
  expect(app.getSensorStatus()).toBe("hidden");
  expect(await app.readStoredSets()).toHaveLength(1);
});

test("a duplicate of the previous set's last rep raises no offer", async () => {
  const app = await startRest();
  await app.emitRepEvents([8]);
  expect(app.getSensorStatus()).toBe("hidden");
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
    "Floor Press, set 2 of 3: 10 × 15 kg",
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

import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import { undoSet } from "../workout/setThunks";
import { enterValues } from "../workout/draftThunks";

let app;
beforeEach(async () => {
  app = await startPairedWorkout();
  await app.performReps(8);
});

function undoLastSet() {
  return app.dispatch(undoSet(app.getActiveWorkout().sets.at(-1).id));
}

test("the first sensed rep after an undo starts the count again", async () => {
  await app.completeSet();
  await undoLastSet();
  await app.liftReps(10);
  expect(app.getEntry()).toEqual({ reps: 10, weightKg: 10, source: "sensor" });
});

test("an undone set keeps its values until a rep is sensed, wherever the dial is", async () => {
  await app.setDial(15);
  await undoLastSet();
  expect(app.getEntry()).toMatchObject({ reps: 8, weightKg: 10 });
  expect(app.getSensorStatus()).toBe("awaitingRep");
});

test("an undone set's sensed weight does not snap", async () => {
  await app.setDial(13.6);
  await app.liftReps(8);
  await app.completeSet();
  await undoLastSet();
  expect(app.getEntry().weightKg).toBe(13.6);
});

test("a weight change after an undo does not log the set again", async () => {
  await app.completeSet();
  await undoLastSet();
  await app.setDial(15);
  await app.performReps(10);
  await app.completeSet();
  expect(await app.readStoredSets()).toEqual([
    { reps: 10, weightKg: 15, source: "sensor" },
  ]);
});

test("a set undone without a connection is counted again after reconnecting", async () => {
  await app.completeSet();
  await app.dropConnection();
  await undoLastSet();
  await app.setDial(15);
  await app.restoreConnection();
  await app.liftReps(1);
  expect(app.getEntry()).toEqual({ reps: 1, weightKg: 15, source: "sensor" });
});

test("an undone set keeps an entered weight that differs from the dial", async () => {
  await app.dispatch(enterValues({ weightKg: 12.5 }));
  await app.completeSet();
  await undoLastSet();
  expect(app.getEntry()).toMatchObject({ reps: 8, weightKg: 12.5 });
});

test("an undone set is not logged again after a relaunch", async () => {
  await app.completeSet();
  await undoLastSet();
  await app.dropConnection();
  await app.relaunch();
  await app.setDial(15);
  await app.restoreConnection();
  expect(await app.readStoredSets()).toEqual([]);
});

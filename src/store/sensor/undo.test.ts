import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import { enterValues, undoLiveSet } from "../workout/setThunks";

let app;
beforeEach(async () => {
  app = await startPairedWorkout();
  await app.performReps(8);
});

function undoLastSet() {
  return app.dispatch(undoLiveSet(app.getLiveWorkout().sets.at(-1).id));
}

test("an undone set continues at the same weight", async () => {
  await app.completeSet();
  await undoLastSet();
  await app.performReps(2);
  expect(app.getEntry()).toMatchObject({ reps: 10, weightKg: 10 });
});

test("a continued set is logged by a weight change", async () => {
  await app.completeSet();
  await undoLastSet();
  await app.performReps(2);
  await app.setDial(15);
  expect(await app.readStoredSets()).toMatchObject([
    { reps: 10, weightKg: 10 },
  ]);
});

test("undoing a set of another weight starts the count at 0", async () => {
  await app.setDial(15);
  await undoLastSet();
  expect(app.getEntry()).toEqual({ reps: 0, weightKg: 15, source: "sensor" });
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

test("reconnecting at another weight after an undo starts the count at 0", async () => {
  await app.completeSet();
  await app.dropConnection();
  await undoLastSet();
  await app.setDial(15);
  await app.restoreConnection();
  expect(app.getEntry()).toEqual({ reps: 0, weightKg: 15, source: "sensor" });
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

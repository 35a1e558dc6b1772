import { startPairedWorkout } from "../../../dev/testing/sensorApp";

function countTicks(app) {
  return app.services.effects.filter((effect) => effect === "haptic tick")
    .length;
}

test("each sensed rep ticks once", async () => {
  const app = await startPairedWorkout();
  await app.performReps(4);
  expect(countTicks(app)).toBe(4);
});

test("turning the dial does not tick", async () => {
  const app = await startPairedWorkout();
  await app.setDial(15);
  expect(countTicks(app)).toBe(0);
});

test("a reconnection does not repeat the ticks of counted reps", async () => {
  const app = await startPairedWorkout();
  await app.performReps(2);
  await app.dropConnection();
  await app.restoreConnection();
  expect(countTicks(app)).toBe(2);
});

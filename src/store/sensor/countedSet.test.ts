import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import { HOUR, SECOND } from "../../training/dates";

async function abandonAfterReps(repCount) {
  const app = await startPairedWorkout();
  await app.liftReps(repCount);
  await app.relaunch(13 * HOUR);
  return app;
}

test("the 12-hour rule logs a sensed set that was never completed", async () => {
  const app = await abandonAfterReps(10);
  expect(await app.readStoredSets()).toEqual([
    { reps: 10, weightKg: 10, source: "sensor" },
  ]);
});

test("that workout ends at its last rep", async () => {
  const app = await abandonAfterReps(10);
  expect(
    await app.queryRows(
      "SELECT endedAt - startedAt AS durationMs FROM workouts",
    ),
  ).toEqual([{ durationMs: 30 * SECOND }]);
});

test("the 12-hour rule logs no trial of two reps", async () => {
  const app = await abandonAfterReps(2);
  expect(await app.readStoredSets()).toEqual([]);
});

import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import { countingPaused, countingResumed } from "./slice";

/** Counts `repCount` reps at 10 kg. Then, during a pause, lifts once and dials 2.5 kg. */
async function moveDumbbellDuringPause(repCount) {
  const app = await startPairedWorkout();
  await app.performReps(repCount);
  app.getStore().dispatch(countingPaused());
  await app.performReps(1);
  await app.setDial(2.5);
  app.getStore().dispatch(countingResumed());
  return app;
}

test.each([0, 6])(
  "a rep and a weight change during a pause log no set after %i counted reps",
  async (repCount) => {
    const app = await moveDumbbellDuringPause(repCount);
    expect(await app.readStoredSets()).toEqual([]);
  },
);

describe("after a pause", () => {
  test("a set without reps counts from 0 at the new weight", async () => {
    const app = await moveDumbbellDuringPause(0);
    await app.performReps(3);
    expect(app.getEntry()).toMatchObject({ reps: 3, weightKg: 2.5 });
  });

  test("a set with reps keeps its count and weight", async () => {
    const app = await moveDumbbellDuringPause(6);
    expect(app.getEntry()).toEqual({ reps: 6, weightKg: 10, source: "sensor" });
  });

  test("a set with reps continues once the dial is back at its weight", async () => {
    const app = await moveDumbbellDuringPause(6);
    await app.setDial(10);
    await app.performReps(2);
    expect(app.getEntry()).toMatchObject({ reps: 8, weightKg: 10 });
  });

  test("a rep at the new weight starts the next set", async () => {
    const app = await moveDumbbellDuringPause(6);
    await app.performReps(2);
    expect(await app.readStoredSets()).toMatchObject([
      { reps: 6, weightKg: 10 },
    ]);
    expect(app.getEntry()).toMatchObject({ reps: 2, weightKg: 2.5 });
  });
});

import { startPairedWorkout } from "../../../dev/testing/sensorApp";

/** Counts `repCount` reps at 10 kg. Then, on another screen, lifts five times and dials 2.5 kg. */
async function handleDumbbellOnOtherScreen(repCount) {
  const app = await startPairedWorkout();
  await app.performReps(repCount);
  app.setPlayerFocus(false);
  await app.performReps(5);
  await app.setDial(2.5);
  app.setPlayerFocus(true);
  return app;
}

test.each([0, 6])(
  "reps and a weight change on another screen log no set after %i counted reps",
  async (repCount) => {
    const app = await handleDumbbellOnOtherScreen(repCount);
    expect(await app.readStoredSets()).toEqual([]);
  },
);

test("reps on another screen do not end the rest", async () => {
  const app = await startPairedWorkout();
  await app.liftReps(10);
  await app.completeSet();
  await app.waitSeconds(20);
  app.setPlayerFocus(false);
  await app.liftReps(5);
  expect(app.isResting()).toBe(true);
});

test("reps do not count while the app is in the background", async () => {
  const app = await startPairedWorkout();
  app.services.setForeground(false);
  await app.liftReps(5);
  expect(app.getEntry().reps).toBe(0);
});

describe("back in the Player", () => {
  test("a set without reps counts from 0 at the new weight", async () => {
    const app = await handleDumbbellOnOtherScreen(0);
    await app.performReps(3);
    expect(app.getEntry()).toMatchObject({ reps: 3, weightKg: 2.5 });
  });

  test("a set with reps keeps its count and weight", async () => {
    const app = await handleDumbbellOnOtherScreen(6);
    expect(app.getEntry()).toEqual({ reps: 6, weightKg: 10, source: "sensor" });
  });

  test("a set with reps says that reps may be missing", async () => {
    const app = await handleDumbbellOnOtherScreen(6);
    expect(app.getSensorStatus()).toBe("mayMissReps");
  });

  test("a set with reps continues once the dial is back at its weight", async () => {
    const app = await handleDumbbellOnOtherScreen(6);
    await app.setDial(10);
    await app.performReps(2);
    expect(app.getEntry()).toMatchObject({ reps: 8, weightKg: 10 });
  });

  test("a rep at the new weight starts the next set", async () => {
    const app = await handleDumbbellOnOtherScreen(6);
    await app.performReps(2);
    expect(app.describeSets()).toEqual(["floor-press 6 × 10"]);
    expect(app.getEntry()).toMatchObject({ reps: 2, weightKg: 2.5 });
  });
});

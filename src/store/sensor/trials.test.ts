import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import { createTemplateItem } from "../../training/templates/templates";
import { enterValues } from "../workout/draftThunks";
import { logTrial } from "./thunks";

async function tryWeight(repCount, items?) {
  const app = await startPairedWorkout(items);
  await app.setDial(25);
  await app.liftReps(repCount);
  await app.setDial(15);
  return app;
}

describe.each([1, 2])("a weight change after %i reps of 10", (repCount) => {
  test("restarts the count and logs nothing", async () => {
    const app = await tryWeight(repCount);
    expect(app.describeSets()).toEqual([]);
    expect(app.getEntry()).toEqual({ reps: 0, weightKg: 15, source: "sensor" });
  });

  test("offers to log them", async () => {
    const app = await tryWeight(repCount);
    expect(app.getSensorStatus()).toBe("trialOffered");
  });
});

test("a weight change after 3 reps logs them", async () => {
  const app = await tryWeight(3);
  expect(app.describeSets()).toEqual(["floor-press 3 × 25"]);
});

test("a weight change after 2 reps of 2 logs them", async () => {
  const app = await tryWeight(2, [createTemplateItem("floor-press", 3, 2, 25)]);
  expect(app.describeSets()).toEqual(["floor-press 2 × 25"]);
});

test("a total entered beforehand does not make a trial a set", async () => {
  const app = await startPairedWorkout();
  await app.dispatch(enterValues({ reps: 12 }));
  await app.liftReps(2);
  await app.setDial(15);
  expect(app.describeSets()).toEqual([]);
});

test("a trial that ends in stillness is not logged by the run after it", async () => {
  const app = await startPairedWorkout();
  await app.liftReps(2);
  await app.waitSeconds(60);
  await app.liftReps(10);
  expect(app.getSensorStatus()).toBe("trialOffered");
  await app.completeSet();
  expect(app.describeSets()).toEqual(["floor-press 10 × 10"]);
});

describe("accepting the offer", () => {
  test("twice logs the reps once, at their weight", async () => {
    const app = await tryWeight(2);
    await Promise.all([app.dispatch(logTrial()), app.dispatch(logTrial())]);
    expect(await app.readStoredSets()).toEqual([
      { reps: 2, weightKg: 25, source: "sensor" },
    ]);
  });

  test("keeps the current set's count and target", async () => {
    const app = await tryWeight(2);
    await app.liftReps(4);
    await app.dispatch(logTrial());
    expect(app.getEntry()).toMatchObject({ reps: 4, weightKg: 15 });
    expect(app.getCurrentSet().target.reps).toBe(10);
  });
});

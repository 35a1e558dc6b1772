import { startPairedWorkout } from "../../../dev/testing/sensorApp";
import { SECOND } from "../../training/dates";
import { skipRest } from "../workout/restThunks";

describe("event age", () => {
  test.each([
    [5000, 1],
    [5001, 0],
  ])("a rep aged %i ms adds %i", async (ageMs, expectedReps) => {
    const app = await startPairedWorkout();
    await app.emitRepEvents([1], ageMs);
    expect(app.getEntry().reps).toBe(expectedReps);
  });

  test("a weight older than 5 s is ignored", async () => {
    const app = await startPairedWorkout();
    await app.performReps(3);
    app.services.clock.advance(10 * SECOND);
    await app.emitWeightEvent(20, 5001);
    expect(app.getEntry()).toMatchObject({ reps: 3, weightKg: 10 });
  });

  test("events still apply after the clock is set back", async () => {
    const app = await startPairedWorkout();
    await app.setDial(15);
    app.services.clock.advance(-3600 * SECOND);
    await app.performReps(3);
    await app.setDial(20);
    expect(await app.readStoredSets()).toMatchObject([
      { reps: 3, weightKg: 15 },
    ]);
  });
});

describe("the running counter", () => {
  test.each([
    ["is optional", [undefined, undefined, undefined], 3],
    ["can start at any value", [500, 501, 502], 3],
    ["drops duplicates", [1, 1, 2, 2, 2, 3], 3],
    ["recovers missed events", [1, 2, 5], 5],
    ["counts out-of-order events once", [1, 3, 2, 4], 4],
    ["continues across an overflow", [65534, 65535, 0, 1], 4],
    ["counts an implausible jump as one rep", [1, 2, 900], 3],
  ])("%s", async (_title, counterValues, expectedReps) => {
    const app = await startPairedWorkout();
    await app.emitRepEvents(counterValues);
    expect(app.getEntry().reps).toBe(expectedReps);
  });
});

describe("the counter in the set after one that ended at 8", () => {
  test.each([
    ["excludes events missed before the set", [12, 13], 2],
    ["counts both reps when the first two are swapped", [10, 9, 11], 3],
    ["counts a late first rep once", [10, 9, 9], 2],
    ["can restart at 1", [1, 2, 3], 3],
  ])("%s", async (_title, counterValues, expectedReps) => {
    const app = await startPairedWorkout();
    await app.performReps(8);
    await app.completeSet();
    app.services.clock.advance(30 * SECOND);
    await app.dispatch(skipRest());
    await app.emitRepEvents(counterValues);
    expect(app.getEntry().reps).toBe(expectedReps);
  });
});

describe("an out-of-order event", () => {
  test.each([10, 15])(
    "does not override a later weight of %i kg",
    async (laterKg) => {
      const app = await startPairedWorkout();
      app.services.clock.advance(10 * SECOND);
      await app.emitWeightEvent(laterKg);
      await app.emitWeightEvent(12.5, SECOND);
      expect(app.getEntry().weightKg).toBe(laterKg);
    },
  );

  test("adds no rep to the set that a later weight change started", async () => {
    const app = await startPairedWorkout();
    await app.performReps(5);
    app.services.clock.advance(10 * SECOND);
    await app.setDial(15);
    await app.emitRepEvents([6], SECOND);
    expect(app.getEntry()).toMatchObject({ reps: 0, weightKg: 15 });
  });
});

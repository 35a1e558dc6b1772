import { launchTestApp } from "../../../dev/testing";
import { selectProfile, selectStandingSwaps } from "./selectors";
import { keepSwap, undoSwap, updateProfile } from "./thunks";

let app;
beforeEach(async () => {
  app = await launchTestApp({ units: "kg", language: "de" });
});

describe("the profile", () => {
  test("keeps both of two concurrent updates", async () => {
    await Promise.all([
      app.dispatch(updateProfile({ units: "lb" })),
      app.dispatch(updateProfile({ hasBench: false })),
    ]);
    await app.relaunch();
    expect(app.select(selectProfile)).toMatchObject({
      units: "lb",
      hasBench: false,
    });
  });

  test("is unchanged by a failed write", async () => {
    app.injectFault({ kind: "diskFull", at: "COMMIT" });
    await expect(app.dispatch(updateProfile({ units: "lb" }))).rejects.toThrow(
      "diskFull",
    );
    expect(app.select(selectProfile).units).toBe("kg");
  });

  test("overwrites the mirrored flags at launch", async () => {
    await app.services.flags.clear();
    await app.relaunch();
    expect(await app.services.flags.read()).toEqual({
      language: "de",
      onboarded: true,
    });
  });
});

describe("a standing swap", () => {
  beforeEach(() => app.dispatch(keepSwap("bench-press", "floor-press")));

  async function loadFirstDayExerciseIds() {
    const { items } = await app.loadOutline({ kind: "challenge", day: 1 });
    return items.map((item) => item.exerciseId);
  }

  test("replaces the exercise in later workouts", async () => {
    await app.relaunch();
    const exerciseIds = await loadFirstDayExerciseIds();
    expect(exerciseIds).toContain("floor-press");
    expect(exerciseIds).not.toContain("bench-press");
  });

  test("can be undone", async () => {
    await app.dispatch(undoSwap("bench-press"));
    expect(await loadFirstDayExerciseIds()).toContain("bench-press");
  });

  test("is removed by the reverse swap", async () => {
    await app.dispatch(keepSwap("floor-press", "bench-press"));
    expect(app.select(selectStandingSwaps)).toEqual({});
  });

  test("is redirected when its replacement is swapped", async () => {
    await app.dispatch(keepSwap("floor-press", "incline-press"));
    expect(app.select(selectStandingSwaps)).toEqual({
      "bench-press": "incline-press",
      "floor-press": "incline-press",
    });
  });
});

import { launchTestApp } from "../../../dev/testing";
import { createTemplateItem } from "../../training/templates/templates";
import { draftTemplateSets } from "../history/draftSets";
import { selectProfile, selectSavedSwaps } from "./selectors";
import { keepSwap, saveTemplate, undoSwap, updateProfile } from "./thunks";

let app;
beforeEach(async () => {
  app = await launchTestApp({ units: "kg", language: "de" });
});

describe("the profile", () => {
  test("keeps both of two concurrent updates", async () => {
    await Promise.all([
      app.dispatch(updateProfile({ units: "lb" })),
      app.dispatch(updateProfile({ bench: "none" })),
    ]);
    await app.relaunch();
    expect(app.select(selectProfile)).toMatchObject({
      units: "lb",
      bench: "none",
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
    const { items } = await app.loadWorkoutDraft({
      kind: "program",
      programId: "challenge",
      day: 1,
    });
    return items.map((item) => item.exerciseId);
  }

  function createTemplate(items) {
    return {
      id: "own",
      name: "Own",
      muscleGroup: "chest",
      plannedFrom: null,
      items,
    };
  }

  async function loadTemplateExerciseIds(items) {
    await app.dispatch(saveTemplate(createTemplate(items)));
    const workoutDraft = await app.loadWorkoutDraft({
      kind: "template",
      templateId: "own",
    });
    return workoutDraft.items.map((item) => item.exerciseId);
  }

  test("replaces the exercise in later workouts", async () => {
    await app.relaunch();
    const exerciseIds = await loadFirstDayExerciseIds();
    expect(exerciseIds).toContain("floor-press");
    expect(exerciseIds).not.toContain("bench-press");
  });

  test("applies to an own template's item whose weight the trainer suggests", async () => {
    expect(
      await loadTemplateExerciseIds([createTemplateItem("bench-press")]),
    ).toEqual(["floor-press"]);
  });

  test("applies to a past workout that is filled in from a template", async () => {
    const template = createTemplate([createTemplateItem("bench-press", 1)]);
    expect(
      await app.dispatch(draftTemplateSets(template, app.services.now())),
    ).toMatchObject([{ exerciseId: "floor-press" }]);
  });

  test("skips an item with a typed weight", async () => {
    const items = [createTemplateItem("bench-press", 3, 10, 20)];
    expect(await loadTemplateExerciseIds(items)).toEqual(["bench-press"]);
  });

  test("skips a workout that already contains the replacement", async () => {
    const items = [
      createTemplateItem("bench-press"),
      createTemplateItem("floor-press"),
    ];
    expect(await loadTemplateExerciseIds(items)).toEqual([
      "bench-press",
      "floor-press",
    ]);
  });

  test("does not duplicate the replacement of another swap", async () => {
    await app.dispatch(keepSwap("incline-press", "floor-press"));
    const items = [
      createTemplateItem("bench-press"),
      createTemplateItem("incline-press"),
    ];
    expect(await loadTemplateExerciseIds(items)).toEqual([
      "floor-press",
      "incline-press",
    ]);
  });

  test("does not add a bench exercise for a user without a bench", async () => {
    await app.dispatch(keepSwap("floor-press", "incline-press"));
    await app.dispatch(updateProfile({ bench: "none" }));
    expect(await loadFirstDayExerciseIds()).toContain("floor-press");
  });

  test("can be undone", async () => {
    await app.dispatch(undoSwap("bench-press"));
    expect(await loadFirstDayExerciseIds()).toContain("bench-press");
  });

  test("is removed by the reverse swap", async () => {
    await app.dispatch(keepSwap("floor-press", "bench-press"));
    expect(app.select(selectSavedSwaps)).toEqual({});
  });

  test("is redirected when its replacement is swapped", async () => {
    await app.dispatch(keepSwap("floor-press", "incline-press"));
    expect(app.select(selectSavedSwaps)).toEqual({
      "bench-press": "incline-press",
      "floor-press": "incline-press",
    });
  });
});

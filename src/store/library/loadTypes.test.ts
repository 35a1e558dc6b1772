import {
  createItem,
  flushListeners,
  launchTestApp,
} from "../../../dev/testing";
import { launchPairedApp } from "../../../dev/testing/sensorApp";
import { DEFAULT_EXERCISE_TRAITS } from "../../catalog/exercises";
import { readWorkoutReport } from "../../db/history/reports";
import { addDays, toLocalDay } from "../../training/dates";
import { createTemplateItem } from "../../training/templates/templates";
import { toKg } from "../../training/equipment/weights";
import { saveCustomExercise } from "./thunks";
import { logPastWorkout } from "../history/journalThunks";
import {
  selectCustomExercises,
  selectCustomTemplates,
} from "../profile/selectors";
import { saveCustomDial, saveTemplate, updateProfile } from "../profile/thunks";

const CUSTOM_ID = "own-squat";
const REPEAT_SOURCE = { kind: "repeat", workoutId: "past" };

let app;

async function launchWithCustomExercise(loadType, launchApp = launchTestApp) {
  app = await launchApp();
  await app.dispatch(
    saveCustomExercise({
      ...DEFAULT_EXERCISE_TRAITS,
      loadType,
      dumbbells: loadType === "dumbbell" ? 2 : 0,
      id: CUSTOM_ID,
      name: "Own Squat",
      muscleGroup: "legs",
      cues: [],
      archived: false,
    }),
  );
}

/** Stores two sets of 5 reps without snapping, as an import does. */
async function logHistory(weightKg, exerciseId = CUSTOM_ID) {
  await app.dispatch(
    logPastWorkout({
      id: REPEAT_SOURCE.workoutId,
      day: addDays(toLocalDay(app.services.now()), -2),
      hour: 18,
      minutes: 45,
      sets: ["a", "b"].map((id) => ({
        id,
        exerciseId,
        kind: "working",
        reps: 5,
        seconds: null,
        rpe: null,
        supersetId: null,
        weightKg,
      })),
    }),
  );
  await flushListeners();
}

/** Completes a set and returns its stored weight. */
async function logWeight(typedKg?) {
  await app.logSet({ weightKg: typedKg });
  return app.getActiveWorkout().sets.at(-1).weightKg;
}

describe("an external load with history above the dial", () => {
  beforeEach(async () => {
    await launchWithCustomExercise("external");
    await logHistory(81);
  });

  test("is repeated at its exact weight", async () => {
    await app.startWorkout(REPEAT_SOURCE);
    expect(await logWeight()).toBe(81);
  });

  test("progresses by one plate increment", async () => {
    await app.startWorkout([createTemplateItem(CUSTOM_ID, 2, 5)]);
    expect(app.getCurrentSet().item.reasonCode).toBe("step_up");
    expect(await logWeight()).toBe(83.5);
  });

  test("accepts a heavy set after a light one and a relaunch", async () => {
    await app.startWorkout(REPEAT_SOURCE);
    await logWeight(20);
    await app.relaunch();
    expect(await logWeight(101)).toBe(101);
  });

  test("limits a typed weight to 5,000 kg", async () => {
    await app.startWorkout(REPEAT_SOURCE);
    expect(await logWeight(8080)).toBe(5000);
  });

  test("stays off the dial after a light workout", async () => {
    await app.completeWorkout(REPEAT_SOURCE, { weightKg: 10 });
    await app.startWorkout([createTemplateItem(CUSTOM_ID)]);
    expect(await logWeight(11)).toBe(11);
  });
});

test("an external load keeps a template weight above the dial", async () => {
  await launchWithCustomExercise("external");
  const items = [createItem(CUSTOM_ID, 3, 80)];
  await app.dispatch(
    saveTemplate({
      id: "own",
      name: "Own",
      muscleGroup: "legs",
      plannedFrom: null,
      items,
    }),
  );
  await app.startWorkout({ kind: "template", templateId: "own" });
  expect(await logWeight()).toBe(80);
});

test("a custom bodyweight exercise starts without added weight", async () => {
  await launchWithCustomExercise("bodyweight");
  await app.startWorkout([createTemplateItem(CUSTOM_ID)]);
  expect(await logWeight()).toBe(0);
});

describe("the top step limits", () => {
  beforeEach(() => launchWithCustomExercise("dumbbell"));

  test("a catalog exercise with history above the dial", async () => {
    await logHistory(80, "squat");
    await app.startWorkout(REPEAT_SOURCE);
    expect(await logWeight(80)).toBe(25);
  });

  test("a custom dumbbell exercise with history at the top step", async () => {
    await logHistory(25);
    await app.startWorkout(REPEAT_SOURCE);
    expect(await logWeight(80)).toBe(25);
  });

  test("a custom dumbbell exercise after a shorter dial is entered", async () => {
    await logHistory(25);
    await app.dispatch(saveCustomDial("manual_a", "kg", [8, 16, 24]));
    await app.startWorkout([createTemplateItem(CUSTOM_ID, 2, 5)]);
    expect(await logWeight()).toBe(24);
  });

  test("a custom dumbbell exercise after a change of units lowers the top step", async () => {
    await logHistory(25);
    await app.dispatch(updateProfile({ units: "lb" }));
    await app.startWorkout(REPEAT_SOURCE);
    expect(await logWeight()).toBe(toKg(52.5, "lb"));
  });
});

describe("with the dumbbell connected, a set of an external load", () => {
  beforeEach(async () => {
    await launchWithCustomExercise("external", launchPairedApp);
    await logHistory(80);
    await app.startWorkout(REPEAT_SOURCE);
  });

  test("shows no sensor status", () => {
    expect(app.getSensorStatus()).toBe("hidden");
  });

  test("ignores the sensor", async () => {
    await app.performReps(2);
    await app.setDial(15);
    await app.completeSet();
    expect(app.getActiveWorkout().sets).toMatchObject([
      { reps: 5, weightKg: 80, source: "manual" },
    ]);
  });
});

describe("a custom exercise with history", () => {
  beforeEach(async () => {
    await launchWithCustomExercise("external");
    await logHistory(30);
  });

  function editExercise(patch) {
    const [exercise] = app.select(selectCustomExercises);
    return app.dispatch(saveCustomExercise({ ...exercise, ...patch }));
  }

  const readReport = () =>
    readWorkoutReport(app.services.sql, REPEAT_SOURCE.workoutId);

  test("keeps its sets through a change of metric and load", async () => {
    const { sets } = await readReport();
    await editExercise({ metric: "duration", loadType: "bodyweight" });
    expect((await readReport()).sets).toEqual(sets);
  });

  test("counts no volume once it is assisted", async () => {
    await editExercise({ loadType: "assisted" });
    expect((await readReport()).workout.volumeKg).toBe(0);
  });

  test("has its volume again when the load is changed back", async () => {
    await editExercise({ loadType: "assisted" });
    await editExercise({ loadType: "external" });
    expect((await readReport()).workout.volumeKg).toBe(2 * 5 * 30);
  });

  test("is repeated in its new metric", async () => {
    await editExercise({ metric: "duration" });
    const { items } = await app.loadWorkoutDraft(REPEAT_SOURCE);
    expect(items[0].sets.map(({ range }) => range.metric)).toEqual([
      "duration",
      "duration",
    ]);
  });

  test("has its new metric in templates, beside unchanged items", async () => {
    const squat = createTemplateItem("squat");
    await app.dispatch(
      saveTemplate({
        id: "legs",
        name: "Legs",
        muscleGroup: "legs",
        plannedFrom: null,
        items: [createTemplateItem(CUSTOM_ID, 1), squat],
      }),
    );
    await editExercise({ metric: "duration" });
    expect(app.select(selectCustomTemplates)[0].items).toMatchObject([
      { sets: [{ range: { metric: "duration", min: 30, max: 30 } }] },
      squat,
    ]);
  });

  test("cannot change its metric during a workout that has it", async () => {
    await app.startWorkout(REPEAT_SOURCE);
    await expect(editExercise({ metric: "duration" })).rejects.toThrow(
      "active workout",
    );
  });
});

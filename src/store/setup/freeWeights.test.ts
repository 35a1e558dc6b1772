import {
  createItem,
  flushListeners,
  launchTestApp,
} from "../../../dev/testing";
import { launchPairedApp } from "../../../dev/testing/sensorApp";
import { addDays, localDayAt } from "../../training/dates";
import { trainerItem } from "../../training/templates";
import { toKg } from "../../training/weights";
import { saveOwnExercise } from "../library/thunks";
import { deleteWorkout, logPastWorkout } from "../progress/journalThunks";
import { saveTemplate, updateProfile } from "./thunks";

const OWN_ID = "own-squat";
const REPEAT_SOURCE = { kind: "repeat", workoutId: "past" };

let app;

async function launchWithOwnExercise(launchApp = launchTestApp) {
  app = await launchApp();
  await app.dispatch(
    saveOwnExercise({
      id: OWN_ID,
      name: "Own Squat",
      muscleGroup: "legs",
      cues: [],
      archived: false,
    }),
  );
}

/** Stores two sets of 5 reps without snapping, as an import does. */
async function logHistory(weightKg, exerciseId = OWN_ID) {
  await app.dispatch(
    logPastWorkout({
      id: REPEAT_SOURCE.workoutId,
      day: addDays(localDayAt(app.services.now()), -2),
      hour: 18,
      minutes: 45,
      sets: ["a", "b"].map((id) => ({ id, exerciseId, reps: 5, weightKg })),
    }),
  );
  await flushListeners();
}

/** Completes a set and returns its stored weight. */
async function logWeight(typedKg?) {
  await app.logSet({ weightKg: typedKg });
  return app.getLiveWorkout().sets.at(-1).weightKg;
}

describe("an own exercise with history above the dial", () => {
  beforeEach(async () => {
    await launchWithOwnExercise();
    await logHistory(81);
  });

  test("is repeated at its exact weight", async () => {
    await app.startWorkout(REPEAT_SOURCE);
    expect(await logWeight()).toBe(81);
  });

  test("progresses by one plate increment", async () => {
    await app.startWorkout([trainerItem(OWN_ID, 2, 5)]);
    expect(app.getSetToDo().item).toMatchObject({
      weightKg: 83.5,
      advice: "step_up",
    });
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

  test("snaps again after a workout within the dial", async () => {
    await app.completeWorkout(REPEAT_SOURCE, { weightKg: 10 });
    await app.startWorkout([trainerItem(OWN_ID)]);
    expect(await logWeight(11)).toBe(10);
  });

  test("snaps again once that history is deleted", async () => {
    await app.dispatch(deleteWorkout(REPEAT_SOURCE.workoutId));
    await flushListeners();
    await app.startWorkout([trainerItem(OWN_ID)]);
    expect(await logWeight(80)).toBe(25);
  });
});

test("an own exercise keeps a template weight above the dial", async () => {
  await launchWithOwnExercise();
  const items = [createItem(OWN_ID, 3, 80)];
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

describe("the top step limits", () => {
  beforeEach(() => launchWithOwnExercise());

  test("a catalog exercise with history above the dial", async () => {
    await logHistory(80, "squat");
    await app.startWorkout(REPEAT_SOURCE);
    expect(await logWeight(80)).toBe(25);
  });

  test("an own exercise with history at the top step", async () => {
    await logHistory(25);
    await app.startWorkout(REPEAT_SOURCE);
    expect(await logWeight(80)).toBe(25);
  });

  test("an own exercise after a change of units lowers the top step", async () => {
    await logHistory(25);
    await app.dispatch(updateProfile({ units: "lb" }));
    await app.startWorkout(REPEAT_SOURCE);
    expect(await logWeight()).toBe(toKg(52.5, "lb"));
  });
});

describe("with the dumbbell connected, a free-weight set", () => {
  beforeEach(async () => {
    await launchWithOwnExercise(launchPairedApp);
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
    expect(app.getLiveWorkout().sets).toMatchObject([
      { reps: 5, weightKg: 80, source: "manual" },
    ]);
  });
});

import { launchTestApp } from "../../../dev/testing";
import { createHevyCsv } from "../../../dev/testing/hevyCsv";
import { importCsv, queryValues } from "../../../dev/testing/importFixture";
import { readLatestImportedWorkouts } from "../../db/history/importedWorkouts";
import {
  selectCustomTemplates,
  selectExerciseGetter,
} from "../profile/selectors";
import { saveTemplate } from "../profile/thunks";
import { selectDueDay } from "../programs/selectors";
import { selectRoutineOffers } from "./selectors";
import { saveRoutines } from "./thunks";

const PRESS = { name: "Bench Press (Dumbbell)", weightKg: 15 };
const CURL = { name: "Hammer Curl (Dumbbell)", weightKg: 10 };
const RAISE = { name: "Lateral Raise (Dumbbell)", weightKg: 5 };
const ROW = { name: "Dumbbell Row", weightKg: 20 };
const SQUAT = { name: "Goblet Squat", weightKg: 20 };
const BARBELL_PRESS = { name: "Bench Press (Barbell)", weightKg: 80, reps: 3 };
const MACHINE_PRESS = { name: "Chest Press (Machine)", weightKg: 60 };

function readOffers(app) {
  return app.dispatch(async (_dispatch, getState, { db }) =>
    selectRoutineOffers(
      getState(),
      await db.read((sql) => readLatestImportedWorkouts(sql, "2026-01-05")),
    ),
  );
}

async function importWorkouts(workouts, profile = {}) {
  const app = await launchTestApp(profile);
  await importCsv(app, createHevyCsv(workouts), {
    pairRule: { halved: false, changedOn: null },
  });
  return { app, offers: await readOffers(app) };
}

function importTwice(exercises, profile = {}) {
  return importWorkouts(
    [
      ["Push", exercises],
      ["Push", exercises],
    ],
    profile,
  );
}

function getExerciseIds({ items }) {
  return items.map((item) => item.exerciseId);
}

async function saveOffers({ app, offers }, choices = {}) {
  await app.dispatch(
    saveRoutines(offers, { keptIds: [], startsRotation: false, ...choices }),
  );
  return app.select(selectCustomTemplates);
}

describe("finding routines", () => {
  test("repeated names become routines, the one that is due first", async () => {
    const { offers } = await importWorkouts([
      ["Leg", [SQUAT]],
      ["Push", [PRESS]],
      ["Hotel gym", [CURL]],
      ["LEGS", [SQUAT]],
      ["Push", [PRESS]],
    ]);
    expect(offers.map(({ name }) => name)).toEqual(["LEGS", "Push"]);
  });

  test("workouts with default names are grouped by exercises and named by muscles", async () => {
    const { offers } = await importWorkouts([
      ["Evening workout", [PRESS, ROW]],
      ["Evening workout", [SQUAT]],
      ["Morning workout", [PRESS, ROW]],
      ["Evening workout", [SQUAT]],
    ]);
    expect(offers.map(({ name }) => name)).toEqual(["Chest + Back", "Legs"]);
  });

  test("a routine that was given up is not offered", async () => {
    const { offers } = await importWorkouts([
      ...Array(4).fill(["Old", [SQUAT]]),
      ...Array(12).fill(["New plan", [PRESS]]),
    ]);
    expect(offers.map(({ name }) => name)).toEqual(["New plan"]);
  });

  test("a one-off exercise is left out, and one that was skipped once keeps its position", async () => {
    const { offers } = await importWorkouts([
      ["Upper", [PRESS, ROW, CURL]],
      ["Upper", [PRESS, ROW, CURL]],
      ["Upper", [PRESS, CURL, RAISE]],
    ]);
    expect(getExerciseIds(offers[0])).toEqual([
      "bench-press",
      "one-arm-row",
      "hammer-curl",
    ]);
  });

  test("a routine whose exercises always change copies its latest workout", async () => {
    const { offers } = await importWorkouts([
      ["Upper", [PRESS]],
      ["Upper", [ROW]],
      ["Upper", [CURL, RAISE]],
    ]);
    expect(getExerciseIds(offers[0])).toEqual(["hammer-curl", "lateral-raise"]);
  });

  test("a saved routine is not offered again, even after renaming", async () => {
    const imported = await importTwice([PRESS]);
    const [template] = await saveOffers(imported);
    await imported.app.dispatch(saveTemplate({ ...template, name: "Monday" }));
    expect(await readOffers(imported.app)).toEqual([]);
  });
});

describe("saving routines", () => {
  test("set kinds, supersets and order are kept, with the trainer on", async () => {
    const [{ items }] = await saveOffers(
      await importTwice([
        { ...PRESS, setTypes: ["warmup", "normal", "dropset"] },
        { ...CURL, supersetId: 0 },
        { ...RAISE, supersetId: 0 },
      ]),
    );
    expect(items).toMatchObject([
      {
        exerciseId: "bench-press",
        weightMode: "relative",
        supersetId: null,
        sets: [{ kind: "warmup" }, { kind: "working" }, { kind: "drop" }],
      },
      { exerciseId: "hammer-curl", weightMode: "relative", supersetId: 2 },
      { exerciseId: "lateral-raise", weightMode: "relative", supersetId: 2 },
    ]);
  });

  test("a rotation starts with the routine that was done longest ago", async () => {
    const imported = await importWorkouts([
      ["Push", [PRESS]],
      ["Pull", [ROW]],
      ["Push", [PRESS]],
      ["Pull", [ROW]],
      ["Push", [PRESS]],
    ]);
    await saveOffers(imported, { startsRotation: true });
    expect(imported.app.select(selectDueDay)).toMatchObject({
      day: 1,
      title: "Pull",
    });
  });
});

describe("dumbbell versions", () => {
  test("a version takes neither the barbell's weight nor its history", async () => {
    const imported = await importTwice([BARBELL_PRESS]);
    const { app } = imported;
    const [{ id }] = await saveOffers(imported);
    await app.startWorkout({ kind: "template", templateId: id });
    expect(app.getCurrentSet()).toMatchObject({
      exercise: { id: "bench-press" },
      weightKg: 7.5,
    });
    expect(await queryValues(app, "SELECT exerciseId FROM sets")).not.toContain(
      "bench-press",
    );
  });

  test("two lifts of one routine get different versions", async () => {
    const [template] = await saveOffers(
      await importTwice([BARBELL_PRESS, MACHINE_PRESS]),
    );
    expect(getExerciseIds(template)).toEqual(["bench-press", "floor-press"]);
  });

  test("a version suits the user's equipment", async () => {
    const [template] = await saveOffers(
      await importTwice([BARBELL_PRESS], { bench: "none" }),
    );
    expect(getExerciseIds(template)).toEqual(["floor-press"]);
  });

  test("a kept lift stays as it was logged", async () => {
    const imported = await importTwice([BARBELL_PRESS]);
    const [{ items }] = await saveOffers(imported, {
      keptIds: getExerciseIds(imported.offers[0]),
    });
    const getExercise = imported.app.select(selectExerciseGetter);
    expect(getExercise(items[0].exerciseId).name).toBe(BARBELL_PRESS.name);
  });
});

import { launchTestApp } from "../../../dev/testing";
import { createHevyCsv } from "../../../dev/testing/hevyCsv";
import {
  importCsv,
  queryValues,
  undoImportAt,
} from "../../../dev/testing/importFixture";
import { readUncheckedLifts } from "../../db/history/importedWeights";
import { createTemplateItem } from "../../training/templates/templates";
import {
  avoidExercise,
  selectAvoidedExerciseIds,
} from "../profile/avoidedExercises";
import {
  selectCustomExercises,
  selectCustomTemplates,
  selectExerciseNote,
  selectSavedSwaps,
} from "../profile/selectors";
import { keepSwap, saveExerciseNote, saveTemplate } from "../profile/thunks";
import { addExercises, swapExercise } from "../workout/planThunks";
import { selectSuspectedPairSums } from "./selectors";
import { mergeCustomExercise, resolveImportedWeights } from "./thunks";

const RAISE = { name: "Lateral Raise (Dumbbell)", weightKg: 24 };
const PULL = { name: "Garage pull", weightKg: 5 };
const ONE_DUMBBELL = { halved: false, changedOn: null };
const BOTH_TOGETHER = { halved: true, changedOn: null };

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

/** Imports one workout for each of `exercises`. Without `pairRule`, the import has not asked, as in release 1.2.0. */
function importExercises(exercises, answers = {}) {
  return importCsv(
    app,
    createHevyCsv(exercises.map((exercise) => ["Day A", [exercise]])),
    answers,
  );
}

function resolveRaise(isPairSum) {
  return app.dispatch(resolveImportedWeights(["lateral-raise"], isPairSum));
}

function readWorkoutWeights() {
  return queryValues(
    app,
    "SELECT max(weightKg) FROM sets GROUP BY workoutId ORDER BY workoutStartedAt",
  );
}

async function readSuspectedIds() {
  const lifts = await readUncheckedLifts(app.services.sql, "2026-01-05");
  return app
    .select((state) => selectSuspectedPairSums(state, lifts))
    .map((lift) => lift.exerciseId);
}

async function dumpDatabase() {
  const tables = await queryValues(
    app,
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rows = await Promise.all(
    tables.map(async (table) =>
      (await app.queryRows(`SELECT * FROM ${table}`)).map(
        (row) => `${table} ${JSON.stringify(row)}`,
      ),
    ),
  );
  return rows.flat().sort();
}

describe("halving imported weights", () => {
  test("the record and the volume follow", async () => {
    await importExercises([RAISE]);
    await resolveRaise(true);
    expect(
      await queryValues(
        app,
        "SELECT value, volumeKg FROM records, workouts WHERE kind = 'max_weight'",
      ),
    ).toEqual([12, 360]);
  });

  test("sets logged in the app stay", async () => {
    await importExercises([RAISE]);
    await app.completeWorkout([createTemplateItem("lateral-raise")], {
      weightKg: 10,
    });
    await resolveRaise(true);
    expect(await readWorkoutWeights()).toEqual([12, 10]);
  });

  test("no set is halved twice", async () => {
    await importExercises([RAISE]);
    await resolveRaise(true);
    await resolveRaise(true);
    expect(await readWorkoutWeights()).toEqual([12]);
  });

  test("sets that the import halved from a date on stay", async () => {
    await importExercises([RAISE, RAISE], {
      pairRule: { halved: true, changedOn: "2026-01-03" },
    });
    await resolveRaise(true);
    expect(await readWorkoutWeights()).toEqual([12, 12]);
  });

  test("Undo restores every row", async () => {
    await importExercises([RAISE, { ...RAISE, weightKg: 22.68 }]);
    const before = await dumpDatabase();
    await app.dispatch(await resolveRaise(true));
    expect(await dumpDatabase()).toEqual(before);
  });

  test("a longer export adds only its new workout, halved", async () => {
    await importExercises([RAISE]);
    await resolveRaise(true);
    const plan = await importExercises([{ ...RAISE, weightKg: 20 }, RAISE], {
      pairRule: ONE_DUMBBELL,
    });
    expect(plan).toMatchObject({ knownCount: 1, duplicates: [] });
    expect(await readWorkoutWeights()).toEqual([10, 12]);
  });

  test("sets that come back when a later import is undone are halved too", async () => {
    await importExercises([RAISE]);
    await importExercises([{ ...RAISE, weightKg: 20 }], {
      resolution: "replace",
    });
    await resolveRaise(true);
    await undoImportAt(app, 1);
    expect(await readWorkoutWeights()).toEqual([12]);
  });
});

describe("weights that look like a pair's sum", () => {
  test("a heavy two-dumbbell lift is suspected, but no light, one-dumbbell or cable lift", async () => {
    await importExercises([
      RAISE,
      { name: "Hammer Curl (Dumbbell)", weightKg: 6 },
      { name: "Goblet Squat", weightKg: 30 },
      { name: "Triceps Rope Pushdown", weightKg: 20 },
    ]);
    expect(await readSuspectedIds()).toEqual(["lateral-raise"]);
  });

  test("an import whose preview asked is not suspected", async () => {
    await importExercises([RAISE], { pairRule: ONE_DUMBBELL });
    expect(await readSuspectedIds()).toEqual([]);
  });

  test("an earlier import is still suspected after a later one was halved", async () => {
    await importExercises([RAISE]);
    const laterCsv = createHevyCsv([["Day A", [RAISE]]], Date.UTC(2026, 0, 4));
    await importCsv(app, laterCsv, { pairRule: BOTH_TOGETHER });
    expect(await readSuspectedIds()).toEqual(["lateral-raise"]);
  });

  test("a later import does not ask again about an exercise that was answered", async () => {
    await importExercises([RAISE]);
    await resolveRaise(false);
    expect((await importExercises([RAISE, RAISE])).pairExercise).toBeNull();
  });

  test.each([true, false])(
    "the answer isPairSum=%s is remembered",
    async (isPairSum) => {
      await importExercises([RAISE]);
      await resolveRaise(isPairSum);
      await app.relaunch();
      expect(await readSuspectedIds()).toEqual([]);
    },
  );

  test.each(["lateral-raise", "front-raise"])(
    "%s starts at a beginner's weight until the answer",
    async (exerciseId) => {
      await importExercises([RAISE]);
      await app.startWorkout([createTemplateItem(exerciseId)]);
      expect(app.getCurrentSet().weightKg).toBe(2.5);
    },
  );

  test("a routine's copy of the weights is not used either", async () => {
    await importExercises([RAISE]);
    const item = createTemplateItem("lateral-raise");
    await app.startWorkout([
      { ...item, sets: item.sets.map((set) => ({ ...set, weightKg: 24 })) },
    ]);
    expect(app.getCurrentSet().weightKg).toBe(2.5);
  });

  test("halving plans an added exercise again", async () => {
    await importExercises([RAISE]);
    await app.startWorkout([]);
    await app.dispatch(addExercises(["lateral-raise"]));
    await resolveRaise(true);
    expect(app.getCurrentSet().weightKg).toBe(12.5);
  });

  test("confirming plans a swapped exercise again", async () => {
    await importExercises([RAISE]);
    await app.startWorkout([createTemplateItem("front-raise")]);
    await app.dispatch(
      swapExercise(app.getCurrentSet().itemId, "lateral-raise"),
    );
    await resolveRaise(false);
    expect(app.getCurrentSet().weightKg).toBe(25);
  });
});

describe("merging a custom exercise", () => {
  async function importCustomExercise(exercise = PULL) {
    await importExercises([exercise]);
    return app.select(selectCustomExercises)[0].id;
  }

  async function createUsedExercise() {
    const id = await importCustomExercise();
    const items = [createTemplateItem(id), createTemplateItem("pull-up")];
    await app.completeWorkout(items, { weightKg: 0 });
    await app.dispatch(
      saveTemplate({
        id: "pull",
        name: "Pull",
        muscleGroup: "back",
        plannedFrom: null,
        items: [createTemplateItem(id)],
      }),
    );
    await app.dispatch(saveExerciseNote(id, "Chalk"));
    await app.dispatch(saveExerciseNote("pull-up", "Wide grip"));
    await app.dispatch(keepSwap("pullover", id));
    await app.dispatch(avoidExercise(id));
    return id;
  }

  test("only the import's own snapshot still names it", async () => {
    const id = await createUsedExercise();
    await app.dispatch(mergeCustomExercise(id, "pull-up"));
    const rows = (await dumpDatabase()).filter((row) =>
      new RegExp(`"${id}\\\\?"`).test(row),
    );
    expect(rows.map((row) => row.split(" ")[0])).toEqual([
      "import_matches",
      "import_versions",
    ]);
  });

  test("the target takes over its template, note, swap, avoidance and record", async () => {
    await app.dispatch(
      mergeCustomExercise(await createUsedExercise(), "pull-up"),
    );
    expect(app.select(selectCustomTemplates)[0].items[0].exerciseId).toBe(
      "pull-up",
    );
    expect(app.select((state) => selectExerciseNote(state, "pull-up"))).toBe(
      "Wide grip · Chalk",
    );
    expect(app.select(selectSavedSwaps)).toEqual({ pullover: "pull-up" });
    expect(app.select(selectAvoidedExerciseIds)).toEqual(["pull-up"]);
    expect(
      await queryValues(
        app,
        "SELECT exerciseId, value FROM records WHERE kind = 'max_weight'",
      ),
    ).toEqual(["pull-up", 5]);
  });

  test("Undo restores every row", async () => {
    const id = await createUsedExercise();
    const before = await dumpDatabase();
    await app.dispatch(await app.dispatch(mergeCustomExercise(id, "pull-up")));
    expect(await dumpDatabase()).toEqual(before);
  });

  test("a longer export adds only its new workout, to the target", async () => {
    await app.dispatch(
      mergeCustomExercise(await importCustomExercise(), "pull-up"),
    );
    const plan = await importExercises([PULL, PULL]);
    expect(plan).toMatchObject({ knownCount: 1, duplicates: [] });
    expect(
      await queryValues(
        app,
        "SELECT exerciseId, count(*) FROM sets GROUP BY 1",
      ),
    ).toEqual(["pull-up", 6]);
  });

  test("after a merge and halving, the same file changes nothing", async () => {
    await app.dispatch(
      mergeCustomExercise(await importCustomExercise(), "lateral-raise"),
    );
    await resolveRaise(true);
    await importExercises([PULL], {
      pairRule: ONE_DUMBBELL,
      resolution: "replace",
    });
    expect(await queryValues(app, "SELECT weightKg FROM sets")).toEqual([
      2.5, 2.5, 2.5,
    ]);
  });

  test("reps do not merge into seconds", async () => {
    const id = await importCustomExercise();
    await expect(
      app.dispatch(mergeCustomExercise(id, "plank")),
    ).rejects.toThrow("metric");
  });

  test("assistance does not merge into added weight", async () => {
    const id = await importCustomExercise({
      name: "Pull Up (Assisted)",
      weightKg: 30,
    });
    await expect(
      app.dispatch(mergeCustomExercise(id, "pull-up")),
    ).rejects.toThrow("assistance");
  });

  test("an exercise of the active workout does not merge", async () => {
    const id = await importCustomExercise();
    await app.startWorkout([createTemplateItem(id)]);
    await expect(
      app.dispatch(mergeCustomExercise(id, "pull-up")),
    ).rejects.toThrow("activeWorkout");
  });
});

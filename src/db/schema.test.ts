import { launchTestApp } from "../../dev/testing";
import { restartProgram, startProgram } from "../store/programs/thunks";
import { keepSwap, saveTemplate } from "../store/profile/thunks";
import { createTemplateItem } from "../training/templates/templates";
import { readProfile, writeProfile } from "./profile/profile";

const ITEMS = [createTemplateItem("bench-press", 1)];

let sql;
beforeAll(async () => {
  const app = await launchTestApp({ bodyWeightKg: 80 });
  await app.dispatch(startProgram("challenge"));
  await app.dispatch(restartProgram("challenge"));
  await app.dispatch(keepSwap("squat", "goblet-squat"));
  await app.dispatch(
    saveTemplate({
      id: "own",
      name: "Own",
      muscleGroup: "chest",
      plannedFrom: null,
      items: ITEMS,
    }),
  );
  await app.completeWorkout(ITEMS);
  await app.startWorkout(ITEMS);
  sql = app.services.sql;
});
beforeEach(() => sql.exec("BEGIN"));
afterEach(() => sql.exec("ROLLBACK"));

test("at most one workout is in progress", async () => {
  await expect(
    sql.run("UPDATE workouts SET state = 'in_progress'"),
  ).rejects.toThrow("UNIQUE constraint");
});

test("at most one enrollment is active", async () => {
  await expect(
    sql.run("UPDATE enrollments SET status = 'active'"),
  ).rejects.toThrow("UNIQUE constraint");
});

test("at most one profile exists", async () => {
  const secondProfile = { ...(await readProfile(sql)), id: "second" };
  await expect(writeProfile(sql, secondProfile)).rejects.toThrow(
    "UNIQUE constraint",
  );
});

test.each([
  ["profile", "units = 'stone'"],
  ["body_weights", "weightKg = 0"],
  ["profile", "restDefaultSec = -1"],
  ["templates", "name = ''"],
  ["template_sets", "rangeMax = rangeMin - 1"],
  ["saved_swaps", "replacementId = exerciseId"],
  ["workouts", "programDay = 0"],
  ["workouts", "state = 'paused'"],
  ["workouts", "endedAt = NULL"],
  ["workouts", "endedAt = startedAt"],
  ["workouts", "localDay = '5 January'"],
  ["workouts", "healthSyncState = 'unknown'"],
  ["planned_sets", "target = -1"],
  ["sets", "reps = -1"],
  ["sets", "weightKg = -1"],
  ["sets", "seconds = 30"],
])("a CHECK constraint on %s rejects %s", async (table, assignment) => {
  await expect(sql.run(`UPDATE ${table} SET ${assignment}`)).rejects.toThrow(
    "CHECK constraint",
  );
});

test.each([
  ["workouts", "enrollmentId = 'missing'"],
  ["template_items", "templateId = 'missing'"],
  ["planned_sets", "itemId = 99"],
  ["sets", "plannedSetId = 99"],
  ["records", "setId = 'missing'"],
])("a foreign key on %s rejects %s", async (table, assignment) => {
  await expect(sql.run(`UPDATE ${table} SET ${assignment}`)).rejects.toThrow(
    "FOREIGN KEY constraint",
  );
});

test.each([
  ["profile", "language = 'pt'"],
  ["profile", "dumbbellModel = 'block'"],
  ["profile", "restDefaultSec = 600"],
  ["templates", "muscleGroup = 'neck'"],
  ["template_sets", "rangeMax = 200"],
  ["workouts", "programDay = 48"],
])(
  "no constraint on %s repeats the product rule against %s",
  async (table, assignment) => {
    await expect(
      sql.run(`UPDATE ${table} SET ${assignment}`),
    ).resolves.toBeUndefined();
  },
);

test("a set follows its workout's start", async () => {
  await sql.run("UPDATE workouts SET startedAt = 1");
  expect(await sql.all("SELECT workoutStartedAt FROM sets")).toEqual([
    { workoutStartedAt: 1 },
  ]);
});

test("an INTEGER column rejects a fraction", async () => {
  await expect(sql.run("UPDATE sets SET reps = 1.5")).rejects.toThrow(
    "cannot store REAL value",
  );
});

test.each(["sets", "records", "plan_items", "planned_sets", "exercise_totals"])(
  "deleting workouts cascades to %s",
  async (table) => {
    expect(await sql.all(`SELECT * FROM ${table}`)).not.toEqual([]);
    await sql.run("DELETE FROM workouts");
    expect(await sql.all(`SELECT * FROM ${table}`)).toEqual([]);
  },
);

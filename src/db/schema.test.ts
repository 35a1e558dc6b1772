import { launchTestApp } from "../../dev/testing";
import {
  DUMBBELL_MODELS,
  LANGUAGES,
  LEVELS,
  MUSCLE_GROUPS,
  UNITS,
} from "../catalog/types";
import { CHALLENGE_DAYS } from "../catalog/workouts";
import { restartChallenge, startChallenge } from "../store/challenge/thunks";
import { keepSwap, saveTemplate } from "../store/setup/thunks";
import { REST_SEC, TARGET_REPS, TARGET_SETS } from "../training/limits";
import { trainerItem } from "../training/templates";
import { readProfile, writeProfile } from "./profile";

const ITEMS = [trainerItem("bench-press", 1)];

let sql;
beforeAll(async () => {
  const app = await launchTestApp();
  await app.dispatch(startChallenge());
  await app.dispatch(restartChallenge());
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
  ["profile", "language = 'xx'"],
  ["profile", "dumbbellModel = 'unknown'"],
  ["profile", "bodyWeightKg = 0"],
  ["profile", "restDefaultSec = 14"],
  ["profile", "restDefaultSec = 301"],
  ["templates", "name = ''"],
  ["template_items", "targetSets = 0"],
  ["template_items", "targetSets = 11"],
  ["template_items", "targetReps = 0"],
  ["template_items", "targetReps = 51"],
  ["standing_swaps", "replacementId = exerciseId"],
  ["enrollments", "currentDay = 0"],
  ["enrollments", "currentDay = 19"],
  ["workouts", "state = 'paused'"],
  ["workouts", "endedAt = NULL"],
  ["workouts", "endedAt = startedAt"],
  ["workouts", "localDay = '5 January'"],
  ["workouts", "healthSyncState = 'unknown'"],
  ["plan_items", "skippedSets = -1"],
  ["plan_positions", "restSec = 301"],
  ["sets", "reps = -1"],
  ["sets", "weightKg = -1"],
  ["sets", "source = 'unknown'"],
])("a CHECK constraint on %s rejects %s", async (table, assignment) => {
  await expect(sql.run(`UPDATE ${table} SET ${assignment}`)).rejects.toThrow(
    "CHECK constraint",
  );
});

test.each([
  ["workouts", "enrollmentId = 'missing'"],
  ["template_items", "templateId = 'missing'"],
  ["plan_positions", "currentItemId = 99"],
  ["sets", "planItemId = 99"],
  ["records", "setId = 'missing'"],
])("a foreign key on %s rejects %s", async (table, assignment) => {
  await expect(sql.run(`UPDATE ${table} SET ${assignment}`)).rejects.toThrow(
    "FOREIGN KEY constraint",
  );
});

test.each([
  ["profile", "units", UNITS],
  ["profile", "language", LANGUAGES],
  ["profile", "dumbbellModel", DUMBBELL_MODELS],
  ["profile", "experience", LEVELS],
  ["profile", "restDefaultSec", REST_SEC],
  ["templates", "muscleGroup", MUSCLE_GROUPS],
  ["template_items", "targetSets", TARGET_SETS],
  ["template_items", "targetReps", TARGET_REPS],
  ["plan_items", "targetSets", TARGET_SETS],
  ["plan_items", "targetReps", TARGET_REPS],
  ["plan_positions", "restSec", REST_SEC],
  ["enrollments", "currentDay", [CHALLENGE_DAYS.length]],
])(
  "%s.%s accepts the app's own values and limits",
  async (table, column, values) => {
    for (const value of Object.values(values)) {
      await expect(
        sql.run(`UPDATE ${table} SET ${column} = ?`, [value]),
      ).resolves.toBeUndefined();
    }
  },
);

test("an INTEGER column rejects a fraction", async () => {
  await expect(sql.run("UPDATE sets SET reps = 1.5")).rejects.toThrow(
    "cannot store REAL value",
  );
});

test.each([
  "sets",
  "records",
  "plan_items",
  "plan_positions",
  "exercise_totals",
])("deleting workouts cascades to %s", async (table) => {
  expect(await sql.all(`SELECT * FROM ${table}`)).not.toEqual([]);
  await sql.run("DELETE FROM workouts");
  expect(await sql.all(`SELECT * FROM ${table}`)).toEqual([]);
});

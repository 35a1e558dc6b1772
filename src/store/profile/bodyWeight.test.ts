import { readFileSync } from "node:fs";
import {
  createJournalFixture,
  createSet,
  DEFAULT_EXERCISE_ID,
} from "../../../dev/testing/journalFixture";
import { flushListeners } from "../../../dev/testing";
import { findBundledMetadata } from "../../catalog/exercises";
import { createFormat } from "../../i18n/format";
import { toKg } from "../../training/equipment/weights";
import { pickImport, runImport } from "../transfer/thunks";
import { deleteBodyWeight, saveBodyWeight } from "./bodyWeight";
import { selectProfile } from "./selectors";
import { updateProfile } from "./thunks";

const CALORIES_PER_KG =
  (10 * findBundledMetadata(DEFAULT_EXERCISE_ID).caloriesPerRepFactor) / 70;
const WORKOUT_DAYS = ["2025-11-01", "2025-11-10", "2025-11-19", "2025-11-25"];
let journal;

beforeEach(async () => {
  journal = await createJournalFixture();
});

function logWeight(day, weightKg) {
  return journal.dispatch(saveBodyWeight({ day, weightKg }));
}

async function logTwoWeights() {
  await logWeight("2025-11-20", 90);
  await logWeight("2025-11-10", 80);
}

async function enterWorkouts() {
  for (const day of WORKOUT_DAYS)
    await journal.enterWorkout(day, [createSet(10, 20)]);
}

/** Returns the body weight that each workout's calories imply. */
async function readCalorieWeights() {
  const rows = await journal.sql.all(
    "SELECT caloriesEst FROM workouts ORDER BY startedAt",
  );
  return rows.map((row) => Math.round(row.caloriesEst / CALORIES_PER_KG));
}

test("calories use the latest weight by the workout's day, or else the first", async () => {
  await logTwoWeights();
  await enterWorkouts();
  expect(await readCalorieWeights()).toEqual([80, 80, 80, 90]);
});

test("entries that are added after the workouts give the same calories", async () => {
  await enterWorkouts();
  await logTwoWeights();
  expect(await readCalorieWeights()).toEqual([80, 80, 80, 90]);
});

test.each([
  [["2025-11-10"], 90],
  [["2025-11-20"], 80],
  [["2025-11-10", "2025-11-20"], 70],
])("after deleting %j, all calories use %d kg", async (days, weightKg) => {
  await logTwoWeights();
  await enterWorkouts();
  for (const day of days) await journal.dispatch(deleteBodyWeight(day));
  expect(await readCalorieWeights()).toEqual(WORKOUT_DAYS.map(() => weightKg));
});

test("an import uses the weight of its days, not the latest", async () => {
  await logWeight("2000-01-01", 80);
  await logWeight("2040-01-01", 90);
  journal.services.files.offer(
    "hevy.csv",
    readFileSync("dev/fixtures/hevy.csv"),
  );
  await journal.dispatch(runImport(await journal.dispatch(pickImport())));
  expect(
    await journal.sql.all("SELECT DISTINCT bodyWeightKg FROM workouts"),
  ).toEqual([{ bodyWeightKg: 80 }]);
});

test("the profile's weight is the entry of the latest day", async () => {
  await logTwoWeights();
  expect(journal.select(selectProfile).bodyWeightKg).toBe(90);
});

test("a second entry replaces that of the same day", async () => {
  await logWeight("2025-11-10", 80);
  await logWeight("2025-11-10", 81);
  expect(await journal.sql.all("SELECT * FROM body_weights")).toEqual([
    { day: "2025-11-10", weightKg: 81 },
  ]);
});

test("180 lb stays 180 through a change of units", async () => {
  await logWeight("2025-11-10", toKg(180, "lb"));
  await journal.dispatch(updateProfile({ units: "kg" }));
  await journal.dispatch(updateProfile({ units: "lb" }));
  expect(
    createFormat("en", "lb").weight(journal.select(selectProfile).bodyWeightKg),
  ).toBe("180 lb");
});

test("a weight logged after a synced workout of that day reaches the health record", async () => {
  journal = await createJournalFixture({ healthSync: true });
  await journal.enterWorkout("2025-11-10", [createSet(10, 20)]);
  await flushListeners();
  await logWeight("2025-11-10", 140);
  await flushListeners();
  expect(journal.services.health.workouts()).toMatchObject([
    { calories: expect.closeTo(140 * CALORIES_PER_KG, 0) },
  ]);
});

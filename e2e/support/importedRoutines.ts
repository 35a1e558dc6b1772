import type { Page } from "@playwright/test";
import { createHevyCsv } from "../../dev/testing/hevyCsv";
import { DAY } from "../../src/training/dates";
import { restartApp } from "./app";
import { TEST_START } from "./clock";
import { runSqlAtNextLaunch } from "./storage";

const PUSH = [
  { name: "Bench Press (Barbell)", weightKg: 60 },
  { name: "Garage DB raise", weightKg: 20, supersetId: 0 },
  { name: "Chest Fly (Dumbbell)", weightKg: 24, supersetId: 0 },
];
const PULL = [
  { name: "Seated Row (Cable)", weightKg: 50 },
  { name: "Pull Up", reps: 6 },
];

export const ROUTINES_CSV = createHevyCsv(
  [
    ["Push", PUSH],
    ["Pull", PULL],
    ["Push", PUSH],
    ["Pull", PULL],
  ],
  TEST_START - 2 * DAY,
);

/** Restarts on Home with the import as release 1.2.0 left it, which never asked about pairs. */
export async function forgetPairAnswer(page: Page) {
  await runSqlAtNextLaunch(page, "UPDATE import_batches SET isPairSum = NULL;");
  await restartApp(page);
}

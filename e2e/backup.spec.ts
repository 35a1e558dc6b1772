import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { expect, openApp, restartApp, test } from "./support";
import { startTestClock } from "./support/clock";
import {
  chooseFile,
  downloadFile,
  importFile,
  readFixture,
} from "./support/files";
import { getButton, getTab } from "./support/locators";

async function downloadBackup(page: Page) {
  await getTab(page, "Settings").click();
  return downloadFile(page, /^Back up/);
}

async function confirmRestore(page: Page) {
  await getButton(page, "Restore").click();
  await page.getByTestId("confirm").click();
}

test("a restore names what will be lost, then replaces everything", async ({
  page,
}) => {
  await openApp(page, { lang: "en", history: 60 });
  const backup = await downloadBackup(page);
  await importFile(page, readFixture("hevy"));

  await getButton(page, "Restore a backup").click();
  await chooseFile(page, backup.text, backup.name);
  await expect(page.getByTestId("backup-losses")).toContainText("Workouts · 2");
  await confirmRestore(page);
  await expect(page.getByText("Your backup is restored.")).toBeVisible();

  const restored = await downloadBackup(page);
  expect(JSON.parse(restored.text).tables).toEqual(
    JSON.parse(backup.text).tables,
  );
});

test("a backup with a broken foreign key is refused", async ({ page }) => {
  await openApp(page, { lang: "en" });
  const backup = JSON.parse((await downloadBackup(page)).text);
  backup.tables.import_matches.rows.push([
    "unknown batch",
    "a",
    "squat",
    "squat",
    0,
    null,
    0,
  ]);

  await getButton(page, "Restore a backup").click();
  await chooseFile(page, JSON.stringify(backup));
  await confirmRestore(page);
  await expect(page.getByRole("alert")).toContainText(
    "missing or impossible value (import_matches)",
  );
});

test("Back up explains why it made no file", async ({ page }) => {
  await openApp(page, { lang: "en" });
  await getTab(page, "Settings").click();
  // A backup's `createdAt` must be before the year 10000.
  await page.clock.setFixedTime(Date.UTC(10_001, 0));

  await getButton(page, /^Back up/).click();
  await expect(page.getByRole("alert")).toContainText(
    "impossible value (createdAt)",
  );
});

test("onboarding restores another phone's backup, in that phone's language", async ({
  page,
  browser,
  baseURL,
}) => {
  const oldPhone = await browser.newPage({ baseURL });
  await startTestClock(oldPhone);
  await openApp(oldPhone, { lang: "de", history: 60 });
  await getTab(oldPhone, "Einstellungen").click();
  const backup = await downloadFile(oldPhone, /^Backup erstellen/);
  await oldPhone.close();

  await openApp(page);
  await getButton(page, "Restore a backup").click();
  await chooseFile(page, backup.text, backup.name);
  await expect(page.getByTestId("file-summary")).toContainText("Sets60");
  await getButton(page, "Restore").click();
  await expect(
    page.getByText("Dein Backup ist wiederhergestellt."),
  ).toBeVisible();

  await restartApp(page);
  await getTab(page, "Tagebuch").click();
  await expect(page.getByTestId("journal-row").first()).toBeVisible();
});

test("a backup of release 1.2.0 is restored", async ({ page }) => {
  await openApp(page);
  await getButton(page, "Restore a backup").click();
  await chooseFile(page, readFileSync("dev/fixtures/version1/resting.json"));
  await expect(page.getByTestId("file-summary")).toContainText("Sets29");
  await getButton(page, "Restore").click();

  await getTab(page, "Journal").click();
  await expect(page.getByTestId("journal-row").first()).toContainText(
    "Floor Press, Floor Fly",
  );
});

test("the CSV export uses semicolons where decimals take a comma", async ({
  page,
}) => {
  await openApp(page, { lang: "de", history: 60 });
  await getTab(page, "Einstellungen").click();
  const { text } = await downloadFile(page, /^CSV/);
  expect(text).toContain("Date;Workout Name;");
});

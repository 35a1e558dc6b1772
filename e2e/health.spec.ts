import type { Page } from "@playwright/test";
import type { HealthAnswer } from "../dev/standIns/health";
import { expect, openApp, restartApp, setForeground, test } from "./support";
import { getButton, getSwitch, getTab } from "./support/locators";
import {
  completeSet,
  endWorkout,
  saveWorkout,
  startWorkout,
} from "./support/workout";

async function completeWorkout(page: Page) {
  await startWorkout(page);
  await completeSet(page, { reps: 10 });
  await endWorkout(page);
  await saveWorkout(page);
}

async function openLatestWorkout(page: Page) {
  await getTab(page, "Journal").click();
  await page.getByTestId("journal-row").first().click();
}

function getSyncNote(page: Page) {
  return page.getByTestId("health-sync-note");
}

function readHealthRecords(page: Page) {
  return page.evaluate(() => window.standIns.health.workouts());
}

function setHealthAnswer(page: Page, answer: HealthAnswer) {
  return page.evaluate(
    (value) => window.standIns.health.setAnswer(value),
    answer,
  );
}

test("check 8: health sync on", async ({ page }) => {
  await openApp(page, { health: "grant" });
  await completeWorkout(page);
  await openLatestWorkout(page);

  await expect(getSyncNote(page)).toHaveText("Synced to Apple Health");
  const records = await readHealthRecords(page);
  expect(records).toHaveLength(1);
  expect(records[0].calories).toBeGreaterThan(0);
});

test("check 9: health permission denied", async ({ page }) => {
  await openApp(page, { health: "deny" });
  await completeWorkout(page);
  await openLatestWorkout(page);

  await expect(getSyncNote(page)).toHaveText("Health sync off");
  await expect(page.locator("[aria-modal]")).toHaveCount(0);
  expect(await page.getByTestId("toast").count()).toBe(0);
  expect(await readHealthRecords(page)).toEqual([]);
});

test("a failed sync is retried at the next launch", async ({ page }) => {
  await openApp(page, { health: "fail" });
  await completeWorkout(page);
  await openLatestWorkout(page);
  await expect(getSyncNote(page)).toContainText("Health sync failed");

  await setHealthAnswer(page, "grant");
  await restartApp(page);
  await openLatestWorkout(page);
  await expect(getSyncNote(page)).toHaveText("Synced to Apple Health");
  expect(await readHealthRecords(page)).toHaveLength(1);
});

test("deleting a workout deletes its health record", async ({ page }) => {
  await openApp(page, { health: "grant" });
  await completeWorkout(page);
  await expect.poll(() => readHealthRecords(page)).toHaveLength(1);

  await openLatestWorkout(page);
  await getButton(page, "Delete workout").click();
  await page.getByTestId("confirm").click();
  await expect.poll(() => readHealthRecords(page)).toEqual([]);
});

test("a denial disables the switch until access is granted in the system settings", async ({
  page,
}) => {
  await openApp(page, { lang: "en" });
  await setHealthAnswer(page, "deny");
  await getTab(page, "Settings").click();
  const syncSwitch = getSwitch(page, "Health sync");
  await syncSwitch.click();
  await expect(syncSwitch).toBeDisabled();
  await expect(page.getByText("Permission was denied")).toBeVisible();

  await setForeground(page, false);
  await setHealthAnswer(page, "grant");
  await setForeground(page, true);
  await expect(syncSwitch).toBeEnabled();
  await expect(syncSwitch).toBeChecked();
});

test("Settings explains that the health dashboard is unavailable", async ({
  page,
}) => {
  await openApp(page, { health: "missing" });
  await getTab(page, "Settings").click();
  await expect(getSwitch(page, "Health sync")).toBeDisabled();
  await expect(page.getByText("isn’t available on this phone")).toBeVisible();
});

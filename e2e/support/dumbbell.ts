import { expect, type Page } from "@playwright/test";
import { openApp } from "./app";
import { getButton } from "./locators";
import { startWorkout } from "./workout";

export function setDial(page: Page, weightKg: number) {
  return page.evaluate((kg) => window.standIns.dumbbell.dial(kg), weightKg);
}

/** Emits all `repCount` events in one tick. */
export function performReps(page: Page, repCount: number) {
  return page.evaluate((count) => {
    for (let index = 0; index < count; index++) window.standIns.dumbbell.rep();
  }, repCount);
}

export function stopDumbbell(page: Page) {
  return page.evaluate(() => window.standIns.dumbbell.stop());
}

export function startDumbbell(page: Page) {
  return page.evaluate(() => window.standIns.dumbbell.start());
}

export function getPermissionRequestCount(page: Page) {
  return page.evaluate(
    () => window.standIns.dumbbell.world.get().permissionRequests,
  );
}

/** Opens the app on the connected model, starts a workout and pairs from the Player. */
export async function startPairedWorkout(page: Page) {
  await openApp(page, { model: "connected", units: "kg" });
  await startWorkout(page);
  await page.getByTestId("open-pairing").click();
  await page.getByTestId("device-row").click();
  await getButton(page, "Done").click();
  await expect(page.getByTestId("sensor-badge")).toBeVisible();
}

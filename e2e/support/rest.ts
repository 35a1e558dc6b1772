import { expect, type Page } from "@playwright/test";

export function readRestAlert(page: Page) {
  return page.evaluate(() => window.standIns.restAlerts.scheduled.get());
}

/** Waits for the notification, which a listener schedules after the rest is shown. */
export async function getRestDeadline(page: Page) {
  await expect.poll(() => readRestAlert(page)).not.toBeNull();
  return (await readRestAlert(page)).at;
}

/** Fixes `Date.now()` at the rest deadline, so the rest ends exactly on time. Timers keep running. */
export async function advanceToRestDeadline(page: Page) {
  await page.clock.setFixedTime(await getRestDeadline(page));
  await expect(page.getByTestId("skip-rest")).toBeHidden();
}

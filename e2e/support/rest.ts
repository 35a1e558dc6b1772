import { expect, type Page } from "@playwright/test";

export function readRestAlert(page: Page) {
  return page.evaluate(() => window.standIns.restAlerts.scheduled.get());
}

/** Fixes `Date.now()` at the rest deadline, so the rest ends exactly on time. Timers keep running. */
export async function advanceToRestDeadline(page: Page) {
  const alert = await readRestAlert(page);
  await page.clock.setFixedTime(alert.at);
  await expect(page.getByTestId("skip-rest")).toBeHidden();
}

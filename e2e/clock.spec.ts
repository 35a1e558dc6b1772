import { expect, openApp, restartApp, test } from "./support";
import { getPageTime, TEST_START } from "./support/clock";

const HOUR_MS = 3_600_000;

async function expectHourAfterRestart(page, startTime: number) {
  await openApp(page);
  await restartApp(page);
  const elapsedMs = (await getPageTime(page)) - startTime;
  expect(elapsedMs).toBeGreaterThanOrEqual(0);
  expect(elapsedMs).toBeLessThan(HOUR_MS);
}

test("a test starts at TEST_START, whatever the real date", ({ page }) =>
  expectHourAfterRestart(page, TEST_START));

test("page.clock replaces that date", async ({ page }) => {
  const time = Date.UTC(2026, 5, 1);
  await page.clock.install({ time });
  await expectHourAfterRestart(page, time);
});

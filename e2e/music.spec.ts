import type { Page } from "@playwright/test";
import { expect, openApp, test } from "./support";
import { TEST_START } from "./support/clock";
import { advanceToRestDeadline } from "./support/rest";
import { completeSet, startWorkout } from "./support/workout";

function readMusicHistory(page: Page) {
  return page.evaluate(() => window.standIns.music.history());
}

// audioSession.test.ts asserts the exact library calls for each platform.
test("check 10: music mixing", async ({ page }) => {
  await page.clock.install({ time: TEST_START });
  await openApp(page, { lang: "en" });
  await startWorkout(page);
  await completeSet(page);
  expect(await readMusicHistory(page)).toEqual(["playing"]);

  await advanceToRestDeadline(page);
  await expect
    .poll(() => readMusicHistory(page))
    .toEqual(["playing", "ducked", "playing"]);
});

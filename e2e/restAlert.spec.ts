import { expect, openApp, test } from "./support";
import { expectAnnouncement } from "./support/accessibility";
import { getButton } from "./support/locators";
import {
  advanceToRestDeadline,
  getRestDeadline,
  readRestAlert,
} from "./support/rest";
import {
  completeSet,
  endWorkout,
  skipRest,
  startWorkout,
} from "./support/workout";

const START_TIME = Date.UTC(2026, 0, 5, 12);
const NEXT_SET_TEXT = "Floor Press, set 2 of 3: 10 × 20 lb";

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime(START_TIME);
  await openApp(page, { units: "lb" });
  await startWorkout(page);
  await completeSet(page, { weight: 20 });
});

test("a rest schedules a notification that names the next set", async ({
  page,
}) => {
  await expect
    .poll(() => readRestAlert(page))
    .toMatchObject({
      at: START_TIME + 60_000,
      title: "Rest is over",
      body: NEXT_SET_TEXT,
    });
});

test("extending the rest moves the notification", async ({ page }) => {
  await getButton(page, "15 seconds more").click();
  await expect
    .poll(() => readRestAlert(page))
    .toMatchObject({ at: START_TIME + 75_000 });
});

test("skipping the rest cancels the notification", async ({ page }) => {
  await getRestDeadline(page);
  await skipRest(page);
  await expect.poll(() => readRestAlert(page)).toBeNull();
});

test("ending the workout cancels the notification", async ({ page }) => {
  await getRestDeadline(page);
  await endWorkout(page);
  await expect.poll(() => readRestAlert(page)).toBeNull();
});

test("the end of a rest is announced to the screen reader", async ({
  page,
}) => {
  await advanceToRestDeadline(page);
  await expectAnnouncement(page, `Rest is over. ${NEXT_SET_TEXT}`);
});

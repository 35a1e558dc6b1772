import { expect, openApp, restartApp, test } from "./support";
import { startChallenge, startCurrentDay } from "./support/challenge";
import { getButton, getSwitch, getTab } from "./support/locators";
import {
  endWorkout,
  logSet,
  playToSummary,
  saveWorkout,
} from "./support/workout";

const START_TIME = new Date("2027-01-04T18:00:00+01:00").getTime();
const DAY_MS = 86_400_000;

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: START_TIME });
  await openApp(page, { model: "manual_a", units: "lb", lang: "en" });
  await startChallenge(page);
});

function expectDayState(page, day, state) {
  return expect(page.getByTestId(`challenge-day-${day}`)).toHaveAccessibleName(
    new RegExp(`${state}$`),
  );
}

async function endDayAfterOneSet(page) {
  await startCurrentDay(page);
  await logSet(page, { reps: 10, weight: 20 });
  await endWorkout(page);
}

async function completeCurrentDay(page) {
  await endDayAfterOneSet(page);
  await saveWorkout(page);
}

test("check 4: challenge unlocking", async ({ page }) => {
  await startCurrentDay(page);
  await playToSummary(page);
  await saveWorkout(page);
  await getButton(page, "6-Week Challenge").click();
  await expectDayState(page, 1, "done");
  await expectDayState(page, 2, "available");
  await expectDayState(page, 3, "locked");
});

test("the day's first set takes three taps from Home", async ({ page }) => {
  await getButton(page, "Start day 1").click();
  await getButton(page, "Start").click();
  await getButton(page, "Complete Set").click();
  await expect(page.getByTestId("done-set")).toHaveCount(1);
});

test("a locked day shows its exercises and what unlocks it", async ({
  page,
}) => {
  await getButton(page, "6-Week Challenge").click();
  await page.getByTestId("challenge-day-3").click();
  await expect(page.getByTestId("preview-row").first()).toBeVisible();
  await expect(page.getByText("Complete day 2 to unlock")).toBeVisible();
  await expect(getButton(page, "Start")).toBeHidden();
});

test("a done day shows its date and result", async ({ page }) => {
  await completeCurrentDay(page);
  await getButton(page, "6-Week Challenge").click();
  await expect(page.getByTestId("challenge-day-1")).toContainText(
    "Jan 4 · 1 set · 200 lb",
  );
});

test("a day ended early can be kept open", async ({ page }) => {
  await endDayAfterOneSet(page);
  await getSwitch(page, /^Keep this day open/).click();
  await saveWorkout(page);
  await expect(getButton(page, "Start day 1")).toBeVisible();
});

test("a day kept open in the conflict dialog is completed by the new workout", async ({
  page,
}) => {
  await startCurrentDay(page);
  await logSet(page, { reps: 10, weight: 20 });
  await getButton(page, "Minimize").click();
  await getButton(page, "6-Week Challenge").click();
  await page.getByTestId("challenge-day-1").click();
  await getButton(page, "Start").click();
  await getButton(page, "Finish it and start this one").click();
  await getButton(page, "Keep this day open").click();

  await logSet(page, { reps: 10, weight: 30 });
  await endWorkout(page);
  await saveWorkout(page);
  await getButton(page, "6-Week Challenge").click();
  await expect(page.getByTestId("challenge-day-1")).toContainText(
    "1 set · 300 lb",
  );
});

test("training on consecutive days gets advice but no lock", async ({
  page,
}) => {
  await completeCurrentDay(page);
  await page.clock.setSystemTime(START_TIME + DAY_MS);
  await restartApp(page);
  await expect(page.getByText("Muscles grow on rest days")).toBeVisible();
  await startCurrentDay(page);
  await expect(getButton(page, "Complete Set")).toBeVisible();
});

test("leaving the challenge keeps its workouts in the Journal", async ({
  page,
}) => {
  await completeCurrentDay(page);
  await getButton(page, "6-Week Challenge").click();
  await getButton(page, "Leave challenge").click();
  await page.getByTestId("confirm").click();
  await expect(getButton(page, "Start challenge")).toBeVisible();
  await getButton(page, "Back").click();
  await getTab(page, "Journal").click();
  await expect(page.getByTestId("journal-row")).toHaveCount(1);
});

for (const [choice, expectedDay] of [
  ["Resume at day 2", 2],
  ["Restart from day 1", 1],
] as const) {
  test(`after 15 inactive days, "${choice}" leads to day ${expectedDay}`, async ({
    page,
  }) => {
    await completeCurrentDay(page);
    await page.clock.setSystemTime(START_TIME + 15 * DAY_MS);
    await restartApp(page);
    await expect(
      page.getByText("Days since your last challenge workout"),
    ).toBeVisible();
    await getButton(page, choice).click();
    await expect(page.getByText("Welcome back")).toBeHidden();
    await expect(getButton(page, `Start day ${expectedDay}`)).toBeVisible();
  });
}

test("a lapse at day 1 offers to leave instead of restarting", async ({
  page,
}) => {
  await page.clock.setSystemTime(START_TIME + 15 * DAY_MS);
  await restartApp(page);
  await expect(getButton(page, "Resume at day 1")).toBeVisible();
  await expect(getButton(page, "Restart from day 1")).toBeHidden();
  await getButton(page, "Leave challenge").click();
  await expect(getButton(page, "Take the challenge")).toBeVisible();
});

test("the Preview of day 1 can start the challenge", async ({ page }) => {
  await getButton(page, "6-Week Challenge").click();
  await getButton(page, "Leave challenge").click();
  await page.getByTestId("confirm").click();
  await expectDayState(page, 1, "locked");
  await page.getByTestId("challenge-day-1").click();
  await page.getByTestId("preview-row").first().waitFor();
  await getButton(page, "Start challenge").click();
  await expect(getButton(page, "Start")).toBeVisible();
});

test("playing every set of all 18 days completes the challenge", async ({
  page,
}) => {
  test.setTimeout(20 * 60_000);
  for (let day = 1; day <= 18; day++) {
    await page.clock.setSystemTime(START_TIME + 2 * day * DAY_MS);
    await startCurrentDay(page);
    await playToSummary(page);
    await saveWorkout(page);
  }
  await expect(page.getByText("Challenge completed")).toBeVisible();

  await restartApp(page);
  await getButton(page, "6-Week Challenge").click();
  await expectDayState(page, 18, "done");
  await getButton(page, "Start again").click();
  await expectDayState(page, 1, "available");
  await getButton(page, /^See your results/).click();
  await expect(page.getByText("Before and after")).toBeVisible();
});

import { expect, openApp, restartApp, test } from "./support";
import { getButton, getHeading, getSwitch, getTab } from "./support/locators";
import {
  endWorkout,
  logSet,
  saveWorkout,
  startWorkout,
} from "./support/workout";

const MONDAY_NOON = new Date("2027-01-04T12:00:00+01:00").getTime();
const DAY_MS = 86_400_000;

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: MONDAY_NOON });
  await openApp(page, { lang: "en" });
});

async function trainChest(page) {
  await startWorkout(page);
  await logSet(page);
  await endWorkout(page);
  await saveWorkout(page);
}

function getCheckbox(page, name) {
  return page.getByRole("checkbox", { name });
}

test("a new user is two taps from the challenge's first set", async ({
  page,
}) => {
  await expect(page.getByText("No workouts yet")).toBeVisible();
  await expect(page.getByTestId("home")).not.toContainText("in a row");
  await page.getByTestId("today-start").click();
  await expect(page.getByText("Day 1 of 18").last()).toBeVisible();
  await getButton(page, "Start").click();
  await expect(getButton(page, "Complete Set")).toBeVisible();
});

test("without a program, Home builds a workout for untrained or chosen muscles", async ({
  page,
}) => {
  await trainChest(page);
  await expect(getHeading(page, "Legs, Back & Shoulders")).toBeVisible();

  await getButton(page, "Muscles").click();
  await getCheckbox(page, "Legs").click();
  await getButton(page, "Done").click();
  await expect(getHeading(page, "Back & Shoulders")).toBeVisible();

  await getButton(page, "Another").click();
  await page.getByTestId("today-start").click();
  await expect(page.getByTestId("preview-row").first()).toContainText(
    /Chest.Supported Row/,
  );
});

test("training days bring reminders after an explanation, and rest days", async ({
  page,
}) => {
  const getPromptCount = () =>
    page.evaluate(() => window.standIns.reminders.promptCount.get());
  await trainChest(page);
  await getTab(page, "Settings").click();
  await getButton(page, /^Training days/).click();
  await getCheckbox(page, "Wednesday").click();
  await getSwitch(page, /^Remind me/).click();
  await expect(page.getByText("Allow notifications?")).toBeVisible();
  expect(await getPromptCount()).toBe(0);
  await page.getByTestId("confirm").click();
  await expect(getSwitch(page, /^Remind me/)).toBeChecked();

  await page.clock.setSystemTime(MONDAY_NOON + DAY_MS);
  await restartApp(page);
  await expect(page.getByText("Today is a rest day.")).toBeVisible();
  await expect(page.getByTestId("week-strip")).toHaveAccessibleName(
    "This week. Monday: trained. Wednesday: planned",
  );
});

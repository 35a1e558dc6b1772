import { expect, openApp, restartApp, setForeground, test } from "./support";
import { getButton, getSwitch, getTab } from "./support/locators";
import { injectRenderError, RENDER_ERROR_PATTERN } from "./support/renderError";
import {
  completeSet,
  logSet,
  openPreview,
  saveWorkout,
  skipRest,
  startWorkout,
} from "./support/workout";

const START_TIME = new Date("2027-03-01T18:00:00+01:00").getTime();
const HOUR_MS = 3_600_000;
const PLANNED_SET_COUNT = 8;

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime(START_TIME);
  await openApp(page, { model: "manual_b", units: "lb", lang: "en" });
  await startWorkout(page);
});

async function restartAndResume(page) {
  await restartApp(page);
  await page.getByTestId("resume-workout").click();
}

test("the voice coach stays on after a restart", async ({ page }) => {
  await getSwitch(page, "Voice coach").click();
  await expect(getSwitch(page, "Voice coach")).toBeChecked();
  await restartAndResume(page);
  await expect(getSwitch(page, "Voice coach")).toBeChecked();
});

test("a restart after every step loses and duplicates no set", async ({
  page,
}) => {
  await restartAndResume(page);
  for (let index = 1; index < PLANNED_SET_COUNT; index++) {
    await completeSet(page, { reps: index });
    await restartAndResume(page);
    await skipRest(page);
    await restartAndResume(page);
  }
  await page
    .getByRole("textbox", { name: "Reps" })
    .fill(`${PLANNED_SET_COUNT}`);
  await getButton(page, "Complete Set").click();
  await expect(getButton(page, "Save")).toBeVisible();
  await restartAndResume(page);
  await saveWorkout(page);
  await restartApp(page);

  await getTab(page, "Journal").click();
  await page.getByTestId("journal-row").click();
  const expectedRows = Array.from(
    { length: PLANNED_SET_COUNT },
    (_, index) => `${index + 1} × `,
  );
  await expect(page.getByTestId("set-row")).toHaveCount(PLANNED_SET_COUNT);
  await expect(page.getByTestId("set-row")).toContainText(expectedRows);
});

test("a workout with sets is completed at a launch 13 hours later", async ({
  page,
}) => {
  await logSet(page, { reps: 10, weight: 20 });
  await page.clock.setFixedTime(START_TIME + 13 * HOUR_MS);
  await restartApp(page);
  await expect(page.getByTestId("resume-workout")).toBeHidden();
  await getTab(page, "Journal").click();
  await expect(page.getByTestId("journal-row")).toContainText("200 lb");
});

test("a workout without sets is discarded on a return to the foreground 13 hours later", async ({
  page,
}) => {
  await setForeground(page, false);
  await page.clock.setFixedTime(START_TIME + 13 * HOUR_MS);
  await setForeground(page, true);
  await expect(page.getByText("No workouts yet")).toBeVisible();
  await expect(page.getByTestId("resume-workout")).toBeHidden();
});

test("a Preview left open takes account of the workout saved after 12 hours", async ({
  page,
}) => {
  await logSet(page, { reps: 10, weight: 50 });
  await getButton(page, "Minimize").click();
  await openPreview(page);
  const firstRow = page.getByTestId("preview-row").first();
  await firstRow.waitFor();

  await setForeground(page, false);
  await page.clock.setFixedTime(START_TIME + 13 * HOUR_MS);
  await setForeground(page, true);

  await expect(firstRow).toContainText(/· 50\slb/);
});

test("a render error shows the recovery screen, and the workout survives it", async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(RENDER_ERROR_PATTERN);
  await logSet(page);
  const removeRenderError = await injectRenderError(page);
  await getButton(page, "Overview").click();
  await expect(page.getByText("Something went wrong")).toBeVisible();

  await removeRenderError();
  await getButton(page, "Back to Home").click();
  await page.getByTestId("resume-workout").click();
  await expect(page.getByTestId("done-set")).toHaveCount(1);
});

import { expect, openApp, restartApp, test } from "./support";
import { getButton, getTab, getTextbox } from "./support/locators";
import { failNextWrite } from "./support/storage";
import {
  completeSet,
  endWorkout,
  logSet,
  openPreview,
  playToSummary,
  saveWorkout,
  skipRest,
  startWorkout,
} from "./support/workout";

test.beforeEach(({ page }) =>
  openApp(page, { model: "manual_b", units: "lb", lang: "en" }),
);

test("check 2: manual workout", async ({ page }) => {
  await startWorkout(page);
  for (let index = 0; index < 3; index++)
    await logSet(page, { reps: 10, weight: 20 });
  await endWorkout(page);
  await saveWorkout(page);

  await restartApp(page);
  await getTab(page, "Journal").click();
  await expect(page.getByTestId("journal-row")).toContainText("600 lb");
});

test("check 3: weight snapping", async ({ page }) => {
  await startWorkout(page);
  await getTextbox(page, "Weight").fill("23");
  await getTextbox(page, "Weight").blur();
  await expect(getTextbox(page, "Weight")).toHaveValue("25");
});

test("Complete Set logs the snapped weight while the field still has focus", async ({
  page,
}) => {
  await startWorkout(page);
  await completeSet(page, { weight: 23 });
  await expect(page.getByTestId("done-set")).toHaveAccessibleName(/10 × 25 lb/);
});

test("the first set takes four taps from Home", async ({ page }) => {
  await getButton(page, "Muscle Group Workouts").click();
  await page.getByTestId("workout-card").first().click();
  await getButton(page, "Start").click();
  await getButton(page, "Complete Set").click();
  await expect(page.getByTestId("done-set")).toHaveCount(1);
});

test("a press that ends after Complete Set is hidden logs no second set", async ({
  page,
}) => {
  await startWorkout(page);
  await getButton(page, "Complete Set").hover();
  await page.mouse.down();
  await getButton(page, "Complete Set").dispatchEvent("click");
  await expect(page.getByTestId("done-set")).toHaveCount(1);
  await page.mouse.up();
  await skipRest(page);
  await expect(page.getByText("Set 2 of 3", { exact: true })).toBeVisible();
});

test("a failed write shows an error and keeps the values for a retry", async ({
  page,
}) => {
  await startWorkout(page);
  await getTextbox(page, "Reps").fill("7");
  await getTextbox(page, "Reps").blur();
  await failNextWrite(page);
  await getButton(page, "Complete Set").click();
  await expect(page.getByRole("alert")).toContainText("couldn’t be saved");
  await expect(page.getByTestId("done-set")).toHaveCount(0);

  await completeSet(page);
  await expect(page.getByTestId("done-set")).toHaveAccessibleName(/7 × /);
});

test("the last set leads to the Summary", async ({ page }) => {
  await startWorkout(page);
  await playToSummary(page);
  await expect(page.getByText("Workout complete")).toBeVisible();
});

test("the Summary of a workout ended early returns to the same set", async ({
  page,
}) => {
  await startWorkout(page);
  await logSet(page);
  await endWorkout(page);
  await getButton(page, "Back to the workout").click();
  await expect(
    page
      .getByTestId("player")
      .getByText("Set 2 of 3")
      .filter({ visible: true }),
  ).toBeVisible();
});

test("End with no sets discards the workout", async ({ page }) => {
  await startWorkout(page);
  await getButton(page, "End").click();
  await page.getByTestId("confirm").click();
  await expect(page.getByText("No workouts yet")).toBeVisible();
  await expect(page.getByTestId("resume-workout")).toBeHidden();
});

test("a discarded workout is not in the Journal", async ({ page }) => {
  await startWorkout(page);
  await logSet(page);
  await endWorkout(page);
  await getButton(page, "Discard").click();
  await page.getByTestId("confirm").click();
  await getTab(page, "Journal").click();
  await expect(
    page.getByTestId("journal").getByText("No workouts yet"),
  ).toBeVisible();
});

test("starting a second workout can finish the first", async ({ page }) => {
  await startWorkout(page);
  await logSet(page, { reps: 10, weight: 20 });
  await getButton(page, "Minimize").click();
  await openPreview(page);
  await getButton(page, "Start").click();
  await getButton(page, "Finish it and start this one").click();
  await expect(
    page
      .getByTestId("player")
      .getByText("Set 1 of 3")
      .filter({ visible: true }),
  ).toBeVisible();

  await getButton(page, "Minimize").click();
  await getTab(page, "Journal").click();
  await expect(page.getByTestId("journal-row")).toContainText("200 lb");
});

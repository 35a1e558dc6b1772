import { expect, openApp, test } from "./support";
import { getButton, getTextbox } from "./support/locators";
import {
  completeSet,
  endWorkout,
  logSet,
  openPreview,
  saveWorkout,
  skipRest,
  startWorkout,
} from "./support/workout";

test.beforeEach(async ({ page }) => {
  await openApp(page, { units: "lb" });
  await startWorkout(page);
});

test("Easy after a new exercise's first set raises the next set", async ({
  page,
}) => {
  await completeSet(page, { weight: 20 });
  await page.getByTestId("effort-easy").click();
  await skipRest(page);
  await expect(getTextbox(page, "Weight")).toHaveValue("25");
});

test("Hard on the Summary holds the next workout", async ({ page }) => {
  await logSet(page, { weight: 20 });
  await completeSet(page);
  await endWorkout(page);
  await page.getByTestId("summary").getByTestId("effort-hard").click();
  await saveWorkout(page);
  await openPreview(page);
  await expect(page.getByTestId("preview-row").first()).toContainText(
    "that was hard, so stay there",
  );
});

test("an exercise that hurt is swapped now and left out next time", async ({
  page,
}) => {
  await completeSet(page);
  await page.getByTestId("effort-pain").click();
  await page
    .getByTestId("pain-sheet")
    .getByTestId("exercise-row")
    .first()
    .click();
  const floorPress = page.getByText("Floor Press", { exact: true });
  await expect(
    page.getByTestId("up-next").filter({ has: floorPress }),
  ).toHaveCount(0);
  await endWorkout(page);
  await saveWorkout(page);
  await openPreview(page);
  await expect(page.getByTestId("preview-row").first()).toBeVisible();
  await expect(
    page.getByTestId("preview-row").filter({ has: floorPress }),
  ).toHaveCount(0);
});

test("an exercise can be stopped for pain before a set is logged", async ({
  page,
}) => {
  await getButton(page, "Swap Floor Press").click();
  await getButton(page, "It hurt").click();
  await getButton(page, "Skip its other sets").click();
  await expect(page.getByTestId("pain-sheet")).toBeHidden();
  await expect(getButton(page, "Swap Floor Press")).toBeHidden();
});

test("the top of the dial offers a harder variation", async ({ page }) => {
  await logSet(page, { reps: 16, weight: 52.5 });
  await completeSet(page);
  await endWorkout(page);
  await saveWorkout(page);
  await openPreview(page);
  await page
    .getByTestId("variation-offer")
    .filter({ hasText: "Harder" })
    .click();
  await expect(page.getByTestId("preview-row").first()).not.toContainText(
    "52.5 lb last time",
  );
});

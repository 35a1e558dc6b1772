import { expect, openApp, test } from "./support";
import { answerPairQuestion, chooseFile } from "./support/files";
import { forgetPairAnswer, ROUTINES_CSV } from "./support/importedRoutines";
import { findExercise, openExercise, openMyWorkouts } from "./support/library";
import {
  getButton,
  getHeading,
  getSwitch,
  getTab,
  getTextbox,
} from "./support/locators";
import { logSet } from "./support/workout";

test.beforeEach(async ({ page }) => {
  await openApp(page, { model: "manual_a", units: "kg", lang: "en" });
  await getTab(page, "Settings").click();
  await getButton(page, /^Import workouts/).click();
  await chooseFile(page, ROUTINES_CSV);
  await answerPairQuestion(page);
  await getButton(page, "Import 30 sets").click();
  await expect(page.getByText("We found 2 routines")).toBeVisible();
});

test("five taps after an import, a rotation's first set is logged", async ({
  page,
}) => {
  await getButton(page, "See your routines").click();
  await getSwitch(page, /^Start a rotation/).click();
  await getButton(page, "Save 2 workouts").click();
  await getButton(page, "Start").click();
  await expect(page.getByTestId("player")).toContainText("Bench Press");
  await getButton(page, "Complete Set").click();
  await expect(page.getByTestId("skip-rest")).toBeVisible();
});

test("My workouts offers the routines later, and saves the chosen ones", async ({
  page,
}) => {
  await getButton(page, "Back").click();
  await openMyWorkouts(page);
  await page.getByTestId("found-routines").click();
  await getSwitch(page, /^Push/).click();
  await getButton(page, "Keep Seated Row (Cable)").click();
  await getButton(page, "Save 1 workout").click();
  await expect(page.getByTestId("preview-row")).toContainText([
    "Seated Row (Cable)",
    "Pull-Up",
  ]);
  await getButton(page, "Back").click();
  await expect(page.getByTestId("own-workout")).toHaveText([/Pull/]);
});

test("the Player asks about a pair's sum only on reaching that exercise", async ({
  page,
}) => {
  await forgetPairAnswer(page);
  await openMyWorkouts(page);
  await page.getByTestId("found-routines").click();
  await getButton(page, "Save 2 workouts").click();
  await expect(page.getByTestId("pair-sum-question")).toBeVisible();
  await getButton(page, "Start").click();

  await logSet(page);
  await logSet(page);
  await getButton(page, "Complete Set").click();

  await expect(page.getByTestId("pair-sum-examples")).toContainText(
    "Garage DB raise",
  );
});

test("the Preview asks about each weight that looks like a pair's sum", async ({
  page,
}) => {
  await forgetPairAnswer(page);
  await openMyWorkouts(page);
  await page.getByTestId("found-routines").click();
  await getButton(page, "Save 2 workouts").click();
  const question = page.getByTestId("pair-sum-question");
  await getButton(page, "It depends on the exercise").click();
  await expect(question).toContainText("Garage DB raise");
  await getButton(page, /^Both together/).click();
  await expect(question).toContainText("Chest Fly");
  await getButton(page, /^One dumbbell/).click();
  await expect(question).toBeHidden();
  await expect(page.getByTestId("preview-row")).toContainText([
    /Garage DB raise.*10\skg/,
    /Chest Fly.*25\skg/,
  ]);
});

test("the Player asks about an added exercise", async ({ page }) => {
  await forgetPairAnswer(page);
  await getButton(page, "Muscle Group Workouts").click();
  await getButton(page, "Start an empty workout").click();
  await getButton(page, "Add an exercise").click();
  await findExercise(page, "Garage DB raise");
  await getButton(page, /^Both together/).click();
  await expect(getTextbox(page, "Weight")).toHaveValue("10");
});

test.describe("an imported exercise's page", () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, "Back").click();
    await openExercise(page, "Garage DB raise");
  });

  test("halves its weights, with a preview and Undo", async ({ page }) => {
    const record = page.getByTestId("record").first();
    await getButton(page, /^Halve imported weights/).click();
    await expect(page.getByTestId("halve-sheet")).toContainText(
      "20 kg → 10 kg",
    );
    await getButton(page, "Halve 6 sets").click();
    await expect(record).toContainText(/10\s?kg/);
    await getButton(page, "Undo").click();
    await expect(record).toContainText(/20\s?kg/);
  });

  test("merges it into another, with a preview and Undo", async ({ page }) => {
    await getButton(page, /^Merge into another/).click();
    await findExercise(page, "Lateral Raise");
    await expect(page.getByTestId("merge-sheet")).toContainText("0 → 6");
    await getButton(page, "Merge").click();
    await expect(getHeading(page, "Lateral Raise")).toBeVisible();
    await expect(page.getByTestId("record").first()).toContainText(/20\s?kg/);
    await getButton(page, "Undo").click();
    await expect(page.getByTestId("record")).toHaveCount(0);
  });
});

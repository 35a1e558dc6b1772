import { expect, openApp, restartApp, test } from "./support";
import { findExercise, pickExercise } from "./support/library";
import {
  getButton,
  getHeading,
  getSwitch,
  getTab,
  getTextbox,
} from "./support/locators";
import {
  endWorkout,
  logSet,
  openPreview,
  saveWorkout,
  startWorkout,
} from "./support/workout";

test.beforeEach(({ page }) =>
  openApp(page, { model: "manual_a", units: "lb", lang: "en" }),
);

function expectPosition(page, position) {
  return expect(
    page.getByTestId("player").getByText(position).filter({ visible: true }),
  ).toBeVisible();
}

test.describe("in the Player", () => {
  test.beforeEach(({ page }) => startWorkout(page));

  test("the buttons move by one rep and one dial step", async ({ page }) => {
    await getTextbox(page, "Weight").fill("25");
    await getButton(page, "One step heavier").click();
    await getButton(page, "One rep fewer").click();
    await expect(getTextbox(page, "Weight")).toHaveValue("30");
    await expect(getTextbox(page, "Reps")).toHaveValue("9");
  });

  test("typed reps above the limit are logged as 100", async ({ page }) => {
    await logSet(page, { reps: 150, weight: 20 });
    await expect(page.getByTestId("done-set")).toHaveAccessibleName(
      /100 × 20 lb/,
    );
  });

  test("an empty or unreadable weight keeps the earlier value", async ({
    page,
  }) => {
    const weightInput = getTextbox(page, "Weight");
    for (const text of ["22,5", "", "abc"]) {
      await weightInput.fill(text);
      await weightInput.blur();
      await expect(weightInput).toHaveValue("22.5");
    }
  });

  test("the next set follows the weight and reps just lifted", async ({
    page,
  }) => {
    await logSet(page, { reps: 8, weight: 35 });
    await expect(getTextbox(page, "Weight")).toHaveValue("35");
    await expect(getTextbox(page, "Reps")).toHaveValue("8");
  });

  test("a logged set can be corrected", async ({ page }) => {
    await logSet(page, { reps: 8, weight: 35 });
    await page.getByTestId("done-set").click();
    await getTextbox(page.getByRole("dialog"), "Reps").fill("9");
    await getButton(page, "Save").click();
    await expect(page.getByTestId("done-set")).toHaveAccessibleName(
      /9 × 35 lb/,
    );
  });

  test("a logged set can be undone", async ({ page }) => {
    await logSet(page);
    await page.getByTestId("done-set").click();
    await getButton(page, "Undo this set").click();
    await expectPosition(page, "Set 1 of 3");
    await expect(page.getByTestId("done-set")).toHaveCount(0);
  });

  test("Skip passes over a set without logging it", async ({ page }) => {
    await getButton(page, "Skip").click();
    await expectPosition(page, "Set 2 of 3");
    await expect(page.getByTestId("done-set")).toHaveCount(0);
  });

  test("a set can be added", async ({ page }) => {
    await getButton(page, "Add a set").click();
    await expectPosition(page, "Set 1 of 4");
  });

  test("an exercise's last set is marked", async ({ page }) => {
    await logSet(page);
    await expect(page.getByText("Last set")).toBeHidden();
    await logSet(page);
    await expect(page.getByText("Last set")).toBeVisible();
  });

  test("a swap survives a restart", async ({ page }) => {
    await getButton(page, "Swap Floor Press").click();
    await pickExercise(page, "Bench Press");
    await expect(getHeading(page, "Bench Press")).toBeVisible();
    await restartApp(page);
    await page.getByTestId("resume-workout").click();
    await expect(getHeading(page, "Bench Press")).toBeVisible();
  });

  test("the overview jumps to another exercise", async ({ page }) => {
    await getButton(page, "Overview").click();
    await getButton(page, /^Floor Fly/).click();
    await getButton(page, "Do now").click();
    await expect(getHeading(page, "Floor Fly")).toBeVisible();
  });

  test("the overview skips a whole exercise", async ({ page }) => {
    await getButton(page, "Overview").click();
    await getButton(page, "Skip exercise").click();
    await expect(getHeading(page, "Floor Fly")).toBeVisible();
  });

  test("the mini player returns to the workout from another tab", async ({
    page,
  }) => {
    await logSet(page);
    await getButton(page, "Minimize").click();
    await getTab(page, "Settings").click();
    await page.getByTestId("mini-player").click();
    await expectPosition(page, "Set 2 of 3");
  });
});

test("an empty workout takes exercises as it goes", async ({ page }) => {
  await getButton(page, "Muscle Group Workouts").click();
  await getButton(page, "Start an empty workout").click();
  await getButton(page, "Add an exercise").click();
  await pickExercise(page, "Bench Press");
  await logSet(page);
  await expect(getHeading(page, "Bench Press")).toBeVisible();
  await expect(page.getByTestId("done-set")).toHaveCount(1);
});

test("a Preview keeps its swap when the challenge is started", async ({
  page,
}) => {
  await getButton(page, "6-Week Challenge").click();
  await page.getByTestId("challenge-day-1").click();
  await getButton(page, "Swap Goblet Squat").click();
  await pickExercise(page, "Squat");
  await getButton(page, "Start challenge").click();
  await getButton(page, "Start").click();
  await expect(getHeading(page, "Squat")).toBeVisible();
});

test("the Summary and the Journal say that reps are per side", async ({
  page,
}) => {
  const caption = page.getByText("Reps per side").filter({ visible: true });
  await getButton(page, "Muscle Group Workouts").click();
  await getButton(page, "Start an empty workout").click();
  await getButton(page, "Add an exercise").click();
  await findExercise(page, "One-Arm Row");
  await logSet(page);
  await endWorkout(page);
  await expect(caption).toBeVisible();
  await saveWorkout(page);
  await page.getByTestId("last-workout").click();
  await expect(caption).toBeVisible();
});

test("a kept swap applies until it is undone in Settings", async ({ page }) => {
  const firstRow = page.getByTestId("preview-row").first();
  await openPreview(page);
  await getButton(page, "Swap Floor Press").click();
  await getSwitch(page, "Always use this instead").click();
  await pickExercise(page, "Bench Press");
  await expect(firstRow).toContainText("Bench Press");

  await restartApp(page);
  await openPreview(page);
  await expect(firstRow).toContainText("Bench Press");

  await restartApp(page);
  await getTab(page, "Settings").click();
  await getButton(page, /^Kept swaps/).click();
  await getButton(page, /^Undo/).click();
  await getButton(page, "Back").click();
  await getTab(page, "Home").click();
  await openPreview(page);
  await expect(firstRow).toContainText("Floor Press");
});

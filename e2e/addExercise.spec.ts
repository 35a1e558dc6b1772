import { expect, openApp, test } from "./support";
import { findExercise } from "./support/library";
import {
  getButton,
  getHeading,
  getRadio,
  getTab,
  getTextbox,
} from "./support/locators";
import {
  endWorkout,
  logSet,
  saveWorkout,
  startWorkout,
} from "./support/workout";

test.beforeEach(({ page }) =>
  openApp(page, { model: "manual_b", units: "lb", lang: "en" }),
);

test("an empty workout logs the exercises added to it", async ({ page }) => {
  await getButton(page, "Muscle Group Workouts").click();
  await getButton(page, "Start an empty workout").click();
  await getButton(page, "Add an exercise").click();
  await findExercise(page, "Shrug");
  await logSet(page, { reps: 12, weight: 30 });
  await endWorkout(page);
  await saveWorkout(page);

  await getTab(page, "Journal").click();
  await expect(page.getByTestId("journal-row")).toContainText("360 lb");
});

test("an exercise added during a workout joins its plan", async ({ page }) => {
  await startWorkout(page);
  await logSet(page);
  await getButton(page, "Overview").click();
  await getButton(page, "Add an exercise").click();
  await findExercise(page, "Shrug");

  await expect(page.getByTestId("overview")).toContainText(
    /Floor Press.*Shrug/,
  );
});

test.describe("an exercise created in the picker", () => {
  async function fillNewExercise(page, name) {
    await getTextbox(page, "Search exercises").fill(name);
    await getButton(page, "Create your own exercise").click();
    await getRadio(page.getByTestId("new-exercise"), "Core").click();
  }

  function getSaveButton(page) {
    return getButton(page.getByTestId("new-exercise"), "Save");
  }

  async function openPickerInEmptyWorkout(page) {
    await getButton(page, "Muscle Group Workouts").click();
    await getButton(page, "Start an empty workout").click();
    await getButton(page, "Add an exercise").click();
  }

  test("joins the workout", async ({ page }) => {
    await openPickerInEmptyWorkout(page);
    await fillNewExercise(page, "Farmer Walk");
    await getSaveButton(page).click();
    await expect(getHeading(page, "Farmer Walk")).toBeVisible();
  });

  test("cannot take the name of another exercise", async ({ page }) => {
    await openPickerInEmptyWorkout(page);
    await fillNewExercise(page, "shrug");
    await getSaveButton(page).click();
    await expect(
      page.getByText("Another exercise already has this name."),
    ).toBeVisible();
  });

  test("takes a set in a past workout", async ({ page }) => {
    await getTab(page, "Journal").click();
    await getButton(page, "Log a past workout").first().click();
    await getButton(page, "Add exercise").click();
    await fillNewExercise(page, "Farmer Walk");
    await getSaveButton(page).click();
    await getTextbox(page, "Reps").fill("12");
    await getButton(page.getByRole("dialog"), "Save").click();
    await expect(page.getByTestId("exercise-sets")).toContainText(
      /Farmer Walk.*12/,
    );
  });
});

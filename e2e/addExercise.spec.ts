import { expect, openApp, test } from "./support";
import { findExercise } from "./support/library";
import { getButton, getTab } from "./support/locators";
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

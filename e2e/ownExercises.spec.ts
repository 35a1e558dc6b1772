import type { Page } from "@playwright/test";
import { expect, openApp, restartApp, test } from "./support";
import {
  draftWorkout,
  nameField,
  openExercise,
  openMyWorkouts,
  pickExercise,
} from "./support/library";
import { button, endWorkout, logSet, saveWorkout } from "./support/workout";

async function saveHalo(page: Page) {
  await nameField(page).fill(" Halo ");
  await page.getByRole("radio", { name: "Shoulders" }).click();
  await page
    .getByRole("textbox", { name: "Cues" })
    .fill("- Ribs down\n\n- Circle close");
  await button(page, "Save").click();
  await expect(nameField(page)).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { model: "manual_b", units: "lb", lang: "en" });
  await page.getByRole("tab", { name: "Exercises" }).click();
  await button(page, "New exercise").click();
});

test("an own exercise shows its muscles in place of a video, and can be edited", async ({
  page,
}) => {
  await saveHalo(page);
  await restartApp(page);
  await openExercise(page, "Halo");
  await expect(page.getByRole("listitem")).toHaveText([
    "1Ribs down",
    "2Circle close",
  ]);
  const figure = page.getByTestId("exercise-video").getByRole("img");
  await expect(figure).toHaveAccessibleName(/Side delts/);

  await button(page, "Edit exercise").click();
  await nameField(page).fill("Kneeling Halo");
  await page.getByRole("radio", { name: "Core" }).click();
  await button(page, "Save").click();
  await expect(
    page.getByRole("heading", { name: "Kneeling Halo" }),
  ).toBeVisible();
  await expect(figure).toHaveAccessibleName("Muscles worked: Abs, Obliques");

  await button(page, "Back").click();
  await expect(page.getByTestId("exercise-row")).toContainText([
    "Kneeling Halo",
  ]);
  await page.getByRole("checkbox", { name: "Has video" }).click();
  await expect(page.getByText("No exercises found")).toBeVisible();
});

test("the form names what is wrong, and asks before losing what was typed", async ({
  page,
}) => {
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Enter a name.",
    "Choose a muscle group.",
  ]);
  await nameField(page).fill("bench  PRESS");
  await expect(
    page.getByText("Another exercise already has this name."),
  ).toBeVisible();

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(nameField(page)).toHaveValue("bench  PRESS");
  await button(page, "Back").click();
  await page.getByTestId("confirm").click();
  await page.getByRole("checkbox", { name: "Mine" }).click();
  await expect(page.getByText("No exercises found")).toBeVisible();
});

test.describe("an own exercise in an own workout", () => {
  test.beforeEach(async ({ page }) => {
    await saveHalo(page);
    await openMyWorkouts(page);
    await draftWorkout(page, "Circles", ["Halo", "Shrug"]);
    await button(page, "Save").click();
    await expect(page.getByTestId("own-workout")).toContainText("2 exercises");
  });

  test("is deleted from it too, if it was never done", async ({ page }) => {
    await button(page, "Back").click();
    await openExercise(page, "Halo");
    await button(page, "Remove exercise").click();
    await expect(
      page.getByText("It will be taken out of: Circles."),
    ).toBeVisible();
    await button(page, "Delete").click();
    await expect(page.getByText("No exercises found")).toBeVisible();
    await expect(page.getByText("Archived exercises")).toBeHidden();
    await openMyWorkouts(page);
    await expect(page.getByTestId("own-workout")).toContainText("1 exercise");
  });

  test("is archived once it has history, and can be brought back", async ({
    page,
  }) => {
    await page.getByTestId("own-workout").click();
    await button(page, "Start").click();
    await logSet(page, { reps: 12, weight: 15 });
    await endWorkout(page);
    await saveWorkout(page);

    await openExercise(page, "Halo");
    await button(page, "Remove exercise").click();
    await button(page, "Archive").click();
    await expect(page.getByText("No exercises found")).toBeVisible();

    await page.getByRole("button", { name: "Archived exercises" }).click();
    await pickExercise(page, "Halo");
    await expect(page.getByTestId("exercise-progress")).toContainText("15 lb");
    await button(page, "Bring back").click();
    await button(page, "Back").click();
    await expect(page.getByTestId("exercise-row")).toContainText(["Halo"]);
  });
});

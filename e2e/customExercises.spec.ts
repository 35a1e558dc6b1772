import type { Page } from "@playwright/test";
import { expect, openApp, restartApp, test } from "./support";
import {
  draftWorkout,
  openExercise,
  openMyWorkouts,
  pickExercise,
} from "./support/library";
import {
  getButton,
  getHeading,
  getRadio,
  getTab,
  getTextbox,
} from "./support/locators";
import { endWorkout, logSet, saveWorkout } from "./support/workout";

async function saveHalo(page: Page) {
  await getTextbox(page, "Name").fill(" Halo ");
  await getRadio(page, "Shoulders").click();
  await getTextbox(page, /^Cues/).fill("- Ribs down\n\n- Circle close");
  await getButton(page, "Save").click();
  await expect(getTextbox(page, "Name")).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { model: "manual_b", units: "lb", lang: "en" });
  await getTab(page, "Exercises").click();
  await getButton(page, "New exercise").click();
});

test("a custom exercise shows its muscles in place of a video, and can be edited", async ({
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

  await getButton(page, "Edit exercise").click();
  await getTextbox(page, "Name").fill("Kneeling Halo");
  await getRadio(page, "Core").click();
  await getButton(page, "Save").click();
  await expect(getHeading(page, "Kneeling Halo")).toBeVisible();
  await expect(figure).toHaveAccessibleName("Muscles worked: Abs, Obliques");

  await getButton(page, "Back").click();
  await expect(page.getByTestId("exercise-row")).toContainText([
    "Kneeling Halo",
  ]);
  await page.getByRole("checkbox", { name: "Has video" }).click();
  await expect(page.getByText("No exercises found")).toBeVisible();
});

test("the form names what is wrong, and asks before losing what was typed", async ({
  page,
}) => {
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Enter a name.",
    "Choose a muscle group.",
  ]);
  await getTextbox(page, "Name").fill("bench  PRESS");
  await expect(
    page.getByText("Another exercise already has this name."),
  ).toBeVisible();

  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await expect(getTextbox(page, "Name")).toHaveValue("bench  PRESS");
  await getButton(page, "Back").click();
  await page.getByTestId("confirm").click();
  await page.getByRole("checkbox", { name: "Your own" }).click();
  await expect(page.getByText("No exercises found")).toBeVisible();
});

test.describe("a custom exercise in a custom workout", () => {
  test.beforeEach(async ({ page }) => {
    await saveHalo(page);
    await openMyWorkouts(page);
    await draftWorkout(page, "Circles", ["Halo", "Shrug"]);
    await getButton(page, "Save").click();
    await expect(page.getByTestId("own-workout")).toContainText("2 exercises");
  });

  test("is deleted from it too, if it was never done", async ({ page }) => {
    await getButton(page, "Back").click();
    await openExercise(page, "Halo");
    await getButton(page, "Remove exercise").click();
    await expect(
      page.getByText("It will be taken out of: Circles."),
    ).toBeVisible();
    await getButton(page, "Delete").click();
    await expect(page.getByText("No exercises found")).toBeVisible();
    await expect(page.getByText("Archived exercises")).toBeHidden();
    await openMyWorkouts(page);
    await expect(page.getByTestId("own-workout")).toContainText("1 exercise");
  });

  test("is archived once it has history, and can be brought back", async ({
    page,
  }) => {
    await page.getByTestId("own-workout").click();
    await getButton(page, "Start").click();
    await logSet(page, { reps: 12, weight: 15 });
    await endWorkout(page);
    await saveWorkout(page);

    await openExercise(page, "Halo");
    await getButton(page, "Remove exercise").click();
    await getButton(page, "Archive").click();
    await expect(page.getByText("No exercises found")).toBeVisible();

    await page.getByRole("button", { name: "Archived exercises" }).click();
    await pickExercise(page, "Halo");
    await expect(page.getByTestId("exercise-progress")).toContainText("15 lb");
    await getButton(page, "Bring back").click();
    await getButton(page, "Back").click();
    await expect(page.getByTestId("exercise-row")).toContainText(["Halo"]);
  });
});

test("an exercise created from a search takes the query as its name", async ({
  page,
}) => {
  await getButton(page, "Back").click();
  await getTextbox(page, "Search exercises").fill("Jefferson Curl");
  await expect(page.getByText("No exercises found")).toBeVisible();
  await getButton(page, "Create your own exercise").click();

  await expect(getTextbox(page, "Name")).toHaveValue("Jefferson Curl");
});

import type { Page } from "@playwright/test";
import { expect, openApp, restartApp, test } from "./support";
import { draftWorkout, openExercise, openMyWorkouts } from "./support/library";
import { getButton, getRadio, getSwitch, getTextbox } from "./support/locators";

async function saveAndPreview(page: Page) {
  await getButton(page, "Done").click();
  await getButton(page, "Save").click();
  await page.getByTestId("own-workout").click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { model: "manual_b", units: "lb", lang: "en" });
  await openMyWorkouts(page);
});

test("the picker adds several exercises in the order of their selection", async ({
  page,
}) => {
  await draftWorkout(page, "Core", []);
  await getButton(page, "Add exercise").click();
  for (const name of ["Plank", "Bench Press"]) {
    await getTextbox(page, "Search exercises").fill(name);
    await page.getByRole("checkbox", { name, exact: true }).click();
  }
  await getButton(page, "Add 2 exercises").click();
  await expect(page.getByTestId("template-item")).toContainText([
    /Plank3 × \d+\ss/,
    "Bench Press",
  ]);
});

test("each set keeps its own kind, target and weight", async ({ page }) => {
  await draftWorkout(page, "Pyramid", ["Bench Press"]);
  await page.getByTestId("template-item").click();
  await getSwitch(page, /^Let the trainer suggest/).click();
  await getTextbox(page, "Weight").fill("40");
  await getButton(page, /^Edit each set/).click();
  await getButton(page, /^Set 1/).click();
  await getRadio(page, "Warm-up").click();
  await getTextbox(page, "Weight").fill("20");
  await getButton(page, /^Set 3/).click();
  await getTextbox(page, "Reps").fill("6");
  await getTextbox(page, "Weight").fill("50");
  await saveAndPreview(page);
  await expect(page.getByTestId("preview-row")).toContainText(
    "Warm-up · 1 × 10 · 20 lb 10 × 40 lb · 6 × 50 lb",
  );
});

test("a pyramid is typed while the trainer stays on", async ({ page }) => {
  await draftWorkout(page, "Pyramid", ["Bench Press"]);
  await page.getByTestId("template-item").click();
  await getButton(page, /^Edit each set/).click();
  await getButton(page, /^Set 3/).click();
  await getTextbox(page, "Weight").fill("50");
  await getButton(page, "Done").click();
  await expect(page.getByTestId("template-item")).toContainText(
    "10 × 50 lb The trainer adjusts the weights",
  );
});

test("a rep range is typed digit by digit", async ({ page }) => {
  await draftWorkout(page, "Range", ["Bench Press"]);
  await page.getByTestId("template-item").click();
  await getTextbox(page, "Reps").fill("8");
  await getTextbox(page, "Up to").clear();
  await getTextbox(page, "Up to").pressSequentially("12");
  await getButton(page, "Done").click();
  await expect(page.getByTestId("template-item")).toContainText("3 × 8–12");
});

test("a superset and its rest reach the Preview", async ({ page }) => {
  await draftWorkout(page, "Pair", ["Bench Press", "Hammer Curl"]);
  await page.getByTestId("template-item").first().click();
  await getSwitch(page, /^Superset with the next/).click();
  await getSwitch(page, /^Your own rest/).click();
  await saveAndPreview(page);
  await expect(page.getByText("Superset", { exact: true })).toBeVisible();
  await expect(page.getByTestId("preview-row")).toContainText([
    "Rest 1:00",
    "Rest 1:00",
  ]);
});

test("a custom exercise is planned by its measure, load and sides", async ({
  page,
}) => {
  await draftWorkout(page, "Holds", []);
  await getButton(page, "Add exercise").click();
  await getTextbox(page, "Search exercises").fill("Flagpole");
  await getButton(page, "Create your own exercise").click();
  for (const choice of ["Core", "Time", "Bodyweight"])
    await getRadio(page, choice).click();
  await getSwitch(page, /^One side at a time/).click();
  await getButton(page, "Save").click();
  await page.getByTestId("template-item").click();
  await saveAndPreview(page);
  await expect(page.getByTestId("preview-row")).toContainText(
    "3 × 30 s per side · Bodyweight",
  );
});

test("an exercise's page adds it to a workout", async ({ page }) => {
  await draftWorkout(page, "Monday", ["Shrug"]);
  await getButton(page, "Save").click();
  await expect(page.getByTestId("own-workout")).toBeVisible();
  await restartApp(page);
  await openExercise(page, "Hammer Curl");
  await getButton(page, "Add to a workout").click();
  await getButton(page, /^Monday/).click();
  await expect(page.getByTestId("toast")).toContainText("Added to “Monday”");
  await getButton(page, "Add to a workout").click();
  await expect(getButton(page, /^Monday/)).toContainText("2 exercises");
});

import { expect, openApp, restartApp, test } from "./support";
import {
  getButton,
  getHeading,
  getRadio,
  getSwitch,
  getTab,
} from "./support/locators";

async function openWorkout(page, name) {
  await getButton(page, /Muscle Group Workouts/).click();
  await getRadio(page, "Full body").click();
  await page.getByTestId("workout-card").filter({ hasText: name }).click();
}

test("the Preview says what it fitted, and can show the original", async ({
  page,
}) => {
  await openApp(page, {
    lang: "en",
    dumbbells: 1,
    bench: "none",
    spare: "knee",
  });
  await openWorkout(page, "The Basics");
  const firstRow = page.getByTestId("preview-row").first();
  await expect(firstRow).toContainText("Sit-to-Stand");
  await getButton(page, /^Fitted to you 4 exercises replaced/).click();
  await expect(page.getByText("Goblet Squat → Sit-to-Stand")).toBeVisible();
  await expect(page.getByText("Going easy on: Knees")).toBeVisible();
  await getButton(page, "Show the original").click();
  await expect(firstRow).toContainText("Goblet Squat");
});

test("today's minutes trim the workout, and are not remembered", async ({
  page,
}) => {
  await openApp(page, { lang: "en" });
  await openWorkout(page, "The Basics");
  await getButton(page, "Time today No limit").click();
  await getRadio(page, "20 min").click();
  await expect(page.getByTestId("preview-row")).toHaveCount(4);
  await restartApp(page);
  await openWorkout(page, "The Basics");
  await expect(page.getByTestId("preview-row")).toHaveCount(5);
});

test("the warm-up and superset switches are remembered, and shape the workout", async ({
  page,
}) => {
  await openApp(page, { lang: "en" });
  await openWorkout(page, "The Basics");
  await getSwitch(page, /^Guided warm-up/).click();
  await getSwitch(page, /^Supersets Saves \d+\smin/).click();
  await page.getByText("Superset", { exact: true }).first().waitFor();
  await restartApp(page);
  await openWorkout(page, "Quick Full Body");
  await expect(getSwitch(page, /^Supersets/)).toBeChecked();
  await getButton(page, "Start").click();
  await expect(getHeading(page, "March in Place")).toBeVisible();
});

test("the Library can show only what fits", async ({ page }) => {
  await openApp(page, { lang: "en", dumbbells: 1, spare: "wrist,floor" });
  await getTab(page, "Exercises").click();
  await getRadio(page, "Chest").click();
  await page.getByRole("checkbox", { name: "Only what fits" }).click();
  await expect(page.getByTestId("exercise-row")).toHaveText([
    /Low Fly/,
    /Svend Press/,
    /Chest Stretch/,
  ]);
});

import { expect, openApp, test } from "./support";
import { getButton, getTab } from "./support/locators";
import {
  completeSet,
  endWorkout,
  saveWorkout,
  startWorkout,
} from "./support/workout";

test.beforeEach(async ({ page }) => {
  await openApp(page, { model: "manual_a", units: "kg" });
  await startWorkout(page);
  await completeSet(page, { reps: 20, weight: 10 });
});

test("the Player's set editor splits a set and joins it again", async ({
  page,
}) => {
  const doneSets = page.getByTestId("done-set");
  await doneSets.click();
  await getButton(page, "Join, split or move").click();
  await getButton(page, "Split into two sets").click();
  await getButton(page, "Split into 10 + 10").click();
  await expect(doneSets.nth(1)).toHaveAccessibleName(/10\s×\s10\skg/);

  await doneSets.last().click();
  await getButton(page, "Join, split or move").click();
  await getButton(page, /^Join to the previous set/).click();
  await expect(doneSets).toHaveCount(1);
  await expect(doneSets).toHaveAccessibleName(/20\s×\s10\skg/);
});

test("the Journal's set editor moves a set to any exercise", async ({
  page,
}) => {
  await endWorkout(page);
  await saveWorkout(page);
  await getTab(page, "Journal").click();
  await page.getByTestId("journal-row").click();
  await page.getByTestId("set-row").click();
  await getButton(page, "Join, split or move").click();
  await getButton(page, "Another exercise").click();
  await page
    .getByTestId("exercise-picker")
    .getByText("Floor Fly", { exact: true })
    .click();

  await expect(page.getByTestId("exercise-sets")).toContainText("Floor Fly");
});

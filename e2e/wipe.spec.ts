import { expect, openApp, restartApp, test } from "./support";
import { getButton, getTab } from "./support/locators";

test.beforeEach(async ({ page }) => {
  await openApp(page, { history: 30 });
  await getTab(page, "Settings").click();
  await getButton(page, "Delete all my data").click();
});

test("cancelling the wipe keeps the journal", async ({ page }) => {
  await getButton(page, "Cancel").click();
  await getTab(page, "Journal").click();
  await expect(page.getByTestId("journal-row").first()).toBeVisible();
});

test("the wipe restarts onboarding, which leads to an empty Home", async ({
  page,
}) => {
  await getButton(page, "Delete everything").click();
  await getButton(page, "Get started").click();
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    await getButton(page, "Continue").click();
  }
  await getButton(page, "Finish").click();
  await expect(page.getByText("No workouts yet")).toBeVisible();
});

test("the wipe persists across a restart", async ({ page }) => {
  await getButton(page, "Delete everything").click();
  await expect(getButton(page, "Get started")).toBeVisible();
  await restartApp(page);
  await expect(getButton(page, "Get started")).toBeVisible();
  // AsyncStorage is backed by localStorage in a browser.
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

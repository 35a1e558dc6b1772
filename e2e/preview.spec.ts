import { expect, openApp, restartApp, test } from "./support";
import { pickExercise } from "./support/library";
import { getButton, getSwitch, getTab } from "./support/locators";
import { waitForIdleDatabase } from "./support/storage";
import { openPreview } from "./support/workout";

test.beforeEach(async ({ page }) => {
  await openApp(page, { model: "manual_a", units: "lb", lang: "en" });
  await openPreview(page);
});

test("only the first Preview advises checking the plates", async ({ page }) => {
  const notice = page.getByText("Check that the plates are locked");
  await expect(notice).toBeVisible();
  await getButton(page, "Back").click();
  await waitForIdleDatabase(page);
  await restartApp(page);
  await openPreview(page);
  await expect(getButton(page, "Start")).toBeVisible();
  await expect(notice).toBeHidden();
});

test("a reason that the exercises share appears once", async ({ page }) => {
  await expect(page.getByText("a starting weight for your level")).toHaveCount(
    1,
  );
});

test("a second swap that is kept replaces the original exercise", async ({
  page,
}) => {
  await getButton(page, "Swap Floor Press").click();
  await pickExercise(page, "Bench Press");
  await getButton(page, "Swap Bench Press").click();
  await expect(page.getByTestId("exercise-row").first()).toContainText(
    /^Floor Press/,
  );
  await getSwitch(page, /^Always use this instead/).click();
  await pickExercise(page, "Incline Press");
  await expect(getButton(page, "Swap Incline Press")).toBeVisible();

  await restartApp(page);
  await getTab(page, "Settings").click();
  await getButton(page, /^Kept swaps/).click();
  await expect(page.getByText(/^Instead of/)).toHaveText([
    "Instead of Floor Press",
  ]);
});

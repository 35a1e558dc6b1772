import type { Page } from "@playwright/test";
import { expect, openApp, test } from "./support";
import { importFile, readFixture } from "./support/files";
import { getButton, getRadio, getTab, getTextbox } from "./support/locators";
import { CLOCK_START, openLatestWorkout } from "./support/progress";

async function openImportedWorkout(page: Page, csv = readFixture("detent")) {
  await page.clock.install({ time: CLOCK_START });
  await openApp(page, { units: "kg" });
  await getTab(page, "Settings").click();
  await importFile(page, csv);
  await openLatestWorkout(page);
}

test("the Journal shows each set's kind, load, time and effort", async ({
  page,
}) => {
  await openImportedWorkout(page);

  await expect(page.getByTestId("exercise-sets")).toContainText([
    /12 × 7\.5\skgWarm-up.*Right · RPE 8\.5.*12 × 10\skgDrop set/,
    /Superset with Plank.*8 × 30\skg assistRecord/,
    /Superset with Band Pull-Up.*45\ssRecord/,
  ]);
});

test("a set's time, kind and effort are edited", async ({ page }) => {
  await openImportedWorkout(page);
  const lastRow = page.getByTestId("set-row").last();
  await lastRow.click();
  await getTextbox(page, "Seconds").fill("50");
  await getRadio(page, "Warm-up").click();
  await page.getByRole("checkbox", { name: "Easy" }).click();
  await getButton(page, "Save").click();

  await expect(lastRow).toContainText(/50\ssWarm-upEasy/);
});

test.describe("Add set, after a working set of 35 kg and a drop set", () => {
  test.beforeEach(async ({ page }) => {
    await openImportedWorkout(
      page,
      readFixture("detent").replaceAll(",10,15,kg", ",10,35,kg"),
    );
    await getButton(page, "Add set").first().click();
  });

  test("starts as a working set on today's dial", async ({ page }) => {
    await expect(getTextbox(page, "Weight")).toHaveValue("25");
    await expect(getRadio(page, "Working")).toBeChecked();
  });

  test("accepts the old weight when it is typed", async ({ page }) => {
    await getTextbox(page, "Weight").fill("35");
    await getButton(page, "Save").click();
    await expect(page.getByTestId("set-row").nth(3)).toContainText(
      "10 × 35 kg",
    );
  });
});

test("the editor asks before saving more than double a weight off the dial", async ({
  page,
}) => {
  await openImportedWorkout(
    page,
    readFixture("detent").replaceAll(",10,15,kg", ",10,35,kg"),
  );
  const row = page.getByTestId("set-row").nth(1);
  await row.click();
  await getTextbox(page, "Weight").fill("325");
  await getButton(page, "Save").click();
  await expect(page.getByTestId("confirm")).toBeVisible();
  await expect(row).toContainText("10 × 35 kg");

  await page.getByTestId("confirm").click();
  await expect(row).toContainText("10 × 325 kg");
});

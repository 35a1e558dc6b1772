import { expect, openApp, restartApp, test } from "./support";
import { dragElement } from "./support/gestures";
import { getButton, getRadio, getTab, getTextbox } from "./support/locators";
import { CLOCK_START, saveFloorPress } from "./support/progress";
import { startWorkout } from "./support/workout";

test.beforeEach(({ page }) => page.clock.install({ time: CLOCK_START }));

test.describe("with three months of history", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { history: 1000 });
    await getTab(page, "Journal").click();
    await getRadio(page, "Progress").click();
  });

  test("Progress says how much stronger the user got", async ({ page }) => {
    await expect(page.getByTestId("strength")).toContainText(
      /You got \d+% stronger/,
    );
  });

  test("dragging across a chart reads an earlier point", async ({ page }) => {
    const reading = page.getByTestId("chart-reading").first();
    await page.getByRole("img", { name: /^Strength/ }).waitFor();
    const latestReading = String(await reading.textContent());
    await dragElement(
      page,
      page.getByRole("img", { name: /^Strength/ }),
      -80,
      0,
    );
    await expect(reading).not.toHaveText(latestReading);
  });

  test("the groups that are behind lead to a workout", async ({ page }) => {
    await page.getByTestId("catch-up").click();
    await expect(page.getByTestId("preview-row").first()).toBeVisible();
  });

  test("a month's recap is compared with the month before", async ({
    page,
  }) => {
    await page.getByTestId("open-recap-month").click();
    await getButton(page, "Previous month").click();
    await expect(page.getByTestId("recap")).toContainText(
      "Compared with Aug 1 – Aug 31",
    );
  });
});

test("Home offers last week's recap once", async ({ page }) => {
  await openApp(page, { history: 200 });
  await page.getByTestId("recap-offer").click();
  await expect(page.getByTestId("recap-period")).toHaveText("Sep 27 – Oct 3");
  await expect(page.getByTestId("recap-offer")).toHaveCount(0);

  await restartApp(page);
  await expect(page.getByTestId("last-workout")).toBeVisible();
  await expect(page.getByTestId("recap-offer")).toHaveCount(0);
});

test("the Player names a record that is within two reps", async ({ page }) => {
  await openApp(page, { units: "kg" });
  await saveFloorPress(page, [15]);
  await startWorkout(page);
  await expect(page.getByTestId("record-hint")).toHaveText("Record at 11");
});

test("Undo restores a deleted body weight", async ({ page }) => {
  const entry = page.getByTestId("body-weight-entry");
  await openApp(page, { units: "lb" });
  await getTab(page, "Settings").click();
  await getButton(page, /^Body weight/).click();
  await getButton(page, "Log weight").click();
  await getTextbox(page, "Body weight (lb)").fill("180");
  await getButton(page, "Save").click();
  await entry.click();
  await getButton(page, "Delete").click();
  await expect(entry).toHaveCount(0);

  await getButton(page, "Undo").click();
  await expect(entry).toContainText("180 lb");
});

import { expect, openApp, test } from "./support";
import { getButton, getTextbox } from "./support/locators";
import { CLOCK_START, logFloorPress, saveFloorPress } from "./support/progress";
import {
  endWorkout,
  logSet,
  saveWorkout,
  startWorkout,
} from "./support/workout";

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: CLOCK_START });
  await openApp(page, { units: "kg" });
});

test("check 7: new record", async ({ page }) => {
  await saveFloorPress(page, [20]);
  await logFloorPress(page, [22.5]);

  await expect(page.getByTestId("new-record")).toContainText(
    /Floor Press.*Best weight.*was 20\skg.*22\.5\skg/,
  );
  await getButton(page, "Share").click();
  await expect(page.getByTestId("shared-text")).toHaveText(
    "Floor Press ★ 22.5 kg ★ 10 × 22.5 kg = 225 kg October 6, 2026",
  );
});

test("the Summary shows totals and muscles worked", async ({ page }) => {
  await logFloorPress(page, [20]);

  const totals = page.getByTestId("workout-totals");
  await expect(totals).toContainText(/Volume200\skgSets1Reps10Calories9\skcal/);
  await expect(totals.getByRole("img", { name: /Chest/ })).toBeVisible();
});

test("the Summary compares an exercise with its last workout", async ({
  page,
}) => {
  await saveFloorPress(page, [20]);
  await logFloorPress(page, [15]);

  await expect(page.getByTestId("exercise-comparison")).toContainText(
    /−5\skg.*Last time: 10\s×\s20\skg/,
  );
});

test("the Summary lists sets in the order in which they were done", async ({
  page,
}) => {
  await startWorkout(page);
  await logSet(page, { reps: 7, weight: 20 });
  await logSet(page, { reps: 8, weight: 15 });
  await logSet(page, { reps: 5, weight: 20 });
  await endWorkout(page);

  await expect(page.getByTestId("exercise-comparison")).toContainText(
    "7 × 20 kg · 8 × 15 kg · 5 × 20 kg",
  );
});

test("one set of 0 reps with the rest skipped ends early, and counts for no week", async ({
  page,
}) => {
  await startWorkout(page);
  await logSet(page, { reps: 0 });
  for (let skipCount = 0; skipCount < 7; skipCount++)
    await getButton(page, "Skip").click();

  await expect(page.getByTestId("summary")).toContainText("Ended early");
  await saveWorkout(page);
  await expect(page.getByTestId("last-workout")).toBeVisible();
  await expect(page.getByTestId("home")).not.toContainText(
    "1 workout this week",
  );
});

test("the image card holds only exercise, value and date, and is shared as a PNG", async ({
  page,
}) => {
  await logFloorPress(page, [20]);
  await getButton(page, "Image card").click();
  await expect(page.getByTestId("image-card")).toHaveText(
    /^Floor Press20\skgOct 6, 2026$/,
  );

  await getButton(page, "Share image").click();

  await expect(page.getByTestId("shared-image").locator("img")).toHaveAttribute(
    "src",
    /^data:image\/png/,
  );
});

test("a discarded workout leaves no record", async ({ page }) => {
  await logFloorPress(page, [20]);
  await getButton(page, "Discard").click();
  await page.getByTestId("confirm").click();

  await getButton(page, "Records").click();
  await expect(page.getByText("No records yet")).toBeVisible();
});

test("Home shows the saved workout and the streak", async ({ page }) => {
  await saveFloorPress(page, [20, 22.5]);

  await expect(page.getByTestId("last-workout")).toContainText(
    /Oct 6, 2026.*1 record.*Chest Express.*425\skg/,
  );
  await expect(page.getByTestId("week-and-streak")).toHaveText(
    "1week in a row1 workout this week",
  );
});

test("after Save, Home's first render has the saved workout", async ({
  page,
}) => {
  await logFloorPress(page, [20]);
  await page.getByTestId("home").evaluate((home) => {
    new MutationObserver(() => {
      if (home.checkVisibility()) window.firstHomeText ??= home.textContent;
    }).observe(document.body, { subtree: true, attributes: true });
  });

  await saveWorkout(page);

  expect(await page.evaluate(() => window.firstHomeText)).toMatch(
    /Chest Express.*200\skg/,
  );
});

test("a Records search without a match leads back to all records", async ({
  page,
}) => {
  await saveFloorPress(page, [20]);
  await getButton(page, "Records").click();
  await getTextbox(page, "Search exercises").fill("squat");

  await getButton(page, "Show all exercises").click();

  await expect(page.getByTestId("record-row")).toContainText("Floor Press");
});

test("a record is shared from the Records screen", async ({ page }) => {
  await saveFloorPress(page, [20]);
  await getButton(page, "Records").click();
  await page.getByTestId("record-row").click();
  await page.getByTestId("record").filter({ hasText: "Best set" }).click();

  await getButton(page, "Share text").click();

  await expect(page.getByTestId("shared-text")).toHaveText(
    "Floor Press ★ 10 × 20 kg = 200 kg October 6, 2026",
  );
});

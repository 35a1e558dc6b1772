import { expect, openApp, restartApp, test } from "./support";
import { getButton, getRadio, getTab, getTextbox } from "./support/locators";
import {
  CLOCK_START,
  openLatestWorkout,
  saveFloorPress,
} from "./support/progress";
import { logSet, playToSummary, saveWorkout } from "./support/workout";

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: CLOCK_START });
  await openApp(page, { units: "kg" });
});

test("check 1: empty journal", async ({ page }) => {
  await getTab(page, "Journal").click();

  await expect(
    page.getByTestId("journal").getByText("No workouts yet"),
  ).toBeVisible();
  await expect(page.getByTestId("chart")).toHaveCount(0);
  await expect(getRadio(page, "Progress")).toHaveCount(0);
});

test("the latest workout is whole under a calendar of six weeks", async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date("2027-01-31T12:00:00+01:00"));
  await saveFloorPress(page, [20]);
  await getTab(page, "Journal").click();

  await expect(page.getByTestId("calendar")).toContainText("January 2027");
  await expect(page.getByTestId("journal-row")).toBeInViewport({ ratio: 1 });
});

test("a past workout is logged from a template at a chosen time", async ({
  page,
}) => {
  await getTab(page, "Journal").click();
  await getButton(page, "Log a past workout").click();
  await getButton(page, /^Start time/).click();
  await getRadio(page, /^7\sAM/).click();
  await getRadio(page, "10").click();
  await getButton(page, "Done").click();
  await getButton(page, "Fill in from a workout").click();
  await getButton(page, /^Chest Express/).click();
  await getButton(page, "Save").click();

  await page.getByTestId("journal-row").click();
  await expect(page.getByTestId("workout-detail")).toContainText(
    /Oct 5, 2026 · 7:10\sAM.*Chest Express.*45\smin/,
  );
  await expect(page.getByTestId("set-row")).toHaveCount(8);
});

test("deleting every drafted set detaches a past workout from its template", async ({
  page,
}) => {
  const setRows = page.getByTestId("set-row");
  await getTab(page, "Journal").click();
  await getButton(page, "Log a past workout").click();
  await getButton(page, "Fill in from a workout").click();
  await getButton(page, /^Chest Express/).click();
  for (let rowCount = 8; rowCount > 0; rowCount--) {
    await expect(setRows).toHaveCount(rowCount);
    await setRows.first().click();
    await getButton(page, "Delete set").click();
  }

  await expect(page.getByTestId("log-workout")).not.toContainText(
    "Chest Express",
  );
});

test.describe("a saved workout of 10 × 15 kg and 10 × 20 kg", () => {
  test.beforeEach(async ({ page }) => {
    await saveFloorPress(page, [15, 20]);
    await openLatestWorkout(page);
  });

  test("editing a set updates totals, records and charts", async ({ page }) => {
    await page.getByTestId("set-row").last().click();
    await getTextbox(page, "Weight").fill("25");
    await getButton(page, "Save").click();

    await expect(page.getByTestId("workout-totals")).toContainText("400 kg");
    await expect(page.getByTestId("new-record")).toContainText("25 kg");
    await getButton(page, "Back").click();
    await expect(page.getByTestId("journal-row")).toContainText("400 kg");
    await getRadio(page, "Progress").click();
    await expect(page.getByTestId("chart-reading")).toContainText([
      "400 kg",
      "25 kg",
    ]);
  });

  test("adding a set copies the exercise's last one", async ({ page }) => {
    await getButton(page, "Add set").click();
    await getButton(page, "Save").click();

    await expect(page.getByTestId("set-row")).toContainText([
      "15 kg",
      "20 kg",
      "20 kg",
    ]);
  });

  test("deleting a set can be undone", async ({ page }) => {
    const setRows = page.getByTestId("set-row");
    await setRows.first().click();
    await getButton(page, "Delete set").click();
    await expect(setRows).toHaveCount(1);

    await getButton(page, "Undo").click();

    await expect(setRows).toContainText(["15 kg", "20 kg"]);
  });

  test("deleting the workout empties the Journal after confirmation", async ({
    page,
  }) => {
    await getButton(page, "Delete workout").click();
    await page.getByTestId("confirm").click();

    await expect(
      page.getByTestId("journal").getByText("No workouts yet"),
    ).toBeVisible();
  });

  test("a corrected date moves it in the calendar", async ({ page }) => {
    await getButton(page, "Edit name and time").click();
    await getButton(page, /^Date/).click();
    await getRadio(page.getByTestId("date-picker"), "October 2, 2026").click();
    await getButton(page, "Done").click();
    await getButton(page, "Save").click();
    await getButton(page, "Back").click();

    await getRadio(page, "October 6, 2026").click();
    await expect(page.getByText("Nothing logged on this day")).toBeVisible();
    await getRadio(page, "October 2, 2026, 1 workout").click();
    await expect(page.getByTestId("journal-row")).toContainText("Oct 2, 2026");
  });

  test("search finds it by a corrected name, despite a typo", async ({
    page,
  }) => {
    await getButton(page, "Edit name and time").click();
    await getTextbox(page, "Name").fill("Garage session");
    await getTextbox(page, "Duration (min)").fill("1");
    await page.clock.fastForward("02:00");
    await getButton(page, "Save").click();
    await getButton(page, "Back").click();

    await page.getByTestId("journal-search").fill("squat");
    await expect(page.getByText("No workout matches")).toBeVisible();
    await page.getByTestId("journal-search").fill("garrage");
    await expect(page.getByTestId("journal-row")).toContainText(
      /Garage session.*1\smin/,
    );
  });

  test("the folded calendar shows one week, also after a restart", async ({
    page,
  }) => {
    const days = page.getByTestId("calendar").getByRole("radio");
    await getButton(page, "Back").click();
    await getButton(page, "Show one week").click();
    await expect(days).toHaveCount(7);

    await restartApp(page);
    await getTab(page, "Journal").click();
    await expect(days).toHaveCount(7);
  });

  test("a workout note survives a restart", async ({ page }) => {
    await getTextbox(page, "Workout note").fill("Felt strong");
    await getButton(page, "Back").click();
    await expect(page.getByTestId("journal-row")).toContainText("Felt strong");

    await restartApp(page);

    await expect(page.getByTestId("last-workout")).toContainText("Felt strong");
  });

  test("an exercise note is shown in the Player", async ({ page }) => {
    await getButton(page, "Note on Floor Press").click();
    await getTextbox(page, "Note").fill("Bench notch 3");
    await getButton(page, "Done").click();

    await getButton(page, "Plan next").click();
    await getButton(page, "Start").click();

    await expect(page.getByTestId("player")).toContainText("Bench notch 3");
  });

  test("Plan next puts a workout one dial step heavier on Home", async ({
    page,
  }) => {
    await getButton(page, "Plan next").click();
    await expect(page.getByTestId("preview-row")).toContainText(
      "One step harder than 20 kg",
    );
    await getButton(page, "Save plan").click();
    await expect(getButton(page, "Plan next")).toBeVisible();
    await getButton(page, "Back").click();

    await getTab(page, "Home").click();
    await page.getByTestId("today-start").click();
    await getButton(page, "Start").click();

    await expect(getTextbox(page, "Weight")).toHaveValue("17.5");
    await logSet(page);
    await expect(getTextbox(page, "Weight")).toHaveValue("22.5");
  });

  test("a completed plan leaves Home", async ({ page }) => {
    await getButton(page, "Plan next").click();
    await getButton(page, "Save plan").click();
    await expect(getButton(page, "Plan next")).toBeVisible();
    await getButton(page, "Back").click();
    await getTab(page, "Home").click();
    await page.getByTestId("today-start").click();
    await getButton(page, "Start").click();
    await playToSummary(page);
    await saveWorkout(page);

    // 10 × 17.5 kg and 10 × 22.5 kg.
    await expect(page.getByTestId("last-workout")).toContainText("400 kg");
    await expect(page.getByTestId("home")).not.toContainText(/planned/i);
  });

  test("Another moves a plan from Home's card to a row", async ({ page }) => {
    await getButton(page, "Plan next").click();
    await getButton(page, "Save plan").click();
    await expect(getButton(page, "Plan next")).toBeVisible();
    await getButton(page, "Back").click();
    await getTab(page, "Home").click();
    await getButton(page, "Another").click();
    await page.getByTestId("plan-row").click();

    await expect(page.getByTestId("preview-row")).toContainText("22.5 kg");
  });

  test("Save plan asks before replacing a newer workout's plan", async ({
    page,
  }) => {
    await getButton(page, "Back").click();
    await getTab(page, "Home").click();
    await saveFloorPress(page, [10]);
    await openLatestWorkout(page);
    await getButton(page, "Plan next").click();
    await getButton(page, "Save plan").click();
    await expect(getButton(page, "Plan next")).toBeVisible();
    await getButton(page, "Back").click();

    await page.getByTestId("journal-row").nth(1).click();
    await getButton(page, "Plan next").click();
    await getButton(page, "Save plan").click();
    await expect(page.getByText("Replace your plan?")).toBeVisible();
    await page.getByTestId("confirm").click();

    await expect(getButton(page, "Plan next")).toBeVisible();
    await restartApp(page);
    await page.getByTestId("today-start").click();
    await expect(page.getByTestId("preview-row")).toContainText("22.5 kg");
  });

  test("Repeat starts with the logged weights", async ({ page }) => {
    await getButton(page, "Plan next").click();
    await getRadio(page, "Repeat").click();
    await expect(getRadio(page, "Repeat")).toBeChecked();
    await getButton(page, "Start").click();

    await expect(getTextbox(page, "Weight")).toHaveValue("15");
  });
});

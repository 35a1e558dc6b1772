import { expect, openApp, test } from "./support";
import { importFile } from "./support/files";
import { findExercise } from "./support/library";
import { getButton, getRadio, getTab, getTextbox } from "./support/locators";
import { logSet } from "./support/workout";

const GYM_LOG = `Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time
2020-07-27,Barbell Squat,Legs,70,10,,,
2020-08-03,Barbell Squat,Legs,20,10,,,
2020-08-03,Barbell Squat,Legs,80,5,,,
2020-08-03,Barbell Squat,Legs,80,5,,,
2020-08-03,Cable Row,Back,30,10,,,`;

test.beforeEach(async ({ page }) => {
  await openApp(page, { units: "kg", model: "manual_a" });
  await getTab(page, "Journal").click();
  await importFile(page, GYM_LOG);
});

test("the calendar opens at the month of the latest workout", async ({
  page,
}) => {
  await expect(page.getByTestId("calendar-month")).toHaveText("August 2020");
});

test.describe("the charts", () => {
  test.beforeEach(({ page }) => getRadio(page, "Progress").click());

  test("exclude the years since from the weekly average", async ({ page }) => {
    await expect(
      page.getByTestId("chart-reading").filter({ hasText: "Weekly average" }),
    ).toContainText("1,000 kg");
  });

  test("show a long gap as a date", async ({ page }) => {
    await expect(page.getByTestId("neglected-group").first()).toContainText(
      "Last trained Aug 3, 2020",
    );
  });

  test("find an exercise by name", async ({ page }) => {
    await page.getByTestId("chart-exercise").click();
    await getTextbox(page, "Search exercises").fill("row");
    await page.getByRole("dialog").getByRole("radio").click();

    await expect(page.getByTestId("chart-exercise")).toContainText("Cable Row");
  });
});

test.describe("a workout that is heavier than the dial", () => {
  test.beforeEach(({ page }) =>
    page.getByTestId("journal-row").first().click(),
  );

  test("steps a weight by one plate increment", async ({ page }) => {
    await page.getByTestId("set-row").nth(1).click();
    await getButton(page, /lighter/i).click();

    await expect(getTextbox(page, "Weight")).toHaveValue("77.5");
  });

  test("keeps a typed weight, even on a set that was on the dial", async ({
    page,
  }) => {
    const lightSet = page.getByTestId("set-row").first();
    await lightSet.click();
    await getTextbox(page, "Weight").fill("40");
    await getButton(page, "Save").click();

    await expect(lightSet).toContainText("10 × 40 kg");
  });

  test("limits a typed weight to what its CSV export can import", async ({
    page,
  }) => {
    const heavySet = page.getByTestId("set-row").nth(1);
    await heavySet.click();
    await getTextbox(page, "Weight").fill("8080");
    await getButton(page, "Save").click();
    await page.getByTestId("confirm").click();

    await expect(heavySet).toContainText("5 × 5000 kg");
  });

  test("is repeated with weights that ignore the dial", async ({ page }) => {
    await getButton(page, "Plan next").click();
    await getRadio(page, "Repeat").click();
    await expect(getRadio(page, "Repeat")).toBeChecked();
    await getButton(page, "Start").click();
    const weightField = getTextbox(page, "Weight");
    await expect(weightField).toHaveValue("20");
    await logSet(page);
    await expect(weightField).toHaveValue("80");
    await weightField.fill("101");
    await weightField.blur();
    await getButton(page, /heavier/i).click();

    await expect(weightField).toHaveValue("103.5");
  });

  test("is planned one plate increment heavier", async ({ page }) => {
    await getButton(page, "Plan next").click();

    await expect(page.getByTestId("preview-row").first()).toContainText(
      /82\.5\skg.*One step harder than 80\skg/s,
    );
  });

  test("closes the picker once an added exercise's set is saved", async ({
    page,
  }) => {
    await getButton(page, "Add exercise").click();
    await findExercise(page, "Hammer Curl");
    await getButton(page, "Save").click();

    await expect(page.getByTestId("exercise-picker")).toBeHidden();
    await expect(page.getByTestId("exercise-sets").last()).toContainText(
      "Hammer Curl",
    );
  });
});

test.describe("the Records screen", () => {
  test.beforeEach(({ page }) =>
    getButton(page.getByTestId("journal"), "Records").click(),
  );

  test("finds an exercise by name", async ({ page }) => {
    await getTextbox(page, "Search exercises").fill("row");

    await expect(page.getByTestId("record-row")).toHaveText([/Cable Row/]);
  });

  test("shares a best set as reps and weight, then volume", async ({
    page,
  }) => {
    await page
      .getByTestId("record-row")
      .filter({ hasText: "Cable Row" })
      .click();
    await page.getByTestId("record").filter({ hasText: "Best set" }).click();

    await expect(page.getByTestId("image-card")).toHaveText(
      "Cable Row10 × 30 kg= 300 kgAug 3, 2020",
    );
  });

  test("clears its muscle group filter", async ({ page }) => {
    await getRadio(page, "Back").click();
    await expect(page.getByTestId("record-row")).toHaveCount(1);
    await getRadio(page, "All").click();

    await expect(page.getByTestId("record-row")).toHaveCount(2);
  });
});

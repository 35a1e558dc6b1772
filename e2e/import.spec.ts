import { expect, openApp, test } from "./support";
import {
  chooseFile,
  confirmImport,
  downloadFile,
  importFile,
  readFixture,
} from "./support/files";
import { findExercise } from "./support/library";
import { getButton, getRadio, getSwitch, getTab } from "./support/locators";
import { failNextWrite, stallAtProgressBar } from "./support/storage";

test.beforeEach(async ({ page }) => {
  await openApp(page, { units: "kg", lang: "en" });
  await getTab(page, "Settings").click();
});

test.describe("the preview of a Strong file with no unit", () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, /^Import workouts/).click();
    await chooseFile(page, readFixture("strong"));
    await expect(getButton(page, "Continue")).toBeDisabled();
    await getRadio(page, /^Kilograms/).click();
    await getButton(page, "Continue").click();
    await expect(getButton(page, "Import 8 sets")).toBeDisabled();
    await getRadio(page, /^One dumbbell/).click();
  });

  test("shows what the import then adds to the journal", async ({ page }) => {
    await expect(page.getByTestId("file-summary")).toHaveText(
      /Jan 8, 2024 – Jan 17, 2024Workouts2Sets8Exercises6/,
    );
    await expect(page.getByTestId("skipped-rows")).toHaveText([
      /Rest timers.*Row 4/,
      /A distance.*Row 8/,
    ]);
    await expect(page.getByTestId("import-custom")).toContainText([
      "Hammer Curl (Cable)",
      "Garage special",
    ]);

    await getButton(page, "Import 8 sets").click();
    await getButton(page, "Open the journal").click();
    await expect(page.getByTestId("journal-row")).toContainText([
      "Legs",
      "Upper body",
    ]);
  });

  test("applies the user's corrections", async ({ page }) => {
    await page.getByTestId("import-unsure").click();
    await getRadio(page, /With dumbbells/).click();
    await getButton(page, "Done").click();

    await getButton(page, /^Hammer Curl \(Dumbbell\)/).click();
    await getRadio(page, /^Both together/).click();
    await getButton(page, "Done").click();

    await getButton(page, /^Hammer Curl \(Cable\)/).click();
    await getRadio(page, "Shoulders").click();
    await getButton(page, "Done").click();

    await getButton(page, /^Garage special/).click();
    await getButton(page, "Choose an exercise").click();
    await findExercise(page, "Dead Bug");
    await getButton(page, "Done").click();
    await confirmImport(page);

    const { text } = await downloadFile(page, /^Export CSV/);
    expect(text).toContain(",squat,");
    expect(text).toContain("Hammer Curl,biceps,1,working,10,12.5,kg");
    expect(text).toContain("Hammer Curl (Cable),shoulders");
    expect(text).toContain(",dead-bug,");
  });

  test("asks before discarding a correction", async ({ page }) => {
    await page.getByTestId("import-unsure").click();
    await getRadio(page, /With dumbbells/).click();
    await getButton(page, "Done").click();

    await getButton(page, "Back").click();
    await expect(page.getByText("Discard your changes")).toBeVisible();
    await getButton(page, "Cancel").click();
    await expect(getButton(page, /^Squat/)).toContainText("→ Squat");
  });

  test("stays open for a retry after a failed write", async ({ page }) => {
    await failNextWrite(page);
    await getButton(page, "Import 8 sets").click();
    await expect(page.getByRole("alert")).toContainText("Nothing was changed");

    await getButton(page, "Import 8 sets").click();
    await expect(page.getByText("Import complete")).toBeVisible();
    await expect(page.getByTestId("file-summary")).toContainText("Sets8");
  });
});

const createBenchLog = (...rows: string[]) =>
  [
    "Date,Weight (kg),Reps,Exercise",
    ...rows.map((row) => `${row},10,Dumbbell Bench Press`),
  ].join("\n");

test("weights can be a pair's sum from a date on", async ({ page }) => {
  await getButton(page, /^Import workouts/).click();
  await chooseFile(page, createBenchLog("2025-11-03,20", "2026-01-03,40"));
  await getRadio(page, /^Both together/).click();
  await getSwitch(page, /^I used to log one dumbbell/).click();
  await expect(getButton(page, /^Date of the change/)).toContainText("Jan 3");
  await confirmImport(page);

  const { text } = await downloadFile(page, /^Export CSV/);
  expect(text.match(/,10,20,kg/g)).toHaveLength(2);
});

test("a corrected workout is offered in the file's version", async ({
  page,
}) => {
  await importFile(page, createBenchLog("2026-01-03,125"));
  await getButton(page, /^Import workouts/).click();
  await chooseFile(page, createBenchLog("2026-01-03,12.5"));
  await page.getByTestId("import-duplicate").click();
  await getRadio(page, "Use the file’s version").click();
  await getButton(page, "Done").click();
  await confirmImport(page);

  const { text } = await downloadFile(page, /^Export CSV/);
  expect(text.match(/[\d.]+,kg/g)).toEqual(["12.5,kg"]);
});

test("a long import can be canceled, and adds nothing", async ({ page }) => {
  const rows = Array.from(
    { length: 10_000 },
    (_, index) =>
      `${new Date(index * 86_400_000).toISOString().slice(0, 10)},20`,
  );
  await getButton(page, /^Import workouts/).click();
  await chooseFile(page, createBenchLog(...rows));
  await getRadio(page, /^One dumbbell/).click();
  const resumeImport = await stallAtProgressBar(page, "Importing…");
  await getButton(page, "Import 10,000 sets").click();
  await getButton(page, "Cancel").click();
  await resumeImport();

  await expect(getButton(page, "Import 10,000 sets")).toBeEnabled();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();
  await getButton(page, /^Export CSV/).click();
  await expect(page.getByText("nothing to export")).toBeVisible();
});

test("the screen is not busy while undo awaits confirmation", async ({
  page,
}) => {
  await importFile(page, readFixture("fitnotes"));
  await getButton(page, /^Import workouts/).click();
  await getButton(page, "Undo the import of log.csv").click();
  await page.getByTestId("confirm").waitFor();
  await expect(
    page.getByRole("button", { name: "Choose a file", includeHidden: true }),
  ).toBeEnabled();
});

test("undo removes what an import added", async ({ page }) => {
  await importFile(page, readFixture("fitnotes"));
  await getButton(page, /^Import workouts/).click();
  await getButton(page, "Undo the import of log.csv").click();
  await expect(page.getByText("2 workouts, 4 sets")).toBeVisible();
  await page.getByTestId("confirm").click();
  await expect(page.getByTestId("past-import")).toHaveCount(0);

  await getButton(page, "Back").click();
  await getButton(page, /^Export CSV/).click();
  await expect(page.getByText("nothing to export")).toBeVisible();
});

test("importing the CSV export adds nothing twice", async ({ page }) => {
  await importFile(page, readFixture("hevy"));
  const { name, text } = await downloadFile(page, /^Export CSV/);
  expect(name).toMatch(/^detent-sets-[\d-]{10}\.csv$/);

  await getButton(page, /^Import workouts/).click();
  await chooseFile(page, text, name);
  await expect(
    page.getByText("Everything in this file is already"),
  ).toBeVisible();
});

test("a refused file shows the cause", async ({ page }) => {
  await getButton(page, /^Import workouts/).click();
  for (const [content, expectedMessage] of [
    ["Date,Payee,Amount", "doesn’t look like an export from Strong"],
    [Buffer.from("Übung", "latin1"), "UTF-8"],
    [
      readFixture("fitnotes").replace(/2024-03-../g, "01/02/2024"),
      /Row 2.*day or the month.*01\/02\/2024/,
    ],
  ] as const) {
    await chooseFile(page, content);
    await expect(page.getByRole("alert")).toContainText(expectedMessage);
  }
});

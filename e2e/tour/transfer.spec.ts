import { writeFileSync } from "node:fs";
import { DAY } from "../../src/training/dates";
import { openApp } from "../support";
import { stallAtProgressBar, stallWrites } from "../support/storage";
import { test as tourTest } from "./fixture";

const test = tourTest.extend<{ chooseFile: (path: string) => Promise<void> }>({
  chooseFile: ({ page, clickButton }, provide) =>
    provide(async (path) => {
      const fileChooser = page.waitForEvent("filechooser");
      await clickButton("yourData:chooseFile");
      await (await fileChooser).setFiles(path);
    }),
});

test.beforeEach(async ({ page, language, openTab }) => {
  await openApp(page, { lang: language, history: 200 });
  await openTab("Settings");
});

test("import", async ({ page, clickButton, chooseFile, inspectScreen }) => {
  await clickButton("yourData:importWorkouts");
  await inspectScreen("import", "importing:where.title");
  await chooseFile("package.json");
  await inspectScreen("import-error", "yourData:fileRefused");
  await chooseFile("dev/fixtures/strong.csv");
  await inspectScreen("import-unit", "importing:unit.title");
  await page.getByRole("radio").last().click();
  await clickButton("continue");
  await inspectScreen("import-preview", page.getByTestId("file-summary"));
  await page.getByRole("radio").first().click();
  await page.getByTestId("import-unsure").click();
  await inspectScreen("import-match", "importing:match.importAs");
  await clickButton("done");
  await clickButton("importing:preview.action", { count: 8 });
  await inspectScreen("import-done", "importing:done.title");
  await clickButton("back");
  await clickButton("yourData:importWorkouts");
  await clickButton("importing:past.undoLabel", { fileName: "strong.csv" });
  await inspectScreen("import-undo", "importing:past.confirmTitle");
});

test("import questions", async ({
  page,
  clickButton,
  chooseFile,
  inspectScreen,
}) => {
  await clickButton("yourData:importWorkouts");
  await chooseFile("dev/fixtures/hevy.csv");
  await page.getByTestId("pair-question").getByRole("radio").first().click();
  await clickButton("importing:preview.action", { count: 5 });
  await page.getByTestId("pair-question").waitFor({ state: "hidden" });
  await clickButton("back");
  await clickButton("yourData:importWorkouts");
  await chooseFile("dev/fixtures/spreadsheet.csv");
  await page.getByTestId("pair-question").getByRole("radio").last().click();
  await page.getByRole("switch").click();
  await inspectScreen("import-questions", page.getByTestId("pair-question"), {
    scrollTarget: page.getByRole("switch"),
  });
  await page.getByTestId("import-duplicate").click();
  await inspectScreen(
    "import-duplicate",
    "importQuestions:duplicates.onlyInFile",
  );
});

test("a long import with a future workout", async ({
  page,
  clickButton,
  chooseFile,
  inspectScreen,
}) => {
  const rowCount = 3000;
  const pastDays = Array.from({ length: rowCount }, (_, index) =>
    new Date(Date.UTC(2010, 0) + index * DAY).toISOString().slice(0, 10),
  );
  const rows = [...pastDays, "2099-01-01"].map((day) => `${day},Push-Up,10,0`);
  const csvPath = test.info().outputPath("log.csv");
  writeFileSync(
    csvPath,
    ["Date,Exercise,Reps,Weight (kg)", ...rows].join("\n"),
  );
  await clickButton("yourData:importWorkouts");
  await chooseFile(csvPath);
  const futureBanner = page.getByTestId("import-future");
  await inspectScreen("import-future", futureBanner, {
    scrollTarget: futureBanner,
  });
  await stallWrites(page);
  await clickButton("importing:preview.action", { count: rowCount });
  await inspectScreen("import-progress", "yourData:keepOpen");
});

test("a slow export", async ({
  page,
  translate,
  clickButton,
  inspectScreen,
}) => {
  await stallAtProgressBar(page, translate("yourData:preparing"));
  await clickButton("yourData:backUp");
  await inspectScreen("export-progress", "yourData:preparing");
});

test("restore", async ({
  page,
  translate,
  clickButton,
  chooseFile,
  inspectScreen,
}) => {
  const download = page.waitForEvent("download");
  await clickButton("yourData:backUp");
  const backup = await download;
  // On a slow machine the backup shows its progress dialog.
  await page
    .getByRole("dialog", { includeHidden: true })
    .waitFor({ state: "detached" });
  await clickButton("yourData:restore.title");
  await inspectScreen("restore", "yourData:restore.intro");
  await chooseFile("package.json");
  await inspectScreen("restore-error", "yourData:fileRefused");
  const backupPath = test.info().outputPath(backup.suggestedFilename());
  await backup.saveAs(backupPath);
  await chooseFile(backupPath);
  await inspectScreen("restore-preview", page.getByTestId("file-summary"));
  await stallAtProgressBar(page, translate("yourData:restore.working"));
  await clickButton("yourData:restore.action");
  await page.getByTestId("confirm").click();
  await inspectScreen("restore-progress", "yourData:restore.working");
});

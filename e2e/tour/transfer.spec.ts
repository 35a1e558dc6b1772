import { openApp } from "../support";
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

test("restore", async ({ page, clickButton, chooseFile, inspectScreen }) => {
  const download = page.waitForEvent("download");
  await clickButton("yourData:backUp");
  await clickButton("yourData:restore.title");
  await inspectScreen("restore", "yourData:restore.intro");
  await chooseFile("package.json");
  await inspectScreen("restore-error", "yourData:fileRefused");
  const backup = await download;
  const backupPath = test.info().outputPath(backup.suggestedFilename());
  await backup.saveAs(backupPath);
  await chooseFile(backupPath);
  await inspectScreen("restore-preview", page.getByTestId("file-summary"));
});

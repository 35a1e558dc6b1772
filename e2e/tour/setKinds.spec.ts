import { openApp } from "../support";
import { test } from "./fixture";

test.beforeEach(async ({ page, language, translate, clickButton, openTab }) => {
  await openApp(page, { lang: language, units: "kg" });
  await openTab("Settings");
  await clickButton("yourData:importWorkouts");
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton("yourData:chooseFile");
  await (await fileChooser).setFiles("dev/fixtures/detent.csv");
  await clickButton("importing:preview.action", { count: 10 });
  await page.getByText(translate("importing:done.title")).waitFor();
  await clickButton("back");
  await openTab("Home");
});

test("a workout with every kind of set", async ({
  page,
  clickButton,
  inspectScreen,
}) => {
  const setRows = page.getByTestId("set-row");
  await page.getByTestId("last-workout").click();
  await inspectScreen("journal-set-kinds", setRows, {
    scrollTarget: setRows.nth(3),
  });
  const newRecord = page.getByTestId("new-record").first();
  await inspectScreen("journal-record-kinds", newRecord, {
    scrollTarget: newRecord,
  });
  await setRows.last().click();
  await inspectScreen("journal-edit-timed-set", "journal:deleteSet");
  await clickButton("close");

  await clickButton("planNext:action");
  await inspectScreen("preview-plan-set-kinds", "planNext:save");
  await clickButton("start");
  const skipRest = page.getByTestId("skip-rest");
  await clickButton("player:completeSet");
  await skipRest.click();
  await clickButton("player:completeSet");
  await clickButton("player:end");
  await page.getByTestId("confirm").click();
  await inspectScreen(
    "summary-set-kinds",
    page.getByTestId("exercise-comparison"),
  );
});

test("the records of timed and assisted exercises", async ({
  page,
  clickButton,
  inspectScreen,
}) => {
  const recordRows = page.getByTestId("record-row");
  await clickButton("home:records");
  await inspectScreen("records-kinds", recordRows);
  await recordRows.filter({ hasText: /45\ss/ }).click();
  await inspectScreen("records-timed", page.getByTestId("record"));
  await clickButton("back");
  await recordRows.filter({ hasText: "Band Pull-Up" }).click();
  await inspectScreen("records-assisted", page.getByTestId("record"));
  await page.getByTestId("record").first().click();
  await inspectScreen("records-share-assisted", page.getByTestId("image-card"));
});

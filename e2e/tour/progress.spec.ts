import { openApp } from "../support";
import { test } from "./fixture";

test("with no history", async ({
  page,
  language,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await clickButton("home:records");
  await inspectScreen("records-empty", "records:empty");
  await clickButton("back");
  await openTab("Journal");
  await inspectScreen("journal-empty", "journal:emptyHint");
  await clickButton("journal:past.title");
  await inspectScreen("journal-log-workout", page.getByTestId("log-workout"));
});

test.describe("with a year of history", () => {
  test.beforeEach(({ page, language }) =>
    openApp(page, { lang: language, history: 3000 }),
  );

  test("the Journal", async ({ page, clickButton, openTab, inspectScreen }) => {
    await openTab("Journal");
    await inspectScreen("journal", page.getByTestId("journal-row"));
    await page.getByTestId("journal-row").first().click();
    await inspectScreen("journal-workout", page.getByTestId("set-row"));
    await clickButton("journal:plan.action");
    await inspectScreen(
      "journal-plan-next",
      page.getByTestId("planned-exercise"),
    );
  });

  test("the charts", async ({ page, translate, openTab, inspectScreen }) => {
    await openTab("Journal");
    await page
      .getByText(translate("journal:view.progress"), { exact: true })
      .click();
    await inspectScreen("progress", page.getByTestId("chart"));
    await page.getByTestId("muscle-balance").scrollIntoViewIfNeeded();
    await inspectScreen("progress-muscles", page.getByTestId("muscle-balance"));
  });

  test("the records", async ({ page, clickButton, inspectScreen }) => {
    await clickButton("home:records");
    await inspectScreen("records", page.getByTestId("record-row"));
  });
});

import { openApp } from "../support";
import { getTextbox } from "../support/locators";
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
  await clickButton("journal:past.hour");
  await inspectScreen("journal-start-time", page.getByRole("radio"));
  await clickButton("close");
  await clickButton("journal:date");
  await inspectScreen("journal-date", page.getByTestId("date-sheet"));
  await page.getByTestId("calendar-month").last().click();
  await inspectScreen("journal-date-years", page.getByRole("radio"));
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
    await page.getByTestId("set-row").first().click();
    await inspectScreen("journal-edit-set", "journal:deleteSet");
    await clickButton("close");
    await clickButton("journal:plan.action");
    await inspectScreen(
      "journal-plan-next",
      page.getByTestId("planned-exercise"),
    );
  });

  test("the charts", async ({
    page,
    translate,
    clickButton,
    openTab,
    inspectScreen,
  }) => {
    await openTab("Journal");
    await page
      .getByText(translate("journal:view.progress"), { exact: true })
      .click();
    await inspectScreen("progress", page.getByTestId("chart"));
    await page.getByTestId("chart-exercise").click();
    await inspectScreen("progress-choose-exercise", "charts:chooseExercise");
    await clickButton("close");
    const muscleBalance = page.getByTestId("muscle-balance");
    await inspectScreen("progress-muscles", muscleBalance, {
      scrollTarget: muscleBalance,
    });
  });

  test("the records", async ({
    page,
    translate,
    clickButton,
    inspectScreen,
  }) => {
    await clickButton("home:records");
    await inspectScreen("records", page.getByTestId("record-row"));
    await page.getByTestId("record-row").first().click();
    await inspectScreen("records-exercise", page.getByTestId("record"));
    await page.getByTestId("record").nth(1).click();
    await inspectScreen("records-share", page.getByTestId("image-card"));
    await page
      .getByRole("radio", { name: translate("records:look.light") })
      .click();
    await inspectScreen("records-share-light", page.getByTestId("image-card"));
  });

  test("a Summary with new records", async ({
    page,
    translate,
    clickButton,
    inspectScreen,
  }) => {
    await page.getByTestId("last-workout").click();
    await clickButton("journal:repeat");
    await clickButton("start");
    await getTextbox(page, translate("weight")).fill("99");
    await clickButton("player:completeSet");
    await page.getByTestId("skip-rest").waitFor();
    await clickButton("player:end");
    await page.getByTestId("confirm").click();
    await inspectScreen("summary-records", page.getByTestId("new-record"));
    await clickButton("records:imageCard");
    await inspectScreen("summary-image-card", page.getByTestId("image-card"));
  });
});

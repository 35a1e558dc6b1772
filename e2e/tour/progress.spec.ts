import { openApp } from "../support";
import { getRadio, getTextbox } from "../support/locators";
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
  await clickButton("journal:past.fromTemplate");
  await inspectScreen("journal-choose-workout", page.getByRole("dialog"));
  await clickButton("close");
  await clickButton("journal:past.hour");
  await inspectScreen("journal-start-time", page.getByRole("radio"));
  await clickButton("close");
  await clickButton("journal:date");
  await inspectScreen("journal-date", page.getByTestId("date-picker"));
});

test("an empty recap", async ({
  page,
  language,
  translate,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  // The sample history ends on the previous day, so February has no workout.
  await page.clock.install({ time: new Date("2027-02-01T12:00:00+01:00") });
  await openApp(page, { lang: language, history: 50 });
  await openTab("Journal");
  await getRadio(page, translate("journal:view.progress")).click();
  await page.getByTestId("open-recap-month").click();
  await clickButton("recap:next.month");
  await inspectScreen("recap-empty", "recap:emptyHint");
});

test("an empty body weight log", async ({
  page,
  language,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await openTab("Settings");
  await clickButton("settings:bodyWeight.label");
  await inspectScreen("body-weight-empty", "bodyWeight:empty");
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
    await clickButton("planNext:action");
    await inspectScreen("preview-plan-next", "planNext:save");
    await page.getByRole("radio").last().click();
    await inspectScreen(
      "preview-repeat",
      page
        .getByRole("radio")
        .last()
        .and(page.getByRole("radio", { checked: true })),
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
    const lift = page.getByTestId("lift-trend").last();
    await inspectScreen("progress-lifts", lift, { scrollTarget: lift });
    await page.getByTestId("open-recap-week").click();
    await inspectScreen("recap-week", page.getByTestId("recap-headline"));
    await page
      .getByRole("radio", {
        name: translate("recap:period.month"),
        exact: true,
      })
      .click();
    await clickButton("recap:previous.month");
    await inspectScreen("recap-month", page.getByTestId("recap-headline"));
    const recapMuscles = page.getByTestId("recap-muscles");
    await inspectScreen("recap-muscles", recapMuscles, {
      scrollTarget: recapMuscles,
    });
    await clickButton("back");
    await page.getByTestId("chart-exercise").click();
    await inspectScreen("progress-choose-exercise", "charts:chooseExercise");
    await clickButton("close");
    const muscleBalance = page.getByTestId("muscle-balance");
    await inspectScreen("progress-muscles", muscleBalance, {
      scrollTarget: muscleBalance,
    });
  });

  test("the body weight log", async ({
    page,
    clickButton,
    openTab,
    inspectScreen,
  }) => {
    await openTab("Settings");
    await clickButton("settings:bodyWeight.label");
    await inspectScreen("body-weight", page.getByTestId("body-weight-entry"));
    await clickButton("bodyWeight:add");
    await inspectScreen("body-weight-add", page.getByRole("dialog"));
  });

  test("the records", async ({
    page,
    translate,
    clickButton,
    inspectScreen,
  }) => {
    await clickButton("home:records");
    await inspectScreen("records", page.getByTestId("record-row"));
    await page
      .getByTestId("record-row")
      .filter({ hasText: /\d\s(lb|kg)/ })
      .first()
      .click();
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
    await clickButton("workouts:title");
    await page.getByTestId("workout-card").last().click();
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

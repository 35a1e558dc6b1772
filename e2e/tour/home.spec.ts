import { openApp } from "../support";
import { test } from "./fixture";

const WEDNESDAY_NOON = new Date("2027-01-13T12:00:00+01:00");

test("searching and correcting the Journal", async ({
  page,
  language,
  clickButton,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, history: 300 });
  await page.getByTestId("week-strip").click();
  await clickButton("journal:calendar.month.toggle");
  await inspectScreen("journal-week", page.getByTestId("journal-row"));
  await page.getByTestId("journal-search").fill("zzz");
  await inspectScreen("journal-search-empty", "journal:search.empty");
  await page.getByTestId("journal-search").fill("curl");
  await inspectScreen("journal-search", page.getByTestId("journal-row"));
  await page.getByTestId("journal-row").first().click();
  await clickButton("journal:editDetails");
  await inspectScreen("journal-details", "journal:past.minutes");
});

test("today's workout and training days", async ({
  page,
  language,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await page.clock.install({ time: WEDNESDAY_NOON });
  await openApp(page, { lang: language, history: 300 });
  await inspectScreen("home-built", page.getByTestId("today-start"));
  await clickButton("home:regions.open");
  await inspectScreen("home-muscles", "home:regions.title");
  await clickButton("done");

  await openTab("Settings");
  await clickButton("reminders:days.title");
  await page.getByRole("checkbox").last().click();
  await page.evaluate(() =>
    window.standIns.reminders.grantsPermission.set(false),
  );
  await page.getByRole("dialog").getByRole("switch").click();
  await page.getByTestId("confirm").click();
  await inspectScreen("training-days", "reminders:permission.refused");
  await clickButton("done");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await openTab("Home");
  await inspectScreen("home-rest-day", "home:status.rest", {
    scrollTarget: page.getByTestId("week-strip"),
  });
});

test("Home with a planned workout", async ({
  page,
  language,
  clickButton,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, history: 300 });
  await page.getByTestId("last-workout").click();
  await clickButton("planNext:action");
  await clickButton("planNext:save");
  await page.getByTestId("set-row").first().waitFor();
  await clickButton("back");
  await inspectScreen("home-planned", "home:planReason", {
    scrollTarget: page.getByTestId("today"),
  });
  await clickButton("home:another");
  const planRow = page.getByTestId("plan-row");
  await inspectScreen("home-plan-row", planRow, { scrollTarget: planRow });
});

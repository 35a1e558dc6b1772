import { CHALLENGE } from "../../src/catalog/programs";
import { openApp, restartApp } from "../support";
import { getButton } from "../support/locators";
import { test } from "./fixture";

const START_TIME = new Date("2027-01-04T18:00:00+01:00").getTime();
const DAY_MS = 86_400_000;

test.beforeEach(async ({ page, language }) => {
  await page.clock.install({ time: START_TIME });
  await openApp(page, { lang: language });
  await getButton(page, CHALLENGE.name[language]).click();
});

test("starting the challenge", async ({ page, clickButton, inspectScreen }) => {
  await inspectScreen("challenge-intro", page.getByTestId("challenge-day-1"));
  await clickButton("programs:start_challenge");
  await page.getByTestId("challenge-day-3").click();
  await inspectScreen("challenge-locked-day", page.getByTestId("preview-row"));
  await page.clock.setSystemTime(START_TIME + 20 * DAY_MS);
  await restartApp(page);
  await inspectScreen("challenge-lapse", "programs:lapse.title");
});

test("starting another workout during a challenge day", async ({
  page,
  translate,
  clickButton,
  inspectScreen,
}) => {
  await clickButton("programs:start_challenge");
  await page.getByText(translate("programs:leave_challenge")).waitFor();
  await page.getByTestId("challenge-day-1").click();
  await page.getByTestId("preview-row").first().waitFor();
  await clickButton("start");
  await clickButton("player:completeSet");
  await page.getByTestId("skip-rest").waitFor();
  await clickButton("player:minimize");
  await clickButton("workouts:title");
  await clickButton("workouts:startEmpty");
  await clickButton("workouts:conflict.finish");
  await inspectScreen("challenge-keep-day-open", "programs:keepOpen.message");
});

test("finishing the challenge", async ({
  page,
  language,
  translate,
  clickButton,
  inspectScreen,
}) => {
  test.slow();
  const skipRestButton = page.getByTestId("skip-rest");

  async function logEverySet() {
    for (;;) {
      await clickButton("player:completeSet");
      await skipRestButton.or(page.getByTestId("summary")).waitFor();
      if (!(await skipRestButton.isVisible())) return;
      await skipRestButton.click();
    }
  }

  async function logOneSet() {
    await clickButton("player:completeSet");
    await skipRestButton.click();
    await clickButton("player:end");
    await page.getByTestId("confirm").click();
  }

  await clickButton("programs:start_challenge");
  await page.getByText(translate("programs:leave_challenge")).waitFor();
  await restartApp(page);
  for (let day = 1; day <= 18; day++) {
    await page.clock.setSystemTime(START_TIME + 2 * day * DAY_MS);
    if (day === 5) {
      await restartApp(page);
      await inspectScreen("home-challenge", page.getByTestId("last-workout"));
      await getButton(page, CHALLENGE.name[language]).click();
      await inspectScreen("challenge", page.getByTestId("challenge-day-1"));
    }
    await clickButton("programs:openDay", { day });
    await page.getByTestId("preview-row").first().waitFor();
    await clickButton("start");
    await ([1, 4, 18].includes(day) ? logEverySet() : logOneSet());
    if (day === 2)
      await inspectScreen("summary-keep-day-open", "summary:keepDayOpen");
    await clickButton("save");
    await page.getByTestId("summary").waitFor({ state: "hidden" });
  }
  await inspectScreen("challenge-finish", page.getByTestId("before-and-after"));
  const nextProgram = page.getByTestId("program-card").last();
  await inspectScreen("challenge-finish-next", nextProgram, {
    scrollTarget: nextProgram,
  });
  await clickButton("done");
  await getButton(page, CHALLENGE.name[language]).click();
  await inspectScreen("challenge-completed", "programFinish:results");
});

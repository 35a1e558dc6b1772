import { openApp, setForeground } from "../support";
import { getPageTime } from "../support/clock";
import { startWorkoutWith } from "../support/emptyWorkout";
import { getRadio } from "../support/locators";
import { test } from "./fixture";

test("a timed set", async ({ page, language, clickButton, inspectScreen }) => {
  await openApp(page, { lang: language });
  await startWorkoutWith(page, ["side-plank"], language);
  await inspectScreen("player-timed", "activeSet:timer.start");
  const startTime = await getPageTime(page);
  await page.clock.setFixedTime(startTime);
  await clickButton("activeSet:timer.start");
  await inspectScreen("player-timed-count-in", "activeSet:timer.getReady");
  await page.clock.setFixedTime(startTime + 11_000);
  await inspectScreen(
    "player-timed-running",
    page.getByTestId("set-timer").getByText(/^0:/),
  );
  await page.clock.setFixedTime(startTime + 42_000);
  await inspectScreen("player-timed-past-target", page.getByText(/^\+0:/));
  await setForeground(page, false);
  await setForeground(page, true);
  await inspectScreen(
    "player-timed-interrupted",
    "activeSet:timer.interrupted",
  );
});

test("a superset with a warm-up", async ({
  page,
  language,
  translate,
  clickButton,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await startWorkoutWith(
    page,
    ["goblet-squat", "lateral-raise", "pull-up"],
    language,
  );
  await clickButton("player:overview");
  await clickButton("customWorkouts:superset.pair");
  await page.getByTestId("planned-set").first().click();
  await getRadio(page, translate("sets:kind.warmup")).click();
  await inspectScreen("player-overview-superset", "activeSet:unpair");
  await clickButton("close");
  await clickButton("player:completeSet");
  await clickButton("player:skipRest");
  await inspectScreen("player-superset", page.getByTestId("following-set"));
  await clickButton("player:completeSet");
  await inspectScreen("player-superset-dial", page.getByTestId("dial-advice"));
  await clickButton("player:completeSet");
  await inspectScreen("player-superset-rest", page.getByTestId("up-next"));
  await clickButton("player:skipRest");
  await clickButton("skip");
  await inspectScreen("player-skipped", "activeSet:setSkipped");
});

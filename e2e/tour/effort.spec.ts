import { openApp, restartApp } from "../support";
import { test } from "./fixture";

test("rating an exercise", async ({
  page,
  language,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await clickButton("workouts:title");
  await page.getByTestId("workout-card").first().click();
  await clickButton("start");
  await clickButton("player:completeSet");
  await page.getByTestId("effort-easy").click();
  await inspectScreen("rest-effort", page.getByTestId("dial-advice"));
  await clickButton("player:end");
  await page.getByTestId("confirm").click();
  await inspectScreen(
    "summary-effort",
    page.getByTestId("summary").getByTestId("effort-question"),
  );

  await page.getByTestId("effort-pain").click();
  await inspectScreen("summary-pain", page.getByTestId("pain-sheet"));
  await restartApp(page);
  await openTab("Settings");
  await clickButton("workouts:swaps.title");
  await inspectScreen("settings-avoided", page.getByTestId("avoided-notice"));
});

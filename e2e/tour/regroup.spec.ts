import { openApp } from "../support";
import { test } from "./fixture";

test("joining, splitting and moving a set", async ({
  page,
  language,
  clickButton,
  startFirstWorkout,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await startFirstWorkout();
  await clickButton("player:completeSet");
  await page.getByTestId("skip-rest").click();
  await clickButton("player:completeSet");
  await page.getByTestId("done-set").nth(1).click();
  await clickButton("regroup:title");
  await inspectScreen("set-regroup", "regroup:join.title");

  await clickButton("regroup:split.title");
  await inspectScreen("set-split", "regroup:split.firstReps");
});

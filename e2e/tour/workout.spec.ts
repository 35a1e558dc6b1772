import { openApp, restartApp } from "../support";
import { getButton } from "../support/locators";
import {
  injectRenderError,
  RENDER_ERROR_PATTERN,
} from "../support/renderError";
import { failNextWrite } from "../support/storage";
import { test } from "./fixture";

test("choosing a workout", async ({
  page,
  language,
  translate,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await inspectScreen("home-empty", "summary:noWorkouts");
  await clickButton("workouts:title");
  await inspectScreen("muscle-groups", page.getByTestId("workout-card"));
  await page.getByTestId("workout-card").first().click();
  await inspectScreen("preview", page.getByTestId("preview-row"));
  await page
    .getByTestId("preview-row")
    .first()
    .getByRole("button")
    .last()
    .click();
  await inspectScreen("preview-swap", page.getByTestId("swap-sheet"));
  await page.getByRole("switch").click();
  await page.getByTestId("exercise-row").first().click();
  await page.getByTestId("swap-sheet").waitFor({ state: "hidden" });
  await restartApp(page);
  await openTab("Settings");
  await clickButton("workouts:swaps.title");
  await inspectScreen("settings-swaps", getButton(page, translate("undo")));
});

test("an empty workout", async ({
  page,
  language,
  clickButton,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await clickButton("workouts:title");
  await clickButton("workouts:startEmpty");
  await inspectScreen("player-empty", "player:emptyTitle");
  await clickButton("player:minimize");
  await clickButton("workouts:title");
  await clickButton("workouts:startEmpty");
  await inspectScreen("preview-conflict", "workouts:conflict.title");
  await clickButton("workouts:conflict.resume");
  await clickButton("player:addExercise");
  await page.getByTestId("exercise-row").first().click();
  for (let index = 0; index < 2; index++) {
    await clickButton("player:completeSet");
    await clickButton("player:skipRest");
  }
  await clickButton("player:completeSet");
  await inspectScreen("player-all-done", "player:allDoneTitle");
});

test.describe("during a workout", () => {
  test.beforeEach(async ({ page, language, clickButton }) => {
    await openApp(page, { lang: language, history: 600 });
    await clickButton("workouts:title");
    await page.getByTestId("workout-card").last().click();
    await clickButton("start");
  });

  test("the Player", async ({ page, clickButton, inspectScreen }) => {
    await clickButton("player:completeSet");
    await inspectScreen("player-rest", page.getByTestId("rest-left"));
    await clickButton("player:skipRest");
    await inspectScreen("player", page.getByTestId("last-time"));
    await page.getByTestId("cues").click();
    await inspectScreen("player-technique", "library:mistake");
    await clickButton("close");
    await page.getByTestId("done-set").click();
    await inspectScreen("player-edit-set", "player:undoSet");
    await clickButton("close");
    await clickButton("player:overview");
    await inspectScreen("player-overview", page.getByTestId("overview"));
    await clickButton("close");
    await clickButton("player:minimize");
    await inspectScreen("home-in-progress", page.getByTestId("resume-workout"));
  });

  test("errors", async ({
    page,
    clickButton,
    inspectScreen,
    allowConsoleError,
  }) => {
    allowConsoleError(RENDER_ERROR_PATTERN);
    await page.getByTestId("last-time").waitFor();
    await failNextWrite(page);
    await clickButton("player:completeSet");
    await inspectScreen("player-failed-write", page.getByTestId("toast"));
    await injectRenderError(page);
    await clickButton("player:completeSet");
    await inspectScreen("recovery", "shell:crashed.title");
  });

  test("the Summary", async ({ page, clickButton, inspectScreen }) => {
    await clickButton("stepper.heavier");
    for (let index = 0; index < 3; index++) {
      await clickButton("player:completeSet");
      await clickButton("player:skipRest");
    }
    await inspectScreen("player-last-set", "player:lastSet");
    await clickButton("stepper.repMore");
    await clickButton("player:completeSet");
    await inspectScreen("player-rest-record", page.getByTestId("live-record"));
    await clickButton("player:end");
    await inspectScreen("player-end", "player:endTitle");
    await page.getByTestId("confirm").click();
    await inspectScreen("summary", page.getByTestId("new-record"));
    await clickButton("records:imageCard");
    await inspectScreen("share-image", page.getByTestId("image-card"));
    await clickButton("close");
    await clickButton("save");
    await inspectScreen("home", page.getByTestId("last-workout"));
  });
});

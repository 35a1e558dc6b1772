import { VERSION_1_SCHEMA } from "../../src/db/migrations/version1";
import { openApp, restartApp } from "../support";
import { performReps, setDial } from "../support/dumbbell";
import {
  failDatabaseOpen,
  failNewStatements,
  failNextWrite,
  runSqlAtNextLaunch,
} from "../support/storage";
import { stallLaunchAtProgressBar } from "../support/slowLaunch";
import { test } from "./fixture";

test("a database that does not open", async ({
  page,
  language,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await failDatabaseOpen(page);
  await restartApp(page);
  await inspectScreen("launch-unopened", "shell:unopened.title");
});

test("a long upgrade", async ({ page, inspectScreen }) => {
  await runSqlAtNextLaunch(
    page,
    `${VERSION_1_SCHEMA} PRAGMA user_version = 1;`,
  );
  await stallLaunchAtProgressBar(page);
  await page.goto("/");
  await inspectScreen("launch-upgrading", page.getByRole("progressbar"));
});

test("a failed read", async ({
  page,
  language,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, history: 200 });
  await failNewStatements(page);
  await openTab("Journal");
  await clickButton("records:title");
  await inspectScreen("records-read-error", "charts:loadFailed");
});

test("an unavailable video", async ({
  page,
  language,
  translate,
  openTab,
  inspectScreen,
  allowConsoleError,
}) => {
  allowConsoleError(/Failed to load resource/);
  await openApp(page, { lang: language });
  await page.evaluate(() => window.standIns.airplaneMode.set(true));
  await openTab("Exercises");
  await page.getByTestId("exercise-row").first().click();
  await inspectScreen(
    "exercise-video-unavailable",
    page.getByLabel(translate("exercise:video.unavailable")),
  );
});

test("a sensor set that cannot be stored", async ({
  page,
  language,
  clickButton,
  startFirstWorkout,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, model: "connected", units: "kg" });
  await startFirstWorkout();
  await page.getByTestId("open-pairing").click();
  await page.getByTestId("device-row").click();
  await clickButton("done");
  await performReps(page, 8);
  await clickButton("player:end");
  await inspectScreen("player-end-unlogged-reps", "player:endUnloggedReps");
  await clickButton("player:keepGoing");
  await failNextWrite(page);
  await setDial(page, 15);
  await inspectScreen(
    "player-sensor-write-error",
    "sensorStatus:writeFailed.title",
  );
});

for (const [health, status, hintKey] of [
  ["deny", "denied", "health:hint.denied"],
  ["missing", "unavailable", "health:hint.unavailable.appleHealth"],
] as const) {
  test(`a health dashboard that is ${status}`, async ({
    page,
    language,
    translate,
    openTab,
    inspectScreen,
  }) => {
    await openApp(page, { lang: language, health });
    await openTab("Settings");
    const dashboard = translate("health:dashboard.appleHealth");
    const message = page.getByText(translate(hintKey, { dashboard }));
    await inspectScreen(`settings-health-${status}`, message, {
      scrollTarget: message,
    });
  });
}

test("a failed health sync", async ({
  page,
  language,
  translate,
  startFirstWorkout,
  saveAfterOneSet,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, health: "fail" });
  await startFirstWorkout();
  await saveAfterOneSet();
  await page.getByTestId("last-workout").click();
  const message = page.getByText(translate("health:state.failed"));
  await inspectScreen("journal-health-error", message, {
    scrollTarget: message,
  });
});

test("Restore during a workout", async ({
  page,
  language,
  clickButton,
  openTab,
  startFirstWorkout,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await startFirstWorkout();
  await clickButton("player:minimize");
  await openTab("Settings");
  await clickButton("yourData:restore.title");
  await inspectScreen("restore-during-workout", "fileErrors:workoutRunning");
});

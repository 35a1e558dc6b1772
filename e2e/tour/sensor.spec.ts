import { openApp } from "../support";
import { freezeDate, pauseClock, TEST_START } from "../support/clock";
import {
  performReps,
  setDial,
  startDumbbell,
  stopDumbbell,
} from "../support/dumbbell";
import { test } from "./fixture";

const SCAN_TIMEOUT_MS = 12_000;

test("pairing with a manual model", async ({
  page,
  language,
  openTab,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, model: "manual_a" });
  await openTab("Settings");
  await page.getByTestId("open-pairing").click();
  await inspectScreen("pairing-manual", "pairing:manual.heading");
});

test("pairing failures", async ({
  page,
  language,
  openTab,
  clickButton,
  translate,
  inspectScreen,
}) => {
  await page.clock.install({ time: TEST_START });
  await openApp(page, { lang: language, model: "connected" });
  await openTab("Settings");
  await stopDumbbell(page);

  await page.evaluate(() => window.standIns.dumbbell.setBluetooth("denied"));
  await page.getByTestId("open-pairing").click();
  await inspectScreen("pairing-denied", "sensorErrors:denied.heading");

  await page.evaluate(() =>
    window.standIns.dumbbell.setBluetooth("bluetoothOff"),
  );
  await clickButton("tryAgain");
  await inspectScreen(
    "pairing-bluetooth-off",
    "sensorErrors:bluetoothOff.heading",
  );

  await pauseClock(page);
  await page.evaluate(() => window.standIns.dumbbell.setBluetooth("on"));
  await page.getByText(translate("pairing:scanning.heading")).waitFor();
  await page.clock.fastForward(SCAN_TIMEOUT_MS);
  await page.clock.resume();
  await inspectScreen("pairing-none-found", "pairing:noneFound.heading");

  await page.evaluate(() => window.standIns.dumbbell.setOtherNearby(true));
  await clickButton("pairing:scanAgain");
  await page.getByTestId("device-row").click();
  await inspectScreen(
    "pairing-unsupported",
    "sensorErrors:unsupported.heading",
  );
});

test("pairing", async ({
  page,
  language,
  openTab,
  clickButton,
  startFirstWorkout,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, model: "connected", units: "kg" });
  await openTab("Settings");
  await page.getByTestId("open-pairing").click();
  await inspectScreen("pairing", page.getByTestId("device-row"));

  await page.getByTestId("device-row").click();
  await inspectScreen("pairing-connected", "pairing:ready.heading");

  await page.evaluate(() => window.standIns.dumbbell.setBattery(9));
  await inspectScreen("pairing-low-battery", "pairing:lowBattery");

  await stopDumbbell(page);
  await inspectScreen("pairing-reconnecting", "pairing:away.heading");

  await clickButton("back");
  await openTab("Home");
  await startFirstWorkout();
  await inspectScreen(
    "player-sensor-not-connected",
    "sensorStatus:notConnected",
  );
});

test("a connected workout", async ({
  page,
  language,
  clickButton,
  translate,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, model: "connected", units: "kg" });
  // A fixed time keeps the rest from ending. The first leg exercise allows bodyweight.
  await freezeDate(page);
  await clickButton("workouts:title");
  await page
    .getByRole("radio", { name: translate("muscleGroup.legs") })
    .click();
  await page.getByTestId("workout-card").first().click();
  await clickButton("start");
  await inspectScreen(
    "player-sensor-unpaired",
    page.getByTestId("open-pairing"),
  );

  await page.getByTestId("open-pairing").click();
  await page.getByTestId("device-row").click();
  await clickButton("done");
  await page.getByTestId("sensor-badge").waitFor();
  await setDial(page, 15);
  await performReps(page, 8);
  await inspectScreen("player-sensor", "sensorStatus:live.counting");

  await clickButton("player:completeSet");
  await page.getByTestId("skip-rest").click();
  const weightField = page.getByRole("textbox", { name: translate("weight") });
  await weightField.fill("0");
  await weightField.blur();
  await inspectScreen(
    "player-sensor-bodyweight",
    "sensorStatus:live.bodyweight",
  );

  await weightField.fill("15");
  await weightField.blur();
  await performReps(page, 6);
  await setDial(page, 12.5);
  await page.evaluate(() => window.standIns.dumbbell.setBattery(9));
  await inspectScreen(
    "player-sensor-low-battery",
    page.getByRole("img", { name: translate("pairing:lowBattery") }),
  );

  await stopDumbbell(page);
  await inspectScreen(
    "player-sensor-lost",
    page.getByTestId("connection-banner"),
  );

  await startDumbbell(page);
  await performReps(page, 2);
  await inspectScreen(
    "player-sensor-missing-reps",
    "sensorStatus:live.mayMissReps",
  );

  await setDial(page, 15);
  await inspectScreen("player-sensor-trial", page.getByTestId("trial-offer"));

  await stopDumbbell(page);
  await clickButton("stepper.repMore");
  await startDumbbell(page);
  await inspectScreen(
    "player-sensor-manual-set",
    "sensorStatus:manualSet.title",
  );
});

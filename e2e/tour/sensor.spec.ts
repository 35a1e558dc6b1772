import { openApp } from "../support";
import { test } from "./fixture";

test.beforeEach(async ({ page, language, openTab }) => {
  await openApp(page, { lang: language, model: "connected", units: "kg" });
  await openTab("Settings");
});

test("pairing without permission", async ({ page, inspectScreen }) => {
  await page.evaluate(() => window.standIns.dumbbell.setBluetooth("denied"));
  await page.getByTestId("open-pairing").click();
  await inspectScreen("pairing-denied", "sensorObstacles:denied.heading");
});

test("a connected workout", async ({
  page,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await page.getByTestId("open-pairing").click();
  await inspectScreen("pairing", page.getByTestId("device-row"));
  await page.getByTestId("device-row").click();
  await inspectScreen("pairing-connected", "pairing:ready.heading");
  await clickButton("back");
  await openTab("Home");
  await clickButton("workouts:title");
  await page.getByTestId("workout-card").first().click();
  await clickButton("start");
  await page.getByTestId("sensor-badge").waitFor();
  await page.evaluate(() => {
    for (let index = 0; index < 8; index++) window.standIns.dumbbell.rep();
  });
  await inspectScreen("player-sensor", page.getByTestId("sensor-badge"));
  await page.evaluate(() => window.standIns.dumbbell.stop());
  await inspectScreen(
    "player-sensor-lost",
    page.getByTestId("connection-banner"),
  );
});

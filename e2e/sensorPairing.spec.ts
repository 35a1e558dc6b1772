import type { Page } from "@playwright/test";
import { expect, openApp, test } from "./support";
import { pauseClock, TEST_START } from "./support/clock";
import {
  getPermissionRequestCount,
  startDumbbell,
  stopDumbbell,
} from "./support/dumbbell";
import { getButton, getHeading, getTab } from "./support/locators";

async function openPairing(page: Page) {
  await getTab(page, "Settings").click();
  await page.getByTestId("open-pairing").click();
}

async function pairFromSettings(page: Page) {
  await openApp(page, { model: "connected", units: "kg" });
  await openPairing(page);
  await page.getByTestId("device-row").click();
  await expect(getHeading(page, "Ready to lift")).toBeVisible();
}

function setBluetooth(page: Page, state: "on" | "bluetoothOff" | "denied") {
  return page.evaluate(
    (value) => window.standIns.dumbbell.setBluetooth(value),
    state,
  );
}

test("an empty scan times out and can be repeated", async ({ page }) => {
  await page.clock.install({ time: TEST_START });
  await openApp(page, { model: "connected" });
  await stopDumbbell(page);
  await getTab(page, "Settings").click();
  await page.getByTestId("open-pairing").waitFor();
  await pauseClock(page);
  await page.getByTestId("open-pairing").click();
  await expect(getHeading(page, "Scanning…")).toBeVisible();

  await page.clock.fastForward(12_000);
  await page.clock.resume();
  await expect(getHeading(page, "No dumbbells found")).toBeVisible();

  await startDumbbell(page);
  await getButton(page, "Scan again").click();
  await expect(page.getByTestId("device-row")).toContainText("Strong signal");
});

test("the scan starts when Bluetooth is turned on", async ({ page }) => {
  await openApp(page, { model: "connected" });
  await setBluetooth(page, "bluetoothOff");
  await openPairing(page);
  await expect(getHeading(page, "Bluetooth is off")).toBeVisible();

  await setBluetooth(page, "on");
  await expect(page.getByTestId("device-row")).toBeVisible();
});

test("the scan restarts when Bluetooth returns after a failed connection", async ({
  page,
}) => {
  await page.clock.install({ time: TEST_START });
  await openApp(page, { model: "connected" });
  await openPairing(page);
  await expect(page.getByTestId("device-row")).toBeVisible();
  await page.clock.fastForward(12_000);
  await expect(getButton(page, "Scan again")).toBeVisible();
  await setBluetooth(page, "bluetoothOff");
  await page.getByTestId("device-row").click();
  await expect(getHeading(page, "Bluetooth is off")).toBeVisible();

  await setBluetooth(page, "on");
  await expect(page.getByTestId("device-row")).toBeVisible();
  await expect(page.getByText("Bluetooth is off")).toBeHidden();
});

test("a denied permission is explained, with a link to settings", async ({
  page,
}) => {
  await openApp(page, { model: "connected" });
  await setBluetooth(page, "denied");
  await openPairing(page);
  await expect(getHeading(page, "Bluetooth permission needed")).toBeVisible();

  // In a browser, the control panel replaces the system settings.
  await getButton(page, "Open settings").click();
  await getButton(page, "Bluetooth on").click();
  await expect(page.getByTestId("device-row")).toBeAttached();
});

test("a pending connection is shown in the device's row", async ({ page }) => {
  await openApp(page, { model: "connected" });
  await page.evaluate(() => {
    window.standIns.dumbbell.connect = () => new Promise(() => undefined);
  });
  await openPairing(page);
  await page.getByTestId("device-row").click();

  await expect(page.getByTestId("device-row")).toContainText("Connecting…");
});

test("a device without the profile is not supported", async ({ page }) => {
  await openApp(page, { model: "connected" });
  await page.evaluate(() => window.standIns.dumbbell.setOtherNearby(true));
  await openPairing(page);
  await getButton(page, /Smart Dumbbell/).click();

  await expect(page.getByText("This dumbbell is not supported")).toBeVisible();
});

test("the battery level is shown, with a warning when it is low", async ({
  page,
}) => {
  await pairFromSettings(page);
  await expect(page.getByText("82%")).toBeVisible();

  await page.evaluate(() => window.standIns.dumbbell.setBattery(9));
  await expect(page.getByText("Low battery")).toBeVisible();
});

test("an unreachable dumbbell is shown as reconnecting", async ({ page }) => {
  await pairFromSettings(page);
  await stopDumbbell(page);

  await expect(getHeading(page, "Reconnecting…")).toBeVisible();
  await expect(page.getByText("Last seen")).toBeVisible();
});

test("forgetting the dumbbell returns to the scan", async ({ page }) => {
  await pairFromSettings(page);
  await getButton(page, "Forget this dumbbell").click();
  await page.getByTestId("confirm").click();

  await expect(getHeading(page, "Choose your dumbbell")).toBeVisible();
});

test("permission is first requested on Device Pairing", async ({ page }) => {
  await openApp(page, { model: "connected" });
  await getTab(page, "Settings").click();
  await expect(page.getByTestId("open-pairing")).toContainText("Not paired");
  expect(await getPermissionRequestCount(page)).toBe(0);

  await page.getByTestId("open-pairing").click();
  await expect(page.getByTestId("device-row")).toBeVisible();
  expect(await getPermissionRequestCount(page)).toBe(1);
});

test("Device Pairing requests no permission for a manual model", async ({
  page,
}) => {
  await openApp(page, { model: "manual_b" });
  await openPairing(page);

  await expect(getHeading(page, "Nothing to pair")).toBeVisible();
  expect(await getPermissionRequestCount(page)).toBe(0);
});

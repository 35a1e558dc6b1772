import type { Page } from "@playwright/test";
import clipSizes from "../src/catalog/data/clips.json";
import { expect, openApp, restartApp, test } from "./support";
import { openExercise } from "./support/library";
import { getButton, getTab } from "./support/locators";
import { CLIP_URL_PATTERN, expectPlaying } from "./support/video";

function setAirplaneMode(page: Page, isOn: boolean) {
  return page.evaluate(
    (value) => window.standIns.airplaneMode.set(value),
    isOn,
  );
}

/** Stores a download of the Bench Press clip that has the right size and cannot be decoded. */
function storeCorruptClip(page: Page) {
  const path = "light/bench-press.mp4";
  return page.evaluate(
    async ({ path, size }) => {
      const cache = await caches.open("clips");
      await cache.put(path, new Response(new Uint8Array(size)));
    },
    { path, size: clipSizes[path] },
  );
}

async function startDownload(page: Page) {
  await getTab(page, "Settings").click();
  await getButton(page, /^Download all videos \d+ MB$/).click();
}

test.beforeEach(({ page }) => openApp(page, { lang: "en" }));

test("downloaded clips play in airplane mode after a restart", async ({
  page,
}) => {
  await startDownload(page);
  await page.getByText("All videos downloaded").waitFor({ timeout: 120_000 });
  await setAirplaneMode(page, true);
  await restartApp(page);
  await openExercise(page, "Bench Press");
  await expectPlaying(page);
});

test("a download shows its progress and can be cancelled", async ({ page }) => {
  await page.route(CLIP_URL_PATTERN, () => undefined);
  await startDownload(page);
  await expect(page.getByText(/^0 of \d+ MB$/)).toBeVisible();
  await getButton(page, "Cancel download").click();
  await expect(getButton(page, /^Download all videos/)).toBeVisible();
});

test("a download without a connection says what to check", async ({ page }) => {
  await setAirplaneMode(page, true);
  await startDownload(page);
  await expect(page.getByRole("alert")).toContainText("Check your connection");
});

test("a partial download can be removed", async ({ page }) => {
  await storeCorruptClip(page);
  await getTab(page, "Settings").click();
  await expect(getButton(page, /^Resume download/)).toBeVisible();
  await getButton(page, "Remove downloads").click();
  await page.getByTestId("confirm").click();
  await expect(getButton(page, /^Download all videos/)).toBeVisible();
});

test("a corrupt download falls back to the stream", async ({ page }) => {
  await storeCorruptClip(page);
  await openExercise(page, "Bench Press");
  await expectPlaying(page);
});

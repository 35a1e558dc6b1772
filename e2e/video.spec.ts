import type { Page, Route } from "@playwright/test";
import en from "../src/catalog/data/text/en.json";
import { expect, openApp, setForeground, test } from "./support";
import { openExercise, pickExercise } from "./support/library";
import { getButton } from "./support/locators";
import {
  CLIP_URL_PATTERN,
  expectPlaying,
  getPlaybackTime,
  RETRY_LABEL,
} from "./support/video";
import { completeSet, logSet, startWorkout } from "./support/workout";

async function expectThumbnail(page: Page, exerciseId: string) {
  const image = page.getByTestId("exercise-still").locator("img");
  await expect(image).toBeVisible();
  await expect(image).toHaveAttribute("src", new RegExp(exerciseId));
  await expect(image).not.toHaveJSProperty("naturalWidth", 0);
}

test.beforeEach(({ page }) =>
  openApp(page, { model: "manual_b", units: "lb", lang: "en" }),
);

test("a clip plays without sound, and loops", async ({ page }) => {
  await openExercise(page, "Bench Press");
  await expectPlaying(page);
  await expect(page.locator("video")).toHaveJSProperty("muted", true);

  const polling = { intervals: [200], timeout: 40_000 };
  await expect.poll(() => getPlaybackTime(page), polling).toBeGreaterThan(3);
  await expect.poll(() => getPlaybackTime(page), polling).toBeLessThan(3);
  await expectPlaying(page);
});

test("the clip follows the theme", async ({ page }) => {
  await openExercise(page, "Bench Press");
  const video = page.locator("video");
  await expect(video).toHaveAttribute("src", /light\/bench-press\.mp4$/);
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(video).toHaveAttribute("src", /dark\/bench-press\.mp4$/);
  await expectPlaying(page);
});

test("a tap or the background pauses a clip, and it starts again", async ({
  page,
}) => {
  await openExercise(page, "Bench Press");
  await expectPlaying(page);

  await getButton(page, "Pause video").click();
  await expect(page.locator("video")).toHaveJSProperty("paused", true);
  await getButton(page, "Play video").click();
  await expectPlaying(page);

  await setForeground(page, false);
  await expect(page.locator("video")).toHaveJSProperty("paused", true);
  await setForeground(page, true);
  await expectPlaying(page);
});

test.describe("with reduced motion", () => {
  test.use({ contextOptions: { reducedMotion: "reduce" } });

  test("a clip waits for a tap", async ({ page }) => {
    await openExercise(page, "Bench Press");
    await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
    await expect(page.getByTestId("exercise-still")).toBeHidden();
    await expect(page.locator("video")).toHaveJSProperty("paused", true);
    await getButton(page, "Play video").click();
    await expectPlaying(page);
  });
});

const FAULTS: Record<string, (route: Route) => unknown> = {
  missing: (route) => route.fulfill({ status: 404 }),
  refused: (route) => route.abort("connectionrefused"),
  stalled: () => undefined,
};

for (const [fault, handleRoute] of Object.entries(FAULTS)) {
  test(`a ${fault} stream leaves the thumbnail, and reopening retries`, async ({
    page,
    allowConsoleError,
  }) => {
    allowConsoleError(/Failed to load resource.*\/clips\//);
    await page.route(CLIP_URL_PATTERN, handleRoute);
    await openExercise(page, "Bench Press");
    await expectThumbnail(page, "bench-press");
    const box = page.getByTestId("exercise-video");
    const initialBounds = await box.boundingBox();

    await expect(getButton(page, RETRY_LABEL)).toBeVisible();
    await expectThumbnail(page, "bench-press");
    await expect(page.getByRole("listitem")).toContainText(
      en["bench-press"].cues,
    );
    await expect(page.locator("[aria-modal]")).toHaveCount(0);
    expect(await box.boundingBox()).toEqual(initialBounds);

    await getButton(page, "Back").click();
    await page.unroute(CLIP_URL_PATTERN);
    await pickExercise(page, "Bench Press");
    await expectPlaying(page);
    expect(await box.boundingBox()).toEqual(initialBounds);
  });
}

test("a failed stream is retried on a tap, and on returning to the app", async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/Failed to load resource.*\/clips\//);
  await page.route(CLIP_URL_PATTERN, FAULTS.refused);
  await openExercise(page, "Bench Press");
  await getButton(page, RETRY_LABEL).waitFor();
  await Promise.all([
    page.waitForRequest(CLIP_URL_PATTERN),
    getButton(page, RETRY_LABEL).click(),
  ]);
  await getButton(page, RETRY_LABEL).waitFor();

  await setForeground(page, false);
  await page.unroute(CLIP_URL_PATTERN);
  await setForeground(page, true);
  await expectPlaying(page);
});

test("the dev panel's airplane mode fails the stream", async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/Failed to load resource/);
  await page.evaluate(() => window.standIns.airplaneMode.set(true));
  await openExercise(page, "Bench Press");
  await expect(getButton(page, RETRY_LABEL)).toBeVisible();
});

test("a retry plays once airplane mode is off", async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/Failed to load resource/);
  await page.evaluate(() => window.standIns.airplaneMode.set(true));
  await openExercise(page, "Bench Press");
  await getButton(page, RETRY_LABEL).waitFor();
  await page.evaluate(() => window.standIns.airplaneMode.set(false));
  await getButton(page, RETRY_LABEL).click();
  await expectPlaying(page);
});

test.describe("with the bundled thumbnails", () => {
  test.use({ preloadsThumbnails: true });

  test("check 12: offline video", async ({
    page,
    context,
    allowConsoleError,
  }) => {
    allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
    // "networkidle" can precede the preload, while a slow machine compiles the bundle.
    await page.waitForFunction(() =>
      performance
        .getEntriesByType("resource")
        .some(({ name }) => name.includes("/thumbnails/floor-press.")),
    );
    await context.setOffline(true);
    await startWorkout(page);

    await expect(getButton(page, RETRY_LABEL)).toBeVisible();
    await expectThumbnail(page, "floor-press");
    await expect(page.getByText(en["floor-press"].cues[0])).toBeVisible();
    await logSet(page, { reps: 8, weight: 20 });
    await expect(
      page.getByText(/set 2 of 3/i).filter({ visible: true }),
    ).toBeVisible();
  });
});

test("the Player's clip pauses during the rest", async ({ page }) => {
  await startWorkout(page);
  await expectPlaying(page);
  await completeSet(page);
  await expect(page.locator("video")).toHaveJSProperty("paused", true);
});

test("an exercise's next set reuses its video player", async ({ page }) => {
  await startWorkout(page);
  await expectPlaying(page);
  const video = await page.locator("video").elementHandle();
  await logSet(page);
  await expectPlaying(page);
  expect(await video.evaluate(({ isConnected }) => isConnected)).toBe(true);
});

test("the next exercise's clip is not loaded before its rest", async ({
  page,
}) => {
  await startWorkout(page);
  await logSet(page);
  await logSet(page);
  await expectPlaying(page);
  await expect(page.locator("video")).toHaveAttribute("src", /floor-press/);
  await completeSet(page);
  const upNext = page.getByTestId("up-next");
  await expect(upNext).toContainText(en["floor-fly"].name);
  await expect(upNext.locator("video")).toHaveJSProperty("paused", false);
});

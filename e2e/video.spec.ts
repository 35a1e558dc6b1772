import type { Page, Route } from "@playwright/test";
import en from "../src/catalog/data/text/en.json";
import { expect, openApp, setForeground, test } from "./support";
import { openExercise, pickExercise } from "./support/library";
import { button, logSet, startWorkout } from "./support/workout";

const CLIPS = "**/clips/**";
const UNAVAILABLE = "Video unavailable. Try again";

function clipTime(page: Page) {
  return page
    .locator("video")
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

async function expectPlaying(page: Page) {
  const before = await clipTime(page);
  await expect.poll(() => clipTime(page)).not.toBe(before);
  await expect(page.getByTestId("exercise-still")).toBeHidden();
}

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
  await expect.poll(() => clipTime(page), polling).toBeGreaterThan(3);
  await expect.poll(() => clipTime(page), polling).toBeLessThan(3);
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

  await button(page, "Pause video").click();
  await expect(page.locator("video")).toHaveJSProperty("paused", true);
  await button(page, "Play video").click();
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
    await button(page, "Play video").click();
    await expectPlaying(page);
  });
});

const FAULTS: Record<string, (route: Route) => unknown> = {
  missing: (route) => route.fulfill({ status: 404 }),
  refused: (route) => route.abort("connectionrefused"),
  stalled: () => undefined,
};

for (const [fault, answer] of Object.entries(FAULTS)) {
  test(`a ${fault} stream leaves the thumbnail, and reopening retries`, async ({
    page,
    allowConsoleError,
  }) => {
    allowConsoleError(/Failed to load resource.*\/clips\//);
    await page.route(CLIPS, answer);
    await openExercise(page, "Bench Press");
    await expectThumbnail(page, "bench-press");
    const box = page.getByTestId("exercise-video");
    const place = await box.boundingBox();

    await expect(button(page, UNAVAILABLE)).toBeVisible();
    await expectThumbnail(page, "bench-press");
    await expect(page.getByRole("listitem")).toContainText(
      en["bench-press"].cues,
    );
    await expect(page.locator("[aria-modal]")).toHaveCount(0);
    expect(await box.boundingBox()).toEqual(place);

    await button(page, "Back").click();
    await page.unroute(CLIPS);
    await pickExercise(page, "Bench Press");
    await expectPlaying(page);
    expect(await box.boundingBox()).toEqual(place);
  });
}

test("a failed stream is retried on a tap, and on returning to the app", async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/Failed to load resource.*\/clips\//);
  await page.route(CLIPS, FAULTS.refused);
  await openExercise(page, "Bench Press");
  await button(page, UNAVAILABLE).waitFor();
  await Promise.all([
    page.waitForRequest(CLIPS),
    button(page, UNAVAILABLE).click(),
  ]);
  await button(page, UNAVAILABLE).waitFor();

  await setForeground(page, false);
  await page.unroute(CLIPS);
  await setForeground(page, true);
  await expectPlaying(page);
});

test("check 12: offline video", async ({
  page,
  context,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await startWorkout(page);

  await expect(button(page, UNAVAILABLE)).toBeVisible();
  await expectThumbnail(page, "floor-press");
  await expect(page.getByText(en["floor-press"].cues[0])).toBeVisible();
  await logSet(page, { reps: 8, weight: 20 });
  await expect(
    page.getByText(/set 2 of 3/i).filter({ visible: true }),
  ).toBeVisible();
});

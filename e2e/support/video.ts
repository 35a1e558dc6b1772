import { expect, type Page } from "@playwright/test";

export const CLIP_URL_PATTERN = "**/clips/**";
export const RETRY_LABEL = "Video unavailable. Try again";

export function getPlaybackTime(page: Page) {
  return page
    .locator("video")
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

export async function expectPlaying(page: Page) {
  const before = await getPlaybackTime(page);
  await expect.poll(() => getPlaybackTime(page)).not.toBe(before);
  await expect(page.getByTestId("exercise-still")).toBeHidden();
}

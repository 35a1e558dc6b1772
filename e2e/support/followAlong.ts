import { expect, type Locator, type Page } from "@playwright/test";
import { advanceDate } from "./clock";

/** `locator` must belong to a state that waits for a tap, since a slow page lets the date overshoot. */
export async function advanceUntilVisible(page: Page, locator: Locator) {
  await expect
    .poll(
      async () => {
        if (await locator.isVisible()) return true;
        await advanceDate(page, 60);
        return false;
      },
      { intervals: [200], timeout: 60_000 },
    )
    .toBe(true);
}

import { expect, type Locator, type Page } from "@playwright/test";

/** Moves an installed clock on, in steps that are shorter than a rest. */
export async function advanceUntilVisible(page: Page, locator: Locator) {
  await expect
    .poll(
      async () => {
        if (await locator.isVisible()) return true;
        await page.clock.fastForward("00:20");
        return false;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(true);
}

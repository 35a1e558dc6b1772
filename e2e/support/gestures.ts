import { expect, type Locator, type Page } from "@playwright/test";

/** Drags from the center of `target`, and pauses before the release so that it is no flick. */
export async function dragElement(
  page: Page,
  target: Locator,
  deltaX: number,
  deltaY: number,
) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const [endX, endY] = [x + width / 2 + deltaX, y + height / 2 + deltaY];
  await page.mouse.down();
  await page.mouse.move(endX, endY, { steps: 10 });
  await page.waitForTimeout(100);
  await page.mouse.move(endX + 1, endY);
  await page.mouse.up();
}

/**
 * Taps one point of `target` twice, whatever is there by the second tap. It
 * runs in the page, so that the test runner's latency cannot stretch `intervalMs`.
 * The second tap must hit the tap guard, unless the control `isRepeatable`.
 */
export async function doubleTap(
  target: Locator,
  { intervalMs = 200, xFraction = 0.5, isRepeatable = false } = {},
) {
  await target.click({ trial: true });
  const isGuarded = await target.evaluate(
    async (element, options) => {
      const box = element.getBoundingClientRect();
      const clientX = box.x + box.width * options.xFraction;
      const clientY = box.y + box.height / 2;
      const tap = () =>
        document
          .elementFromPoint(clientX, clientY)
          .dispatchEvent(
            new MouseEvent("click", { bubbles: true, clientX, clientY }),
          );
      const interval = new Promise((resolve) =>
        setTimeout(resolve, options.intervalMs),
      );
      tap();
      await interval;
      const secondTarget = document.elementFromPoint(clientX, clientY);
      tap();
      return secondTarget.matches('[data-testid="tap-guard"]');
    },
    { intervalMs, xFraction },
  );
  expect(isGuarded).toBe(!isRepeatable);
  // Gives an unintended second action time to show.
  await target.page().waitForTimeout(300);
}

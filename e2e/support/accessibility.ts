import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Fails on any axe violation whose impact is serious or critical. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const failingNodes = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(failingNodes).toEqual([]);
}

function getVisibleControls(page: Page) {
  return page
    .locator(
      ":is([role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], input, textarea):not(#stand-ins-tab, [aria-hidden=true] *)",
    )
    .filter({ visible: true });
}

/** Fails on any control with an opacity of 0, which receives no touches on iOS. */
export async function expectOpaqueTargets(page: Page) {
  const transparentTargets = await getVisibleControls(page).evaluateAll(
    (controls) =>
      controls
        .filter(
          (control) =>
            control.checkVisibility() &&
            !control.checkVisibility({ opacityProperty: true }),
        )
        .map((control) => control.ariaLabel ?? control.textContent),
  );
  expect.soft(transparentTargets).toEqual([]);
}

const MIN_TARGET_SIZE = 44;

/** Fails on any visible control that is narrower or lower than MIN_TARGET_SIZE. */
export async function expectLargeTargets(page: Page) {
  const smallTargets = await getVisibleControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        // A list can unmount a row after the locator has matched it.
        .filter((control) => control.checkVisibility())
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < minSize,
        )
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
  expect.soft(smallTargets).toEqual([]);
}

export function expectAnnouncement(page: Page, expectedText: string) {
  return expect
    .poll(() => page.evaluate(() => window.standIns.lastAnnouncement.get()))
    .toContain(expectedText);
}

import type { Page } from "@playwright/test";
import type { LaunchParameters } from "../../dev/browser/launchParameters";

async function waitForFirstScreen(page: Page) {
  await page
    .locator("#root :is(button, [role=button], [role=tab]):not(#stand-ins-tab)")
    .first()
    .waitFor({ timeout: 120_000 });
}

/** Opens a fresh install, or with any parameter an app that is past onboarding. */
export async function openApp(page: Page, parameters: LaunchParameters = {}) {
  const query = new URLSearchParams(
    Object.entries(parameters).map(([name, value]) => [name, String(value)]),
  );
  await page.goto(`/?${query}`);
  await waitForFirstScreen(page);
}

/** Kills the app and launches it again. */
export async function restartApp(page: Page) {
  await page.reload();
  await waitForFirstScreen(page);
}

/** Sends the app to the background, or brings it back. */
export async function setForeground(page: Page, active: boolean) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    active ? "visible" : "hidden",
  );
}

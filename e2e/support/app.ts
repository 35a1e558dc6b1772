import { expect, type Page } from "@playwright/test";
import type { LaunchParameters } from "../../dev/browser/launchParameters";

const LAUNCH_TIMEOUT_MS = 120_000;

async function waitForFirstScreen(page: Page) {
  await page
    .locator("#root :is(button, [role=button], [role=tab]):not(#stand-ins-tab)")
    .first()
    .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Opens a fresh install, or with any parameter an app that is past onboarding. */
export async function openApp(page: Page, parameters: LaunchParameters = {}) {
  const query = new URLSearchParams(
    Object.entries(parameters).map(([name, value]) => [name, String(value)]),
  );
  await page.goto(`/?${query}`);
  await waitForFirstScreen(page);
}

/** Runs in the page. Opening a file for writing fails while a worker holds it. */
async function assertFilesUnlocked() {
  const directories = [await navigator.storage.getDirectory()];
  for (const directory of directories) {
    for await (const entry of directory.values()) {
      if (entry.kind === "directory") directories.push(entry);
      else await (await entry.createWritable()).abort();
    }
  }
}

/** Kills the app and launches it again. */
export async function restartApp(page: Page) {
  await page.goto("/blank.html");
  // A busy SQLite worker can outlive its page, and keep the database files locked.
  await expect(() => page.evaluate(assertFilesUnlocked)).toPass({
    intervals: [20],
    timeout: LAUNCH_TIMEOUT_MS,
  });
  await page.goto("/");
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

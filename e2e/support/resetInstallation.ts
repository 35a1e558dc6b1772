import { expect, type Page } from "@playwright/test";

/**
 * Returns a reused `page` to a fresh install, on an empty document of the app's origin.
 * Playwright's own reset leaves the offline state, sessionStorage and the database files.
 */
export async function resetInstallation(page: Page) {
  await page.context().setOffline(false);
  await page.goto("/blank.html");
  // The previous test's SQLite worker holds its files until it has exited.
  await expect(() =>
    page.evaluate(async () => {
      localStorage.clear();
      sessionStorage.clear();
      for (const name of await caches.keys()) await caches.delete(name);
      const root = await navigator.storage.getDirectory();
      for await (const name of root.keys())
        await root.removeEntry(name, { recursive: true });
    }),
  ).toPass({ intervals: [20] });
}

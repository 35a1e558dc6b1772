import { test as base, expect } from "@playwright/test";
import { SKIP_PRELOAD_KEY } from "../../dev/browser/storageKeys";
import { startTestClock } from "./clock";
import { removeWhatHermesLacks } from "./hermes";
import { resetInstallation } from "./resetInstallation";
import { countDatabaseCalls } from "./storage";
import { keepToastsOpen } from "./toasts";

// Only React's development build says these, about libraries' SVG props.
const DOM_PROP_WARNINGS = [
  /React does not recognize the .* prop/,
  /Unknown event handler property/,
  /for a non-boolean attribute/,
  /Invalid DOM property/,
];

export const test = base.extend<{
  /** Lets through a console error that the test provokes on purpose. */
  allowConsoleError: (pattern: RegExp) => void;
  /** Whether the page fetches every thumbnail at launch, which only an offline test needs. */
  preloadsThumbnails: boolean;
  /** Whether a toast closes after its time, as on a phone. */
  expiresToasts: boolean;
}>({
  preloadsThumbnails: [false, { option: true }],
  expiresToasts: [false, { option: true }],

  page: async ({ page, preloadsThumbnails, expiresToasts }, run) => {
    await resetInstallation(page);
    await startTestClock(page);
    await countDatabaseCalls(page);
    if (!expiresToasts) await keepToastsOpen(page);
    if (!preloadsThumbnails)
      await page.evaluate(
        (key) => sessionStorage.setItem(key, "true"),
        SKIP_PRELOAD_KEY,
      );
    await run(page);
  },

  allowConsoleError: [
    async ({ page }, run) => {
      const context = page.context();
      const allowed = [...DOM_PROP_WARNINGS];
      const errors: string[] = [];
      await context.addInitScript(removeWhatHermesLacks);
      context.on("weberror", (event) =>
        errors.push(event.error().stack || String(event.error())),
      );
      context.on("console", (message) => {
        if (message.type() !== "error") return;
        errors.push(`${message.text()} (${message.location().url})`);
      });

      await run((pattern) => allowed.push(pattern));

      const unexpected = errors.filter(
        (error) => !allowed.some((pattern) => pattern.test(error)),
      );
      expect(unexpected, "errors in the console").toEqual([]);
    },
    { auto: true },
  ],
});

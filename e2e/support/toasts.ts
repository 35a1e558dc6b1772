import type { Page } from "@playwright/test";
import { TOAST_MS } from "../../src/hooks/useToast";

/** Runs in the page. The setter also wraps the `setTimeout` that `page.clock` installs. */
function dropTimersOfLength(droppedMs: number) {
  const wrapSetTimeout =
    (setTimer) =>
    (callback, delayMs, ...values) =>
      delayMs === droppedMs ? 0 : setTimer(callback, delayMs, ...values);
  let setTimer = wrapSetTimeout(window.setTimeout);
  Object.defineProperty(window, "setTimeout", {
    configurable: true,
    get: () => setTimer,
    set: (replacement) => (setTimer = wrapSetTimeout(replacement)),
  });
}

/** Keeps each toast until the next replaces it, so that no step races its timer. */
export async function keepToastsOpen(page: Page) {
  await page.context().addInitScript(dropTimersOfLength, TOAST_MS);
}

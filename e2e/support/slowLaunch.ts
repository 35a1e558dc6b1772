import type { Page } from "@playwright/test";

/** Delays every database call of the next launch until a progress bar is shown, and then keeps them pending. */
export async function stallLaunchAtProgressBar(page: Page) {
  await page.addInitScript(() => {
    const DELAY_MS = 50;
    const postMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (document.querySelector("[role=progressbar]")) return;
      setTimeout(() => postMessage.call(this, message), DELAY_MS);
    };
  });
}

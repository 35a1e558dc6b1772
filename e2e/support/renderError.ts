import type { Page } from "@playwright/test";

/** React logs its error 520 when it retries a background render that threw. */
export const RENDER_ERROR_PATTERN = /Injected render error|React error #520/;

/** Makes every render that formats a number throw, until the returned function is called. */
export async function injectRenderError(page: Page) {
  const formatDescriptor = await page.evaluateHandle(() => {
    const { prototype } = Intl.NumberFormat;
    const original = Object.getOwnPropertyDescriptor(prototype, "format");
    Object.defineProperty(prototype, "format", {
      get() {
        throw new Error("Injected render error");
      },
    });
    return original;
  });
  return () =>
    formatDescriptor.evaluate((original) => {
      Object.defineProperty(Intl.NumberFormat.prototype, "format", original);
    });
}

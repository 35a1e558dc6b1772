import type { Page } from "@playwright/test";

export const RENDER_ERROR_PATTERN = /Injected render error/;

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

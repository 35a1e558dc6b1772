import type { Locator, Page } from "@playwright/test";
import { join } from "node:path";
import { setFontScale } from "../support/fontScale";

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
/** The height between the safe-area insets of a 390×844 iPhone. */
const SAFE_AREA = { width: 390, height: 763 };
const TALL_PHONE = { width: 430, height: 930 };
const TABLET = { width: 768, height: 1024 };

const VARIANTS = [
  {
    name: "small-light",
    viewport: SMALL_PHONE,
    colorScheme: "light",
    fontScale: 1,
  },
  {
    name: "small-dark",
    viewport: SMALL_PHONE,
    colorScheme: "dark",
    fontScale: 1,
  },
  { name: "phone-dark", viewport: PHONE, colorScheme: "dark", fontScale: 1 },
  {
    name: "safe-area",
    viewport: SAFE_AREA,
    colorScheme: "light",
    fontScale: 1,
  },
  {
    name: "tall-dark",
    viewport: TALL_PHONE,
    colorScheme: "dark",
    fontScale: 1,
  },
  { name: "tablet", viewport: TABLET, colorScheme: "light", fontScale: 1 },
  { name: "large-text", viewport: PHONE, colorScheme: "light", fontScale: 1.5 },
  {
    name: "small-large-text",
    viewport: SMALL_PHONE,
    colorScheme: "light",
    fontScale: 1.5,
  },
  { name: "phone-light", viewport: PHONE, colorScheme: "light", fontScale: 1 },
] as const;

/** A comma-separated list of variant names. By default every variant is saved. */
const selectedNames = process.env.VARIANTS?.split(",");

const LAYOUT_DELAY_MS = 250;

/**
 * Writes `<outputDirectory>/<variant>/<screenName>.png` for every variant.
 * `scrollTarget` is centred in each, because a resize keeps the scroll offset.
 */
export async function saveScreenshots(
  page: Page,
  outputDirectory: string,
  screenName: string,
  scrollTarget?: Locator,
) {
  for (const { name, viewport, colorScheme, fontScale } of VARIANTS) {
    if (selectedNames && !selectedNames.includes(name)) continue;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await setFontScale(page, fontScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await scrollTarget?.evaluate((element) =>
      element.scrollIntoView({ block: "center" }),
    );
    await page.screenshot({
      path: join(outputDirectory, name, `${screenName}.png`),
      style: "#stand-ins-tab { display: none !important }",
    });
  }
  await page.setViewportSize(PHONE);
  await setFontScale(page, 1);
}

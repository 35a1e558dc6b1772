import type { Page } from "@playwright/test";
import { join } from "node:path";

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
  { name: "phone-light", viewport: PHONE, colorScheme: "light", fontScale: 1 },
] as const;

const LAYOUT_DELAY_MS = 250;

/**
 * Runs in the page. react-native-web has no font scale, so this applies one as
 * a phone does, capped by the maxFontSizeMultiplier prop of each text.
 */
function applyFontScale(fontScale: number) {
  const elements = [
    ...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea"),
  ];
  for (const element of elements) {
    for (const animation of element.getAnimations()) animation.cancel();
  }
  if (fontScale === 1) return;

  for (const element of elements) {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith("__reactFiber"),
    );
    let fiber = element[fiberKey];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier)
      fiber = fiber.return;
    const scale = Math.min(
      fontScale,
      fiber?.memoizedProps.maxFontSizeMultiplier ?? fontScale,
    );
    if (scale === 1) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    // An animation overrides the styles without changing those that React manages.
    element.animate(
      {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight:
          lineHeight === "normal"
            ? lineHeight
            : `calc(${lineHeight} * ${scale})`,
      },
      { fill: "forwards" },
    );
  }
}

/** Writes `<outputDirectory>/<variant>/<screenName>.png` for every variant. */
export async function saveScreenshots(
  page: Page,
  outputDirectory: string,
  screenName: string,
) {
  for (const { name, viewport, colorScheme, fontScale } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(applyFontScale, fontScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: join(outputDirectory, name, `${screenName}.png`),
      style: "#stand-ins-tab { display: none !important }",
    });
  }
}

import { chromium } from "@playwright/test";
import { writeFileSync } from "node:fs";
import { findChromium } from "../../e2e/support/chromium";
import { MARK_VIEW_BOX, getMarkPaths } from "../../src/components/mark";
import { palettes } from "../../src/theme/colors";

interface Picture {
  pixels: number;
  /** The mark's share of the width. */
  scale: number;
  ink: string;
  accent: string;
  ground?: string;
}

const { light, dark } = palettes;
const MARK = {
  pixels: 1024,
  scale: 1,
  ink: dark.ink,
  accent: dark.musclePrimary,
};
const ICON = { ...MARK, scale: 0.76, ground: dark.page };

const PICTURES: Record<string, Picture> = {
  icon: ICON,
  "icon-dev": { ...ICON, ground: dark.musclePrimary, accent: light.ink },
  // Android may crop all but a central circle of 61%.
  "adaptive-icon": { ...MARK, scale: 0.52 },
  "splash-light": { ...MARK, ink: light.ink },
  "splash-dark": MARK,
  // Android draws only its silhouette.
  "notification-icon": { ...MARK, pixels: 96, accent: dark.ink },
  favicon: { ...ICON, pixels: 96, scale: 0.88 },
};

function svg({ scale, ink, accent, ground = "none" }: Picture): string {
  const paths = getMarkPaths(ink, accent).map(
    ({ d, fill, stroke, strokeWidth, opacity }) =>
      `    <path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARK_VIEW_BOX}">
  <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
  <g transform="scale(${scale})" stroke-linecap="round" stroke-linejoin="round">
${paths.join("\n")}
  </g>
</svg>
`;
}

async function render(): Promise<void> {
  writeFileSync("assets/icon.svg", svg(ICON));
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setViewportSize({
      width: picture.pixels,
      height: picture.pixels,
    });
    await page.setContent(`<body style="margin: 0">${svg(picture)}</body>`);
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: !picture.ground,
    });
  }
  await browser.close();
}

void render();

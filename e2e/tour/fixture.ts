import type { Locator } from "@playwright/test";
import type { Language } from "../../src/catalog/types";
import { i18n } from "../../src/i18n";
import { test as baseTest } from "../support";
import { expectAccessible, expectLargeTargets } from "../support/accessibility";
import { saveScreenshots } from "./screenshots";

export interface TourOptions {
  language: Language;
  /** When set, each screen is saved to this directory instead of being audited. */
  screenshotDirectory: string | null;
}

interface TourFixtures {
  /** Translates a `namespace:key` into the tour's language. */
  translate: (key: string, values?: object) => string;
  /** Clicks the topmost button whose name starts with the translation of `key`. */
  clickButton: (key: string, values?: object) => Promise<void>;
  openTab: (
    name: "Home" | "Exercises" | "Journal" | "Settings",
  ) => Promise<void>;
  /** Waits for `content`, a locator or a translation key, then audits or saves the screen. */
  inspectScreen: (
    name: string,
    content: Locator | string,
    options?: { scrollTarget: Locator },
  ) => Promise<void>;
}

export const test = baseTest.extend<TourOptions & TourFixtures>({
  language: ["en", { option: true }],
  screenshotDirectory: [null, { option: true }],
  contextOptions: { reducedMotion: "reduce" },

  translate: ({ language }, provide) => provide(i18n.getFixedT(language)),

  clickButton: ({ page, translate }, provide) =>
    provide((key, values) => {
      const prefix = translate(key, values).replace(/[^\p{L}\d ]/gu, ".");
      return page
        .getByRole("button", { name: new RegExp(`^${prefix}`) })
        .last()
        .click();
    }),

  openTab: ({ page, translate }, provide) =>
    provide((name) =>
      page.getByRole("tab", { name: translate(`shell:tabs.${name}`) }).click(),
    ),

  inspectScreen: ({ page, translate, screenshotDirectory }, provide) =>
    provide((name, content, options) =>
      test.step(name, async () => {
        const locator =
          typeof content === "string"
            ? page.getByText(translate(content))
            : content;
        await locator.filter({ visible: true }).first().waitFor();
        if (screenshotDirectory) {
          await saveScreenshots(
            page,
            screenshotDirectory,
            name,
            options?.scrollTarget,
          );
          return;
        }
        await expectLargeTargets(page);
        for (const colorScheme of ["dark", "light"] as const) {
          await page.emulateMedia({ colorScheme });
          await expectAccessible(page);
        }
      }),
    ),
});

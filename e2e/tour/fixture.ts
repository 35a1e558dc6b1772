import type { Locator } from "@playwright/test";
import type { Language } from "../../src/catalog/types";
import { i18n } from "../../src/i18n";
import { test as baseTest } from "../support";
import {
  expectAccessible,
  expectLargeTargets,
  expectOpaqueTargets,
} from "../support/accessibility";
import { expectSameLayoutInYoga } from "../support/yogaLayout";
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
  /** Goes from Home to the Player of the first listed workout. */
  startFirstWorkout: () => Promise<void>;
  /** Logs the Player's current set, ends the workout and saves it. */
  saveAfterOneSet: () => Promise<void>;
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

  startFirstWorkout: ({ page, clickButton }, provide) =>
    provide(async () => {
      await clickButton("workouts:title");
      await page.getByTestId("workout-card").first().click();
      await page.getByTestId("preview-row").first().waitFor();
      await clickButton("start");
    }),

  saveAfterOneSet: ({ page, clickButton }, provide) =>
    provide(async () => {
      await clickButton("player:completeSet");
      await page.getByTestId("skip-rest").waitFor();
      await clickButton("player:end");
      await page.getByTestId("confirm").click();
      await page.getByTestId("summary").waitFor();
      await clickButton("save");
    }),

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
        await expectOpaqueTargets(page);
        await expectSameLayoutInYoga(page);
        for (const colorScheme of ["dark", "light"] as const) {
          await page.emulateMedia({ colorScheme });
          await expectAccessible(page);
        }
      }),
    ),
});

import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { LANGUAGES } from "../src/catalog/types";
import { expect, openApp } from "./support";
import { TEST_START } from "./support/clock";
import { setFontScale } from "./support/fontScale";
import { pickExercise } from "./support/library";
import { getButton, getTextbox } from "./support/locators";
import { test } from "./tour/fixture";

/** The smallest screen of each of the Player's layouts, and a common one with the largest text. */
const SCREENS = [
  ...[640, 700, 740, 820].map((height) => ({
    width: 360,
    height,
    fontScale: 1,
  })),
  { width: 390, height: 844, fontScale: 1.5 },
];

function findNameWithLongestSetup(language: string): string {
  const texts = JSON.parse(
    readFileSync(`src/catalog/data/text/${language}.json`, "utf8"),
  );
  return Object.values(texts).sort((a, b) => b.setup.length - a.setup.length)[0]
    .name;
}

function measureOverflow(page: Page) {
  return page
    .getByTestId("player")
    .getByTestId("screen-content")
    .evaluate(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
}

async function expectPlayerToFit(page: Page) {
  for (const { fontScale, ...viewport } of SCREENS) {
    await page.setViewportSize(viewport);
    await setFontScale(page, fontScale);
    await expect
      .poll(() => measureOverflow(page), `overflow at ${viewport.height}`)
      .toBe(0);
    for (const doneSet of await page.getByTestId("done-set").all())
      await expect(doneSet).toBeInViewport({ ratio: 0.99 });
  }
}

for (const language of LANGUAGES) {
  test.describe(`in ${language}`, () => {
    test.use({ language });

    // Reaches the last of four sets, with the catalog's longest setup text next.
    test.beforeEach(async ({ page, translate, clickButton }) => {
      await page.clock.setFixedTime(TEST_START);
      await openApp(page, { lang: language, units: "kg" });
      await clickButton("workouts:title");
      await clickButton("workouts:startEmpty");
      await clickButton("player:addExercise");
      await page.getByTestId("exercise-row").first().click();
      await clickButton("player:addSet");
      await clickButton("player:overview");
      await clickButton("player:addExercise");
      const name = findNameWithLongestSetup(language);
      await getTextbox(page, translate("exercise:search")).fill(name);
      await pickExercise(page, name);
      await page
        .getByTestId("exercise-row")
        .first()
        .waitFor({ state: "hidden" });
      await clickButton("close");
      await getTextbox(page, translate("weight")).fill("22.5");
      for (let index = 0; index < 3; index++) {
        await clickButton("player:completeSet");
        await page.getByTestId("skip-rest").click();
      }
      await getButton(page, translate("player:completeSet")).waitFor();
    });

    test("a set and a rest with a record fit without scrolling", async ({
      page,
      clickButton,
    }) => {
      await expectPlayerToFit(page);
      await clickButton("stepper.repMore");
      await clickButton("player:completeSet");
      await page.getByTestId("live-record").waitFor();
      await expectPlayerToFit(page);
    });
  });
}

import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import type { Language } from "../../src/catalog/types";
import { i18n } from "../../src/i18n";
import { pickExercise } from "./library";
import { getButton, getTextbox } from "./locators";

/** Goes from Home to an empty workout and adds `exerciseIds`, with three sets each. */
export async function startWorkoutWith(
  page: Page,
  exerciseIds: string[],
  language: Language = "en",
) {
  const translate = i18n.getFixedT(language, [
    "common",
    "exercise",
    "player",
    "workouts",
  ]);
  const texts = JSON.parse(
    readFileSync(`src/catalog/data/text/${language}.json`, "utf8"),
  );
  await getButton(page, translate("workouts:title")).click();
  await getButton(page, translate("workouts:startEmpty")).click();
  await getButton(page, translate("player:overview")).click();
  for (const id of exerciseIds) {
    await getButton(page, translate("player:addExercise")).last().click();
    const searchField = getTextbox(page, translate("exercise:search"));
    await searchField.fill(texts[id].name);
    await pickExercise(page, texts[id].name);
    await searchField.waitFor({ state: "hidden" });
  }
  await getButton(page, translate("close")).last().click();
  await page.getByTestId("overview").waitFor({ state: "hidden" });
}

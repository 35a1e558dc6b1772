import { expect, type Page } from "@playwright/test";
import { getButton } from "./locators";

/** Enrolls, starting and ending on Home. */
export async function startChallenge(page: Page) {
  await getButton(page, "6-Week Challenge").click();
  await getButton(page, "Start challenge").click();
  await expect(getButton(page, "Start day 1")).toBeVisible();
  await getButton(page, "Back").click();
}

/** Navigates from Home to the first set of the current challenge day. */
export async function startCurrentDay(page: Page) {
  await page.getByTestId("today-start").click();
  await getButton(page, "Start").click();
}

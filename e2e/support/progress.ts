import type { Page } from "@playwright/test";
import { getTab } from "./locators";
import { endWorkout, logSet, saveWorkout, startWorkout } from "./workout";

/** 6 October in the tests' time zone, Europe/Copenhagen, and still 5 October in UTC. */
export const CLOCK_START = new Date("2026-10-06T00:30:00+02:00");

/** From Home, logs a Floor Press set of 10 reps at each of `weights` and opens the Summary. */
export async function logFloorPress(page: Page, weights: number[]) {
  await startWorkout(page);
  for (const weight of weights) await logSet(page, { reps: 10, weight });
  await endWorkout(page);
}

export async function saveFloorPress(page: Page, weights: number[]) {
  await logFloorPress(page, weights);
  await saveWorkout(page);
}

export async function openLatestWorkout(page: Page) {
  await getTab(page, "Journal").click();
  await page.getByTestId("journal-row").first().click();
}

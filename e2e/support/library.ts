import type { Page } from "@playwright/test";
import { getButton, getTab, getTextbox } from "./locators";

/** Taps an exercise in the list that is showing. */
export function pickExercise(page: Page, name: string) {
  return page
    .getByRole("button")
    .and(page.getByTestId("exercise-row"))
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
}

export async function findExercise(page: Page, name: string) {
  await getTextbox(page, "Search exercises").fill(name);
  await pickExercise(page, name);
}

export async function openExercise(page: Page, name: string) {
  await getTab(page, "Exercises").click();
  await findExercise(page, name);
}

export async function openMyWorkouts(page: Page) {
  await getTab(page, "Home").click();
  await getButton(page, "My workouts").click();
}

/** From My workouts to an editor that is filled in but not saved. */
export async function draftWorkout(
  page: Page,
  name: string,
  exercises: string[],
) {
  await getButton(page, "New workout").click();
  await getTextbox(page, "Name").fill(name);
  for (const exercise of exercises) {
    await getButton(page, "Add exercise").click();
    await findExercise(page, exercise);
  }
}

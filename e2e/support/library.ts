import type { Page } from "@playwright/test";
import { button } from "./workout";

/** Taps an exercise in the list that is showing. */
export function pickExercise(page: Page, name: string) {
  return page
    .getByRole("button")
    .and(page.getByTestId("exercise-row"))
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
}

async function findExercise(page: Page, name: string) {
  await page.getByRole("textbox", { name: "Search exercises" }).fill(name);
  await pickExercise(page, name);
}

export async function openExercise(page: Page, name: string) {
  await page.getByRole("tab", { name: "Exercises" }).click();
  await findExercise(page, name);
}

export function nameField(page: Page) {
  return page.getByRole("textbox", { name: "Name" });
}

export async function openMyWorkouts(page: Page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, "My workouts").click();
}

/** From My workouts to an editor that is filled in but not saved. */
export async function draftWorkout(
  page: Page,
  name: string,
  exercises: string[],
) {
  await button(page, "New workout").click();
  await nameField(page).fill(name);
  for (const exercise of exercises) {
    await button(page, "Add exercise").click();
    await findExercise(page, exercise);
  }
}

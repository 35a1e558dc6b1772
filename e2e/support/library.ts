import type { Page } from "@playwright/test";

/** Finds an exercise in the library and opens it. */
export async function openExercise(page: Page, name: string) {
  await page.getByRole("tab", { name: "Exercises" }).click();
  await page.getByRole("textbox", { name: "Search exercises" }).fill(name);
  await pickExercise(page, name);
}

export function pickExercise(page: Page, name: string) {
  return page
    .getByTestId("exercise-row")
    .filter({ visible: true, has: page.getByText(name, { exact: true }) })
    .click();
}

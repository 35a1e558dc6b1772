import { expect, type Page } from "@playwright/test";
import { getButton, getTextbox } from "./locators";

/** From Home to the Preview of the first chest workout, which opens with Floor Press 3 × 10. */
export async function openPreview(page: Page) {
  await getButton(page, "Muscle Group Workouts").click();
  await page.getByTestId("workout-card").first().click();
}

export async function startWorkout(page: Page) {
  await openPreview(page);
  await getButton(page, "Start").click();
  await expect(getButton(page, "Complete Set")).toBeVisible();
}

/** Logs a set that is not the workout's last, and stays in the rest after it. */
export async function completeSet(
  page: Page,
  { reps, weight }: { reps?: number; weight?: number } = {},
) {
  if (reps !== undefined) await getTextbox(page, "Reps").fill(String(reps));
  if (weight !== undefined)
    await getTextbox(page, "Weight").fill(String(weight));
  await getButton(page, "Complete Set").click();
  await expect(page.getByTestId("skip-rest")).toBeVisible();
}

export async function skipRest(page: Page) {
  await page.getByTestId("skip-rest").click();
  await expect(getButton(page, "Complete Set")).toBeVisible();
}

export async function logSet(
  page: Page,
  values?: { reps?: number; weight?: number },
) {
  await completeSet(page, values);
  await skipRest(page);
}

/** Ends the workout early, which leads to its Summary. */
export async function endWorkout(page: Page) {
  await getButton(page, "End").click();
  await page.getByTestId("confirm").click();
  await expect(getButton(page, "Save")).toBeVisible();
}

/** Does every remaining set as suggested, up to the Summary. */
export async function playToSummary(page: Page) {
  const [rest, save] = [page.getByTestId("skip-rest"), getButton(page, "Save")];
  for (;;) {
    await getButton(page, "Complete Set").click();
    await rest.or(save).waitFor();
    if (await save.isVisible()) return;
    await rest.click();
  }
}

export async function saveWorkout(page: Page) {
  await getButton(page, "Save").click();
  await expect(getButton(page, "Save")).toBeHidden();
}

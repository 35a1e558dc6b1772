import type { Page } from "@playwright/test";
import { expect, openApp, restartApp, test } from "./support";
import { draftWorkout, openMyWorkouts, pickExercise } from "./support/library";
import { getButton, getRadio, getTab, getTextbox } from "./support/locators";
import { openPreview } from "./support/workout";

/** A draggable list places its items by offset, so their order is read from the screen. */
function expectOrder(page: Page, testId: string, texts: string[]) {
  const readTextsFromTop = () =>
    page
      .getByTestId(testId)
      .evaluateAll((cards) =>
        cards
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map((card) => card.textContent),
      );
  return expect
    .poll(readTextsFromTop)
    .toEqual(texts.map((text) => expect.stringContaining(text)));
}

async function dragFirstBelowSecond(
  page: Page,
  testId: string,
  texts: string[],
) {
  const handles = page.getByTestId("drag-handle").filter({ visible: true });
  const getHandleBounds = (index: number) =>
    handles
      .nth(index)
      .evaluate((handle) => handle.getBoundingClientRect().toJSON());

  // The list ignores a press until it has measured its items. An active item is scaled up.
  await expect(async () => {
    await handles.first().hover();
    await page.mouse.up();
    await page.mouse.down();
    const { width } = await getHandleBounds(1);
    await expect
      .poll(async () => (await getHandleBounds(0)).width, { timeout: 5000 })
      .toBeGreaterThan(width);
  }).toPass();
  const { x, y } = await getHandleBounds(1);
  await page.mouse.move(x + 20, y + 30, { steps: 20 });
  await expectOrder(page, testId, texts);
  await page.mouse.up();
}

async function saveTemplate(page: Page) {
  await getButton(page, "Save").click();
  await expect(getTextbox(page, "Name")).toBeHidden();
}

async function chooseMenuAction(page: Page, workout: string, action: string) {
  await getButton(page, `Options for ${workout}`).click();
  await getButton(page, action).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { model: "manual_b", units: "lb", lang: "en" });
  await openMyWorkouts(page);
});

test("a custom workout keeps its targets and weight, and plays with them", async ({
  page,
}) => {
  await draftWorkout(page, "Monday", ["Bench Press", "Chest Fly"]);
  await expect(getRadio(page, "Chest")).toBeChecked();
  await page.getByTestId("template-item").first().click();
  await getTextbox(page, "Sets").fill("99");
  await getTextbox(page, "Reps").fill("0");
  await page.getByRole("switch", { name: "Let the trainer suggest" }).click();
  await getTextbox(page, "Weight").fill("43");
  await getButton(page, "Done").click();
  await expect(page.getByTestId("template-item")).toContainText([
    "10 × 1 · 45 lb",
    "3 × 10 · Suggested weight",
  ]);
  await saveTemplate(page);

  await restartApp(page);
  await openMyWorkouts(page);
  await page.getByTestId("own-workout").click();
  await getButton(page, "Start").click();
  await expect(getTextbox(page, "Reps")).toHaveValue("1");
  await expect(getTextbox(page, "Weight")).toHaveValue("45");
});

test("a workout needs a name and an exercise", async ({ page }) => {
  await draftWorkout(page, "  ", []);
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Enter a name.",
    "Add at least one exercise.",
  ]);
});

test("exercises are dragged, moved, swapped and removed", async ({ page }) => {
  await draftWorkout(page, "Mixed", ["Shrug", "Squat", "Hammer Curl"]);
  await dragFirstBelowSecond(page, "template-item", [
    "Squat",
    "Shrug",
    "Hammer Curl",
  ]);
  await page.getByRole("button", { name: "Hammer Curl" }).click();
  await getButton(page, "Move up").click();
  await expect(page.getByText("Position 2 of 3")).toBeVisible();
  await getButton(page, "Swap exercise").click();
  await pickExercise(page, "Biceps Curl");
  await getButton(page, "Done").click();
  await saveTemplate(page);

  await chooseMenuAction(page, "Mixed", "Edit");
  await expectOrder(page, "template-item", ["Squat", "Biceps Curl", "Shrug"]);
  await page.getByRole("button", { name: "Squat" }).click();
  await getButton(page, "Remove").click();
  await saveTemplate(page);
  await expectOrder(page, "own-workout", ["2 exercises"]);
});

test("leaving asks only if something changed", async ({ page }) => {
  await draftWorkout(page, "Monday", ["Shrug"]);
  await saveTemplate(page);
  await chooseMenuAction(page, "Monday", "Edit");
  await getButton(page, "Back").click();

  await chooseMenuAction(page, "Monday", "Edit");
  await getTextbox(page, "Name").fill("Tuesday");
  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await expect(getTextbox(page, "Name")).toHaveValue("Tuesday");
  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await expect(getButton(page, "Options for Monday")).toBeVisible();
});

test("workouts are copied, reordered and deleted", async ({ page }) => {
  await draftWorkout(page, "First", ["Hammer Curl"]);
  await saveTemplate(page);
  for (const name of ["Second", "Third"]) {
    await chooseMenuAction(page, "First", "Duplicate");
    await expect(getTextbox(page, "Name")).toHaveValue("First (copy)");
    await expect(page.getByTestId("template-item")).toHaveCount(1);
    await getTextbox(page, "Name").fill(name);
    await saveTemplate(page);
  }

  await getButton(page, "Reorder").click();
  await dragFirstBelowSecond(page, "reorder-row", ["Second", "First", "Third"]);
  await getButton(page, "Back").click();
  await chooseMenuAction(page, "First", "Move down");
  await expect(page.getByText("Position 3 of 3")).toBeVisible();
  await restartApp(page);
  await openMyWorkouts(page);
  await expectOrder(page, "own-workout", ["Second", "Third", "First"]);

  await chooseMenuAction(page, "Third", "Delete workout");
  await page.getByTestId("confirm").click();
  await expectOrder(page, "own-workout", ["Second", "First"]);
});

test("a changed Preview is saved as a custom workout", async ({ page }) => {
  await getButton(page, "Back").click();
  await getTab(page, "Home").click();
  await openPreview(page);
  await getButton(page, "Swap Floor Press").click();
  await pickExercise(page, "Bench Press");
  await getButton(page, "Save to My workouts").click();
  await getTextbox(page, "Name").fill("On the bench");
  await saveTemplate(page);

  await restartApp(page);
  await openMyWorkouts(page);
  await chooseMenuAction(page, "On the bench", "Edit");
  await expect(page.getByTestId("template-item").first()).toContainText(
    "Bench Press",
  );
});

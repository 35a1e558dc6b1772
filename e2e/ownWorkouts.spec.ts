import type { Page } from "@playwright/test";
import { expect, openApp, restartApp, test } from "./support";
import {
  draftWorkout,
  nameField,
  openMyWorkouts,
  pickExercise,
} from "./support/library";
import { button, field, openPreview } from "./support/workout";

/** A draggable list places its items by offset, so their order is read from the screen. */
function expectOrder(page: Page, testId: string, texts: string[]) {
  const fromTop = () =>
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
    .poll(fromTop)
    .toEqual(texts.map((text) => expect.stringContaining(text)));
}

async function dragFirstBelowSecond(
  page: Page,
  testId: string,
  texts: string[],
) {
  const handles = page.getByTestId("drag-handle").filter({ visible: true });
  await handles.first().hover();
  const { x, y } = await handles
    .nth(1)
    .evaluate((handle) => handle.getBoundingClientRect().toJSON());
  await page.mouse.down();
  // A handle takes hold only after a short press.
  await page.waitForTimeout(500);
  await page.mouse.move(x + 20, y + 30, { steps: 20 });
  await expectOrder(page, testId, texts);
  await page.mouse.up();
}

async function save(page: Page) {
  await button(page, "Save").click();
  await expect(nameField(page)).toBeHidden();
}

async function choose(page: Page, workout: string, action: string) {
  await button(page, `Options for ${workout}`).click();
  await button(page, action).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { model: "manual_b", units: "lb", lang: "en" });
  await openMyWorkouts(page);
});

test("an own workout keeps its targets and weight, and plays with them", async ({
  page,
}) => {
  await draftWorkout(page, "Monday", ["Bench Press", "Chest Fly"]);
  await expect(page.getByRole("radio", { name: "Chest" })).toBeChecked();
  await page.getByTestId("template-item").first().click();
  await page.getByRole("textbox", { name: "Sets" }).fill("99");
  await field(page, "Reps").fill("0");
  await page.getByRole("switch", { name: "Let the trainer suggest" }).click();
  await field(page, "Weight").fill("43");
  await button(page, "Done").click();
  await expect(page.getByTestId("template-item")).toContainText([
    "10 × 1 · 45 lb",
    "3 × 10 · Suggested weight",
  ]);
  await save(page);

  await restartApp(page);
  await openMyWorkouts(page);
  await page.getByTestId("own-workout").click();
  await button(page, "Start").click();
  await expect(field(page, "Reps")).toHaveValue("1");
  await expect(field(page, "Weight")).toHaveValue("45");
});

test("a workout needs a name and an exercise", async ({ page }) => {
  await draftWorkout(page, "  ", []);
  await button(page, "Save").click();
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
  await button(page, "Move up").click();
  await expect(page.getByText("Position 2 of 3")).toBeVisible();
  await button(page, "Swap exercise").click();
  await pickExercise(page, "Biceps Curl");
  await button(page, "Done").click();
  await save(page);

  await choose(page, "Mixed", "Edit");
  await expectOrder(page, "template-item", ["Squat", "Biceps Curl", "Shrug"]);
  await page.getByRole("button", { name: "Squat" }).click();
  await button(page, "Remove").click();
  await save(page);
  await expectOrder(page, "own-workout", ["2 exercises"]);
});

test("leaving asks only if something changed", async ({ page }) => {
  await draftWorkout(page, "Monday", ["Shrug"]);
  await save(page);
  await choose(page, "Monday", "Edit");
  await button(page, "Back").click();

  await choose(page, "Monday", "Edit");
  await nameField(page).fill("Tuesday");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(nameField(page)).toHaveValue("Tuesday");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(button(page, "Options for Monday")).toBeVisible();
});

test("workouts are copied, reordered and deleted", async ({ page }) => {
  await button(page, "Start from a copy").click();
  await page.getByRole("button", { name: "Chest Express" }).click();
  await expect(nameField(page)).toHaveValue("Chest Express (copy)");
  await nameField(page).fill("First");
  await save(page);
  for (const name of ["Second", "Third"]) {
    await choose(page, "First", "Duplicate");
    await expect(page.getByTestId("template-item")).toHaveCount(3);
    await nameField(page).fill(name);
    await save(page);
  }

  await dragFirstBelowSecond(page, "own-workout", ["Second", "First", "Third"]);
  await choose(page, "First", "Move down");
  await expect(page.getByText("Position 3 of 3")).toBeVisible();
  await restartApp(page);
  await openMyWorkouts(page);
  await expectOrder(page, "own-workout", ["Second", "Third", "First"]);

  await choose(page, "Third", "Delete workout");
  await page.getByTestId("confirm").click();
  await expectOrder(page, "own-workout", ["Second", "First"]);
});

test("a changed Preview is saved as an own workout", async ({ page }) => {
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Home" }).click();
  await openPreview(page);
  await button(page, "Swap Floor Press").click();
  await pickExercise(page, "Bench Press");
  await page.getByRole("button", { name: /^Save as/ }).click();
  await nameField(page).fill("On the bench");
  await save(page);

  await restartApp(page);
  await openMyWorkouts(page);
  await choose(page, "On the bench", "Edit");
  await expect(page.getByTestId("template-item").first()).toContainText(
    "Bench Press",
  );
});

import { expect, openApp, restartApp, test } from "./support";
import { dragElement } from "./support/gestures";
import {
  getButton,
  getHeading,
  getRadio,
  getTab,
  getTextbox,
} from "./support/locators";
import { failNextWrite } from "./support/storage";

test.beforeEach(async ({ page }) => {
  await openApp(page, { model: "manual_b", units: "lb", lang: "en" });
  await getTab(page, "Settings").click();
});

async function selectOption(page, row, option) {
  await getButton(page, row).click();
  await getRadio(page, option).click();
}

test("changes show at once and survive a restart", async ({ page }) => {
  await getButton(page, /^Body weight/).click();
  await getButton(page, "Log weight").click();
  await getTextbox(page, "Body weight (lb)").fill("180");
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();
  await selectOption(page, /^Units/, "Kilograms (kg)");
  await selectOption(page, /^Dumbbell model/, /Selector 52/);
  await selectOption(page, /^Experience/, /Advanced/);
  await selectOption(page, /^My equipment/, "None");
  await getButton(page, "Done").click();
  await selectOption(page, /^Language/, "Deutsch");
  await expect(getHeading(page, "Einstellungen")).toBeVisible();

  await restartApp(page);
  await getTab(page, "Einstellungen").click();
  for (const row of [
    "Körpergewicht 81,6 kg",
    "Hantelmodell Selector 52",
    "Erfahrung Fortgeschritten",
  ]) {
    await expect(getButton(page, row)).toBeVisible();
  }
  await expect(getButton(page, /^Meine Ausrüstung/)).toContainText("Ohne Bank");

  await selectOption(page, /^Sprache/, /Systemsprache/);
  await expect(getHeading(page, "Settings")).toBeVisible();
});

test("the rest default runs from 15 to 300 seconds", async ({ page }) => {
  await getButton(page, "Rest default 1:00").click();
  await getButton(page, "15 seconds less").click({ clickCount: 3 });
  await expect(page.getByRole("dialog")).toContainText("0:15");
  await expect(getButton(page, "15 seconds less")).toBeDisabled();
  // The drag ends above the disabled button, which would swallow the mouseup event.
  await dragElement(page, page.getByRole("slider"), 160, -40);
  await expect(getButton(page, "15 seconds more")).toBeDisabled();
  await getButton(page, "Done").click();
  await expect(getButton(page, "Rest default 5:00")).toBeVisible();
});

test("a failed save is shown, and the setting stays as it was", async ({
  page,
}) => {
  await failNextWrite(page);
  await selectOption(page, /^Units/, "Kilograms (kg)");
  await expect(page.getByRole("alert")).toContainText("couldn’t be saved");
  await expect(getButton(page, "Units Pounds (lb)")).toBeVisible();
});

test("a sheet closes by a drag, a tap outside or Escape", async ({ page }) => {
  const sheet = page.getByRole("dialog");
  for (const dismiss of [
    () => dragElement(page, getHeading(sheet, "Language"), 0, 260),
    () => page.mouse.click(100, 40),
    () => page.keyboard.press("Escape"),
  ]) {
    await getButton(page, /^Language/).click();
    await dragElement(page, getHeading(sheet, "Language"), 0, 30);
    await expect(sheet).toBeVisible();
    await dismiss();
    await expect(sheet).toBeHidden();
  }
});

test.describe("the dial editor", () => {
  test.beforeEach(({ page }) => getButton(page, "Dial steps Standard").click());

  test("keeps edited steps for their units, until they are reset", async ({
    page,
  }) => {
    await getButton(page, "Remove 90 lb").click();
    await getTextbox(page, "New step (lb)").fill("12,5");
    await getButton(page, "Add").click();
    await getButton(page, "Save").click();
    await expect(getButton(page, "Dial steps Your own")).toBeVisible();

    await restartApp(page);
    await getTab(page, "Settings").click();
    await selectOption(page, /^Units/, "Kilograms (kg)");
    await expect(getButton(page, "Dial steps Standard")).toBeVisible();
    await selectOption(page, /^Units/, "Pounds (lb)");
    await getButton(page, "Dial steps Your own").click();
    await expect(getButton(page, "Remove 12.5 lb")).toBeVisible();
    await expect(getButton(page, "Remove 90 lb")).toBeHidden();

    await getButton(page, "Reset").click();
    await getButton(page, "Save").click();
    await expect(getButton(page, "Dial steps Standard")).toBeVisible();
  });

  test("names what is wrong with a step or a dial", async ({ page }) => {
    await getButton(page, "Clear all").click();
    for (const [typed, message] of [
      ["heavy", "Enter a weight, such as 7 or 12.5."],
      ["500", "Enter a weight from 1 to 220 lb."],
      ["20", "A dial needs at least 2 steps."],
    ]) {
      await getTextbox(page, "New step (lb)").fill(typed);
      await getButton(page, "Save").click();
      await expect(page.getByRole("alert")).toHaveText(message);
    }
  });

  test("keeps the edits after a failed save", async ({ page }) => {
    await getButton(page, "Remove 90 lb").click();
    await failNextWrite(page);
    await getButton(page, "Save").click();
    await expect(page.getByRole("alert")).toContainText("couldn’t be saved");
    await expect(getHeading(page, "16 steps")).toBeVisible();
  });

  test("asks before it discards edits", async ({ page }) => {
    await getButton(page, "Remove 90 lb").click();
    await getButton(page, "Close").click();
    await getButton(page, "Keep editing").click();
    await expect(getHeading(page, "16 steps")).toBeVisible();
    await getButton(page, "Close").click();
    await page.getByTestId("confirm").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(getButton(page, "Dial steps Standard")).toBeVisible();
  });
});

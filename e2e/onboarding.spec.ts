import { expect, openApp, restartApp, test } from "./support";
import { expectAnnouncement } from "./support/accessibility";
import {
  getButton,
  getHeading,
  getRadio,
  getTab,
  getTextbox,
  getSwitch,
} from "./support/locators";
import { failNextWrite } from "./support/storage";

const STEPS = ["units", "model", "equipment", "health", "you"];

async function openStep(page, step) {
  await openApp(page);
  await getButton(page, "Get started").click();
  await advanceSteps(page, STEPS.indexOf(step));
}

async function advanceSteps(page, stepCount = 1) {
  for (let index = 0; index < stepCount; index++)
    await getButton(page, "Continue").click();
}

test("every answer is saved, and survives a restart", async ({ page }) => {
  await openStep(page, "units");
  await expect(getRadio(page, "Pounds (lb)")).toBeChecked();
  await getRadio(page, "Kilograms (kg)").click();
  await advanceSteps(page);
  await getRadio(page, /Selector 90/).click();
  await advanceSteps(page);
  await getRadio(page, "One dumbbell").click();
  await getRadio(page, "None").click();
  await getRadio(page, "20").click();
  await advanceSteps(page);
  await getSwitch(page, "Health sync").click();
  await expect(getSwitch(page, "Health sync")).toBeChecked();
  await advanceSteps(page);
  await getTextbox(page, "Body weight (kg)").fill("72,5");
  await getRadio(page, "Advanced").click();
  await getButton(page, "Finish").click();
  await expect(getTab(page, "Home")).toHaveAttribute("aria-selected", "true");

  await restartApp(page);
  await getTab(page, "Settings").click();
  for (const row of [
    "Units Kilograms (kg)",
    "Language Follow the device",
    "Dumbbell model Selector 90",
    "My equipment One dumbbell · No bench · 20 min",
    "Body weight 72.5 kg",
    "Experience Advanced",
  ]) {
    await expect(getButton(page, row)).toBeVisible();
  }
  await expect(getSwitch(page, /Health sync/)).toBeChecked();
});

test("each model's card states its steps in the chosen units", async ({
  page,
}) => {
  await openStep(page, "model");
  await expect(getRadio(page, /Selector 52/)).toContainText(
    "5–25 lb in 2.5 lb steps; 30–50 lb in 5 lb steps; 52.5 lb",
  );
  await expect(getRadio(page, /Selector 90/)).toContainText(
    "10–90 lb in 5 lb steps",
  );
  await getButton(page, "Back").click();
  await getRadio(page, "Kilograms (kg)").click();
  await advanceSteps(page);
  await expect(getRadio(page, /Connected 60/)).toContainText(
    "2.5–27.5 kg in 2.5 kg steps",
  );
});

test("a dial that differs is entered on the model step", async ({ page }) => {
  await openStep(page, "model");
  await getButton(page, "My dial differs").click();
  await getButton(page, "Clear all").click();
  await getTextbox(page, "New step (lb)").fill("4 8 12 16 25");
  await getButton(page, "Save").click();
  await expect(getRadio(page, /Selector 52/)).toContainText(
    "4–16 lb in 4 lb steps; 25 lb",
  );
  await advanceSteps(page, 3);
  await getButton(page, "Skip").click();
  await getTab(page, "Settings").click();
  await expect(getButton(page, "Dial steps Your own")).toBeVisible();
});

test("a 24 kg edition is chosen by its numbers", async ({ page }) => {
  await openStep(page, "units");
  await getRadio(page, "Kilograms (kg)").click();
  await advanceSteps(page);
  await expect(getRadio(page, /even steps/)).toBeChecked();
  await getRadio(page, /with halves/).click();
  await expect(getRadio(page, /Selector 52/)).toContainText(
    "20.5 · 22.5 · 24 kg",
  );
});

test("dials of one kind and top weight are told apart by their steps", async ({
  page,
}) => {
  await openStep(page, "model");
  await getRadio(page, /Another dumbbell/).click();
  await getRadio(page, /^Block with a pin, 50\slb · 19 steps/).click();
  await expect(getRadio(page, /Another dumbbell/)).toContainText(
    "5–50 lb in 2.5 lb steps",
  );
});

test("another dumbbell is built from a range and an add-on", async ({
  page,
}) => {
  await openStep(page, "model");
  await getRadio(page, /Another dumbbell/).click();
  await getButton(page, /^Build from a range/).click();
  await getTextbox(page, "From (lb)").fill("5");
  await getTextbox(page, "To (lb)").fill("15");
  await getTextbox(page, "By (lb)").fill("5");
  await getTextbox(page, "Add-on weight (lb)").fill("2.5");
  await getButton(page, "Use these steps").click();
  await expect(getRadio(page, /Another dumbbell/)).toContainText(
    "5–17.5 lb in 2.5 lb steps",
  );
});

test("a refused health permission leaves the switch off, with no dialog", async ({
  page,
}) => {
  await openStep(page, "health");
  await page.evaluate(() => window.standIns.health.setAnswer("deny"));
  await getSwitch(page, "Health sync").click();
  await expect(page.getByText("Access wasn’t granted")).toBeVisible();
  await expect(getSwitch(page, "Health sync")).not.toBeChecked();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a health permission denied in onboarding disables the switch in Settings", async ({
  page,
}) => {
  await openStep(page, "health");
  await page.evaluate(() => window.standIns.health.setAnswer("deny"));
  await getSwitch(page, "Health sync").click();
  await page.getByText("Access wasn’t granted").waitFor();
  await getButton(page, "Continue").click();
  await getButton(page, "Skip").click();
  await getTab(page, "Settings").click();
  await expect(getSwitch(page, "Health sync")).toBeDisabled();
});

test("an impossible body weight is refused, and the step can still be skipped", async ({
  page,
}) => {
  await openStep(page, "you");
  await getTextbox(page, "Body weight (lb)").fill("1800");
  await getButton(page, "Finish").click();
  await expect(page.getByRole("alert")).toHaveText(
    "Enter a weight from 55 to 660 lb.",
  );
  await getButton(page, "Skip").click();
  await getTab(page, "Settings").click();
  await expect(getButton(page, "Body weight Not set")).toBeVisible();
});

test("a field's error is announced to the screen reader", async ({ page }) => {
  await openStep(page, "you");
  await getTextbox(page, "Body weight (lb)").fill("1800");
  await getButton(page, "Finish").click();
  await expectAnnouncement(page, "Enter a weight from 55 to 660");
});

test("a body weight keeps its meaning when the user goes back to change units", async ({
  page,
}) => {
  await openStep(page, "you");
  await getTextbox(page, "Body weight (lb)").fill("180");
  for (let step = 0; step < 4; step++) await getButton(page, "Back").click();
  await getRadio(page, "Kilograms (kg)").click();
  await advanceSteps(page, 4);
  await expect(getTextbox(page, "Body weight (kg)")).toHaveValue("81.6");
});

test("a failed save says so, and keeps the answers for another try", async ({
  page,
}) => {
  await openStep(page, "you");
  await getTextbox(page, "Body weight (lb)").fill("180");
  await failNextWrite(page);
  await getButton(page, "Finish").click();
  await expect(page.getByRole("alert")).toContainText("couldn’t be saved");
  await getButton(page, "Finish").click();
  await getTab(page, "Settings").click();
  await expect(getButton(page, "Body weight 180 lb")).toBeVisible();
});

test.describe("on a German phone", () => {
  test.use({ locale: "de-DE" });

  test("it starts in German and kilograms, and another language applies at once", async ({
    page,
  }) => {
    await openApp(page);
    await expect(page.locator("html")).toHaveAttribute("lang", "de");
    await getButton(page, "Sprache Systemsprache").click();
    await getRadio(page, "Français").click();
    await expect(page.locator("html")).toHaveAttribute("lang", "fr");
    await getButton(page, "Commencer").click();
    await expect(getHeading(page, /Livres ou kilogrammes/)).toBeVisible();
    await expect(getRadio(page, "Kilogrammes (kg)")).toBeChecked();
  });
});

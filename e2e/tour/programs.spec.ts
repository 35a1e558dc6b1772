import { openApp } from "../support";
import { test } from "./fixture";

test.beforeEach(async ({ page, language }) => {
  await openApp(page, { lang: language });
  await page.getByTestId("open-programs").click();
});

test("choosing a program", async ({ page, clickButton, inspectScreen }) => {
  const cards = page.getByTestId("program-card");
  await inspectScreen("programs", cards);
  await cards.first().click();
  await clickButton("programs:start_challenge");
  await clickButton("back");
  await cards.last().click();
  await inspectScreen("program-intro", "programs:start");
  await clickButton("programs:start");
  await inspectScreen("program", "programs:leave");
  await clickButton("back");
  await inspectScreen("programs-started", "programList:started");
});

test("making a rotation", async ({ page, clickButton, inspectScreen }) => {
  await clickButton("programList:newRotation");
  await clickButton("programList:addWorkouts");
  for (const index of [0, 4, 2])
    await page.getByRole("checkbox").nth(index).click();
  await inspectScreen("rotation-workouts", page.getByRole("checkbox"));
  await clickButton("done");
  await inspectScreen("rotation-editor", page.getByTestId("rotation-row"));
  await clickButton("save");
  await clickButton("programs:start_rotation");
  await inspectScreen("rotation", "programs:leave_rotation");
});

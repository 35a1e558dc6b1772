import { openApp } from "../support";
import { pickExercise } from "../support/library";
import { getTextbox } from "../support/locators";
import { test } from "./fixture";

test("an exercise created in the picker", async ({
  page,
  language,
  translate,
  clickButton,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await clickButton("home:myWorkouts");
  await clickButton("ownWorkouts:empty.action");
  await clickButton("ownWorkouts:addExercise");
  await getTextbox(page, translate("exercise:search")).fill("Farmer Walk");
  await inspectScreen("exercise-picker-no-match", "exercise:noMatch.title");
  await clickButton("library:createOwn");
  // react-native-web removes the role of a covered modal but not its aria-modal, which axe rejects.
  await page
    .locator("[aria-modal]:not([role])", {
      has: page.getByTestId("exercise-picker"),
    })
    .evaluate((modal) => modal.setAttribute("role", "dialog"));
  await inspectScreen("new-exercise", page.getByTestId("new-exercise"));
  await clickButton("save");
  await inspectScreen("new-exercise-error", "library:editor.groupMissing");
});

test("an archived exercise", async ({
  page,
  language,
  translate,
  clickButton,
  openTab,
  saveAfterOneSet,
  inspectScreen,
}) => {
  const searchField = getTextbox(page, translate("exercise:search"));
  await openApp(page, { lang: language });
  await clickButton("workouts:title");
  await clickButton("workouts:startEmpty");
  await clickButton("player:addExercise");
  await searchField.fill("Farmer Walk");
  await clickButton("library:createOwn");
  await page.getByTestId("new-exercise").getByRole("radio").last().click();
  await clickButton("save");
  await saveAfterOneSet();

  await openTab("Exercises");
  await searchField.fill("Farmer Walk");
  await pickExercise(page, "Farmer Walk");
  await clickButton("library:remove.action");
  await inspectScreen("exercise-archive", "library:remove.archiveMessage");
  await page.getByTestId("confirm").click();
  await clickButton("library:archived.title");
  await pickExercise(page, "Farmer Walk");
  await inspectScreen("exercise-archived", "library:archived.notice");
});

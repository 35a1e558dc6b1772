import { openApp } from "../support";
import { pickExercise } from "../support/library";
import { getRadio, getTextbox } from "../support/locators";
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
  await clickButton("customWorkouts:empty.action");
  await clickButton("customWorkouts:addExercise");
  await getTextbox(page, translate("exercise:search")).fill("Sled Push");
  await inspectScreen("exercise-picker-no-match", "exercise:noMatch.title");
  await clickButton("library:createCustom");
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
  await searchField.fill("Sled Push");
  await clickButton("library:createCustom");
  await getRadio(page, translate("muscleGroup.full_body")).click();
  await clickButton("save");
  await saveAfterOneSet();

  await openTab("Exercises");
  await searchField.fill("Sled Push");
  await pickExercise(page, "Sled Push");
  await clickButton("library:remove.action");
  await inspectScreen("exercise-archive", "library:remove.archiveMessage");
  await page.getByTestId("confirm").click();
  await clickButton("library:archived.title");
  await pickExercise(page, "Sled Push");
  await inspectScreen("exercise-archived", "library:archived.notice");
});

import { openApp } from "../support";
import { forgetPairAnswer, ROUTINES_CSV } from "../support/importedRoutines";
import { pickExercise } from "../support/library";
import { getTextbox } from "../support/locators";
import { test } from "./fixture";

test.beforeEach(async ({ page, language, translate, openTab, clickButton }) => {
  await openApp(page, { lang: language, units: "kg" });
  await openTab("Settings");
  await clickButton("yourData:importWorkouts");
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton("yourData:chooseFile");
  const file = {
    name: "hevy.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(ROUTINES_CSV),
  };
  await (await fileChooser).setFiles(file);
  await page.getByTestId("pair-question").getByRole("radio").first().click();
  await clickButton("importing:preview.action", { count: 30 });
  await page.getByText(translate("routines:open")).waitFor();
});

test("found routines", async ({ page, clickButton, inspectScreen }) => {
  await inspectScreen("import-done-routines", "importing:done.title");
  await forgetPairAnswer(page);
  await clickButton("customWorkouts:title");
  await inspectScreen(
    "my-workouts-routines",
    page.getByTestId("found-routines"),
  );
  await page.getByTestId("found-routines").click();
  await inspectScreen("routines", page.getByTestId("routine-item"));
  await page.getByTestId("save-routines").click();
  await inspectScreen(
    "preview-pair-sum",
    page.getByTestId("pair-sum-question"),
  );
  await clickButton("start");
  // The question waits for the second exercise.
  for (let setIndex = 0; setIndex < 3; setIndex++) {
    await clickButton("player:completeSet");
    if (setIndex < 2) await page.getByTestId("skip-rest").click();
  }
  await inspectScreen("player-pair-sum", page.getByTestId("pair-sum-examples"));
});

test("halve and merge", async ({
  page,
  translate,
  openTab,
  clickButton,
  inspectScreen,
}) => {
  async function chooseExercise(name: string) {
    await getTextbox(page, translate("exercise:search")).fill(name);
    await pickExercise(page, name);
  }

  await clickButton("back");
  await openTab("Exercises");
  await chooseExercise("Garage DB raise");
  await clickButton("repairs:halve.action");
  await inspectScreen("halve", page.getByTestId("confirm-halve"));
  await clickButton("close");
  await clickButton("repairs:merge.action");
  await inspectScreen("merge-picker", page.getByTestId("merge-picker"));
  await chooseExercise("Seated Row (Cable)");
  await inspectScreen("merge", page.getByText("6 → 12"));
});

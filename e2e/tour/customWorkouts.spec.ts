import { TOAST_MS } from "../../src/hooks/useToast";
import { openApp } from "../support";
import { TEST_START } from "../support/clock";
import { getRadio, getTextbox } from "../support/locators";
import { test } from "./fixture";

// A toast covers the screen's title until it expires.
test.use({ expiresToasts: true });

test("a workout with a superset and a pyramid", async ({
  page,
  language,
  translate,
  clickButton,
  inspectScreen,
}) => {
  const clickSwitch = (key: string) =>
    page.getByRole("switch", { name: translate(key) }).click();
  await page.clock.install({ time: TEST_START });
  await openApp(page, { lang: language, units: "lb" });
  await clickButton("home:myWorkouts");
  await clickButton("customWorkouts:empty.action");
  await page.getByRole("textbox").fill("Push A");
  await clickButton("customWorkouts:addExercise");
  for (const index of [0, 1, 2]) {
    const row = page.getByTestId("selectable-exercise").nth(index);
    await row.getByRole("checkbox").click();
  }
  await inspectScreen("exercise-picker-selection", "workouts:picker.hint");
  await clickButton("workouts:picker.add", { count: 3 });

  await page.getByTestId("template-item").nth(1).click();
  await inspectScreen("workout-editor-simple", "customWorkouts:editSets");
  await clickSwitch("customWorkouts:superset.pair");
  await clickSwitch("customWorkouts:rest.label");
  await inspectScreen("workout-editor-rest", "customWorkouts:rest.perRound");
  await clickButton("done");
  await page.getByTestId("template-item").first().click();
  await clickSwitch("customWorkouts:letTrainer");
  await getTextbox(page, translate("weight")).fill("30");
  await clickButton("customWorkouts:editSets");
  await clickButton("customWorkouts:addSet");
  await getTextbox(page, translate("weight")).fill("35");
  await page.getByTestId("template-set").first().click();
  await getTextbox(page, translate("weight")).fill("15");
  await getRadio(page, translate("sets:kind.warmup")).click();
  await inspectScreen("workout-editor-sets", "customWorkouts:removeSet");
  await clickButton("done");
  await inspectScreen("workout-editor-superset", "sets:superset");

  await clickButton("save");
  await page.getByTestId("toast").waitFor();
  await page.clock.fastForward(TOAST_MS);
  await page.getByTestId("own-workout").click();
  const rows = page.getByTestId("preview-row");
  await inspectScreen("preview-superset", rows, { scrollTarget: rows.last() });
});

test("several custom workouts", async ({
  page,
  language,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, workouts: 4 });
  await clickButton("home:myWorkouts");
  await inspectScreen(
    "custom-workouts-several",
    page.getByTestId("own-workout"),
  );
  await clickButton("customWorkouts:reorder");
  await inspectScreen("reorder-workouts", page.getByTestId("reorder-row"));
  await clickButton("back");
  await clickButton("back");
  await openTab("Exercises");
  await page.getByTestId("exercise-row").first().click();
  await clickButton("customWorkouts:addTo.action");
  await inspectScreen("add-to-workout", "customWorkouts:new");
});

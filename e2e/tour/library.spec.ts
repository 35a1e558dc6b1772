import { TOAST_MS } from "../../src/hooks/useToast";
import { openApp } from "../support";
import { TEST_START } from "../support/clock";
import { pickExercise } from "../support/library";
import { getRadio, getTextbox } from "../support/locators";
import { test } from "./fixture";

const LONG_EXERCISE_NAME =
  "Half-Kneeling Bottoms-Up Press (Slow Tempo, Each Side)";
// A toast covers the screen's title until it expires.
test.use({ expiresToasts: true });

test.beforeEach(async ({ page, language }) => {
  await page.clock.install({ time: TEST_START });
  await openApp(page, { lang: language, history: 1500 });
});

test("the Exercise Library", async ({
  page,
  translate,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openTab("Exercises");
  await inspectScreen("library", page.getByTestId("exercise-row"));
  await clickButton("exercise:filter.equipment");
  await inspectScreen("library-equipment", "equipment.pullUpBar");
  await page.getByRole("radio", { name: translate("all") }).click();
  await page.getByRole("textbox").fill("zzz");
  await inspectScreen("library-no-match", "exercise:noMatch.title");
  await page.getByRole("textbox").fill("bench press");
  await page.getByTestId("exercise-row").first().click();
  await inspectScreen("exercise", "library:technique");
  await inspectScreen("exercise-muscles", "library:muscles.title", {
    scrollTarget: page
      .getByRole("img", { name: translate("exercise:figure", { muscles: "" }) })
      .last(),
  });
  await clickButton("library:toProgress");
  const chart = page.getByTestId("chart");
  await inspectScreen("exercise-progress", chart, { scrollTarget: chart });
});

test("an exercise with a caution and variations", async ({
  page,
  openTab,
  translate,
  inspectScreen,
}) => {
  await openTab("Exercises");
  await page.getByRole("textbox").fill("dead bug");
  await page.getByTestId("exercise-row").first().click();
  const caution = page.getByRole("note");
  await inspectScreen("exercise-caution", caution, { scrollTarget: caution });
  const harder = page.getByRole("button", {
    name: translate("library:variations.harder"),
  });
  await inspectScreen("exercise-variations", harder, { scrollTarget: harder });
});

test("an exercise note", async ({
  page,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openTab("Exercises");
  await page.getByTestId("exercise-row").first().click();
  await clickButton("library:note.add");
  await inspectScreen("exercise-note", "sets:noteHint");
});

test("an own exercise", async ({
  page,
  translate,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openTab("Exercises");
  await clickButton("library:editor.new");
  await inspectScreen("exercise-editor", "library:editor.cuesHint");
  await clickButton("save");
  await inspectScreen("exercise-editor-error", "library:nameError.missing");
  await getTextbox(page, translate("library:name")).fill(LONG_EXERCISE_NAME);
  await getRadio(page, translate("muscleGroup.full_body")).click();
  await clickButton("save");
  await getTextbox(page, translate("exercise:search")).fill(LONG_EXERCISE_NAME);
  await pickExercise(page, LONG_EXERCISE_NAME);
  await page.clock.fastForward(TOAST_MS);
  await inspectScreen("exercise-own", "charts:noHistory");
});

test("an own workout", async ({ page, clickButton, inspectScreen }) => {
  await clickButton("home:myWorkouts");
  await inspectScreen("own-workouts-empty", "customWorkouts:empty.title");
  await clickButton("customWorkouts:empty.action");
  await page.getByRole("textbox").fill("Push A");
  await clickButton("customWorkouts:addExercise");
  await inspectScreen("exercise-picker", page.getByTestId("exercise-row"));
  await page.getByTestId("exercise-row").first().click();
  await inspectScreen("workout-editor", page.getByTestId("template-item"));
  await page.getByTestId("template-item").click();
  await inspectScreen("workout-editor-item", "customWorkouts:letTrainer");
  await clickButton("close");
  await clickButton("save");
  await page.getByTestId("toast").waitFor();
  await page.clock.fastForward(TOAST_MS);
  await inspectScreen("own-workouts", page.getByTestId("own-workout"));
  await clickButton("customWorkouts:options", { name: "Push A" });
  await inspectScreen("own-workout-menu", "customWorkouts:duplicate");
});

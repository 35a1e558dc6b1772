import { openApp } from "../support";
import { getRadio } from "../support/locators";
import { test } from "./fixture";

test("equipment and dials", async ({
  page,
  language,
  translate,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, units: "kg", spare: "knee" });
  await openTab("Settings");
  await clickButton("equipment:title");
  await inspectScreen("equipment-sheet", "equipment:minutes.label");
  await clickButton("done");
  await clickButton("settings:model.label");
  await inspectScreen("dial-editions", "dials:check");
  await page.getByRole("radio", { name: translate("dials:other") }).click();
  await inspectScreen("dial-other-kinds", "dials:builder.hint");
  await clickButton("dials:builder.title");
  await clickButton("dials:builder.use");
  await inspectScreen("dial-builder-error", "dials:builder.error.unreadable");
  for (const [index, text] of ["4", "20", "4", "1"].entries())
    await page.getByRole("textbox").nth(index).fill(text);
  await inspectScreen("dial-builder", "dials:builder.addOnCount");
});

test("a fitted workout", async ({
  page,
  language,
  translate,
  clickButton,
  inspectScreen,
}) => {
  await openApp(page, {
    lang: language,
    dumbbells: 1,
    bench: "none",
    minutes: 20,
    spare: "knee,wrist,floor",
  });
  await clickButton("workouts:title");
  await page.getByTestId("workout-card").last().click();
  await inspectScreen("preview-nothing-suitable", "fitting:fitted");
  await clickButton("back");
  await getRadio(page, translate("muscleGroup.full_body")).click();
  await page.getByTestId("workout-card").last().click();
  await clickButton("fitting:fitted");
  await inspectScreen("preview-changes", "fitting:whatChanged");
  await clickButton("fitting:showOriginal");
  await inspectScreen("preview-original", "fitting:fit");
  await clickButton("fitting:fit");
  for (const option of ["warmUp", "supersets"])
    await page
      .getByRole("switch", { name: translate(`fitting:${option}.label`) })
      .click();
  await inspectScreen(
    "preview-options",
    page.getByText(translate("sets:superset"), { exact: true }),
    { scrollTarget: page.getByRole("switch").last() },
  );
  await clickButton("start");
  await inspectScreen("player-guided-warm-up", "player:end");
});

import { openApp, restartApp } from "../support";
import { getButton } from "../support/locators";
import { setDatabaseVersion } from "../support/storage";
import { test } from "./fixture";

test("onboarding", async ({ page, clickButton, inspectScreen }) => {
  await openApp(page);
  await inspectScreen("onboarding-welcome", "onboarding:welcome.title");
  await clickButton("onboarding:welcome.start");
  for (const [step, title] of [
    ["units", "onboarding:units.title"],
    ["model", "onboarding:model.title"],
    ["equipment", "equipment:question"],
    ["health", "onboarding:health.title"],
  ]) {
    await inspectScreen(`onboarding-${step}`, title);
    await clickButton("continue");
  }
  await inspectScreen("onboarding-about-you", "onboarding:you.title");
  await page.getByRole("textbox").fill("1800");
  await clickButton("onboarding:you.finish");
  await inspectScreen("onboarding-error", page.getByRole("alert"));
});

test("settings", async ({
  page,
  language,
  translate,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await openTab("Settings");
  await inspectScreen("settings", "settings:groups.general");
  for (const setting of ["language", "model", "dial", "rest", "experience"]) {
    await clickButton(`settings:${setting}.label`);
    await inspectScreen(`settings-${setting}`, page.getByRole("dialog"));
    await clickButton("close");
  }
  await clickButton("wipe:row");
  await inspectScreen("settings-wipe", "wipe:title");
  await clickButton("cancel");
  await inspectScreen("settings-end", "wipe:row", {
    scrollTarget: getButton(page, translate("wipe:row")),
  });
  await clickButton("workouts:swaps.title");
  await inspectScreen("settings-swaps-empty", "workouts:swaps.emptyTitle");
});

test("video downloads", async ({
  page,
  language,
  translate,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  const options = {
    scrollTarget: page.getByText(translate("videos:footnote")),
  };
  // The download stalls after its first few clips.
  await page.route(/clips\/dark\/[^ab]/, () => undefined);
  await openApp(page, { lang: language });
  await openTab("Settings");
  await clickButton("videos:download");
  await inspectScreen(
    "settings-videos-downloading",
    "videos:downloading",
    options,
  );
  await clickButton("videos:cancel");
  await page.evaluate(() => window.standIns.airplaneMode.set(true));
  await clickButton("videos:resume");
  await inspectScreen("settings-videos-failed", "videos:failed", options);
});

test("about", async ({
  page,
  language,
  clickButton,
  openTab,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await openTab("Settings");
  await clickButton("about:title");
  await inspectScreen("about", "about:safetyTitle");
  await clickButton("about:licences");
  await inspectScreen("about-licences", page.getByText("MIT"));
});

test("a database from a newer version", async ({
  page,
  language,
  inspectScreen,
}) => {
  await openApp(page, { lang: language });
  await setDatabaseVersion(page, 999);
  await restartApp(page);
  await inspectScreen("launch-error", "shell:newer.title");
});

import { openApp } from "../support";
import { getPageTime, TEST_START } from "../support/clock";
import { advanceUntilVisible } from "../support/followAlong";
import { test } from "./fixture";

test("following along", async ({
  page,
  language,
  translate,
  clickButton,
  inspectScreen,
}) => {
  await page.clock.setFixedTime(TEST_START);
  await openApp(page, { lang: language });
  await clickButton("workouts:title");
  await page.getByTestId("workout-card").first().click();
  await page.getByTestId("follow-along").click();
  await clickButton("start");
  await inspectScreen(
    "follow-count-in",
    page.getByTestId("hands-free-count").getByText("20"),
  );
  await page.clock.setFixedTime(TEST_START + 40_000);
  await inspectScreen(
    "follow-reps",
    page.getByTestId("hands-free-count").getByText(/^\d$/),
  );
  await page.getByTestId("pause").click();
  await inspectScreen("follow-paused", page.getByTestId("resume"));

  await page.getByTestId("resume").click();
  await advanceUntilVisible(page, page.getByText(translate("coach:ready")));
  await inspectScreen("follow-waiting", page.getByTestId("confirm-sets"));
  await clickButton("player:end");
  await page.getByTestId("confirm").click();
  await inspectScreen("follow-summary", page.getByTestId("provisional-set"));
});

test("following along with the sensor", async ({
  page,
  language,
  translate,
  clickButton,
  startFirstWorkout,
  inspectScreen,
}) => {
  await openApp(page, { lang: language, model: "connected" });
  await startFirstWorkout();
  await page.getByTestId("open-pairing").click();
  await page.getByTestId("device-row").first().click();
  await page.getByTestId("device-row").first().waitFor({ state: "hidden" });
  await clickButton("back");
  await clickButton("player:overview");
  await page
    .getByRole("switch", { name: translate("coach:followAlong") })
    .click();
  await inspectScreen("follow-options", "coach:tempo.slower");
  await clickButton("close");

  const repTime = await getPageTime(page);
  await page.clock.setFixedTime(repTime);
  await page.evaluate(() => {
    for (let index = 0; index < 10; index++) window.standIns.dumbbell.rep();
  });
  await page.getByTestId("hands-free-count").getByText("10").waitFor();
  await page.clock.setFixedTime(repTime + 11_000);
  await inspectScreen(
    "follow-sensed",
    page.getByText(translate("coach:loggingIn", { seconds: "" })),
  );
});

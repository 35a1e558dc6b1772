import type { Page } from "@playwright/test";
import { expect, openApp, setForeground, test } from "./support";
import { advanceDate, freezeDate } from "./support/clock";
import { startWorkoutWith } from "./support/emptyWorkout";
import { getButton, getTextbox } from "./support/locators";

const COUNT_IN_SEC = 5;

function getCountdown(page: Page) {
  return page.getByTestId("set-timer").getByRole("timer");
}

async function startHold(page: Page, exerciseId: string) {
  await openApp(page, { lang: "en" });
  await startWorkoutWith(page, [exerciseId]);
  await getTextbox(page, "Seconds").fill("30");
  await freezeDate(page);
  await getButton(page, "Start timer").click();
  await expect(getCountdown(page)).toHaveText(String(COUNT_IN_SEC));
}

test("a plank counts down, counts on past its target and logs the time held", async ({
  page,
}) => {
  await startHold(page, "plank");
  await advanceDate(page, COUNT_IN_SEC + 10);
  await expect(getCountdown(page)).toHaveText("0:20");
  await advanceDate(page, 27);
  await expect(getCountdown(page)).toHaveText("+0:07");
  await getButton(page, "Complete Set").click();
  await expect(page.getByTestId("done-set")).toHaveText("37 s");
  await expect(page.getByTestId("up-next")).not.toContainText("dial");
});

test("a side plank runs once for each side", async ({ page }) => {
  await startHold(page, "side-plank");
  await advanceDate(page, COUNT_IN_SEC + 30);
  await getButton(page, "Switch sides").click();
  await expect(page.getByText("Second side")).toBeVisible();
  await advanceDate(page, COUNT_IN_SEC + 25);
  await getButton(page, "Complete Set").click();
  await expect(page.getByTestId("done-set")).toHaveText("25 s");
});

test("a side plank stopped on its first side continues with the second", async ({
  page,
}) => {
  await startHold(page, "side-plank");
  await advanceDate(page, COUNT_IN_SEC + 20);
  await getButton(page, "Stop").click();
  await getButton(page, "Switch sides").click();
  await expect(page.getByText("Second side")).toBeVisible();
});

test("a hold asks for its time after the app was in the background", async ({
  page,
}) => {
  await startHold(page, "plank");
  await advanceDate(page, COUNT_IN_SEC + 12);
  await setForeground(page, false);
  await advanceDate(page, 600);
  await setForeground(page, true);
  await expect(page.getByText("How long did you hold?")).toBeVisible();
  await expect(getTextbox(page, "Seconds")).toHaveValue("12");
});

import type { Page } from "@playwright/test";
import { expect, openApp, test } from "./support";
import { TEST_START } from "./support/clock";
import { getButton, getHeading, getRadio } from "./support/locators";
import { completeSet, logSet, startWorkout } from "./support/workout";

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: TEST_START });
  await openApp(page, { lang: "en" });
  await startWorkout(page);
});

async function editInOverview(page: Page, edit: () => Promise<void>) {
  await getButton(page, "Overview").click();
  await edit();
  await getButton(page, "Close").click();
}

test("a superset takes one tap a set, and rests after the round", async ({
  page,
}) => {
  await editInOverview(page, () =>
    getButton(page, "Superset with the next").click(),
  );
  await expect(page.getByText("Round 1 of 3")).toBeVisible();
  await getButton(page, "Complete Set").click();
  await expect(page.getByTestId("following-set")).toHaveText(
    "Rest, then Floor Press",
  );
  await completeSet(page);
  await expect(page.getByTestId("up-next")).toContainText("Round 2 of 3");
});

test("a superset's rest shows both sets of its round", async ({ page }) => {
  await editInOverview(page, () =>
    getButton(page, "Superset with the next").click(),
  );
  await getButton(page, "Complete Set").click();
  await page.getByText("Rest, then Floor Press").waitFor();
  await completeSet(page);
  await expect(page.getByTestId("done-set")).toHaveText([/Floor Press$/, /lb/]);
});

test("a done set's editor adds a drop set", async ({ page }) => {
  await completeSet(page, { weight: 20 });
  await page.getByTestId("done-set").click();
  await getButton(page, "Add a drop set").click();
  await expect(page.getByTestId("last-time")).toHaveText(/10\s×\s15\slb/);
});

test("an exercise moved down gives way to the next", async ({ page }) => {
  await editInOverview(page, async () => {
    await getButton(page, "Move down").click();
    await expect(page.getByTestId("overview-item").nth(1)).toContainText(
      "Floor Press",
    );
  });
  await expect(getButton(page, "Complete Set")).toBeVisible();
  await expect(getHeading(page, "Floor Press")).toBeHidden();
});

test("a set changed to a drop set follows without a rest", async ({ page }) => {
  await editInOverview(page, async () => {
    await page.getByTestId("planned-set").nth(1).click();
    await getRadio(page, "Drop set").click();
  });
  await expect(page.getByTestId("following-set")).toContainText("Drop set");
  await getButton(page, "Complete Set").click();
  await expect(page.getByText("Drop set", { exact: true })).toBeVisible();
});

test("Skip can be undone", async ({ page }) => {
  await getButton(page, "Skip").click();
  await expect(page.getByText("Set 2 of 3")).toBeVisible();
  await getButton(page, "Undo").click();
  await expect(page.getByText("Set 1 of 3")).toBeVisible();
});

test("the set after a skipped one keeps its number in the editor", async ({
  page,
}) => {
  await getButton(page, "Skip").click();
  await expect(page.getByText("Set 2 of 3")).toBeVisible();
  await completeSet(page);
  await page.getByTestId("done-set").click();
  await expect(getHeading(page, "Set 2")).toBeVisible();
});

test("a Player left open for 13 hours saves its workout", async ({ page }) => {
  await logSet(page);
  await page.clock.fastForward("13:00:00");
  await expect(page.getByTestId("last-workout")).toBeVisible();
});

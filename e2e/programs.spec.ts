import { expect, openApp, setForeground, test } from "./support";
import { TEST_START } from "./support/clock";
import { startChallenge } from "./support/challenge";
import { getButton } from "./support/locators";

test.beforeEach(({ page }) => openApp(page, { lang: "en" }));

function getProgramCard(page, name) {
  return page.getByTestId("program-card").filter({ hasText: name });
}

async function createRotation(page) {
  await page.getByTestId("open-programs").click();
  await getButton(page, "New rotation").click();
  await getButton(page, "Add workouts").click();
  await page.getByRole("checkbox", { name: /^Back Express/ }).click();
  await page.getByRole("checkbox", { name: /^Chest Express/ }).click();
  await getButton(page, "Done").click();
  await getButton(page, "Save").click();
}

test("a card shows its level, days and minutes", async ({ page }) => {
  await page.getByTestId("open-programs").click();
  await expect(getProgramCard(page, "Upper / Lower")).toHaveText(
    /Intermediate.*4\sdays\sa\sweek · \d+–\d+\smin/,
  );
});

test("starting another program keeps the challenge's due day", async ({
  page,
}) => {
  await startChallenge(page);
  await page.getByTestId("open-programs").click();
  await getProgramCard(page, "Gentle Start").click();
  await getButton(page, "Start program").click();
  await getButton(page, "Back").click();
  await expect(getProgramCard(page, "6-Week Challenge")).toContainText(
    "Paused at day 1",
  );
});

test("the resume prompt also shows on the program's own screen", async ({
  page,
}) => {
  await getButton(page, "6-Week Challenge").click();
  await getButton(page, "Start challenge").click();
  await getButton(page, "Leave challenge").waitFor();
  await setForeground(page, false);
  await page.clock.setSystemTime(TEST_START + 16 * 86_400_000);
  await setForeground(page, true);
  await expect(
    page.getByText("Days since you started the challenge"),
  ).toBeVisible();
});

test("a new rotation begins with the workout that was picked first", async ({
  page,
}) => {
  await createRotation(page);
  await getButton(page, "Start rotation").click();
  await expect(
    getButton(page, /^Day 1, Back Express.*available$/),
  ).toBeVisible();
});

test("a deleted rotation leaves the list", async ({ page }) => {
  await createRotation(page);
  await getButton(page, "Delete rotation").click();
  await page.getByTestId("confirm").click();
  await expect(getButton(page, "New rotation")).toBeVisible();
  await expect(getProgramCard(page, "My rotation")).toHaveCount(0);
});

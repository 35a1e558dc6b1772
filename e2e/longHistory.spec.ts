import { expect, openApp, test } from "./support";
import { expectAnnouncement } from "./support/accessibility";
import { getButton, getRadio, getTab } from "./support/locators";
import { CLOCK_START } from "./support/progress";

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: CLOCK_START });
  await openApp(page, { history: 6000 });
  await getTab(page, "Journal").click();
});

test("the All range charts a history of several years", async ({ page }) => {
  await getRadio(page, "Progress").click();
  await getRadio(page, "All").click();

  await expect(page.getByTestId("chart")).toContainText(["2024", "2024"]);
});

test("choosing a year lists the workouts from that month back", async ({
  page,
}) => {
  await page.getByTestId("calendar-month").click();
  await getRadio(page, "2025").click();

  await expect(
    page
      .getByTestId("journal-row")
      .filter({ hasText: /Oct \d+, 2025/ })
      .first(),
  ).toBeVisible();
  await expect(
    page.getByTestId("journal-row").filter({ hasText: ", 2026" }),
  ).toHaveCount(0);
});

test("changing the month announces it to screen readers", async ({ page }) => {
  await getButton(page, "Previous month").click();

  await expectAnnouncement(page, "September 2026");
});

test("the Records screen filters by muscle group", async ({ page }) => {
  const recordRows = page.getByTestId("record-row");
  await getButton(page.getByTestId("journal"), "Records").click();
  await expect(recordRows.first()).toBeVisible();

  await page.getByText("Biceps", { exact: true }).click();

  await expect(recordRows.filter({ hasNotText: "Curl" })).toHaveCount(0);
  await expect(recordRows.first()).toBeVisible();
});

test("scrolling the Journal loads workouts beyond the first page", async ({
  page,
}) => {
  await page.getByTestId("calendar").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    expect(
      await page
        .getByTestId("journal-row")
        .filter({ hasText: /Jun \d+, 2026/ })
        .count(),
    ).toBeGreaterThan(0);
  }).toPass({ intervals: [200], timeout: 60_000 });
});

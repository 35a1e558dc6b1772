import { expect, openApp, test } from "./support";
import { getRadio, getTab } from "./support/locators";
import { CLOCK_START, saveFloorPress } from "./support/progress";

test.beforeEach(({ page }) => page.clock.install({ time: CLOCK_START }));

test.describe("with one set of 10 × 15 kg", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { units: "kg" });
    await saveFloorPress(page, [15]);
    await getTab(page, "Journal").click();
    await getRadio(page, "Progress").click();
  });

  test("the exercise chart switches between its metrics", async ({ page }) => {
    const reading = page.getByTestId("chart-reading").nth(1);
    await expect(reading).toContainText("15 kg");
    await getRadio(page, "Est. 1RM").click();
    await expect(reading).toContainText("20 kg");
    await getRadio(page, "Volume").click();
    await expect(reading).toContainText("150 kg");
  });

  test("touching the volume chart shows that week's value", async ({
    page,
  }) => {
    await page
      .getByRole("img", { name: /^Volume per week/ })
      .click({ position: { x: 45, y: 90 } });

    await expect(page.getByTestId("chart-reading").first()).toHaveText(
      /^Week of Sep 6, 20260\skg$/,
    );
  });

  test("the volume chart has a text summary for screen readers", async ({
    page,
  }) => {
    await expect(
      page.getByRole("img", { name: /^Volume per week/ }),
    ).toHaveAccessibleName(/Highest: 150\skg, Week of Oct 4, 2026/);
  });
});

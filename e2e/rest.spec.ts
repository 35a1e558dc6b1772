import { expect, openApp, test } from "./support";
import { freezeDate, TEST_START } from "./support/clock";
import { getButton } from "./support/locators";
import {
  completeSet,
  endWorkout,
  logSet,
  openPreview,
  saveWorkout,
  skipRest,
  startWorkout,
} from "./support/workout";

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: TEST_START });
  await openApp(page, { model: "manual_a", units: "lb", lang: "en" });
  await startWorkout(page);
});

test("rest ends by itself, so an on-target set takes one tap", async ({
  page,
}) => {
  await completeSet(page);
  await page.clock.fastForward("01:00");
  await getButton(page, "Complete Set").click();
  await expect(page.getByTestId("done-set")).toHaveCount(2);
});

test("an adjusted rest length applies to later rests", async ({ page }) => {
  await freezeDate(page);
  await completeSet(page);
  await getButton(page, "15 seconds more").click();
  await expect(page.getByTestId("rest-left")).toHaveText("1:15");
  await skipRest(page);
  await completeSet(page);
  await expect(page.getByTestId("rest-left")).toHaveText("1:15");
});

test("a slider drag that outlasts the rest is discarded", async ({ page }) => {
  await completeSet(page);
  await page.getByRole("slider").hover();
  await page.mouse.down();
  await page.mouse.move(250, 0, { steps: 3 });
  await expect(page.getByRole("slider")).not.toHaveAttribute(
    "aria-valuenow",
    "60",
  );

  await page.clock.fastForward("01:00");
  await getButton(page, "Complete Set").waitFor();
  await page.mouse.up();
  await completeSet(page);

  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", "60");
});

test("the rest before a new exercise shows its clip and the dial setting", async ({
  page,
}) => {
  await logSet(page, { weight: 40 });
  await logSet(page);
  await completeSet(page);
  const upNext = page.getByTestId("up-next");
  await expect(upNext.getByTestId("exercise-video")).toBeVisible();
  await expect(upNext).toContainText(/Floor Fly.*Turn the dial to \d/);
});

test("a new weight is drawn on the dial, at least 56 points high", async ({
  page,
}) => {
  await completeSet(page, { weight: 20 });
  await page.getByTestId("effort-easy").click();
  await expect(page.getByTestId("dial-drawing").getByText("25")).toHaveCSS(
    "font-size",
    "56px",
  );
});

test("a short screen keeps the rest adjustable beside the effort question", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await freezeDate(page);
  await completeSet(page);
  await getButton(page, "15 seconds more").click();
  await expect(page.getByTestId("rest-left")).toHaveText("1:15");
  await expect(page.getByTestId("effort-hard")).toBeInViewport({ ratio: 1 });
});

test("a record is marked as it happens", async ({ page }) => {
  await logSet(page, { weight: 20 });
  await completeSet(page, { weight: 22.5 });
  await expect(page.getByTestId("live-record")).toHaveText(
    "New record: 10 × 22.5 lb",
  );
});

test.describe("after a workout with every set at target", () => {
  test.beforeEach(async ({ page }) => {
    for (let index = 0; index < 3; index++) await logSet(page, { weight: 20 });
    await endWorkout(page);
    await saveWorkout(page);
  });

  test("the Preview suggests one more rep and gives the reason", async ({
    page,
  }) => {
    await openPreview(page);
    const firstRow = page.getByTestId("preview-row").first();
    await expect(firstRow).toContainText("3 × 11 · 20 lb");
    await expect(firstRow).toContainText(
      "3 × 10 at 20 lb last time: add a rep",
    );
  });

  test("the Player shows the matching set from last time", async ({ page }) => {
    await startWorkout(page);
    await expect(page.getByTestId("last-time")).toHaveText(
      "Last time10 × 20 lb",
    );
  });
});

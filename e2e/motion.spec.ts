import { expect, openApp, test } from "./support";
import { dragElement } from "./support/gestures";
import { findExercise } from "./support/library";
import {
  getButton,
  getHeading,
  getRadio,
  getTab,
  getTextbox,
} from "./support/locators";
import { getRestDeadline } from "./support/rest";
import {
  completeSet,
  endWorkout,
  logSet,
  startWorkout,
} from "./support/workout";

const PROFILE = { model: "manual_b", units: "lb", lang: "en" } as const;

function expectTickCount(page, expectedCount) {
  return expect
    .poll(() => page.evaluate(() => window.standIns.hapticTickCount.get()))
    .toBe(expectedCount);
}

test.describe("in a workout", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, PROFILE);
    await startWorkout(page);
  });

  test("a swipe down leads to Home, which has one resume control", async ({
    page,
  }) => {
    await dragElement(page, page.getByTestId("cues"), 0, 220);
    await expect(page.getByTestId("resume-workout")).toBeVisible();
    await expect(page.getByTestId("mini-player")).toBeHidden();
  });

  test("each step of a stepper ticks", async ({ page }) => {
    await getButton(page, "One rep more").click({ clickCount: 3 });
    await expectTickCount(page, 3);
  });

  test("each step of the rest length ticks", async ({ page }) => {
    await completeSet(page);
    await getButton(page, "15 seconds more").click({ clickCount: 2 });
    await expectTickCount(page, 2);
  });

  test("each of a rest's last three seconds ticks", async ({ page }) => {
    await completeSet(page);
    const deadline = await getRestDeadline(page);
    for (const [index, secondsLeft] of [4, 3, 2, 1].entries()) {
      await page.clock.setFixedTime(deadline - secondsLeft * 1000);
      await expect(page.getByTestId("rest-left")).toHaveText(
        `0:0${secondsLeft}`,
      );
      await expectTickCount(page, index);
    }
  });

  test("a record gets a celebration that ends by itself", async ({ page }) => {
    await logSet(page, { weight: 20 });
    const celebration = page.getByTestId("celebration");
    await page.evaluate(() => {
      new MutationObserver(() => {
        if (document.querySelector("[data-testid=celebration]"))
          window.hasCelebrated = true;
      }).observe(document.body, { subtree: true, childList: true });
    });
    await completeSet(page, { weight: 30 });
    await page.waitForFunction(() => window.hasCelebrated);
    await expect(celebration).toBeHidden();
    await expect(page.getByTestId("live-record")).toBeVisible();
  });

  test("reopening the Player does not celebrate a record again", async ({
    page,
  }) => {
    await logSet(page, { weight: 20 });
    await completeSet(page, { weight: 30 });
    await getButton(page, "Minimize").click();
    await page.getByTestId("resume-workout").click();
    await page.getByTestId("live-record").waitFor();
    expect(await page.getByTestId("celebration").count()).toBe(0);
  });

  test("the Summary shows Discard without scrolling", async ({ page }) => {
    await completeSet(page);
    await endWorkout(page);
    await expect(getButton(page, "Discard")).toBeInViewport({ ratio: 1 });
  });
});

test("with safe areas and the sensor row, the clip is above the cues at full width", async ({
  page,
}) => {
  await openApp(page, { ...PROFILE, model: "connected" });
  await startWorkout(page);
  // The Player measures itself before it sizes the clip.
  await expect(async () => {
    expect((await getButton(page, "Minimize").boundingBox()).y).toBeGreaterThan(
      47,
    );
    const clip = await page.getByTestId("exercise-video").boundingBox();
    const cues = await page.getByTestId("cues").boundingBox();
    expect(clip.width).toBeGreaterThan(340);
    expect(clip.y + clip.height).toBeLessThanOrEqual(cues.y);
  }).toPass();
});

test.describe("in the Journal", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { ...PROFILE, history: 100 });
    await getTab(page, "Journal").click();
  });

  test("tapping the current tab scrolls to the top", async ({ page }) => {
    await page.getByTestId("journal-row").nth(4).scrollIntoViewIfNeeded();
    await expect(getRadio(page, "Progress")).not.toBeInViewport();
    await getTab(page, "Journal").click();
    await expect(getRadio(page, "Progress")).toBeInViewport();
  });

  test("a workout's title collapses into the bar", async ({ page }) => {
    await page.getByTestId("journal-row").first().click();
    const title = await page
      .getByTestId("workout-detail")
      .getByRole("heading")
      .first()
      .textContent();
    await expect(page.getByTestId("bar-title")).toBeHidden();
    await getButton(page, "Delete workout").scrollIntoViewIfNeeded();
    await expect(page.getByTestId("bar-title")).toHaveText(title);
  });

  test("a swipe deletes a set, and Undo restores it", async ({ page }) => {
    await page.getByTestId("journal-row").first().click();
    const rows = page.getByTestId("set-row");
    await rows.first().waitFor();
    const rowTexts = await rows.allTextContents();
    await dragElement(page, rows.first(), -160, 0);
    await expect(rows).toHaveCount(rowTexts.length - 1);
    await getButton(page, "Undo").click();
    await expect(rows).toHaveText(rowTexts);
  });
});

test("a swipe removes a template's exercise, and Undo restores its position", async ({
  page,
}) => {
  await openApp(page, PROFILE);
  await getButton(page, "My workouts").click();
  await getButton(page, "New workout").first().click();
  for (const name of ["Shrug", "Hammer Curl"]) {
    await getButton(page, "Add exercise").click();
    await findExercise(page, name);
  }
  const items = page.getByTestId("template-item");
  await dragElement(page, items.first(), -150, 0);
  await expect(items).toHaveText([/Hammer Curl/]);
  await getButton(page, "Undo").click();
  await expect(items).toHaveText([/Shrug/, /Hammer Curl/]);
});

test.describe("a sheet", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, PROFILE);
    await getTab(page, "Settings").click();
  });

  test("closes by a drag on its content, without choosing the row", async ({
    page,
  }) => {
    await getButton(page, /^Language/).click();
    await dragElement(page, getRadio(page, "Français"), 0, 260);
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(getHeading(page, "Settings")).toBeVisible();
  });

  test("stays open after a short, slow drag, and closes by a flick of that length", async ({
    page,
  }) => {
    await getButton(page, /^Language/).click();
    const row = getRadio(page, "Français");
    await dragElement(page, row, 0, 120);
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    const session = await page.context().newCDPSession(page);
    const startSec = (performance.timeOrigin + performance.now()) / 1000;
    const types = [
      "mousePressed",
      ...Array(6).fill("mouseMoved"),
      "mouseReleased",
    ];
    // Explicit timestamps keep the velocity independent of the test runner's latency.
    for (const [index, type] of types.entries()) {
      await session.send("Input.dispatchMouseEvent", {
        type,
        button: "left",
        buttons: type === "mouseReleased" ? 0 : 1,
        clickCount: 1,
        x: x + width / 2,
        y: y + height / 2 + Math.min(120, 20 * index),
        timestamp: startSec + 0.008 * index,
      });
    }
    await expect(page.getByRole("dialog")).toBeHidden();
  });

  test("moves up when a keyboard leaves less than its height", async ({
    page,
  }) => {
    await getButton(page, /^Body weight/).click();
    await getButton(page, "Log weight").click();
    await getButton(page, "Save").hover();
    await page.setViewportSize({ width: 390, height: 330 });
    await expect(getButton(page, "Save")).toBeInViewport({ ratio: 1 });
    await expect(getHeading(page, "Log weight")).toBeInViewport({ ratio: 1 });
  });

  test("comes back with its text after a drag and Keep editing", async ({
    page,
  }) => {
    await getButton(page, /^Body weight/).click();
    await getButton(page, "Log weight").click();
    const field = getTextbox(page, "Body weight (lb)");
    await field.fill("180");
    await dragElement(page, getHeading(page, "Log weight"), 0, 220);
    await getButton(page, "Keep editing").click();
    await expect(getButton(page, "Save")).toBeInViewport({ ratio: 1 });
    await expect(field).toHaveValue("180");
  });

  test("keeps the caret where the user types", async ({ page }) => {
    await getButton(page, /^Body weight/).click();
    await getButton(page, "Log weight").click();
    const field = getTextbox(page, "Body weight (lb)");
    await field.fill("0");
    await field.press("Home");
    await page.keyboard.type("18");
    await expect(field).toHaveValue("180");
  });
});

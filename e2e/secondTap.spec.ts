import { expect, openApp, test } from "./support";
import { doubleTap } from "./support/gestures";
import { draftWorkout, openMyWorkouts } from "./support/library";
import {
  getButton,
  getHeading,
  getRadio,
  getTab,
  getTextbox,
} from "./support/locators";
import { advanceToRestDeadline } from "./support/rest";
import { pauseWrites } from "./support/storage";
import {
  completeSet,
  logSet,
  openPreview,
  startWorkout,
} from "./support/workout";

/** Returns the exercise row that is nearest to the center of `box`. */
async function findRowOver(page, box) {
  const rows = page.getByRole("dialog").getByTestId("exercise-row");
  await rows.first().click({ trial: true });
  const distances = await rows.evaluateAll(
    (elements, centerY) =>
      elements.map((element) => {
        const { y, height } = element.getBoundingClientRect();
        return Math.abs(y + height / 2 - centerY);
      }),
    box.y + box.height / 2,
  );
  return rows.nth(distances.indexOf(Math.min(...distances)));
}

async function expectSetToDo(page, { setNumber, doneSetCount }) {
  await expect(getButton(page, "Complete Set")).toBeVisible();
  await expect(page.getByTestId("player")).toContainText(
    `Set ${setNumber} of 3`,
  );
  await expect(page.getByTestId("done-set")).toHaveCount(doneSetCount);
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

for (const [reducedMotion, intervalMs] of [
  ["no-preference", 250],
  ["reduce", 150],
] as const) {
  test.describe(`a second tap after ${intervalMs} ms, with reduced motion: ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test("on onboarding's Continue does not skip the choice of dumbbell", async ({
      page,
    }) => {
      await openApp(page);
      await getButton(page, "Get started").click();
      await doubleTap(getButton(page, "Continue"), {
        intervalMs,
        xFraction: 0.8,
      });
      await expect(getRadio(page, /Selector 52/)).toBeVisible();
    });

    test.describe(() => {
      test.beforeEach(({ page }) =>
        openApp(page, { model: "manual_b", units: "lb", lang: "en" }),
      );

      for (const [side, xFraction] of [
        ["left", 0.15],
        ["right", 0.85],
      ] as const) {
        test(`on the ${side} of Start neither skips nor ends`, async ({
          page,
        }) => {
          await openPreview(page);
          await doubleTap(getButton(page, "Start"), { intervalMs, xFraction });
          await expectSetToDo(page, { setNumber: 1, doneSetCount: 0 });
        });
      }

      test("on either side of the set editor's Save neither skips nor ends", async ({
        page,
      }) => {
        await startWorkout(page);
        await logSet(page);
        for (const xFraction of [0.15, 0.85]) {
          await page.getByTestId("done-set").click();
          await doubleTap(getButton(page, "Save"), { intervalMs, xFraction });
          await expectSetToDo(page, { setNumber: 2, doneSetCount: 1 });
        }
      });

      test("on Undo this set logs no set", async ({ page }) => {
        await startWorkout(page);
        await completeSet(page);
        await page.getByTestId("done-set").click();
        await doubleTap(getButton(page, "Undo this set"), { intervalMs });
        await expectSetToDo(page, { setNumber: 1, doneSetCount: 0 });
      });

      test("on a low row of Swap logs no set", async ({ page }) => {
        await startWorkout(page);
        const box = await getButton(page, "Complete Set").boundingBox();
        await getButton(page, "Swap Floor Press").click();
        await doubleTap(await findRowOver(page, box), { intervalMs });
        await expectSetToDo(page, { setNumber: 1, doneSetCount: 0 });
        await expect(getHeading(page, "Floor Press")).toBeHidden();
      });

      test("on the mini player logs no set", async ({ page }) => {
        await startWorkout(page);
        await getButton(page, "Minimize").click();
        await getTab(page, "Settings").click();
        await doubleTap(page.getByTestId("mini-player"), { intervalMs });
        await expectSetToDo(page, { setNumber: 1, doneSetCount: 0 });
      });

      test("on an exercise to add adds it once and skips nothing", async ({
        page,
      }) => {
        await startWorkout(page);
        await getButton(page, "Overview").click();
        const items = page.getByTestId("overview-item");
        const skipButton = getButton(page, /^Skip/).first();
        await skipButton.click({ trial: true });
        const box = await skipButton.boundingBox();
        const itemTexts = await items.allTextContents();
        await getButton(page, "Add an exercise").click();
        await doubleTap(await findRowOver(page, box), {
          intervalMs,
          xFraction: (box.x + box.width / 2) / page.viewportSize().width,
        });
        await expect(items).toHaveText([...itemTexts, /./]);
      });

      test("on Complete Set logs one set and leaves the rest running", async ({
        page,
      }) => {
        await startWorkout(page);
        await doubleTap(getButton(page, "Complete Set"), { intervalMs });
        await expect(page.getByTestId("rest-left")).toBeVisible();
        await expect(page.getByTestId("done-set")).toHaveCount(1);
      });

      test("on Skip skips one set", async ({ page }) => {
        await startWorkout(page);
        await doubleTap(getButton(page, "Skip"), { intervalMs });
        await expectSetToDo(page, { setNumber: 2, doneSetCount: 0 });
      });

      test("on Skip rest neither skips a set nor ends", async ({ page }) => {
        await startWorkout(page);
        await completeSet(page);
        await doubleTap(page.getByTestId("skip-rest"), {
          intervalMs,
          xFraction: 0.85,
        });
        await expectSetToDo(page, { setNumber: 2, doneSetCount: 1 });
      });

      test("on a stepper counts", async ({ page }) => {
        await startWorkout(page);
        await doubleTap(getButton(page, "One rep more"), {
          intervalMs,
          isRepeatable: true,
        });
        await expect(getTextbox(page, "Reps")).toHaveValue("12");
      });
    });
  });
}

test.describe("training days", () => {
  const getWeekday = (page, name) => page.getByRole("checkbox", { name });

  test.beforeEach(async ({ page }) => {
    await openApp(page, { lang: "en" });
    await getTab(page, "Settings").click();
    await getButton(page, /^Training days/).click();
  });

  test("a double tap turns a weekday on", async ({ page }) => {
    await doubleTap(getWeekday(page, "Wednesday"), { intervalMs: 150 });
    await expect(getWeekday(page, "Wednesday")).toBeChecked();
  });

  test("quick taps on the facing edges of two weekdays both count", async ({
    page,
  }) => {
    await getWeekday(page, "Monday").click({ trial: true });
    await getWeekday(page, "Monday").evaluate(async (monday) => {
      const { right, y, height } = monday.getBoundingClientRect();
      const { left } = monday.nextElementSibling.getBoundingClientRect();
      const clientY = y + height / 2;
      for (const clientX of [right - 2, left + 2]) {
        document
          .elementFromPoint(clientX, clientY)
          .dispatchEvent(
            new MouseEvent("click", { bubbles: true, clientX, clientY }),
          );
        await new Promise((resolve) => setTimeout(resolve, 100));
      }
    });
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
  });
});

test.describe("in a workout's last exercise", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { lang: "en" });
    await openMyWorkouts(page);
    await draftWorkout(page, "Mixed", ["Shrug", "Squat", "Hammer Curl"]);
    await getButton(page, /^Hammer Curl/).click();
  });

  test("a double tap on Move up moves it once", async ({ page }) => {
    await doubleTap(getButton(page, "Move up"), { intervalMs: 150 });
    await expect(page.getByText("Position 2 of 3")).toBeVisible();
  });

  test("a double tap on the stepper of sets adds two", async ({ page }) => {
    await doubleTap(getButton(page, /^Increase.*Sets/), { isRepeatable: true });
    await expect(getTextbox(page, "Sets")).toHaveValue("5");
  });
});

test.describe("Add a set", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { lang: "en" });
    await startWorkout(page);
  });

  test("is disabled while its write is slow", async ({ page }) => {
    const resumeWrites = await pauseWrites(page);
    await getButton(page, "Add a set").click();
    await expect(getButton(page, "Add a set")).toBeDisabled();
    await resumeWrites();
    await expect(page.getByTestId("player")).toContainText("Set 1 of 4");
    await expect(getButton(page, "Add a set")).toBeEnabled();
  });

  test("ignores a second tap that was hit-tested before the guard rendered", async ({
    page,
  }) => {
    await getButton(page, "Add a set").click({ trial: true });
    await getButton(page, "Add a set").evaluate((button) => {
      const { x, y } = button.getBoundingClientRect();
      const init = { bubbles: true, clientX: x + 20, clientY: y + 20 };
      button.dispatchEvent(new MouseEvent("click", init));
      button.dispatchEvent(new MouseEvent("click", init));
    });
    // Writes run in order, so both would precede this one.
    await logSet(page);
    await expect(page.getByTestId("player")).toContainText("Set 2 of 4");
  });
});

test.describe("when the rest runs out", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { model: "manual_b", units: "lb", lang: "en" });
    await startWorkout(page);
    await completeSet(page);
  });

  test("End keeps its position", async ({ page }) => {
    const expectedBox = await getButton(page, "End").boundingBox();
    await advanceToRestDeadline(page);
    expect(await getButton(page, "End").boundingBox()).toEqual(expectedBox);
  });

  test("a late tap on Skip rest skips no set", async ({ page }) => {
    const lateTap = await page
      .getByTestId("skip-rest")
      .evaluateHandle((button) => {
        const { right, bottom } = button.getBoundingClientRect();
        async function tapAfterRemoval() {
          while (button.isConnected) await new Promise(requestAnimationFrame);
          await new Promise((resolve) => setTimeout(resolve, 200));
          (
            document.elementFromPoint(right - 20, bottom - 20) as HTMLElement
          ).click();
          await new Promise((resolve) => setTimeout(resolve, 300));
        }
        return { done: tapAfterRemoval() };
      });
    await advanceToRestDeadline(page);
    await lateTap.evaluate(({ done }) => done);
    await expectSetToDo(page, { setNumber: 2, doneSetCount: 1 });
  });
});

import { expect, openApp, restartApp, test } from "./support";
import {
  advanceDate,
  freezeDate,
  pauseClock,
  TEST_START,
} from "./support/clock";
import { expectAnnouncement } from "./support/accessibility";
import {
  getPermissionRequestCount,
  performReps,
  setDial,
  startDumbbell,
  startPairedWorkout,
  stopDumbbell,
} from "./support/dumbbell";
import { getButton, getSwitch, getTab, getTextbox } from "./support/locators";
import {
  completeSet,
  endWorkout,
  saveWorkout,
  startWorkout,
} from "./support/workout";

test("check 5: connected auto-fill", async ({ page }) => {
  await startPairedWorkout(page);
  await setDial(page, 15);
  await performReps(page, 8);
  await completeSet(page);

  await endWorkout(page);
  await saveWorkout(page);
  await getTab(page, "Journal").click();
  await page.getByTestId("journal-row").click();
  const setRow = page.getByTestId("set-row");
  await expect(setRow).toContainText("8 × 15 kg");
  await expect(setRow.getByText("Sensor", { exact: true })).toBeVisible();
});

test("check 6: connection loss", async ({ page }) => {
  await startPairedWorkout(page);
  await performReps(page, 3);
  await stopDumbbell(page);

  await expect(page.getByTestId("connection-banner")).toBeVisible();
  await expect(page.getByTestId("sensor-badge")).toBeHidden();
  await expect(getTextbox(page, "Reps")).toHaveValue("3");
  await completeSet(page, { reps: 9, weight: 12.5 });
  await expect(page.getByTestId("done-set")).toHaveText("9 × 12.5 kg");
});

test("a refused empty set is announced to the screen reader", async ({
  page,
}) => {
  await startPairedWorkout(page);
  await getButton(page, "Complete Set").click();
  await expectAnnouncement(page, "No reps yet.");
});

test("a set that is logged while End asks for confirmation is kept", async ({
  page,
}) => {
  await startPairedWorkout(page);
  await performReps(page, 8);
  await getButton(page, "End").click();
  await setDial(page, 20);
  await expect(page.getByTestId("done-set")).toHaveCount(1);
  await page.getByTestId("confirm").click();
  await expect(page.getByTestId("exercise-comparison")).toContainText("8 ×");
});

test("a set that the dial starts takes the focus from the Reps field", async ({
  page,
}) => {
  await startPairedWorkout(page);
  await performReps(page, 8);
  await getTextbox(page, "Reps").fill("9");
  await setDial(page, 20);
  await expect(getTextbox(page, "Reps")).toHaveValue("0");
  await expect(getTextbox(page, "Reps")).not.toBeFocused();
});

test("live values resume when the connection is restored", async ({ page }) => {
  await startPairedWorkout(page);
  await stopDumbbell(page);
  await expect(page.getByTestId("connection-banner")).toBeVisible();
  await setDial(page, 20);
  await startDumbbell(page);
  await performReps(page, 2);

  await expect(page.getByTestId("connection-banner")).toBeHidden();
  await expect(getTextbox(page, "Reps")).toHaveValue("2");
  await expect(getTextbox(page, "Weight")).toHaveValue("20");
});

test("a rep adds to a typed correction while the field has focus", async ({
  page,
}) => {
  await startPairedWorkout(page);
  await performReps(page, 3);
  await expect(getTextbox(page, "Reps")).toHaveValue("3");
  await getTextbox(page, "Reps").fill("5");
  await performReps(page, 1);

  await expect(getTextbox(page, "Reps")).toHaveValue("6");
  await completeSet(page);
  await expect(page.getByTestId("done-set")).toHaveAccessibleName(
    /Sensor, edited$/,
  );
});

test("a new run during rest ends the rest and counts whole", async ({
  page,
}) => {
  await startPairedWorkout(page);
  await freezeDate(page);
  await performReps(page, 8);
  await completeSet(page);
  await advanceDate(page, 20);
  await performReps(page, 3);

  await expect(getTextbox(page, "Reps")).toHaveValue("3");
});

test.describe("after a lower weight ends the final set", () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: TEST_START });
    await startPairedWorkout(page);
    // The Summary opens on a timer, so a frozen date would not hold the window open.
    await pauseClock(page);
    for (let index = 0; index < 9; index++) {
      await page.clock.fastForward(60_000);
      await performReps(page, 10 + index);
      await expect(getTextbox(page, "Reps")).toHaveValue(String(10 + index));
    }
    await setDial(page, 5);
    await expect(getButton(page, /^Finish/)).toBeVisible();
  });

  test("the Summary opens once no drop set follows", async ({ page }) => {
    await page.clock.fastForward(15_000);
    await page.clock.resume();

    await expect(page.getByTestId("summary")).toBeVisible();
  });

  test("a run within the drop set window adds a set", async ({ page }) => {
    await page.clock.runFor(2_000);
    await performReps(page, 6);

    await expect(getTextbox(page, "Reps")).toHaveValue("6");
  });
});

test("two reps before a weight change are logged only on request", async ({
  page,
}) => {
  await startPairedWorkout(page);
  await performReps(page, 2);
  await setDial(page, 15);
  await expect(getTextbox(page, "Reps")).toHaveValue("0");
  await expect(page.getByTestId("done-set")).toHaveCount(0);
  await page.getByTestId("trial-offer").click();

  await expect(page.getByTestId("done-set")).toHaveAccessibleName(
    /2\s×\s10\skg/,
  );
});

test("the dumbbell logs nothing while the Player is minimized", async ({
  page,
}) => {
  await startPairedWorkout(page);
  await getButton(page, "Minimize").click();
  await expect(page.getByTestId("player")).toBeHidden();
  await performReps(page, 5);
  await setDial(page, 15);
  await page.getByTestId("resume-workout").click();

  await expect(getTextbox(page, "Weight")).toHaveValue("15");
  await expect(getTextbox(page, "Reps")).toHaveValue("0");
  await expect(page.getByTestId("done-set")).toHaveCount(0);
});

test("the live weight is shown during rest", async ({ page }) => {
  await startPairedWorkout(page);
  await performReps(page, 8);
  await completeSet(page);
  await setDial(page, 15);

  await expect(page.getByTestId("sensor-badge")).toHaveText("15 kg");
});

test("a per-side exercise shows the total and the reps per side", async ({
  page,
}) => {
  await startPairedWorkout(page);
  await getButton(page, "Swap Floor Press").click();
  await page.getByText("One-Arm Floor Press").click();
  await expect(page.getByText("0 in total")).toBeVisible();
  await performReps(page, 15);

  await expect(getTextbox(page, "Reps")).toHaveValue("8");
  await expect(page.getByText("15 in total")).toBeVisible();
});

test("a restart keeps the count and reconnects without a permission request", async ({
  page,
}) => {
  await startPairedWorkout(page);
  await performReps(page, 5);
  // Writes are serialized, so the count is stored once the added set is shown.
  await getButton(page, "Add a set").click();
  await expect(page.getByTestId("player")).toContainText("Set 1 of 4");
  const requestCount = await getPermissionRequestCount(page);

  await restartApp(page);
  await page.getByTestId("resume-workout").click();
  await expect(page.getByTestId("sensor-badge")).toBeVisible();
  await performReps(page, 3);

  await expect(getTextbox(page, "Reps")).toHaveValue("8");
  expect(await getPermissionRequestCount(page)).toBe(requestCount);
});

test("the Player of a manual model has no sensor controls", async ({
  page,
}) => {
  await openApp(page, { model: "manual_a" });
  await startWorkout(page);

  await expect(page.getByTestId("open-pairing")).toHaveCount(0);
  expect(await getPermissionRequestCount(page)).toBe(0);
});

test("only the focused screen has the open-pairing test id", async ({
  page,
}) => {
  await openApp(page, { model: "connected" });
  await getTab(page, "Settings").click();
  await getTab(page, "Home").click();
  await startWorkout(page);

  await expect(page.getByTestId("open-pairing")).toHaveCount(1);
});

test.describe("while following along", () => {
  test.beforeEach(async ({ page }) => {
    await startPairedWorkout(page);
    await freezeDate(page);
    await getButton(page, "Overview").click();
    await getSwitch(page, /^Follow along/).click();
    await expect(getSwitch(page, /^Follow along/)).toBeChecked();
    await getButton(page, "Close").last().click();
    await page.getByTestId("resume").click();
    await expect(page.getByTestId("hands-free-count")).toHaveText("0");
  });

  test("the banner says that the trainer counts", async ({ page }) => {
    await stopDumbbell(page);

    await expect(page.getByTestId("connection-banner")).toContainText(
      "The trainer counts for now.",
    );
  });

  test("a corrected count is completed, not paced again", async ({ page }) => {
    await performReps(page, 4);
    await stopDumbbell(page);
    await getTextbox(page, "Reps").fill("10");
    await expect(page.getByText("Enter by hand for now.")).toBeVisible();

    await expect(page.getByTestId("resume")).toHaveCount(0);
    await completeSet(page);
    await expect(page.getByTestId("done-set")).toHaveAccessibleName(/: 10 ×/);
  });
});

test.describe("at 360 × 640", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("the Player fits with the connection banner", async ({ page }) => {
    await startPairedWorkout(page);
    await stopDumbbell(page);
    await expect(page.getByTestId("connection-banner")).toBeVisible();

    await expect(getButton(page, "Add a set")).toBeInViewport({ ratio: 1 });
    await completeSet(page);
    await expect(page.getByTestId("up-next")).toBeInViewport({ ratio: 1 });
  });
});

test.describe("after End", () => {
  test.beforeEach(async ({ page }) => {
    await startPairedWorkout(page);
    await setDial(page, 15);
    await performReps(page, 8);
    await completeSet(page);
    await endWorkout(page);
    await performReps(page, 1);
  });

  test("a rep and a weight change log no set", async ({ page }) => {
    await setDial(page, 2.5);
    await saveWorkout(page);
    await getTab(page, "Journal").click();
    await expect(page.getByTestId("journal-row")).toContainText("120 kg");
  });

  test("counting resumes on return to the Player", async ({ page }) => {
    await getButton(page, "Back to the workout").click();
    await expect(page.getByTestId("summary")).toHaveCount(0);
    await performReps(page, 3);
    await expect(getTextbox(page, "Reps")).toHaveValue("3");
  });
});

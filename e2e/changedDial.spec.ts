import { expect, openApp, test } from "./support";
import { getButton, getTab, getTextbox } from "./support/locators";
import { logSet, startWorkout } from "./support/workout";

test("a retyped weight snaps to the new dial or the set's own weight", async ({
  page,
}) => {
  await openApp(page, { units: "lb", model: "manual_b" });
  await startWorkout(page);
  await logSet(page, { reps: 10, weight: 80 });
  await getButton(page, "Minimize").click();
  await getTab(page, "Settings").click();
  await getButton(page, /^Dumbbell model/).click();
  await page.getByRole("radio", { name: /Selector 52/ }).click();
  await page.getByTestId("mini-player").click();

  await page.getByTestId("done-set").click();
  await getTextbox(page, "Reps").last().fill("9");
  await getTextbox(page, "Weight").last().fill("325");
  await getButton(page, "Save").click();
  await expect(page.getByTestId("done-set")).toHaveText(/9 × 80/);
});

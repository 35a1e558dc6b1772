import { expect, openApp, test } from "./support";
import { importFile } from "./support/files";
import { getRadio, getTab } from "./support/locators";

const BENCH_PRESS_LOG = `Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time
2020-08-03,Bench Press,Chest,80,5,,,
2020-07-27,Dumbbell Bench Press,Chest,20,10,,,`;

test("the chart's exercise list distinguishes a custom exercise from a bundled one of the same name", async ({
  page,
}) => {
  await openApp(page, { units: "kg", lang: "en" });
  await getTab(page, "Journal").click();
  await importFile(page, BENCH_PRESS_LOG);
  await getRadio(page, "Progress").click();
  await page.getByTestId("chart-exercise").click();

  await expect(page.getByRole("dialog").getByRole("radio")).toHaveText([
    /^Bench PressYour own · Aug/,
    /^Bench PressJul/,
  ]);
});

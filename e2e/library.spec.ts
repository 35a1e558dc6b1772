import exercises from "../src/catalog/data/exercises.json";
import de from "../src/catalog/data/text/de.json";
import { expect, openApp, restartApp, test } from "./support";
import { openExercise, pickExercise } from "./support/library";
import {
  getButton,
  getHeading,
  getRadio,
  getTab,
  getTextbox,
} from "./support/locators";
import {
  endWorkout,
  logSet,
  openPreview,
  saveWorkout,
  startWorkout,
} from "./support/workout";

test("check 11: language", async ({ page }) => {
  await openApp(page, { lang: "de" });
  await getTab(page, "Übungen").click();
  await pickExercise(page, "Bankdrücken");

  const { cues, setup, breathing, mistake } = de["bench-press"];
  await expect(getHeading(page, "Bankdrücken")).toBeVisible();
  await expect(page.getByRole("listitem")).toContainText(cues);
  for (const text of [setup, breathing, mistake])
    await expect(page.getByText(text)).toBeVisible();
  await expect(
    page.getByRole("img", { name: /^Beanspruchte Muskeln: Brust, .*Trizeps/ }),
  ).toBeVisible();
});

test("search ignores accents and word order, and knows English names", async ({
  page,
}) => {
  await openApp(page, { lang: "fr" });
  await getTab(page, "Exercices").click();
  const search = getTextbox(page, "Rechercher un exercice");
  for (const query of ["couche developpe", "bench press"]) {
    await search.fill("zzz");
    await expect(page.getByText("Aucun exercice trouvé")).toBeVisible();
    await search.fill(query);
    await expect(
      page.getByText("Développé couché", { exact: true }),
    ).toBeInViewport();
  }
});

test("filters narrow the list, and an empty one leads back to all", async ({
  page,
}) => {
  await openApp(page, { lang: "en" });
  await getTab(page, "Exercises").click();
  await getRadio(page, "Chest").click();
  await page.getByRole("checkbox", { name: "No bench" }).click();
  await expect(page.getByTestId("exercise-row")).toHaveCount(
    exercises.filter(
      (entry) =>
        entry.muscleGroup === "chest" &&
        !entry.equipment.some((item) => item.endsWith("Bench")),
    ).length,
  );
  await expect(page.getByText("Bench Press")).toBeHidden();

  await page.getByRole("checkbox", { name: "Your own" }).click();
  await getButton(page, "Show all exercises").click();
  await expect(page.getByText("Bench Press")).toBeInViewport();
});

test("the equipment filter narrows the list", async ({ page }) => {
  await openApp(page, { lang: "en" });
  await getTab(page, "Exercises").click();
  await getButton(page, "Equipment").click();
  await getRadio(page, "Pull-up bar").click();
  await expect(page.getByTestId("exercise-row")).toHaveCount(
    exercises.filter(({ equipment }) => equipment.includes("pullUpBar")).length,
  );
});

test("a variation opens on its own page, and Back returns", async ({
  page,
}) => {
  await openApp(page, { lang: "en" });
  await openExercise(page, "Push-Up");
  await getButton(page, /^Easier/).click();
  await expect(getHeading(page, "Knee Push-Up")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Harder.*Decline Push-Up/)).toBeVisible();
});

test("a lift over the face shows its caution", async ({ page }) => {
  await openApp(page, { lang: "en" });
  await openExercise(page, "Skull Crusher");
  await expect(page.getByRole("note")).toContainText(
    "check the plates are locked",
  );
});

test("a search made far down the list shows its best match", async ({
  page,
}) => {
  await openApp(page, { lang: "en" });
  await getTab(page, "Exercises").click();
  await page.getByText("Bench Press").hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText("Bench Press")).not.toBeInViewport();
  await getTextbox(page, "Search exercises").fill("squat");
  await expect(page.getByText("Squat", { exact: true })).toBeInViewport();
});

test("the swap sheet lists the closest alternative first, with its thumbnail", async ({
  page,
}) => {
  await openApp(page, { lang: "en" });
  await openPreview(page);
  await getButton(page, "Swap Floor Fly").click();
  const firstRow = page
    .getByTestId("swap-sheet")
    .getByTestId("exercise-row")
    .first();
  await expect(firstRow).toContainText("Chest Fly");
  await expect(firstRow.locator("img")).toHaveAttribute("src", /chest-fly/);
});

test("an exercise shows the user's history and keeps their note", async ({
  page,
}) => {
  await openApp(page, { model: "manual_b", units: "lb", lang: "en" });
  await startWorkout(page);
  await logSet(page, { reps: 9, weight: 35 });
  await endWorkout(page);
  await saveWorkout(page);

  await openExercise(page, "Floor Press");
  await getButton(page, "Go to your progress").click();
  await expect(page.getByTestId("exercise-progress")).toBeInViewport();
  await expect(page.getByTestId("exercise-progress")).toContainText("35 lb");
  await getButton(page, "Add a note").click();
  await page.getByRole("dialog").getByRole("textbox").fill("Use the thick mat");
  await getButton(page, "Done").click();
  await expect(getButton(page, "Use the thick mat")).toBeVisible();

  await restartApp(page);
  await openExercise(page, "Floor Press");
  await expect(getButton(page, "Use the thick mat")).toBeVisible();
});

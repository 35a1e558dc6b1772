import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { expect, openApp, restartApp, test } from "./support";

const fixture = (name: string) =>
  readFileSync(`dev/fixtures/${name}.csv`, "utf8");
const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name });

async function openSettings(page: Page, parameters = {}) {
  await openApp(page, { units: "kg", lang: "en", ...parameters });
  await page.getByRole("tab").last().click();
}

async function choose(page: Page, content: string | Buffer, name = "log.csv") {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (
    await chooser
  ).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

async function download(page: Page, label: RegExp) {
  const started = page.waitForEvent("download");
  await button(page, label).click();
  const file = await started;
  return {
    name: file.suggestedFilename(),
    text: readFileSync(await file.path(), "utf8"),
  };
}

async function importHevy(page: Page, content = fixture("hevy")) {
  await button(page, "Import workouts").click();
  await choose(page, content);
  await button(page, "Import 4 sets").click();
  await expect(page.getByText("Import complete")).toBeVisible();
  await button(page, /^Back$/).click();
}

test("an import asks for the unit, takes corrections and can be undone", async ({
  page,
}) => {
  await openSettings(page);
  await button(page, "Import workouts").click();
  await choose(page, fixture("strong"));

  await expect(button(page, "Continue")).toBeDisabled();
  await page.getByRole("radio", { name: "Kilograms" }).click();
  await button(page, "Continue").click();
  await expect(page.getByTestId("file-summary")).toHaveText(
    /Jan 8, 2024 – Jan 17, 2024Workouts2Sets8Exercises6/,
  );
  await expect(page.getByTestId("skipped-rows")).toHaveText([
    /Rest timersRow 4/,
    /Time or distance.*Row 8/,
  ]);
  await expect(page.getByTestId("import-own")).toHaveText([
    /Hammer Curl \(Cable\)/,
    /Garage special/,
  ]);
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa"])
    .analyze();
  expect(violations).toEqual([]);

  await page.getByTestId("import-unsure").click();
  await page.getByRole("radio", { name: "With dumbbells" }).click();
  await button(page, "Done").click();

  await button(page, "Hammer Curl (Dumbbell)").click();
  await page.getByRole("switch", { name: "Halve the weights" }).click();
  await button(page, "Done").click();

  await button(page, "Hammer Curl (Cable)").click();
  await page.getByRole("radio", { name: "Shoulders" }).click();
  await button(page, "Done").click();

  await button(page, "Garage special").click();
  await button(page, "Choose an exercise").click();
  const picker = page.getByTestId("exercise-picker");
  await picker.locator("input").fill("dead bug");
  await picker.getByText("Dead Bug").click();
  await button(page, "Done").click();

  await button(page, /^Back$/).click();
  await expect(page.getByText("Discard your changes")).toBeVisible();
  await button(page, "Cancel").click();
  await button(page, "Import 8 sets").click();
  await button(page, "Open the journal").click();
  await expect(page.getByTestId("journal-row")).toHaveText([
    /Legs/,
    /Upper body/,
  ]);

  await page.getByRole("tab", { name: "Settings" }).click();
  const { text } = await download(page, /Export CSV/);
  expect(text).toContain("Hammer Curl,biceps,1,working,10,12.5,kg");
  expect(text).toContain("Hammer Curl (Cable),shoulders");
  expect(text).toContain(",squat,");
  expect(text).toContain(",dead-bug,");

  await button(page, "Import workouts").click();
  await button(page, "Undo the import of log.csv").click();
  await expect(page.getByText("2 workouts, 8 sets")).toBeVisible();
  await page.getByTestId("confirm").click();
  await expect(page.getByTestId("past-import")).toHaveCount(0);
  await button(page, /^Back$/).click();
  await button(page, "Export CSV").click();
  await expect(page.getByText("nothing to export")).toBeVisible();
});

test("the export keeps a formula as text, and neither file adds anything again", async ({
  page,
}) => {
  await openSettings(page);
  await importHevy(page, fixture("hevy").replace("Push Up", "=1+1"));
  const { name, text } = await download(page, /Export CSV/);
  expect(name).toMatch(/^detent-sets-[\d-]{10}\.csv$/);
  expect(text).toContain("2024-02-02 06:15:00,Push,'=1+1,");

  await button(page, "Import workouts").click();
  for (const content of [text, fixture("hevy")]) {
    await choose(page, content);
    await expect(
      page.getByText("Everything in this file is already"),
    ).toBeVisible();
    await button(page, "Done").click();
  }
});

test("a file that can't be read gets its reason", async ({ page }) => {
  await openSettings(page);
  await button(page, "Import workouts").click();
  for (const [content, reason] of [
    ["Date,Payee,Amount", "no header row from Strong"],
    [Buffer.from("Übung", "latin1"), "UTF-8"],
    [
      fixture("fitnotes").replace(/2024-03-../g, "01/02/2024"),
      /Row 2.*day or the month.*01\/02\/2024/,
    ],
  ] as const) {
    await choose(page, content);
    await expect(page.getByRole("alert")).toContainText(reason);
  }
});

test("a restore refuses a damaged file, names what is lost and asks", async ({
  page,
}) => {
  await openSettings(page, { history: 60 });
  const backup = await download(page, /^Back up/);
  await importHevy(page);

  await button(page, "Restore a backup").click();
  await choose(page, backup.text.slice(0, 500));
  await expect(page.getByRole("alert")).toContainText("cut short");

  const unlinked = JSON.parse(backup.text);
  unlinked.tables.import_matches.rows.push(["no such import", "a", "squat", 0]);
  await choose(page, JSON.stringify(unlinked));
  await button(page, /^Restore$/).click();
  await page.getByTestId("confirm").click();
  await expect(page.getByText("missing or impossible value")).toBeVisible();
  await button(page, /^Back$/).click();

  await choose(page, backup.text, backup.name);
  await expect(page.getByTestId("backup-losses")).toContainText("Workouts · 2");
  await button(page, /^Restore$/).click();
  await page.getByTestId("confirm").click();
  await expect(page.getByText("Your backup is restored.")).toBeVisible();

  await page.getByRole("tab", { name: "Settings" }).click();
  const after = await download(page, /^Back up/);
  expect(JSON.parse(after.text).tables).toEqual(JSON.parse(backup.text).tables);
});

test("a new phone restores from its first screen, in the backup's language", async ({
  page,
  browser,
  baseURL,
}) => {
  const oldPhone = await browser.newPage({ baseURL });
  await openSettings(oldPhone, { lang: "de", history: 60 });
  const backup = await download(oldPhone, /^Backup erstellen/);
  expect((await download(oldPhone, /^CSV/)).text).toContain("Date;Workout");
  await oldPhone.close();

  await openApp(page);
  await button(page, "Restore a backup").click();
  await choose(page, backup.text, backup.name);
  await expect(page.getByTestId("file-summary")).toContainText("Sets60");
  await button(page, /^Restore$/).click();
  await page.getByTestId("confirm").click();
  await expect(
    page.getByText("Dein Backup ist wiederhergestellt."),
  ).toBeVisible();
  await expect(page.getByRole("tab", { name: "Tagebuch" })).toBeVisible();

  await restartApp(page);
  await page.getByRole("tab", { name: "Tagebuch" }).click();
  await expect(page.getByTestId("journal-row").first()).toBeVisible();
});

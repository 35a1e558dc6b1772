import { expect, type Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { getButton, getRadio } from "./locators";

export function readFixture(
  tracker: "strong" | "hevy" | "fitnotes" | "detent",
) {
  return readFileSync(`dev/fixtures/${tracker}.csv`, "utf8");
}

export async function chooseFile(
  page: Page,
  content: string | Buffer,
  name = "log.csv",
) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose a file").click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: "text/plain",
    buffer: Buffer.from(content),
  });
}

export async function downloadFile(page: Page, buttonName: RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, buttonName).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: readFileSync(await download.path(), "utf8"),
  };
}

/** Starts and ends in Settings. `content` must state its weight unit. */
export async function importFile(page: Page, content: string) {
  await getButton(page, /^Import workouts/).click();
  await chooseFile(page, content);
  await confirmImport(page);
}

/** Answers "One dumbbell" if the import preview waits for that answer. */
export async function answerPairQuestion(page: Page) {
  if (await getButton(page, /^Import [\d,]+ sets?/).isDisabled())
    await getRadio(page, /^One dumbbell/).click();
}

/** Goes from the import preview back to Settings. */
export async function confirmImport(page: Page) {
  await answerPairQuestion(page);
  await getButton(page, /^Import \d+ sets?/).click();
  await expect(page.getByText("Import complete")).toBeVisible();
  await getButton(page, "Back").click();
}

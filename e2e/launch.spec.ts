import { MIGRATIONS } from "../src/db/migrate";
import { expect, openApp, restartApp, setForeground, test } from "./support";
import { getButton, getHeading, getTab, getTextbox } from "./support/locators";
import { setDatabaseVersion } from "./support/storage";

test("a second tab explains itself in the user's language, and opens once the first is closed", async ({
  page,
  context,
}) => {
  await openApp(page, { lang: "de" });
  const secondTab = await context.newPage();
  await openApp(secondTab);
  await expect(
    getHeading(secondTab, "Dein Tagebuch lässt sich nicht öffnen"),
  ).toBeVisible();
  await expect(secondTab.getByText("in another tab")).toBeVisible();

  await page.close();
  // The closed tab's SQLite worker holds the file until it has exited.
  const retryButton = getButton(secondTab, "Erneut versuchen");
  await expect(async () => {
    if (await retryButton.isVisible()) await retryButton.click();
    await expect(getTab(secondTab, "Einstellungen")).toBeVisible();
  }).toPass();
});

test("a database from a newer version is refused and left whole", async ({
  page,
}) => {
  await openApp(page, { model: "manual_b" });
  await setDatabaseVersion(page, 999);
  await restartApp(page);
  await expect(getHeading(page, "Detent needs an update")).toBeVisible();
  await restartApp(page);
  await expect(getHeading(page, "Detent needs an update")).toBeVisible();

  await setDatabaseVersion(page, MIGRATIONS.length + 1);
  await restartApp(page);
  await getTab(page, "Settings").click();
  await expect(getButton(page, "Dumbbell model Selector 90")).toBeVisible();
});

test("Home's first render includes the last workout", async ({ page }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.firstHomeText ??=
        document.querySelector("[data-testid=home]")?.textContent;
    }).observe(document, { subtree: true, childList: true });
  });

  await openApp(page, { history: 100 });

  expect(await page.evaluate(() => window.firstHomeText)).toContain("Volume");
});

test.describe("a change of the system language", () => {
  async function switchSystemToGerman(page) {
    await setForeground(page, false);
    const setLanguages = () =>
      void Object.defineProperty(navigator, "languages", { value: ["de-DE"] });
    await page.evaluate(setLanguages);
    await page.addInitScript(setLanguages);
    await setForeground(page, true);
  }

  test.beforeEach(({ page }) => openApp(page, { model: "manual_a" }));

  test("applies on returning to the app", async ({ page }) => {
    await switchSystemToGerman(page);
    await expect(getTab(page, "Einstellungen")).toBeVisible();
  });

  test("waits until an open editor is closed", async ({ page }) => {
    await getTab(page, "Exercises").click();
    await getButton(page, "New exercise").click();
    await getTextbox(page, "Name").fill("Halo");
    await switchSystemToGerman(page);

    await getButton(page, "Back").click();
    await getButton(page, "Discard").click();
    await expect(getTab(page, "Einstellungen")).toBeVisible();
  });
});

import type { Page } from "@playwright/test";

/** Makes the next transaction fail at COMMIT, as it would on a full disk. */
export async function failNextWrite(page: Page) {
  await page.evaluate(() => {
    const postMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source === "COMMIT") {
        message.data.source = "SELECT * FROM missing_table";
        Worker.prototype.postMessage = postMessage;
      }
      postMessage.call(this, message);
    };
  });
}

/** Makes every statement that is compiled from now on fail, as it would on a damaged file. */
export async function failNewStatements(page: Page) {
  await page.evaluate(() => {
    const postMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.type === "prepare")
        message.data.source = "SELECT * FROM missing_table";
      postMessage.call(this, message);
    };
  });
}

/** Makes the database fail to open at every later launch. */
export async function failDatabaseOpen(page: Page) {
  await page.addInitScript(() => {
    const postMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.includes("PRAGMA journal_mode"))
        message.data.source = "SELECT * FROM missing_table";
      postMessage.call(this, message);
    };
  });
}

/** Sets the database's user_version at the next launch, before the app reads it. */
export async function setDatabaseVersion(page: Page, version: number) {
  await page.evaluate(
    (value) => sessionStorage.setItem("userVersion", value),
    String(version),
  );
  await page.addInitScript(() => {
    const userVersion = sessionStorage.getItem("userVersion");
    if (userVersion === null) return;
    sessionStorage.removeItem("userVersion");
    const postMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.includes("PRAGMA journal_mode"))
        message.data.source += `PRAGMA user_version = ${userVersion};`;
      postMessage.call(this, message);
    };
  });
}

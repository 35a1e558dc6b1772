import { expect, type Page } from "@playwright/test";

declare global {
  interface Window {
    pendingDatabaseCallCount: number;
  }
}

/** SQLite runs in a worker, which answers each call with one message. */
export async function countDatabaseCalls(page: Page) {
  await page.addInitScript(() => {
    window.pendingDatabaseCallCount = 0;
    const countAnswer = () => window.pendingDatabaseCallCount--;
    const postMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      window.pendingDatabaseCallCount++;
      this.addEventListener("message", countAnswer);
      postMessage.call(this, message);
    };
  });
}

/** Waits for the writes that no screen reports, such as a typed value's. */
export function waitForIdleDatabase(page: Page) {
  return expect
    .poll(() => page.evaluate(() => window.pendingDatabaseCallCount))
    .toBe(0);
}

/** Makes the next transaction fail at COMMIT, as it would on a full disk. */
export async function failNextWrite(page: Page) {
  await waitForIdleDatabase(page);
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

/** Keeps every later transaction pending at COMMIT. */
export async function stallWrites(page: Page) {
  await page.evaluate(() => {
    const postMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source !== "COMMIT") postMessage.call(this, message);
    };
  });
}

/**
 * Delays every database call, so that a transfer of any size shows the progress
 * bar named `label`. Once that bar is shown, every call stays pending, until the returned function is called.
 */
export async function stallAtProgressBar(page: Page, label: string) {
  const resume = await page.evaluateHandle((value) => {
    const DELAY_MS = 20;
    const selector = `[role=progressbar][aria-label="${value}"]`;
    const postMessage = Worker.prototype.postMessage;
    const heldCalls: (() => void)[] = [];
    Worker.prototype.postMessage = function (message) {
      const send = () => postMessage.call(this, message);
      if (document.querySelector(selector)) heldCalls.push(send);
      else setTimeout(send, DELAY_MS);
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const send of heldCalls) send();
    };
  }, label);
  return () => resume.evaluate((resumeCalls) => resumeCalls());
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

/** Runs `script` at the next launch, before the app reads the database. */
export async function runSqlAtNextLaunch(page: Page, script: string) {
  await page.evaluate(
    (value) => sessionStorage.setItem("launchSql", value),
    script,
  );
  await page.addInitScript(() => {
    const launchSql = sessionStorage.getItem("launchSql");
    if (launchSql === null) return;
    const postMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.includes("PRAGMA journal_mode")) {
        // A launch that finds the file locked leaves the script to the next.
        sessionStorage.removeItem("launchSql");
        message.data.source += launchSql;
      }
      postMessage.call(this, message);
    };
  });
}

export function setDatabaseVersion(page: Page, version: number) {
  return runSqlAtNextLaunch(page, `PRAGMA user_version = ${version};`);
}

/** Keeps later transactions pending at COMMIT, until the returned function is called. */
export async function pauseWrites(page: Page) {
  const resume = await page.evaluateHandle(() => {
    const postMessage = Worker.prototype.postMessage;
    const heldCalls: (() => void)[] = [];
    Worker.prototype.postMessage = function (message) {
      const send = () => postMessage.call(this, message);
      if (message.data?.source === "COMMIT") heldCalls.push(send);
      else send();
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const send of heldCalls) send();
    };
  });
  return () => resume.evaluate((resumeWrites) => resumeWrites());
}

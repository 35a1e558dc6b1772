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

/** Closes the app, overwrites its database's user_version and returns the previous value. */
export async function setDatabaseVersion(page: Page, version: number) {
  await page.route("**/closed", (route) =>
    route.fulfill({
      contentType: "text/html",
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto("/closed");
  return page.evaluate(async (newVersion) => {
    const USER_VERSION_OFFSET = 60;
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle("expo-sqlite");
    for await (const handle of directory.values()) {
      const bytes = await (await handle.getFile()).arrayBuffer();
      const headerOffset = new TextDecoder("latin1")
        .decode(bytes)
        .indexOf("SQLite format 3");
      if (headerOffset === -1) continue;
      const field = new DataView(bytes, headerOffset + USER_VERSION_OFFSET);
      const previousVersion = field.getInt32(0);
      field.setInt32(0, newVersion);
      // The SQLite worker keeps its file lock briefly after the page unloads.
      let writer;
      while (!writer) writer = await handle.createWritable().catch(() => null);
      await writer.write(bytes);
      await writer.close();
      return previousVersion;
    }
    throw new Error('No SQLite file in the OPFS directory "expo-sqlite".');
  }, version);
}

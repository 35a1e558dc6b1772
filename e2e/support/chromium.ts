import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

export function findChromium(): string {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
      existsSync,
    );
  if (!found) {
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH.",
    );
  }
  return found;
}

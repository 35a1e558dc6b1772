import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) =>
      directories.map((directory) => join(directory, name)),
    ).find(existsSync);
  if (!found) {
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH.",
    );
  }
  return found;
}

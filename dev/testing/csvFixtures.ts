import { readFileSync } from "node:fs";

export function readCsvFixture(tracker: string): string {
  return readFileSync(`dev/fixtures/${tracker}.csv`, "utf8");
}

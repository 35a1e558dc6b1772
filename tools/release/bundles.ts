import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { expo, PRODUCTION } from "./expo";

export interface Bundle {
  platform: string;
  bytes: number;
  /** Every file in the bundle, relative to the repository. */
  sources: string[];
}

const OUTPUT = "dist";

/** The hermes-compiler package has a Linux binary for x64 only. */
const HAS_HERMES_COMPILER =
  process.platform !== "linux" || process.arch === "x64";

function readJson<Shape>(file: string): Shape {
  return JSON.parse(readFileSync(join(OUTPUT, file), "utf8")) as Shape;
}

/** Compiles the release entry to Hermes bytecode, which needs no platform SDK. */
export function exportBundles(): Bundle[] {
  expo(
    [
      "export",
      "-p",
      "ios",
      "-p",
      "android",
      ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
      "--source-maps",
      "--output-dir",
      OUTPUT,
    ],
    PRODUCTION,
  );
  const { fileMetadata } = readJson<{
    fileMetadata: Record<string, { bundle: string }>;
  }>("metadata.json");
  return Object.entries(fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    bytes: statSync(join(OUTPUT, bundle)).size,
    sources: readJson<{ sources: string[] }>(`${bundle}.map`).sources.map(
      (source) => source.replace(/^\//, ""),
    ),
  }));
}

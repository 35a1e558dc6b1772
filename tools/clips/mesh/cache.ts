import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";
import { deserialize, serialize } from "node:v8";
import { MUSCLES } from "../../../src/catalog/types";
import { TOOL_ROOT, inProject } from "../paths";
import type { Meshes } from "./types";

const SOURCE_FOLDERS = ["figure", "math", "mesh", "props", "shapes"];

function sourceHash(): string {
  const hash = createHash("sha256").update(MUSCLES.join());
  for (const folder of SOURCE_FOLDERS) {
    const names = readdirSync(join(TOOL_ROOT, folder), {
      recursive: true,
      encoding: "utf8",
    });
    for (const name of names.filter((file) => /\.(ts|json)$/.test(file)).sort())
      hash.update(readFileSync(join(TOOL_ROOT, folder, name)));
  }
  return hash.digest("hex").slice(0, 16);
}

async function loadMeshes(): Promise<Meshes> {
  const file = inProject(".cache", "clips", `meshes-${sourceHash()}.bin`);
  if (!existsSync(file)) {
    console.error("Baking the meshes…");
    // Imported late: merely loading the figure inflates its muscles.
    const { bake } = await import("./bake");
    const draft = `${file}.${process.pid}`;
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(draft, serialize(bake()));
    renameSync(draft, file);
  }
  return deserialize(readFileSync(file)) as Meshes;
}

export const MESHES = await loadMeshes();

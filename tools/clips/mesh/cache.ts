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
import type { MESH_GROUPS } from "./bake";
import type { Meshes } from "./types";

type MeshGroup = keyof typeof MESH_GROUPS;

const SHARED_DIRECTORIES = ["figure", "math", "mesh", "shapes"];
const GROUP_DIRECTORIES: Record<MeshGroup, string[]> = {
  man: ["figure/lofts", "figure/man"],
  woman: ["figure/lofts", "figure/woman"],
  props: ["props"],
};

function hashSources(group: MeshGroup): string {
  const hash = createHash("sha256").update(MUSCLES.join());
  const files = [...SHARED_DIRECTORIES, ...GROUP_DIRECTORIES[group]]
    .flatMap((directory) =>
      readdirSync(join(TOOL_ROOT, directory), { withFileTypes: true }),
    )
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  for (const file of files.sort()) hash.update(readFileSync(file));
  return hash.digest("hex").slice(0, 16);
}

async function loadMeshGroup(group: MeshGroup): Promise<Partial<Meshes>> {
  const file = inProject(
    ".cache",
    "clips",
    `${group}-${hashSources(group)}.bin`,
  );
  if (!existsSync(file)) {
    console.error(`Baking the ${group}…`);
    // Imported late, because only a cache miss needs the modelling code.
    const { MESH_GROUPS } = await import("./bake");
    const draft = `${file}.${process.pid}`;
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(draft, serialize(MESH_GROUPS[group]()));
    renameSync(draft, file);
  }
  return deserialize(readFileSync(file)) as Partial<Meshes>;
}

export const MESHES = {
  ...(await loadMeshGroup("man")),
  ...(await loadMeshGroup("woman")),
  ...(await loadMeshGroup("props")),
} as Meshes;

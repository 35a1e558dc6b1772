import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { groupBy } from "../../src/utils/collections";
import type { Bundle } from "./bundles";

export const LICENCES_FILE = "src/navigation/screens/about/licences.json";

interface Licences {
  /** Packages with the same terms share one text. */
  texts: string[];
  packages: { name: string; licence: string; text: number }[];
}

function describe(folder: string): {
  name: string;
  licence: string;
  terms: string;
} {
  const { name, license } = JSON.parse(
    readFileSync(join(folder, "package.json"), "utf8"),
  ) as { name: string; license?: string };
  const terms = readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => readFileSync(join(folder, file), "utf8"))
    .join("\n\n")
    // The files are wrapped for a terminal, and a phone wraps them itself.
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n")
    .trim();
  return { name, licence: license ?? "", terms };
}

/** The licences of the packages whose code is in the bundles. */
export function collectLicences(bundles: readonly Bundle[]): Licences {
  const folders = new Set(
    bundles.flatMap(({ sources }) =>
      sources.flatMap(
        (source) =>
          /^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/.exec(source) ?? [],
      ),
    ),
  );
  const found = [
    ...groupBy([...folders].sort().map(describe), ({ name }) => name).values(),
  ]
    .map(([first]) => first)
    .sort((a, b) => a.name.localeCompare(b.name, "en"));
  const texts = [...new Set(found.map(({ terms }) => terms))];
  return {
    texts,
    packages: found.map(({ name, licence, terms }) => ({
      name,
      licence,
      text: texts.indexOf(terms),
    })),
  };
}

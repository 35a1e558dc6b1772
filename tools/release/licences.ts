import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { groupBy } from "../../src/utils/collections";

export const LICENCES_FILE = "src/navigation/screens/about/licences.json";

const PACKAGE_DIRECTORY = /^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE = /Copyright .+/;
/** A copy of the standard MIT terms, for packages that declare them and ship no file. */
const MIT_TEMPLATE_FILE = "node_modules/react/LICENSE";

interface Licences {
  /** Packages with the same terms share one text. */
  texts: string[];
  packages: { name: string; licence: string; text: number }[];
}

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

function readText(file: string): string {
  return readFileSync(file, "utf8");
}

/** Builds the notice from `author`, or else takes it from a file header in `directory`. */
function findCopyrightLine(
  directory: string,
  { author }: PackageManifest,
): string | undefined {
  const authorName =
    typeof author === "string" ? author.replace(/ [<(].*/, "") : author?.name;
  if (authorName) return `Copyright (c) ${authorName}`;
  const sourceTexts = readdirSync(directory, {
    recursive: true,
    encoding: "utf8",
  })
    .filter((file) => /\.(js|ts|flow)$/.test(file))
    .sort()
    .map((file) => readText(join(directory, file)));
  return COPYRIGHT_LINE.exec(sourceTexts.join("\n"))?.[0];
}

function readTerms(directory: string, manifest: PackageManifest): string {
  const files = readdirSync(directory).filter((file) =>
    /^(licen[cs]e|notice)/i.test(file),
  );
  if (files.length > 0)
    return files.map((file) => readText(join(directory, file))).join("\n\n");

  const copyrightLine = findCopyrightLine(directory, manifest);
  if (manifest.license !== "MIT" || !copyrightLine)
    throw new Error(
      `${manifest.name} has no licence file, and its terms cannot be derived.`,
    );
  return readText(MIT_TEMPLATE_FILE).replace(COPYRIGHT_LINE, copyrightLine);
}

/** Licence files are wrapped for a terminal, and a phone wraps text itself. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n")
    .trim();
}

/** The licences of the packages that have a file in `sources`. */
export function collectLicences(sources: readonly string[]): Licences {
  const directories = new Set(
    sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source) ?? []),
  );
  const installations = [...directories].sort().map((directory) => {
    const manifest = JSON.parse(
      readText(join(directory, "package.json")),
    ) as PackageManifest;
    return {
      ...manifest,
      terms: unwrapParagraphs(readTerms(directory, manifest)),
    };
  });
  const packages = [...groupBy(installations, ({ name }) => name).values()]
    .map(([first]) => first)
    .sort((a, b) => a.name.localeCompare(b.name, "en"));
  const texts = [...new Set(packages.map(({ terms }) => terms))];
  return {
    texts,
    packages: packages.map(({ name, license = "", terms }) => ({
      name,
      licence: license,
      text: texts.indexOf(terms),
    })),
  };
}

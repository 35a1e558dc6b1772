import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { groupBy, sumBy } from "../utils/collections";
import { EXERCISE_METADATA } from "./exercises";

const MEGABYTE = 1_000_000;

describe.each([
  {
    kind: "clips",
    directory: "../../media",
    extension: ".mp4",
    budget: 50,
    names: EXERCISE_METADATA.flatMap(({ videoPath }) =>
      ["light", "dark"].map((theme) =>
        path.normalize(String(videoPath).replace("{theme}", theme)),
      ),
    ),
  },
  {
    kind: "thumbnails",
    directory: "thumbnails",
    extension: ".webp",
    budget: 2,
    names: EXERCISE_METADATA.map(({ id }) => `${id}.webp`),
  },
])("$kind", ({ directory, extension, budget, names }) => {
  const at = (name: string) => path.join(__dirname, directory, name);
  const getSize = (name: string) =>
    existsSync(at(name)) ? statSync(at(name)).size : 0;

  test("no exercise lacks one", () => {
    expect(names.filter((name) => getSize(name) === 0)).toEqual([]);
  });

  test("none is left over from an exercise that is gone", () => {
    const files = readdirSync(at("."), { recursive: true, encoding: "utf8" });
    expect(
      files.filter((file) => file.endsWith(extension) && !names.includes(file)),
    ).toEqual([]);
  });

  test("no two are the same", () => {
    const byContent = groupBy(names.filter(getSize), (name) =>
      createHash("sha256")
        .update(readFileSync(at(name)))
        .digest("hex"),
    );
    expect([...byContent.values()].filter((same) => same.length > 1)).toEqual(
      [],
    );
  });

  test(`together they fit in ${budget} MB`, () => {
    expect(sumBy(names, getSize)).toBeLessThanOrEqual(budget * MEGABYTE);
  });
});

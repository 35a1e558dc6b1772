import { readdirSync, statSync } from "node:fs";
import { join, sep } from "node:path";

export const MEDIA_DIRECTORY = "media";
export const CLIP_MANIFEST_FILE = "src/catalog/data/clips.json";

/** Returns the size in bytes of each clip in `MEDIA_DIRECTORY`, by its URL path. */
export function measureClips(): Record<string, number> {
  return Object.fromEntries(
    readdirSync(MEDIA_DIRECTORY, { recursive: true, encoding: "utf8" })
      .filter((file) => file.endsWith(".mp4"))
      .sort()
      .map((file) => [
        file.replaceAll(sep, "/"),
        statSync(join(MEDIA_DIRECTORY, file)).size,
      ]),
  );
}

import { writeFileSync } from "node:fs";
import { CLIP_MANIFEST_FILE, measureClips } from "./clipManifest";

writeFileSync(
  CLIP_MANIFEST_FILE,
  `${JSON.stringify(measureClips(), null, 2)}\n`,
);

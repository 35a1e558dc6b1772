import { statSync } from "node:fs";
import { EXERCISES, clipsNamed } from "../catalog";
import { THEMES } from "../output/pictures";
import { verifyVideo } from "../output/verifyVideo";
import { thumbnailFile, videoFile, writeClip } from "../output/writeClip";

const BUDGET_KB = { videos: 50_000, thumbnails: 2000 };

function kilobytes(files: string[]): number {
  const sizes = files.map(
    (file) => statSync(file, { throwIfNoEntry: false })?.size ?? 0,
  );
  return Math.round(sizes.reduce((sum, size) => sum + size, 0) / 1000);
}

const names = process.argv.slice(2);
if (names.length === 0)
  throw new Error("Usage: npm run clips:render -- <ids or groups>");

for (const clip of clipsNamed(names)) {
  const { id } = clip.exercise;
  await writeClip(clip);
  const faults = THEMES.flatMap((theme) =>
    verifyVideo(videoFile(id, theme), theme).map(
      (fault) => `${theme} ${fault}`,
    ),
  );
  const sizes = THEMES.map(
    (theme) => `${theme} ${kilobytes([videoFile(id, theme)])} kB`,
  );
  console.log(
    `${id}: ${faults.length > 0 ? `FAILED ${faults.join(", ")}` : "ok"} (${sizes.join(", ")})`,
  );
  if (faults.length > 0) process.exitCode = 1;
}

const videos = kilobytes(
  EXERCISES.flatMap(({ id }) => THEMES.map((theme) => videoFile(id, theme))),
);
const thumbnails = kilobytes(EXERCISES.map(({ id }) => thumbnailFile(id)));
console.log(
  `All videos: ${videos} of ${BUDGET_KB.videos} kB. All thumbnails: ${thumbnails} of ${BUDGET_KB.thumbnails} kB.`,
);
if (videos > BUDGET_KB.videos || thumbnails > BUDGET_KB.thumbnails)
  process.exitCode = 1;

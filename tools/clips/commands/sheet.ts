import { ENGLISH, clipsNamed } from "../catalog";
import { writeSheet } from "../output/writeSheet";

const [file, ...names] = process.argv.slice(2);
if (!file || names.length === 0)
  throw new Error("Usage: npm run clips:sheet -- sheet.png <ids or groups>");

const clips = clipsNamed(names);
await writeSheet(clips, file);
for (const { exercise } of clips) {
  const text = ENGLISH[exercise.id];
  if (text)
    console.log([`${exercise.id}: ${text.setup}`, ...text.cues].join("\n  - "));
}

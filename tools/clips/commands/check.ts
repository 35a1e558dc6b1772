import { EXERCISES, clipsNamed } from "../catalog";
import { checkClip } from "../checks/checkClip";
import { checkCoverage } from "../checks/coverage";
import { MOTIONS } from "../motions";

const names = process.argv.slice(2);
const allIds = EXERCISES.map(({ id }) => id);

for (const clip of clipsNamed(
  names.length > 0 ? names : allIds.filter((id) => id in MOTIONS),
)) {
  process.stdout.write(`${clip.exercise.id}: `);
  const failures = checkClip(clip);
  console.log(failures.size > 0 ? "FAILED" : "ok");
  for (const [check, { message }] of failures)
    console.log(`  ${check}: ${message}`);
  if (failures.size > 0) process.exitCode = 1;
}

for (const error of names.length > 0 ? [] : checkCoverage(allIds, MOTIONS)) {
  console.log(`FAILED: ${error}`);
  process.exitCode = 1;
}

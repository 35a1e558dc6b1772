import { EXERCISES, clipsNamed } from "../catalog";
import { MOTIONS } from "../motions";
import { measureBodyFill } from "../render/bodyFill";

const MIN_MEDIAN_FILL = 0.45;

function formatPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(1)}%`;
}

const names = process.argv.slice(2);
const allIds = EXERCISES.map(({ id }) => id).filter((id) => id in MOTIONS);
const results = clipsNamed(names.length > 0 ? names : allIds)
  .map((clip) => ({ id: clip.exercise.id, fill: measureBodyFill(clip) }))
  .sort((a, b) => a.fill - b.fill);
for (const { id, fill } of results)
  console.log(`${id}: ${formatPercent(fill)}`);

const median = results[Math.floor((results.length - 1) / 2)]!.fill;
console.log(`Median: ${formatPercent(median)}`);
if (names.length === 0 && median < MIN_MEDIAN_FILL) {
  console.log(`FAILED: the median is below ${formatPercent(MIN_MEDIAN_FILL)}`);
  process.exitCode = 1;
}

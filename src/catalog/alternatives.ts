import { sumBy } from "../utils/collections";
import { bundledFacts } from "./exercises";
import { muscleIntensity } from "./muscles";
import { LEVELS, MUSCLES, type ExerciseFacts } from "./types";

/** For an alternative that is two levels harder. It exceeds any similarity score. */
const TOO_HARD_PENALTY = 100;

/** From 0, for no muscle in common, to 1. */
function sharedWork(a: ExerciseFacts, b: ExerciseFacts): number {
  const [inA, inB] = [muscleIntensity([a]), muscleIntensity([b])];
  const total = (pick: typeof Math.min): number =>
    sumBy(MUSCLES, (muscle) => pick(inA[muscle] ?? 0, inB[muscle] ?? 0));
  return total(Math.min) / total(Math.max);
}

/** An id's last word is its movement ("press"), and counts for more than the rest ("floor"). */
function sharedWords(a: ExerciseFacts, b: ExerciseFacts): number {
  const [inA, inB] = [a.id.split("-"), b.id.split("-")];
  const shared = inA.filter((word) => inB.includes(word)).length;
  return shared + (inA.at(-1) === inB.at(-1) ? 5 : 0);
}

function scoreSimilarity(
  original: ExerciseFacts,
  other: ExerciseFacts,
): number {
  // An own exercise has only default muscles and pattern, so it ranks last.
  if (!bundledFacts(other.id)) return Number.MIN_SAFE_INTEGER;
  const levelsHarder =
    LEVELS.indexOf(other.level) - LEVELS.indexOf(original.level);
  return (
    10 * sharedWork(original, other) +
    3 * Number(other.pattern === original.pattern) +
    0.5 * sharedWords(original, other) +
    Number(other.perSide === original.perSide) -
    (levelsHarder >= 2 ? TOO_HARD_PENALTY : Math.max(0, levelsHarder))
  );
}

/** What can take an exercise's place: its own muscle group, the closest first. */
export function alternativesTo<Entry extends ExerciseFacts>(
  original: ExerciseFacts,
  exercises: readonly Entry[],
  {
    hasBench,
    excludeIds = [],
  }: { hasBench: boolean; excludeIds?: readonly string[] },
): Entry[] {
  return exercises
    .filter(
      ({ id, muscleGroup, needsBench }) =>
        muscleGroup === original.muscleGroup &&
        (hasBench || !needsBench) &&
        id !== original.id &&
        !excludeIds.includes(id),
    )
    .sort(
      (a, b) => scoreSimilarity(original, b) - scoreSimilarity(original, a),
    );
}

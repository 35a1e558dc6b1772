import { sumBy } from "../utils/collections";
import { memoize } from "../utils/memoize";
import replacements from "./data/replacements.json";
import { needsGymEquipment } from "./equipment";
import { EXERCISE_METADATA, findBundledMetadata } from "./exercises";
import { getMuscleIntensity } from "./muscles";
import { LEVELS, MUSCLES, type ExerciseMetadata } from "./types";

/** For an alternative that is two levels harder. It exceeds any similarity score. */
const TOO_HARD_PENALTY = 100;

const PREFERRED_REPLACEMENT_IDS: Record<string, string[]> = replacements;

/** From 0, for no muscle in common, to 1. */
function getMuscleOverlap(a: ExerciseMetadata, b: ExerciseMetadata): number {
  const [inA, inB] = [getMuscleIntensity([a]), getMuscleIntensity([b])];
  const total = (pick: typeof Math.min): number =>
    sumBy(MUSCLES, (muscle) => pick(inA[muscle] ?? 0, inB[muscle] ?? 0));
  return total(Math.min) / total(Math.max);
}

/** Ids name their qualifiers, such as "incline" or "hammer". */
function countSharedWords(a: ExerciseMetadata, b: ExerciseMetadata): number {
  const wordsOfB = b.id.split("-");
  return a.id.split("-").filter((word) => wordsOfB.includes(word)).length;
}

/** Higher where `other` is a closer replacement for `original`. */
function scoreSimilarity(
  original: ExerciseMetadata,
  other: ExerciseMetadata,
): number {
  // A custom exercise has only default muscles and pattern, so it ranks last.
  if (other.family === null) return Number.MIN_SAFE_INTEGER;
  const scoreMatch = (field: keyof ExerciseMetadata): number =>
    Number(other[field] === original[field]);
  const levelsHarder =
    LEVELS.indexOf(other.level) - LEVELS.indexOf(original.level);
  const addsEquipment =
    needsGymEquipment(other) && !needsGymEquipment(original);
  return (
    10 * getMuscleOverlap(original, other) +
    5 * scoreMatch("family") +
    3 * scoreMatch("metric") +
    3 * scoreMatch("loadType") +
    2 * scoreMatch("pattern") +
    2 * scoreMatch("perSide") +
    scoreMatch("dumbbells") +
    0.5 * countSharedWords(original, other) -
    0.5 * Number(addsEquipment) -
    (levelsHarder >= 2 ? TOO_HARD_PENALTY : Math.max(0, levelsHarder))
  );
}

/** Warm-ups and stretches are too few to divide by muscle group. */
function hasSamePurpose(a: ExerciseMetadata, b: ExerciseMetadata): boolean {
  return (
    a.category === b.category &&
    (a.category !== "strength" || a.muscleGroup === b.muscleGroup)
  );
}

/** The exercises that can replace `original`, the closest first. */
export function findAlternatives<Entry extends ExerciseMetadata>(
  original: ExerciseMetadata,
  exercises: readonly Entry[],
  excludeIds: readonly string[] = [],
): Entry[] {
  return exercises
    .filter(
      (other) =>
        hasSamePurpose(original, other) &&
        other.id !== original.id &&
        !excludeIds.includes(other.id),
    )
    .sort(
      (a, b) => scoreSimilarity(original, b) - scoreSimilarity(original, a),
    );
}

/** The catalog's own first choices for replacing `original`, in order. */
export function getPreferredReplacements(
  original: ExerciseMetadata,
): ExerciseMetadata[] {
  const ids = PREFERRED_REPLACEMENT_IDS[original.id] ?? [];
  return ids.flatMap((id) => findBundledMetadata(id) ?? []);
}

/** Whether `other` may replace `original` without the user choosing it. */
function isSuitableReplacement(
  original: ExerciseMetadata,
  other: ExerciseMetadata,
): boolean {
  if (other.id === original.id || other.category !== original.category)
    return false;
  if (other.cautions.includes("plateContact")) return false;
  if (other.level === "advanced" && original.level !== "advanced") return false;
  const [mainMuscle] = other.primaryMuscles;
  if (original.muscleGroup === "full_body")
    return original.primaryMuscles.some((muscle) => muscle === mainMuscle);
  if (other.muscleGroup === original.muscleGroup)
    return getMuscleOverlap(original, other) > 0;
  return (
    other.muscleGroup !== "full_body" &&
    (other.family === original.family ||
      mainMuscle === original.primaryMuscles[0])
  );
}

/** The bundled exercises that can stand in for `original` in a fitted workout, the closest first. */
export const rankReplacements = memoize(
  (original: ExerciseMetadata): ExerciseMetadata[] =>
    EXERCISE_METADATA.filter((other) => isSuitableReplacement(original, other))
      .map((other) => ({ other, score: scoreSimilarity(original, other) }))
      .sort((a, b) => b.score - a.score)
      .map(({ other }) => other),
);

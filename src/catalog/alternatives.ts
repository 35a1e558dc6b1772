import { sumBy } from "../utils/collections";
import { muscleIntensity } from "./muscles";
import { LEVELS, MUSCLES, type ExerciseFacts } from "./types";

/** From 0, for no muscle in common, to 1. */
function sharedWork(a: ExerciseFacts, b: ExerciseFacts): number {
  const [inA, inB] = [muscleIntensity([a]), muscleIntensity([b])];
  const total = (pick: typeof Math.min): number =>
    sumBy(MUSCLES, (muscle) => pick(inA[muscle] ?? 0, inB[muscle] ?? 0));
  return total(Math.min) / total(Math.max);
}

/** An id ends in its movement: "press", "fly", "row". */
function movement({ id }: ExerciseFacts): string {
  return id.slice(id.lastIndexOf("-") + 1);
}

function closeness(original: ExerciseFacts, other: ExerciseFacts): number {
  const levelsHarder =
    LEVELS.indexOf(other.level) - LEVELS.indexOf(original.level);
  return (
    10 * sharedWork(original, other) +
    3 * Number(other.pattern === original.pattern) +
    3 * Number(movement(other) === movement(original)) +
    Number(other.perSide === original.perSide) -
    Math.max(0, levelsHarder)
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
    .sort((a, b) => closeness(original, b) - closeness(original, a));
}

import type { ExerciseMetadata, Metric } from "../../catalog/types";
import { clamp, TARGET_REPS, TARGET_SECONDS, type Range } from "../limits";
import type { TargetRange } from "../types";

/** The bounds of a target, in reps or seconds. */
export const TARGET_LIMITS: Record<Metric, Range> = {
  reps: TARGET_REPS,
  duration: TARGET_SECONDS,
};

/** Clamps both ends to `TARGET_LIMITS`. Without `max`, the range is a single target. */
export function createRange(
  metric: Metric,
  min: number,
  max: number = min,
): TargetRange {
  const limits = TARGET_LIMITS[metric];
  return { metric, min: clamp(min, limits), max: clamp(max, limits) };
}

/** The fields of an exercise that determine its default target. */
export type ExerciseTarget = Pick<ExerciseMetadata, "metric" | "startTarget">;

export function getStartRange({
  metric,
  startTarget,
}: ExerciseTarget): TargetRange {
  return createRange(metric, startTarget);
}

/** Returns `range` if it is in the exercise's metric, and otherwise the exercise's first target. */
export function convertRange(
  range: TargetRange | undefined,
  exercise: ExerciseTarget,
): TargetRange {
  return range?.metric === exercise.metric ? range : getStartRange(exercise);
}

export function isSameRange(a: TargetRange, b: TargetRange): boolean {
  return a.metric === b.metric && a.min === b.min && a.max === b.max;
}

/** Moves the whole range, so that its width stays. */
export function shiftRange(range: TargetRange, min: number): TargetRange {
  return createRange(range.metric, min, min + range.max - range.min);
}

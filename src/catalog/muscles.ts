import type { ExerciseMetadata, Muscle } from "./types";

/** How hard each muscle works, from 0 to 1. */
export type MuscleIntensity = Partial<Record<Muscle, number>>;

const PRIMARY = 1;
export const SECONDARY = 0.5;

/** A muscle that is primary in any of the exercises counts as primary. */
export function getMuscleIntensity(
  exercises: readonly Pick<
    ExerciseMetadata,
    "primaryMuscles" | "secondaryMuscles"
  >[],
): MuscleIntensity {
  const intensity: MuscleIntensity = {};
  for (const { primaryMuscles, secondaryMuscles } of exercises) {
    for (const muscle of secondaryMuscles) intensity[muscle] ??= SECONDARY;
    for (const muscle of primaryMuscles) intensity[muscle] = PRIMARY;
  }
  return intensity;
}

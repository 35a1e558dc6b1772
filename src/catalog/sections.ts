import { MUSCLE_GROUPS, type ExerciseMetadata } from "./types";

/** The Library's sections in order. Each is also the translation key of its title. */
export const SECTION_KEYS = [
  ...MUSCLE_GROUPS.map((group) => `muscleGroup.${group}` as const),
  "category.warmup",
  "category.stretch",
] as const;
export type SectionKey = (typeof SECTION_KEYS)[number];

export function getSectionKey({
  category,
  muscleGroup,
}: ExerciseMetadata): SectionKey {
  return category === "strength"
    ? `muscleGroup.${muscleGroup}`
    : `category.${category}`;
}

import workouts from "./data/workouts.json";
import { findCatalogDay } from "./programs";
import type { BuiltInWorkout, Language } from "./types";

export const BUILT_IN_WORKOUTS = workouts as BuiltInWorkout[];

interface Named {
  name: string | null;
  templateId: string | null;
  programId: string | null;
  programDay: number | null;
}

/** A workout's own name, or the catalog's for it. Undefined if it has neither. */
export function getBundledWorkoutName(
  workout: Named,
  language: Language,
): string | undefined {
  if (workout.name) return workout.name;
  const catalogDay = findCatalogDay(workout.programId, workout.programDay);
  if (catalogDay) return catalogDay.title[language];
  return BUILT_IN_WORKOUTS.find(({ id }) => id === workout.templateId)?.name[
    language
  ];
}

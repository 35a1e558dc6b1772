import type { Language } from "../catalog/types";
import { getBundledWorkoutName } from "../catalog/workouts";
import { isFullBody } from "../training/building/movements";
import { parseBuiltTemplateId } from "../training/building/templateId";
import type { BodyRegion } from "../training/history/balance";
import type { Workout } from "../training/types";
import { getTranslator } from "./index";

type NameFields = Pick<
  Workout,
  "name" | "templateId" | "programId" | "programDay"
>;
export type NamedWorkout = NameFields & Pick<Workout, "muscleGroup">;

/** "Legs, Back & Core" */
export function formatRegions(
  regions: readonly BodyRegion[],
  language: Language,
): string {
  const t = getTranslator(language, "common");
  const names = regions.map((region) => t(`muscleGroup.${region}`));
  return [names.slice(0, -1).join(", "), ...names.slice(-1)]
    .filter(Boolean)
    .join(" & ");
}

export function getBuiltWorkoutName(
  regions: readonly BodyRegion[],
  language: Language,
): string {
  return isFullBody(regions)
    ? getTranslator(language, "common")("muscleGroup.full_body")
    : formatRegions(regions, language);
}

/** The workout's own name, the catalog's, or a built workout's regions. Undefined if it has none. */
export function findWorkoutName(
  workout: NameFields,
  language: Language,
): string | undefined {
  const name = getBundledWorkoutName(workout, language);
  const regions = parseBuiltTemplateId(workout.templateId);
  return name || regions.length === 0
    ? name
    : getBuiltWorkoutName(regions, language);
}

/** A workout with no name goes by its muscle group. */
export function getWorkoutName(
  workout: NamedWorkout,
  language: Language,
): string {
  return (
    findWorkoutName(workout, language) ??
    getTranslator(language, "common")(`muscleGroup.${workout.muscleGroup}`)
  );
}

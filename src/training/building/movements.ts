import movements from "../../catalog/data/movements.json";
import { LEVELS, type ExerciseMetadata } from "../../catalog/types";
import type { FitContext } from "../fitting/types";
import type { BodyRegion } from "../history/balance";

/** One position in a region's training, and the exercises that can fill it. */
export interface Movement {
  /** It is added before any region's other movements. */
  isEssential?: boolean;
  ids: string[];
  /** Used only if the user can do none of `ids`. */
  fallbackIds: string[];
}

/** Regions are listed largest first, and each one's movements by importance. */
export const REGION_MOVEMENTS: Record<BodyRegion, Movement[]> = movements;

export const REGIONS_BY_SIZE = Object.keys(REGION_MOVEMENTS) as BodyRegion[];

export const LARGE_REGIONS: readonly BodyRegion[] = ["legs", "back", "chest"];

export function sortRegions(regions: readonly string[]): BodyRegion[] {
  return REGIONS_BY_SIZE.filter((region) => regions.includes(region));
}

export function isFullBody(regions: readonly BodyRegion[]): boolean {
  return LARGE_REGIONS.every((region) => regions.includes(region));
}

/** Returns the exercises of `movement` that suit the user's equipment, preferences and experience. */
export function getCandidates(
  { ids, fallbackIds }: Movement,
  { getExercise, canDo, experience }: FitContext,
): ExerciseMetadata[] {
  const getSuitable = (exerciseIds: string[]): ExerciseMetadata[] =>
    exerciseIds
      .map((id) => getExercise(id))
      .filter(canDo)
      .filter(
        ({ level }) => LEVELS.indexOf(level) <= LEVELS.indexOf(experience),
      );
  const preferred = getSuitable(ids);
  return preferred.length > 0 ? preferred : getSuitable(fallbackIds);
}

export function getTrainableRegions(context: FitContext): BodyRegion[] {
  return REGIONS_BY_SIZE.filter((region) =>
    REGION_MOVEMENTS[region].some(
      (movement) => getCandidates(movement, context).length > 0,
    ),
  );
}

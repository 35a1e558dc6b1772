import type { CatalogItem } from "../../src/catalog/types";
import {
  DEFAULT_EQUIPMENT,
  findRestriction,
  type EquipmentProfile,
} from "../../src/training/equipment/restrictions";
import { fitWorkout } from "../../src/training/fitting/fitWorkout";
import type {
  FitContext,
  FittedWorkout,
} from "../../src/training/fitting/types";
import { DEFAULT_REST_SEC } from "../../src/training/limits";
import { fromCatalogItems } from "../../src/training/templates/templates";
import { getExercise } from "./catalogFixture";

export function createFitContext(
  equipment: Partial<EquipmentProfile> = {},
): FitContext {
  const profile = { ...DEFAULT_EQUIPMENT, ...equipment };
  return {
    getExercise,
    canDo: (exercise) => !findRestriction(exercise, profile),
    savedSwaps: {},
    experience: "beginner",
    defaultRestSec: DEFAULT_REST_SEC,
    guidedWarmUp: false,
    dialFreeSupersets: false,
    independentDumbbellCount: profile.dumbbellCount,
  };
}

export function fitCatalogItems(
  items: readonly CatalogItem[],
  equipment: Partial<EquipmentProfile>,
  days: readonly { items: readonly CatalogItem[] }[] = [{ items }],
): FittedWorkout {
  return fitWorkout(fromCatalogItems(items), createFitContext(equipment), {
    minutes: equipment.workoutMinutes ?? null,
    programDays: days.map((day) => fromCatalogItems(day.items)),
  });
}

import { getMinDumbbellCount, needsBench } from "../equipment";
import type { Exercise, MuscleGroup } from "../types";

const EQUIPMENT_PREDICATES = {
  oneDumbbell: (exercise) => getMinDumbbellCount(exercise) === 1,
  bodyweight: ({ loadType }) => loadType === "bodyweight",
  bench: needsBench,
  chair: ({ equipment }) => equipment.includes("chair"),
  pullUpBar: ({ equipment }) => equipment.includes("pullUpBar"),
} satisfies Record<string, (exercise: Exercise) => boolean>;

export type EquipmentFilter = keyof typeof EQUIPMENT_PREDICATES;

export const EQUIPMENT_FILTERS = Object.keys(
  EQUIPMENT_PREDICATES,
) as EquipmentFilter[];

export interface ExerciseFilter {
  query: string;
  muscleGroup: MuscleGroup | null;
  equipment: EquipmentFilter | null;
  onlyFitting: boolean;
  hasVideo: boolean;
  noBench: boolean;
  customOnly: boolean;
}

export const NO_FILTER: ExerciseFilter = {
  query: "",
  muscleGroup: null,
  equipment: null,
  onlyFitting: false,
  hasVideo: false,
  noBench: false,
  customOnly: false,
};

/** Checks every field of `filter` except `query`, and `onlyFitting`, which depends on the user. */
export function passesFilter(
  exercise: Exercise,
  filter: ExerciseFilter,
): boolean {
  return (
    (filter.muscleGroup ?? exercise.muscleGroup) === exercise.muscleGroup &&
    (!filter.equipment || EQUIPMENT_PREDICATES[filter.equipment](exercise)) &&
    !(filter.hasVideo && exercise.videoPath === null) &&
    !(filter.noBench && needsBench(exercise)) &&
    !(filter.customOnly && exercise.bundled)
  );
}

import {
  getMinDumbbellCount,
  HOUSEHOLD_EQUIPMENT,
} from "../../catalog/equipment";
import {
  JOINTS,
  type Equipment,
  type ExerciseMetadata,
} from "../../catalog/types";
import type { Range } from "../limits";

export const DUMBBELL_COUNTS = [1, 2] as const;
export type DumbbellCount = (typeof DUMBBELL_COUNTS)[number];

export const BENCH_KINDS = ["none", "flat", "adjustable"] as const;
export type BenchKind = (typeof BENCH_KINDS)[number];

export const EXTRA_EQUIPMENT = [
  "pullUpBar",
  "dipBars",
  "box",
  "declineBench",
] as const satisfies Equipment[];
export type ExtraEquipment = (typeof EXTRA_EQUIPMENT)[number];

export const SPARED_AREAS = [...JOINTS, "floor"] as const;
export type SparedArea = (typeof SPARED_AREAS)[number];

export const WORKOUT_MINUTES: Range = { min: 10, max: 120 };
export const WORKOUT_MINUTES_OPTIONS = [15, 20, 30, 45, 60];

/** What the user owns, and what they prefer to go easy on. */
export interface EquipmentProfile {
  dumbbellCount: DumbbellCount;
  bench: BenchKind;
  extraEquipment: ExtraEquipment[];
  sparedAreas: SparedArea[];
  /** Null sets no limit. */
  workoutMinutes: number | null;
}

/** Every built-in workout fits this unchanged. */
export const DEFAULT_EQUIPMENT: EquipmentProfile = {
  dumbbellCount: 2,
  bench: "adjustable",
  extraEquipment: [],
  sparedAreas: [],
  workoutMinutes: null,
};

const BENCH_EQUIPMENT: Record<BenchKind, Equipment[]> = {
  none: [],
  flat: ["flatBench"],
  adjustable: ["flatBench", "inclineBench"],
};

/** What rules an exercise out: something that the user lacks, or an area that they spare. */
export type Restriction = "secondDumbbell" | Equipment | SparedArea;

export function isSparedArea(
  restriction: Restriction,
): restriction is SparedArea {
  return SPARED_AREAS.some((area) => area === restriction);
}

/** Returns undefined if `profile` allows `exercise`. */
export function findRestriction(
  exercise: ExerciseMetadata,
  { dumbbellCount, bench, extraEquipment, sparedAreas }: EquipmentProfile,
): Restriction | undefined {
  if (getMinDumbbellCount(exercise) > dumbbellCount) return "secondDumbbell";
  const owned = [
    ...HOUSEHOLD_EQUIPMENT,
    ...BENCH_EQUIPMENT[bench],
    ...extraEquipment,
  ];
  return (
    exercise.equipment.find((item) => !owned.includes(item)) ??
    sparedAreas.find((area) =>
      area === "floor"
        ? exercise.isOnFloor
        : exercise.loadedJoints.includes(area),
    )
  );
}

/** Whether `profile` rules out exercises that `DEFAULT_EQUIPMENT` allows. */
export function isRestricted({
  dumbbellCount,
  bench,
  sparedAreas,
}: EquipmentProfile): boolean {
  return (
    dumbbellCount === 1 || bench !== "adjustable" || sparedAreas.length > 0
  );
}

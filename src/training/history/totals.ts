import type { ExerciseMetadata, LoadType } from "../../catalog/types";
import { sumBy } from "../../utils/collections";
import { getAmount, getMeasure } from "../measures";
import type { Lift, NewSet, SetResult, WorkoutTotals } from "../types";

export const REFERENCE_BODY_WEIGHT_KG = 70;
/** Epley's formula: each rep is worth a thirtieth of the weight. */
export const EPLEY_REPS = 30;

/** Returns what totals and records need to know of an exercise. */
export type GetExerciseMetadata = (
  exerciseId: string,
) => Pick<
  ExerciseMetadata,
  | "loadType"
  | "muscleGroup"
  | "category"
  | "secondsPerRep"
  | "caloriesPerRepFactor"
>;

type Attempt = Pick<SetResult, "reps" | "seconds">;

export interface ExerciseTotals {
  setCount: number;
  /** Includes failed attempts, which the trainer sees. */
  workingSetCount: number;
  /** The sets that count for records and muscle balance. */
  countedSetCount: number;
  repCount: number;
  volumeKg: number;
  /** The heaviest weight, or the least assistance. A best is null if no counted set has one. */
  bestWeightKg: number | null;
  bestOneRepMaxKg: number | null;
  bestReps: number | null;
  bestSeconds: number | null;
}

function getVolume({ reps, weightKg }: Lift, loadType: LoadType): number {
  return loadType === "assisted" ? 0 : reps * weightKg;
}

export function estimateOneRepMax({ reps, weightKg }: Lift): number {
  return reps === 1 ? weightKg : weightKg * (1 + reps / EPLEY_REPS);
}

/** The weight that is as hard for other reps as this lift was. */
export function getEquivalentWeight(lift: Lift, reps: number): number {
  return (lift.weightKg * (EPLEY_REPS + lift.reps)) / (EPLEY_REPS + reps);
}

/** Whether `set` has 0 reps or 0 seconds. */
export function isFailedAttempt(set: Attempt): boolean {
  return getAmount(getMeasure(set)) === 0;
}

/** The only statement of this rule: the database stores its result with each set. */
export function countsForRecords(set: Attempt & Pick<NewSet, "kind">): boolean {
  return set.kind === "working" && !isFailedAttempt(set);
}

function findMax(values: readonly number[]): number | null {
  return values.length > 0 ? values.reduce((a, b) => Math.max(a, b)) : null;
}

/** Returns the heaviest weight of `sets`, or the least assistance. */
export function findBestWeightKg(
  sets: readonly Lift[],
  loadType: LoadType,
): number | null {
  const pickBetter = loadType === "assisted" ? Math.min : Math.max;
  return sets.reduce<number | null>(
    (bestKg, { weightKg }) => pickBetter(bestKg ?? weightKg, weightKg),
    null,
  );
}

export function getWorkoutTotals(
  sets: readonly (SetResult & Pick<NewSet, "exerciseId">)[],
  getExercise: GetExerciseMetadata,
  bodyWeightKg: number | null,
): WorkoutTotals {
  const bodyFactor =
    (bodyWeightKg ?? REFERENCE_BODY_WEIGHT_KG) / REFERENCE_BODY_WEIGHT_KG;
  const referenceCalories = sumBy(sets, ({ exerciseId, reps, seconds }) => {
    const { secondsPerRep, caloriesPerRepFactor } = getExercise(exerciseId);
    const repCount = seconds === null ? reps : seconds / secondsPerRep;
    return repCount * caloriesPerRepFactor;
  });
  return {
    setCount: sets.length,
    repCount: sumBy(sets, (set) => set.reps),
    holdSec: sumBy(sets, (set) => set.seconds ?? 0),
    volumeKg: sumBy(sets, (set) =>
      getVolume(set, getExercise(set.exerciseId).loadType),
    ),
    caloriesEst: referenceCalories * bodyFactor,
  };
}

export function getExerciseTotals(
  sets: readonly (SetResult & Pick<NewSet, "kind">)[],
  loadType: LoadType,
): ExerciseTotals {
  const countedSets = sets.filter(countsForRecords);
  const repSets = countedSets.filter((set) => set.seconds === null);
  return {
    setCount: sets.length,
    workingSetCount: sets.filter((set) => set.kind === "working").length,
    countedSetCount: countedSets.length,
    repCount: sumBy(sets, (set) => set.reps),
    volumeKg: sumBy(sets, (set) => getVolume(set, loadType)),
    bestWeightKg: findBestWeightKg(countedSets, loadType),
    bestOneRepMaxKg:
      loadType === "assisted" ? null : findMax(repSets.map(estimateOneRepMax)),
    bestReps: findMax(repSets.map((set) => set.reps)),
    bestSeconds: findMax(countedSets.flatMap((set) => set.seconds ?? [])),
  };
}

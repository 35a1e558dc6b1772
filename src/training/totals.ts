import { sumBy } from "../utils/collections";
import type { Lift, NewSet, WorkoutTotals } from "./types";

const REFERENCE_BODY_WEIGHT_KG = 70;
/** Epley's formula: each rep is worth a thirtieth of the weight. */
const EPLEY_REPS = 30;

export interface ExerciseTotals {
  setCount: number;
  workingSetCount: number;
  repCount: number;
  volumeKg: number;
  /** The bests are null where no set counts for records. */
  bestWeightKg: number | null;
  bestOneRepMaxKg: number | null;
  bestReps: number | null;
}

export function volumeOf({ reps, weightKg }: Lift): number {
  return reps * weightKg;
}

export function oneRepMax({ reps, weightKg }: Lift): number {
  return reps === 1 ? weightKg : weightKg * (1 + reps / EPLEY_REPS);
}

/** The weight that is as hard for other reps as this lift was. */
export function equivalentWeight(lift: Lift, reps: number): number {
  return (lift.weightKg * (EPLEY_REPS + lift.reps)) / (EPLEY_REPS + reps);
}

/** Returns the reps at `weightKg` with the same Epley one-rep maximum as `lift`. */
export function getEquivalentReps(lift: Lift, weightKg: number): number {
  return (lift.weightKg * (EPLEY_REPS + lift.reps)) / weightKg - EPLEY_REPS;
}

export function countsForRecords(set: Pick<NewSet, "type" | "reps">): boolean {
  return set.type === "working" && set.reps > 0;
}

export function workoutTotals(
  sets: readonly (Lift & { exerciseId: string })[],
  caloriesPerRep: (exerciseId: string) => number,
  bodyWeightKg: number | null,
): WorkoutTotals {
  const bodyFactor =
    (bodyWeightKg ?? REFERENCE_BODY_WEIGHT_KG) / REFERENCE_BODY_WEIGHT_KG;
  return {
    setCount: sets.length,
    repCount: sumBy(sets, (set) => set.reps),
    volumeKg: sumBy(sets, volumeOf),
    caloriesEst:
      sumBy(sets, (set) => set.reps * caloriesPerRep(set.exerciseId)) *
      bodyFactor,
  };
}

export function exerciseTotals(
  sets: readonly (Lift & Pick<NewSet, "type">)[],
): ExerciseTotals {
  const counted = sets.filter(countsForRecords);
  const best = (valueOf: (lift: Lift) => number): number | null =>
    counted.reduce<number | null>(
      (most, set) => Math.max(most ?? 0, valueOf(set)),
      null,
    );
  return {
    setCount: sets.length,
    workingSetCount: sets.filter((set) => set.type === "working").length,
    repCount: sumBy(sets, (set) => set.reps),
    volumeKg: sumBy(sets, volumeOf),
    bestWeightKg: best((set) => set.weightKg),
    bestOneRepMaxKg: best(oneRepMax),
    bestReps: best((set) => set.reps),
  };
}

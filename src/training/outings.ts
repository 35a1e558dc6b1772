import { groupBy, sumBy } from "../utils/collections";
import type { Lift, Outing } from "./types";
import { isSameWeight, weightKey } from "./weights";

/** Enough outings to cover a step up, two misses, a deload and the retry. */
export const OUTING_HISTORY_LIMIT = 8;

/** An outing's result at its working weight. `reps` is the sets' mean. */
export interface OutingResult extends Lift {
  repCounts: number[];
  minReps: number;
  /** The template's reps. */
  baseReps: number;
  /** The reps that the trainer suggested. */
  targetReps: number;
  /** The minimum for each set. It excludes reps that the trainer added to `baseReps`. */
  requiredReps: number;
  /** The rep target for the next outing at the same weight. */
  nextTargetReps: number;
  onTarget: boolean;
  /** A logged set is below `requiredReps`. Skipped sets do not count. */
  missed: boolean;
}

type OutingSets = Pick<Outing, "targets" | "sets">;

/** The minimum for each set, without reps that the trainer added. It is 0 without `targets`. */
function getRequiredReps(targets: Outing["targets"]): number {
  return targets ? Math.min(targets.baseReps, targets.targetReps) : 0;
}

/** Back-off sets follow the first `targets.targetSets` and are lighter than the heaviest of those. */
export function excludeBackOffSets({ targets, sets }: OutingSets): Lift[] {
  if (!targets) return sets;
  const plannedSets = sets.slice(0, targets.targetSets);
  const heaviestKey = Math.max(
    ...plannedSets.map((set) => weightKey(set.weightKg)),
  );
  return sets.filter(
    (set, index) =>
      index < targets.targetSets || weightKey(set.weightKg) >= heaviestKey,
  );
}

/** A tie goes to the heaviest weight that reached `requiredReps`, or else the lightest. */
function findMostFrequentWeight(
  sets: readonly Lift[],
  requiredReps: number,
): number {
  const [{ weightKg }] = [
    ...groupBy(sets, (set) => weightKey(set.weightKg)).values(),
  ]
    .sort((a, b) => a[0].weightKg - b[0].weightKg)
    .reduce((best, group) => {
      if (group.length !== best.length)
        return group.length > best.length ? group : best;
      return group.every((set) => set.reps >= requiredReps) ? group : best;
    });
  return weightKg;
}

/** Returns the most frequent weight, not counting back-off sets, with the reps of every set at it. */
export function getWorkingWeight(outing: OutingSets): {
  weightKg: number;
  repCounts: number[];
} {
  const weightKg = findMostFrequentWeight(
    excludeBackOffSets(outing),
    getRequiredReps(outing.targets),
  );
  const repCounts = outing.sets
    .filter((set) => isSameWeight(set.weightKg, weightKg))
    .map((set) => set.reps);
  return { weightKg, repCounts };
}

/** Only the first `targets.targetSets` sets at the working weight can cause a miss. */
export function evaluateOuting({ targets, sets }: Outing): OutingResult {
  const requiredReps = getRequiredReps(targets);
  const working = getWorkingWeight({
    targets,
    // An imported set with 0 reps was not performed.
    sets: targets ? sets : sets.filter((set) => set.reps > 0),
  });
  const { weightKg } = working;
  const repCounts = working.repCounts.slice(0, targets?.targetSets);
  const reps = sumBy(repCounts, (count) => count) / repCounts.length;
  const minReps = Math.min(...repCounts);
  const missed = minReps < requiredReps;

  // Without `targets`, the logged values are the targets.
  const {
    targetSets = repCounts.length,
    baseReps = Math.floor(reps),
    targetReps = baseReps,
  } = targets ?? {};
  const setsOnTarget = sets.filter(
    (set) =>
      weightKey(set.weightKg) >= weightKey(weightKg) &&
      set.reps >= Math.min(baseReps, targetReps),
  );
  return {
    weightKg,
    reps,
    repCounts,
    minReps,
    baseReps,
    targetReps,
    requiredReps: Math.min(baseReps, targetReps),
    nextTargetReps:
      minReps >= targetReps
        ? minReps + 2
        : Math.min(Math.floor(reps) + 1, targetReps),
    onTarget: !missed && setsOnTarget.length >= targetSets,
    missed,
  };
}

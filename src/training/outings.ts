import { groupBy, sumBy } from "../utils/collections";
import type { Lift, Outing } from "./types";
import { weightKey } from "./weights";

/** Enough outings to cover a step up, two misses, a deload and the retry. */
export const OUTING_HISTORY_LIMIT = 8;

/** An outing's result at its working weight. `reps` is the sets' mean. */
export interface OutingResult extends Lift {
  repCounts: number[];
  minReps: number;
  /** The template's reps. */
  baseReps: number;
  /** The minimum for each set. It excludes reps that the trainer added to `baseReps`. */
  requiredReps: number;
  /** The rep target for the next outing at the same weight. */
  nextTargetReps: number;
  onTarget: boolean;
  /** A logged set is below `requiredReps`. Skipped sets do not count. */
  missed: boolean;
}

/**
 * Returns the sets at the most frequent weight. A tie goes to the
 * heaviest weight that reached `requiredReps`, or else the lightest.
 */
function getWorkingSets(
  sets: readonly Lift[],
  requiredReps = 0,
): [Lift, ...Lift[]] {
  return [...groupBy(sets, (set) => weightKey(set.weightKg)).values()]
    .sort((a, b) => a[0].weightKg - b[0].weightKg)
    .reduce((best, group) => {
      if (group.length !== best.length)
        return group.length > best.length ? group : best;
      return group.every((set) => set.reps >= requiredReps) ? group : best;
    });
}

/** Returns the most frequent weight of `sets`, with the minimum reps at that weight. */
export function getWorkingLift(sets: readonly Lift[]): Lift {
  const working = getWorkingSets(sets);
  return {
    weightKg: working[0].weightKg,
    reps: Math.min(...working.map((set) => set.reps)),
  };
}

/** Sets beyond `targets.targetSets` cannot cause a miss. */
export function evaluateOuting({ targets, sets }: Outing): OutingResult {
  const requiredReps = targets
    ? Math.min(targets.baseReps, targets.targetReps)
    : 0;
  const working = getWorkingSets(
    // An imported set with 0 reps was not performed.
    targets ? sets : sets.filter((set) => set.reps > 0),
    requiredReps,
  );
  const { weightKg } = working[0];
  const repCounts = working
    .slice(0, targets?.targetSets)
    .map((set) => set.reps);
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
    requiredReps: Math.min(baseReps, targetReps),
    nextTargetReps:
      minReps >= targetReps
        ? minReps + 2
        : Math.min(Math.floor(reps) + 1, targetReps),
    onTarget: !missed && setsOnTarget.length >= targetSets,
    missed,
  };
}

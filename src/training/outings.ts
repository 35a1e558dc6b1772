import { groupBy, sumBy } from "../utils/collections";
import type { Lift, Outing } from "./types";
import { weightKey } from "./weights";

/** Far enough back to see a step earned, missed twice, and earned again. */
export const OUTINGS_JUDGED = 8;

/** How an outing went at its working weight. `reps` is the sets' mean. */
export interface Verdict extends Lift {
  repsOfSets: number[];
  fewestReps: number;
  /** The template's reps. */
  baseReps: number;
  /** What each set had to reach. Reps that the trainer added are no duty. */
  dueReps: number;
  /** A fair aim for next time, at the same weight. */
  nextReps: number;
  onTarget: boolean;
  /** A set fell short. Leaving sets out is no miss. */
  missed: boolean;
}

/**
 * The sets at the weight that was used most. Of weights that tie, it takes the
 * heaviest that reached `dueReps`, or else the lightest.
 */
function workingSets(sets: readonly Lift[], dueReps = 0): [Lift, ...Lift[]] {
  return [...groupBy(sets, (set) => weightKey(set.weightKg)).values()]
    .sort((a, b) => a[0].weightKg - b[0].weightKg)
    .reduce((most, group) => {
      if (group.length !== most.length)
        return group.length > most.length ? group : most;
      return group.every((set) => set.reps >= dueReps) ? group : most;
    });
}

/** The weight that most of the sets used, with the fewest reps done at it. */
export function workingLift(sets: readonly Lift[]): Lift {
  const working = workingSets(sets);
  return {
    weightKg: working[0].weightKg,
    reps: Math.min(...working.map((set) => set.reps)),
  };
}

/** Sets beyond the plan are a bonus, and not judged. */
export function judge({ targets, sets }: Outing): Verdict {
  const dueReps = targets ? Math.min(targets.baseReps, targets.targetReps) : 0;
  const working = workingSets(
    // In another tracker's file, a set of no reps is one that was never done.
    targets ? sets : sets.filter((set) => set.reps > 0),
    dueReps,
  );
  const { weightKg } = working[0];
  const repsOfSets = working
    .slice(0, targets?.targetSets)
    .map((set) => set.reps);
  const reps = sumBy(repsOfSets, (count) => count) / repsOfSets.length;
  const fewestReps = Math.min(...repsOfSets);
  const missed = fewestReps < dueReps;

  // With no plan to hold it against, what was done is taken as what was meant.
  const {
    targetSets = repsOfSets.length,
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
    repsOfSets,
    fewestReps,
    baseReps,
    dueReps: Math.min(baseReps, targetReps),
    nextReps:
      fewestReps >= targetReps
        ? fewestReps + 2
        : Math.min(Math.floor(reps) + 1, targetReps),
    onTarget: !missed && setsOnTarget.length >= targetSets,
    missed,
  };
}

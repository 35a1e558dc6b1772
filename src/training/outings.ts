import { groupBy } from "../utils/collections";
import type { Lift, Outing } from "./types";
import { weightKey } from "./weights";

export interface Verdict extends Lift {
  /** Every set reached the reps that were asked for. */
  onTarget: boolean;
  /** A set fell short of the template's reps. Leaving sets out is no miss. */
  missed: boolean;
  baseReps: number;
}

/**
 * The weight that most of the sets used (the heavier, if two tie), with the
 * fewest reps done at it.
 */
export function workingLift(sets: readonly Lift[]): Lift {
  const atWeight = [
    ...groupBy(sets, (set) => weightKey(set.weightKg)).values(),
  ].reduce((most, group) =>
    (group.length - most.length || group[0].weightKg - most[0].weightKg) > 0
      ? group
      : most,
  );
  return {
    weightKg: atWeight[0].weightKg,
    reps: Math.min(...atWeight.map((set) => set.reps)),
  };
}

/** How an outing went. Sets added beyond its plan are a bonus, and not judged. */
export function judge({ targets, sets }: Outing): Verdict {
  if (!targets) {
    // With no plan to hold it against, what was done is taken as what was meant.
    const lift = workingLift(sets);
    return {
      ...lift,
      onTarget: lift.reps > 0,
      missed: false,
      baseReps: lift.reps,
    };
  }
  const planned = sets.slice(0, targets.targetSets);
  const fewestReps = Math.min(...planned.map((set) => set.reps));
  return {
    ...workingLift(planned),
    onTarget:
      planned.length === targets.targetSets && fewestReps >= targets.targetReps,
    missed: fewestReps < targets.baseReps,
    baseReps: targets.baseReps,
  };
}

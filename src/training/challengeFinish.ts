import { oneRepMax } from "./totals";
import type { ChallengeLift, Lift } from "./types";

export interface LiftComparison {
  exerciseId: string;
  first: Lift | undefined;
  last: Lift | undefined;
  /** The change in strength as a fraction, or null where the two don't compare. */
  gain: number | null;
}

export function gainBetween(first: number, last: number): number | null {
  return first > 0 && last > 0 ? last / first - 1 : null;
}

function strengthGain(first: Lift, last: Lift): number | null {
  return first.weightKg === 0 && last.weightKg === 0
    ? gainBetween(first.reps, last.reps)
    : gainBetween(oneRepMax(first), oneRepMax(last));
}

/** Pairs two days lift by lift. A swapped or skipped lift stands alone. */
export function compareLifts(
  firstDay: readonly ChallengeLift[],
  lastDay: readonly ChallengeLift[],
): LiftComparison[] {
  const exerciseIds = new Set(
    [...firstDay, ...lastDay].map((lift) => lift.exerciseId),
  );
  return [...exerciseIds].map((exerciseId) => {
    const first = firstDay.find((lift) => lift.exerciseId === exerciseId);
    const last = lastDay.find((lift) => lift.exerciseId === exerciseId);
    return {
      exerciseId,
      first,
      last,
      gain: first && last ? strengthGain(first, last) : null,
    };
  });
}

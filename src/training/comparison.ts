import { sumBy } from "../utils/collections";
import type { Lift } from "./types";
import { isSameWeight } from "./weights";

/** `by` is in kilograms or reps, and 0 where nothing changed. */
export interface Change {
  of: "weight" | "reps";
  by: number;
}

function heaviest(sets: readonly Lift[]): number {
  return Math.max(0, ...sets.map((set) => (set.reps > 0 ? set.weightKg : 0)));
}

/** The heaviest weight decides. Where that is the same, the total reps do. */
export function changeSince(
  last: readonly Lift[],
  now: readonly Lift[],
): Change {
  if (!isSameWeight(heaviest(now), heaviest(last))) {
    return { of: "weight", by: heaviest(now) - heaviest(last) };
  }
  const repsOf = (set: Lift): number => set.reps;
  return { of: "reps", by: sumBy(now, repsOf) - sumBy(last, repsOf) };
}

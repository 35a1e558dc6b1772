import type { Lift, LoggedSet } from "./types";
import { isSameWeight } from "./weights";

/** A weight that reads the same stays as stored, so that other units cannot nudge it. */
export function withCorrection(
  set: LoggedSet,
  { reps, weightKg }: Lift,
): LoggedSet {
  const sameWeight = isSameWeight(weightKg, set.weightKg);
  if (sameWeight && reps === set.reps) return set;
  return {
    ...set,
    reps,
    weightKg: sameWeight ? set.weightKg : weightKg,
    source: set.source === "manual" ? "manual" : "sensor_edited",
  };
}

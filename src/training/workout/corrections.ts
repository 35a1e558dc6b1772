import { isSameWeight } from "../equipment/weights";
import type { LoggedSet } from "../types";

export type SetCorrection = Partial<
  Pick<LoggedSet, "reps" | "seconds" | "weightKg" | "kind">
>;

/** A weight that reads the same stays as stored, so that other units cannot nudge it. */
export function withCorrection(
  set: LoggedSet,
  correction: SetCorrection,
): LoggedSet {
  const { reps, seconds, weightKg, kind } = { ...set, ...correction };
  const hasSameWeight = isSameWeight(weightKg, set.weightKg);
  if (hasSameWeight && reps === set.reps && seconds === set.seconds)
    return kind === set.kind ? set : { ...set, kind };
  return {
    ...set,
    reps,
    seconds,
    kind,
    weightKg: hasSameWeight ? set.weightKg : weightKg,
    source: set.source === "manual" ? "manual" : "sensor_edited",
  };
}

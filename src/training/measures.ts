import type { Metric } from "../catalog/types";
import type { Measure, SetResult } from "./types";

/** `amount` is reps or seconds, according to `metric`. */
export function createMeasure(metric: Metric, amount: number): Measure {
  return metric === "reps"
    ? { metric, reps: amount }
    : { metric, seconds: amount };
}

/** Returns the reps or seconds of `measure`. */
export function getAmount(measure: Measure): number {
  return measure.metric === "reps" ? measure.reps : measure.seconds;
}

export function getMeasure({
  reps,
  seconds,
}: Pick<SetResult, "reps" | "seconds">): Measure {
  return seconds === null
    ? { metric: "reps", reps }
    : { metric: "duration", seconds };
}

export function createSetResult(measure: Measure, weightKg: number): SetResult {
  return measure.metric === "reps"
    ? { reps: measure.reps, seconds: null, weightKg }
    : { reps: 0, seconds: measure.seconds, weightKg };
}

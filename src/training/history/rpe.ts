import type { Range } from "../limits";

/** Rating of perceived exertion. The maximum is a set taken to failure. */
export const RPE: Range = { min: 1, max: 10 };
export const RPE_STEP = 0.5;

/** Rounds `value` to `RPE_STEP`. Returns null if it is outside `RPE`. */
export function toRpe(value: number | null): number | null {
  return value !== null && value >= RPE.min && value <= RPE.max
    ? Math.round(value / RPE_STEP) * RPE_STEP
    : null;
}

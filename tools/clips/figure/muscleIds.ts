import { MUSCLES, type Muscle } from "../../../src/catalog/types";
import { SIDES, type Side } from "./skeleton";

/** A vertex's muscle as one byte; 0 is no muscle. */
export function muscleId(name: string | undefined, side: Side): number {
  const index = MUSCLES.findIndex((muscle) => muscle === name);
  return index < 0 ? 0 : 1 + index * SIDES.length + SIDES.indexOf(side);
}

/** One number per muscle id. */
export function muscleTable(
  valueOf: (muscle: Muscle, side: Side) => number,
): Float32Array {
  return Float32Array.of(
    0,
    ...MUSCLES.flatMap((muscle) => SIDES.map((side) => valueOf(muscle, side))),
  );
}

import type { Placement } from "../motion/types";
import type { Pose } from "../rig/pose";

/** The seat ends at Z = 60, like the flat bench, so `SIT_ON_BENCH_END` fits it too. */
export const CHAIR: Placement = { kind: "chair", z: 40 };
/** Upright on the front half of `CHAIR`, with the feet hip-width apart. */
export const SIT_ON_CHAIR: Pose = {
  hips: [0, 54, 46],
  legs: { at: [11, 0, 89], toeOut: 4, knee: [0.05, 1, 1] },
};

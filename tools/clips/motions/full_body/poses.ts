import type { Move, Ranges } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import { FRONT_RACK } from "../legs/poses";

/** Keeps the forearm vertical between `FRONT_RACK` and `LOCKOUT`. */
export const PRESS_MIDPOINT: Arm = {
  reach: [11, 30, 20],
  bend: 95,
  elbow: [0.5, -0.9, 0.7],
  thumb: [0, 0, -1],
};

/** The end of a press from `FRONT_RACK`. */
export const LOCKOUT: Arm = {
  local: true,
  reach: [3, 58, 1],
  bend: 8,
  elbow: [1, -0.2, 0.8],
  thumb: [0, 0, -1],
};
export const LOCKOUT_FORM: Ranges = {
  elbow: [0, 15],
  shoulder: [165, 180],
  knee: [0, 15],
  trunk: [-3, 5],
};

export const LOWER_TO_RACK: Move = {
  seconds: 1.3,
  via: [{ arms: PRESS_MIDPOINT }],
  to: { arms: FRONT_RACK },
};

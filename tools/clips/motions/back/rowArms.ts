import type { Move } from "../../motion/types";
import type { Arm } from "../../rig/pose";

/** The bottom of a row: neutral grip, elbow extended, scapula protracted. */
export const STRETCHED: Arm = {
  reach: [2, -57.5, 0],
  elbow: [0.15, 0.3, -1],
  thumb: [0, 0, 1],
  protract: 10,
};

/** A two-arm, neutral-grip row for a `trunk` angle of about 60°. */
export const ROW_PAST_RIBS: Move = {
  via: [{ arms: { reach: [9.5, -44, -17] } }],
  to: { arms: { reach: [10.5, -24, -25], protract: -14 } },
  form: { elbow: [80, 115], upperArmTilt: [75, 105] },
};

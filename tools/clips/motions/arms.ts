import type { Arm, PoseChange } from "../rig/pose";

const WRIST_ABOVE_PALM = 2.3;

export const AT_SIDES: Arm = { raise: 14, plane: 85, bend: 6 };
/** Straight down beside the legs, however the trunk leans. */
export const HANGING: Arm = { reach: [0.25, -1, 0], bend: 6, thumb: [0, 0, 1] };
export const IDLE: Arm = { hand: "cup", raise: 9, plane: 80, bend: 12 };
export const HAND_ON_HIP: Arm = {
  hand: "cup",
  local: true,
  reach: [1, -36, 0],
  elbow: [1, 0, -0.4],
  fingers: [-0.3, -0.7, 0.6],
  palm: [-1, 0.2, 0],
};
export const HAND_BEHIND_HEAD: Arm = {
  hand: "cup",
  local: true,
  reach: [-9, 24, -9],
  elbow: [1, 0.2, 0.2],
  fingers: [-1, 0.25, -0.25],
  palm: [0, 0, 1],
};

/** An open hand that bears weight on a surface `y` high. */
export function palmDownAt(x: number, y: number, z: number): Arm {
  return {
    hand: "flat",
    at: [x, y + WRIST_ABOVE_PALM, z],
    elbow: [0.4, 0, -1],
    fingers: [0, -0.06, 1],
    palm: [0, -1, 0],
  };
}

export const GOBLET: PoseChange = {
  weight: { hold: "goblet", at: [0, 14, 24.5] },
  arms: { elbow: [0.15, -1, 0] },
};
export const ACROSS_CHEST: PoseChange = {
  weight: { hold: "ends", at: [0, 13, 23] },
  arms: { local: true, elbow: [0.5, -1, -0.2] },
};
export const ACROSS_HIPS: PoseChange = {
  weight: { hold: "ends", on: "pelvis", at: [0, 1, 17.6] },
  arms: { local: true, elbow: [1, 0, -0.7] },
};

/** Palm down beside the trunk, for `LIE_ON_MAT`. */
export const ARM_ON_MAT: Arm = {
  hand: "flat",
  at: [31, 2.4, 11.5],
  elbow: [1, -0.25, 0],
  fingers: [0.1, -0.06, 1],
  palm: [0, -1, 0],
};

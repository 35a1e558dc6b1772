import type { Ranges } from "../../motion/types";
import type { Arm, Pose } from "../../rig/pose";
import { LIE_ON_MAT } from "../stances";

/** `nod` extends the neck until the head rests on the mat. */
export const SUPINE_ON_MAT: Pose = { ...LIE_ON_MAT, nod: -12 };

export const LIE_ON_DECLINE: Pose = {
  hips: [0, 71, 13],
  lean: -103,
  spine: -4,
  nod: -4,
  legs: { ankle: [11, 50, 82], knee: [0, 1, 0.5] },
};

/** Supine, with the palms towards the feet. */
export const PRONATED_LOCKOUT: Arm = {
  reach: [1, 55.4, 0],
  elbow: [1, -0.4, 0.9],
  thumb: [-1, 0, -0.15],
};
/** Supine, with the palms facing each other and the elbows tucked. */
export const NEUTRAL_LOCKOUT: Arm = {
  reach: [2, 55.4, 0],
  elbow: [0.25, -0.4, 1],
  thumb: [0, 0, -1],
};

export const LOCKOUT_FORM: Ranges = {
  elbow: [0, 22],
  upperArmTilt: [162, 180],
};

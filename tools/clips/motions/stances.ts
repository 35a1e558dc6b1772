import type { Placement } from "../motion/types";
import type { Pose } from "../rig/pose";
import { palmDownAt } from "./arms";

export const STAND: Pose = {
  hips: [0, 93.7, 1],
  legs: { at: [14, 0, 0], toeOut: 8 },
};
export const FEET_UNDER_HIPS: Pose = {
  hips: [0, 93.8, 2],
  legs: { at: [11, 0, 0], toeOut: 3 },
};
export const SQUAT_STANCE: Pose = {
  hips: [0, 93, 1],
  legs: { at: [21, 0, 0], toeOut: 22 },
};
export const HINGED: Pose = {
  ...STAND,
  hips: [0, 87, -20],
  lean: 68,
  spine: -4,
  nod: -8,
};
/** Hinged in a split stance, with the left hand braced on the front thigh. */
export const SPLIT_HINGE: Pose = {
  hips: [0, 81, -8],
  lean: 70,
  spine: -3,
  nod: -4,
  legL: { at: [13, 0, 24], toeOut: 4 },
  legR: { at: [12, 0, -52], toeOut: 4, heel: 20 },
  armL: {
    hand: "cup",
    at: [14, 68, 21],
    elbow: [1, 0, -0.6],
    fingers: [-0.5, -0.6, 0.6],
    palm: [0, -0.7, -0.7],
  },
};

export const FLAT_BENCH: Placement = { kind: "flat" };
export const LIE_ON_BENCH: Pose = {
  hips: [0, 55, 36],
  lean: -88,
  spine: -4,
  nod: -4,
  legs: { at: [29, 0, 74], toeOut: 15, knee: [0.35, 1, 1] },
};
export const SIT_ON_BENCH_END: Pose = {
  hips: [0, 54, 46],
  legs: { at: [17, 0, 90], toeOut: 8, knee: [0.15, 1, 1] },
};
/** The left knee and hand are on the bench. */
export const KNEEL_ON_BENCH: Pose = {
  hips: [-9, 90.5, -24],
  lean: 82,
  spine: -4,
  nod: -4,
  legL: { ankle: [0, 50, -64], point: 45, knee: [0, -1, 1] },
  legR: { at: [38, 0, -32], toeOut: 12 },
  armL: { ...palmDownAt(5, 44, 33), protract: 5 },
};

export const INCLINE_BENCH: Placement = { kind: "incline30" };
export const LIE_ON_INCLINE: Pose = {
  ...LIE_ON_BENCH,
  hips: [0, 55.5, 25.5],
  lean: -58,
};

export const UPRIGHT_BENCH: Placement = { kind: "upright" };
export const SIT_AGAINST_BACKREST: Pose = {
  hips: [0, 55, 32.5],
  lean: -7,
  legs: { at: [25, 0, 73], toeOut: 15, knee: [0.35, 1, 1] },
};

export const CHEST_SUPPORT: Placement = { kind: "incline30", turn: 180 };
export const LIE_ON_CHEST_SUPPORT: Pose = {
  hips: [0, 72.7, 4.3],
  lean: 60,
  spine: -3,
  nod: -4,
  legs: { at: [35, 0, -64.3], heel: 50, knee: [0.8, -1, 0.6] },
};

export const MAT: Placement = { kind: "mat" };
export const LIE_ON_MAT: Pose = {
  hips: [0, 11.3, 8],
  lean: -89,
  nod: -8,
  legs: { at: [13, 0, 60], toeOut: 8, knee: [0.1, 1, 0] },
};
/** Hands under the shoulders are at `palmDownAt(19, 0, 47)`. */
export const HIGH_PLANK: Pose = {
  hips: [0, 41.6, 0],
  lean: 73,
  legs: { at: [22, 0, -95.5], heel: 75, knee: [0, -1, 0] },
};
/** The figure faces -X, so azimuth -90 sees its front. */
export const LIE_ON_RIGHT_SIDE: Pose = {
  hips: [6, 17.6, 10],
  lean: -83,
  roll: -90,
  legs: { raise: 38, bend: 75, point: 20 },
  legL: { spread: -1.5 },
  legR: { spread: -5 },
  armR: { hand: "cup", at: [-8, 5, -86], elbow: [1, 0, 0] },
};

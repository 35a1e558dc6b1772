import type { Motions, Ranges } from "../../motion/types";
import type { Arm, Leg, Pose } from "../../rig/pose";
import { palmDownAt } from "../arms";
import { LIE_ON_MAT, MAT } from "../stances";
import { view } from "../views";

/** Supine, with straight arms above the shoulders. */
const SUPINE_REACH: Pose = {
  ...LIE_ON_MAT,
  hips: [0, 11.1, -4],
  arms: { hand: "flat", raise: 86, plane: -4, bend: 6 },
};
const ARMS_ON_MAT: Arm = { ...palmDownAt(28, 0, 0), elbow: [1, -0.4, 0] };
const STRAIGHT_LEG: Leg = { spread: -2, bend: 4, point: 25 };
const BRACED_TRUNK: Ranges = {
  spine: [0, 8],
  elbow: [0, 25],
  upperArmTilt: [155, 180],
};

export const SUPINE: Motions = {
  "dead-bug": {
    figure: "woman",
    rep: "even",
    alternate: true,
    thumbnailMove: 0,
    on: MAT,
    views: [view(130, 40), view(72, 18)],
    start: {
      ...SUPINE_REACH,
      legs: { raise: 90, bend: 90, spread: 2, point: 10 },
    },
    moves: [
      {
        seconds: 1.25,
        to: { legL: { raise: 13, bend: 6 } },
        form: { hipL: [8, 20], kneeL: [0, 10], hipR: [85, 95] },
      },
    ],
    form: { always: BRACED_TRUNK, start: { hip: [85, 95], knee: [85, 95] } },
    rests: ["pelvis", "chest", "head"],
  },
  "leg-raise": {
    rep: "liftFirst",
    thumbnailMove: 0,
    on: MAT,
    views: [view(132, 38), view(102, 14)],
    start: {
      ...SUPINE_REACH,
      arms: ARMS_ON_MAT,
      legs: { ...STRAIGHT_LEG, raise: 13 },
    },
    moves: [
      {
        seconds: 1.2,
        to: { legs: { raise: 90 } },
        form: { thighTilt: [170, 180] },
      },
    ],
    form: {
      always: { spine: [0, 8], knee: [0, 10] },
      start: { hip: [5, 20] },
    },
    rests: ["pelvis", "chest", "head"],
  },
  "toe-reach": {
    rep: "liftFirst",
    thumbnailMove: 0,
    on: { ...MAT, z: -30 },
    views: [view(132, 44), view(84, 8)],
    start: {
      ...SUPINE_REACH,
      legs: { ...STRAIGHT_LEG, raise: 90 },
    },
    moves: [
      {
        to: {
          lean: -99,
          spine: 40,
          nod: 6,
          legs: { raise: 80 },
          arms: { raise: 102, protract: 14 },
        },
        form: { spine: [25, 45] },
      },
    ],
    form: { always: { thighTilt: [172, 180], knee: [0, 10], elbow: [0, 20] } },
    rests: ["pelvis"],
  },
  "v-up": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    on: MAT,
    views: [view(48, 30), view(100, 14)],
    start: {
      ...SUPINE_REACH,
      legs: { ...STRAIGHT_LEG, raise: 2.2 },
    },
    moves: [
      {
        via: [{ lean: -78, spine: 18 }],
        to: {
          lean: -58,
          spine: 24,
          nod: 8,
          legs: { raise: 86 },
          arms: { raise: 86 },
        },
        form: { trunk: [-50, -30], thighTilt: [130, 150] },
      },
    ],
    form: { always: { knee: [0, 10], elbow: [0, 20], spine: [0, 30] } },
    rests: ["pelvis"],
  },
};

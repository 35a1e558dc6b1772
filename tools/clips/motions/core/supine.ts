import type { Motions, Ranges } from "../../motion/types";
import type { Leg, Pose } from "../../rig/pose";
import { LIE_ON_MAT, MAT } from "../stances";
import { view } from "../views";

/** Supine, with one dumbbell above the chest on straight arms. */
const SUPINE_LOCKOUT: Pose = {
  ...LIE_ON_MAT,
  hips: [0, 11.1, -4],
  weight: { hold: "handle" },
  arms: { raise: 80, bend: 8 },
};
const STRAIGHT_LEG: Leg = { spread: -2, bend: 4, point: 25 };
const BRACED_TRUNK: Ranges = {
  spine: [0, 8],
  elbow: [0, 25],
  upperArmTilt: [155, 180],
};

export const SUPINE: Motions = {
  "dead-bug": {
    rep: "even",
    alternate: true,
    thumbnailMove: 0,
    on: MAT,
    views: [view(110, 30), view(80, 10)],
    start: {
      ...SUPINE_LOCKOUT,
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
    views: [view(72, 24), view(100, 10)],
    start: { ...SUPINE_LOCKOUT, legs: { ...STRAIGHT_LEG, raise: 13 } },
    moves: [
      {
        seconds: 1.2,
        to: { legs: { raise: 90 } },
        form: { thighTilt: [170, 180] },
      },
    ],
    form: {
      always: { ...BRACED_TRUNK, knee: [0, 10] },
      start: { hip: [5, 20] },
    },
    rests: ["pelvis", "chest", "head"],
  },
  "toe-reach": {
    rep: "liftFirst",
    thumbnailMove: 0,
    on: { ...MAT, z: -30 },
    views: [view(112, 26), view(84, 8)],
    start: {
      ...SUPINE_LOCKOUT,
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
    rep: "liftFirst",
    thumbnailMove: 0,
    on: MAT,
    views: [view(72, 20), view(94, 8)],
    start: {
      ...SUPINE_LOCKOUT,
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

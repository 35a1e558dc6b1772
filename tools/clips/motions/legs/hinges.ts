import type { Motions } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import { HANGING, IDLE } from "../arms";
import { FEET_UNDER_HIPS, STAND } from "../stances";
import { view } from "../views";
import { NEUTRAL_SPINE, SOFT_KNEES } from "./poses";

const IN_FRONT_OF_THIGH: Arm = {
  reach: [2, -52, 20],
  bend: 8,
  elbow: [0.7, 0, -1],
  thumb: [-1, 0, 0],
};

export const HINGES: Motions = {
  deadlift: {
    figure: "woman",
    rep: "lowerFirst",
    views: [view(98, 8), view(46, 8)],
    thumbnailMove: 0,
    start: { ...STAND, arms: HANGING },
    moves: [
      {
        via: [{ hips: [0, 83, -17], lean: 37 }],
        to: {
          hips: [0, 66, -29],
          lean: 62,
          spine: -5,
          nod: -10,
          arms: { reach: [0.22, -1, -0.06] },
        },
        form: { trunk: [50, 65], knee: [70, 95], shinTilt: [0, 22] },
      },
    ],
    form: {
      always: { ...NEUTRAL_SPINE, elbow: [0, 10] },
      start: { knee: [0, 15] },
    },
  },
  "romanian-deadlift": {
    figure: "woman",
    rep: "lowerFirst",
    views: [view(104, 8), view(66, 8)],
    thumbnailMove: 0,
    start: { ...SOFT_KNEES, arms: IN_FRONT_OF_THIGH },
    moves: [
      {
        via: [{ arms: { reach: [2, -55, 2] } }],
        to: {
          hips: [0, 87, -22],
          lean: 76,
          spine: -5,
          nod: -8,
          arms: { reach: [2, -54, -7] },
        },
        form: { trunk: [60, 80], knee: [25, 40], shinTilt: [0, 8] },
      },
    ],
    form: { always: { ...NEUTRAL_SPINE, knee: [10, 40], elbow: [0, 15] } },
  },
  "single-leg-romanian-deadlift": {
    rep: "lowerFirst",
    side: "L",
    views: [view(108, 8), view(-55, 10)],
    thumbnailMove: 0,
    start: {
      hips: [7, 93.5, 2],
      legL: { at: [8, 0, 0], toeOut: 3, bend: 14 },
      legR: { raise: -2, bend: 45, point: 5 },
      armL: { ...IDLE, raise: 25, plane: 100 },
      armR: IN_FRONT_OF_THIGH,
    },
    moves: [
      {
        to: {
          hips: [7, 91, -10],
          lean: 80,
          spine: -4,
          nod: -8,
          legR: { raise: 0, bend: 6, point: 0 },
          armL: { raise: 70, plane: 90 },
          armR: { reach: [-8, -54, -10] },
        },
        form: { trunk: [70, 90], kneeR: [0, 10] },
      },
    ],
    form: { always: { ...NEUTRAL_SPINE, kneeL: [10, 30], hipR: [0, 10] } },
  },
  "stiff-leg-deadlift": {
    rep: "lowerFirst",
    views: [view(-112, 6), view(-64, 8)],
    thumbnailMove: 0,
    start: { ...FEET_UNDER_HIPS, arms: IN_FRONT_OF_THIGH },
    moves: [
      {
        via: [{ hips: [0, 93.2, -10], arms: { reach: [2, -55, 2] } }],
        to: {
          hips: [0, 92.1, -18],
          lean: 75,
          spine: -5,
          nod: -6,
          arms: { reach: [2, -55, 0] },
        },
        form: { trunk: [65, 75], upperArmTilt: [0, 8] },
      },
    ],
    form: { always: { ...NEUTRAL_SPINE, knee: [5, 16], elbow: [0, 15] } },
  },
};

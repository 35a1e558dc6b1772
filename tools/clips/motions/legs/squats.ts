import type { Motions } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import { GOBLET, HANGING } from "../arms";
import { SQUAT_STANCE, STAND } from "../stances";
import { view } from "../views";
import { DEEP_SQUAT, FRONT_RACK, NEUTRAL_SPINE, SUMO_STANCE } from "./poses";

/** `FRONT_RACK` with the upper arms nearly level. */
const HIGH_RACK: Arm = {
  ...FRONT_RACK,
  reach: [2, 14.5, 12],
  elbow: [0.2, -0.6, 1],
  thumb: [0, -0.85, -1],
};

export const SQUATS: Motions = {
  "goblet-squat": {
    figure: "woman",
    rep: "lowerFirst",
    views: [view(48, 10), view(92, 6)],
    thumbnailMove: 0,
    start: { ...SQUAT_STANCE, ...GOBLET },
    moves: [{ ...DEEP_SQUAT, to: { ...DEEP_SQUAT.to, weight: { pitch: 13 } } }],
    form: {
      always: { ...NEUTRAL_SPINE, trunk: [-3, 30] },
      start: { knee: [0, 15] },
    },
  },
  squat: {
    rep: "lowerFirst",
    views: [view(45, 10), view(98, 6)],
    thumbnailMove: 0,
    start: { ...STAND, legs: { at: [15, 0, 0], toeOut: 10 }, arms: HANGING },
    moves: [
      {
        via: [{ hips: [0, 74, -16], lean: 24, nod: -10 }],
        to: { hips: [0, 47, -22], lean: 36, spine: -4, nod: -16 },
        form: { thighTilt: [85, 95], trunk: [25, 40] },
      },
    ],
    form: {
      always: { ...NEUTRAL_SPINE, upperArmTilt: [0, 18] },
      start: { knee: [0, 15] },
    },
  },
  "front-squat": {
    figure: "woman",
    rep: "lowerFirst",
    views: [view(24, 8), view(82, 6)],
    thumbnailMove: 0,
    start: { ...SQUAT_STANCE, arms: HIGH_RACK },
    moves: [
      {
        ...DEEP_SQUAT,
        to: {
          ...DEEP_SQUAT.to,
          arms: { reach: [2, 17, 7.5], thumb: [0, -1.3, -1] },
        },
      },
    ],
    form: {
      always: { ...NEUTRAL_SPINE, trunk: [-3, 28], upperArmTilt: [70, 95] },
    },
  },
  "sumo-squat": {
    rep: "lowerFirst",
    views: [view(22, 10), view(62, 8)],
    thumbnailMove: 0,
    start: SUMO_STANCE,
    moves: [
      {
        via: [
          { hips: [0, 71, -10], lean: 13, arms: { reach: [-13, -52, 19] } },
        ],
        to: {
          hips: [0, 51, -15],
          lean: 22,
          spine: -4,
          nod: -10,
          arms: { reach: [-13, -53, 13] },
        },
        form: { thighTilt: [80, 95], shinTilt: [0, 25] },
      },
    ],
    form: { always: { ...NEUTRAL_SPINE, trunk: [-3, 22], elbow: [0, 20] } },
  },
};

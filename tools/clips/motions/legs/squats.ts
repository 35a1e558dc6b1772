import type { Motions } from "../../motion/types";
import { GOBLET, HANGING } from "../arms";
import { SQUAT_STANCE, STAND } from "../stances";
import { view } from "../views";
import {
  DEEP_SQUAT,
  FRONT_RACK,
  NEUTRAL_SPINE,
  RACKED_SQUAT,
  SUMO_STANCE,
} from "./poses";

export const SQUATS: Motions = {
  "goblet-squat": {
    rep: "lowerFirst",
    views: [view(40, 10), view(92, 6)],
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
    views: [view(35, 10), view(98, 6)],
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
    rep: "lowerFirst",
    views: [view(26, 8), view(95, 6)],
    thumbnailMove: 0,
    start: { ...SQUAT_STANCE, arms: FRONT_RACK },
    moves: [RACKED_SQUAT],
    form: {
      always: { ...NEUTRAL_SPINE, trunk: [-3, 28], upperArmTilt: [45, 95] },
    },
  },
  "sumo-squat": {
    rep: "lowerFirst",
    views: [view(15, 10), view(75, 8)],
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

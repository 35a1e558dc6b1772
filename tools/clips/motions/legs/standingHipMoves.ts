import type { Motions } from "../../motion/types";
import { CHAIR_BACK_HEIGHT } from "../../props/furniture";
import { HAND_ON_HIP } from "../arms";
import { view } from "../views";
import { NEUTRAL_SPINE, SOFT_KNEES } from "./poses";

export const STANDING_HIP_MOVES: Motions = {
  "one-dumbbell-romanian-deadlift": {
    figure: "woman",
    rep: "lowerFirst",
    thumbnailMove: 0,
    views: [view(104, 8), view(48, 8)],
    start: {
      ...SOFT_KNEES,
      weight: { hold: "overhand" },
      arms: { reach: [-13, -50, 23], bend: 8, elbow: [1, 0, -0.6] },
    },
    moves: [
      {
        via: [{ arms: { reach: [-13, -54, 3] } }],
        to: {
          hips: [0, 87, -20],
          lean: 76,
          spine: -5,
          nod: -8,
          arms: { reach: [-13, -54, -6] },
        },
        form: { trunk: [60, 80], shinTilt: [0, 10] },
      },
    ],
    form: { always: { ...NEUTRAL_SPINE, knee: [10, 40], elbow: [0, 20] } },
  },
  "standing-hip-abduction": {
    figure: "woman",
    rep: "liftFirst",
    side: "L",
    thumbnailMove: 0,
    on: { kind: "chair", x: -60, z: 12, turn: -90 },
    views: [view(158, 8), view(24, 8)],
    start: {
      hips: [-5, 93.7, 1],

      legL: { raise: 12, spread: 2, bend: 20, point: -12 },
      legR: { at: [8, 0, 0], toeOut: 3 },
      armL: HAND_ON_HIP,
      armR: {
        hand: "cup",
        at: [35, CHAIR_BACK_HEIGHT + 4, 8],
        elbow: [0.2, 0, -1],
        fingers: [0.6, -0.3, 0.8],
        palm: [0, -1, 0],
      },
    },
    moves: [
      {
        via: [{ when: 0.3, legL: { bend: 16 } }],
        to: {
          hips: [-8, 93.7, 1],
          legL: { raise: 2, spread: 35, bend: 4, point: -4 },
        },
        pause: 0.5,
        form: { hipL: [28, 42], kneeL: [0, 10] },
      },
    ],
    form: { always: { sideBend: [0, 0], trunk: [0, 5] } },
  },
};

import type { Motions } from "../../motion/types";
import { BOX_HEIGHT } from "../../props/furniture";
import { HAND_ON_HIP, HANGING } from "../arms";
import { view } from "../views";

export const SPLIT_STANCES: Motions = {
  "split-squat": {
    figure: "woman",
    rep: "lowerFirst",
    side: "L",
    views: [view(88, 8), view(-54, 10)],
    start: {
      hips: [0, 84, -6],
      lean: 4,
      legL: { at: [11, 0, 32], toeOut: 3 },
      legR: { at: [11, 0, -61], heel: 50 },
      arms: HANGING,
    },
    moves: [
      {
        to: { hips: [0, 53, -6], lean: 8, legR: { heel: 70 } },
        form: { knee: [80, 105], shinTiltL: [0, 20], thighTiltR: [0, 20] },
      },
    ],
    form: { always: { trunk: [0, 12] } },
  },
  "bulgarian-split-squat": {
    rep: "lowerFirst",
    side: "L",
    on: { kind: "flat", z: -69, turn: 90 },
    views: [view(70, 10), view(110, 12)],
    thumbnailMove: 0,
    start: {
      hips: [0, 88, 2],
      lean: 10,
      legL: { at: [10, 0, 28], toeOut: 3 },
      legR: { ankle: [10, 48.5, -54], point: 54, knee: [0, -1, 0.5] },
      arms: HAND_ON_HIP,
    },
    moves: [
      {
        to: { hips: [0, 53, -5], lean: 20, legR: { point: 8 } },
        form: { thighTiltL: [84, 95], shinTiltL: [0, 25], trunk: [10, 25] },
      },
    ],
    rests: ["toesR"],
  },
  "step-up": {
    figure: "woman",
    rep: "liftFirst",
    side: "L",
    on: { kind: "box", z: 51 },
    views: [view(62, 10), view(100, 8)],
    start: {
      hips: [0, 93, 6],
      lean: 12,
      legL: { at: [11, BOX_HEIGHT, 38] },
      legR: { at: [11, 0, -2] },
      arms: HAND_ON_HIP,
    },
    moves: [
      {
        seconds: 1.2,
        step: { R: [0.25, 1] },
        via: [
          { when: 0.25, hips: [2, 98, 19], lean: 24, legR: { heel: 30 } },
          { when: 0.65, hips: [5, 124, 32], lean: 13, legR: { heel: 30 } },
        ],
        to: {
          hips: [0, 133.8, 40],
          lean: 0,
          legR: { at: [11, BOX_HEIGHT, 38] },
        },
        form: { knee: [0, 15] },
      },
    ],
  },
};

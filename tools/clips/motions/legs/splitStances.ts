import type { Motions } from "../../motion/types";
import { BENCH_HEIGHT } from "../../props/furniture";
import { HANGING } from "../arms";
import { view } from "../views";

export const SPLIT_STANCES: Motions = {
  "split-squat": {
    rep: "lowerFirst",
    views: [view(75, 8), view(30, 8)],
    start: {
      hips: [0, 83, -4],
      lean: 4,
      legL: { at: [11, 0, 36], toeOut: 3 },
      legR: { at: [11, 0, -61], heel: 50 },
      arms: HANGING,
    },
    moves: [
      {
        to: { hips: [0, 53, -6], lean: 8, legR: { heel: 70 } },
        form: { kneeL: [80, 105] },
      },
    ],
  },
  "bulgarian-split-squat": {
    rep: "lowerFirst",
    side: "L",
    on: { kind: "flat", z: -72, turn: 90 },
    views: [view(70, 10), view(110, 12)],
    start: {
      hips: [0, 88, 2],
      lean: 10,
      legL: { at: [10, 0, 28], toeOut: 3 },
      legR: { ankle: [10, 49.5, -54], point: 49, knee: [0, -1, 0.5] },
      arms: HANGING,
    },
    moves: [
      {
        to: { hips: [0, 55, -7], lean: 20, legR: { point: 5 } },
        form: { thighTiltL: [78, 95] },
      },
    ],
    rests: ["toesR"],
  },
  "step-up": {
    rep: "liftFirst",
    side: "L",
    on: { kind: "flat", z: 44, turn: 90 },
    views: [view(60, 10), view(100, 8)],
    start: {
      hips: [0, 93, 6],
      lean: 12,
      legL: { at: [11, BENCH_HEIGHT, 38] },
      legR: { at: [11, 0, -2] },
      arms: HANGING,
    },
    moves: [
      {
        seconds: 1.2,
        step: { R: [0.25, 1] },
        via: [
          { when: 0.25, hips: [2, 98, 19], lean: 24, legR: { heel: 30 } },
          { when: 0.65, hips: [5, 128, 32], lean: 13, legR: { heel: 30 } },
        ],
        to: {
          hips: [0, 137.8, 40],
          lean: 0,
          legR: { at: [11, BENCH_HEIGHT, 38] },
        },
        form: { knee: [0, 15] },
      },
    ],
  },
};

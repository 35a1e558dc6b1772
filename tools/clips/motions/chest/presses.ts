import type { Motions } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import {
  FLAT_BENCH,
  INCLINE_BENCH,
  LIE_ON_BENCH,
  LIE_ON_INCLINE,
} from "../stances";
import { view } from "../views";

const LOCKED_OUT: Arm = {
  reach: [1, 55.3, 0],
  elbow: [1, -0.4, 0.7],
  thumb: [-1, 0, -0.15],
};

export const PRESSES: Motions = {
  "bench-press": {
    rep: "lowerFirst",
    on: FLAT_BENCH,
    views: [view(128, 34), view(72, 16)],
    start: { ...LIE_ON_BENCH, arms: LOCKED_OUT },
    moves: [
      {
        via: [{ arms: { reach: [18, 36, 11] } }],
        to: { arms: { reach: [22, 15, 15], thumb: [-1, 0, -0.5] } },
        form: { elbow: [90, 125] },
      },
    ],
    form: { always: { forearmTilt: [0, 20] }, start: { elbow: [0, 25] } },
    rests: ["pelvis", "chest", "head"],
  },
  "incline-press": {
    rep: "lowerFirst",
    on: INCLINE_BENCH,
    views: [view(40, 26), view(88, 8)],
    start: { ...LIE_ON_INCLINE, arms: { ...LOCKED_OUT, reach: [1, 57, 0] } },
    moves: [
      {
        via: [{ arms: { reach: [19, 35, 10] } }],
        to: { arms: { reach: [21, 11, 13], thumb: [-1, 0, -0.5] } },
      },
    ],
    form: { always: { forearmTilt: [0, 20] } },
    rests: ["pelvis", "chest"],
  },
  "decline-press": {
    rep: "lowerFirst",
    on: { kind: "decline" },
    views: [view(128, 30), view(88, 10)],
    start: {
      hips: [0, 71, 13],
      lean: -103,
      spine: -4,
      nod: -4,
      legs: { ankle: [11, 50, 82], knee: [0, 1, 0.5] },
      arms: { ...LOCKED_OUT, reach: [1, 54.6, 4] },
    },
    moves: [
      {
        via: [{ arms: { reach: [18, 37, 13] } }],
        to: { arms: { reach: [22, 18, 17], thumb: [-1, 0, -0.5] } },
      },
    ],
    form: { always: { forearmTilt: [0, 20] } },
    rests: ["pelvis", "chest", "head"],
  },
};

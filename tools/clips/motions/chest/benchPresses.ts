import type { Motions } from "../../motion/types";
import {
  FLAT_BENCH,
  INCLINE_BENCH,
  LIE_ON_BENCH,
  LIE_ON_INCLINE,
} from "../stances";
import { view } from "../views";
import {
  LIE_ON_DECLINE,
  LOCKOUT_FORM,
  NEUTRAL_LOCKOUT,
  PRONATED_LOCKOUT,
} from "./supinePoses";

export const BENCH_PRESSES: Motions = {
  "bench-press": {
    figure: "woman",
    rep: "lowerFirst",
    on: FLAT_BENCH,
    views: [view(128, 34), view(76, 16)],
    start: { ...LIE_ON_BENCH, arms: PRONATED_LOCKOUT },
    moves: [
      {
        via: [{ arms: { reach: [17, 36, 14] } }],
        to: { arms: { reach: [19, 13, 17], thumb: [-1, 0, -0.45] } },
        form: { elbow: [100, 125], shoulder: [40, 60] },
      },
    ],
    form: { always: { forearmTilt: [0, 20] }, start: LOCKOUT_FORM },
    rests: ["pelvis", "chest", "head"],
  },
  "incline-press": {
    rep: "lowerFirst",
    on: INCLINE_BENCH,
    views: [view(40, 22), view(80, 10)],
    start: {
      ...LIE_ON_INCLINE,
      arms: { ...PRONATED_LOCKOUT, reach: [1, 58, -1] },
    },
    moves: [
      {
        via: [{ arms: { reach: [18, 35, 12] } }],
        to: { arms: { reach: [19, 10, 13], thumb: [-1, 0, -0.45] } },
        form: { elbow: [100, 135] },
      },
    ],
    form: { always: { forearmTilt: [0, 20] }, start: LOCKOUT_FORM },
    rests: ["pelvis", "chest", "head"],
  },
  "decline-press": {
    figure: "woman",
    rep: "lowerFirst",
    on: { kind: "decline" },
    views: [view(132, 36), view(76, 16)],
    start: {
      ...LIE_ON_DECLINE,
      arms: { ...PRONATED_LOCKOUT, reach: [1, 55, 4] },
    },
    moves: [
      {
        via: [{ arms: { reach: [17, 37, 15] } }],
        to: { arms: { reach: [20, 17, 18], thumb: [-1, 0, -0.45] } },
        form: { elbow: [95, 125] },
      },
    ],
    form: { always: { forearmTilt: [0, 20] }, start: LOCKOUT_FORM },
    rests: ["pelvis", "chest", "head"],
  },
  "squeeze-press": {
    rep: "lowerFirst",
    on: FLAT_BENCH,
    views: [view(140, 34), view(65, 20)],
    start: {
      ...LIE_ON_BENCH,
      arms: {
        ...NEUTRAL_LOCKOUT,
        reach: [-8, 54.5, 3],
        elbow: [0.5, -0.4, 1],
        fingers: [0, 1, 0],
      },
    },
    moves: [
      {
        via: [{ arms: { reach: [-5.8, 37, 16], fingers: [-0.24, 1, -0.16] } }],
        to: { arms: { reach: [-5.1, 20.5, 20], fingers: [-0.33, 1, -0.2] } },
        form: { elbow: [110, 140], shoulder: [0, 45] },
      },
    ],
    form: { always: { wrist: [0, 25] }, start: LOCKOUT_FORM },
    rests: ["pelvis", "chest", "head"],
  },
};

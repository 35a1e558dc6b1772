import type { Motion, Motions, Move } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import {
  FLAT_BENCH,
  INCLINE_BENCH,
  LIE_ON_BENCH,
  LIE_ON_INCLINE,
  MAT,
} from "../stances";
import { view } from "../views";
import { LIE_ON_DECLINE, SUPINE_ON_MAT } from "./supinePoses";

const ABOVE_CHEST: Arm = {
  reach: [-0.08, 1, 0.06],
  elbow: [1, -1, 0.15],
  bend: 26,
  turn: 80,
};
const OPEN_ARMS: Move = {
  via: [{ arms: { reach: [0.68, 0.74, 0.07] } }],
  to: { arms: { reach: [1, 0.08, 0.08] } },
  form: { upperArmTilt: [78, 90] },
};
const FLY_FORM: Motion["form"] = {
  always: { elbow: [15, 30] },
  start: { upperArmTilt: [160, 180] },
};

export const FLIES: Motions = {
  "chest-fly": {
    rep: "lowerFirst",
    on: FLAT_BENCH,
    views: [view(112, 40), view(32, 36)],
    start: { ...LIE_ON_BENCH, arms: ABOVE_CHEST },
    moves: [OPEN_ARMS],
    thumbnailMove: 0,
    form: FLY_FORM,
    rests: ["pelvis", "chest", "head"],
  },
  "incline-fly": {
    figure: "woman",
    rep: "lowerFirst",
    on: INCLINE_BENCH,
    views: [view(42, 22), view(-62, 20)],
    start: { ...LIE_ON_INCLINE, arms: ABOVE_CHEST },
    moves: [OPEN_ARMS],
    thumbnailMove: 0,
    form: FLY_FORM,
    rests: ["pelvis", "chest", "head"],
  },
  "decline-fly": {
    rep: "lowerFirst",
    on: { kind: "decline" },
    views: [view(122, 40), view(46, 38)],
    start: { ...LIE_ON_DECLINE, arms: ABOVE_CHEST },
    moves: [OPEN_ARMS],
    thumbnailMove: 0,
    form: FLY_FORM,
    rests: ["pelvis", "chest", "head"],
  },
  "floor-fly": {
    figure: "woman",
    rep: "lowerFirst",
    on: MAT,
    views: [view(126, 46), view(148, 42)],
    start: { ...SUPINE_ON_MAT, arms: ABOVE_CHEST },
    moves: [
      {
        ...OPEN_ARMS,
        to: { arms: { reach: [1, 0, 0.08] } },
        form: { upperArmTilt: [75, 80] },
      },
    ],
    thumbnailMove: 0,
    form: FLY_FORM,
    rests: ["pelvis", "chest", "head"],
  },
  "around-the-world": {
    figure: "woman",
    rep: "even",
    on: FLAT_BENCH,
    views: [view(142, 52), view(56, 40)],
    start: {
      ...LIE_ON_BENCH,
      arms: { raise: 28, plane: 86, bend: 14, turn: 88 },
    },
    moves: [
      {
        to: { arms: { raise: 162, roll: 65, turn: 23 } },
        seconds: 2,
        form: { shoulder: [150, 175] },
      },
    ],
    form: {
      always: { elbow: [10, 25], upperArmTilt: [85, 100] },
      start: { shoulder: [0, 35] },
    },
    rests: ["pelvis", "chest", "head"],
  },
};

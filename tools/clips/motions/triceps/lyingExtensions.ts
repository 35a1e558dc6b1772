import type { Motions } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import { SUPINE_ON_MAT } from "../chest/supinePoses";
import { FLAT_BENCH, LIE_ON_BENCH, MAT } from "../stances";
import { upperBody, view } from "../views";

const HAND_ON_OPPOSITE_ARM: Arm = {
  hand: "cup",
  reach: [-28, 18, 8.5],
  elbow: [0.6, 0.1, 1],
  fingers: [-1, 0.1, -0.25],
  palm: [0.2, -0.45, -1],
  protract: 8,
};

export const LYING_EXTENSIONS: Motions = {
  "skull-crusher": {
    rep: "lowerFirst",
    on: FLAT_BENCH,
    views: [view(28, 42), upperBody(80, 14, 45)],
    start: {
      ...LIE_ON_BENCH,
      arms: { aim: [0.04, 1, -0.18], elbow: [-0.08, 0, 1], bend: 5 },
    },
    moves: [{ to: { arms: { bend: 118 } }, form: { elbow: [105, 130] } }],
    thumbnailMove: 0,
    form: { always: { upperArmTilt: [162, 172] }, start: { elbow: [0, 10] } },
    rests: ["pelvis", "chest", "head"],
  },
  "floor-skull-crusher": {
    figure: "woman",
    rep: "lowerFirst",
    on: MAT,
    views: [view(-30, 44), upperBody(-82, 16, 15)],
    start: {
      ...SUPINE_ON_MAT,
      arms: { aim: [0.04, 1, 0], elbow: [-0.08, 0, 1], bend: 5 },
    },
    moves: [{ to: { arms: { bend: 128 } }, form: { elbow: [110, 135] } }],
    thumbnailMove: 0,
    form: { always: { upperArmTilt: [175, 180] }, start: { elbow: [0, 10] } },
    rests: ["pelvis", "chest", "head"],
  },
  "tate-press": {
    rep: "lowerFirst",
    on: FLAT_BENCH,
    views: [upperBody(138, 24, 45), view(28, 32)],
    start: {
      ...LIE_ON_BENCH,
      arms: { aim: [0.3, 0.95, 0.12], elbow: [1, -0.6, 0.1], bend: 6 },
    },
    moves: [
      {
        via: [{ arms: { aim: [0.7, 0.7, 0.17], bend: 68 } }],
        to: { arms: { aim: [0.84, 0.52, 0.2], bend: 122 } },
        form: { elbow: [110, 130], forearmTilt: [55, 90] },
      },
    ],
    thumbnailMove: 0,
    form: {
      always: { upperArmTilt: [118, 170] },
      start: { elbow: [0, 10], upperArmTilt: [150, 170] },
    },
    rests: ["pelvis", "chest", "head"],
  },
  "cross-body-extension": {
    rep: "lowerFirst",
    side: "L",
    on: MAT,
    views: [upperBody(122, 24, 20), upperBody(165, 22, 20)],
    start: {
      ...SUPINE_ON_MAT,
      armL: { aim: [0, 1, 0], elbow: [1, 0, 0], bend: 5 },
      armR: HAND_ON_OPPOSITE_ARM,
    },
    moves: [{ to: { armL: { bend: 92 } }, form: { elbowL: [85, 110] } }],
    thumbnailMove: 0,
    form: { always: { upperArmTiltL: [172, 180] }, start: { elbowL: [0, 10] } },
    rests: ["pelvis", "chest", "head"],
  },
};

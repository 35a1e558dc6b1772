import type { Motions } from "../../motion/types";
import type { PoseChange } from "../../rig/pose";
import { AT_SIDES } from "../arms";
import {
  FEET_UNDER_HIPS,
  FLAT_BENCH,
  LIE_ON_BENCH,
  LIE_ON_MAT,
  MAT,
} from "../stances";
import { closeUp, upperBody, view } from "../views";

const PULLOVER_TOP: PoseChange = {
  weight: { hold: "handle" },
  arms: { raise: 76, roll: -25, bend: 16 },
};

export const STRAIGHT_ARM_PULLS: Motions = {
  pullover: {
    rep: "lowerFirst",
    thumbnailMove: 0,
    on: FLAT_BENCH,
    views: [view(56, 26), view(112, 16)],
    start: { ...LIE_ON_BENCH, ...PULLOVER_TOP },
    moves: [{ to: { arms: { raise: 162 } }, form: { shoulder: [150, 175] } }],
    form: { always: { elbow: [10, 30], spine: [-5, 5] } },
    rests: ["pelvis", "chest", "head"],
  },
  "floor-pullover": {
    rep: "lowerFirst",
    thumbnailMove: 0,
    on: { ...MAT, z: -14 },
    views: [view(56, 28), upperBody(122, 22, 25)],
    start: { ...LIE_ON_MAT, ...PULLOVER_TOP, nod: -10 },
    moves: [{ to: { arms: { raise: 160 } }, form: { shoulder: [150, 175] } }],
    form: { always: { elbow: [10, 30], spine: [0, 5] } },
    rests: ["pelvis", "chest", "head"],
  },
  shrug: {
    rep: "liftFirst",
    thumbnailMove: 0,
    views: [closeUp(155, 12), closeUp(20, 8)],
    start: { ...FEET_UNDER_HIPS, arms: { ...AT_SIDES, shrug: -3 } },
    moves: [
      { seconds: 0.75, to: { arms: { shrug: 24, raise: 15 } }, pause: 0.75 },
    ],
    form: { always: { elbow: [0, 12], nod: [-3, 3] } },
  },
};

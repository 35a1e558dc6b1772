import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import {
  FEET_UNDER_HIPS,
  FLAT_BENCH,
  HINGED,
  KNEEL_ON_BENCH,
} from "../stances";
import { view } from "../views";

const UPPER_ARM_LEVEL: Arm = {
  aim: [0.24, -0.04, -1],
  elbow: [-0.1, 1, 0],
  bend: 88,
};

export const KICKBACKS: Motions = {
  "triceps-kickback": {
    figure: "woman",
    rep: "liftFirst",
    views: [view(78, 22), view(108, 22)],
    start: {
      ...HINGED,
      legs: FEET_UNDER_HIPS.legs,
      hips: [0, 88, -16],
      lean: 76,
      arms: UPPER_ARM_LEVEL,
    },
    moves: [{ to: { arms: { bend: 3 } }, form: { elbow: [0, 6] } }],
    thumbnailMove: 0,
    form: {
      always: { upperArmTilt: [82, 95], shoulder: [0, 22], trunk: [60, 85] },
      start: { elbow: [85, 92] },
    },
  },
  "supported-kickback": {
    rep: "liftFirst",
    side: "R",
    on: FLAT_BENCH,
    views: [view(-82, 18), view(-118, 30)],
    start: amend(KNEEL_ON_BENCH, {
      legR: { at: [29, 0, -24] },
      armR: { ...UPPER_ARM_LEVEL, elbow: [-0.2, 1, 0] },
    }),
    moves: [
      { to: { armR: { bend: 3 } }, pause: 0.7, form: { elbowR: [0, 6] } },
    ],
    thumbnailMove: 0,
    form: {
      always: { upperArmTiltR: [85, 95], twist: [0, 0] },
      start: { elbowR: [85, 92] },
    },
    rests: ["shinL", "handL"],
  },
};

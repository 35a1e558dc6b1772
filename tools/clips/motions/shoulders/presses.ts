import type { Motions, Move, Ranges } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import { HAND_ON_HIP } from "../arms";
import {
  FEET_UNDER_HIPS,
  SIT_AGAINST_BACKREST,
  STAND,
  UPRIGHT_BENCH,
} from "../stances";
import { closeUp } from "../views";

const AT_SHOULDERS: Arm = {
  reach: [18, 7, 14],
  elbow: [0.6, -1, 0.45],
  thumb: [-1, 0, -0.25],
};
const FRONT_RACK: Arm = { reach: [4, 3, 19], elbow: [0.1, -1, 0.6] };
const OVERHEAD_LOCKOUT: Arm = { reach: [1, 62, 2], elbow: [1, 0, 0.5] };
const OVERHEAD_FORM: Ranges = { elbowL: [0, 22], shoulderL: [158, 180] };
const PRESS: Move = {
  via: [{ arms: { reach: [21, 35, 13] } }],
  to: { arms: { ...OVERHEAD_LOCKOUT, thumb: [-1, 0, -0.1] } },
  form: OVERHEAD_FORM,
};

export const PRESSES: Motions = {
  "overhead-press": {
    figure: "woman",
    rep: "liftFirst",
    views: [closeUp(32, 24, 100), closeUp(70, 6, 90)],
    start: { ...FEET_UNDER_HIPS, arms: AT_SHOULDERS },
    moves: [PRESS],
    form: { always: { forearmTilt: [0, 20], trunk: [-3, 5] } },
  },
  "seated-overhead-press": {
    rep: "liftFirst",
    on: UPRIGHT_BENCH,
    views: [closeUp(30, 22, 52), closeUp(72, 8, 45)],
    start: { ...SIT_AGAINST_BACKREST, arms: AT_SHOULDERS },
    moves: [PRESS],
    form: { always: { forearmTilt: [0, 20] } },
    rests: ["pelvis", "chest"],
  },
  "arnold-press": {
    rep: "liftFirst",
    views: [closeUp(28, 20, 100), closeUp(-50, 10, 100)],
    start: { ...STAND, arms: { ...FRONT_RACK, turn: 80 } },
    moves: [
      {
        via: [
          { arms: { reach: [19, 31, 20], elbow: [0.7, -0.7, 0.7], turn: 10 } },
        ],
        to: { arms: { ...OVERHEAD_LOCKOUT, turn: -24 } },
        seconds: 1.25,
        form: OVERHEAD_FORM,
      },
    ],
    form: {
      always: { forearmTilt: [0, 20], trunk: [-3, 5] },
      start: { turn: [70, 95] },
    },
  },
  "one-arm-overhead-press": {
    rep: "liftFirst",
    side: "L",
    views: [closeUp(34, 18, 100), closeUp(72, 6, 90)],
    start: {
      ...STAND,
      armL: { ...FRONT_RACK, reach: [7, 4, 18], thumb: [0, 0, -1] },
      armR: HAND_ON_HIP,
    },
    moves: [
      {
        via: [{ armL: { reach: [9, 33, 22] } }],
        to: { armL: { ...OVERHEAD_LOCKOUT, elbow: [0.5, 0, 1] } },
        form: OVERHEAD_FORM,
      },
    ],
    thumbnailMove: 0,
    form: {
      always: { forearmTiltL: [0, 22], sideBend: [0, 0], trunk: [-3, 5] },
    },
  },
};

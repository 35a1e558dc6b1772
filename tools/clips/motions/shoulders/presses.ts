import type { Motions, Move } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import { SIT_AGAINST_BACKREST, STAND, UPRIGHT_BENCH } from "../stances";
import { closeUp, view } from "../views";

const AT_SHOULDERS: Arm = {
  reach: [19, 9, 14],
  elbow: [0.6, -1, 0.45],
  thumb: [-1, 0, -0.4],
};
const PRESS: Move = {
  via: [{ arms: { reach: [20, 36, 11] } }],
  to: { arms: { reach: [1, 61, 3], elbow: [1, 0, 0.5], thumb: [-1, 0, -0.1] } },
  form: { elbow: [0, 25], shoulder: [155, 180] },
};

export const PRESSES: Motions = {
  "overhead-press": {
    rep: "liftFirst",
    views: [closeUp(18, 8, 88), view(65, 6)],
    start: { ...STAND, arms: AT_SHOULDERS },
    moves: [PRESS],
    form: { always: { forearmTilt: [0, 20], trunk: [-3, 5] } },
  },
  "seated-overhead-press": {
    rep: "liftFirst",
    on: UPRIGHT_BENCH,
    views: [view(24, 10), view(72, 8)],
    start: { ...SIT_AGAINST_BACKREST, arms: AT_SHOULDERS },
    moves: [PRESS],
    form: { always: { forearmTilt: [0, 20] } },
    rests: ["pelvis", "chest"],
  },
};

import type { Motions } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import {
  LOCKOUT_FORM,
  NEUTRAL_LOCKOUT,
  SUPINE_ON_MAT,
} from "../chest/supinePoses";
import { FLAT_BENCH, LIE_ON_BENCH, MAT } from "../stances";
import { upperBody, view } from "../views";

const MID_PRESS: Arm = { reach: [5, 38, 20] };

export const CLOSE_GRIP_PRESSES: Motions = {
  "close-grip-press": {
    figure: "woman",
    rep: "lowerFirst",
    on: FLAT_BENCH,
    views: [view(56, 20), upperBody(92, 10, 45)],
    start: { ...LIE_ON_BENCH, arms: NEUTRAL_LOCKOUT },
    moves: [
      {
        via: [{ arms: MID_PRESS }],
        to: { arms: { reach: [6, 15, 23] } },
        form: { shoulder: [0, 30], elbow: [100, 130] },
      },
    ],
    form: { always: { forearmTilt: [0, 22] }, start: LOCKOUT_FORM },
    rests: ["pelvis", "chest", "head"],
  },
  "close-grip-floor-press": {
    rep: "liftFirst",
    on: MAT,
    views: [upperBody(-54, 22, 20), upperBody(82, 14, 20)],
    start: {
      ...SUPINE_ON_MAT,
      arms: { ...NEUTRAL_LOCKOUT, reach: [6, 19.5, 28] },
    },
    moves: [
      {
        via: [{ arms: MID_PRESS }],
        to: { arms: NEUTRAL_LOCKOUT },
        form: LOCKOUT_FORM,
      },
    ],
    thumbnailMove: 0,
    form: {
      always: { forearmTilt: [0, 22] },
      start: { shoulder: [0, 25], forearmTilt: [0, 6] },
    },
    rests: ["pelvis", "chest", "head"],
  },
};

import type { Motions } from "../../motion/types";
import { ARM_ON_MAT } from "../arms";
import { restrictToOneArm } from "../oneArm";
import { MAT } from "../stances";
import { view } from "../views";
import { FLIES } from "./flies";
import { STANDING } from "./standing";
import { LOCKOUT_FORM, SUPINE_ON_MAT } from "./supinePoses";

export const ONE_DUMBBELL: Motions = {
  "one-arm-floor-fly": {
    ...restrictToOneArm(FLIES["floor-fly"]!, ARM_ON_MAT),
    figure: "woman",
    views: [view(50, 42), view(160, 26)],
  },
  "one-arm-low-fly": {
    ...restrictToOneArm(STANDING["standing-low-fly"]!),
    figure: "man",
    thumbnailMove: 0,
    moves: [
      {
        via: [{ armL: { reach: [0.2, -0.7, 0.68] } }],
        to: { armL: { reach: [-0.3, -0.22, 1], turn: 62 } },
        form: { shoulderL: [60, 80] },
      },
    ],
  },
  "two-hand-floor-press": {
    figure: "woman",
    rep: "lowerFirst",
    on: MAT,
    views: [view(138, 32), view(80, 14)],
    start: {
      ...SUPINE_ON_MAT,
      weight: { hold: "ends", on: "room", at: [0, 71.5, -39] },
      arms: { elbow: [0.5, -0.4, 1] },
    },
    moves: [
      {
        via: [{ weight: { at: [0, 54, -29] } }],
        to: { weight: { at: [0, 36, -21] } },
        pause: 0.5,
        form: { upperArmTilt: [70, 88], shoulder: [15, 50] },
      },
    ],
    form: { always: { forearmTilt: [0, 32] }, start: LOCKOUT_FORM },
    rests: ["pelvis", "chest", "head"],
  },
};

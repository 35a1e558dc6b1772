import type { Motions } from "../../motion/types";
import { AT_SIDES, HAND_ON_HIP } from "../arms";
import { FEET_UNDER_HIPS } from "../stances";
import { view } from "../views";

export const CALF_RAISES: Motions = {
  "calf-raise": {
    rep: "liftFirst",
    views: [view(125, 8), { ...view(100, 6), below: 100 }],
    thumbnailMove: 0,
    start: { ...FEET_UNDER_HIPS, arms: AT_SIDES },
    moves: [
      {
        via: [{ hips: [0, 99, 8] }],
        to: { hips: [0, 103, 11], legs: { heel: 42 } },
        pause: 0.5,
        form: { ankle: [-50, -35] },
      },
    ],
    form: { always: { knee: [0, 10] } },
  },
  "single-leg-calf-raise": {
    figure: "woman",
    rep: "liftFirst",
    side: "L",
    views: [view(112, 8), { ...view(95, 6), below: 100 }],
    thumbnailMove: 0,
    start: {
      hips: [3, 94, 3],
      legL: { at: [7, 0, 0], toeOut: 3 },
      legR: { raise: 4, bend: 88, point: 20 },
      arms: HAND_ON_HIP,
    },
    moves: [
      {
        via: [{ hips: [3, 99, 9] }],
        to: { hips: [3, 103, 12], legL: { heel: 42 } },
        pause: 0.5,
        form: { ankleL: [-50, -35] },
      },
    ],
    form: { always: { kneeL: [0, 10] } },
  },
};

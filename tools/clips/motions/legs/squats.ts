import type { Motions } from "../../motion/types";
import { GOBLET } from "../arms";
import { SQUAT_STANCE } from "../stances";
import { view } from "../views";

export const SQUATS: Motions = {
  "goblet-squat": {
    rep: "lowerFirst",
    views: [view(35, 10), view(88, 6)],
    start: { ...SQUAT_STANCE, ...GOBLET },
    moves: [
      {
        via: [{ hips: [0, 72, -16], lean: 23, nod: -12 }],
        to: {
          hips: [0, 45, -19],
          lean: 30,
          spine: -2,
          nod: -16,
          weight: { pitch: 13 },
        },
        form: { thighTilt: [85, 110] },
      },
    ],
    form: {
      always: { trunk: [-3, 40], spine: [-10, 5] },
      start: { knee: [0, 15] },
    },
  },
};

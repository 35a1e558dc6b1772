import type { Motions } from "../../motion/types";
import { HANGING } from "../arms";
import { NEUTRAL_SPINE, SOFT_KNEES } from "../legs/poses";
import { view } from "../views";

export const DEADLIFTS: Motions = {
  "deadlift-to-row": {
    rep: "even",
    views: [view(118, 20), view(66, 8)],
    thumbnailMove: 1,
    start: {
      ...SOFT_KNEES,
      arms: { ...HANGING, reach: [13, -54, 2], elbow: [0.1, 0, -1] },
    },
    moves: [
      {
        to: {
          hips: [0, 86, -21],
          lean: 74,
          spine: -5,
          nod: -8,
          arms: { reach: [12, -54, -8] },
        },
        pause: 0.2,
        form: { trunk: [60, 80], elbow: [0, 10] },
      },
      {
        seconds: 1,
        to: {
          arms: {
            reach: [13, -24, -22],
            bend: 104,
            elbow: [0.2, 0.7, -1],
            protract: -12,
          },
        },
        form: { trunk: [60, 80], elbow: [90, 115], forearmTilt: [0, 20] },
      },
    ],
    form: { always: { ...NEUTRAL_SPINE, knee: [10, 45] } },
  },
};

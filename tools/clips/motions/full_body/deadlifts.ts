import type { Motions } from "../../motion/types";
import { HANGING } from "../arms";
import { NEUTRAL_SPINE, SOFT_KNEES } from "../legs/poses";
import { STAND } from "../stances";
import { view } from "../views";

export const DEADLIFTS: Motions = {
  deadlift: {
    rep: "lowerFirst",
    views: [view(100, 8), view(42, 8)],
    thumbnailMove: 0,
    start: { ...STAND, arms: HANGING },
    moves: [
      {
        via: [{ hips: [0, 83, -17], lean: 37 }],
        to: {
          hips: [0, 66, -29],
          lean: 62,
          spine: -5,
          nod: -10,
          arms: { reach: [0.22, -1, -0.06] },
        },
        form: { trunk: [50, 65], knee: [70, 95], shinTilt: [0, 22] },
      },
    ],
    form: {
      always: { ...NEUTRAL_SPINE, elbow: [0, 10] },
      start: { knee: [0, 15] },
    },
  },
  "deadlift-to-row": {
    rep: "even",
    views: [view(125, 16), view(70, 8)],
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

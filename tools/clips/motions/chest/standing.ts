import type { Motions } from "../../motion/types";
import { STAND } from "../stances";
import { closeUp } from "../views";

export const STANDING: Motions = {
  "standing-low-fly": {
    rep: "liftFirst",
    views: [closeUp(15, 14), closeUp(62, 10)],
    start: {
      ...STAND,
      arms: {
        reach: [0.47, -1, 0.12],
        elbow: [0, -0.6, -1],
        bend: 20,
        turn: 85,
      },
    },
    moves: [
      {
        via: [{ arms: { reach: [0.28, -0.7, 0.68] } }],
        to: {
          arms: { reach: [-0.01, -0.18, 1], turn: 62 },
          hips: [0, 93.7, -1],
        },
        form: { shoulder: [60, 80] },
      },
    ],
    form: { always: { elbow: [10, 30], turn: [55, 95], trunk: [0, 5] } },
  },
  "svend-press": {
    figure: "woman",
    rep: "even",
    views: [closeUp(44, 28, 86), closeUp(76, 8, 86)],
    start: {
      ...STAND,
      weight: { hold: "handle", at: [0, 5, 28], pitch: 16 },
      arms: { elbow: [0.55, -1, -0.2] },
    },
    moves: [
      {
        via: [{ weight: { pitch: 10 } }],
        to: {
          weight: { at: [0, 12, 60], pitch: -5 },
        },
        form: { elbow: [0, 30], shoulder: [70, 90] },
      },
    ],
    thumbnailMove: 0,
    form: {
      always: { trunk: [0, 5], wrist: [0, 35] },
      start: { elbow: [105, 145] },
    },
  },
};

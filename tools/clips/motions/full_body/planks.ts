import type { Motions } from "../../motion/types";
import { palmDownAt } from "../arms";
import { HIGH_PLANK } from "../stances";
import { view } from "../views";

export const PLANKS: Motions = {
  "renegade-row": {
    rep: "liftFirst",
    thumbnailMove: 0,
    side: "R",
    views: [view(-62, 28), view(-95, 10)],
    start: {
      ...HIGH_PLANK,
      lean: 72,
      armL: { ...palmDownAt(19, 0, 47), protract: 5 },
      armR: { grip: [20, 6.6, 42], elbow: [0.2, 0.3, -1], protract: -16 },
      twist: -7,
    },
    moves: [
      {
        via: [{ armR: { grip: [23, 18, 28] } }],
        to: { armR: { grip: [24, 36, 23] } },
        form: { shoulderR: [0, 40], elbowR: [85, 125] },
      },
    ],
    form: { always: { twist: [-8, 8], forearmTiltR: [0, 35] } },
    rests: ["handL", "toesL", "toesR"],
  },
};

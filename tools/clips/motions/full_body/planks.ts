import type { Motions } from "../../motion/types";
import { palmDownAt } from "../arms";
import { HIGH_PLANK } from "../stances";
import { view } from "../views";

export const PLANKS: Motions = {
  "renegade-row": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    side: "R",
    views: [view(-40, 32), view(-102, 16)],
    start: {
      ...HIGH_PLANK,
      lean: 72,
      armL: { ...palmDownAt(19, 0, 47), protract: 5 },
      // The dumbbell hovers, because a selector dumbbell must not bear body weight.
      armR: { grip: [22, 14, 38], elbow: [0.2, 0.3, -1], protract: -16 },
      twist: -7,
    },
    moves: [
      {
        via: [{ armR: { grip: [24, 26, 27] } }],
        to: { armR: { grip: [26, 42, 22] } },
        form: { shoulderR: [0, 40], elbowR: [85, 125] },
      },
    ],
    form: { always: { twist: [-8, 8], forearmTiltR: [0, 35] } },
    rests: ["handL", "toesL", "toesR"],
  },
};

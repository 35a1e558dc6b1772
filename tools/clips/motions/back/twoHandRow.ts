import type { Motions } from "../../motion/types";
import { HINGED } from "../stances";
import { view } from "../views";

export const TWO_HAND_ROW: Motions = {
  "two-hand-row": {
    rep: "liftFirst",
    views: [view(50, 22), view(112, 22)],
    start: {
      ...HINGED,
      lean: 62,
      weight: { hold: "ends", on: "room", at: [0, 50.4, 22] },
      arms: { elbow: [0.35, 0.3, -1], protract: 10 },
    },
    moves: [
      {
        via: [{ weight: { at: [0, 66, 15] } }],
        to: { weight: { at: [0, 81, 10] }, arms: { protract: -14 } },
        form: { elbow: [85, 125], shoulder: [0, 35] },
      },
    ],
    form: {
      always: { trunk: [50, 65], spine: [-8, 0] },
      start: { elbow: [0, 25] },
    },
  },
};

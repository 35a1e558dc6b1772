import type { Motions } from "../../motion/types";
import { LIE_ON_RIGHT_SIDE, MAT } from "../stances";
import { view } from "../views";

export const REAR_DELTS: Motions = {
  "side-lying-external-rotation": {
    rep: "liftFirst",
    side: "L",
    on: MAT,
    views: [view(140, 30), view(-125, 36)],
    start: {
      ...LIE_ON_RIGHT_SIDE,
      armL: { raise: 12, plane: 30, roll: -30, bend: 90 },
    },
    moves: [{ to: { armL: { roll: 65 } } }],
    form: { always: { elbowL: [85, 95], shoulderL: [0, 15] } },
    rests: ["thighR"],
  },
};

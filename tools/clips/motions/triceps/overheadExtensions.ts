import type { Motions } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import { STAND } from "../stances";
import { closeUp } from "../views";

const HAND_ON_RIBS: Arm = {
  hand: "flat",
  reach: [-13, -25, 15],
  elbow: [1, -0.5, 0.2],
  fingers: [-1, 0.15, 0],
  palm: [0, 0, -1],
};

export const OVERHEAD_EXTENSIONS: Motions = {
  "overhead-triceps-extension": {
    rep: "lowerFirst",
    views: [closeUp(50, 6, 88), closeUp(105, 6, 88)],
    start: {
      ...STAND,
      nod: 8,
      weight: { hold: "handle" },
      arms: { raise: 172, roll: -12, bend: 12 },
    },
    moves: [{ to: { arms: { bend: 112 } }, form: { elbow: [95, 130] } }],
    form: { always: { shoulder: [150, 180] } },
  },
  "one-arm-triceps-extension": {
    rep: "lowerFirst",
    side: "L",
    views: [closeUp(60, 6, 88), closeUp(115, 6, 98)],
    start: {
      ...STAND,
      armL: { raise: 170, plane: 8, bend: 8 },
      armR: HAND_ON_RIBS,
    },
    moves: [{ to: { armL: { bend: 120 } } }],
    form: { always: { shoulderL: [155, 180] } },
  },
};

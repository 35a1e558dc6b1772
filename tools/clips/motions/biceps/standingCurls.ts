import type { Motions } from "../../motion/types";
import { AT_SIDES } from "../arms";
import { STAND } from "../stances";
import { closeUp } from "../views";

export const STANDING_CURLS: Motions = {
  "biceps-curl": {
    rep: "liftFirst",
    views: [closeUp(24, 6), closeUp(75, 4)],
    start: {
      ...STAND,
      arms: { raise: 14, plane: 36, roll: 8, bend: 14, turn: 74 },
    },
    moves: [
      {
        to: { arms: { raise: 15, roll: 14, bend: 132, turn: 84 } },
        form: { elbow: [120, 145] },
      },
    ],
    form: {
      always: { shoulder: [0, 25], trunk: [-3, 5] },
      start: { elbow: [0, 15] },
    },
  },
  "cross-body-curl": {
    rep: "liftFirst",
    alternate: true,
    views: [closeUp(12, 6), closeUp(55, 6)],
    start: { ...STAND, arms: AT_SIDES },
    moves: [
      {
        seconds: 0.8,
        via: [{ armL: { roll: -14 } }],
        to: { armL: { raise: 26, plane: 15, roll: -42, bend: 108 } },
      },
    ],
    form: { always: { shoulder: [0, 30] } },
  },
  "waiter-curl": {
    rep: "liftFirst",
    views: [closeUp(35, 6), closeUp(80, 4)],
    start: {
      ...STAND,
      weight: { hold: "waiter" },
      arms: { raise: 10, bend: 45 },
    },
    moves: [{ to: { arms: { raise: 20, bend: 112 } } }],
    form: { always: { shoulder: [0, 35] } },
  },
};

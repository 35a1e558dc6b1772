import type { Motions } from "../../motion/types";
import { AT_SIDES } from "../arms";
import { FLAT_BENCH, LIE_ON_BENCH, STAND } from "../stances";
import { closeUp, view } from "../views";

export const STRAIGHT_ARM_PULLS: Motions = {
  pullover: {
    rep: "lowerFirst",
    on: FLAT_BENCH,
    views: [view(62, 22), view(95, 8)],
    start: {
      ...LIE_ON_BENCH,
      weight: { hold: "handle" },
      arms: { raise: 80, roll: -25, bend: 22 },
    },
    moves: [{ to: { arms: { raise: 160 } }, form: { shoulder: [145, 175] } }],
    form: { always: { elbow: [10, 40] } },
    rests: ["pelvis", "chest", "head"],
  },
  shrug: {
    rep: "liftFirst",
    views: [closeUp(155, 12), closeUp(20, 8)],
    start: { ...STAND, arms: { ...AT_SIDES, shrug: -3 } },
    moves: [{ to: { arms: { shrug: 22, raise: 15 } }, pause: 0.6 }],
    form: { always: { elbow: [0, 12] } },
  },
};

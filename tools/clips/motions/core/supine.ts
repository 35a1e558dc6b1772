import type { Motions } from "../../motion/types";
import { ACROSS_CHEST } from "../arms";
import { LIE_ON_MAT, MAT } from "../stances";
import { view } from "../views";

export const SUPINE: Motions = {
  "weighted-crunch": {
    rep: "liftFirst",
    on: MAT,
    views: [view(68, 34), view(95, 10)],
    start: { ...LIE_ON_MAT, ...ACROSS_CHEST },
    moves: [{ to: { spine: 38, nod: 12 }, form: { spine: [25, 45] } }],
    rests: ["pelvis"],
  },
  "dead-bug": {
    rep: "even",
    alternate: true,
    on: MAT,
    views: [view(110, 32), view(80, 10)],
    start: {
      ...LIE_ON_MAT,
      hips: [0, 11.3, -4],
      legs: { raise: 90, bend: 90, spread: 2, point: 10 },
      weight: { hold: "handle" },
      arms: { raise: 84, bend: 8 },
    },
    moves: [{ seconds: 1.25, to: { legL: { raise: 12, bend: 6 } } }],
    rests: ["pelvis", "chest"],
  },
};

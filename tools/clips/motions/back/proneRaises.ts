import type { Motions } from "../../motion/types";
import { MAT } from "../stances";
import { view } from "../views";

export const PRONE_RAISES: Motions = {
  "prone-w-raise": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    on: { ...MAT, z: -8 },
    views: [view(40, 46), view(22, 14)],
    start: {
      hips: [0, 9.5, 0],
      lean: 88,
      spine: -2,
      legs: { raise: 1, spread: 1, bend: 4, point: 52 },
      arms: {
        hand: "flat",
        at: [50, 3, 58],
        elbow: [0.5, 0, -1],
        fingers: [0.4, -0.04, 1],
        palm: [0, -1, 0],
        protract: 6,
      },
    },
    moves: [
      {
        to: { spine: -10, nod: 6, arms: { at: [50, 25, 55], protract: -15 } },
        pause: 0.8,
        form: { shoulder: [35, 65], elbow: [95, 130] },
      },
    ],
    form: { always: { spine: [-12, 0], nod: [0, 10] } },
    rests: ["pelvis"],
  },
};

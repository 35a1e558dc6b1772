import type { Motions } from "../../motion/types";
import { STAND } from "../stances";
import { view } from "../views";

export const CLEANS: Motions = {
  "clean-and-press": {
    rep: "even",
    views: [view(40, 8), view(105, 6)],
    start: {
      ...STAND,
      hips: [0, 68, -24],
      lean: 58,
      spine: -4,
      nod: -18,
      arms: { raise: 52, plane: 18, bend: 5 },
    },
    moves: [
      {
        seconds: 1.5,
        via: [
          {
            when: 0.42,
            hips: [0, 93.7, 1],
            lean: 0,
            arms: { raise: 16, plane: 65, bend: 20, shrug: 12 },
          },
          {
            when: 0.82,
            hips: [0, 85, -7],
            lean: 10,
            arms: { raise: 36, plane: 22, bend: 130, shrug: 0 },
          },
        ],
        to: {
          hips: STAND.hips,
          lean: 0,
          spine: 0,
          nod: 0,
          arms: { raise: 38, plane: 22, bend: 132 },
        },
      },
      {
        seconds: 1,
        to: { arms: { raise: 168, bend: 8 } },
        form: { elbow: [0, 15], shoulder: [160, 180] },
      },
    ],
  },
};

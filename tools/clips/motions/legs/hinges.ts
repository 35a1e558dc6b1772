import type { Motions } from "../../motion/types";
import { STAND } from "../stances";
import { view } from "../views";

export const HINGES: Motions = {
  "romanian-deadlift": {
    rep: "lowerFirst",
    views: [view(115, 8), view(60, 8)],
    start: {
      ...STAND,
      arms: {
        reach: [3, -52, 20],
        bend: 8,
        elbow: [0.7, 0, -1],
        thumb: [-1, 0, 0],
      },
    },
    moves: [
      {
        via: [{ arms: { reach: [3, -55.3, 0] } }],
        to: {
          hips: [0, 88, -20],
          lean: 78,
          spine: -4,
          nod: -10,
          arms: { reach: [3, -54, -9] },
        },
        form: { trunk: [60, 90] },
      },
    ],
    form: { always: { knee: [0, 35], spine: [-10, 5], elbow: [0, 25] } },
  },
};

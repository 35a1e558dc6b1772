import type { Motions } from "../../motion/types";
import { amend } from "../../motion/poses";
import { ACROSS_HIPS } from "../arms";
import { view } from "../views";

export const BRIDGES: Motions = {
  "hip-thrust": {
    rep: "liftFirst",
    on: { kind: "flat", z: -52, turn: 90 },
    views: [view(82, 3), view(55, 14)],
    start: amend(
      {
        hips: [0, 23, -3],
        lean: -42,
        legs: { at: [17, 0, 42], toeOut: 10, knee: [0.2, 1, 0.5] },
      },
      ACROSS_HIPS,
      { weight: { at: [0, 17, 18.5] } },
    ),
    moves: [
      {
        via: [{ hips: [0, 36.2, 1] }],
        to: {
          hips: [0, 53.5, 0],
          lean: -87,
          nod: 25,
          weight: ACROSS_HIPS.weight,
        },
        form: { hip: [0, 15], shinTilt: [0, 12] },
        pause: 0.5,
      },
    ],
    rests: ["chest"],
  },
};

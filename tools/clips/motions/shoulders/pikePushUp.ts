import type { Motions } from "../../motion/types";
import { createPushingHand } from "../plankPoses";
import { MAT } from "../stances";
import { view } from "../views";

export const PIKE_PUSH_UP: Motions = {
  "pike-push-up": {
    rep: "lowerFirst",
    on: MAT,
    views: [view(84, 8), view(42, 16)],
    start: {
      hips: [0, 93, -18],
      lean: 138.2,
      legs: { at: [11, 0, -60], heel: 42, knee: [0, -0.3, 1] },
      arms: { ...createPushingHand(27, 0, 42), protract: 0 },
    },
    moves: [
      {
        via: [{ hips: [0, 87.6, -4] }],
        to: { hips: [0, 76.5, 12], lean: 141, legs: { heel: 64 } },
        form: { elbow: [85, 120] },
      },
    ],
    form: {
      always: { knee: [0, 25], hip: [85, 120], spine: [-4, 4] },
      start: { elbow: [0, 22] },
    },
    rests: ["handL", "handR", "toesL", "toesR"],
  },
};

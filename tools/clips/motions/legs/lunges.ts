import { mirrorMove } from "../../motion/poses";
import type { Motions, Move } from "../../motion/types";
import { HANGING } from "../arms";
import { FEET_UNDER_HIPS } from "../stances";
import { view } from "../views";

const STRIDE = 92;

/** The left foot strides forward from `z`. */
function lungeFrom(z: number): Move {
  return {
    step: { L: [0, 0.6] },
    via: [
      { when: 0.3, hips: [-2, 92, z + 18], legR: { heel: 4 } },
      { when: 0.6, hips: [0, 79, z + 43], legR: { heel: 40 } },
    ],
    to: {
      hips: [0, 53, z + 52],
      lean: 6,
      legL: { at: [11, 0, z + STRIDE] },
      legR: { heel: 70 },
    },
    form: { kneeL: [80, 105], shinTiltL: [0, 20] },
  };
}

/** The right foot joins the left at `z`. */
function riseAt(z: number): Move {
  return {
    step: { R: [0.35, 1] },
    via: [{ when: 0.35, hips: [2, 74, z - 28], lean: 15, legR: { heel: 65 } }],
    to: { hips: [0, 93.8, z + 2], lean: 0, legR: { at: [11, 0, z], heel: 0 } },
  };
}

export const LUNGES: Motions = {
  "forward-lunge": {
    rep: "even",
    views: [view(70, 8), view(28, 8)],
    start: { ...FEET_UNDER_HIPS, arms: HANGING },
    moves: [lungeFrom(0)],
  },
  "walking-lunge": {
    rep: "cycle",
    views: [view(42, 8), view(85, 8)],
    start: { ...FEET_UNDER_HIPS, arms: HANGING },
    moves: [
      lungeFrom(0),
      riseAt(STRIDE),
      mirrorMove(lungeFrom(STRIDE)),
      mirrorMove(riseAt(2 * STRIDE)),
    ],
  },
};

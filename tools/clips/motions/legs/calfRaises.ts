import type { Motions } from "../../motion/types";
import { AT_SIDES } from "../arms";
import { FEET_UNDER_HIPS } from "../stances";
import { view } from "../views";

export const CALF_RAISES: Motions = {
  "calf-raise": {
    rep: "liftFirst",
    views: [view(125, 8), { ...view(100, 6), below: 100 }],
    start: { ...FEET_UNDER_HIPS, arms: AT_SIDES },
    moves: [{ to: { hips: [0, 103, 9], legs: { heel: 38 } }, pause: 0.5 }],
    form: { always: { knee: [0, 10] } },
  },
};

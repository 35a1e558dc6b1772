import type { Motions } from "../../motion/types";
import { FRONT_RACK, NEUTRAL_SPINE, RACKED_SQUAT } from "../legs/poses";
import { FEET_UNDER_HIPS, SQUAT_STANCE } from "../stances";
import { closeUp, view } from "../views";
import { LOCKOUT, LOCKOUT_FORM, LOWER_TO_RACK, PRESS_MIDPOINT } from "./poses";

export const PRESSES: Motions = {
  thruster: {
    figure: "woman",
    rep: "cycle",
    views: [view(48, 8), view(98, 6)],
    thumbnailMove: 1,
    start: { ...SQUAT_STANCE, arms: FRONT_RACK },
    moves: [
      { ...RACKED_SQUAT, seconds: 1.5 },
      {
        seconds: 1.3,
        pause: 0.2,
        via: [
          { when: 0.28, hips: [0, 72, -14], lean: 19 },
          { when: 0.48, hips: [0, 89, -4], lean: 5, arms: FRONT_RACK },
          { when: 0.62, hips: SQUAT_STANCE.hips, lean: 0, spine: 0, nod: 0 },
          { when: 0.72, arms: PRESS_MIDPOINT },
        ],
        to: {
          hips: SQUAT_STANCE.hips,
          lean: 0,
          spine: 0,
          nod: 0,
          arms: LOCKOUT,
        },
        form: LOCKOUT_FORM,
      },
      LOWER_TO_RACK,
    ],
    form: { always: { ...NEUTRAL_SPINE, trunk: [-3, 28] } },
  },
  "push-press": {
    rep: "cycle",
    views: [closeUp(-42, 14, 45), closeUp(-78, 6, 45)],
    thumbnailMove: 1,
    start: { ...FEET_UNDER_HIPS, arms: FRONT_RACK },
    moves: [
      {
        seconds: 0.6,
        pause: 0,
        to: { hips: [0, 83, -4], lean: 4 },
        form: { knee: [40, 65] },
      },
      {
        seconds: 0.9,
        pause: 0.4,
        via: [
          { when: 0.25, arms: FRONT_RACK },
          { when: 0.38, hips: FEET_UNDER_HIPS.hips, lean: 0 },
          { when: 0.58, arms: PRESS_MIDPOINT },
        ],
        to: { hips: FEET_UNDER_HIPS.hips, lean: 0, arms: LOCKOUT },
        form: LOCKOUT_FORM,
      },
      {
        seconds: 1.4,
        pause: 0,
        via: [
          { when: 0.5, arms: PRESS_MIDPOINT },
          { when: 0.6, hips: FEET_UNDER_HIPS.hips },
        ],
        to: { hips: [0, 90.5, -1], arms: FRONT_RACK },
        form: { knee: [20, 40] },
      },
      { seconds: 0.5, to: { hips: FEET_UNDER_HIPS.hips } },
    ],
    form: { always: { trunk: [-3, 6] } },
  },
};

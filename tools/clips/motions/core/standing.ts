import type { Motions } from "../../motion/types";
import { HAND_BEHIND_HEAD, HANGING } from "../arms";
import { STAND } from "../stances";
import { closeUp, view } from "../views";

export const STANDING: Motions = {
  "side-bend": {
    rep: "lowerFirst",
    views: [view(-8, 6), closeUp(-38, 6)],
    start: { ...STAND, armL: HANGING, armR: HAND_BEHIND_HEAD },
    moves: [{ to: { sideBend: 30, armL: { reach: [0.02, -1, 0] } } }],
    form: { always: { trunk: [-3, 3], twist: [-3, 3] } },
  },
  woodchop: {
    rep: "liftFirst",
    views: [view(10, 8), view(-45, 8)],
    start: {
      hips: [-3, 80, -12],
      lean: 30,
      facing: -15,
      twist: -35,
      legs: { at: [27, 0, 0], toeOut: 15 },
      weight: { hold: "handle" },
      arms: { raise: 42, bend: 14 },
    },
    moves: [
      {
        seconds: 1.1,
        to: {
          hips: [6, 92, 3],
          lean: 0,
          facing: 25,
          twist: 35,
          legR: { heel: 25 },
          arms: { raise: 128 },
        },
      },
    ],
    form: { always: { elbow: [0, 35] } },
  },
};

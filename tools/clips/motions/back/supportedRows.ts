import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import {
  CHEST_SUPPORT,
  FLAT_BENCH,
  KNEEL_ON_BENCH,
  LIE_ON_CHEST_SUPPORT,
} from "../stances";
import { view } from "../views";
import { ROW_PAST_RIBS, STRETCHED } from "./rowArms";

export const SUPPORTED_ROWS: Motions = {
  "one-arm-row": {
    figure: "woman",
    rep: "liftFirst",
    side: "R",
    on: FLAT_BENCH,
    views: [view(-68, 36), view(-105, 14)],
    start: amend(KNEEL_ON_BENCH, { twist: 3, armR: STRETCHED }),
    moves: [
      {
        via: [{ armR: { reach: [5, -43, -18] } }],
        to: {
          twist: -4,
          armL: { protract: -3 },
          armR: { reach: [7, -19, -23], protract: -14 },
        },
        form: { shoulderR: [0, 35] },
      },
    ],
    form: {
      always: { trunk: [75, 90], twist: [-5, 5], forearmTiltR: [0, 22] },
      start: { elbowR: [0, 25] },
    },
    rests: ["shinL", "handL"],
  },
  "chest-supported-row": {
    figure: "woman",
    rep: "liftFirst",
    on: CHEST_SUPPORT,
    views: [view(105, 34), view(75, 10)],
    start: {
      ...LIE_ON_CHEST_SUPPORT,
      arms: { ...STRETCHED, reach: [7, -57, 0] },
    },
    moves: [{ ...ROW_PAST_RIBS, pause: 0.6 }],
    form: { always: { forearmTilt: [0, 25] }, start: { elbow: [0, 25] } },
    rests: ["pelvis", "chest"],
  },
};

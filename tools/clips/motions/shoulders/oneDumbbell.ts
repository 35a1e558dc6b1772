import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import { restrictToOneArm } from "../oneArm";
import { SPLIT_HINGE, STAND } from "../stances";
import { closeUp, view } from "../views";
import { RAISES } from "./raises";

export const ONE_DUMBBELL: Motions = {
  "one-arm-lateral-raise": {
    ...restrictToOneArm(RAISES["lateral-raise"]!),
    figure: "man",
    views: [closeUp(22, 14), closeUp(145, 16)],
  },
  "two-hand-front-raise": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    views: [closeUp(52, 14), closeUp(-85, 8)],
    start: {
      ...STAND,
      weight: { hold: "overhand", pitch: -24 },
      arms: { raise: 20, roll: -50, bend: 12 },
    },
    moves: [
      {
        to: { hips: [0, 93.7, 0], arms: { raise: 85 }, weight: { pitch: -88 } },
        form: { upperArmTilt: [78, 92] },
      },
    ],
    form: { always: { elbow: [0, 20], trunk: [0, 3] } },
  },
  "one-arm-reverse-fly": {
    rep: "liftFirst",
    side: "R",
    thumbnailMove: 0,
    views: [view(-16, 26), view(-125, 20)],
    start: amend(SPLIT_HINGE, {
      armR: {
        reach: [0, -1, 0.04],
        elbow: [1, 1, -0.7],
        bend: 20,
        thumb: [0, 0, 1],
      },
    }),
    moves: [
      {
        via: [{ armR: { reach: [0.7, -0.72, 0.04] } }],
        to: { armR: { reach: [1, -0.11, 0.04] } },
        form: { upperArmTiltR: [82, 95] },
      },
    ],
    form: { always: { elbowR: [10, 25], trunk: [60, 80], twist: [0, 0] } },
  },
};

import type { Motions } from "../../motion/types";
import { FRONT_RACK } from "../legs/poses";
import { restrictToOneArm } from "../oneArm";
import { STAND } from "../stances";
import { closeUp, view } from "../views";
import { LOCKOUT, LOCKOUT_FORM, PRESS_MIDPOINT } from "./poses";
import { PRESSES } from "./presses";

export const COMBINATIONS: Motions = {
  "one-arm-squat-to-press": {
    ...restrictToOneArm(PRESSES.thruster!, {
      hand: "fist",
      raise: 48,
      plane: 70,
      bend: 12,
    }),
    figure: "man",
    side: undefined,
    armSide: "L",
    thumbnailMove: 0,
    views: [view(-18, 8), view(70, 6)],
  },
  "curl-to-press": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    views: [closeUp(20, 8), closeUp(72, 6)],
    start: {
      ...STAND,
      arms: {
        local: true,
        reach: [13, -54, 3],
        bend: 8,
        elbow: [0.1, -0.4, -1],
        thumb: [0, 0.1, 1],
      },
    },
    moves: [
      {
        seconds: 0.9,
        via: [
          {
            arms: {
              reach: [8, -31, 28],
              bend: 82,
              elbow: [0.15, -1, -0.8],
              thumb: [0, 1, 0],
            },
          },
        ],
        to: { arms: FRONT_RACK },
        form: { elbow: [125, 145] },
      },
      {
        seconds: 0.9,
        via: [{ arms: PRESS_MIDPOINT }],
        to: { arms: LOCKOUT },
        form: LOCKOUT_FORM,
      },
    ],
    form: { always: { trunk: [-3, 3] } },
  },
};

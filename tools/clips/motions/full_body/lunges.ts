import type { Motions } from "../../motion/types";
import { AT_SIDES, IDLE } from "../arms";
import { createReverseLunge } from "../legs/poses";
import { FEET_UNDER_HIPS } from "../stances";
import { view } from "../views";
import { LOCKOUT } from "./poses";

export const LUNGES: Motions = {
  "lunge-to-curl": {
    rep: "even",
    alternate: true,
    views: [view(42, 8), view(85, 8)],
    thumbnailMove: 1,
    start: { ...FEET_UNDER_HIPS, arms: AT_SIDES },
    moves: [
      { ...createReverseLunge(5), seconds: 1.25, pause: 0.2 },
      {
        seconds: 0.9,
        via: [{ when: 0.25, arms: { turn: 5 } }],
        to: { arms: { plane: 45, roll: 10, bend: 132, turn: 85 } },
        form: { elbow: [125, 145] },
      },
    ],
    form: { always: { trunk: [-3, 10], shoulder: [0, 20] } },
  },
  "overhead-lunge": {
    rep: "even",
    armSide: "R",
    views: [view(-48, 8), view(-92, 6)],
    thumbnailMove: 0,
    start: {
      ...FEET_UNDER_HIPS,
      armL: { ...IDLE, raise: 65 },
      armR: { ...LOCKOUT, local: false },
    },
    moves: [createReverseLunge(5)],
    form: {
      always: { trunk: [-3, 8], elbowR: [0, 12], upperArmTiltR: [170, 180] },
    },
  },
};

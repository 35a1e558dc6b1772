import { amend } from "../../motion/poses";
import type { Motions, Placement } from "../../motion/types";
import { CHAIR, SIT_ON_CHAIR } from "../chairPoses";
import { HANG, PULL_UP_BAR } from "../hangingPoses";
import { view } from "../views";

const BAR_WITH_UPRIGHTS_BEHIND: Placement = { ...PULL_UP_BAR, turn: 180 };

export const KNEE_RAISES: Motions = {
  "hanging-knee-raise": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    on: BAR_WITH_UPRIGHTS_BEHIND,
    views: [view(36, 12), view(84, 6)],
    start: HANG,
    moves: [
      {
        to: {
          hips: [0, 112, -3],
          lean: -18,
          spine: 20,
          legs: { raise: 90, bend: 105 },
        },
        pause: 0.4,
        form: { thighTilt: [95, 115] },
      },
    ],
    form: { always: { elbow: [0, 25], trunk: [-5, 5] } },
    hangs: true,
  },
  "hanging-leg-raise": {
    rep: "liftFirst",
    thumbnailMove: 0,
    on: BAR_WITH_UPRIGHTS_BEHIND,
    views: [view(68, 10), view(24, 12)],
    start: HANG,
    moves: [
      {
        seconds: 1.2,
        to: {
          hips: [0, 112, -7],
          lean: -16,
          spine: 20,
          legs: { raise: 78, bend: 4 },
        },
        pause: 0.4,
        form: { thighTilt: [88, 100] },
      },
    ],
    form: { always: { elbow: [0, 25], knee: [0, 10], trunk: [-5, 5] } },
    hangs: true,
  },
  "seated-knee-lift": {
    rep: "even",
    alternate: true,
    thumbnailMove: 0,
    on: CHAIR,
    views: [view(-36, 12), view(80, 6)],
    start: amend(SIT_ON_CHAIR, {
      arms: {
        hand: "cup",
        at: [22.5, 49.5, 42],
        elbow: [0.3, 0, -1],
        fingers: [0, -1, 0.1],
        palm: [-1, 0, 0],
      },
    }),
    moves: [
      {
        seconds: 1,
        to: { legL: { at: [11, 20, 89], heel: 12 } },
        form: { thighTiltL: [110, 130] },
      },
    ],
    form: { always: { trunk: [-3, 3] } },
    rests: ["pelvis", "footR"],
  },
};

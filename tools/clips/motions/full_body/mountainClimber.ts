import { amend, mirrorMove } from "../../motion/poses";
import type { Motions, Move } from "../../motion/types";
import type { Pose } from "../../rig/pose";
import { createPlank, createPushingHand } from "../plankPoses";
import { MAT } from "../stances";
import { view } from "../views";

/** The hips are slightly above the body's line, so that the knee clears the floor. */
const PLANK: Pose = amend(createPlank(67), {
  lean: 79.8,
  arms: createPushingHand(21, 0, 48),
});

const LEFT_KNEE_DRIVE: Move[] = [
  {
    seconds: 0.5,
    pause: 0,
    via: [
      { when: 0.15, legL: { at: [10, 5, -95] } },
      { when: 0.6, hips: [0, 51, -2], lean: 82, legL: { at: [10, 10, -56] } },
      { when: 0.85, legL: { at: [10, 7.5, -38.5] } },
    ],
    to: { legL: { at: [10, 7, -35], heel: 105 } },
    form: { hipL: [105, 135] },
  },
  {
    seconds: 0.5,
    pause: 0,
    via: [
      { when: 0.15, legL: { at: [10, 7.5, -38.5] } },
      { when: 0.4, hips: [0, 51, -2], lean: 82, legL: { at: [10, 10, -56] } },
      { when: 0.85, legL: { at: [10, 5, -95] } },
    ],
    to: { legL: PLANK.legL },
  },
];

export const MOUNTAIN_CLIMBER: Motions = {
  "mountain-climber": {
    rep: "steady",
    thumbnailMove: 0,
    on: MAT,
    views: [view(52, 8), view(-88, 8)],
    start: PLANK,
    moves: [...LEFT_KNEE_DRIVE, ...LEFT_KNEE_DRIVE.map(mirrorMove)],
    form: { always: { elbow: [0, 25], spine: [-4, 4], upperArmTilt: [0, 15] } },
    rests: ["handL", "handR"],
  },
};

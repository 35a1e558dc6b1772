import { amend } from "../../motion/poses";
import type { Motion, Motions, Range } from "../../motion/types";
import { BENCH_HEIGHT } from "../../props/furniture";
import type { Arm, Pose } from "../../rig/pose";
import {
  STRAIGHT_BODY,
  createKneelingPlank,
  createPivotMove,
  createPlank,
  createPushingHand,
} from "../plankPoses";
import { MAT } from "../stances";
import { view } from "../views";

/** Lowers a straight body through `leans`, while the shoulder blades draw together. */
export function createPushUp(
  createPose: (lean: number) => Pose,
  leans: Range,
  arms: Arm,
): Omit<Motion, "views"> {
  const descent = createPivotMove(createPose, leans);
  return {
    rep: "lowerFirst",
    start: amend(createPose(leans[0]), { arms }),
    moves: [
      {
        ...descent,
        to: { ...descent.to, arms: { protract: -8 } },
        form: { elbow: [90, 135] },
      },
    ],
    form: { always: STRAIGHT_BODY, start: { elbow: [0, 22] } },
    rests: ["handL", "handR"],
  };
}

export const PUSH_UPS: Motions = {
  "push-up": {
    ...createPushUp(createPlank, [72.2, 88], createPushingHand(28, 0, 40)),
    figure: "woman",
    on: MAT,
    views: [view(42, 14), view(88, 6)],
  },
  "knee-push-up": {
    ...createPushUp(
      createKneelingPlank,
      [55.8, 80],
      createPushingHand(28, 0, 33),
    ),
    on: { ...MAT, z: -18 },
    views: [view(46, 12), view(90, 6)],
  },
  "wall-push-up": {
    ...createPushUp((lean) => createPlank(lean, [10, 0, 0], 0), [9.5, 23], {
      hand: "flat",
      at: [28, 137, 77.7],
      elbow: [0.7, -1, -0.3],
      fingers: [0.2, 1, 0.08],
      palm: [0, 0, 1],
      protract: 8,
    }),
    on: { kind: "wall", x: -6, z: 80, turn: 180 },
    views: [view(85, 6), view(135, 10)],
  },
  "incline-push-up": {
    ...createPushUp((lean) => createPlank(lean, [10, 0, -95], 45), [50.7, 68], {
      ...createPushingHand(28, BENCH_HEIGHT, 25),
      elbow: [0.6, 0, -1],
    }),
    figure: "woman",
    on: { kind: "flat", z: 33, turn: 90 },
    views: [view(55, 10), view(92, 8)],
  },
  "decline-push-up": {
    ...createPushUp(
      (lean) => createPlank(lean, [10, BENCH_HEIGHT, -95], lean - 15),
      [91.2, 103.5],
      createPushingHand(28, 0, 47),
    ),
    on: { kind: "flat", z: -82, turn: 90 },
    views: [view(46, 8), view(92, 6)],
  },
};

import type { Motions } from "../../motion/types";
import type { Arm, PoseChange } from "../../rig/pose";
import { CHAIR } from "../chairPoses";
import { SIT_ON_BENCH_END, STAND } from "../stances";
import { closeUp } from "../views";

const HAND_ON_RIBS: Arm = {
  hand: "flat",
  reach: [-13, -25, 14],
  elbow: [1, -0.5, 0.2],
  fingers: [-1, 0.15, 0],
  palm: [0, 0, -1],
};
const TWO_HANDED_LOCKOUT: PoseChange = {
  weight: { hold: "handle" },
  arms: { raise: 172, roll: -8, bend: 10, shrug: 4 },
};

export const OVERHEAD_EXTENSIONS: Motions = {
  "overhead-triceps-extension": {
    rep: "lowerFirst",
    views: [closeUp(60, 6, 112), closeUp(102, 6, 112)],
    start: { ...STAND, ...TWO_HANDED_LOCKOUT, nod: 4 },
    moves: [{ to: { arms: { bend: 104 } }, form: { elbow: [95, 130] } }],
    thumbnailMove: 0,
    form: {
      always: { shoulder: [150, 180], spine: [0, 5] },
      start: { elbow: [0, 25] },
    },
  },
  "seated-triceps-extension": {
    figure: "woman",
    rep: "lowerFirst",
    on: CHAIR,
    views: [closeUp(58, 8, 48), closeUp(100, 8, 48)],
    start: {
      ...SIT_ON_BENCH_END,
      ...TWO_HANDED_LOCKOUT,
      legs: { at: [30, 0, 86], toeOut: 20, knee: [0.5, 1, 1] },
    },
    moves: [{ to: { arms: { bend: 112 } }, form: { elbow: [105, 135] } }],
    thumbnailMove: 0,
    form: {
      always: { shoulder: [150, 180], trunk: [0, 3], nod: [0, 5] },
      start: { elbow: [0, 25] },
    },
    rests: ["pelvis"],
  },
  "one-arm-triceps-extension": {
    figure: "woman",
    rep: "lowerFirst",
    side: "L",
    views: [closeUp(52, 6, 112), closeUp(100, 6, 112)],
    start: {
      ...STAND,
      armL: { raise: 172, plane: 4, bend: 6 },
      armR: HAND_ON_RIBS,
    },
    moves: [{ to: { armL: { bend: 120 } }, form: { elbowL: [105, 135] } }],
    thumbnailMove: 0,
    form: {
      always: { shoulderL: [160, 180], wristL: [0, 5] },
      start: { elbowL: [0, 10] },
    },
  },
};

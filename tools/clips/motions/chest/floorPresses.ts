import type { Motions, Ranges } from "../../motion/types";
import type { Arm, Pose } from "../../rig/pose";
import { MAT } from "../stances";
import { upperBody, view } from "../views";
import { LOCKOUT_FORM, PRONATED_LOCKOUT, SUPINE_ON_MAT } from "./supinePoses";

const MID_PRESS: Arm = { reach: [17, 38, 14] };
const ELBOW_ON_FLOOR: Arm = {
  ...PRONATED_LOCKOUT,
  reach: [20, 19.5, 20],
  thumb: [-1, 0, -0.4],
};
const ELBOW_ON_FLOOR_FORM: Ranges = {
  shoulderL: [38, 58],
  upperArmTiltL: [70, 85],
};
const FREE_ARM_ON_FLOOR: Arm = {
  hand: "flat",
  at: [68, 2.6, -17],
  elbow: [0.4, -0.4, -1],
  fingers: [1, -0.06, 0.6],
  palm: [0, -1, 0],
};
const GLUTE_BRIDGE: Pose = {
  hips: [0, 31, 3],
  lean: -116,
  spine: 4,
  nod: 30,
  legs: { at: [13, 0, 50], toeOut: 8, knee: [0.1, 1, 1] },
};

export const FLOOR_PRESSES: Motions = {
  "floor-press": {
    rep: "lowerFirst",
    on: MAT,
    views: [view(138, 34), upperBody(78, 16, 25)],
    start: { ...SUPINE_ON_MAT, arms: PRONATED_LOCKOUT },
    moves: [
      {
        via: [{ arms: MID_PRESS }],
        to: { arms: ELBOW_ON_FLOOR },
        pause: 0.6,
        form: ELBOW_ON_FLOOR_FORM,
      },
    ],
    form: { always: { forearmTilt: [0, 20] }, start: LOCKOUT_FORM },
    rests: ["pelvis", "chest", "head"],
  },
  "bridge-press": {
    figure: "woman",
    rep: "liftFirst",
    on: MAT,
    views: [view(122, 26), view(82, 12)],
    start: { ...GLUTE_BRIDGE, arms: ELBOW_ON_FLOOR },
    moves: [
      {
        via: [{ arms: MID_PRESS }],
        to: { arms: { ...PRONATED_LOCKOUT, reach: [1, 55.1, 3] } },
        form: LOCKOUT_FORM,
      },
    ],
    thumbnailMove: 0,
    form: {
      always: { forearmTilt: [0, 20], hip: [0, 12] },
      start: { upperArmTilt: [70, 85] },
    },
    rests: ["chest", "head", "footL", "footR"],
  },
  "one-arm-floor-press": {
    figure: "woman",
    rep: "lowerFirst",
    side: "L",
    on: MAT,
    views: [view(135, 34), upperBody(92, 18, 25)],
    start: {
      ...SUPINE_ON_MAT,
      armL: { ...PRONATED_LOCKOUT, thumb: [-1, 0, -0.7] },
      armR: FREE_ARM_ON_FLOOR,
    },
    moves: [
      {
        via: [{ armL: MID_PRESS }],
        to: { armL: { reach: ELBOW_ON_FLOOR.reach } },
        form: ELBOW_ON_FLOOR_FORM,
      },
    ],
    form: {
      always: { forearmTiltL: [0, 20], twist: [0, 0] },
      start: { elbowL: [0, 22] },
    },
    rests: ["pelvis", "chest", "head", "handR"],
  },
};

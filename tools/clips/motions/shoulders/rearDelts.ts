import type { Motions, Move } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import {
  CHEST_SUPPORT,
  HINGED,
  LIE_ON_CHEST_SUPPORT,
  LIE_ON_RIGHT_SIDE,
  MAT,
} from "../stances";
import { view } from "../views";

const BELOW_SHOULDERS: Arm = {
  reach: [-0.02, -1, 0.04],
  elbow: [1, 1, -0.7],
  bend: 20,
  thumb: [0, 0, 1],
};
const SPREAD_ARMS: Move = {
  via: [{ arms: { reach: [0.7, -0.72, 0.04] } }],
  to: { arms: { reach: [1, -0.11, 0.04] } },
  form: { upperArmTilt: [82, 95], shoulder: [75, 100] },
};
const ARM_UNDER_HEAD: Arm = {
  hand: "flat",
  at: [0, 16, -64],
  elbow: [1, -0.06, -0.3],
  fingers: [-1, 0.25, -0.1],
  palm: [0.25, 1, 0],
};

export const REAR_DELTS: Motions = {
  "reverse-fly": {
    figure: "woman",
    rep: "liftFirst",
    views: [view(38, 34), view(105, 22)],
    start: { ...HINGED, lean: 78, arms: BELOW_SHOULDERS },
    moves: [SPREAD_ARMS],
    thumbnailMove: 0,
    form: {
      always: { elbow: [10, 25], trunk: [70, 90] },
      start: { upperArmTilt: [0, 20] },
    },
  },
  "chest-supported-reverse-fly": {
    rep: "liftFirst",
    on: CHEST_SUPPORT,
    views: [view(138, 30), view(25, 24)],
    start: {
      ...LIE_ON_CHEST_SUPPORT,
      arms: { ...BELOW_SHOULDERS, reach: [0.1, -1, 0.04] },
    },
    moves: [{ ...SPREAD_ARMS, pause: 0.6 }],
    thumbnailMove: 0,
    form: { always: { elbow: [10, 25] }, start: { upperArmTilt: [0, 20] } },
    rests: ["pelvis", "chest"],
  },
  "face-pull": {
    rep: "liftFirst",
    views: [view(135, 32), view(35, 30)],
    start: {
      ...HINGED,
      hips: [0, 86, -24],
      arms: {
        raise: 64,
        plane: 8,
        roll: -55,
        bend: 10,
        turn: -28,
        protract: 6,
      },
    },
    moves: [
      {
        via: [
          { arms: { raise: 80, plane: 70, roll: -12, bend: 82, turn: -10 } },
        ],
        to: {
          arms: {
            raise: 90,
            plane: 92,
            roll: 78,
            bend: 98,
            turn: 15,
            protract: -10,
          },
        },
        seconds: 1.25,
        pause: 0.6,
        form: { shoulder: [85, 95], elbow: [85, 105] },
      },
    ],
    thumbnailMove: 0,
    form: {
      always: { trunk: [55, 80], nod: [-10, 5] },
      start: { elbow: [0, 15], upperArmTilt: [0, 15] },
    },
  },
  "side-lying-external-rotation": {
    figure: "woman",
    rep: "liftFirst",
    side: "L",
    on: MAT,
    views: [view(142, 24), view(-140, 18)],
    start: {
      ...LIE_ON_RIGHT_SIDE,
      armL: { hand: "fist", raise: 12, plane: 30, roll: -48, bend: 90 },
      armR: ARM_UNDER_HEAD,
    },
    moves: [{ to: { armL: { roll: 68 } }, form: { forearmTiltL: [15, 45] } }],
    thumbnailMove: 0,
    form: { always: { elbowL: [85, 95], shoulderL: [0, 15] } },
    rests: ["thighR"],
  },
};

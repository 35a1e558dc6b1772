import type { Motions } from "../../motion/types";
import { HAND_ON_HIP, IDLE } from "../arms";
import { NEUTRAL_SPINE } from "../legs/poses";
import { MAT, STAND } from "../stances";
import { closeUp, view } from "../views";

export const STRETCHES: Motions = {
  "hip-flexor-stretch": {
    rep: "hold",
    side: "L",
    thumbnailMove: 0,
    on: MAT,
    views: [view(58, 10), view(92, 6)],
    start: {
      hips: [0, 48.3, -10],
      legL: { ankle: [9, 8.5, -52.4], knee: [0, -1, 1], point: 50 },
      legR: { at: [12, 0, 45], toeOut: 3, knee: [0.05, 1, 1] },
      arms: HAND_ON_HIP,
    },
    moves: [
      {
        seconds: 1.5,
        via: [{ hips: [0, 47.5, -2] }],
        to: { hips: [0, 45.2, 6], lean: -6, spine: 7 },
        form: { hipL: [15, 30], shinTiltR: [0, 12] },
      },
      { to: { spine: 4.5, arms: { shrug: 2 } } },
    ],
    form: { always: { trunk: [-3, 3] } },
    rests: ["shinL", "footR"],
  },
  "hamstring-stretch": {
    rep: "hold",
    side: "L",
    thumbnailMove: 0,
    views: [view(104, 6), view(55, 8)],
    start: {
      hips: [-4, 90, 1],
      legL: { at: [9, 0, 36], heel: -32 },
      legR: { at: [9, 0, 0], toeOut: 6 },
      arms: HAND_ON_HIP,
    },
    moves: [
      {
        seconds: 1.5,
        via: [{ hips: [-4, 88, -7] }],
        to: { hips: [-4, 83, -14], lean: 48, spine: -4, nod: -4 },
        form: { trunk: [35, 55] },
      },
      { to: { lean: 47, spine: -6, arms: { shrug: 2 } } },
    ],
    form: { always: { ...NEUTRAL_SPINE, kneeL: [0, 10] } },
  },
  "chest-stretch": {
    rep: "hold",
    side: "L",
    thumbnailMove: 0,
    on: { kind: "wall", x: 50, z: -20, turn: -90 },
    views: [closeUp(-14, 8), closeUp(-155, 24)],
    start: {
      hips: [0, 91, -6],
      twist: 14,
      legL: { at: [11, 0, 16], toeOut: 0 },
      legR: { at: [13, 0, -20], toeOut: 14 },
      armL: {
        hand: "flat",
        at: [47.6, 166, -14],
        elbow: [1, -1, -0.4],
        fingers: [0.06, 1, 0],
        palm: [1, 0, 0],
      },
      armR: IDLE,
    },
    moves: [
      {
        seconds: 1.5,
        to: {
          hips: [2, 91, -2],
          facing: -8,
          twist: -16,
          look: -12,
          armL: { protract: -12 },
        },
        form: { upperArmTiltL: [75, 95], forearmTiltL: [0, 15] },
      },
      { to: { lean: 1, spine: -2.5, armR: { shrug: 2 } } },
    ],
    rests: ["forearmL", "footL", "footR"],
  },
  "cross-body-stretch": {
    figure: "woman",
    rep: "hold",
    side: "L",
    thumbnailMove: 0,
    views: [closeUp(24, 12, 88), closeUp(112, 18, 88)],
    start: {
      ...STAND,
      armL: {
        hand: "flat",
        reach: [-0.45, -0.1, 1],
        bend: 6,
        elbow: [0.6, -1, 0.3],
        protract: 5,
      },
      armR: {
        hand: "cup",
        at: [-8, 134, 28],
        elbow: [0.3, -1, 0.2],
        fingers: [-0.6, 0.8, 0.2],
        palm: [0.6, 0.5, -0.6],
      },
    },
    moves: [
      {
        seconds: 1.5,
        to: {
          armL: { reach: [-1, -0.06, 0.56], protract: 18 },
          armR: {
            at: [5, 136, 25],
            fingers: [-0.5, 0.85, 0],
            palm: [0.2, 0.1, -1],
          },
        },
        form: { upperArmTiltL: [78, 95], elbowL: [0, 12] },
      },
      { to: { lean: 1, spine: -2.5 } },
    ],
    form: { always: { twist: [0, 0] } },
  },
};

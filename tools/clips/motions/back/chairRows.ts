import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import { BENCH_HEIGHT } from "../../props/furniture";
import { palmDownAt } from "../arms";
import { CHAIR, SIT_ON_CHAIR } from "../chairPoses";
import { view } from "../views";
import { STRETCHED } from "./rowArms";

export const CHAIR_ROWS: Motions = {
  "chair-supported-row": {
    figure: "woman",
    rep: "liftFirst",
    side: "R",
    thumbnailMove: 0,
    on: { kind: "chair", x: 30, z: 55, turn: 180 },
    views: [view(-94, 12), view(-72, 30)],
    start: {
      hips: [0, 86.5, -16],
      lean: 76,
      spine: -4,
      nod: -4,
      legL: { at: [13, 0, 4], toeOut: 4 },
      legR: { at: [13, 0, -34], toeOut: 10 },
      armL: { ...palmDownAt(20, BENCH_HEIGHT, 39), protract: 4 },
      armR: STRETCHED,
    },
    moves: [
      {
        via: [{ armR: { reach: [6, -43, -18] } }],
        to: { armR: { reach: [8, -20, -24], protract: -14 } },
        form: { shoulderR: [0, 35], elbowR: [80, 120] },
      },
    ],
    form: {
      always: { trunk: [65, 85], twist: [-3, 3], forearmTiltR: [0, 22] },
      start: { elbowR: [0, 25] },
    },
    rests: ["handL", "footL", "footR"],
  },
  "seated-row": {
    rep: "liftFirst",
    thumbnailMove: 0,
    on: CHAIR,
    views: [view(60, 24), view(128, 20)],
    start: amend(SIT_ON_CHAIR, {
      hips: [0, 53, 52],
      lean: 49,
      spine: 6,
      legs: { at: [9, 0, 106] },
      arms: { ...STRETCHED, reach: [8, -56.5, -2] },
    }),
    moves: [
      {
        via: [{ arms: { reach: [10, -45, -17] } }],
        to: { arms: { reach: [10.5, -25, -25], protract: -14 } },
        pause: 0.5,
        form: { elbow: [80, 115], shoulder: [10, 45] },
      },
    ],
    form: {
      always: { trunk: [40, 60], forearmTilt: [0, 25] },
      start: { elbow: [0, 25] },
    },
    rests: ["footL", "footR"],
  },
};

import { amend, mirror } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import type { PoseChange } from "../../rig/pose";
import { ARM_ON_MAT, HAND_BEHIND_HEAD } from "../arms";
import { ALL_FOURS } from "../plankPoses";
import { LIE_ON_MAT, MAT } from "../stances";
import { view } from "../views";

const LEFT_KNEE_IN: PoseChange = {
  twist: 42,
  look: 10,
  legL: { raise: 102, bend: 105 },
  legR: { raise: 16, bend: 6 },
};

export const FLOOR_MOVES: Motions = {
  "bird-dog": {
    figure: "woman",
    rep: "even",
    alternate: true,
    thumbnailMove: 0,
    on: MAT,
    views: [view(54, 32), view(88, 8)],
    start: ALL_FOURS,
    moves: [
      {
        seconds: 1.1,
        pause: 0.6,
        via: [
          {
            armR: { reach: [0.04, -0.68, 0.73] },
            legL: { bend: 62, point: 40 },
          },
        ],
        to: {
          armR: {
            reach: [0.06, 0.06, 1],
            elbow: [1, -0.6, -0.2],
            palm: [-0.7, -0.7, 0],
          },
          legL: { raise: -8, bend: 3, point: 15 },
        },
        form: { thighTiltL: [82, 95], upperArmTiltR: [82, 100], kneeL: [0, 8] },
      },
    ],
    form: { always: { spine: [0, 0], twist: [0, 0] } },
    rests: ["handL", "shinR"],
  },
  "reverse-crunch": {
    rep: "liftFirst",
    thumbnailMove: 0,
    on: MAT,
    views: [view(118, 32), view(86, 8)],
    start: {
      ...LIE_ON_MAT,
      nod: -10,
      legs: { raise: 90, spread: -1, bend: 95, point: 20 },
      arms: ARM_ON_MAT,
    },
    moves: [
      {
        via: [{ hips: [0, 17.6, 6.5] }],
        to: {
          hips: [0, 23.6, 3.1],
          lean: -130,
          spine: 41,
          legs: { raise: 100, bend: 105 },
        },
        form: { spine: [30, 45] },
      },
    ],
    form: { always: { knee: [85, 110], trunk: [-92, -86] } },
    rests: ["chest", "head", "handL", "handR"],
  },
  "bicycle-crunch": {
    rep: "even",
    on: MAT,
    views: [view(62, 32), view(-98, 12)],
    start: amend(
      {
        hips: [0, 11.1, 0],
        lean: -99,
        spine: 40,
        nod: 8,
        legs: { spread: -1, point: 25 },
        arms: { ...HAND_BEHIND_HEAD, elbow: [1, 0.2, 0.7] },
      },
      LEFT_KNEE_IN,
    ),
    moves: [{ to: mirror(LEFT_KNEE_IN), form: { twist: [-45, -30] } }],
    form: { always: { spine: [30, 45], nod: [0, 15] } },
    rests: ["pelvis"],
  },
};

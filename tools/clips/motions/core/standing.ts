import { ANKLE_TO_BALL } from "../../figure/skeleton";
import { RADIANS } from "../../math/scalar";
import type { Motions } from "../../motion/types";
import type { Leg } from "../../rig/pose";
import { HAND_BEHIND_HEAD, HANGING } from "../arms";
import { STAND } from "../stances";
import { closeUp, view } from "../views";

const WOODCHOP_FOOT_BALL = { x: 30, z: 12 };

/** Moves `at` with `toeOut`, so that the foot pivots about its ball instead of its ankle. */
function pivotFoot(toeOut: number, heel: number): Leg {
  const radius = ANKLE_TO_BALL[2];
  const x = WOODCHOP_FOOT_BALL.x - radius * Math.sin(toeOut * RADIANS);
  const z = WOODCHOP_FOOT_BALL.z - radius * Math.cos(toeOut * RADIANS);
  return { at: [x, 0, z], toeOut, heel };
}

export const STANDING: Motions = {
  "side-bend": {
    rep: "lowerFirst",
    side: "R",
    thumbnailMove: 0,
    views: [closeUp(-10, 6, 60), closeUp(-30, 6, 60)],
    start: { ...STAND, armL: HANGING, armR: HAND_BEHIND_HEAD },
    moves: [
      {
        to: { sideBend: 32, armL: { reach: [-0.02, -1, 0] } },
        form: { sideBend: [25, 35] },
      },
    ],
    form: { always: { trunk: [-3, 3], twist: [-3, 3], elbowL: [0, 12] } },
  },
  woodchop: {
    figure: "woman",
    rep: "liftFirst",
    views: [view(10, 8), view(-45, 8)],
    start: {
      hips: [0, 74, -17],
      lean: 44,
      facing: -26,
      twist: -28,
      legs: pivotFoot(15, 0),
      weight: { hold: "handle" },
      arms: { raise: 56, bend: 14 },
    },
    moves: [
      {
        seconds: 1.1,
        via: [
          { legR: pivotFoot(8, 5) },
          { legR: pivotFoot(-8, 16) },
          { legR: pivotFoot(-26, 28) },
        ],
        to: {
          hips: [8, 91, 0],
          lean: 0,
          facing: 42,
          twist: 24,
          legR: pivotFoot(-44, 38),
          arms: { raise: 128 },
        },
        form: { shoulder: [115, 145], trunk: [-5, 5] },
      },
    ],
    form: {
      always: { elbow: [0, 35], twist: [-30, 30], spine: [-5, 5] },
      start: { knee: [40, 80] },
    },
  },
  windmill: {
    figure: "woman",
    rep: "lowerFirst",
    side: "R",
    thumbnailMove: 0,
    views: [view(-14, 8), view(-48, 10)],
    start: {
      hips: [-2, 94, 0],
      facing: 20,
      twist: -15,
      nod: -25,
      look: -40,
      legL: { at: [24, 0, 0], toeOut: 45 },
      legR: { at: [30, 0, 0], toeOut: -40 },
      armL: {
        hand: "flat",
        reach: [0.06, -1, 0.16],
        bend: 8,
        elbow: [0.5, 0, -1],
        turn: 20,
      },
      armR: {
        hand: "fist",
        reach: [0, 1, 0],
        bend: 3,
        elbow: [1, 0, 0],
        thumb: [-1, 0, -0.5],
      },
    },
    moves: [
      {
        seconds: 2.5,
        via: [{ armL: { reach: [-0.12, -1, -0.14] } }],
        to: {
          hips: [-17, 92, -13],
          facing: 52,
          lean: 66,
          roll: -32,
          twist: -42,
          nod: -5,
          look: -70,
          armL: { reach: [-0.14, -1, -0.17] },
        },
        form: { trunk: [60, 80] },
      },
    ],
    form: {
      always: {
        upperArmTiltR: [172, 180],
        elbowR: [0, 8],
        sideBend: [-3, 3],
        kneeR: [0, 20],
      },
    },
  },
};

import { amend } from "../../motion/poses";
import type { Motions, Placement, Waypoint } from "../../motion/types";
import type { Pose, PoseChange } from "../../rig/pose";
import { ACROSS_HIPS } from "../arms";
import { LIE_ON_MAT, MAT } from "../stances";
import { view } from "../views";
import { NEUTRAL_SPINE } from "./poses";

const THRUST_BENCH: Placement = { kind: "flat", z: -52, turn: 90 };
const THRUST_BOTTOM: Pose = { hips: [0, 23, -3], lean: -42, nod: 18 };
const THRUST_MIDPOINT: Waypoint = { hips: [0, 36.2, 1] };
const THRUST_TOP: PoseChange = { hips: [0, 53.5, 0], lean: -87, nod: 40 };

export const BRIDGES: Motions = {
  "hip-thrust": {
    figure: "woman",
    rep: "liftFirst",
    on: THRUST_BENCH,
    views: [view(86, 4), view(62, 14)],
    thumbnailMove: 0,
    start: amend(THRUST_BOTTOM, ACROSS_HIPS, {
      legs: { at: [17, 0, 42], toeOut: 10, knee: [0.2, 1, 0.5] },
      weight: { at: [0, 17, 18.5] },
    }),
    moves: [
      {
        via: [THRUST_MIDPOINT],
        to: { ...THRUST_TOP, weight: { at: [0, 4, 18] } },
        form: { hip: [0, 15], shinTilt: [0, 12] },
        pause: 0.5,
      },
    ],
    form: { always: NEUTRAL_SPINE },
    rests: ["chest"],
  },
  "single-leg-hip-thrust": {
    rep: "liftFirst",
    side: "L",
    on: THRUST_BENCH,
    views: [view(80, 4), view(48, 16)],
    thumbnailMove: 0,
    start: {
      ...THRUST_BOTTOM,
      legL: { at: [9, 0, 42], toeOut: 5, knee: [0.05, 1, 0.5] },
      legR: { raise: 112, spread: 4, bend: 90, point: 10 },
      arms: {
        hand: "flat",
        at: [54, 46.3, -43],
        elbow: [0.2, -0.05, -1],
        fingers: [0.7, -0.06, 0.7],
        palm: [0, -1, 0],
      },
    },
    moves: [
      {
        via: [THRUST_MIDPOINT],
        to: {
          ...THRUST_TOP,
          legR: { raise: 78 },
        },
        form: { hipL: [0, 15], shinTiltL: [0, 12] },
        pause: 0.5,
      },
    ],
    form: { always: { ...NEUTRAL_SPINE, thighTiltR: [150, 170] } },
    rests: ["chest"],
  },
  "glute-bridge": {
    rep: "liftFirst",
    on: MAT,
    views: [view(112, 12), view(46, 22)],
    thumbnailMove: 0,
    start: amend(LIE_ON_MAT, ACROSS_HIPS, {
      nod: -10,
      legs: { at: [13, 0, 47] },
      weight: { at: [0, 11, 18.5] },
    }),
    moves: [
      {
        via: [{ hips: [0, 22, 7] }],
        to: {
          hips: [0, 32, 3.5],
          lean: -115,
          nod: 40,
          weight: { at: [0, 2, 17.8] },
        },
        form: { hip: [0, 10], shinTilt: [0, 15] },
        pause: 0.7,
      },
    ],
    form: { always: NEUTRAL_SPINE },
    rests: ["chest", "head"],
  },
  "frog-pump": {
    rep: "even",
    on: MAT,
    views: [view(102, 4), view(66, 14)],
    thumbnailMove: 0,
    start: amend(
      {
        ...LIE_ON_MAT,
        nod: -10,
        legs: { at: [2, 4, 48], inversion: 70, knee: [1, 0.75, 0] },
      },
      ACROSS_HIPS,
      { weight: { at: [0, 7, 18.2] } },
    ),
    moves: [
      {
        seconds: 0.8,
        to: {
          hips: [0, 27, 5.5],
          lean: -108.5,
          nod: 30,
          weight: { at: [0, 3, 17.8] },
        },
      },
    ],
    form: { always: { ...NEUTRAL_SPINE, knee: [100, 130] } },
    rests: ["chest", "head", "footL", "footR"],
  },
};

import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import type { PoseChange } from "../../rig/pose";
import { IDLE } from "../arms";
import { FRONT_RACK, NEUTRAL_SPINE, SUMO_STANCE } from "../legs/poses";
import { view } from "../views";
import { LOCKOUT, PRESS_MIDPOINT } from "./poses";

const SNATCH_HANG: PoseChange = {
  hips: [0, 76, -22],
  lean: 50,
  spine: -4,
  nod: -16,
  armL: {
    local: true,
    reach: [-16, -34, 42],
    bend: 6,
    elbow: [1, -0.5, -0.4],
    thumb: [-1, 0, 0],
  },
};
const SNATCH_EXTENSION = {
  hips: [0, 92.5, 1],
  lean: 0,
  spine: 0,
  nod: 0,
  armL: {
    reach: [-5, -50, 21],
    bend: 14,
    elbow: [1, 0, -0.6],
    thumb: [-1, 0, 0],
  },
} satisfies PoseChange;

const SUMO_HALF_SQUAT: PoseChange = {
  hips: [0, 60, -20],
  lean: 47,
  spine: -4,
  nod: -16,
  arms: { reach: [-13, -54, 1], bend: 8, elbow: [1, 0, -0.6] },
};
const SUMO_EXTENSION: PoseChange = {
  hips: SUMO_STANCE.hips,
  lean: 0,
  spine: 0,
  nod: 0,
  arms: { ...SUMO_STANCE.arms, shrug: 0 },
};

export const PULLS: Motions = {
  snatch: {
    figure: "woman",
    rep: "cycle",
    armSide: "L",
    views: [view(35, 8), view(115, 6)],
    thumbnailMove: 0,
    start: amend(
      {
        ...SNATCH_EXTENSION,
        legs: { at: [27, 0, 0], toeOut: 24, knee: [0.6, 0, 1] },
        armR: { ...IDLE, raise: 35, plane: 90 },
      },
      SNATCH_HANG,
    ),
    moves: [
      {
        seconds: 1.5,
        via: [
          { when: 0.15, legs: { heel: 0 } },
          { when: 0.28, ...SNATCH_EXTENSION },
          {
            when: 0.52,
            hips: [0, 95.5, 4],
            lean: 0,
            legs: { heel: 18 },
            armL: { reach: [5, -12, 22], bend: 124, elbow: [1, 0.7, -0.4] },
          },
          {
            when: 0.82,
            hips: [0, 88, -2],
            legs: { heel: 0 },
            armL: { reach: [9, 24, 18], bend: 108, elbow: [1, -0.3, -0.1] },
          },
        ],
        to: {
          hips: [0, 85, -6],
          lean: 7,
          spine: 0,
          nod: 0,
          armL: {
            ...LOCKOUT,
            reach: [1, 58, -5],
            elbow: [1, -0.2, 0.3],
            thumb: [-1, 0, 0],
          },
        },
        form: { elbowL: [0, 15], upperArmTiltL: [168, 180] },
      },
      {
        seconds: 0.6,
        pause: 0.4,
        to: {
          hips: SNATCH_EXTENSION.hips,
          lean: 0,
          armL: { reach: LOCKOUT.reach },
        },
        form: { knee: [0, 15], upperArmTiltL: [168, 180] },
      },
      {
        seconds: 1.1,
        via: [{ armL: PRESS_MIDPOINT }],
        to: { armL: FRONT_RACK },
      },
      {
        seconds: 1.8,
        via: [
          {
            when: 0.25,
            armL: {
              reach: [0, -20, 28],
              bend: 105,
              elbow: [0.5, -0.8, -0.5],
              thumb: [-0.7, 0.7, 0],
            },
          },
          { when: 0.55, ...SNATCH_EXTENSION },
        ],
        to: SNATCH_HANG,
      },
    ],
    form: {
      always: NEUTRAL_SPINE,
      start: { trunk: [40, 55], elbowL: [0, 10] },
    },
  },
  "sumo-high-pull": {
    figure: "woman",
    rep: "liftFirst",
    views: [view(28, 10), view(96, 8)],
    thumbnailMove: 0,
    start: amend(SUMO_STANCE, SUMO_HALF_SQUAT),
    moves: [
      {
        seconds: 1.2,
        via: [
          { when: 0.5, ...SUMO_EXTENSION },
          {
            when: 0.8,
            arms: { reach: [-13, -33, 24], bend: 68, elbow: [1, 0.1, -0.3] },
            weight: { pitch: -34 },
          },
        ],
        to: {
          ...SUMO_EXTENSION,
          arms: {
            reach: [-13, -17, 27],
            bend: 91,
            elbow: [1, 0.25, -0.1],
            shrug: 8,
            protract: 4,
          },
          weight: { pitch: -58 },
        },
        form: { upperArmTilt: [55, 80], knee: [0, 18] },
      },
    ],
    form: {
      always: NEUTRAL_SPINE,
      start: { elbow: [0, 15], thighTilt: [55, 80] },
    },
  },
};

import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import { STRAIGHT_BODY, createPlank } from "../plankPoses";
import { LIE_ON_MAT, MAT } from "../stances";
import { view } from "../views";

export const HOLDS: Motions = {
  plank: {
    rep: "hold",
    thumbnailMove: 0,
    on: MAT,
    views: [view(52, 10), view(90, 4)],
    start: amend(createPlank(82.3), {
      hips: [0, 20.4, 2],
      lean: 74.5,
      arms: {
        hand: "fist",
        at: [14, 3.6, 80],
        elbow: [0.15, -1, -0.5],
        protract: 6,
      },
    }),
    moves: [
      {
        to: createPlank(82.3),
        form: { ...STRAIGHT_BODY, knee: [0, 12], upperArmTilt: [0, 10] },
      },
      { to: { hips: createPlank(81.8).hips, spine: 1.5 } },
    ],
    rests: ["forearmL", "forearmR", "toesL", "toesR"],
  },
  "side-plank": {
    figure: "woman",
    rep: "hold",
    side: "R",
    thumbnailMove: 0,
    on: MAT,
    views: [view(-86, 10), view(-128, 16)],
    start: {
      hips: [0, 18, -3.6],
      lean: -68.6,
      roll: -90,
      sideBend: 25,
      legL: { ankle: [0, 15.9, 81.8] },
      legR: { ankle: [0, 5.9, 78.2] },
      armL: { hand: "flat", raise: 22, plane: 88, bend: 6 },
      armR: { hand: "fist", at: [26, 3.4, -55], elbow: [-1, -1, 0] },
    },
    moves: [
      {
        via: [{ hips: [0, 28, -2.3] }],
        to: {
          hips: [0, 37, 0],
          lean: -73.2,
          sideBend: 0,
          armL: { raise: 104, turn: 70 },
        },
        form: { hip: [0, 12], sideBend: [-3, 3], upperArmTiltR: [0, 15] },
      },
      { to: { hips: [0, 37.8, 0.1], lean: -74.1, armL: { raise: 105 } } },
    ],
    rests: ["forearmR", "footR"],
  },
  "hollow-hold": {
    figure: "woman",
    rep: "hold",
    thumbnailMove: 0,
    on: MAT,
    views: [view(48, 36), view(92, 6)],
    start: {
      ...LIE_ON_MAT,
      hips: [0, 11.1, 4],
      legs: { raise: 88, spread: -2, bend: 88, point: 25 },
      arms: { hand: "flat", raise: 88, plane: 4, bend: 5 },
    },
    moves: [
      {
        seconds: 1.5,
        via: [{ when: 0.4, lean: -97, spine: 26 }],
        to: {
          lean: -98,
          spine: 30,
          nod: 10,
          legs: { raise: 15, bend: 3 },
          arms: { raise: 165 },
        },
        form: { thighTilt: [105, 120], knee: [0, 8], spine: [25, 35] },
      },
      { to: { spine: 28, legs: { raise: 16 } } },
    ],
    rests: ["pelvis"],
  },
};

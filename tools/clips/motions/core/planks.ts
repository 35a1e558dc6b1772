import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import { palmDownAt } from "../arms";
import { HIGH_PLANK, MAT } from "../stances";
import { view } from "../views";

const HAND_DOWN = palmDownAt(19, 0, 47);

export const PLANKS: Motions = {
  "plank-pull-through": {
    rep: "even",
    views: [view(-40, 14), view(-85, 6)],
    start: {
      ...HIGH_PLANK,
      arms: HAND_DOWN,
      weight: { on: "room", at: [12, 6.6, 22] },
    },
    moves: [
      {
        seconds: 0.7,
        via: [{ armR: { at: [6, 16, 34], hand: "cup" } }],
        to: {
          armR: {
            at: [-9.3, 14.8, 22],
            fingers: [0, -1, 0],
            palm: [-1, 0, 0],
            hand: "fist",
            protract: 10,
          },
        },
      },
      {
        seconds: 1,
        to: {
          armR: { at: [38.7, 14.8, 22], protract: 0 },
          weight: { at: [-36, 6.6, 22] },
        },
      },
    ],
    rests: ["handL", "toesL", "toesR"],
  },
  "side-plank-hip-lift": {
    rep: "liftFirst",
    side: "R",
    on: MAT,
    views: [view(-88, 10), view(-125, 20)],
    start: amend({
      hips: [0, 24, 0],
      lean: -71.5,
      roll: -90,
      sideBend: 20,
      legL: { ankle: [0, 15.5, 82.5] },
      legR: { ankle: [0, 5.5, 79] },
      armL: {
        grip: [0, 47.5, 9],
        elbow: [0.4, 1, 0],
        fingers: [0, -0.6, 1],
        thumb: [-1, 0, 0],
      },
      armR: { hand: "fist", at: [26, 4, -52], elbow: [-1, -1, 0] },
    }),
    moves: [
      {
        to: {
          hips: [0, 37, 0],
          lean: -72.5,
          sideBend: 0,
          armL: { grip: [0, 60, 9] },
        },
      },
    ],
    rests: ["forearmR", "footR"],
  },
};

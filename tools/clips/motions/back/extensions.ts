import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import { ACROSS_CHEST } from "../arms";
import { FEET_UNDER_HIPS, MAT } from "../stances";
import { view } from "../views";

export const EXTENSIONS: Motions = {
  "good-morning": {
    rep: "lowerFirst",
    thumbnailMove: 0,
    views: [view(112, 18), view(72, 4)],
    start: amend(FEET_UNDER_HIPS, ACROSS_CHEST, {
      hips: [0, 93.4, 1],
      weight: { at: [0, 18, 21] },
    }),
    moves: [
      {
        via: [{ hips: [0, 91.8, -11], lean: 37 }],
        to: { hips: [0, 89.5, -19], lean: 74, spine: -4, nod: -6 },
        form: { trunk: [60, 80] },
      },
    ],
    form: {
      always: { spine: [-8, 0], knee: [5, 30], shinTilt: [0, 12] },
      start: { trunk: [-3, 3] },
    },
  },
  "superman-pull": {
    figure: "woman",
    rep: "even",
    thumbnailMove: 1,
    on: { ...MAT, z: 10 },
    views: [view(40, 44), view(62, 22)],
    start: {
      hips: [0, 9.6, 0],
      lean: 89,
      spine: -2,
      legs: { raise: 1, spread: 3, bend: 4, point: 52 },
      arms: {
        hand: "flat",
        local: true,
        reach: [9, 59, 4],
        elbow: [1, -0.4, -0.25],
        thumb: [-1, 0, 0],
      },
    },
    moves: [
      {
        seconds: 0.8,
        to: { spine: -16, legs: { raise: -9 }, arms: { reach: [9, 59, 5] } },
        form: { shoulder: [150, 180], elbow: [0, 35] },
      },
      {
        seconds: 1.2,
        via: [{ arms: { reach: [22, 32, 1] } }],
        to: {
          arms: { reach: [26, 1, 0], elbow: [0.4, -1, -0.25], protract: -12 },
        },
        form: { shoulder: [20, 55], elbow: [105, 140] },
      },
    ],
    form: { always: { spine: [-20, 0], nod: [-5, 10], hip: [0, 15] } },
    rests: ["pelvis"],
  },
};

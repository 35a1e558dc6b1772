import type { Motions } from "../../motion/types";
import { BENCH_HEIGHT, DIP_BAR } from "../../props/furniture";
import { palmDownAt } from "../arms";
import { createPushUp } from "../chest/pushUps";
import { createPlank, createPushingHand } from "../plankPoses";
import { MAT } from "../stances";
import { view } from "../views";

export const BODYWEIGHT: Motions = {
  "close-grip-push-up": {
    ...createPushUp(createPlank, [71.8, 87], {
      ...createPushingHand(15, 0, 43),
      elbow: [0.3, 0.3, -1],
      fingers: [0.05, -0.08, 1],
    }),
    on: MAT,
    views: [view(40, 22), view(100, 14)],
  },
  "bench-dip": {
    rep: "lowerFirst",
    thumbnailMove: 0,
    on: { kind: "flat", z: -28.5, turn: 90 },
    views: [view(72, 12), view(128, 20)],
    start: {
      hips: [0, 53.5, 1],
      lean: -12,
      nod: 8,
      legs: { at: [11, 0, 58], toeOut: 4, knee: [0.05, 1, 0.5] },
      arms: {
        ...palmDownAt(24, BENCH_HEIGHT, -22),
        hand: "cup",
        elbow: [0.12, 0.3, -1],
        fingers: [0.2, -0.14, 1],
        protract: -10,
      },
    },
    moves: [
      {
        to: { hips: [0, 31, 1], lean: 0, nod: 0 },
        form: { elbow: [80, 100], upperArmTilt: [60, 90] },
      },
    ],
    form: { always: { spine: [-4, 4] }, start: { elbow: [0, 22] } },
    rests: ["handL", "handR", "footL", "footR"],
  },
  dip: {
    figure: "woman",
    rep: "lowerFirst",
    thumbnailMove: 0,
    on: { kind: "dipBars" },
    views: [view(112, 12), view(52, 10)],
    start: {
      hips: [0, 125.6, -5],
      lean: 10,
      legs: { raise: 22, spread: -1.5, bend: 70, point: 25 },
      arms: {
        hand: "fist",
        grip: [DIP_BAR.x, DIP_BAR.height, 0],
        elbow: [0.15, 0.2, -1],
      },
    },
    moves: [
      {
        via: [{ hips: [0, 118, -7] }],
        to: { hips: [0, 108, -8], lean: 32, nod: -8, legs: { raise: 36 } },
        form: { elbow: [85, 110], upperArmTilt: [65, 92] },
      },
    ],
    form: { always: { forearmTilt: [0, 35] }, start: { elbow: [0, 22] } },
    hangs: true,
  },
};

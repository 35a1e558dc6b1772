import { amend } from "../../motion/poses";
import type { Motion, Motions } from "../../motion/types";
import { PULL_UP_BAR_HEIGHT } from "../../props/furniture";
import { HANG, PULL_UP_BAR } from "../hangingPoses";
import { closeUp, view } from "../views";

const STRICT_PULL: Motion["form"] = {
  always: { trunk: [-22, 2], knee: [0, 20] },
  start: { elbow: [0, 22] },
};

export const PULL_UPS: Motions = {
  "pull-up": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    on: PULL_UP_BAR,
    views: [closeUp(160, 6, 105), view(75, 6)],
    start: HANG,
    moves: [
      {
        seconds: 1.2,
        via: [{ hips: [0, 139, -4], lean: -9, legs: { raise: 16 } }],
        to: {
          hips: [0, 169, -2],
          lean: -11,
          spine: -8,
          nod: 4,
          arms: { elbow: [0.6, -1, 0.3], protract: -8 },
          legs: { raise: 12 },
        },
        form: { elbow: [125, 150], shoulder: [10, 60] },
      },
    ],
    form: STRICT_PULL,
    hangs: true,
  },
  "chin-up": {
    rep: "liftFirst",
    thumbnailMove: 0,
    on: PULL_UP_BAR,
    views: [closeUp(24, 6, 105), view(115, 6)],
    start: amend(HANG, {
      hips: [0, 108.2, 3],
      arms: {
        grip: [21, PULL_UP_BAR_HEIGHT, 0],
        elbow: [0.12, -0.4, 1],
        palm: [0, 0, -1],
      },
    }),
    moves: [
      {
        seconds: 1.2,
        via: [{ hips: [0, 139, -4], lean: -10, legs: { raise: 16 } }],
        to: {
          hips: [0, 169, -2],
          lean: -12,
          spine: -5,
          nod: 4,
          arms: { elbow: [0.15, -1, 0.3], protract: -6 },
          legs: { raise: 12 },
        },
        form: { elbow: [125, 150], shoulder: [0, 50] },
      },
    ],
    form: STRICT_PULL,
    hangs: true,
  },
  "dead-hang": {
    rep: "hold",
    thumbnailMove: 0,
    on: PULL_UP_BAR,
    views: [view(20, 6), closeUp(150, 6, 105)],
    start: amend(HANG, { hips: [0, 111, -1], arms: { shrug: -5 } }),
    moves: [
      { to: { hips: [0, 108.6, -1], arms: { shrug: 7 } } },
      { to: { hips: [0, 109, -0.4], spine: -2.5, arms: { shrug: 5 } } },
    ],
    form: { always: { elbow: [0, 22], trunk: [-5, 5] } },
    hangs: true,
  },
};

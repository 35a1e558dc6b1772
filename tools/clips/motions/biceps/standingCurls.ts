import type { Motions, Ranges } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import { AT_SIDES } from "../arms";
import { STAND } from "../stances";
import { closeUp } from "../views";

const SUPINATED_BOTTOM: Arm = {
  raise: 15,
  plane: 36,
  roll: 8,
  bend: 10,
  turn: 78,
};
const SUPINATED_TOP: Arm = {
  ...SUPINATED_BOTTOM,
  roll: 14,
  bend: 130,
  turn: 84,
};
const PRONATED_BOTTOM: Arm = {
  ...SUPINATED_BOTTOM,
  raise: 17,
  plane: 22,
  bend: 12,
  turn: -78,
};
const PRONATED_TOP: Arm = { ...SUPINATED_TOP, turn: -84 };

const STRICT_CURL: Ranges = {
  shoulder: [0, 20],
  trunk: [-3, 3],
  wrist: [0, 10],
};

export const STANDING_CURLS: Motions = {
  "biceps-curl": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    views: [closeUp(34, 8, 80), closeUp(-54, 4, 80)],
    start: { ...STAND, arms: SUPINATED_BOTTOM },
    moves: [
      { to: { arms: SUPINATED_TOP }, pause: 0.4, form: { elbow: [120, 145] } },
    ],
    form: {
      always: { ...STRICT_CURL, turn: [70, 95] },
      start: { elbow: [0, 15] },
    },
  },
  "hammer-curl": {
    rep: "liftFirst",
    thumbnailMove: 0,
    views: [closeUp(32, 6, 80), closeUp(58, 4, 80)],
    start: { ...STAND, arms: AT_SIDES },
    moves: [
      {
        to: { arms: { raise: 10, plane: 65, bend: 118 } },
        form: { elbow: [110, 130] },
      },
    ],
    form: {
      always: { ...STRICT_CURL, turn: [-10, 10] },
      start: { elbow: [0, 15] },
    },
  },
  "reverse-curl": {
    figure: "woman",
    rep: "liftFirst",
    views: [closeUp(-24, 8, 80), closeUp(-52, 6, 80)],
    start: { ...STAND, arms: PRONATED_BOTTOM },
    moves: [{ to: { arms: PRONATED_TOP }, form: { elbow: [120, 145] } }],
    form: {
      always: { ...STRICT_CURL, turn: [-95, -70] },
      start: { elbow: [0, 15] },
    },
  },
  "zottman-curl": {
    rep: "cycle",
    thumbnailMove: 1,
    views: [closeUp(-14, 8), closeUp(-52, 8)],
    start: { ...STAND, arms: SUPINATED_BOTTOM },
    moves: [
      {
        seconds: 1,
        to: { arms: SUPINATED_TOP },
        form: { elbow: [120, 145], turn: [70, 95] },
      },
      {
        seconds: 0.75,
        to: { arms: PRONATED_TOP },
        form: { elbow: [120, 145], turn: [-95, -70] },
      },
      {
        seconds: 2,
        to: { arms: PRONATED_BOTTOM },
        form: { elbow: [0, 15], turn: [-95, -70] },
      },
      {
        seconds: 0.75,
        via: [{ arms: { raise: 19, plane: 42 } }],
        to: { arms: SUPINATED_BOTTOM },
      },
    ],
    form: { always: STRICT_CURL },
  },
  "cross-body-curl": {
    figure: "woman",
    rep: "liftFirst",
    alternate: true,
    thumbnailMove: 0,
    views: [closeUp(4, 6, 78), closeUp(32, 6, 78)],
    start: { ...STAND, arms: AT_SIDES },
    moves: [
      {
        seconds: 0.8,
        via: [{ armL: { roll: -14 } }],
        to: { armL: { raise: 29, plane: 0, roll: -52, bend: 104 } },
        form: { elbowL: [100, 130], elbowR: [0, 15] },
      },
    ],
    form: { always: { shoulder: [0, 30], twist: [-3, 3], turn: [-10, 10] } },
  },
  "waiter-curl": {
    rep: "liftFirst",
    views: [closeUp(42, 6, 85), closeUp(80, 4, 85)],
    start: {
      ...STAND,
      weight: { hold: "waiter" },
      arms: { raise: 14, bend: 38 },
    },
    moves: [
      { to: { arms: { raise: 18, bend: 112 } }, form: { elbow: [100, 125] } },
    ],
    form: { always: { shoulder: [0, 30], trunk: [-3, 3] } },
  },
  "drag-curl": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    views: [closeUp(40, 8, 78), closeUp(66, 4, 78)],
    start: {
      ...STAND,
      arms: { reach: [5, -53.5, 16], elbow: [0.1, -0.3, -1], turn: 84 },
    },
    moves: [
      {
        via: [{ arms: { reach: [5, -41, 13.5] } }],
        to: { arms: { reach: [6, -28, 10], protract: -6 } },
        form: { shoulder: [25, 50], elbow: [105, 130] },
      },
    ],
    form: {
      always: { trunk: [-3, 3], turn: [70, 95] },
      start: { elbow: [0, 25] },
    },
  },
};

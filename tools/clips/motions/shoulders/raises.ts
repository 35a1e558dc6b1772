import { amend } from "../../motion/poses";
import type { Motions, Move, Ranges } from "../../motion/types";
import { CHAIR } from "../chairPoses";
import {
  CHEST_SUPPORT,
  LIE_ON_CHEST_SUPPORT,
  SIT_ON_BENCH_END,
  STAND,
} from "../stances";
import { closeUp, view } from "../views";

const SHOULDER_HEIGHT_FORM: Ranges = { upperArmTilt: [80, 92] };
const ABDUCT_ARMS: Move = {
  to: { arms: { raise: 88, plane: 78 } },
  form: SHOULDER_HEIGHT_FORM,
};

export const RAISES: Motions = {
  "lateral-raise": {
    figure: "woman",
    rep: "liftFirst",
    views: [closeUp(32, 26, 75), closeUp(150, 20, 75)],
    start: { ...STAND, lean: 5, arms: { raise: 14, plane: 78, bend: 16 } },
    moves: [ABDUCT_ARMS],
    thumbnailMove: 0,
    form: {
      always: { elbow: [10, 25], trunk: [2, 10] },
      start: { shoulder: [0, 20] },
    },
  },
  "seated-lateral-raise": {
    rep: "liftFirst",
    on: CHAIR,
    views: [view(34, 26), view(155, 22)],
    start: amend(SIT_ON_BENCH_END, {
      legs: { at: [8, 0, 90], toeOut: 3, knee: [0, 1, 1] },
      arms: { raise: 16, plane: 88, bend: 16 },
    }),
    moves: [ABDUCT_ARMS],
    thumbnailMove: 0,
    form: {
      always: { elbow: [10, 25], trunk: [0, 0] },
      start: { shoulder: [10, 22] },
    },
    rests: ["pelvis"],
  },
  "front-raise": {
    rep: "liftFirst",
    views: [closeUp(50, 22, 75), closeUp(-80, 8, 75)],
    start: {
      ...STAND,
      arms: { raise: 18, plane: 18, bend: 8, roll: -20, thumb: [-1, 0, 0] },
    },
    moves: [
      {
        to: { hips: [0, 93.7, -1], arms: { raise: 86, plane: 7 } },
        form: SHOULDER_HEIGHT_FORM,
      },
    ],
    thumbnailMove: 0,
    form: {
      always: { elbow: [0, 15], trunk: [0, 3] },
      start: { shoulder: [0, 20] },
    },
  },
  "upright-row": {
    figure: "woman",
    rep: "liftFirst",
    views: [closeUp(24, 18, 75), closeUp(125, 18, 75)],
    start: {
      ...STAND,
      arms: {
        reach: [3, -52.5, 19.5],
        elbow: [1, 0.3, -0.3],
        thumb: [-1, 0, 0],
      },
    },
    moves: [
      {
        to: { arms: { reach: [10, -12, 19], wrist: 25 } },
        form: { upperArmTilt: [70, 88] },
      },
    ],
    thumbnailMove: 0,
    form: {
      always: { upperArmTilt: [0, 88], trunk: [0, 3] },
      start: { elbow: [0, 25] },
    },
  },
  "incline-y-raise": {
    figure: "woman",
    rep: "liftFirst",
    on: CHEST_SUPPORT,
    views: [view(118, 38), view(70, 14)],
    start: {
      ...LIE_ON_CHEST_SUPPORT,
      arms: {
        hand: "fist",
        reach: [0.15, -1, 0.03],
        elbow: [0, -0.3, -1],
        bend: 8,
      },
    },
    moves: [
      {
        via: [{ arms: { reach: [0.55, -0.48, 0.68] } }],
        to: { arms: { reach: [0.56, 0.42, 0.71], elbow: [0.15, -1, 0] } },
        seconds: 1.2,
        form: { shoulder: [130, 155] },
      },
    ],
    thumbnailMove: 0,
    form: { always: { elbow: [0, 15] }, start: { upperArmTilt: [0, 15] } },
    rests: ["pelvis", "chest"],
  },
};

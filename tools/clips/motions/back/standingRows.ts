import type { Motions } from "../../motion/types";
import type { Pose } from "../../rig/pose";
import { FEET_UNDER_HIPS, HINGED } from "../stances";
import { view } from "../views";
import { ROW_PAST_RIBS, STRETCHED } from "./rowArms";

/** Hip-width feet keep the knees out of the dumbbells' path. */
const ROW_STANCE: Pose = { ...HINGED, legs: FEET_UNDER_HIPS.legs };

export const STANDING_ROWS: Motions = {
  "bent-over-row": {
    rep: "liftFirst",
    thumbnailMove: 0,
    views: [view(128, 28), view(80, 6)],
    start: {
      ...ROW_STANCE,
      lean: 64,
      arms: { ...STRETCHED, reach: [7, -57, 1] },
    },
    moves: [ROW_PAST_RIBS],
    form: {
      always: {
        trunk: [55, 65],
        spine: [-8, 0],
        knee: [15, 45],
        forearmTilt: [0, 25],
      },
      start: { elbow: [0, 25] },
    },
  },
  "underhand-row": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    views: [view(72, 34), view(104, 20)],
    start: {
      ...ROW_STANCE,
      hips: [0, 89, -16],
      lean: 52,
      arms: {
        ...STRETCHED,
        reach: [4, -57, 0],
        elbow: [0.05, 0.3, -1],
        thumb: [1, 0, 0.25],
      },
    },
    moves: [
      {
        via: [{ arms: { reach: [5, -45, -10] } }],
        to: { arms: { reach: [6, -28.6, -19.2], protract: -14 } },
        form: { elbow: [85, 115], shoulder: [10, 40] },
      },
    ],
    form: {
      always: {
        trunk: [40, 50],
        turn: [60, 100],
        wrist: [0, 15],
        forearmTilt: [0, 30],
      },
    },
  },
  "wide-row": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    views: [view(46, 40), view(96, 14)],
    start: {
      ...ROW_STANCE,
      hips: [0, 86, -22],
      lean: 81,
      nod: -2,
      arms: { ...STRETCHED, elbow: [1, 0.4, -0.3], thumb: [-1, 0, 0] },
    },
    moves: [
      {
        via: [{ arms: { reach: [20, -42, -4] } }],
        to: { arms: { reach: [25, -16, -8], protract: -14 } },
        form: { shoulder: [65, 90], upperArmTilt: [85, 110] },
      },
    ],
    form: {
      always: { trunk: [72, 88], nod: [-10, 5], forearmTilt: [0, 20] },
      start: { elbow: [0, 25] },
    },
  },
  "split-stance-row": {
    rep: "liftFirst",
    side: "R",
    thumbnailMove: 0,
    views: [view(-112, 20), view(-62, 10)],
    start: {
      hips: [0, 77, 0],
      lean: 50,
      spine: -3,
      legL: { at: [13, 0, 35], toeOut: 4 },
      legR: { at: [12, 0, -64], heel: 32 },
      armL: {
        hand: "cup",
        at: [14, 70.5, 27],
        elbow: [0.7, 0, -1],
        fingers: [-0.2, -0.6, 0.8],
        palm: [0, -0.8, -0.6],
      },
      armR: { ...STRETCHED, reach: [2, -57, 0] },
    },
    moves: [
      {
        via: [{ armR: { reach: [6, -43, -17] } }],
        to: { armR: { reach: [10, -18, -27], protract: -14 } },
        form: { upperArmTiltR: [85, 110], elbowR: [90, 120] },
      },
    ],
    form: {
      always: {
        trunk: [42, 55],
        hipR: [0, 15],
        kneeR: [0, 20],
        forearmTiltR: [0, 20],
      },
    },
  },
};

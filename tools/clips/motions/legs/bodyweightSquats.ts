import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import type { Arm } from "../../rig/pose";
import { CHAIR, SIT_ON_CHAIR } from "../chairPoses";
import { SQUAT_STANCE } from "../stances";
import { view } from "../views";
import { NEUTRAL_SPINE } from "./poses";

/** With `raise`, the arm reaches forward as a counterweight, palm down. */
const REACHING: Arm = { hand: "flat", plane: 4, roll: -25, bend: 8, turn: -55 };

export const BODYWEIGHT_SQUATS: Motions = {
  "bodyweight-squat": {
    figure: "woman",
    rep: "lowerFirst",
    thumbnailMove: 0,
    views: [view(42, 10), view(95, 6)],
    start: { ...SQUAT_STANCE, arms: { ...REACHING, raise: 12, plane: 40 } },
    moves: [
      {
        via: [{ hips: [0, 72, -15], lean: 21, nod: -10, arms: { plane: 8 } }],
        to: {
          hips: [0, 47, -21],
          lean: 33,
          spine: -4,
          nod: -16,
          arms: { raise: 114, plane: 4 },
        },
        form: { thighTilt: [85, 100], trunk: [20, 35] },
      },
    ],
    form: { always: NEUTRAL_SPINE, start: { knee: [0, 15] } },
  },
  "sit-to-stand": {
    rep: "even",
    on: CHAIR,
    views: [view(50, 10), view(92, 6)],
    start: amend(SIT_ON_CHAIR, {
      hips: [0, 54, 50],
      lean: 8,
      legs: { at: [14, 0, 80], toeOut: 8, knee: [0.15, 0.3, 1] },
      arms: { ...REACHING, raise: 90 },
    }),
    moves: [
      {
        seconds: 2,
        via: [
          {
            when: 0.3,
            hips: [0, 54, 51],
            lean: 36,
            nod: -14,
            arms: { raise: 116 },
          },
          { when: 0.6, hips: [0, 71, 63], lean: 34, arms: { raise: 114 } },
        ],
        to: { hips: [0, 93.7, 81], lean: 0, arms: { raise: 82 } },
        form: { knee: [0, 15], hip: [0, 10] },
      },
    ],
    form: { always: NEUTRAL_SPINE, start: { knee: [90, 115] } },
    rests: ["footL", "footR"],
  },
  "wall-sit": {
    rep: "hold",
    thumbnailMove: 0,
    on: { kind: "wall" },
    views: [view(48, 10), view(86, 6)],
    start: {
      hips: [0, 80, 12],
      legs: { at: [12, 0, 55], toeOut: 4, knee: [0.05, 1, 1] },
      arms: { hand: "flat", raise: 14, plane: 122, bend: 6, turn: -70 },
    },
    moves: [
      {
        seconds: 1.5,
        to: { hips: [0, 51.5, 12] },
        form: { knee: [85, 95], thighTilt: [85, 95], shinTilt: [0, 6] },
      },
      { to: { lean: 1, spine: -2.5, arms: { shrug: 3 } } },
    ],
    rests: ["pelvis", "chest", "footL", "footR"],
  },
};

import { amend, mirrorMove } from "../../motion/poses";
import type { Motions, Move } from "../../motion/types";
import type { PoseChange } from "../../rig/pose";
import { ARM_ON_MAT } from "../arms";
import { ALL_FOURS } from "../plankPoses";
import { LIE_ON_MAT, MAT } from "../stances";
import { view } from "../views";
import { NEUTRAL_SPINE } from "./poses";

const HIGH_BRIDGE: PoseChange = { hips: [0, 32, 3.5], lean: -115, nod: 40 };
const MID_BRIDGE: PoseChange = { hips: [0, 27, 5.5], lean: -108.5, nod: 29 };
const LOW_BRIDGE: PoseChange = { hips: [0, 22, 7], lean: -102.5, nod: 17 };
const ANKLE_ABOVE_HEEL = 9.6;

/** A step of the left heel and then the right, while the hips settle into `bridge`. */
function createHeelSteps(
  fromZ: number,
  toZ: number,
  bridge: PoseChange,
): Move[] {
  const step: Move = {
    seconds: 0.55,
    via: [{ legL: { ankle: [11, ANKLE_ABOVE_HEEL + 5, (fromZ + toZ) / 2] } }],
    to: { ...bridge, legL: { ankle: [11, ANKLE_ABOVE_HEEL, toZ] } },
  };
  return [step, mirrorMove(step)];
}

export const FLOOR_HIP_EXTENSIONS: Motions = {
  "single-leg-bridge": {
    rep: "liftFirst",
    side: "L",
    thumbnailMove: 0,
    on: MAT,
    views: [view(54, 16), view(88, 6)],
    start: {
      ...LIE_ON_MAT,
      nod: -10,
      legs: undefined,
      legL: { at: [9, 0, 48], toeOut: 4, knee: [0.05, 1, 0] },
      legR: { raise: 56, bend: 5, point: 15 },
      arms: ARM_ON_MAT,
    },
    moves: [
      {
        via: [{ hips: LOW_BRIDGE.hips }],
        to: { ...HIGH_BRIDGE, legR: { raise: 3 } },
        pause: 0.6,
        form: { hip: [0, 10], shinTiltL: [0, 15] },
      },
    ],
    form: { always: NEUTRAL_SPINE },
    rests: ["chest", "head", "footL"],
  },
  "hamstring-walkout": {
    figure: "woman",
    rep: "even",
    thumbnailMove: 2,
    on: MAT,
    views: [view(58, 12), view(90, 5)],
    start: amend(
      {
        ...LIE_ON_MAT,
        legs: { ankle: [11, ANKLE_ABOVE_HEEL, 52], knee: [0.05, 1, 0] },
        arms: ARM_ON_MAT,
      },
      HIGH_BRIDGE,
    ),
    moves: [
      ...createHeelSteps(52, 69, MID_BRIDGE),
      ...createHeelSteps(69, 86, LOW_BRIDGE),
    ],
    form: { always: { ...NEUTRAL_SPINE, hip: [0, 30] } },
    rests: ["chest", "head"],
  },
  "glute-kickback": {
    rep: "liftFirst",
    side: "L",
    thumbnailMove: 0,
    on: MAT,
    views: [view(62, 22), view(104, 12)],
    start: ALL_FOURS,
    moves: [
      {
        to: { legL: { raise: -8, bend: 90, point: 0 } },
        via: [{ when: 0.25, legL: { point: 44 } }],
        pause: 0.5,
        form: { thighTiltL: [80, 95], kneeL: [85, 95] },
      },
    ],
    form: { always: { spine: [0, 0] } },
    rests: ["handL", "handR", "shinR"],
  },
};

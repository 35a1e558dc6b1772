import { amend, mirrorMove } from "../../motion/poses";
import type { Motions, Move, Ranges } from "../../motion/types";
import type { PoseChange } from "../../rig/pose";
import { GOBLET, HANGING } from "../arms";
import { FEET_UNDER_HIPS } from "../stances";
import { view } from "../views";
import { NEUTRAL_SPINE, createReverseLunge } from "./poses";

const STRIDE = 92;
const LUNGE_FORM: Ranges = { knee: [80, 105], shinTiltL: [0, 20] };

/** The bottom position, with the left foot one `STRIDE` ahead of `rearFootZ`. */
function createLungePose(rearFootZ: number): PoseChange {
  return {
    hips: [0, 53, rearFootZ + 54],
    lean: 6,
    legL: { at: [11, 0, rearFootZ + STRIDE], heel: 0 },
    legR: { heel: 70 },
  };
}

/** From one lunge into the next: the left foot passes the right, which stays at `plantedFootZ`. */
function createWalkingStep(plantedFootZ: number): Move {
  return {
    seconds: 2.7,
    pause: 0.2,
    step: { L: [0.2, 0.8] },
    via: [
      {
        when: 0.2,
        hips: [-2, 72, plantedFootZ - 25],
        lean: 15,
        legL: { heel: 65 },
      },
      {
        when: 0.5,
        hips: [-4, 93, plantedFootZ + 8],
        lean: 4,
        legL: { heel: 25 },
        legR: { heel: 0 },
      },
      {
        when: 0.8,
        hips: [0, 77, plantedFootZ + 49],
        legL: { heel: 0 },
        legR: { heel: 40 },
      },
    ],
    to: createLungePose(plantedFootZ),
    form: LUNGE_FORM,
  };
}

export const LUNGES: Motions = {
  "forward-lunge": {
    rep: "even",
    views: [view(70, 8), view(-42, 8)],
    thumbnailMove: 0,
    start: { ...FEET_UNDER_HIPS, arms: HANGING },
    moves: [
      {
        step: { L: [0, 0.6] },
        via: [
          { when: 0.3, hips: [-2, 91, 22], legR: { heel: 4 } },
          { when: 0.6, hips: [0, 78, 49], legR: { heel: 40 } },
        ],
        to: createLungePose(0),
        form: LUNGE_FORM,
      },
    ],
    form: { always: { trunk: [-3, 12] } },
  },
  "reverse-lunge": {
    figure: "woman",
    rep: "even",
    side: "L",
    views: [view(102, 12), view(52, 8)],
    thumbnailMove: 0,
    start: { ...FEET_UNDER_HIPS, arms: HANGING },
    moves: [createReverseLunge(16)],
    form: { always: { trunk: [-3, 20] } },
  },
  "walking-lunge": {
    figure: "woman",
    rep: "cycle",
    tracking: true,
    views: [view(102, 8), view(52, 8)],
    start: amend({ ...FEET_UNDER_HIPS, arms: HANGING }, createLungePose(0)),
    moves: [
      mirrorMove(createWalkingStep(STRIDE)),
      createWalkingStep(2 * STRIDE),
    ],
    form: { always: { trunk: [0, 18], upperArmTilt: [0, 18] } },
  },
  "lateral-lunge": {
    rep: "even",
    views: [view(12, 8), view(48, 8)],
    thumbnailMove: 0,
    start: {
      ...FEET_UNDER_HIPS,
      ...GOBLET,
      legs: { at: [8, 0, 0], toeOut: 4 },
    },
    moves: [
      {
        step: { L: [0, 0.55] },
        via: [
          { when: 0.25, hips: [10, 93, 0], lean: 5 },
          { when: 0.55, hips: [42, 84, -7], lean: 16, legL: { toeOut: 15 } },
        ],
        to: {
          hips: [62, 63.5, -21],
          lean: 40,
          spine: -4,
          nod: -18,
          legL: { at: [76, 0, 0], toeOut: 15 },
          weight: { pitch: 22 },
        },
        form: { kneeL: [85, 110], shinTiltL: [0, 30] },
      },
    ],
    form: { always: { ...NEUTRAL_SPINE, kneeR: [0, 18] } },
  },
  "curtsy-lunge": {
    figure: "woman",
    rep: "even",
    side: "L",
    views: [view(34, 10), view(100, 12)],
    thumbnailMove: 0,
    start: { ...FEET_UNDER_HIPS, ...GOBLET },
    moves: [
      {
        step: { R: [0, 0.6] },
        via: [
          { when: 0.3, hips: [6, 90, -5], legR: { heel: 25 } },
          { when: 0.6, hips: [9, 79, -20], legR: { heel: 50, toeOut: 20 } },
        ],
        to: {
          hips: [10, 56, -28],
          lean: 14,
          legR: { at: [-32, 0, -76], heel: 68, toeOut: 20 },
          weight: { pitch: 8 },
        },
        form: { kneeL: [85, 110], shinTiltL: [0, 25] },
      },
    ],
    form: { always: { trunk: [-3, 20], twist: [0, 0] } },
  },
};

import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import type { Arm, PoseChange } from "../../rig/pose";
import { HAND_ON_HIP, palmDownAt } from "../arms";
import { getMarchPose, sampleMove } from "../gaits";
import { NEUTRAL_SPINE, SOFT_KNEES } from "../legs/poses";
import { ALL_FOURS } from "../plankPoses";
import { MAT, STAND } from "../stances";
import { closeUp, view } from "../views";

function getMarchWithArmSwing(phase: number): PoseChange {
  const swing = 30 * Math.cos(2 * Math.PI * phase);
  const swingArm = (degrees: number): Arm => ({
    hand: "fist",
    aim: [0.16, -1, degrees / 50],
    elbow: [0.1, -0.2, -1],
    bend: 80 + degrees / 3,
  });
  return {
    ...getMarchPose(phase),
    armL: swingArm(-swing),
    armR: swingArm(swing),
  };
}

function getArmCirclePose(phase: number): PoseChange {
  const angle = 2 * Math.PI * phase;
  return {
    arms: { reach: [1, 0.3 * Math.sin(angle), 0.12 - 0.3 * Math.cos(angle)] },
  };
}

/** The knee and ankle flex in mid-swing, so that the foot clears the floor. */
function getLegSwingPose(phase: number): PoseChange {
  const angle = 2 * Math.PI * phase;
  const clearance = Math.sin(angle) ** 2;
  return {
    lean: 1 - 3 * Math.cos(angle),
    legL: {
      raise: 16 + 40 * Math.cos(angle),
      spread: 3,
      bend: 10 + 18 * clearance,
      point: 5 - 20 * clearance,
    },
  };
}

export const WARM_UPS: Motions = {
  "march-in-place": {
    rep: "steady",
    views: [view(-48, 8), view(80, 6)],
    start: amend({ hips: STAND.hips }, getMarchWithArmSwing(0)),
    moves: [sampleMove(1.75, getMarchWithArmSwing)],
    form: { always: { trunk: [-3, 3] }, start: { thighTiltL: [70, 95] } },
  },
  "arm-circles": {
    figure: "woman",
    rep: "steady",
    views: [closeUp(36, 20), closeUp(68, 10)],
    start: amend(STAND, getArmCirclePose(0), {
      arms: { hand: "flat", bend: 6 },
    }),
    moves: [sampleMove(1.15, getArmCirclePose)],
    form: { always: { elbow: [0, 10], upperArmTilt: [70, 110] } },
  },
  "leg-swings": {
    figure: "woman",
    rep: "steady",
    side: "L",
    on: { kind: "wall", x: -72, z: -8, turn: 90 },
    views: [view(68, 8), view(28, 8)],
    start: amend(
      {
        hips: [-5, 93.7, 1],
        legR: { at: [8, 0, 0], toeOut: 3 },
        armL: HAND_ON_HIP,
        armR: {
          hand: "flat",
          at: [69.7, 138, 10],
          elbow: [0, -1, -0.4],
          fingers: [0.08, 1, 0.1],
          palm: [1, 0, 0],
        },
      },
      getLegSwingPose(0),
    ),
    moves: [sampleMove(1.75, getLegSwingPose)],
    form: { always: { trunk: [-5, 5], kneeR: [0, 15] } },
  },
  "hip-hinge": {
    figure: "woman",
    rep: "lowerFirst",
    thumbnailMove: 0,
    views: [view(96, 8), view(56, 8)],
    start: { ...SOFT_KNEES, arms: HAND_ON_HIP },
    moves: [
      {
        via: [{ hips: [0, 91.6, -10] }],
        to: { hips: [0, 88.5, -18], lean: 70, spine: -4, nod: -6 },
        form: { trunk: [55, 75], shinTilt: [0, 10] },
      },
    ],
    form: { always: { ...NEUTRAL_SPINE, knee: [10, 40] } },
  },
  "cat-cow": {
    rep: "even",
    thumbnailMove: 0,
    on: MAT,
    views: [view(82, 22), view(52, 30)],
    start: {
      hips: ALL_FOURS.hips,
      lean: 96.4,
      spine: -24,
      nod: -28,
      legs: { ankle: [10, 8.5, -60.4], knee: [0, -1, 1], point: 50 },
      arms: { ...palmDownAt(19, 0, 32), protract: -2 },
    },
    moves: [
      {
        seconds: 2.25,
        pause: 0.5,
        via: [{ lean: 73 }],
        to: { lean: 47.4, spine: 46, nod: 34, arms: { protract: 12 } },
        form: { spine: [35, 50] },
      },
    ],
    form: { always: { elbow: [0, 25], thighTilt: [0, 8] } },
    rests: ["handL", "handR", "shinL", "shinR"],
  },
};

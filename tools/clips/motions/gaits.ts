import { clamp } from "../math/scalar";
import { amend, mirror, mirrorMove } from "../motion/poses";
import type { Move } from "../motion/types";
import type { Leg, Pose, PoseChange } from "../rig/pose";

const WAYPOINT_COUNT = 31;
const STEP_LENGTH = 56;

/** A move that follows `getPose` from `phase` 0 to 1. */
export function sampleMove(
  seconds: number,
  getPose: (phase: number) => PoseChange,
): Move {
  return {
    seconds,
    via: Array.from({ length: WAYPOINT_COUNT }, (_, index) =>
      getPose((index + 1) / (WAYPOINT_COUNT + 1)),
    ),
    to: getPose(1),
  };
}

/** The left foot passes the right, which stays at `plantedFootZ`, and lands heel first. */
function createStep(plantedFootZ: number): Move {
  const getHipsZ = (when: number): number =>
    plantedFootZ - 17 + STEP_LENGTH * when;
  return {
    seconds: 0.67,
    step: { L: [0, 0.8] },
    via: [
      { when: 0.15, legL: { heel: 42 } },
      {
        when: 0.4,
        hips: [-2, 93.5, getHipsZ(0.4)],
        legL: { heel: 10 },
        legR: { heel: 0 },
      },
      {
        when: 0.8,
        hips: [-0.6, 90.6, getHipsZ(0.8)],
        legL: { heel: -15 },
        legR: { heel: 12 },
      },
    ],
    to: {
      hips: [0, 91.2, getHipsZ(1)],
      legL: { at: [9, 0, plantedFootZ + STEP_LENGTH], heel: 0 },
      legR: { at: [9, 0, plantedFootZ], heel: 36 },
    },
  };
}

/** Two steps along +Z, for a `steady` rep. */
export const WALK: { start: Pose; moves: Move[] } = {
  start: amend(
    { hips: [0, 0, 0], lean: 2, legs: { toeOut: 4 } },
    mirror(createStep(-STEP_LENGTH).to),
  ),
  moves: [createStep(0), mirrorMove(createStep(STEP_LENGTH))],
};

/** `height` runs from -1 to 1. The foot stays down until the weight has left it. */
function getMarchingLeg(height: number): Leg {
  const lift = clamp((height - 0.2) / 0.8) ** 1.5;
  return { at: [8, 33 * lift, 34 * lift ** 1.3], heel: 18 * lift };
}

/** Two steps on the spot. At `phase` 0 the left knee is at its highest. */
export function getMarchPose(phase: number): Pose {
  const sway = Math.cos(2 * Math.PI * phase);
  return {
    hips: [-5 * Math.tanh(3 * sway), 93.6, 1],
    legL: getMarchingLeg(sway),
    legR: getMarchingLeg(-sway),
  };
}

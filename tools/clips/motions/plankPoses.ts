import { LENGTH } from "../figure/skeleton";
import { RADIANS, mix, type Vec3 } from "../math/scalar";
import type { Move, Range, Ranges } from "../motion/types";
import { solveFooting } from "../rig/leg";
import type { Arm, Pose } from "../rig/pose";
import { palmDownAt } from "./arms";

/** Hip to ankle, with the knee bent about 8°. */
const STRAIGHT_LEG_SPAN = 85.3;
/** The knee joint's height when kneeling. */
export const KNEELING_HEIGHT = 5.3;

export const STRAIGHT_BODY: Ranges = { hip: [0, 8], spine: [-4, 4] };

/** The hips of a straight body that leans about a pivot `span` from them. */
function locateHips(pivot: Vec3, span: number, lean: number): Vec3 {
  return [
    0,
    pivot[1] + span * Math.cos(lean * RADIANS),
    pivot[2] + span * Math.sin(lean * RADIANS),
  ];
}

/** Straight from the ankles to the head. */
export function createPlank(
  lean: number,
  at: Vec3 = [10, 0, -95],
  heel = 75,
): Pose {
  const { ankle } = solveFooting(at, { heel }, 1);
  return {
    hips: locateHips(ankle.toArray(), STRAIGHT_LEG_SPAN, lean),
    lean,
    legs: { at, heel, knee: [0, -1, 0.6] },
  };
}

/** Straight from the knees, at Z = -42, to the head. */
export function createKneelingPlank(lean: number): Pose {
  return {
    hips: locateHips([0, KNEELING_HEIGHT, -42], LENGTH.thigh, lean),
    lean,
    legs: { ankle: [9, 8.5, -84.4], knee: [0, -1, 0], point: 50 },
  };
}

/** Rotates a straight body between two leans. The waypoint keeps the hips on their arc. */
export function createPivotMove(
  createPose: (lean: number) => Pose,
  [from, to]: Range,
): Move {
  return { via: [createPose(mix(from, to, 0.5))], to: createPose(to) };
}

/** A flat hand that pushes, with the fingers turned slightly out to spare the wrist. */
export function createPushingHand(x: number, y: number, z: number): Arm {
  return {
    ...palmDownAt(x, y, z),
    elbow: [0.6, 0.3, -1],
    fingers: [0.25, -0.08, 1],
    protract: 8,
  };
}

/** The limbs are posed by direction, so that any of them can lift off the floor in an arc. */
export const ALL_FOURS: Pose = {
  hips: [0, KNEELING_HEIGHT + LENGTH.thigh, -18],
  lean: 80.7,
  legs: { raise: 80.7, spread: 1, bend: 94.5, point: 50 },
  arms: {
    hand: "flat",
    reach: [0, -1, 0.03],
    bend: 8,
    elbow: [0.5, -0.2, -1],
    fingers: [0.1, -0.06, 1],
    palm: [0, -1, 0],
  },
};

import type { Motion, Ranges } from "../motion/types";
import type { LimbMeasure } from "../rig/measures";
import type { Arm, PoseChange } from "../rig/pose";
import { HAND_ON_HIP } from "./arms";

const ARM_MEASURES: string[] = [
  "shoulder",
  "elbow",
  "turn",
  "wrist",
  "upperArmTilt",
  "forearmTilt",
] satisfies LimbMeasure[];

function restrictPose<Change extends PoseChange>(pose: Change): Change {
  return { ...pose, arms: undefined, armL: pose.arms };
}

function restrictRanges(ranges: Ranges = {}): Ranges {
  return Object.fromEntries(
    Object.entries(ranges).map(([name, range]) => [
      ARM_MEASURES.includes(name) ? `${name}L` : name,
      range,
    ]),
  );
}

/** The left-arm version of a motion that is posed with `arms`. The right arm stays at `freeArm`. */
export function restrictToOneArm(
  motion: Motion,
  freeArm: Arm = HAND_ON_HIP,
): Motion {
  return {
    ...motion,
    side: "L",
    start: { ...restrictPose(motion.start), armR: freeArm },
    moves: motion.moves.map((move) => ({
      ...move,
      via: move.via?.map(restrictPose),
      to: restrictPose(move.to),
      form: restrictRanges(move.form),
    })),
    form: {
      always: restrictRanges(motion.form?.always),
      start: restrictRanges(motion.form?.start),
    },
  };
}

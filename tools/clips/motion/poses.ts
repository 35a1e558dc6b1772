import type { Vec3 } from "../math/scalar";
import { getArm, getLeg, type Pose, type PoseChange } from "../rig/pose";
import type { Move } from "./types";

const HANDED_FIELDS = [
  "tilt",
  "facing",
  "roll",
  "twist",
  "sideBend",
  "look",
  "yaw",
];

/** Writes `arms` and `legs` out for each side. */
export function bySide<Change extends PoseChange>(pose: Change): Change {
  return {
    ...pose,
    arms: undefined,
    legs: undefined,
    armL: getArm(pose, "L"),
    armR: getArm(pose, "R"),
    legL: getLeg(pose, "L"),
    legR: getLeg(pose, "R"),
  };
}

/** Applies changes field by field, where a spread would replace a whole limb. */
export function amend(base: Pose, ...changes: PoseChange[]): Pose {
  return changes.map(bySide).reduce<Pose>(
    (pose, change) => ({
      ...pose,
      ...change,
      armL: { ...pose.armL, ...change.armL },
      armR: { ...pose.armR, ...change.armR },
      legL: { ...pose.legL, ...change.legL },
      legR: { ...pose.legR, ...change.legR },
      weight: (pose.weight ?? change.weight) && {
        ...pose.weight,
        ...change.weight,
      },
    }),
    bySide(base),
  );
}

function flipX([x, y, z]: Vec3): Vec3 {
  return [-x, y, z];
}

function flipAngles<Fields extends object>(fields: Fields): Fields {
  const flipped = Object.entries(fields)
    .filter(([name]) => HANDED_FIELDS.includes(name))
    .map(([name, angle]) => [name, -Number(angle)] as const);
  return { ...fields, ...Object.fromEntries(flipped) };
}

/** The same pose, or change of pose, done with the other side. */
export function mirror<Change extends PoseChange>(pose: Change): Change {
  const { hips, weight } = pose;
  return {
    ...flipAngles(pose),
    ...(hips && { hips: flipX(hips) }),
    armL: pose.armR,
    armR: pose.armL,
    legL: pose.legR,
    legR: pose.legL,
    weight: weight && {
      ...flipAngles(weight),
      ...(weight.at && { at: flipX(weight.at) }),
    },
  };
}

/** The original's `form` already vouches for its mirror image. */
export function mirrorMove({ via, to, step, seconds, pause }: Move): Move {
  return {
    via: via?.map(mirror),
    to: mirror(to),
    step: step && { L: step.R, R: step.L },
    seconds,
    pause,
  };
}

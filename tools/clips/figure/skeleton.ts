import { Quaternion } from "three";
import { along, euler, pointIn, vector, type Frame } from "../math/frames";
import type { Vec3 } from "../math/scalar";

export const SIDES = ["L", "R"] as const;
export type Side = (typeof SIDES)[number];
export const SIGN = { L: 1, R: -1 } as const;

/** Joints of the standing figure: 180 cm tall, facing +Z, with +X to its left. */
export const JOINT = {
  pelvis: [0, 94, 0],
  lumbar: [0, 105, -2],
  chest: [0, 121, -2],
  neck: [0, 151, -3],
  head: [0, 163, -1],
  clavicle: [3, 144, -1],
  shoulder: [18.8, 144, -1.5],
  hip: [9, 94, 0],
} as const;
export const LENGTH = { upperArm: 30, forearm: 26, thigh: 43, shin: 42.5 };
export const ANKLE_HEIGHT = 8.5;
export const ANKLE_TO_BALL: Vec3 = [0, -6.5, 12.5];
export const WRIST_TO_HANDLE: Vec3 = [-2.7, -8.2, 0];
/** Degrees that the limbs are spread when meshed, which keeps armpits and groin clean. */
export const BIND_SPREAD = { arm: 42, leg: 8 };

export type TrunkBone = "pelvis" | "lumbar" | "chest" | "neck" | "head";
/** `armRoot`, `forearmMid` and `forearmEnd` spread a twist along the skin. */
export type ArmBone =
  | "clavicle"
  | "armRoot"
  | "upperArm"
  | "forearm"
  | "forearmMid"
  | "forearmEnd"
  | "hand";
export type LegBone = "thigh" | "shin" | "foot" | "toes";
export type Bone = TrunkBone | `${ArmBone | LegBone}${Side}`;
export type Skeleton = Record<Bone, Frame>;

export function perSide<Value>(
  make: (side: Side) => Value,
): Record<Side, Value> {
  return { L: make("L"), R: make("R") };
}

/** Joins both sides' values into one record, with L or R after each name. */
export function sided<Name extends string, Value>(
  make: (side: Side) => Record<Name, Value>,
): Record<`${Name}${Side}`, Value> {
  const entries = SIDES.flatMap((side) =>
    Object.entries(make(side)).map(([name, value]) => [name + side, value]),
  );
  return Object.fromEntries(entries) as Record<`${Name}${Side}`, Value>;
}

function upright(joint: Vec3, sign = 1): Frame {
  return { position: vector(joint, sign), rotation: new Quaternion() };
}

function next(bone: Frame, distance: number): Frame {
  return { position: along(bone, distance), rotation: bone.rotation };
}

function boundLimbs(side: Side): Record<ArmBone | LegBone, Frame> {
  const sign = SIGN[side];
  const upperArm = {
    position: vector(JOINT.shoulder, sign),
    rotation: euler(0, 0, BIND_SPREAD.arm * sign),
  };
  const thigh = {
    position: vector(JOINT.hip, sign),
    rotation: euler(0, 0, BIND_SPREAD.leg * sign),
  };
  const forearm = next(upperArm, LENGTH.upperArm);
  const shin = next(thigh, LENGTH.thigh);
  const foot = next(shin, LENGTH.shin);
  return {
    clavicle: upright(JOINT.clavicle, sign),
    armRoot: upperArm,
    upperArm,
    forearm,
    forearmMid: forearm,
    forearmEnd: forearm,
    hand: next(forearm, LENGTH.forearm),
    thigh,
    shin,
    foot,
    toes: { position: pointIn(foot, ANKLE_TO_BALL), rotation: foot.rotation },
  };
}

/** The skeleton as the skin was meshed. */
export const BIND: Skeleton = {
  pelvis: upright(JOINT.pelvis),
  lumbar: upright(JOINT.lumbar),
  chest: upright(JOINT.chest),
  neck: upright(JOINT.neck),
  head: upright(JOINT.head),
  ...sided(boundLimbs),
};
export const BONES = Object.keys(BIND) as Bone[];

/** The frame of `bone`, carried by its posed parent and turned relative to it. */
export function attach(
  parent: Frame,
  parentBone: Bone,
  bone: Bone,
  turn = new Quaternion(),
): Frame {
  const offset = BIND[bone].position.clone().sub(BIND[parentBone].position);
  return {
    position: pointIn(parent, offset.toArray()),
    rotation: parent.rotation.clone().multiply(turn),
  };
}

import { RADIANS, mix, ramp, type Vec3 } from "../math/scalar";
import {
  FAR,
  ellipsoid,
  rod,
  smoothMax,
  smoothMin,
  union,
} from "../shapes/sdf";
import { ANKLE_HEIGHT, BIND_SPREAD, JOINT, LENGTH } from "./skeleton";
import type { Physique } from "./types";

export const LEG_LENGTH = LENGTH.thigh + LENGTH.shin;

const SHORTS_LEG_LENGTH = 20;
const ARMHOLE_CLEARANCE = 1.5;
const CLOTH_THICKNESS = 0.22;

const shoeUpper = union(
  3,
  ellipsoid([0, -4.6, -1.6], [3.7, 5.6, 4.9]),
  rod([0, -2.4, 2], [0, -6.2, 13], 3.1, 2.6),
  ellipsoid([0, -6.6, 11.5], [4.7, 2.9, 9]),
  ellipsoid([0, -7.6, 0], [3.7, 2, 6.4]),
);

/** A point on the figure's left half, and its distance to each part. */
export interface BodyPoint {
  at: Vec3;
  inArm: Vec3;
  inLeg: Vec3;
  torso: number;
  upperBody: number;
  arm: number;
  leg: number;
  shoe: number;
}

function shoe([x, legY, z]: Vec3): number {
  const y = legY + LEG_LENGTH;
  return smoothMax(
    smoothMax(shoeUpper(x, y, z), -ANKLE_HEIGHT - y, 0.6),
    y - 1,
    0.6,
  );
}

function inLimb(joint: Vec3, spread: number, point: Vec3): Vec3 {
  const cos = Math.cos(spread * RADIANS);
  const sin = Math.sin(spread * RADIANS);
  const x = point[0] - joint[0];
  const y = point[1] - joint[1];
  return [x * cos + y * sin, y * cos - x * sin, point[2] - joint[2]];
}

function withHead(
  { collarbone, neck, head }: Physique,
  torso: number,
  x: number,
  y: number,
  z: number,
): number {
  const shoulders = smoothMin(torso, collarbone(x, y, z), 1.4);
  return smoothMin(smoothMin(shoulders, neck(x, y, z), 1.6), head(x, y, z), 1);
}

export function getBodyPoint(
  physique: Physique,
  signedX: number,
  y: number,
  z: number,
): BodyPoint {
  const { lofts } = physique;
  const x = Math.abs(signedX);
  const at: Vec3 = [x, y, z];
  const inArm = inLimb(JOINT.shoulder, BIND_SPREAD.arm, at);
  const inLeg = inLimb(JOINT.hip, BIND_SPREAD.leg, at);
  const torso = y > 70 ? lofts.torso.sdf(x, y, z) : FAR;
  return {
    at,
    inArm,
    inLeg,
    torso,
    upperBody: y > 138 && x < 26 ? withHead(physique, torso, x, y, z) : torso,
    arm: y > 88 ? lofts.arm.sdf(...inArm) : FAR,
    leg: y < 112 ? lofts.leg.sdf(...inLeg) : FAR,
    shoe: y < 20 ? shoe(inLeg) : FAR,
  };
}

export function isOnArm({ arm, upperBody, leg }: BodyPoint): boolean {
  return arm < upperBody && arm < leg;
}

/** Distance to the nearest hem, positive on the cloth. */
export function getClothDepth(physique: Physique, point: BodyPoint): number {
  return Math.min(
    physique.getClothDepth(point.at),
    point.inLeg[1] + SHORTS_LEG_LENGTH,
    point.arm - Math.min(point.upperBody, point.leg) - ARMHOLE_CLEARANCE,
  );
}

export function getBodyDistance(
  physique: Physique,
  x: number,
  y: number,
  z: number,
): number {
  const point = getBodyPoint(physique, x, y, z);
  const withArms = smoothMin(
    point.upperBody,
    point.arm,
    mix(1.8, 3, ramp(140, 147, y)),
  );
  const bare = smoothMin(smoothMin(withArms, point.leg, 2.2), point.shoe, 0.3);
  return (
    bare - CLOTH_THICKNESS * ramp(-0.2, 0.2, getClothDepth(physique, point))
  );
}

import { RADIANS, mix, ramp, type Vec3 } from "../math/scalar";
import { loft } from "../shapes/loft";
import {
  FAR,
  ellipsoid,
  rod,
  smoothMax,
  smoothMin,
  union,
} from "../shapes/sdf";
import { head } from "./head";
import armTable from "./lofts/arm.json";
import legTable from "./lofts/leg.json";
import torsoTable from "./lofts/torso.json";
import { ANKLE_HEIGHT, BIND_SPREAD, JOINT, LENGTH } from "./skeleton";

export const LOFTS = {
  torso: loft(torsoTable),
  arm: loft(armTable),
  leg: loft(legTable),
};
export const LEG_LENGTH = LENGTH.thigh + LENGTH.shin;

const neck = union(
  1.2,
  rod([0, 148, -3], [0, 164, -0.8], 6.2, 5.3),
  rod([1.6, 147.5, 3.6], [4, 162, -1.2], 0.9, 1.3),
);
const collarbone = rod([2.4, 146.6, 4.9], [15, 147.4, 0.2], 0.8);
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

function withHead(torso: number, x: number, y: number, z: number): number {
  const shoulders = smoothMin(torso, collarbone(x, y, z), 1.4);
  return smoothMin(smoothMin(shoulders, neck(x, y, z), 1.6), head(x, y, z), 1);
}

export function bodyPoint(signedX: number, y: number, z: number): BodyPoint {
  const x = Math.abs(signedX);
  const at: Vec3 = [x, y, z];
  const inArm = inLimb(JOINT.shoulder, BIND_SPREAD.arm, at);
  const inLeg = inLimb(JOINT.hip, BIND_SPREAD.leg, at);
  const torso = y > 70 ? LOFTS.torso.sdf(x, y, z) : FAR;
  return {
    at,
    inArm,
    inLeg,
    torso,
    upperBody: y > 138 && x < 26 ? withHead(torso, x, y, z) : torso,
    arm: y > 88 ? LOFTS.arm.sdf(...inArm) : FAR,
    leg: y < 112 ? LOFTS.leg.sdf(...inLeg) : FAR,
    shoe: y < 20 ? shoe(inLeg) : FAR,
  };
}

export function isOnArm({ arm, upperBody, leg }: BodyPoint): boolean {
  return arm < upperBody && arm < leg;
}

/** Distance from the waistband or the hem, positive on the cloth. */
export function insideShorts({ at: [x, y, z], inLeg }: BodyPoint): number {
  return x < 26 ? Math.min(100.5 - z * 0.12 - y, inLeg[1] + 20) : -FAR;
}

export function body(x: number, y: number, z: number): number {
  const point = bodyPoint(x, y, z);
  const withArms = smoothMin(
    point.upperBody,
    point.arm,
    mix(1.8, 3, ramp(140, 147, y)),
  );
  const bare = smoothMin(smoothMin(withArms, point.leg, 2.2), point.shoe, 0.3);
  return bare - 0.22 * ramp(-0.2, 0.2, insideShorts(point));
}

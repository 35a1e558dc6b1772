import type { Quaternion, Vector3 } from "three";
import { aimBone } from "../math/frames";
import { RADIANS, clamp } from "../math/scalar";

export interface Limb {
  upper: number;
  lower: number;
  /** 1 where the middle joint points forwards (knee), -1 where backwards (elbow). */
  jointFaces: 1 | -1;
}

export interface LimbAim {
  /** Of the upper bone. */
  rotation: Quaternion;
  bend: number;
  /** Centimetres by which the target is out of reach. */
  miss: number;
}

export function limbSpan({ upper, lower }: Limb, bend: number): number {
  return Math.sqrt(
    upper ** 2 + lower ** 2 + 2 * upper * lower * Math.cos(bend * RADIANS),
  );
}

/** Inverse kinematics: puts the limb's end at `offset` from its root, with the joint towards `pole`. */
export function reachFor(
  { upper, lower, jointFaces }: Limb,
  offset: Vector3,
  pole: Vector3,
): LimbAim {
  const span = clamp(
    offset.length(),
    Math.abs(upper - lower) + 1,
    upper + lower - 0.01,
  );
  const ahead = offset.clone().normalize();
  const aside = pole.clone().projectOnPlane(ahead).normalize();
  const opening = Math.acos(
    (upper ** 2 + span ** 2 - lower ** 2) / (2 * upper * span),
  );
  const swung = (angle: number): Vector3 =>
    ahead
      .clone()
      .multiplyScalar(Math.cos(angle))
      .addScaledVector(aside, Math.sin(angle));
  return {
    rotation: aimBone(
      swung(opening),
      swung(opening + (jointFaces * Math.PI) / 2),
    ),
    bend:
      180 -
      Math.acos((upper ** 2 + lower ** 2 - span ** 2) / (2 * upper * lower)) /
        RADIANS,
    miss: Math.abs(offset.length() - span),
  };
}

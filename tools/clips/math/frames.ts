import { Euler, Matrix4, Quaternion, Vector3 } from "three";
import { RADIANS, type Vec3 } from "./scalar";

export interface Frame {
  position: Vector3;
  rotation: Quaternion;
}

export const LEFT: Vec3 = [1, 0, 0];
export const DOWN: Vec3 = [0, -1, 0];
export const FORWARD: Vec3 = [0, 0, 1];
export const BACKWARD: Vec3 = [0, 0, -1];
export const WORLD: Frame = {
  position: new Vector3(),
  rotation: new Quaternion(),
};

/** `sign` is -1 to mirror a vector written for the left side. */
export function vector([x, y, z]: Vec3, sign = 1): Vector3 {
  return new Vector3(x * sign, y, z);
}

/** Degrees about X, Y and Z; roll applies first and yaw last. */
export function euler(pitch: number, yaw = 0, roll = 0): Quaternion {
  return new Quaternion().setFromEuler(
    new Euler(pitch * RADIANS, yaw * RADIANS, roll * RADIANS, "YXZ"),
  );
}

export function chain(...rotations: Quaternion[]): Quaternion {
  return rotations.reduce((all, next) => all.multiply(next), new Quaternion());
}

export function axis(rotation: Quaternion, local: Vec3, sign = 1): Vector3 {
  return vector(local, sign).applyQuaternion(rotation);
}

export function pointIn(frame: Frame, local: Vec3, sign = 1): Vector3 {
  return axis(frame.rotation, local, sign).add(frame.position);
}

/** Limbs run down their own -Y. */
export function along(bone: Frame, distance: number): Vector3 {
  return pointIn(bone, [0, -distance, 0]);
}

/** The rotation of a bone that runs along `direction` with its front towards `front`. */
export function aimBone(direction: Vector3, front: Vector3): Quaternion {
  const y = direction.clone().normalize().negate();
  const x = y.clone().cross(front).normalize();
  return new Quaternion().setFromRotationMatrix(
    new Matrix4().makeBasis(x, y, x.clone().cross(y)),
  );
}

/** Degrees between the first bone's length and an axis of the second. */
export function angleBetween(
  bone: Quaternion,
  other: Quaternion,
  otherAxis = DOWN,
): number {
  return axis(bone, DOWN).angleTo(axis(other, otherAxis)) / RADIANS;
}

export function midpoint(a: Vector3, b: Vector3): Vector3 {
  return a.clone().lerp(b, 0.5);
}

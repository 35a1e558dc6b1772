import { Vector3 } from "three";
import type { Frame } from "../math/frames";
import type { Motion } from "../motion/types";
import { FURNITURE } from "../props/furniture";
import { furnitureFrame } from "../scene/scene";
import { FAR, type Sdf } from "../shapes/sdf";

export type Distance = (point: Vector3) => number;

export function distanceTo(
  shape: Sdf,
  { position, rotation }: Frame,
): Distance {
  const inverse = rotation.clone().invert();
  const local = new Vector3();
  return (point) => {
    local.subVectors(point, position).applyQuaternion(inverse);
    return shape(local.x, local.y, local.z);
  };
}

export function distanceToFurniture({ on }: Motion): Distance {
  return on
    ? distanceTo(FURNITURE[on.kind].sdf, furnitureFrame(on))
    : () => FAR;
}

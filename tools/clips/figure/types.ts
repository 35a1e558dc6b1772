import type { Vec3 } from "../math/scalar";
import type { Loft } from "../shapes/loft";
import type { Sdf } from "../shapes/sdf";

export type FigureName = "man" | "woman";

/** What differs between the figures. They share one skeleton, so any pose fits both. */
export interface Physique {
  lofts: Record<"torso" | "arm" | "leg", Loft>;
  neck: Sdf;
  collarbone: Sdf;
  head: Sdf;
  /** Adds hair, brows and eyes to `skinGrey`. */
  paintHead: (skinGrey: number, x: number, y: number, z: number) => number;
  /** Distance to the nearest hem of the garments on the trunk, positive on the cloth. */
  getClothDepth: (point: Vec3) => number;
  /** Darkness of the lines between muscles, from 0 to 1. */
  definition: number;
}

import { mix, ramp, type Vec3 } from "../math/scalar";
import type { Paint } from "../mesh/types";
import type { MusclePoint } from "../shapes/loft";
import { FAR, roundedBox, smoothMin } from "../shapes/sdf";
import {
  LEG_LENGTH,
  getBodyPoint,
  getClothDepth,
  isOnArm,
  type BodyPoint,
} from "./body";
import { boneWeights } from "./boneWeights";
import { muscleId } from "./muscleIds";
import type { Physique } from "./types";

export const SKIN_GREY = 0.53;
const CLOTH_GREY = 0.085;
const HEM_GREY = 0.05;
const SHOE_GREY = 0.09;
const SOLE_GREY = 0.8;
/** Cloth above this height is a top, and below it shorts. */
const WAIST_HEIGHT = 112;

/** The shorts hide other muscles, and show the glutes as one panel that wraps both hips. */
const seatPanel = roundedBox([0, 89.5, -13], [40, 9, 16], 8);

function getSeatPanelDepth([x, y, z]: Vec3): number {
  // Between the legs the panel ends farther back, so that it is hidden from the front.
  const frontEdge = mix(-6.5, 6, ramp(3, 19, x));
  return smoothMin(-seatPanel(x, y, z), frontEdge - z, 1);
}

function getMusclePoint({ lofts }: Physique, point: BodyPoint): MusclePoint {
  if (isOnArm(point)) return lofts.arm.muscleAt(...point.inArm);
  if (point.leg < point.upperBody) return lofts.leg.muscleAt(...point.inLeg);
  return lofts.torso.muscleAt(...point.at);
}

/** A muscle also ends where its body part merges into the next. */
function distanceToSeam(point: BodyPoint): number {
  const y = point.at[1];
  const shoulder = y < 120 ? FAR : Math.abs(point.arm - point.upperBody) * 0.9;
  if (isOnArm(point)) return shoulder;
  const hip = Math.abs(point.leg - point.upperBody);
  return Math.min(shoulder, hip, y > 148 ? (0.5 - point.torso) * 2 : FAR);
}

function paintShoe(legGrey: number, point: BodyPoint): number {
  const shoeGrey = mix(
    SOLE_GREY,
    SHOE_GREY,
    ramp(-6.5, -6.2, point.inLeg[1] + LEG_LENGTH),
  );
  return mix(legGrey, shoeGrey, ramp(0.12, -0.12, point.shoe - point.leg));
}

export function paintBody(
  physique: Physique,
  x: number,
  y: number,
  z: number,
): Paint {
  const side = x < 0 ? "R" : "L";
  const point = getBodyPoint(physique, x, y, z);
  const {
    muscle,
    belly,
    fibre,
    depth: outlineDepth,
  } = getMusclePoint(physique, point);
  const depth = Math.min(outlineDepth, distanceToSeam(point));
  const ink = muscle === "other" ? 0 : ramp(0.42, 0.05, Math.abs(depth + 0.1));
  const clothDepth = getClothDepth(physique, point);
  const cloth = ramp(-0.15, 0.15, clothDepth);
  const shorts = y < WAIST_HEIGHT ? cloth : 0;
  // The waistband and the top's band are wider than the other hems.
  const hemWidth = y > 90 && y < 126 ? 3 : 0.9;
  const hem = cloth * ramp(hemWidth + 0.2, hemWidth - 0.2, clothDepth);

  const skinGrey = SKIN_GREY * (1 - physique.definition * ink);
  let grey = mix(mix(skinGrey, CLOTH_GREY, cloth), HEM_GREY, hem);
  if (y > 160) grey = physique.paintHead(grey, ...point.at);
  if (y < 20) grey = paintShoe(grey, point);
  const panelDepth = getSeatPanelDepth(point.at);
  const shown = shorts > 0 && panelDepth > -1.5 ? "glutes" : muscle;
  return {
    grey,
    cloth,
    fibre: fibre * (1 - cloth),
    muscle: muscleId(shown, side),
    belly: shown === muscle ? belly * ramp(0, 2.5, depth) : 0,
    tintable:
      mix(ramp(-0.15, 0.35, depth), ramp(-0.2, 0.3, panelDepth), shorts) *
      (1 - hem),
    bones: boneWeights(point, side),
  };
}

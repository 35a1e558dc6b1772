import { mix, ramp } from "../math/scalar";
import type { Paint } from "../mesh/types";
import type { MusclePoint } from "../shapes/loft";
import { FAR, ellipsoid } from "../shapes/sdf";
import {
  LEG_LENGTH,
  LOFTS,
  bodyPoint,
  insideShorts,
  isOnArm,
  type BodyPoint,
} from "./body";
import { boneWeights } from "./boneWeights";
import { headGrey } from "./head";
import { muscleId } from "./muscleIds";

export const SKIN_GREY = 0.53;
const SHORTS_GREY = 0.085;
const HEM_GREY = 0.05;
const SHOE_GREY = 0.09;
const SOLE_GREY = 0.8;

/** The shorts hide other muscles, and show the glutes as a sewn-in panel. */
const seatPanel = ellipsoid([10, 88.5, -9], [11.5, 9, 11]);

function muscleAt(point: BodyPoint): MusclePoint {
  if (isOnArm(point)) return LOFTS.arm.muscleAt(...point.inArm);
  if (point.leg < point.upperBody) return LOFTS.leg.muscleAt(...point.inLeg);
  return LOFTS.torso.muscleAt(...point.at);
}

/** A muscle also ends where its body part merges into the next. */
function distanceToSeam(point: BodyPoint): number {
  const y = point.at[1];
  const shoulder = y < 120 ? FAR : Math.abs(point.arm - point.upperBody) * 0.9;
  if (isOnArm(point)) return shoulder;
  const hip = Math.abs(point.leg - point.upperBody);
  return Math.min(shoulder, hip, y > 148 ? (0.5 - point.torso) * 2 : FAR);
}

export function paintBody(x: number, y: number, z: number): Paint {
  const side = x < 0 ? "R" : "L";
  const point = bodyPoint(x, y, z);
  const { muscle, belly, fibre, depth: outlineDepth } = muscleAt(point);
  const depth = Math.min(outlineDepth, distanceToSeam(point));
  const ink = muscle === "other" ? 0 : ramp(0.42, 0.05, Math.abs(depth + 0.1));
  const cloth = ramp(-0.15, 0.15, insideShorts(point));
  const hemWidth = y > 90 ? 3 : 1.1;
  const hem = cloth * ramp(hemWidth + 0.2, hemWidth - 0.2, insideShorts(point));

  let grey = mix(
    mix(SKIN_GREY * (1 - 0.36 * ink), SHORTS_GREY, cloth),
    HEM_GREY,
    hem,
  );
  if (y > 160) grey = headGrey(grey, ...point.at);
  if (y < 20) {
    const shoe = mix(
      SOLE_GREY,
      SHOE_GREY,
      ramp(-6.5, -6.2, point.inLeg[1] + LEG_LENGTH),
    );
    grey = mix(grey, shoe, ramp(0.12, -0.12, point.shoe - point.leg));
  }
  const inPanel = Math.min(-seatPanel(...point.at), point.at[0] - 0.5);
  const shown = inPanel > -1.5 ? "glutes" : muscle;
  return {
    grey,
    cloth,
    fibre: fibre * (1 - cloth),
    muscle: muscleId(shown, side),
    belly: shown === muscle ? belly * ramp(0, 2.5, depth) : 0,
    tintable: mix(
      ramp(-0.15, 0.35, depth),
      ramp(-0.2, 0.3, inPanel) * (1 - hem),
      cloth,
    ),
    bones: boneWeights(point, side),
  };
}

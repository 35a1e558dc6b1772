import { attach, type TrunkBone } from "../figure/skeleton";
import { chain, euler, vector, type Frame } from "../math/frames";
import type { Trunk } from "./pose";

export function placePelvis({
  hips,
  facing = 0,
  tilt = 0,
  lean = 0,
  roll = 0,
}: Trunk): Frame {
  return {
    position: vector(hips),
    rotation: chain(euler(0, facing, -tilt), euler(lean), euler(0, roll)),
  };
}

export function solveTrunk(
  pelvis: Frame,
  { spine = 0, twist = 0, sideBend = 0, nod = 0, look = 0 }: Trunk,
): Record<TrunkBone, Frame> {
  const halfOfSpine = euler(spine / 2, twist / 2, -sideBend / 2);
  const halfOfNeck = euler(nod / 2, look / 2);
  const lumbar = attach(pelvis, "pelvis", "lumbar", halfOfSpine);
  const chest = attach(lumbar, "lumbar", "chest", halfOfSpine);
  const neck = attach(chest, "chest", "neck", halfOfNeck);
  return {
    pelvis,
    lumbar,
    chest,
    neck,
    head: attach(neck, "neck", "head", halfOfNeck),
  };
}

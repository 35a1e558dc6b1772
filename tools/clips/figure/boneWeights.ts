import { mix, ramp } from "../math/scalar";
import type { BoneWeight } from "../mesh/types";
import { isOnArm, type BodyPoint } from "./body";
import { LENGTH, type Bone, type Side } from "./skeleton";

/** Passes a weight down a chain: each bone hands the given share on to the next. */
function handDown(
  total: number,
  links: [bone: Bone, passedOn: number][],
): BoneWeight[] {
  let remaining = total;
  return links.map(([bone, passedOn]) => {
    const weight = remaining * (1 - passedOn);
    remaining -= weight;
    return { bone, weight };
  });
}

function armWeights(
  { inArm }: BodyPoint,
  side: Side,
  share: number,
): BoneWeight[] {
  const down = -inArm[1];
  const elbowBand = mix(4.5, 2.6, ramp(-2, 2, inArm[2]));
  return handDown(share, [
    [`armRoot${side}`, ramp(0, 18, down)],
    [`upperArm${side}`, ramp(-elbowBand, elbowBand, down - LENGTH.upperArm)],
    [`forearm${side}`, ramp(31, 44, down)],
    [`forearmMid${side}`, ramp(42, 54, down)],
    [`forearmEnd${side}`, ramp(53.5, 57.5, down)],
    [`hand${side}`, 0],
  ]);
}

function legWeights(
  { at: [x, y, z], inLeg }: BodyPoint,
  side: Side,
  share: number,
): BoneWeight[] {
  const down = -inLeg[1];
  const kneeBand = mix(3.5, 6, ramp(-3, 3, z));
  const crotch = ramp(3, -3, x) * ramp(80, 84, y);
  return handDown(share, [
    [side === "L" ? "thighR" : "thighL", 1 - crotch],
    [`thigh${side}`, ramp(-kneeBand, kneeBand, down - LENGTH.thigh)],
    [`shin${side}`, ramp(81, 87, down)],
    [`foot${side}`, ramp(10, 15, z)],
    [`toes${side}`, 0],
  ]);
}

function trunkWeights(
  { at: [x, y, z] }: BodyPoint,
  side: Side,
  share: number,
): BoneWeight[] {
  const girdle = ramp(3, 17, x) * ramp(120, 143, y) * ramp(159, 154, y);
  return handDown(share, [
    [`clavicle${side}`, 1 - girdle],
    ["pelvis", ramp(97, 112, y)],
    ["lumbar", ramp(112, 129, y)],
    ["chest", ramp(148, 156, y + z * 0.3)],
    ["neck", ramp(157, 163, y + z * 0.6)],
    ["head", 0],
  ]);
}

export function boneWeights(point: BodyPoint, side: Side): BoneWeight[] {
  const [x, y, z] = point.at;
  const onArm = isOnArm(point);
  const arm =
    y > 118
      ? ramp(-6.5, 5.5, point.upperBody - point.arm) *
        ramp(-9, 1, -point.inArm[1])
      : Number(onArm);
  const hipBand = mix(12, 7, ramp(-6, 5, z));
  const belowHip = 92 - y + 0.6 * (Math.min(x, 14) - 9);
  const leg = onArm ? 0 : ramp(-hipBand, hipBand, belowHip) * ramp(102, 93, y);
  return [
    ...armWeights(point, side, arm),
    ...legWeights(point, side, leg),
    ...trunkWeights(point, side, Math.max(0, 1 - arm - leg)),
  ];
}

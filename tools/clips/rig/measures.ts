import { sided, type Side, type TrunkBone } from "../figure/skeleton";
import { FORWARD, WORLD, angleBetween, type Frame } from "../math/frames";
import type { SolvedArm } from "./arm";
import type { SolvedLeg } from "./leg";
import type { Trunk } from "./pose";

type TrunkMeasure = "trunk" | "spine" | "twist" | "sideBend" | "nod";
export type LimbMeasure =
  | "shoulder"
  | "elbow"
  | "turn"
  | "wrist"
  | "upperArmTilt"
  | "forearmTilt"
  | "handMiss"
  | "hip"
  | "knee"
  | "ankle"
  | "thighTilt"
  | "shinTilt"
  | "footMiss";
export type Measure = TrunkMeasure | `${LimbMeasure}${Side}`;
export type Measures = Record<Measure, number>;

/** 0 for a bone that hangs straight down, 180 for one that points up. */
function tilt({ rotation }: Frame): number {
  return angleBetween(rotation, WORLD.rotation);
}

export function measure(
  { lean = 0, spine = 0, twist = 0, sideBend = 0, nod = 0 }: Trunk,
  { chest, pelvis }: Record<TrunkBone, Frame>,
  arms: Record<Side, SolvedArm>,
  legs: Record<Side, SolvedLeg>,
): Measures {
  const limbs = sided<LimbMeasure, number>((side) => {
    const [arm, leg] = [arms[side], legs[side]];
    const { upperArm, forearm, hand } = arm.bones;
    const { thigh, shin, foot } = leg.bones;
    return {
      shoulder: angleBetween(chest.rotation, upperArm.rotation),
      elbow: arm.bend,
      turn: arm.turn,
      wrist: angleBetween(forearm.rotation, hand.rotation),
      upperArmTilt: tilt(upperArm),
      forearmTilt: 90 - Math.abs(90 - tilt(forearm)),
      handMiss: arm.miss,
      hip: angleBetween(pelvis.rotation, thigh.rotation),
      knee: leg.bend,
      ankle: angleBetween(shin.rotation, foot.rotation, FORWARD) - 90,
      thighTilt: tilt(thigh),
      shinTilt: tilt(shin),
      footMiss: leg.miss,
    };
  });
  return { trunk: lean + spine, spine, twist, sideBend, nod, ...limbs };
}

import type { HandShape } from "../figure/hands";
import {
  SIDES,
  SIGN,
  WRIST_TO_HANDLE,
  perSide,
  sided,
  type Side,
  type Skeleton,
  type TrunkBone,
} from "../figure/skeleton";
import {
  WORLD,
  chain,
  euler,
  midpoint,
  pointIn,
  type Frame,
} from "../math/frames";
import { MAX_PLATE_COUNT } from "../props/dumbbell";
import { solveArm } from "./arm";
import { HOLDS, getHold } from "./holds";
import { excessHeight, solveLeg, type SolvedLeg } from "./leg";
import { measure, type Measures } from "./measures";
import { getArm, getLeg, type Pose, type Weight } from "./pose";
import { placePelvis, solveTrunk } from "./trunk";
import { holdInBothHands, type Arms } from "./twoHanded";

export interface Figure {
  bones: Skeleton;
  measures: Measures;
  hands: Record<Side, HandShape>;
  dumbbells: Frame[];
}

function getAnchor(
  { on = "chest" }: Weight,
  trunk: Record<TrunkBone, Frame>,
  { L, R }: Record<Side, SolvedLeg>,
): Frame {
  if (on === "room") return WORLD;
  if (on !== "feet") return trunk[on];
  return {
    position: midpoint(L.bones.foot.position, R.bones.foot.position),
    rotation: L.bones.shin.rotation.clone().slerp(R.bones.shin.rotation, 0.5),
  };
}

function carry(
  weight: Weight,
  anchor: Frame,
  pose: Pose,
  chest: Frame,
  arms: Arms,
  plateCount: number,
): { arms: Arms; dumbbell: Frame } {
  const centre = weight.at && pointIn(anchor, weight.at);
  const tip = euler(weight.pitch ?? 0, weight.yaw, weight.roll);
  if (weight.hold)
    return holdInBothHands(pose, chest, arms, {
      hold: getHold(weight.hold, plateCount),
      centre,
      tip,
    });
  return {
    arms,
    dumbbell: {
      position: centre ?? anchor.position,
      rotation: chain(anchor.rotation, tip),
    },
  };
}

export function solve(pose: Pose, plateCount = MAX_PLATE_COUNT): Figure {
  const { weight } = pose;
  const pelvis = placePelvis(pose);
  pelvis.position.y -= Math.max(
    ...SIDES.map((side) => excessHeight(pelvis, getLeg(pose, side), side)),
  );
  const trunk = solveTrunk(pelvis, pose);
  const legs = perSide((side) => solveLeg(pelvis, getLeg(pose, side), side));
  const freeArms = perSide((side) =>
    solveArm(trunk.chest, getArm(pose, side), side),
  );
  const carried =
    weight &&
    carry(
      weight,
      getAnchor(weight, trunk, legs),
      pose,
      trunk.chest,
      freeArms,
      plateCount,
    );
  const arms = carried?.arms ?? freeArms;

  const emptyHand = (side: Side): HandShape | undefined =>
    weight?.hold ? HOLDS[weight.hold].hand : getArm(pose, side).hand;
  const gripped = SIDES.filter((side) => !emptyHand(side)).map((side) => {
    const { hand } = arms[side].bones;
    return {
      position: pointIn(hand, WRIST_TO_HANDLE, SIGN[side]),
      rotation: hand.rotation,
    };
  });
  return {
    bones: {
      ...trunk,
      ...sided((side) => ({ ...arms[side].bones, ...legs[side].bones })),
    },
    measures: measure(pose, trunk, arms, legs),
    hands: perSide((side) => emptyHand(side) ?? "fist"),
    dumbbells: carried ? [...gripped, carried.dumbbell] : gripped,
  };
}

import type { Quaternion, Vector3 } from "three";
import {
  SIDES,
  SIGN,
  perSide,
  type ArmBone,
  type Side,
} from "../figure/skeleton";
import {
  LEFT,
  aimBone,
  axis,
  chain,
  euler,
  midpoint,
  pointIn,
  type Frame,
} from "../math/frames";
import { ramp } from "../math/scalar";
import { solveArm, type ArmGoal, type SolvedArm } from "./arm";
import type { Hold } from "./holds";
import { getArm, type Pose } from "./pose";

export type Arms = Record<Side, SolvedArm>;

export interface Grasp {
  hold: Hold;
  /** Without it, the dumbbell goes to where the arms would meet. */
  centre: Vector3 | undefined;
  tip: Quaternion;
}

/** The hold turns with the forearms and they reach for it, which settles in a few rounds. */
const ROUNDS = 4;

function between(arms: Arms, bone: ArmBone): Vector3 {
  return midpoint(arms.L.bones[bone].position, arms.R.bones[bone].position);
}

function alongForearms(arms: Arms, chest: Frame): Quaternion {
  const ahead = between(arms, "hand").sub(between(arms, "forearm"));
  return chain(
    aimBone(ahead, ahead.clone().cross(axis(chest.rotation, LEFT))),
    euler(90),
  );
}

function handOn(
  frame: Frame,
  { wrist: [x, y, z], stagger = 0, ...hold }: Hold,
  side: Side,
): { wrist: Vector3; hand: Quaternion } {
  const sign = SIGN[side];
  const fingers = axis(frame.rotation, hold.fingers, sign);
  const thumb = axis(frame.rotation, hold.palm, sign)
    .cross(fingers)
    .multiplyScalar(sign);
  return {
    wrist: pointIn(frame, [x, y + stagger * sign, z], sign),
    hand: aimBone(fingers, thumb),
  };
}

/** Between the free hands, and drawn in so that meeting there straightens neither elbow. */
function whereArmsMeet(free: Arms, hold: Hold, rotation: Quaternion): Vector3 {
  const position = between(free, "hand").sub(axis(rotation, hold.wrist, 0));
  const outwards = between(free, "hand")
    .sub(between(free, "upperArm"))
    .normalize();
  for (let round = 0; round < ROUNDS; round++) {
    const stretches = SIDES.map((side) => {
      const { upperArm, hand } = free[side].bones;
      const { wrist } = handOn({ position, rotation }, hold, side);
      return (
        wrist.distanceTo(upperArm.position) -
        hand.position.distanceTo(upperArm.position)
      );
    });
    position.addScaledVector(outwards, -Math.max(...stretches));
  }
  return position;
}

/** A bent elbow stays where it was, while a straight one only keeps the way it faces. */
function elbowPole({ bones, bend }: SolvedArm): Vector3 {
  return axis(bones.upperArm.rotation, [0, -8 * ramp(10, 90, bend), -1]);
}

export function holdInBothHands(
  pose: Pose,
  chest: Frame,
  free: Arms,
  { hold, centre, tip }: Grasp,
): { arms: Arms; dumbbell: Frame } {
  const keptElbow = (side: Side): Partial<ArmGoal> =>
    centre ? {} : { pole: elbowPole(free[side]) };
  const grasp = (arms: Arms): { arms: Arms; dumbbell: Frame } => {
    const rotation = chain(
      hold.followsForearms ? alongForearms(arms, chest) : euler(0, pose.facing),
      tip,
    );
    const position = centre ?? whereArmsMeet(free, hold, rotation);
    return {
      arms: perSide((side) =>
        solveArm(chest, getArm(pose, side), side, {
          ...handOn({ position, rotation }, hold, side),
          ...keptElbow(side),
        }),
      ),
      dumbbell: { position, rotation: chain(rotation, hold.dumbbell) },
    };
  };
  let held = grasp(free);
  for (let round = 1; hold.followsForearms && round < ROUNDS; round++)
    held = grasp(held.arms);
  return held;
}

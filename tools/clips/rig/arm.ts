import { Quaternion, type Vector3 } from "three";
import {
  BIND,
  LENGTH,
  SIGN,
  WRIST_TO_HANDLE,
  attach,
  type ArmBone,
  type Side,
} from "../figure/skeleton";
import {
  BACKWARD,
  DOWN,
  FORWARD,
  WORLD,
  aimBone,
  along,
  angleBetween,
  axis,
  chain,
  euler,
  vector,
  type Frame,
} from "../math/frames";
import { RADIANS, ramp, type Vec3 } from "../math/scalar";
import type { Arm } from "./pose";
import { limbSpan, reachFor, type Limb, type LimbAim } from "./twoBone";

export interface SolvedArm {
  bones: Record<ArmBone, Frame>;
  bend: number;
  turn: number;
  miss: number;
}

/** What an arm must do, in the room's coordinates. */
export interface ArmGoal {
  wrist?: Vector3;
  towardsWrist?: Vector3;
  towardsElbow?: Vector3;
  pole: Vector3;
  thumb?: Vector3;
  hand?: Quaternion;
}

const ARM: Limb = {
  upper: LENGTH.upperArm,
  lower: LENGTH.forearm,
  jointFaces: -1,
};
/** How far the wrist cocks to keep a handle pointing as asked. */
const WRIST_GIVE = 18 * RADIANS;
const SHOULDER_TWIST_SHARE = 0.4;

function restingShoulder(chest: Frame, side: Side): Vector3 {
  return attach(chest, "chest", `upperArm${side}`).position;
}

function getArmGoal(chest: Frame, arm: Arm, side: Side): ArmGoal {
  const sign = SIGN[side];
  const direction = (value: Vec3): Vector3 =>
    axis((arm.local ? chest : WORLD).rotation, value, sign);
  const goal: ArmGoal = {
    pole: direction(arm.elbow ?? BACKWARD),
    thumb: arm.thumb && direction(arm.thumb),
  };
  if (arm.fingers || arm.grip) {
    const fingers = direction(arm.fingers ?? DOWN);
    const thumb = arm.palm
      ? direction(arm.palm).cross(fingers).multiplyScalar(sign)
      : direction(arm.thumb ?? FORWARD);
    goal.hand = aimBone(fingers, thumb);
    if (arm.grip)
      return {
        ...goal,
        wrist: vector(arm.grip, sign).sub(
          axis(goal.hand, WRIST_TO_HANDLE, sign),
        ),
      };
  }
  if (arm.at) return { ...goal, wrist: vector(arm.at, sign) };
  if (arm.aim) return { ...goal, towardsElbow: direction(arm.aim) };
  if (!arm.reach) return goal;
  if (arm.bend !== undefined)
    return { ...goal, towardsWrist: direction(arm.reach) };
  return {
    ...goal,
    wrist: direction(arm.reach).add(restingShoulder(chest, side)),
  };
}

function aimArm(
  chest: Frame,
  shoulder: Vector3,
  { raise = 0, plane = 0, roll = 0, bend = 0 }: Arm,
  goal: ArmGoal,
  sign: number,
): LimbAim {
  const offset =
    goal.wrist?.clone().sub(shoulder) ??
    goal.towardsWrist?.clone().setLength(limbSpan(ARM, bend));
  if (offset) return reachFor(ARM, offset, goal.pole);
  const rotation = goal.towardsElbow
    ? aimBone(goal.towardsElbow, goal.pole.clone().negate())
    : chain(
        chest.rotation,
        euler(-raise, plane * sign),
        euler(0, (roll - plane) * sign),
      );
  return { rotation, bend, miss: 0 };
}

/** The hand's rotation, and its twist about the forearm in degrees. */
function turnHand(
  forearm: Quaternion,
  { turn = 0, wrist = 0 }: Arm,
  { hand, thumb }: ArmGoal,
  sign: number,
): { rotation: Quaternion; twist: number } {
  const intoForearm = forearm.clone().invert();
  if (hand) {
    const { y, w } = chain(intoForearm, hand);
    return { rotation: hand, twist: (2 * Math.atan(y / w)) / RADIANS };
  }
  const targetThumb = thumb?.clone().applyQuaternion(intoForearm);
  const twist = targetThumb
    ? Math.atan2(targetThumb.x, targetThumb.z) / RADIANS
    : turn * sign;
  const straight = chain(forearm, euler(0, twist));
  const give = new Quaternion();
  if (thumb)
    give.rotateTowards(
      new Quaternion().setFromUnitVectors(
        axis(straight, FORWARD),
        thumb.clone().normalize(),
      ),
      WRIST_GIVE,
    );
  return { rotation: chain(give, straight, euler(0, 0, -wrist * sign)), twist };
}

/** `demands` lets a two-handed hold take over the wrist and the hand. */
export function solveArm(
  chest: Frame,
  arm: Arm,
  side: Side,
  demands?: Partial<ArmGoal>,
): SolvedArm {
  const sign = SIGN[side];
  const goal = { ...getArmGoal(chest, arm, side), ...demands };

  // The shoulder girdle follows the arm upwards by itself.
  const elevation = angleBetween(
    aimArm(chest, restingShoulder(chest, side), arm, goal, sign).rotation,
    chest.rotation,
  );
  const lift = 24 * ramp(30, 175, elevation) - 2 + (arm.shrug ?? 0);
  const clavicle = attach(
    chest,
    "chest",
    `clavicle${side}`,
    euler(0, -(arm.protract ?? 0) * sign, lift * sign),
  );
  const armRoot = attach(
    clavicle,
    `clavicle${side}`,
    `armRoot${side}`,
    BIND[`armRoot${side}`].rotation,
  );

  const { rotation, bend, miss } = aimArm(
    chest,
    armRoot.position,
    arm,
    goal,
    sign,
  );
  const swing = new Quaternion().setFromUnitVectors(
    axis(armRoot.rotation, DOWN),
    axis(rotation, DOWN),
  );
  armRoot.rotation.premultiply(swing).slerp(rotation, SHOULDER_TWIST_SHARE);

  const upperArm = { position: armRoot.position, rotation };
  const forearm = {
    position: along(upperArm, LENGTH.upperArm),
    rotation: chain(rotation, euler(-bend)),
  };
  const turned = turnHand(forearm.rotation, arm, goal, sign);
  const twisted = (share: number): Frame => ({
    position: forearm.position,
    rotation: chain(forearm.rotation, euler(0, turned.twist * share)),
  });
  const hand = {
    position: along(forearm, LENGTH.forearm),
    rotation: turned.rotation,
  };
  return {
    bones: {
      clavicle,
      armRoot,
      upperArm,
      forearm,
      forearmMid: twisted(0.5),
      forearmEnd: twisted(1),
      hand,
    },
    bend,
    turn: turned.twist * sign,
    miss,
  };
}

import type { Quaternion, Vector3 } from "three";
import {
  ANKLE_HEIGHT,
  ANKLE_TO_BALL,
  LENGTH,
  SIGN,
  attach,
  type LegBone,
  type Side,
} from "../figure/skeleton";
import {
  FORWARD,
  along,
  axis,
  chain,
  euler,
  pointIn,
  vector,
  type Frame,
} from "../math/frames";
import { length, type Vec3 } from "../math/scalar";
import type { Leg } from "./pose";
import { limbSpan, reachFor, type Limb, type LimbAim } from "./twoBone";

export interface SolvedLeg {
  bones: Record<LegBone, Frame>;
  bend: number;
  miss: number;
}

interface Footing {
  ankle: Vector3;
  foot: Quaternion;
  toes: Quaternion;
}

const LEG: Limb = { upper: LENGTH.thigh, lower: LENGTH.shin, jointFaces: 1 };
const UNLOCKED_KNEE = 5;
/** A foot further away than this share of the leg is not being stood on. */
const STANDING_SPREAD = 0.8;
const ANKLE_TO_HEEL: Vec3 = [0, -ANKLE_HEIGHT, -4];

/** A positive `heel` rotates the foot about its ball, and a negative one about its heel. */
export function solveFooting(
  at: Vec3,
  { toeOut = 0, heel = 0, inversion = 0 }: Leg,
  sign: number,
): Footing {
  const flat = euler(0, toeOut * sign, -inversion * sign);
  const foot = euler(heel, toeOut * sign, -inversion * sign);
  const flatAnkle = vector(at, sign).add(axis(flat, [0, ANKLE_HEIGHT, 0]));
  const pivot = heel < 0 ? ANKLE_TO_HEEL : ANKLE_TO_BALL;
  return {
    ankle: flatAnkle.add(axis(flat, pivot)).sub(axis(foot, pivot)),
    foot,
    toes: heel < 0 ? foot : flat,
  };
}

function hipJoint(pelvis: Frame, side: Side): Vector3 {
  return attach(pelvis, "pelvis", `thigh${side}`).position;
}

/** How far the pelvis must sink for a standing foot to reach its spot. */
export function excessHeight(pelvis: Frame, leg: Leg, side: Side): number {
  if (!leg.at) return 0;
  const offset = hipJoint(pelvis, side).sub(
    solveFooting(leg.at, leg, SIGN[side]).ankle,
  );
  const span = limbSpan(LEG, Math.max(leg.bend ?? 0, UNLOCKED_KNEE));
  const spread = length(offset.x, offset.z);
  return spread > STANDING_SPREAD * span
    ? 0
    : Math.max(0, offset.y - Math.sqrt(span ** 2 - spread ** 2));
}

function fromAngles(
  pelvis: Frame,
  { raise = 0, spread = 0, roll = 0, bend = 0 }: Leg,
  sign: number,
): LimbAim {
  return {
    rotation: chain(
      pelvis.rotation,
      euler(-raise, 0, spread * sign),
      euler(0, roll * sign),
    ),
    bend,
    miss: 0,
  };
}

export function solveLeg(pelvis: Frame, leg: Leg, side: Side): SolvedLeg {
  const sign = SIGN[side];
  const hip = hipJoint(pelvis, side);
  const planted = leg.at && solveFooting(leg.at, leg, sign);
  const ankle = planted?.ankle ?? (leg.ankle && vector(leg.ankle, sign));
  const pole = leg.knee
    ? vector(leg.knee, sign)
    : axis(planted?.toes ?? pelvis.rotation, FORWARD);
  const { rotation, bend, miss } = ankle
    ? reachFor(LEG, ankle.sub(hip), pole)
    : fromAngles(pelvis, leg, sign);

  const thigh = { position: hip, rotation };
  const shin = {
    position: along(thigh, LENGTH.thigh),
    rotation: chain(rotation, euler(bend)),
  };
  const foot = {
    position: along(shin, LENGTH.shin),
    rotation: planted?.foot ?? chain(shin.rotation, euler(leg.point ?? 0)),
  };
  const toes = {
    position: pointIn(foot, ANKLE_TO_BALL),
    rotation: planted?.toes ?? foot.rotation,
  };
  return { bones: { thigh, shin, foot, toes }, bend, miss };
}

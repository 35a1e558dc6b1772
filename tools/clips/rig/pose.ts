import type { HandShape } from "../figure/hands";
import type { Side } from "../figure/skeleton";
import type { Vec3 } from "../math/scalar";

// Centimetres and degrees. A limb's vectors are [outward, up, forward], so one
// description serves either side. ../README.md explains every field.

export interface Trunk {
  hips: Vec3;
  /** The whole body, about the hips. */
  lean?: number;
  tilt?: number;
  facing?: number;
  roll?: number;
  /** The chest, against the pelvis. */
  spine?: number;
  twist?: number;
  sideBend?: number;
  /** The head. */
  nod?: number;
  look?: number;
}

export interface Arm {
  /** Joint angles, used when none of `aim`, `reach`, `at` and `grip` is set. */
  raise?: number;
  plane?: number;
  roll?: number;
  bend?: number;
  /** Direction of the upper arm. */
  aim?: Vec3;
  /** The wrist's offset from the resting shoulder; with `bend`, only its direction. */
  reach?: Vec3;
  /** The wrist's place in the room. */
  at?: Vec3;
  /** The handle's place in the room. */
  grip?: Vec3;
  /** Where the point of the elbow faces. */
  elbow?: Vec3;
  /** Directions and `reach` turn with the chest. */
  local?: boolean;
  turn?: number;
  wrist?: number;
  thumb?: Vec3;
  fingers?: Vec3;
  palm?: Vec3;
  shrug?: number;
  protract?: number;
  /** The shape of an empty hand. Without it, the hand holds a dumbbell. */
  hand?: HandShape;
}

export interface Leg {
  /** The spot under the ankle of a foot that stands flat. */
  at?: Vec3;
  toeOut?: number;
  heel?: number;
  /** Rotates the foot about `at` so that the sole faces the midline. */
  inversion?: number;
  /** The ankle's place, for a foot that follows its shin. */
  ankle?: Vec3;
  /** Where the kneecap faces. */
  knee?: Vec3;
  /** Joint angles, used when neither `at` nor `ankle` is set. */
  raise?: number;
  spread?: number;
  roll?: number;
  /** With `at`, the least that the knee bends. */
  bend?: number;
  point?: number;
}

export type HoldName = "goblet" | "waiter" | "handle" | "overhand" | "ends";

/** A dumbbell that is in both hands, or in neither. */
export interface Weight {
  hold?: HoldName;
  on?: "chest" | "pelvis" | "feet" | "room";
  /** Its centre. Without it, a held weight goes where the arms take it. */
  at?: Vec3;
  pitch?: number;
  yaw?: number;
  roll?: number;
}

export interface Pose extends Trunk {
  arms?: Arm;
  armL?: Arm;
  armR?: Arm;
  legs?: Leg;
  legL?: Leg;
  legR?: Leg;
  weight?: Weight;
}

export type PoseChange = Partial<Pose>;

export function getArm(pose: PoseChange, side: Side): Arm {
  return { ...pose.arms, ...pose[`arm${side}`] };
}

export function getLeg(pose: PoseChange, side: Side): Leg {
  return { ...pose.legs, ...pose[`leg${side}`] };
}

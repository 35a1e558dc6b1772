import type { Quaternion } from "three";
import type { HandShape } from "../figure/hands";
import { euler } from "../math/frames";
import type { Vec3 } from "../math/scalar";
import { getDialInset } from "../props/dumbbell";
import type { HoldName } from "./pose";

/** The left hand's place on a dumbbell centred on the origin, for a lifter facing +Z. */
export interface Hold {
  hand: HandShape;
  wrist: Vec3;
  fingers: Vec3;
  palm: Vec3;
  dumbbell: Quaternion;
  /** The hold turns so that +Z continues the forearms; the others stay upright. */
  followsForearms?: boolean;
  /** The left hand sits this much higher, and the right this much lower. */
  stagger?: number;
}

const VERTICAL = euler(90);
const CROSSWISE = euler(0, 90);

export const HOLDS: Record<HoldName, Hold> = {
  goblet: {
    hand: "cup",
    wrist: [7, 1.2, -3.8],
    fingers: [0.42, 0.82, 0.4],
    palm: [-0.9, 0.44, 0.05],
    dumbbell: VERTICAL,
  },
  waiter: {
    hand: "cup",
    wrist: [6.5, 4.6, -6],
    fingers: [-0.25, -0.05, 1],
    palm: [-0.15, 1, 0],
    dumbbell: VERTICAL,
  },
  handle: {
    hand: "fist",
    wrist: [5.4, 0, -6.8],
    fingers: [-0.34, 0, 0.94],
    palm: [-0.94, 0, -0.34],
    dumbbell: VERTICAL,
    followsForearms: true,
    stagger: 2.1,
  },
  overhand: {
    hand: "fist",
    wrist: [3.9, 8, 2.7],
    fingers: [-0.2, -0.98, 0],
    palm: [0, 0, -1],
    dumbbell: CROSSWISE,
  },
  ends: {
    hand: "cup",
    wrist: [18.8, 0, -5.5],
    fingers: [0, 0, 1],
    palm: [-1, 0, 0],
    dumbbell: CROSSWISE,
    followsForearms: true,
  },
};

/** Hands on the ends move inward on a shorter dumbbell. */
export function getHold(name: HoldName, plateCount: number): Hold {
  const hold = HOLDS[name];
  if (name !== "ends") return hold;
  const [x, y, z] = hold.wrist;
  return { ...hold, wrist: [x - getDialInset(plateCount), y, z] };
}

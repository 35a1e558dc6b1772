import type { Placement } from "../motion/types";
import { PULL_UP_BAR_HEIGHT } from "../props/furniture";
import type { Pose } from "../rig/pose";

export const PULL_UP_BAR: Placement = { kind: "pullUpBar" };

/** An overhand grip slightly wider than the shoulders, with straight arms. */
export const HANG: Pose = {
  hips: [0, 110, -1],
  arms: {
    hand: "fist",
    grip: [32, PULL_UP_BAR_HEIGHT, 0],
    elbow: [1, -0.4, 0.6],
    fingers: [0, 1, 0],
    palm: [0, 0, 1],
  },
  legs: { raise: 6, spread: -1.5, bend: 8, point: 25 },
};

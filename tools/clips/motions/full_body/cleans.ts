import { RADIANS } from "../../math/scalar";
import type { Motions, Move, Waypoint } from "../../motion/types";
import type { Arm, PoseChange } from "../../rig/pose";
import { FRONT_RACK, NEUTRAL_SPINE } from "../legs/poses";
import { STAND } from "../stances";
import { view } from "../views";
import { LOCKOUT, LOCKOUT_FORM, LOWER_TO_RACK, PRESS_MIDPOINT } from "./poses";

/** A vertical arm in chest coordinates, so that it can interpolate to `FRONT_RACK`. */
function createHangingArm(trunkAngle: number): Arm {
  const sin = Math.sin(trunkAngle * RADIANS);
  const cos = Math.cos(trunkAngle * RADIANS);
  return {
    local: true,
    reach: [13, -54 * cos, 54 * sin],
    bend: 6,
    elbow: [0.1, -sin, -cos],
    thumb: [0, sin, cos],
  };
}

const ABOVE_KNEES: PoseChange = {
  hips: [0, 83, -17],
  lean: 42,
  spine: -4,
  nod: -12,
  arms: createHangingArm(38),
};
const BESIDE_SHINS: PoseChange = {
  hips: [0, 68, -26],
  lean: 56,
  spine: -4,
  nod: -14,
  arms: createHangingArm(50),
};
const UPRIGHT: PoseChange = { hips: STAND.hips, lean: 0, spine: 0, nod: 0 };
/** The elbow rises behind the trunk, so the dumbbell travels vertically instead of in a curl's arc. */
const HIGH_PULL: Arm = {
  reach: [14, -30, 2],
  bend: 105,
  elbow: [0.4, 0, -1],
  thumb: [0, 0.7, 0.8],
};
/** Between `HIGH_PULL` and `FRONT_RACK`, with the dumbbell vertical and near the ribs. */
const TURNOVER: Arm = {
  reach: [11, -12, 17],
  bend: 132,
  elbow: [0.3, -0.8, -0.6],
  thumb: [0, 1, -0.3],
};
const TRIPLE_EXTENSION: Waypoint = {
  ...UPRIGHT,
  hips: [0, 97, 5],
  legs: { heel: 18 },
  arms: { ...createHangingArm(0), bend: 12, shrug: 16 },
};

const CLEAN: Move = {
  seconds: 1.1,
  via: [
    { when: 0.2, legs: { heel: 0 }, arms: { shrug: 0 } },
    { when: 0.36, ...TRIPLE_EXTENSION },
    { when: 0.6, arms: HIGH_PULL },
    { when: 0.8, hips: [0, 88, -3], legs: { heel: 0 }, arms: TURNOVER },
  ],
  to: {
    ...UPRIGHT,
    hips: [0, 81, -10],
    lean: 12,
    arms: { ...FRONT_RACK, shrug: 0 },
  },
  form: { knee: [45, 75], upperArmTilt: [40, 90] },
};
const STAND_UP: Move = {
  seconds: 0.6,
  pause: 0.4,
  to: UPRIGHT,
  form: { knee: [0, 15] },
};

function createReturnMove(start: PoseChange): Move {
  return {
    seconds: 2,
    via: [
      { when: 0.22, arms: TURNOVER },
      { when: 0.55, ...UPRIGHT, arms: createHangingArm(0) },
    ],
    to: start,
  };
}

export const CLEANS: Motions = {
  "hang-clean": {
    rep: "cycle",
    views: [view(118, 8), view(50, 8)],
    start: { ...STAND, ...ABOVE_KNEES },
    moves: [CLEAN, STAND_UP, createReturnMove(ABOVE_KNEES)],
    form: { always: NEUTRAL_SPINE, start: { trunk: [30, 50], elbow: [0, 10] } },
  },
  "clean-and-press": {
    figure: "woman",
    rep: "cycle",
    views: [view(-62, 8), view(-104, 6)],
    thumbnailMove: 0,
    start: { ...STAND, ...BESIDE_SHINS },
    moves: [
      CLEAN,
      STAND_UP,
      {
        seconds: 1,
        pause: 0.2,
        via: [{ arms: PRESS_MIDPOINT }],
        to: { arms: LOCKOUT },
        form: LOCKOUT_FORM,
      },
      LOWER_TO_RACK,
      createReturnMove(BESIDE_SHINS),
    ],
    form: { always: NEUTRAL_SPINE, start: { trunk: [45, 60], elbow: [0, 10] } },
  },
};

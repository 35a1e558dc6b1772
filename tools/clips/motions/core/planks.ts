import type { Vec3 } from "../../math/scalar";
import { amend, mirrorMove } from "../../motion/poses";
import type { Motions, Move } from "../../motion/types";
import type { Arm, PoseChange } from "../../rig/pose";
import { HAND_ON_HIP } from "../arms";
import { HIGH_PLANK, MAT } from "../stances";
import { view } from "../views";

/** Posed by `grip`, like the carrying hand. A flat hand's grip point lies below its palm. */
const SUPPORTING_HAND: Arm = {
  hand: "flat",
  grip: [16, -0.9, 58],
  elbow: [0.4, 0, -1],
  fingers: [0, -0.06, 1],
  palm: [0, -1, 0],
  protract: 0,
};
const REACHING_HAND: Arm = {
  hand: "cup",
  fingers: [-0.3, -0.7, 0.65],
  palm: [-0.7, -0.3, -0.65],
};
const DUMBBELL_Z = 27;

/** The loose dumbbell at room coordinates `x` and `y`, with the right hand on its handle. */
function gripDumbbellAt(x: number, y: number, arm: Arm = {}): PoseChange {
  const grip: Vec3 = [-x, y, DUMBBELL_Z];
  return { weight: { at: [x, y, DUMBBELL_Z] }, armR: { ...arm, grip } };
}

const PULL_TO_RIGHT: Move[] = [
  {
    seconds: 0.9,
    via: [{ armR: { ...REACHING_HAND, grip: [-2, 15, 36] } }],
    to: {
      ...gripDumbbellAt(24, 6.6, {
        hand: "fist",
        fingers: [-0.6, -0.8, 0],
        palm: [-0.8, 0.6, 0],
        protract: 15,
      }),
      twist: 11,
      armL: { protract: 14 },
    },
  },
  {
    seconds: 1.1,
    via: [gripDumbbellAt(0, 12)],
    to: {
      ...gripDumbbellAt(-24, 6.6, {
        fingers: [0, -1, 0],
        palm: [-1, 0, 0],
        protract: -5,
      }),
      twist: 0,
      armL: { protract: 0 },
    },
  },
  {
    seconds: 0.75,
    via: [{ armR: { ...REACHING_HAND, grip: [22, 19, 42] } }],
    to: { armR: SUPPORTING_HAND },
  },
];

export const PLANKS: Motions = {
  "plank-pull-through": {
    rep: "cycle",
    thumbnailMove: 0,
    views: [view(56, 12), view(-14, 10)],
    start: {
      ...HIGH_PLANK,
      arms: SUPPORTING_HAND,
      weight: { on: "room", at: [24, 6.6, DUMBBELL_Z] },
    },
    moves: [...PULL_TO_RIGHT, ...PULL_TO_RIGHT.map(mirrorMove)],
    form: { always: { hip: [0, 15], twist: [-12, 12], knee: [0, 15] } },
    rests: ["toesL", "toesR"],
  },
  "side-plank-hip-lift": {
    figure: "woman",
    rep: "liftFirst",
    side: "R",
    thumbnailMove: 0,
    on: MAT,
    views: [view(-112, 14), view(-66, 16)],
    start: amend({
      hips: [0, 23, -3.3],
      lean: -70.5,
      roll: -90,
      sideBend: 20,
      legL: { ankle: [0, 15.5, 82.5] },
      legR: { ankle: [0, 5.5, 78.5] },
      armL: HAND_ON_HIP,
      armR: { hand: "fist", at: [26, 4, -55], elbow: [-1, -1, 0] },
    }),
    moves: [
      {
        via: [{ hips: [0, 30, -2] }],
        to: {
          hips: [0, 37, 0],
          lean: -72.5,
          sideBend: 0,
        },
        form: { hip: [0, 12], sideBend: [-3, 3] },
      },
    ],
    form: { always: { upperArmTiltR: [0, 15], knee: [0, 20] } },
    rests: ["forearmR", "footR"],
  },
};

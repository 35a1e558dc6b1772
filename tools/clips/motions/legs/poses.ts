import type { Move, Ranges } from "../../motion/types";
import type { Arm, Pose } from "../../rig/pose";

export const NEUTRAL_SPINE: Ranges = { spine: [-10, 5] };

/** The rear end of the dumbbell rests on the shoulder, with the elbow forward. */
export const FRONT_RACK: Arm = {
  local: true,
  reach: [2, 9, 16],
  bend: 141.5,
  elbow: [0.2, -1, 0.5],
  thumb: [0, -0.38, -1],
};

export const SOFT_KNEES: Pose = {
  hips: [0, 93.5, 1],
  legs: { at: [13, 0, 0], toeOut: 5, bend: 13 },
};

export const SUMO_STANCE: Pose = {
  hips: [0, 89, 2],
  legs: { at: [36, 0, 0], toeOut: 35, knee: [0.9, 0, 1] },
  weight: { hold: "overhand" },
  arms: { reach: [-13, -50, 24], bend: 8, elbow: [1, 0, -0.6] },
};

/** From `SQUAT_STANCE` to below parallel, with the load in front of the trunk. */
export const DEEP_SQUAT: Move = {
  via: [{ hips: [0, 72, -14], lean: 19, nod: -10 }],
  to: { hips: [0, 45, -18], lean: 27, spine: -4, nod: -14 },
  form: { thighTilt: [85, 110], trunk: [15, 30] },
};

/** `DEEP_SQUAT` in `FRONT_RACK`. The elbows lift to offset the lean. */
export const RACKED_SQUAT: Move = {
  ...DEEP_SQUAT,
  to: { ...DEEP_SQUAT.to, arms: { reach: [2, 12.5, 12.5], bend: 143 } },
};

/** From `FEET_UNDER_HIPS`, the right foot steps back. */
export function createReverseLunge(lean: number): Move {
  return {
    step: { R: [0, 0.6] },
    via: [
      { when: 0.3, hips: [3, 90, -6], legR: { heel: 25 } },
      { when: 0.6, hips: [1, 77, -26], lean, legR: { heel: 50 } },
    ],
    to: { hips: [0, 53, -35], lean, legR: { at: [11, 0, -92], heel: 70 } },
    form: { knee: [80, 110], shinTiltL: [0, 20], thighTiltL: [80, 95] },
  };
}

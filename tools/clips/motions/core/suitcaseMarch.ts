import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import type { Pose } from "../../rig/pose";
import { AT_SIDES, HAND_ON_HIP } from "../arms";
import { getMarchPose, sampleMove } from "../gaits";
import { view } from "../views";

/** The hips shift away from the dumbbell in the right hand. */
function getLoadedMarchPose(phase: number): Pose {
  const pose = getMarchPose(phase);
  const [x, y, z] = pose.hips;
  return { ...pose, hips: [x + 3, y, z] };
}

export const SUITCASE_MARCH: Motions = {
  "suitcase-march": {
    figure: "woman",
    rep: "steady",
    views: [view(-40, 8), view(12, 6)],
    start: amend(getLoadedMarchPose(0), { armL: HAND_ON_HIP, armR: AT_SIDES }),
    moves: [sampleMove(3, getLoadedMarchPose)],
    form: { always: { sideBend: [0, 0], trunk: [-3, 3] } },
  },
};

import type { Motions } from "../../motion/types";
import { BODYWEIGHT } from "./bodyweight";
import { CLOSE_GRIP_PRESSES } from "./closeGripPresses";
import { KICKBACKS } from "./kickbacks";
import { LYING_EXTENSIONS } from "./lyingExtensions";
import { OVERHEAD_EXTENSIONS } from "./overheadExtensions";
import { SPLIT_STANCE_KICKBACK } from "./splitStanceKickback";

export const TRICEPS: Motions = {
  ...OVERHEAD_EXTENSIONS,
  ...LYING_EXTENSIONS,
  ...KICKBACKS,
  ...CLOSE_GRIP_PRESSES,
  ...BODYWEIGHT,
  ...SPLIT_STANCE_KICKBACK,
};

import type { Motions } from "../../motion/types";
import { CLOSE_GRIP_PRESSES } from "./closeGripPresses";
import { KICKBACKS } from "./kickbacks";
import { LYING_EXTENSIONS } from "./lyingExtensions";
import { OVERHEAD_EXTENSIONS } from "./overheadExtensions";

export const TRICEPS: Motions = {
  ...OVERHEAD_EXTENSIONS,
  ...LYING_EXTENSIONS,
  ...KICKBACKS,
  ...CLOSE_GRIP_PRESSES,
};

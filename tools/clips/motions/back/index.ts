import type { Motions } from "../../motion/types";
import { EXTENSIONS } from "./extensions";
import { STANDING_ROWS } from "./standingRows";
import { STRAIGHT_ARM_PULLS } from "./straightArmPulls";
import { SUPPORTED_ROWS } from "./supportedRows";

export const BACK: Motions = {
  ...STANDING_ROWS,
  ...SUPPORTED_ROWS,
  ...STRAIGHT_ARM_PULLS,
  ...EXTENSIONS,
};

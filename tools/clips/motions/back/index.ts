import type { Motions } from "../../motion/types";
import { CHAIR_ROWS } from "./chairRows";
import { EXTENSIONS } from "./extensions";
import { PRONE_RAISES } from "./proneRaises";
import { PULL_UPS } from "./pullUps";
import { STANDING_ROWS } from "./standingRows";
import { STRAIGHT_ARM_PULLS } from "./straightArmPulls";
import { SUPPORTED_ROWS } from "./supportedRows";
import { TWO_HAND_ROW } from "./twoHandRow";

export const BACK: Motions = {
  ...STANDING_ROWS,
  ...SUPPORTED_ROWS,
  ...STRAIGHT_ARM_PULLS,
  ...EXTENSIONS,
  ...CHAIR_ROWS,
  ...PRONE_RAISES,
  ...PULL_UPS,
  ...TWO_HAND_ROW,
};

import type { Motions } from "../../motion/types";
import { ONE_DUMBBELL } from "./oneDumbbell";
import { PIKE_PUSH_UP } from "./pikePushUp";
import { PRESSES } from "./presses";
import { RAISES } from "./raises";
import { REAR_DELTS } from "./rearDelts";
import { SCAPTION } from "./scaption";

export const SHOULDERS: Motions = {
  ...PRESSES,
  ...RAISES,
  ...REAR_DELTS,
  ...ONE_DUMBBELL,
  ...PIKE_PUSH_UP,
  ...SCAPTION,
};

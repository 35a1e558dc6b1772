import type { Motions } from "../../motion/types";
import { PRESSES } from "./presses";
import { RAISES } from "./raises";
import { REAR_DELTS } from "./rearDelts";

export const SHOULDERS: Motions = { ...PRESSES, ...RAISES, ...REAR_DELTS };

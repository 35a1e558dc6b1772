import type { Motions } from "../../motion/types";
import { ROWS } from "./rows";
import { STRAIGHT_ARM_PULLS } from "./straightArmPulls";

export const BACK: Motions = { ...ROWS, ...STRAIGHT_ARM_PULLS };

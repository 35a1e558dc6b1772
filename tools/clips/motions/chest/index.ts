import type { Motions } from "../../motion/types";
import { PRESSES } from "./presses";

export const CHEST: Motions = { ...PRESSES };

import type { Motions } from "../../motion/types";
import { STRETCHES } from "./stretches";
import { WARM_UPS } from "./warmUps";

export const MOBILITY: Motions = { ...WARM_UPS, ...STRETCHES };

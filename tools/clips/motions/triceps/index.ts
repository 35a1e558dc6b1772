import type { Motions } from "../../motion/types";
import { OVERHEAD_EXTENSIONS } from "./overheadExtensions";

export const TRICEPS: Motions = { ...OVERHEAD_EXTENSIONS };

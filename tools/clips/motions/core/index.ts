import type { Motions } from "../../motion/types";
import { PLANKS } from "./planks";
import { SIT_UPS } from "./sitUps";
import { STANDING } from "./standing";
import { SUPINE } from "./supine";

export const CORE: Motions = { ...SIT_UPS, ...SUPINE, ...PLANKS, ...STANDING };

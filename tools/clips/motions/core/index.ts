import type { Motions } from "../../motion/types";
import { PLANKS } from "./planks";
import { STANDING } from "./standing";
import { SUPINE } from "./supine";

export const CORE: Motions = { ...SUPINE, ...PLANKS, ...STANDING };

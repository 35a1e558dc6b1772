import type { Motions } from "../../motion/types";
import { CLEANS } from "./cleans";

export const FULL_BODY: Motions = { ...CLEANS };

import type { Motions } from "../../motion/types";
import { CLEANS } from "./cleans";
import { DEADLIFTS } from "./deadlifts";
import { LUNGES } from "./lunges";
import { PLANKS } from "./planks";
import { PRESSES } from "./presses";
import { PULLS } from "./pulls";

export const FULL_BODY: Motions = {
  ...DEADLIFTS,
  ...PRESSES,
  ...CLEANS,
  ...PULLS,
  ...LUNGES,
  ...PLANKS,
};

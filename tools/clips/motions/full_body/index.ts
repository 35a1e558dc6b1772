import type { Motions } from "../../motion/types";
import { CARRIES } from "./carries";
import { CLEANS } from "./cleans";
import { COMBINATIONS } from "./combinations";
import { DEADLIFTS } from "./deadlifts";
import { LUNGES } from "./lunges";
import { MOUNTAIN_CLIMBER } from "./mountainClimber";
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
  ...CARRIES,
  ...COMBINATIONS,
  ...MOUNTAIN_CLIMBER,
};

import type { Motions } from "../../motion/types";
import { BRIDGES } from "./bridges";
import { CALF_RAISES } from "./calfRaises";
import { HINGES } from "./hinges";
import { LUNGES } from "./lunges";
import { SPLIT_STANCES } from "./splitStances";
import { SQUATS } from "./squats";

export const LEGS: Motions = {
  ...SQUATS,
  ...SPLIT_STANCES,
  ...LUNGES,
  ...HINGES,
  ...BRIDGES,
  ...CALF_RAISES,
};

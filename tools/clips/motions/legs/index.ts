import type { Motions } from "../../motion/types";
import { BODYWEIGHT_SQUATS } from "./bodyweightSquats";
import { BRIDGES } from "./bridges";
import { CALF_RAISES } from "./calfRaises";
import { FLOOR_HIP_EXTENSIONS } from "./floorHipExtensions";
import { HINGES } from "./hinges";
import { LUNGES } from "./lunges";
import { SPLIT_STANCES } from "./splitStances";
import { SQUATS } from "./squats";
import { STANDING_HIP_MOVES } from "./standingHipMoves";

export const LEGS: Motions = {
  ...SQUATS,
  ...SPLIT_STANCES,
  ...LUNGES,
  ...HINGES,
  ...BRIDGES,
  ...CALF_RAISES,
  ...BODYWEIGHT_SQUATS,
  ...FLOOR_HIP_EXTENSIONS,
  ...STANDING_HIP_MOVES,
};

import type { Motions } from "../../motion/types";
import { FLOOR_MOVES } from "./floorMoves";
import { HOLDS } from "./holds";
import { KNEE_RAISES } from "./kneeRaises";
import { PLANKS } from "./planks";
import { SIT_UPS } from "./sitUps";
import { STANDING } from "./standing";
import { SUITCASE_MARCH } from "./suitcaseMarch";
import { SUPINE } from "./supine";

export const CORE: Motions = {
  ...SIT_UPS,
  ...SUPINE,
  ...PLANKS,
  ...STANDING,
  ...FLOOR_MOVES,
  ...HOLDS,
  ...KNEE_RAISES,
  ...SUITCASE_MARCH,
};

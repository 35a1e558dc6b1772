import type { Motions } from "../../motion/types";
import { BENCH_PRESSES } from "./benchPresses";
import { FLIES } from "./flies";
import { FLOOR_PRESSES } from "./floorPresses";
import { ONE_DUMBBELL } from "./oneDumbbell";
import { PUSH_UPS } from "./pushUps";
import { STANDING } from "./standing";

export const CHEST: Motions = {
  ...BENCH_PRESSES,
  ...FLOOR_PRESSES,
  ...FLIES,
  ...STANDING,
  ...ONE_DUMBBELL,
  ...PUSH_UPS,
};

import type { Motions } from "../../motion/types";
import { BENCH_CURLS } from "./benchCurls";
import { STANDING_CURLS } from "./standingCurls";
import { VARIATIONS } from "./variations";

export const BICEPS: Motions = {
  ...STANDING_CURLS,
  ...BENCH_CURLS,
  ...VARIATIONS,
};

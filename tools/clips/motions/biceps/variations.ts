import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import { CHAIR, SIT_ON_CHAIR } from "../chairPoses";
import { restrictToOneArm } from "../oneArm";
import { view } from "../views";
import { BENCH_CURLS } from "./benchCurls";
import { STANDING_CURLS } from "./standingCurls";

const INCLINE_CURL = BENCH_CURLS["incline-curl"]!;

export const VARIATIONS: Motions = {
  "one-arm-curl": {
    ...restrictToOneArm(STANDING_CURLS["biceps-curl"]!),
    figure: "woman",
  },
  "one-arm-hammer-curl": {
    ...restrictToOneArm(STANDING_CURLS["hammer-curl"]!),
    figure: "man",
  },
  "seated-curl": {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    on: CHAIR,
    views: [view(38, 8), view(82, 6)],
    start: amend(SIT_ON_CHAIR, {
      arms: { aim: [0.28, -1, 0.08], elbow: [-0.4, 0, -1], bend: 8, turn: 76 },
    }),
    moves: [
      {
        to: { arms: { aim: [0.16, -1, 0.16], bend: 130, turn: 84 } },
        pause: 0.4,
        form: { elbow: [120, 145], turn: [70, 95] },
      },
    ],
    form: {
      always: { shoulder: [0, 20], trunk: [-3, 3] },
      start: { elbow: [0, 15] },
    },
    rests: ["pelvis"],
  },
  "incline-hammer-curl": {
    ...INCLINE_CURL,
    figure: "man",
    thumbnailMove: 0,
    start: amend(INCLINE_CURL.start, {
      arms: { aim: [0.2, -1, 0], elbow: [-0.15, 0, -1], turn: 0 },
    }),
    moves: [{ to: { arms: { bend: 118 } }, form: { elbow: [110, 130] } }],
  },
};

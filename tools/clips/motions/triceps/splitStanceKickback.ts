import { amend } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import { SPLIT_HINGE } from "../stances";
import { view } from "../views";

export const SPLIT_STANCE_KICKBACK: Motions = {
  "split-stance-kickback": {
    figure: "woman",
    rep: "liftFirst",
    side: "R",
    thumbnailMove: 0,
    views: [view(-80, 18), view(-50, 24)],
    start: amend(SPLIT_HINGE, {
      armR: { aim: [0.22, -0.12, -1], elbow: [-0.15, 1, 0], bend: 86 },
    }),
    moves: [
      { to: { armR: { bend: 3 } }, pause: 0.5, form: { elbowR: [0, 6] } },
    ],
    form: { always: { upperArmTiltR: [80, 95], twist: [0, 0] } },
  },
};

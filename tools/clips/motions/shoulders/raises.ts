import type { Motions } from "../../motion/types";
import { STAND } from "../stances";
import { closeUp, view } from "../views";

export const RAISES: Motions = {
  "lateral-raise": {
    rep: "liftFirst",
    views: [view(25, 10), closeUp(125, 22)],
    start: { ...STAND, lean: 4, arms: { raise: 14, plane: 75, bend: 14 } },
    moves: [{ to: { arms: { raise: 88 } }, form: { shoulder: [80, 95] } }],
  },
};

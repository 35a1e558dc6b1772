import type { Motions } from "../../motion/types";
import { STAND } from "../stances";
import { closeUp } from "../views";

export const SCAPTION: Motions = {
  scaption: {
    figure: "woman",
    rep: "liftFirst",
    thumbnailMove: 0,
    views: [closeUp(28, 24), closeUp(80, 14)],
    start: { ...STAND, arms: { raise: 16, plane: 58, roll: 12, bend: 8 } },
    moves: [
      {
        to: { hips: [0, 93.7, 0], arms: { raise: 86, plane: 52, roll: 52 } },
        form: { upperArmTilt: [80, 92] },
      },
    ],
    form: { always: { elbow: [0, 15], trunk: [0, 3] } },
  },
};

import { amend } from "../../motion/poses";
import type { Motion, Motions } from "../../motion/types";
import { AT_SIDES, IDLE } from "../arms";
import { WALK } from "../gaits";
import { view } from "../views";

const CARRY = {
  rep: "steady",
  tracking: true,
  moves: WALK.moves,
  form: { always: { trunk: [0, 5], sideBend: [0, 0], elbowL: [0, 10] } },
} satisfies Partial<Motion>;

export const CARRIES: Motions = {
  "farmers-carry": {
    ...CARRY,
    figure: "woman",
    views: [view(52, 8), view(125, 10)],
    start: amend(WALK.start, { arms: AT_SIDES }),
  },
  "suitcase-carry": {
    ...CARRY,
    armSide: "L",
    views: [view(42, 8), view(-12, 8)],
    start: amend(WALK.start, { armL: AT_SIDES, armR: { ...IDLE, raise: 18 } }),
  },
};

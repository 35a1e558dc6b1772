import { amend, mirror } from "../../motion/poses";
import type { Motions } from "../../motion/types";
import type { PoseChange } from "../../rig/pose";
import { ACROSS_CHEST } from "../arms";
import { LIE_ON_MAT, MAT } from "../stances";
import { view } from "../views";

const CRUNCH_START = amend(LIE_ON_MAT, ACROSS_CHEST, {
  hips: [0, 10.6, 8],
  weight: { at: [0, 13, 21.5] },
});
const CRUNCH_TOP: PoseChange = { spine: 38, nod: 10 };
const TWIST_LEFT: PoseChange = {
  twist: 50,
  roll: 6,
  look: 10,
  weight: { at: [6, -2, 32] },
};

export const SIT_UPS: Motions = {
  "weighted-crunch": {
    rep: "liftFirst",
    thumbnailMove: 0,
    on: MAT,
    views: [view(48, 42), view(114, 18)],
    start: CRUNCH_START,
    // `lean` past -90 is a posterior pelvic tilt, which keeps the lumbar spine down.
    moves: [
      {
        to: { ...CRUNCH_TOP, lean: -101 },
        form: { spine: [30, 45], trunk: [-70, -55] },
      },
    ],
    form: { always: { nod: [-10, 15] } },
    rests: ["pelvis", "footL", "footR"],
  },
  "weighted-sit-up": {
    figure: "woman",
    rep: "even",
    thumbnailMove: 0,
    on: MAT,
    views: [view(48, 32), view(116, 16)],
    start: amend(CRUNCH_START, { legs: { at: [13, 0, 68] } }),
    moves: [
      {
        seconds: 1.75,
        via: [{ ...CRUNCH_TOP, when: 0.35, lean: -84 }],
        to: { lean: -32, spine: 24, nod: 6 },
        form: { trunk: [-20, 0] },
      },
    ],
    form: { always: { spine: [0, 40], nod: [-10, 15], knee: [80, 100] } },
    rests: ["pelvis", "footL", "footR"],
  },
  "russian-twist": {
    rep: "even",
    thumbnailMove: 0,
    on: { ...MAT, z: 5 },
    views: [view(48, 24), view(-16, 28)],
    start: amend(
      {
        hips: [0, 10.4, -12],
        lean: -45,
        spine: 4,
        nod: 14,
        legs: { ankle: [10, 10, 54], knee: [0.05, 1, 0], point: 15 },
      },
      ACROSS_CHEST,
      mirror(TWIST_LEFT),
    ),
    moves: [{ to: TWIST_LEFT, form: { twist: [40, 55] } }],
    form: {
      always: { trunk: [-50, -38], spine: [-5, 10] },
      start: { twist: [-55, -40] },
    },
    rests: ["pelvis", "footL", "footR"],
  },
};

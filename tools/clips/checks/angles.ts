import { SIDES } from "../figure/skeleton";
import {
  START,
  describeMoment,
  samples,
  type Moment,
} from "../motion/timeline";
import type { Motion, Ranges } from "../motion/types";
import type { Measure } from "../rig/measures";
import { figureAt } from "../scene/scene";
import type { Check, Findings } from "./findings";

const JOINT_LIMITS: Ranges = {
  elbow: [0, 150],
  turn: [-105, 105],
  wrist: [0, 92],
  hip: [0, 135],
  knee: [0, 145],
  ankle: [-55, 50],
  spine: [-25, 50],
  twist: [-60, 60],
  sideBend: [-40, 40],
  nod: [-40, 45],
};
const WITHIN_REACH: Ranges = { handMiss: [0, 0.5], footMiss: [0, 0.2] };

export function checkAngles(motion: Motion, findings: Findings): void {
  const expectAt = (
    moment: Moment,
    expectedRanges: Partial<Record<Check, Ranges>>,
  ): void => {
    const { measures } = figureAt(motion, moment);
    for (const [check, ranges = {}] of Object.entries(expectedRanges)) {
      for (const [name, range] of Object.entries(ranges)) {
        const names = (
          name in measures ? [name] : SIDES.map((side) => name + side)
        ) as Measure[];
        for (const measure of names)
          findings.expect(
            check as Check,
            `${measure} (${describeMoment(moment)})`,
            measures[measure],
            range,
          );
      }
    }
  };
  expectAt(START, { form: motion.form?.start });
  motion.moves.forEach(({ form }, move) =>
    expectAt({ move, progress: 1 }, { form }),
  );
  for (const moment of samples(motion, 24))
    expectAt(moment, {
      "joint limit": JOINT_LIMITS,
      reach: WITHIN_REACH,
      form: motion.form?.always,
    });
}

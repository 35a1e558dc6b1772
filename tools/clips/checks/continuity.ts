import type { Vector3 } from "three";
import { BONES, SIDES } from "../figure/skeleton";
import { RADIANS } from "../math/scalar";
import { describeMoment, getRepMoments } from "../motion/timeline";
import type { Motion } from "../motion/types";
import type { Figure } from "../rig/solve";
import { figureAt } from "../scene/scene";
import { isPlanted } from "./balance";
import type { Findings } from "./findings";

interface Still {
  figure: Figure;
  label: string;
}

const MOST_DEGREES_PER_FRAME = 28;
const MOST_CM_PER_FRAME = 20;

function checkPops(stills: Still[], findings: Findings): void {
  stills.slice(1).forEach(({ figure, label }, index) => {
    for (const bone of BONES) {
      const [before, now] = [
        stills[index]!.figure.bones[bone],
        figure.bones[bone],
      ];
      findings.expect(
        "pop",
        `${bone}'s turn in one frame (${label})`,
        before.rotation.angleTo(now.rotation) / RADIANS,
        [0, MOST_DEGREES_PER_FRAME],
      );
      findings.expect(
        "pop",
        `${bone}'s travel in one frame (${label})`,
        before.position.distanceTo(now.position),
        [0, MOST_CM_PER_FRAME],
      );
    }
  });
}

function expectSamePose(
  a: Figure,
  b: Figure,
  travel: Vector3,
  place: string,
  findings: Findings,
): void {
  for (const bone of BONES) {
    const [from, to] = [a.bones[bone], b.bones[bone]];
    findings.expect(
      "loop seam",
      `${bone}'s jump ${place}`,
      from.position.clone().add(travel).distanceTo(to.position),
      [0, 0.3],
    );
    findings.expect(
      "loop seam",
      `${bone}'s turn ${place}`,
      from.rotation.angleTo(to.rotation) / RADIANS,
      [0, 2],
    );
  }
}

function checkFeet(motion: Motion, stills: Still[], findings: Findings): void {
  for (const side of SIDES) {
    let touchdown: Vector3 | undefined;
    for (const { figure, label } of stills) {
      const ball = figure.bones[`toes${side}`].position.clone().setY(0);
      touchdown = isPlanted(motion, figure, side)
        ? (touchdown ?? ball)
        : undefined;
      if (touchdown)
        findings.expect(
          "foot slide",
          `foot${side}'s drift (${label})`,
          ball.distanceTo(touchdown),
          [0, 0.3],
        );
    }
  }
}

export function checkContinuity(motion: Motion, findings: Findings): void {
  const moments = getRepMoments(motion);
  const stills = moments.map((moment) => ({
    figure: figureAt(motion, moment),
    label: describeMoment(moment),
  }));
  checkPops(stills, findings);
  checkFeet(motion, stills, findings);

  // The dissolve hides a horizontal offset at the seam, unless thumbnailMove shifts the seam away from it.
  const [first, last] = [stills[0]!.figure, stills.at(-1)!.figure];
  const travel = last.bones.pelvis.position
    .clone()
    .sub(first.bones.pelvis.position)
    .setY(0);
  if (motion.thumbnailMove !== undefined) travel.setScalar(0);
  expectSamePose(first, last, travel, "from the end to the start", findings);
  const swap = moments.findIndex(({ mirrored }) => mirrored);
  if (swap > 0)
    expectSamePose(
      stills[swap - 1]!.figure,
      stills[swap]!.figure,
      travel.setScalar(0),
      "at the change of sides",
      findings,
    );
}

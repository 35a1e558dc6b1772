import { BONES, type Bone } from "../figure/skeleton";
import { BONES_PER_VERTEX } from "../mesh/types";
import { describeMoment, samples } from "../motion/timeline";
import type { Motion } from "../motion/types";
import { dumbbellDistance } from "../props/dumbbell";
import { forEachProbe, sceneAt, type Placed, type Scene } from "../scene/scene";
import { distanceTo, distanceToFurniture, type Distance } from "./distance";
import type { Findings } from "./findings";
import { checkLimbs } from "./limbs";

/** Centimetres that flesh and padding may give. */
const GIVE = { floor: 1.5, furniture: 2.5, dumbbell: 0.8 };
const TOUCHING = 1.2;

const getHeight: Distance = (point) => point.y;

function nearest(part: Placed, distance: Distance): number {
  let gap = Infinity;
  forEachProbe(part, (point) => {
    gap = Math.min(gap, distance(point));
  });
  return gap;
}

function gapsByBone(body: Placed, distance: Distance): Map<Bone, number> {
  const gaps = new Map<Bone, number>();
  forEachProbe(body, (point, vertex) => {
    const bone = BONES[body.mesh.bones.indices[vertex * BONES_PER_VERTEX]!]!;
    gaps.set(bone, Math.min(gaps.get(bone) ?? Infinity, distance(point)));
  });
  return gaps;
}

/** How far the skin around each bone is from the floor or the furniture. */
export function supportGaps(
  motion: Motion,
  { body }: Scene,
): Map<Bone, number> {
  const toFurniture = distanceToFurniture(motion);
  return gapsByBone(body, (point) => Math.min(point.y, toFurniture(point)));
}

function checkSupport(
  motion: Motion,
  scene: Scene,
  label: string,
  findings: Findings,
): void {
  for (const [bone, gap] of gapsByBone(scene.body, getHeight))
    findings.expect("floor", `${bone}'s height (${label})`, gap, [
      -GIVE.floor,
      Infinity,
    ]);
  for (const [bone, gap] of gapsByBone(scene.body, distanceToFurniture(motion)))
    findings.expect("furniture", `${bone}'s gap (${label})`, gap, [
      -GIVE.furniture,
      Infinity,
    ]);
  if (!motion.rests) return;
  const gaps = supportGaps(motion, scene);
  for (const bone of motion.rests)
    findings.expect(
      "rests",
      `${bone}'s gap (${label})`,
      gaps.get(bone) ?? NaN,
      [-Infinity, TOUCHING],
    );
}

function checkDumbbells(
  motion: Motion,
  { figure, body, dumbbells }: Scene,
  label: string,
  findings: Findings,
): void {
  dumbbells.forEach((dumbbell, index) => {
    const toDumbbell = distanceTo(dumbbellDistance, figure.dumbbells[index]!);
    const gaps = new Map<string, number>(gapsByBone(body, toDumbbell))
      .set("the floor", nearest(dumbbell, getHeight))
      .set("the furniture", nearest(dumbbell, distanceToFurniture(motion)));
    for (const other of dumbbells)
      if (other !== dumbbell)
        gaps.set("the other dumbbell", nearest(other, toDumbbell));
    for (const [name, gap] of gaps)
      findings.expect(
        "dumbbell collision",
        `the gap to ${name} (${label})`,
        gap,
        [-GIVE.dumbbell, Infinity],
      );
  });
}

export function checkContacts(motion: Motion, findings: Findings): void {
  for (const moment of samples(motion, 12)) {
    const scene = sceneAt(motion, moment);
    const label = describeMoment(moment);
    checkSupport(motion, scene, label, findings);
    checkDumbbells(motion, scene, label, findings);
    checkLimbs(scene.figure, label, findings);
  }
}

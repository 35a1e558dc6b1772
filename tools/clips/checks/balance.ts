import { Box3, Vector3 } from "three";
import {
  SIDES,
  SIGN,
  WRIST_TO_HANDLE,
  type Bone,
  type Side,
} from "../figure/skeleton";
import { pointIn } from "../math/frames";
import { describeMoment, samples } from "../motion/timeline";
import type { Motion } from "../motion/types";
import type { Figure } from "../rig/solve";
import { figureAt } from "../scene/scene";
import { distanceToFurniture } from "./distance";
import type { Findings } from "./findings";

type Segment = [from: Bone, to: Bone, kg: number];

const SEGMENTS: Segment[] = [
  ["pelvis", "neck", 40],
  ["head", "head", 6],
  ...SIDES.flatMap((side): Segment[] => [
    [`upperArm${side}`, `forearm${side}`, 2.3],
    [`forearm${side}`, `hand${side}`, 1.8],
    [`thigh${side}`, `shin${side}`, 8],
    [`shin${side}`, `foot${side}`, 4.9],
  ]),
];
const DUMBBELL_KG = 10;
/** The ball of a planted foot is 2 cm above its sole. */
const PLANTED_WITHIN = 2.6;
const HANG_TOLERANCE = 6;

export function isPlanted(
  motion: Motion,
  { bones }: Figure,
  side: Side,
): boolean {
  const ball = bones[`toes${side}`].position;
  return Math.min(ball.y, distanceToFurniture(motion)(ball)) < PLANTED_WITHIN;
}

function centreOfMass({ bones, dumbbells }: Figure): Vector3 {
  const masses = [
    ...SEGMENTS.map(([from, to, kg]) => ({
      position: bones[from].position.clone().lerp(bones[to].position, 0.47),
      kg,
    })),
    ...dumbbells.map(({ position }) => ({ position, kg: DUMBBELL_KG })),
  ];
  const total = masses.reduce((sum, { kg }) => sum + kg, 0);
  return masses.reduce(
    (centre, { position, kg }) => centre.addScaledVector(position, kg / total),
    new Vector3(),
  );
}

/** A hanging figure grips a bar with both hands, and its weight is in line with them. */
function checkHang(motion: Motion, findings: Findings): void {
  const toFurniture = distanceToFurniture(motion);
  for (const moment of samples(motion, 8)) {
    const figure = figureAt(motion, moment);
    const label = describeMoment(moment);
    for (const side of SIDES) {
      const grip = pointIn(
        figure.bones[`hand${side}`],
        WRIST_TO_HANDLE,
        SIGN[side],
      );
      findings.expect(
        "rests",
        `hand${side}'s distance from the bar (${label})`,
        toFurniture(grip),
        [-Infinity, 0],
      );
      findings.expect(
        "balance",
        `the centre of mass's z (${label})`,
        centreOfMass(figure).z,
        [grip.z - HANG_TOLERANCE, grip.z + HANG_TOLERANCE],
      );
    }
  }
}

/** A figure that stands on its feet alone keeps its weight over them, except in mid-step. */
function checkStance(motion: Motion, findings: Findings): void {
  for (const moment of samples(motion, 8)) {
    if (motion.moves[moment.move]?.step && moment.progress % 1 !== 0) continue;
    const figure = figureAt(motion, moment);
    const planted = SIDES.filter((side) => isPlanted(motion, figure, side));
    const label = describeMoment(moment);
    findings.expect(
      "balance",
      `the number of planted feet, with no \`rests\` (${label})`,
      planted.length,
      [1, 2],
    );
    if (planted.length === 0) continue;
    const { min, max } = new Box3().setFromPoints(
      planted.flatMap((side) => [
        figure.bones[`foot${side}`].position,
        figure.bones[`toes${side}`].position,
      ]),
    );
    const { x, z } = centreOfMass(figure);
    findings.expect("balance", `the centre of mass's x (${label})`, x, [
      min.x - 6,
      max.x + 6,
    ]);
    findings.expect("balance", `the centre of mass's z (${label})`, z, [
      min.z - 3,
      max.z + 2,
    ]);
  }
}

export function checkBalance(motion: Motion, findings: Findings): void {
  if (motion.hangs) checkHang(motion, findings);
  else if (!motion.rests) checkStance(motion, findings);
}

import { Line3, Vector3 } from "three";
import { SIDES, type Side } from "../figure/skeleton";
import { midpoint } from "../math/frames";
import type { Figure } from "../rig/solve";
import { ellipsoid, roundedBox } from "../shapes/sdf";
import { distanceTo } from "./distance";
import type { Findings } from "./findings";

const LEAST_BETWEEN_LEG_BONES = 7.5;
const RIBS = roundedBox([0, 2, 2.5], [14, 22, 9.5], 8);
const SKULL = ellipsoid([0, 6, 1], [7, 10, 9]);

/** Coarse: it finds a bone inside the body, not skin that overlaps. */
export function checkLimbs(
  { bones }: Figure,
  label: string,
  findings: Findings,
): void {
  const leg = (side: Side): Line3[] => [
    new Line3(bones[`thigh${side}`].position, bones[`shin${side}`].position),
    new Line3(bones[`shin${side}`].position, bones[`foot${side}`].position),
  ];
  for (const left of leg("L")) {
    for (const right of leg("R")) {
      findings.expect(
        "limbs cross",
        `the distance between the leg bones (${label})`,
        Math.sqrt(left.distanceSqToLine3(right, new Vector3(), new Vector3())),
        [LEAST_BETWEEN_LEG_BONES, Infinity],
      );
    }
  }

  const solids = [distanceTo(RIBS, bones.chest), distanceTo(SKULL, bones.head)];
  for (const side of SIDES) {
    const elbow = bones[`forearm${side}`].position;
    const wrist = bones[`hand${side}`].position;
    const gaps = solids.flatMap((distance) =>
      [elbow, midpoint(elbow, wrist), wrist].map(distance),
    );
    findings.expect(
      "limbs cross",
      `forearm${side}'s distance from ribs and head (${label})`,
      Math.min(...gaps),
      [1, Infinity],
    );
  }
}

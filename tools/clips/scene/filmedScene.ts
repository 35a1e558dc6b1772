import { Vector3 } from "three";
import type { Clip } from "../catalog";
import { BONES, type Skeleton } from "../figure/skeleton";
import type { Frame } from "../math/frames";
import { poseAt } from "../motion/interpolate";
import type { Moment } from "../motion/timeline";
import { getPlateCount } from "../props/dumbbell";
import { solve, type Figure } from "../rig/solve";
import { createScene, type Scene } from "./scene";

/** Moves the hips to Z = 0, which looks the same as a camera that travels with them. */
function cancelTravel(figure: Figure): Figure {
  const offset = new Vector3(0, 0, -figure.bones.pelvis.position.z);
  const translate = ({ position, rotation }: Frame): Frame => ({
    position: position.clone().add(offset),
    rotation,
  });
  return {
    ...figure,
    bones: Object.fromEntries(
      BONES.map((bone) => [bone, translate(figure.bones[bone])]),
    ) as Skeleton,
    dumbbells: figure.dumbbells.map(translate),
  };
}

/** The scene as the cameras see it, with plates for the exercise's start weight. */
export function getFilmedScene(
  { exercise, motion }: Clip,
  moment: Moment,
): Scene {
  const plateCount = getPlateCount(exercise.startWeightKg);
  const figure = solve(poseAt(motion, moment), plateCount);
  return createScene(
    motion,
    motion.tracking ? cancelTravel(figure) : figure,
    plateCount,
  );
}

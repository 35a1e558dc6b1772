import type { Vector3 } from "three";
import { clipsNamed } from "../catalog";
import { supportGaps } from "../checks/contacts";
import { sided } from "../figure/skeleton";
import { describeMoment, samples } from "../motion/timeline";
import { sceneAt } from "../scene/scene";

const NEARBY = 6;

function rounded(point: Vector3): string {
  return `[${point.toArray().map(Math.round).join()}]`;
}

for (const { exercise, motion } of clipsNamed(process.argv.slice(2))) {
  for (const moment of samples(motion, 2)) {
    const scene = sceneAt(motion, moment);
    const { bones, measures, dumbbells } = scene.figure;
    const joints = {
      hips: bones.pelvis,
      head: bones.head,
      ...sided((side) => ({
        shoulder: bones[`upperArm${side}`],
        elbow: bones[`forearm${side}`],
        wrist: bones[`hand${side}`],
        knee: bones[`shin${side}`],
        ankle: bones[`foot${side}`],
      })),
    };
    console.log(`${exercise.id}, ${describeMoment(moment)}`);
    console.log(
      "  angles:",
      ...Object.entries(measures)
        .filter(([, value]) => Math.round(value) !== 0)
        .map(([name, value]) => `${name}=${Math.round(value)}`),
    );
    console.log(
      "  joints:",
      ...Object.entries(joints).map(
        ([name, { position }]) => name + rounded(position),
      ),
    );
    console.log(
      "  dumbbells:",
      ...dumbbells.map(({ position }) => rounded(position)),
    );
    console.log(
      "  gaps:",
      ...[...supportGaps(motion, scene)]
        .filter(([, gap]) => gap < NEARBY)
        .map(([bone, gap]) => `${bone}=${gap.toFixed(1)}`),
    );
  }
}

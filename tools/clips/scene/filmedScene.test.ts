import assert from "node:assert/strict";
import { test } from "node:test";
import { getClip } from "../catalog";
import { MESHES } from "../mesh/cache";
import { START } from "../motion/timeline";
import { getFilmedScene } from "./filmedScene";

function getStartScene(id: string, startWeightKg: number) {
  const { exercise, motion } = getClip(id);
  return getFilmedScene(
    { exercise: { ...exercise, startWeightKg }, motion },
    START,
  );
}

function getWristDistance(startWeightKg: number) {
  const { bones } = getStartScene("weighted-crunch", startWeightKg).figure;
  return bones.handL.position.distanceTo(bones.handR.position);
}

await test("figure selects the body mesh", () => {
  const { exercise, motion } = getClip("shrug");
  const { body } = getFilmedScene(
    { exercise, motion: { ...motion, figure: "woman" } },
    START,
  );
  assert.ok(body.mesh === MESHES.woman);
});

await test("a 2.5 kg dumbbell has two plates on each end", () => {
  assert.ok(
    getStartScene("shrug", 2.5).dumbbells[0]!.mesh === MESHES.dumbbell2,
  );
});

await test("the plate count is limited to a full stack", () => {
  assert.ok(getStartScene("shrug", 40).dumbbells[0]!.mesh === MESHES.dumbbell5);
});

await test("hands on the ends of a dumbbell move inward by the missing plates", () => {
  assert.equal(Math.round(getWristDistance(10) - getWristDistance(2.5)), 9);
});

await test("tracking keeps the hips at Z = 0 while the figure travels", () => {
  const { figure } = getFilmedScene(getClip("walking-lunge"), {
    move: 1,
    progress: 1,
  });
  assert.equal(figure.bones.pelvis.position.z, 0);
});

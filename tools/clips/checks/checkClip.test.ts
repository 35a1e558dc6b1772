import assert from "node:assert/strict";
import { test } from "node:test";
import { getClip, type Clip } from "../catalog";
import { amend } from "../motion/poses";
import type { Motion } from "../motion/types";
import { view } from "../motions/views";
import type { PoseChange } from "../rig/pose";
import { checkClip } from "./checkClip";
import type { Check } from "./findings";

function altered(id: string, change: Partial<Motion>) {
  const clip = getClip(id);
  return { ...clip, motion: { ...clip.motion, ...change } };
}

function starting(id: string, change: PoseChange) {
  return altered(id, { start: amend(getClip(id).motion.start, change) });
}

function ending(id: string, change: PoseChange) {
  const moves = getClip(id).motion.moves.map((move) => ({
    ...move,
    to: { ...move.to, ...change },
  }));
  return altered(id, { moves });
}

const dragged = getClip("forward-lunge").motion.moves.map((move) => ({
  ...move,
  step: undefined,
}));

const BROKEN: [string, Check, Clip][] = [
  [
    "an elbow folded to 170°",
    "joint limit",
    ending("biceps-curl", { arms: { bend: 170 } }),
  ],
  [
    "a hand sent out of reach",
    "reach",
    ending("overhead-press", { arms: { reach: [1, 70, 3] } }),
  ],
  ["a half squat", "form", ending("goblet-squat", { hips: [0, 68, -14] })],
  [
    "feet that drift 2 cm",
    "foot slide",
    ending("goblet-squat", { legs: { at: [23, 0, 0] } }),
  ],
  [
    "a lunge that drags its foot",
    "foot slide",
    altered("forward-lunge", { moves: dragged }),
  ],
  [
    "sitting too far back",
    "balance",
    ending("goblet-squat", { hips: [0, 48, -36], lean: 15 }),
  ],
  [
    "feet under the floor",
    "floor",
    starting("biceps-curl", { legs: { at: [14, -3, 0] } }),
  ],
  [
    "hovering over the bench",
    "rests",
    starting("bench-press", { hips: [0, 59, 36] }),
  ],
  [
    "sinking into the bench",
    "furniture",
    starting("bench-press", { hips: [0, 51, 36] }),
  ],
  [
    "one leg through the other",
    "limbs cross",
    starting("biceps-curl", { legs: { at: [-10, 0, 0] } }),
  ],
  [
    "an elbow inside the ribs",
    "limbs cross",
    ending("biceps-curl", { arms: { raise: 25, plane: -90 } }),
  ],
  [
    "a dumbbell through the thigh",
    "dumbbell collision",
    starting("biceps-curl", {
      arms: { raise: 5, plane: 70, bend: 5, turn: 85 },
    }),
  ],
  [
    "dumbbells that overlap",
    "dumbbell collision",
    ending("overhead-press", { arms: { reach: [-6, 60, 3] } }),
  ],
  [
    "an elbow that flips",
    "pop",
    ending("bench-press", {
      arms: { reach: [22, 15, 15], elbow: [-1, 0.6, -0.7] },
    }),
  ],
  [
    "a cycle that never returns",
    "loop seam",
    altered("biceps-curl", { rep: "cycle" }),
  ],
  [
    "thumbnailMove on a cycle with a horizontal offset",
    "loop seam",
    altered("walking-lunge", { thumbnailMove: 0 }),
  ],
  [
    "alternating from a split stance",
    "loop seam",
    altered("split-squat", { alternate: true }),
  ],
  [
    "a press filmed at the feet",
    "muscle hidden",
    altered("incline-press", {
      views: [
        { ...view(180, 0), below: 10 },
        { ...view(170, 0), below: 10 },
      ],
    }),
  ],
  [
    "one dumbbell where the catalog has two",
    "catalog",
    starting("biceps-curl", { armR: { hand: "fist" } }),
  ],
  [
    "a bench that the catalog does not ask for",
    "catalog",
    altered("biceps-curl", { on: { kind: "flat", z: -90 } }),
  ],
  [
    "a bench where the catalog asks for a chair",
    "catalog",
    altered("seated-curl", { on: { kind: "flat" } }),
  ],
  [
    "hands that miss the bar",
    "rests",
    altered("dead-hang", { on: { kind: "pullUpBar", z: 4 } }),
  ],
  [
    "a hanging body held behind the bar",
    "balance",
    ending("pull-up", { hips: [0, 169, -18] }),
  ],
];

for (const [fault, check, clip] of BROKEN) {
  await test(`"${check}" catches ${fault}`, () => {
    assert.ok(checkClip(clip).has(check));
  });
}

await test("a sound motion has no failures", () => {
  assert.deepEqual([...checkClip(getClip("goblet-squat"))], []);
});

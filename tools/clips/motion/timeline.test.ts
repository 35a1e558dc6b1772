import assert from "node:assert/strict";
import { test } from "node:test";
import { STAND } from "../motions/stances";
import { view } from "../motions/views";
import { FPS, START, getRepMoments, getVideoMoments } from "./timeline";
import type { Motion } from "./types";

const HINGE: Motion = {
  rep: "lowerFirst",
  views: [view(0, 0), view(90, 0)],
  start: STAND,
  moves: [{ to: { lean: 45 } }],
};

await test("a video opens on the start pose by default", () => {
  assert.deepEqual(getVideoMoments(HINGE)[0], START);
});

await test("a video opens at the end of thumbnailMove", () => {
  const moments = getVideoMoments({ ...HINGE, thumbnailMove: 0 });
  assert.deepEqual(moments[0], { move: 0, progress: 1 });
});

await test("thumbnailMove keeps the frame count", () => {
  assert.equal(
    getVideoMoments({ ...HINGE, thumbnailMove: 0 }).length,
    getVideoMoments(HINGE).length,
  );
});

await test("an out-of-range thumbnailMove throws", () => {
  assert.throws(
    () => getVideoMoments({ ...HINGE, thumbnailMove: 1 }),
    /thumbnailMove 1 is not an index of moves/,
  );
});

const HOLD: Motion = {
  ...HINGE,
  rep: "hold",
  moves: [{ to: { lean: 45 } }, { to: { spine: -2 } }],
};

await test("a hold repeats its last move for two breaths", () => {
  const depths = getRepMoments(HOLD).map(({ move, progress }) =>
    move === 1 ? progress : 0,
  );
  const inhalations = depths.filter(
    (depth, index) => depth === 1 && depths[index - 1] !== 1,
  );
  assert.equal(inhalations.length, 2);
});

const STEADY: Motion = {
  ...HINGE,
  rep: "steady",
  moves: [{ seconds: 1, via: [{ lean: 45 }], to: { lean: 0 } }],
};

await test("a steady rep repeats at constant speed, without a pause", () => {
  assert.deepEqual(
    getVideoMoments(STEADY).map(({ progress }) => progress),
    Array.from({ length: 4 * FPS }, (_, frame) => (frame % FPS) / FPS),
  );
});

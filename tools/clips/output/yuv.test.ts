import assert from "node:assert/strict";
import { test } from "node:test";
import { BACKGROUNDS } from "./pictures";
import { toYuv } from "./yuv";

function converted(rgba: number[], background: number) {
  return [
    ...toYuv(
      Uint8ClampedArray.from([rgba, rgba, rgba, rgba].flat()),
      2,
      background,
    ).subarray(3),
  ];
}

await test("empty pixels take the background's video level", () => {
  assert.deepEqual(converted([0, 0, 0, 0], BACKGROUNDS.light), [235, 128, 128]);
  assert.deepEqual(converted([0, 0, 0, 0], BACKGROUNDS.dark), [33, 128, 128]);
});

await test("red and blue have their BT.709 values", () => {
  assert.deepEqual(
    converted([255, 0, 0, 255], BACKGROUNDS.light),
    [63, 102, 240],
  );
  assert.deepEqual(
    converted([0, 0, 255, 255], BACKGROUNDS.dark),
    [32, 240, 118],
  );
});

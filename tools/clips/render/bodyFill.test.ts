import assert from "node:assert/strict";
import { test } from "node:test";
import { getClip } from "../catalog";
import { measureBodyFill } from "./bodyFill";

await test("a mat does not make the body smaller in the frame", () => {
  const onMat = getClip("glute-bridge");
  const onFloor = { ...onMat, motion: { ...onMat.motion, on: undefined } };
  assert.ok(Math.abs(measureBodyFill(onMat) - measureBodyFill(onFloor)) < 0.02);
});

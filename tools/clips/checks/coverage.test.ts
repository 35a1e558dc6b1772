import assert from "node:assert/strict";
import { test } from "node:test";
import { getClip } from "../catalog";
import { checkCoverage } from "./coverage";

const curl = getClip("biceps-curl").motion;
const squat = getClip("goblet-squat").motion;

await test("exercises and motions must match one to one", () => {
  assert.deepEqual(checkCoverage(["curl", "squat"], { curl, squat }), []);
  assert.deepEqual(checkCoverage(["curl", "row"], { curl, squat }), [
    "row has no motion",
    "squat is not in the catalog",
  ]);
});

await test("another tempo does not make another motion", () => {
  assert.deepEqual(
    checkCoverage(["curl", "slow"], { curl, slow: { ...curl, rep: "even" } }),
    ["slow has the same motion as curl"],
  );
});

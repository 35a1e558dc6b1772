import assert from "node:assert/strict";
import { test } from "node:test";
import { muscleId } from "../figure/muscleIds";
import { createTint } from "./shade";

const tint = createTint(
  { primaryMuscles: ["frontDelt", "quads"], secondaryMuscles: [] },
  { armSide: "L" },
);

test("armSide tints only the loaded shoulder", () => {
  assert.notEqual(tint[muscleId("frontDelt", "L")], 0);
  assert.equal(tint[muscleId("frontDelt", "R")], 0);
});

test("armSide leaves both legs tinted", () => {
  assert.notEqual(tint[muscleId("quads", "L")], 0);
  assert.notEqual(tint[muscleId("quads", "R")], 0);
});

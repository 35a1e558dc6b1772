import assert from "node:assert/strict";
import { SET_KINDS } from "../../../../src/training/types";
import { toKg } from "../../../../src/training/equipment/weights";
import { TEST_EXERCISES } from "../../testExercises";
import type { ModelLift } from "../model";
import type { Random } from "./types";

/** A short list, so that sets compete for records. It covers every metric and load type. */
export const EXERCISE_IDS = [
  "bench-press",
  "one-arm-row",
  "split-squat",
  ...TEST_EXERCISES.map(({ id }) => id),
];

/** Reps or seconds. */
export const AMOUNTS = [0, 1, 8, 10, 10, 12, 100];

/** Chosen to produce ties: 10 × 10 lb equals 8 × 12.5 lb, and 11.34 kg equals 25 lb. */
const WEIGHTS_KG = [
  10,
  11.34,
  22.5,
  toKg(10, "lb"),
  toKg(12.5, "lb"),
  toKg(25, "lb"),
];

export function pickRandom<Item>(items: readonly Item[], random: Random): Item {
  const item = items[Math.floor(random() * items.length)];
  assert(item !== undefined, "pickRandom requires non-empty items.");
  return item;
}

export function createRandomLift(
  exerciseId: string,
  random: Random,
): ModelLift {
  const isTimed = TEST_EXERCISES.some(
    ({ id, metric }) => id === exerciseId && metric === "duration",
  );
  const amount = pickRandom(AMOUNTS, random);
  return {
    reps: isTimed ? 0 : amount,
    seconds: isTimed ? amount : null,
    weightKg: pickRandom(WEIGHTS_KG, random),
    kind: pickRandom([...SET_KINDS, "working"], random),
  };
}

import assert from "node:assert/strict";
import type { Lift } from "../../../../src/training/types";
import { toKg } from "../../../../src/training/weights";
import type { Random } from "./types";

/** A short list, so that sets compete for records. It includes one-sided and bodyweight exercises. */
export const EXERCISE_IDS = [
  "goblet-squat",
  "bench-press",
  "one-arm-row",
  "split-squat",
];

export const REP_COUNTS = [0, 1, 8, 10, 10, 12, 100];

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

export function createRandomLift(random: Random): Lift {
  return {
    reps: pickRandom(REP_COUNTS, random),
    weightKg: pickRandom(WEIGHTS_KG, random),
  };
}

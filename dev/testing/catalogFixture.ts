import assert from "node:assert/strict";
import { getStandardSteps } from "../../src/catalog/dials";
import { findBundledMetadata } from "../../src/catalog/exercises";
import type {
  DumbbellModel,
  ExerciseMetadata,
  Units,
} from "../../src/catalog/types";
import { toKg } from "../../src/training/equipment/weights";
import type { DialSteps } from "../../src/training/types";

export function getExercise(exerciseId: string): ExerciseMetadata {
  const exercise = findBundledMetadata(exerciseId);
  assert(exercise, `Unknown exerciseId "${exerciseId}".`);
  return exercise;
}

export function getStandardDial(model: DumbbellModel, units: Units): DialSteps {
  return getStandardSteps(model, units).map((step) => toKg(step, units));
}

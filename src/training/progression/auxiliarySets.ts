import type { SetKind } from "../types";
import { findStepWithin, getLoadKg, type LoadScale } from "./loadScale";

/** The share of the working weight that a set of each kind leaves off. */
const REDUCTION: Record<SetKind, number> = {
  warmup: 0.4,
  working: 0,
  drop: 0.25,
};

/** Returns the weight of a warm-up set before `workingKg`, or of a drop set after it. */
export function getAuxiliaryWeight(
  kind: SetKind,
  workingKg: number,
  scale: LoadScale,
): number {
  const loadKg = getLoadKg(workingKg, scale) - workingKg * REDUCTION[kind];
  return findStepWithin(loadKg, scale);
}

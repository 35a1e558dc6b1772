import { estimateSeconds } from "../templates/duration";
import type { TemplateItem } from "../types";
import { pairAtAnyWeight } from "./dialFreeSupersets";
import { addGuidedWarmUp } from "./guidedWarmUp";
import type { FitContext } from "./types";

/** Includes the guided warm-up and supersets, where they are on. Pairs that share the day's weight save more. */
export function estimateWorkoutSeconds(
  items: readonly TemplateItem[],
  context: FitContext,
): number {
  const { guidedWarmUp, dialFreeSupersets, getExercise, defaultRestSec } =
    context;
  const allItems = guidedWarmUp ? addGuidedWarmUp(items, context) : items;
  return estimateSeconds(
    dialFreeSupersets ? pairAtAnyWeight(allItems, context) : allItems,
    getExercise,
    defaultRestSec,
  );
}

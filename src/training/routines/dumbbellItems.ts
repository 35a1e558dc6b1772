import { rankReplacements } from "../../catalog/alternatives";
import type { ExerciseMetadata } from "../../catalog/types";
import { clamp, type Range } from "../limits";
import { shiftRange } from "../templates/ranges";
import { swapItemExercise } from "../templates/templates";
import type { TemplateItem } from "../types";

/** A barbell's heavy triples do not carry over to dumbbells. */
const DUMBBELL_REPS: Range = { min: 8, max: 20 };

/** Keeps only the last warm-up set, since a lighter load needs no ramp. */
function convertItem(
  item: TemplateItem,
  version: ExerciseMetadata,
): TemplateItem {
  const lastWarmUp = item.sets.findLast(({ kind }) => kind === "warmup");
  const sets = item.sets
    .filter((set) => set.kind !== "warmup" || set === lastWarmUp)
    .map((set) => ({
      ...set,
      range: shiftRange(set.range, clamp(set.range.min, DUMBBELL_REPS)),
    }));
  return swapItemExercise({ ...item, sets }, version);
}

/**
 * Returns the dumbbell version of each of `items` that has one, by the original's
 * exercise id. No exercise occurs twice, and each passes `canDo`.
 */
export function createDumbbellItems(
  items: readonly TemplateItem[],
  getVersions: (exerciseId: string) => ExerciseMetadata[],
  canDo: (exercise: ExerciseMetadata) => boolean,
): Map<string, TemplateItem> {
  const usedIds = new Set(items.map((item) => item.exerciseId));
  const dumbbellItems = new Map<string, TemplateItem>();
  for (const item of items) {
    const versions = getVersions(item.exerciseId);
    const relatives = versions.flatMap((version) =>
      rankReplacements(version).filter(
        ({ family, loadType }) =>
          family === version.family && loadType === "dumbbell",
      ),
    );
    const version = [...versions, ...relatives].find(
      (candidate) => canDo(candidate) && !usedIds.has(candidate.id),
    );
    if (!version) continue;
    usedIds.add(version.id);
    dumbbellItems.set(item.exerciseId, convertItem(item, version));
  }
  return dumbbellItems;
}

import type { ExerciseMetadata } from "../../catalog/types";
import type { SavedSwaps } from "../templates/savedSwaps";

type MergedExercise = Pick<ExerciseMetadata, "metric" | "loadType">;

export type MergeConflict = "metric" | "assistance";

/** Reps cannot become seconds, and assistance cannot become a load or the reverse. */
export function findMergeConflict(
  source: MergedExercise,
  target: MergedExercise,
  hasWeights: boolean,
): MergeConflict | null {
  if (source.metric !== target.metric) return "metric";
  const changesDirection =
    (source.loadType === "assisted") !== (target.loadType === "assisted");
  return hasWeights && changesDirection ? "assistance" : null;
}

/** Renames `sourceId` in `swaps`. The target's own swap wins, and no swap chains or leads to itself. */
export function mergeSavedSwaps(
  swaps: SavedSwaps,
  sourceId: string,
  targetId: string,
): SavedSwaps {
  const isMerged = (id: string): boolean => id === sourceId || id === targetId;
  const finalId =
    [swaps[targetId], swaps[sourceId]].find((id) => id && !isMerged(id)) ??
    targetId;
  const otherEntries = Object.entries(swaps)
    .filter(([id]) => !isMerged(id))
    .map(
      ([id, replacementId]) =>
        [id, isMerged(replacementId) ? finalId : replacementId] as const,
    );
  return Object.fromEntries(
    [...otherEntries, [targetId, finalId] as const].filter(
      ([id, replacementId]) => id !== replacementId,
    ),
  );
}

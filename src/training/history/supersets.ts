import type { NewSet } from "../types";

/** Returns the ids of the exercises that share a superset with `exerciseId` in one workout's `sets`. */
export function findSupersetPartners(
  sets: readonly Pick<NewSet, "exerciseId" | "supersetId">[],
  exerciseId: string,
): string[] {
  const supersetSets = sets.filter((set) => set.supersetId !== null);
  const supersetIds = new Set(
    supersetSets
      .filter((set) => set.exerciseId === exerciseId)
      .map((set) => set.supersetId),
  );
  const exerciseIds = supersetSets
    .filter((set) => supersetIds.has(set.supersetId))
    .map((set) => set.exerciseId);
  return [...new Set(exerciseIds)].filter((id) => id !== exerciseId);
}

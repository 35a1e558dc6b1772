import { findBundledMetadata } from "../../catalog/exercises";
import { MINUTE, SECOND } from "../../training/dates";
import type { LoggedSet, NewSet, Workout } from "../../training/types";
import { createWorkout } from "../../training/workout/lifecycle";
import { findMajority } from "../../utils/collections";
import { findMuscleGroupByName } from "../matching/guessMuscleGroup";
import { pairSets } from "./compareSets";
import { getMissingDetails } from "./setDetails";
import type { PlannedWorkout } from "./types";

export function createImportedWorkout(
  { read, sets }: PlannedWorkout,
  fields: Pick<Workout, "id" | "sourceKey" | "importBatchId">,
): Workout {
  const { start, utcOffsetMin, durationSec, name, note, category } = read;
  const startedAt = start - utcOffsetMin * MINUTE;
  const muscleGroups = sets.map(
    ({ choice }) =>
      (findBundledMetadata(choice.exerciseId ?? "") ?? choice).muscleGroup,
  );
  return createWorkout({
    ...fields,
    state: "completed",
    name: name || null,
    muscleGroup:
      findMuscleGroupByName(category) ??
      findMajority(muscleGroups) ??
      "full_body",
    startedAt,
    endedAt: startedAt + Math.round(durationSec ?? 1) * SECOND,
    utcOffsetMin,
    note,
  });
}

/**
 * Returns `storedSets` with their missing details, and with `newSets`, which
 * are those of `planned.sets`, at their positions in the file.
 */
export function mergeSets(
  storedSets: readonly LoggedSet[],
  newSets: readonly NewSet[],
  planned: PlannedWorkout,
): NewSet[] {
  const pairs = pairSets(storedSets, planned.fileSets);
  const added = new Map(
    planned.sets.map((set, index) => [set, newSets[index]]),
  );
  const merged = new Map<string, NewSet>(
    storedSets.map((set) => [set.id, set]),
  );
  let sequence = 0;
  for (const fileSet of planned.fileSets) {
    const newSet = added.get(fileSet);
    const stored = pairs.get(fileSet);
    if (newSet) {
      merged.set(newSet.id, { ...newSet, sequence });
    } else if (stored) {
      sequence = Math.max(sequence, stored.sequence);
      const details = getMissingDetails(stored, fileSet.read);
      merged.set(stored.id, { ...stored, ...details });
    }
  }
  // The sort is stable, so a new set follows the stored one whose sequence it shares.
  return [...merged.values()]
    .sort((a, b) => a.sequence - b.sequence)
    .map((set, index) => ({ ...set, sequence: index + 1 }));
}

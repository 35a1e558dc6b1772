import { findBundledMetadata } from "../../catalog/exercises";
import type { ComparedSet } from "../../db/history/importVersions";
import { toWeightKey } from "../../training/equipment/weights";
import { groupBy } from "../../utils/collections";
import type { PlannedSet } from "./types";

/** Trackers round converted weights differently. This is 0.1 lb. */
const WEIGHT_KEY_TOLERANCE = 2;

/** A stored weight may have been halved or not, so either form of the file's matches. */
function hasSameWeight(stored: ComparedSet, planned: PlannedSet): boolean {
  return [planned.weightKg, planned.loggedKg].some(
    (kg) =>
      Math.abs(toWeightKey(kg) - stored.weightKey) <= WEIGHT_KEY_TOLERANCE,
  );
}

function isSameExercise(stored: ComparedSet, planned: PlannedSet): boolean {
  return stored.exerciseId === planned.choice.exerciseId;
}

/** Outside the catalog, one exercise has a different name in each tracker. */
function mayBeSameExercise(stored: ComparedSet, planned: PlannedSet): boolean {
  return (
    !findBundledMetadata(stored.exerciseId) ||
    !findBundledMetadata(planned.choice.exerciseId ?? "")
  );
}

/** Pairs sets of the same exercise, amount and weight, one to one. */
export function pairSets<Stored extends ComparedSet>(
  storedSets: readonly Stored[],
  fileSets: readonly PlannedSet[],
  matchesExercise = isSameExercise,
): Map<PlannedSet, Stored> {
  const unpaired = groupBy(storedSets, (set) => `${set.reps} ${set.seconds}`);
  const pairs = new Map<PlannedSet, Stored>();
  for (const planned of fileSets) {
    const { reps, seconds } = planned.read;
    const candidates: Stored[] = unpaired.get(`${reps} ${seconds}`) ?? [];
    const index = candidates.findIndex(
      (stored) =>
        matchesExercise(stored, planned) && hasSameWeight(stored, planned),
    );
    const [stored] = index < 0 ? [] : candidates.splice(index, 1);
    if (stored) pairs.set(planned, stored);
  }
  return pairs;
}

export function findUnpairedSets<Stored extends ComparedSet>(
  storedSets: readonly Stored[],
  fileSets: readonly PlannedSet[],
): { onlyStored: Stored[]; onlyInFile: PlannedSet[] } {
  const pairs = pairSets(storedSets, fileSets);
  const pairedSets = new Set(pairs.values());
  return {
    onlyStored: storedSets.filter((set) => !pairedSets.has(set)),
    onlyInFile: fileSets.filter((set) => !pairs.has(set)),
  };
}

/** With `allowsOtherNames`, a custom exercise may stand for any other. */
export function haveSameSets(
  storedSets: readonly ComparedSet[],
  fileSets: readonly PlannedSet[],
  allowsOtherNames: boolean,
): boolean {
  if (storedSets.length !== fileSets.length) return false;
  const { onlyStored, onlyInFile } = findUnpairedSets(storedSets, fileSets);
  const renamedCount = allowsOtherNames
    ? pairSets(onlyStored, onlyInFile, mayBeSameExercise).size
    : 0;
  return renamedCount === onlyInFile.length;
}

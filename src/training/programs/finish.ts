import type { LoadType } from "../../catalog/types";
import { groupBy } from "../../utils/collections";
import { countsForRecords, estimateOneRepMax } from "../history/totals";
import { getAmount, getMeasure } from "../measures";
import type { LoggedSet } from "../types";

type GetExercise = (exerciseId: string) => { loadType: LoadType };

export interface LiftComparison {
  exerciseId: string;
  first: LoggedSet;
  last: LoggedSet;
  /** The change as a fraction, or null where the two sets do not compare. */
  gain: number | null;
}

export function getGain(first: number, last: number): number | null {
  return first > 0 && last > 0 ? last / first - 1 : null;
}

function getSetAmount(set: LoggedSet): number {
  return getAmount(getMeasure(set));
}

/** Added weight and assistance are only part of the load, so they give no one-rep max. */
function hasOneRepMax(set: LoggedSet, loadType: LoadType): boolean {
  return (
    set.seconds === null &&
    set.weightKey > 0 &&
    (loadType === "dumbbell" || loadType === "external")
  );
}

/** Positive if `a` is the better set: by one-rep max, or else by weight and then by reps or seconds. */
function compareSets(a: LoggedSet, b: LoggedSet, loadType: LoadType): number {
  if (hasOneRepMax(a, loadType) && hasOneRepMax(b, loadType))
    return estimateOneRepMax(a) - estimateOneRepMax(b);
  const sign = loadType === "assisted" ? -1 : 1;
  return (
    sign * (a.weightKey - b.weightKey) || getSetAmount(a) - getSetAmount(b)
  );
}

/** Returns each exercise's best working set. A tie keeps the earlier set. */
export function findBestSets(
  sets: readonly LoggedSet[],
  getExercise: GetExercise,
): LoggedSet[] {
  const groups = groupBy(
    sets.filter(countsForRecords),
    (set) => set.exerciseId,
  );
  return [...groups].map(([exerciseId, exerciseSets]) => {
    const { loadType } = getExercise(exerciseId);
    return exerciseSets.reduce((best, set) =>
      compareSets(set, best, loadType) > 0 ? set : best,
    );
  });
}

function getLiftGain(
  first: LoggedSet,
  last: LoggedSet,
  loadType: LoadType,
): number | null {
  if (hasOneRepMax(first, loadType) && hasOneRepMax(last, loadType))
    return getGain(estimateOneRepMax(first), estimateOneRepMax(last));
  return first.weightKey === last.weightKey
    ? getGain(getSetAmount(first), getSetAmount(last))
    : null;
}

/**
 * Compares the best sets of each exercise's earliest and latest workouts.
 * `setsByWorkout` is in chronological order. An exercise done once is left out.
 */
export function compareLifts(
  setsByWorkout: readonly (readonly LoggedSet[])[],
  getExercise: GetExercise,
): LiftComparison[] {
  const bestSets = setsByWorkout.flatMap((sets) =>
    findBestSets(sets, getExercise),
  );
  return [...groupBy(bestSets, (set) => set.exerciseId)].flatMap(
    ([exerciseId, [first, ...laterSets]]) => {
      const last = laterSets.at(-1);
      if (!last) return [];
      const gain = getLiftGain(first, last, getExercise(exerciseId).loadType);
      return [{ exerciseId, first, last, gain }];
    },
  );
}

/** Whether two workouts have as many sets of each exercise and kind, so that their volumes compare. */
export function haveSameSets(
  firstSets: readonly LoggedSet[],
  lastSets: readonly LoggedSet[],
): boolean {
  const getSignature = (sets: readonly LoggedSet[]): string =>
    sets
      .map(({ exerciseId, kind }) => `${exerciseId}:${kind}`)
      .sort()
      .join();
  return getSignature(firstSets) === getSignature(lastSets);
}

import { groupBy, sumBy } from "../utils/collections";
import { clamp, TARGET_REPS, TARGET_SETS } from "./limits";
import { excludeBackOffSets, getWorkingWeight } from "./outings";
import { wasStartedEmpty } from "./plan";
import type {
  LoggedSet,
  Outing,
  PlanItem,
  TemplateItem,
  Workout,
} from "./types";

/** The largest shortfall of the best set at which the template's rep target is kept. */
const NEAR_MISS_REPS = 2;

export type RepeatItem = TemplateItem & { weightKg: number };

/** Returns the sets that match `predicate`, or all of them if none does. */
function preferSets(
  sets: LoggedSet[],
  predicate: (set: LoggedSet) => boolean,
): LoggedSet[] {
  return sets.some(predicate) ? sets.filter(predicate) : sets;
}

function getTargets(
  exerciseId: string,
  planItems: readonly PlanItem[],
): Outing["targets"] {
  const items = planItems.filter((item) => item.exerciseId === exerciseId);
  const [firstItem] = items;
  if (!firstItem) return null;
  return { ...firstItem, targetSets: sumBy(items, (item) => item.targetSets) };
}

function chooseTargetReps(
  repCounts: readonly number[],
  targets: Outing["targets"],
): number {
  return targets && targets.baseReps - Math.max(...repCounts) <= NEAR_MISS_REPS
    ? targets.baseReps
    : clamp(Math.min(...repCounts), TARGET_REPS);
}

/** Converts the logged `sets` to one item per exercise, for Repeat and Plan next. */
export function getRepeatItems(
  workout: Workout,
  sets: readonly LoggedSet[],
  planItems: readonly PlanItem[],
): RepeatItem[] {
  return [...groupBy(sets, (set) => set.exerciseId)].map(
    ([exerciseId, exerciseSets]) => {
      // An empty workout's targets are defaults that the user never chose.
      const targets = wasStartedEmpty(workout)
        ? null
        : getTargets(exerciseId, planItems);
      const countedSets = preferSets(
        exerciseSets,
        (set) => set.type === "working",
      );
      const { weightKg, repCounts } = getWorkingWeight({
        targets,
        sets: preferSets(countedSets, (set) => set.reps > 0),
      });
      const setCount = excludeBackOffSets({
        targets,
        sets: countedSets,
      }).length;
      return {
        exerciseId,
        targetSets: clamp(setCount, TARGET_SETS),
        targetReps: chooseTargetReps(repCounts, targets),
        weightKg,
        weightOnce: false,
      };
    },
  );
}

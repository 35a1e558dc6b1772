import { groupBy, sumBy } from "../utils/collections";
import { clamp, TARGET_REPS, TARGET_SETS } from "./limits";
import { excludeBackOffSets, getRequiredReps, getWorkingSets } from "./outings";
import { wasStartedEmpty } from "./plan";
import type {
  Lift,
  LoggedSet,
  Outing,
  PlanItem,
  TemplateItem,
  Workout,
} from "./types";

/** The largest shortfall of the best set at which the planned rep target is kept. */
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
  if (items.length === 0) return null;
  return { ...items[0], targetSets: sumBy(items, (item) => item.targetSets) };
}

function chooseTargetReps(
  workingSets: readonly Lift[],
  targets: Outing["targets"],
): number {
  const repCounts = workingSets.map((set) => set.reps);
  const shortfall = getRequiredReps(targets) - Math.max(...repCounts);
  return targets && shortfall <= NEAR_MISS_REPS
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
      const workingSets = getWorkingSets({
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
        targetReps: chooseTargetReps(workingSets, targets),
        weightKg: workingSets[0].weightKg,
        weightOnce: false,
      };
    },
  );
}

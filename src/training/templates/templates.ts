import type { CatalogItem, ExerciseMetadata } from "../../catalog/types";
import { constrainWeight, type ExerciseLoad } from "../equipment/loads";
import { toWeightKey } from "../equipment/weights";
import type {
  DialSteps,
  TargetRange,
  TemplateItem,
  TemplateSet,
} from "../types";
import { convertRange, createRange, getStartRange } from "./ranges";

const DEFAULT_SET_COUNT = 3;

/** Straight working sets. A numeric `target` is reps. Without `weightKg`, the trainer suggests one. */
export function createTemplateItem(
  exerciseId: string,
  setCount: number = DEFAULT_SET_COUNT,
  target: number | TargetRange = 10,
  weightKg: number | null = null,
): TemplateItem {
  const range =
    typeof target === "number" ? createRange("reps", target) : target;
  return {
    exerciseId,
    sets: Array.from({ length: setCount }, () => ({
      kind: "working",
      range,
      weightKg,
    })),
    weightMode: weightKg === null ? "relative" : "fixed",
    restSec: null,
    supersetId: null,
  };
}

export function createDefaultItem(exercise: ExerciseMetadata): TemplateItem {
  const setCount = exercise.category === "strength" ? DEFAULT_SET_COUNT : 1;
  return createTemplateItem(exercise.id, setCount, getStartRange(exercise));
}

function getCatalogRange(item: CatalogItem): TargetRange {
  return "targetReps" in item
    ? createRange("reps", item.targetReps, item.maxReps)
    : createRange("duration", item.targetSeconds, item.maxSeconds);
}

export function fromCatalogItems(
  items: readonly CatalogItem[],
): TemplateItem[] {
  return items.map((item) => ({
    ...createTemplateItem(
      item.exerciseId,
      item.targetSets,
      getCatalogRange(item),
    ),
    restSec: item.restSec ?? null,
    supersetId: item.supersetId ?? null,
  }));
}

/** Keeps the sets' kinds and targets, the rest and the superset. The weights were the other exercise's, so they go. */
export function swapItemExercise(
  item: TemplateItem,
  exercise: ExerciseMetadata,
): TemplateItem {
  return {
    ...item,
    exerciseId: exercise.id,
    sets: item.sets.map(({ kind, range }) => ({
      kind,
      // A bodyweight exercise has no weight that could be fitted to the target.
      range:
        exercise.loadType === "bodyweight"
          ? getStartRange(exercise)
          : convertRange(range, exercise),
      weightKg: null,
    })),
    weightMode: "relative",
  };
}

export function convertItemRanges(
  item: TemplateItem,
  exercise: ExerciseMetadata,
): TemplateItem {
  const sets = item.sets.map((set) => ({
    ...set,
    range: convertRange(set.range, exercise),
  }));
  return { ...item, sets };
}

/** Whether `sets` all have the same weight, or all have none. */
export function hasUniformWeight(
  sets: readonly Pick<TemplateSet, "weightKg">[],
): boolean {
  const keys = sets.map(({ weightKg }) => weightKg && toWeightKey(weightKg));
  return new Set(keys).size <= 1;
}

/** Hands the load to the trainer. Weights that differ remain, as the sets' proportions. */
export function releaseWeights(item: TemplateItem): TemplateItem {
  const sets = hasUniformWeight(item.sets)
    ? item.sets.map((set) => ({ ...set, weightKg: null }))
    : item.sets;
  return { ...item, sets, weightMode: "relative" };
}

/** Snaps the weights that a workout would use as they are. Proportions stay exact. */
export function constrainItemWeights(
  item: TemplateItem,
  exercise: ExerciseLoad,
  dial: DialSteps,
): TemplateItem {
  if (item.weightMode === "relative") return item;
  const sets = item.sets.map((set) =>
    set.weightKg === null
      ? set
      : { ...set, weightKg: constrainWeight(set.weightKg, exercise, dial) },
  );
  return { ...item, sets };
}

/** Returns the working sets, or all of `sets` if none is one. */
export function getMainSets<Set extends Pick<TemplateSet, "kind">>(
  sets: readonly Set[],
): readonly Set[] {
  const workingSets = sets.filter(({ kind }) => kind === "working");
  return workingSets.length > 0 ? workingSets : sets;
}

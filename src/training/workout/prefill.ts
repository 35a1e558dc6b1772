import { constrainWeight } from "../equipment/loads";
import { getMeasure } from "../measures";
import {
  adaptRemainingSets,
  type AdaptationContext,
} from "../progression/adaptSets";
import { getAuxiliaryWeight } from "../progression/auxiliarySets";
import { createLoadScale, getLoadKg } from "../progression/loadScale";
import type { LoggedSet, PlannedSet, SetKind } from "../types";
import { getItemSets, getLoggedSets, type Progress } from "./plan";

/**
 * Returns `set`, which is not logged, as the Player offers it: on today's dial,
 * and adapted to its item's logged sets. None of this is stored, so undoing or
 * correcting a set also undoes what it carried.
 */
export function getPrefilledSet(
  progress: Progress,
  set: PlannedSet,
  context: AdaptationContext,
): PlannedSet {
  function constrain(planned: PlannedSet): PlannedSet {
    const { exercise, dial } = context;
    const weightKg = constrainWeight(planned.weightKg, exercise, dial);
    return { ...planned, weightKg };
  }

  let remainingSets = getItemSets(progress.plan, set.itemId).map(constrain);
  const results = getLoggedSets(progress, set.itemId);
  for (const [index, result] of results.entries()) {
    const planned = remainingSets.find(({ id }) => id === result.plannedSetId);
    if (!planned) continue;
    remainingSets = adaptRemainingSets(
      remainingSets.filter((other) => other !== planned),
      { planned, result, earlierResults: results.slice(0, index) },
      context,
    ).map(constrain);
  }
  return remainingSets.find(({ id }) => id === set.id) ?? set;
}

/** Returns the weight to plan for the open `set` when it is changed to `kind`. */
export function getWeightForKind(
  progress: Progress,
  set: PlannedSet,
  kind: SetKind,
  context: AdaptationContext,
): number {
  const itemSets = getItemSets(progress.plan, set.itemId);
  const earlierSets = itemSets.slice(0, itemSets.indexOf(set));
  if (kind === "working") {
    const workingSet =
      earlierSets.findLast((other) => other.kind === kind) ??
      itemSets.find((other) => other.kind === kind);
    return (workingSet ?? set).weightKg;
  }

  // A drop set is lighter than the set before it, and a warm-up than the set it replaces.
  const base = kind === "drop" ? (earlierSets.at(-1) ?? set) : set;
  const { weightKg } =
    progress.sets.find(({ plannedSetId }) => plannedSetId === base.id) ??
    getPrefilledSet(progress, base, context);
  const { metric } = set.target;
  const scale = createLoadScale(context.exercise, metric, [weightKg], context);
  return getAuxiliaryWeight(kind, weightKg, scale);
}

/** Returns the weight of a drop set after `set`, or null if no step is easier. */
export function findDropSetWeight(
  set: LoggedSet,
  context: AdaptationContext,
): number | null {
  const { metric } = getMeasure(set);
  const scale = createLoadScale(
    context.exercise,
    metric,
    [set.weightKg],
    context,
  );
  const weightKg = getAuxiliaryWeight("drop", set.weightKg, scale);
  return getLoadKg(weightKg, scale) < getLoadKg(set.weightKg, scale)
    ? weightKg
    : null;
}

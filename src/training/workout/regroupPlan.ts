import { getMeasure } from "../measures";
import type { LoggedSet, Plan, PlanItem, PlannedSet } from "../types";
import {
  getItemSets,
  getNextId,
  getOpenSets,
  hasOpenSets,
  isLogged,
  type Progress,
} from "./plan";
import { withSetInserted, withSetRemoved } from "./planEdits";

// How the plan follows when a logged set is joined, split or moved.

/** Of several items with `exerciseId`, returns an unfinished one. */
export function findItem(
  progress: Progress,
  exerciseId: string,
): PlanItem | undefined {
  const items = progress.plan.items.filter(
    (item) => item.exerciseId === exerciseId,
  );
  return items.find(({ id }) => hasOpenSets(progress, id)) ?? items.at(-1);
}

/**
 * Finds a planned set for `set`: the next open one of `model`'s item, or else
 * an inserted copy of `model`. The item keeps at least `minOpenCount` open sets.
 */
export function assignPlannedSet(
  progress: Progress,
  set: LoggedSet,
  model: PlannedSet,
  minOpenCount: number,
): { plan: Plan; plannedSetId: number } {
  const { plan } = progress;
  const openSets = getOpenSets(progress, model.itemId);
  const openSet = openSets.find(({ kind }) => kind === set.kind);
  if (openSet && openSets.length > minOpenCount)
    return { plan, plannedSetId: openSet.id };

  const id = getNextId(plan.sets);
  const lastLoggedIndex = plan.sets.findLastIndex(
    (other) => other.itemId === model.itemId && isLogged(progress, other),
  );
  const { kind, weightKg } = set;
  const inserted = { ...model, id, kind, weightKg, target: getMeasure(set) };
  return {
    plan: withSetInserted(plan, lastLoggedIndex + 1, inserted),
    plannedSetId: id,
  };
}

/** A planned set that lost its logged set is open again, except a drop set, whose moment has passed. */
export function withSetVacated(progress: Progress, planned: PlannedSet): Plan {
  const { plan } = progress;
  const isObsolete =
    planned.kind === "drop" &&
    !isLogged(progress, planned) &&
    getItemSets(plan, planned.itemId).length > 1;
  return isObsolete ? withSetRemoved(plan, planned.id) : plan;
}

import { getMainSets } from "../templates/templates";
import type { Plan, PlannedExercise, PlannedSet } from "../types";
import { continueAtGroup, continueAtItem } from "./arrangement";
import {
  appendExercises,
  getCurrentPlannedSet,
  getItemSets,
  getLatestPlannedSet,
  getNextId,
  getPlannedSet,
  hasOpenSets,
  type Progress,
} from "./plan";
import { getLatestRound } from "./setPosition";

function patchSets(
  plan: Plan,
  plannedSetIds: readonly number[],
  patch: Partial<PlannedSet>,
): Plan {
  const sets = plan.sets.map((set) =>
    plannedSetIds.includes(set.id) ? { ...set, ...patch } : set,
  );
  return { ...plan, sets };
}

export function withSetsSkipped(
  plan: Plan,
  plannedSetIds: readonly number[],
): Plan {
  return patchSets(plan, plannedSetIds, { isSkipped: true });
}

/** Reopens skipped sets of one item, and returns to that item. */
export function withSetsRestored(
  progress: Progress,
  plannedSetIds: readonly number[],
): Plan {
  const set = getPlannedSet(progress.plan, plannedSetIds[0]);
  if (!set?.isSkipped) return progress.plan;
  const plan = patchSets(progress.plan, plannedSetIds, { isSkipped: false });
  return continueAtItem({ ...progress, plan }, set.itemId);
}

/** Adds a copy of the item's last working set. A set added to a finished item is the next to be done. */
export function withSetAdded(progress: Progress, itemId: number): Plan {
  const { plan } = progress;
  const model = getMainSets(getItemSets(plan, itemId)).at(-1);
  if (!model) return plan;
  const set: PlannedSet = {
    ...model,
    id: getNextId(plan.sets),
    kind: "working",
    isSkipped: false,
  };
  return continueAtItem(
    { ...progress, plan: { ...plan, sets: [...plan.sets, set] } },
    hasOpenSets(progress, itemId)
      ? getCurrentPlannedSet(progress)?.itemId
      : itemId,
  );
}

/** Adds a set to each item of the latest superset round. */
export function withRoundAdded(progress: Progress): Plan {
  const { items } = getLatestRound(progress);
  if (items.length === 0) return progress.plan;
  const plan = items.reduce(
    (edited, { id }) => withSetAdded({ ...progress, plan: edited }, id),
    progress.plan,
  );
  return continueAtGroup(plan, items[0]?.id);
}

export function withSetInserted(
  plan: Plan,
  index: number,
  set: PlannedSet,
): Plan {
  const { sets } = plan;
  return {
    ...plan,
    sets: [...sets.slice(0, index), set, ...sets.slice(index)],
  };
}

/** Adds a drop set after the latest logged set, as the next to be done. */
export function withDropSetAdded(progress: Progress, weightKg: number): Plan {
  const { sets } = progress.plan;
  const previous = getLatestPlannedSet(progress);
  if (!previous) return progress.plan;
  const plan = withSetInserted(progress.plan, sets.indexOf(previous) + 1, {
    ...previous,
    id: getNextId(sets),
    kind: "drop",
    weightKg,
  });
  return continueAtItem({ ...progress, plan }, previous.itemId);
}

export function withExercisesAdded(
  progress: Progress,
  exercises: readonly PlannedExercise[],
): Plan {
  return continueAtItem(
    { ...progress, plan: appendExercises(progress.plan, exercises) },
    getCurrentPlannedSet(progress)?.itemId,
  );
}

export function withSetRemoved(plan: Plan, plannedSetId: number): Plan {
  return { ...plan, sets: plan.sets.filter(({ id }) => id !== plannedSetId) };
}

/** A change of `kind` can move the set to another superset round, so the sets are ordered again. */
export function withSetChanged(
  progress: Progress,
  plannedSetId: number,
  patch: Partial<Pick<PlannedSet, "kind" | "weightKg">>,
): Plan {
  return continueAtItem(
    { ...progress, plan: patchSets(progress.plan, [plannedSetId], patch) },
    getCurrentPlannedSet(progress)?.itemId,
  );
}

/** Going to a finished item restores its skipped sets, or else adds one. */
export function withJumpTo(progress: Progress, itemId: number): Plan {
  if (hasOpenSets(progress, itemId)) return continueAtItem(progress, itemId);
  const skippedIds = getItemSets(progress.plan, itemId)
    .filter(({ isSkipped }) => isSkipped)
    .map(({ id }) => id);
  return skippedIds.length > 0
    ? withSetsRestored(progress, skippedIds)
    : withSetAdded(progress, itemId);
}

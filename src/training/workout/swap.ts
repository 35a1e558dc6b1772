import type {
  Plan,
  PlanItem,
  PlannedExercise,
  PlannedSet,
  TemplateItem,
} from "../types";
import { continueAtItem } from "./arrangement";
import {
  createPlannedSet,
  getCurrentPlannedSet,
  getItemSets,
  getLoggedSets,
  getNextId,
  getOpenSets,
  hasOpenSets,
  type Progress,
} from "./plan";

export function getOriginalExerciseId(item: PlanItem): string {
  return item.originalExerciseId ?? item.exerciseId;
}

/** Returns the finished items that `item` took over from, through one swap or several. */
function getPredecessors(progress: Progress, item: PlanItem): PlanItem[] {
  return progress.plan.items.filter(
    (other) =>
      getOriginalExerciseId(other) === item.originalExerciseId &&
      !hasOpenSets(progress, other.id),
  );
}

/** Returns the exercises that cannot replace `item`: those in the plan, except the ones that it replaced. */
export function getSwapExclusions(
  progress: Progress,
  item: PlanItem,
): string[] {
  const predecessors = getPredecessors(progress, item);
  return progress.plan.items
    .filter((other) => !predecessors.includes(other))
    .map(({ exerciseId }) => exerciseId);
}

/** A started item keeps its logged and skipped sets. Any other is replaced whole. */
function getSetsToReplace(progress: Progress, itemId: number): PlannedSet[] {
  return getLoggedSets(progress, itemId).length > 0
    ? getOpenSets(progress, itemId)
    : getItemSets(progress.plan, itemId);
}

/** Describes the sets that a swap of `item` replaces, for the trainer to plan the replacement's. */
export function getSwapTemplate(
  progress: Progress,
  item: PlanItem,
): TemplateItem {
  return {
    exerciseId: item.exerciseId,
    sets: getSetsToReplace(progress, item.id),
    weightMode: "relative",
    restSec: null,
    supersetId: item.supersetId,
  };
}

/** `exercise` has one set for each of `getSwapTemplate`, and they take those sets' positions. */
export function withSwap(
  progress: Progress,
  item: PlanItem,
  exercise: PlannedExercise,
): Plan {
  const { plan } = progress;
  const replacedSets = getSetsToReplace(progress, item.id);
  const otherSets = plan.sets.filter((set) => !replacedSets.includes(set));
  const keptSets = otherSets.filter(({ itemId }) => itemId === item.id);

  // Swapping straight back resumes the earlier item, with its set numbers and weights.
  const previous = plan.items[plan.items.indexOf(item) - 1];
  const resumed =
    keptSets.length === 0 &&
    previous?.exerciseId === exercise.exerciseId &&
    previous.supersetId === item.supersetId
      ? previous
      : undefined;
  const replacement: PlanItem = resumed ?? {
    id: getNextId(plan.items),
    exerciseId: exercise.exerciseId,
    supersetId: item.supersetId,
    reasonCode: exercise.reasonCode,
    originalExerciseId: getOriginalExerciseId(item),
    roundOffset:
      item.roundOffset +
      keptSets.filter(({ kind }) => kind === "working").length,
  };

  const items = plan.items.flatMap((other) => [
    ...(other !== item || keptSets.length > 0 ? [other] : []),
    ...(other === item && !resumed ? [replacement] : []),
  ]);
  const resumedSets = resumed ? getItemSets(plan, resumed.id) : [];
  const newSets = exercise.sets.map((set, index) => ({
    ...createPlannedSet(
      resumedSets.findLast(({ kind }) => kind === set.kind) ?? set,
      {
        id: getNextId(plan.sets) + index,
        itemId: replacement.id,
        restSec: replacedSets[index]?.restSec ?? null,
      },
    ),
    isSkipped: replacedSets[index]?.isSkipped ?? false,
  }));
  const currentItemId = getCurrentPlannedSet(progress)?.itemId;
  return continueAtItem(
    { ...progress, plan: { ...plan, items, sets: [...otherSets, ...newSets] } },
    currentItemId === item.id ? replacement.id : currentItemId,
  );
}

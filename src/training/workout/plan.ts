import { isFailedAttempt } from "../history/totals";
import type {
  ActiveWorkout,
  LoggedSet,
  Plan,
  PlanItem,
  PlannedExercise,
  PlannedSet,
  SuggestedSet,
  Workout,
} from "../types";
import { groupItems, orderSets, type OrderedSet } from "./setOrder";

/** A plan with the sets that were logged against it. */
export type Progress = Pick<ActiveWorkout, "plan" | "sets">;

export type OrderedPlannedSet = OrderedSet<PlanItem & { sets: PlannedSet[] }>;

export function getNextId(rows: readonly { id: number }[]): number {
  return Math.max(0, ...rows.map(({ id }) => id)) + 1;
}

export function getItem(plan: Plan, itemId: number): PlanItem | undefined {
  return plan.items.find(({ id }) => id === itemId);
}

export function getPlannedSet(
  plan: Plan,
  plannedSetId: number | null | undefined,
): PlannedSet | undefined {
  return plan.sets.find(({ id }) => id === plannedSetId);
}

export function getItemSets(plan: Plan, itemId: number): PlannedSet[] {
  return plan.sets.filter((set) => set.itemId === itemId);
}

export function getLoggedSets(
  { plan, sets }: Progress,
  itemId: number,
): LoggedSet[] {
  return sets.filter(
    (set) => getPlannedSet(plan, set.plannedSetId)?.itemId === itemId,
  );
}

export function isLogged({ sets }: Progress, { id }: PlannedSet): boolean {
  return sets.some(({ plannedSetId }) => plannedSetId === id);
}

/** Returns the sets that are neither logged nor skipped: all, or those of `itemId`. */
export function getOpenSets(progress: Progress, itemId?: number): PlannedSet[] {
  const { plan } = progress;
  return (itemId === undefined ? plan.sets : getItemSets(plan, itemId)).filter(
    (set) => !set.isSkipped && !isLogged(progress, set),
  );
}

export function hasOpenSets(progress: Progress, itemId?: number): boolean {
  return getOpenSets(progress, itemId).length > 0;
}

export function getCurrentPlannedSet(
  progress: Progress,
): PlannedSet | undefined {
  return getOpenSets(progress)[0];
}

/** Returns the planned set of the set that was logged last. */
export function getLatestPlannedSet({
  plan,
  sets,
}: Progress): PlannedSet | undefined {
  return getPlannedSet(plan, sets.at(-1)?.plannedSetId);
}

/** Orders the sets of `items` by the order of `items` and their supersets. */
export function orderPlannedSets(
  plan: Plan,
  items: readonly PlanItem[] = plan.items,
): OrderedPlannedSet[] {
  return orderSets(
    items.map((item) => ({ ...item, sets: getItemSets(plan, item.id) })),
  );
}

export function createPlannedSet(
  { kind, range, target, weightKg }: SuggestedSet,
  fields: Pick<PlannedSet, "id" | "itemId" | "restSec">,
): PlannedSet {
  return { ...fields, kind, range, target, weightKg, isSkipped: false };
}

/** Appends `exercises`, which form no superset with the items of `plan`. */
export function appendExercises(
  plan: Plan,
  exercises: readonly PlannedExercise[],
): Plan {
  const items = [...plan.items];
  const sets = [...plan.sets];
  for (const group of groupItems(exercises)) {
    const firstId = getNextId(items);
    const supersetId = group.length > 1 ? firstId : null;
    const members = group.map((exercise, index) => ({
      ...exercise,
      id: firstId + index,
    }));
    for (const { id, exerciseId, reasonCode, originalExerciseId } of members) {
      items.push({
        id,
        exerciseId,
        supersetId,
        reasonCode,
        originalExerciseId: originalExerciseId ?? null,
        roundOffset: 0,
      });
    }
    for (const { item, set } of orderSets(members)) {
      const { id: itemId, restSec } = item;
      sets.push(
        createPlannedSet(set, { id: getNextId(sets), itemId, restSec }),
      );
    }
  }
  return { ...plan, items, sets };
}

export const EMPTY_PLAN: Plan = {
  items: [],
  sets: [],
  rest: null,
  restAdjustments: {},
};

export function createPlan(exercises: readonly PlannedExercise[]): Plan {
  return appendExercises(EMPTY_PLAN, exercises);
}

export function wasStartedEmpty({
  name,
  templateId,
  programDay,
}: Workout): boolean {
  return !name && !templateId && !programDay;
}

/** Whether the Summary is due. A workout that was started empty lasts until the user ends it. */
export function isPlanFinished(activeWorkout: ActiveWorkout): boolean {
  return (
    !hasOpenSets(activeWorkout) &&
    activeWorkout.sets.length > 0 &&
    !wasStartedEmpty(activeWorkout.workout)
  );
}

/** Whether a planned set is open or skipped, or every attempt failed. */
export function wasEndedEarly(progress: Progress): boolean {
  return (
    progress.plan.sets.some((set) => !isLogged(progress, set)) ||
    progress.sets.every(isFailedAttempt)
  );
}

export function hasHalfOfWorkingSets(progress: Progress): boolean {
  const planned = progress.plan.sets.filter(({ kind }) => kind === "working");
  const logged = planned.filter((set) => isLogged(progress, set));
  return logged.length >= planned.length / 2;
}

/** Returns the fraction of the planned sets that are logged or skipped. */
export function getDoneFraction(progress: Progress): number {
  const setCount = progress.plan.sets.length;
  return setCount === 0 ? 0 : 1 - getOpenSets(progress).length / setCount;
}

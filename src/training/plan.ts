import { sumBy } from "../utils/collections";
import { clamp, TARGET_SETS } from "./limits";
import type {
  LiveWorkout,
  LoggedSet,
  Plan,
  PlanItem,
  PlannedExercise,
  Workout,
} from "./types";

type Progress = Pick<LiveWorkout, "plan" | "sets">;

export interface CurrentSet {
  item: PlanItem;
  /** Names this one set, so that a second tap cannot act on the next. */
  slot: string;
  number: number;
  count: number;
  isLastOfWorkout: boolean;
}

export function setsOf(
  item: PlanItem,
  sets: readonly LoggedSet[],
): LoggedSet[] {
  return sets.filter((set) => set.planItemId === item.id);
}

export function plannedSets(item: PlanItem): number {
  return item.targetSets + item.extraSets;
}

export function setsLeft(item: PlanItem, sets: readonly LoggedSet[]): number {
  return plannedSets(item) - item.skippedSets - setsOf(item, sets).length;
}

export function currentSet({ plan, sets }: Progress): CurrentSet | null {
  const item = plan.items.find(({ id }) => id === plan.currentItemId);
  if (!item) return null;
  const count = plannedSets(item);
  const number = count - setsLeft(item, sets) + 1;
  return {
    item,
    slot: `${item.id}:${number}`,
    number,
    count,
    isLastOfWorkout:
      number === count &&
      plan.items.every(
        (other) => other === item || setsLeft(other, sets) === 0,
      ),
  };
}

function asItem(exercise: PlannedExercise, id: number): PlanItem {
  const { exerciseId, targetSets, baseReps, targetReps, weightKg, advice } =
    exercise;
  return {
    id,
    exerciseId,
    targetSets,
    baseReps,
    targetReps,
    weightKg,
    advice,
    extraSets: 0,
    skippedSets: 0,
  };
}

function nextItemId(plan: Plan): number {
  return Math.max(0, ...plan.items.map(({ id }) => id)) + 1;
}

function withItem(
  plan: Plan,
  itemId: number,
  change: (item: PlanItem) => Partial<PlanItem>,
): Plan {
  return {
    ...plan,
    items: plan.items.map((item) =>
      item.id === itemId ? { ...item, ...change(item) } : item,
    ),
  };
}

/** Stays while the exercise has sets left, and comes back round to any jumped over. */
function moveOn({ plan, sets }: Progress): Plan {
  const here = Math.max(
    0,
    plan.items.findIndex(({ id }) => id === plan.currentItemId),
  );
  const next = [...plan.items.slice(here), ...plan.items.slice(0, here)].find(
    (item) => setsLeft(item, sets) > 0,
  );
  return next
    ? { ...plan, currentItemId: next.id }
    : { ...plan, currentItemId: null, restDeadline: null };
}

export function newPlan(
  exercises: readonly PlannedExercise[],
  restSec: number,
): Plan {
  const items = exercises.map((exercise, index) => asItem(exercise, index + 1));
  return {
    items,
    currentItemId: items[0]?.id ?? null,
    restSec,
    restDeadline: null,
  };
}

/** Follows a logged set, which `sets` already holds. Its weight carries over. */
export function afterSet(
  { plan, sets }: Progress,
  itemId: number,
  weightKg: number,
): Plan {
  return moveOn({ plan: withItem(plan, itemId, () => ({ weightKg })), sets });
}

function skip({ plan, sets }: Progress, itemId: number, most: number): Plan {
  const skipped = withItem(plan, itemId, (item) => ({
    skippedSets: item.skippedSets + Math.min(most, setsLeft(item, sets)),
  }));
  return moveOn({ plan: skipped, sets });
}

export function withSetSkipped(progress: Progress, itemId: number): Plan {
  return skip(progress, itemId, 1);
}

export function withExerciseSkipped(progress: Progress, itemId: number): Plan {
  return skip(progress, itemId, Infinity);
}

/** A set added to a finished exercise is the next to be done. */
export function withSetAdded({ plan, sets }: Progress, itemId: number): Plan {
  const wasFinished = plan.items.some(
    (item) => item.id === itemId && setsLeft(item, sets) === 0,
  );
  return {
    ...withItem(plan, itemId, (item) => ({ extraSets: item.extraSets + 1 })),
    currentItemId: wasFinished ? itemId : plan.currentItemId,
  };
}

export function withExtraSetDropped(
  { plan, sets }: Progress,
  itemId: number,
): Plan {
  const dropped = withItem(plan, itemId, (item) => ({
    extraSets: item.extraSets - 1,
  }));
  return moveOn({ plan: dropped, sets });
}

/** Going to a finished exercise gives back its skipped sets, or else adds one. */
export function withJumpTo({ plan, sets }: Progress, itemId: number): Plan {
  const reopened = withItem(plan, itemId, (item) => {
    if (setsLeft(item, sets) > 0) return {};
    return item.skippedSets > 0
      ? { skippedSets: 0 }
      : { extraSets: item.extraSets + 1 };
  });
  return { ...reopened, currentItemId: itemId };
}

export function withExerciseAdded(
  { plan }: Progress,
  exercise: PlannedExercise,
): Plan {
  const item = asItem(exercise, nextItemId(plan));
  return {
    ...plan,
    items: [...plan.items, item],
    currentItemId: plan.currentItemId ?? item.id,
  };
}

/** Logged sets stay with item `itemId`, and `exercise` takes over its remaining sets. */
export function withSwap(
  { plan, sets }: Progress,
  itemId: number,
  exercise: PlannedExercise,
): Plan {
  const replacement = asItem(exercise, nextItemId(plan));
  const items = plan.items.flatMap((item) => {
    if (item.id !== itemId) return [item];
    const loggedSetCount = setsOf(item, sets).length;
    if (loggedSetCount === 0)
      return [{ ...replacement, extraSets: item.extraSets }];
    const remainingSetCount = plannedSets(item) - loggedSetCount;
    return [
      { ...item, skippedSets: remainingSetCount },
      { ...replacement, targetSets: clamp(remainingSetCount, TARGET_SETS) },
    ];
  });
  const isCurrent = (plan.currentItemId ?? itemId) === itemId;
  return {
    ...plan,
    items,
    currentItemId: isCurrent ? replacement.id : plan.currentItemId,
  };
}

export function wasStartedEmpty({
  name,
  templateId,
  challengeDay,
}: Workout): boolean {
  return !name && !templateId && !challengeDay;
}

/** Whether no set remains. A workout that was started empty lasts until the user ends it. */
export function isPlanComplete({ workout, plan, sets }: LiveWorkout): boolean {
  return (
    plan.currentItemId === null && sets.length > 0 && !wasStartedEmpty(workout)
  );
}

/** The share of the planned sets that are logged or skipped. */
export function shareDone({ plan, sets }: Progress): number {
  const total = sumBy(plan.items, plannedSets);
  return total === 0
    ? 0
    : 1 - sumBy(plan.items, (item) => setsLeft(item, sets)) / total;
}

export function lastWorkedItem({ plan, sets }: Progress): PlanItem | undefined {
  return plan.items.find(({ id }) => id === sets.at(-1)?.planItemId);
}

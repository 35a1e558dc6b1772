import type { UnknownAction } from "@reduxjs/toolkit";
import { findCatalogDay } from "../../catalog/programs";
import { updateWorkout } from "../../db/history/workouts";
import { updatePlan } from "../../db/workout/plans";
import {
  createDefaultItem,
  swapItemExercise,
} from "../../training/templates/templates";
import type {
  ActiveWorkout,
  Plan,
  SetKind,
  Workout,
} from "../../training/types";
import {
  withItemMoved,
  withItemPaired,
  withItemUnpaired,
  type Direction,
} from "../../training/workout/arrangement";
import {
  getCurrentPlannedSet,
  getItem,
  getOpenSets,
  hasOpenSets,
} from "../../training/workout/plan";
import {
  withDropSetAdded,
  withExercisesAdded,
  withJumpTo,
  withRoundAdded,
  withSetAdded,
  withSetChanged,
  withSetsRestored,
  withSetsSkipped,
} from "../../training/workout/planEdits";
import { getWeightForKind } from "../../training/workout/prefill";
import {
  withExercisesReplanned,
  type ReplanOptions,
} from "../../training/workout/replan";
import { withRestReconciled } from "../../training/workout/rest";
import {
  getSwapExclusions,
  getSwapTemplate,
  withSwap,
} from "../../training/workout/swap";
import { selectExerciseGetter } from "../profile/selectors";
import type { AppThunk } from "../types";
import { selectMuscleGroup } from "./muscleGroup";
import {
  selectAdaptationContextGetter,
  selectDropSetWeightKg,
} from "./selectors";
import { planChanged } from "./slice";
import { readTrainer } from "./trainer";
import {
  getRestContext,
  runTransaction,
  type Transaction,
} from "./transaction";

export async function storePlan(
  { sql, activeWorkout, now }: Transaction,
  plan: Plan,
  workoutPatch: Partial<Workout> = {},
): Promise<UnknownAction> {
  const patch = { ...workoutPatch, updatedAt: now };
  const workout = { ...activeWorkout.workout, ...patch };
  await updatePlan(sql, workout.id, activeWorkout.plan, plan);
  await updateWorkout(sql, workout.id, patch);
  return planChanged({ activeWorkout: { ...activeWorkout, workout, plan } });
}

/** Stores the plan that `edit` returns, with the rest and the muscle group that follow from it. */
function editPlan(
  edit: (
    activeWorkout: ActiveWorkout,
    transaction: Transaction,
  ) => Plan | Promise<Plan>,
): AppThunk {
  return runTransaction(async (transaction) => {
    const { activeWorkout, state } = transaction;
    const edited = await edit(activeWorkout, transaction);
    if (edited === activeWorkout.plan) return [];
    const restContext = getRestContext(transaction);
    const plan = withRestReconciled(activeWorkout, edited, restContext);
    const muscleGroup = selectMuscleGroup(
      state,
      activeWorkout.workout,
      plan.items,
    );
    return [await storePlan(transaction, plan, { muscleGroup })];
  });
}

/** A no-op unless `plannedSetId` is the current set, so that a double tap skips one. */
export function skipSet(plannedSetId: number): AppThunk {
  return editPlan((progress) =>
    getCurrentPlannedSet(progress)?.id === plannedSetId
      ? withSetsSkipped(progress.plan, [plannedSetId])
      : progress.plan,
  );
}

export function restoreSet(plannedSetId: number): AppThunk {
  return editPlan((progress) => withSetsRestored(progress, [plannedSetId]));
}

export function skipExercise(itemId: number): AppThunk {
  return editPlan((progress) =>
    withSetsSkipped(
      progress.plan,
      getOpenSets(progress, itemId).map(({ id }) => id),
    ),
  );
}

export function jumpToExercise(itemId: number): AppThunk {
  return editPlan((progress) => withJumpTo(progress, itemId));
}

export function addSet(itemId: number): AppThunk {
  return editPlan((progress) => withSetAdded(progress, itemId));
}

export function addRound(): AppThunk {
  return editPlan(withRoundAdded);
}

/** A no-op unless a drop set can follow the logged set `setId`. */
export function addDropSet(setId: string): AppThunk {
  return editPlan((progress, { state }) => {
    const weightKg = selectDropSetWeightKg(state, setId);
    return weightKg === null
      ? progress.plan
      : withDropSetAdded(progress, weightKg);
  });
}

export function moveExercise(itemId: number, direction: Direction): AppThunk {
  return editPlan((progress) => withItemMoved(progress, itemId, direction));
}

export function pairExercise(itemId: number): AppThunk {
  return editPlan((progress) => withItemPaired(progress, itemId));
}

export function unpairExercise(itemId: number): AppThunk {
  return editPlan((progress) => withItemUnpaired(progress, itemId));
}

/** For an open set, which gets a weight that suits `kind`. */
export function changeSetKind(plannedSetId: number, kind: SetKind): AppThunk {
  return editPlan((progress, { state }) => {
    const set = getOpenSets(progress).find(({ id }) => id === plannedSetId);
    const item = set && getItem(progress.plan, set.itemId);
    if (!set || !item || set.kind === kind) return progress.plan;
    const context = selectAdaptationContextGetter(state)(item);
    const weightKg = getWeightForKind(progress, set, kind, context);
    return withSetChanged(progress, set.id, { kind, weightKg });
  });
}

/** An exercise that joins an easy day is easy too. */
function readWorkoutTrainer(
  { sql, state, now, activeWorkout: { workout } }: Transaction,
  exerciseIds: readonly string[],
): ReturnType<typeof readTrainer> {
  const day = findCatalogDay(workout.programId, workout.programDay);
  return readTrainer(sql, state, exerciseIds, now, { isEasyDay: day?.isEasy });
}

export function addExercises(exerciseIds: readonly string[]): AppThunk {
  return editPlan(async (progress, transaction) => {
    const suggest = await readWorkoutTrainer(transaction, exerciseIds);
    const getExercise = selectExerciseGetter(transaction.state);
    const exercises = exerciseIds
      .map((id) => createDefaultItem(getExercise(id)))
      .map((item) => suggest(item));
    return withExercisesAdded(progress, exercises);
  });
}

export function swapExercise(itemId: number, exerciseId: string): AppThunk {
  return editPlan(async (progress, transaction) => {
    const item = getItem(progress.plan, itemId);
    if (
      !item ||
      !hasOpenSets(progress, itemId) ||
      getSwapExclusions(progress, item).includes(exerciseId)
    )
      return progress.plan;
    const suggest = await readWorkoutTrainer(transaction, [exerciseId]);
    const template = swapItemExercise(
      getSwapTemplate(progress, item),
      selectExerciseGetter(transaction.state)(exerciseId),
    );
    return withSwap(progress, item, suggest(template));
  });
}

/** For exercises whose history has changed since they were planned. */
export function replanExercises(
  exerciseIds: readonly string[],
  options: ReplanOptions,
): AppThunk {
  return editPlan(async (progress, transaction) => {
    const suggest = await readWorkoutTrainer(transaction, exerciseIds);
    return withExercisesReplanned(progress, exerciseIds, suggest, options);
  });
}

import type { UnknownAction } from "@reduxjs/toolkit";
import type { Database } from "../../db/database";
import { updatePlan } from "../../db/plans";
import { updateWorkout } from "../../db/workouts";
import {
  currentSet,
  withExerciseAdded,
  withExerciseSkipped,
  withJumpTo,
  withSetAdded,
  withSetSkipped,
  withSwap,
} from "../../training/plan";
import {
  withoutRest,
  withRestLength,
  withRestResumed,
  withRestSettled,
} from "../../training/rest";
import { trainerItem } from "../../training/templates";
import type { Instant, LiveWorkout, Plan, Workout } from "../../training/types";
import type { AppThunk } from "../types";
import { selectMuscleGroup } from "./muscleGroup";
import { selectLiveWorkout } from "./selectors";
import { planChanged, restEnded } from "./slice";
import { step, type Step } from "./step";
import { readTrainer } from "./trainer";

export async function storePlan(
  { sql, live, now }: Step,
  plan: Plan,
  workoutPatch: Partial<Workout> = {},
): Promise<UnknownAction> {
  const patch = { ...workoutPatch, updatedAt: now };
  await updatePlan(sql, live, plan);
  await updateWorkout(sql, live.workout.id, patch);
  return planChanged({ ...live, workout: { ...live.workout, ...patch }, plan });
}

function changePlan(change: (step: Step) => Plan | Promise<Plan>): AppThunk {
  return step(async (context) => {
    const plan = await change(context);
    return plan === context.live.plan ? [] : [await storePlan(context, plan)];
  });
}

export function skipSet(slot: string): AppThunk {
  return changePlan(({ live }) => {
    const current = currentSet(live);
    return current?.slot === slot
      ? withSetSkipped(live, current.item.id)
      : live.plan;
  });
}

export function skipExercise(itemId: number): AppThunk {
  return changePlan(({ live }) => withExerciseSkipped(live, itemId));
}

export function jumpToExercise(itemId: number): AppThunk {
  return changePlan(({ live, now }) =>
    withRestResumed(live, withJumpTo(live, itemId), now),
  );
}

export function addSet(itemId: number): AppThunk {
  return changePlan(({ live, now }) =>
    withRestResumed(live, withSetAdded(live, itemId), now),
  );
}

export function addExercise(exerciseId: string): AppThunk {
  return step(async (context) => {
    const { sql, live, state, now } = context;
    const planItem = await readTrainer(sql, state, [exerciseId], now);
    const exercise = planItem(trainerItem(exerciseId));
    const plan = withRestResumed(live, withExerciseAdded(live, exercise), now);
    const muscleGroup = selectMuscleGroup(state, live.workout, plan.items);
    return [await storePlan(context, plan, { muscleGroup })];
  });
}

/** A no-op if `exerciseId` is already in the plan, so that a double tap swaps once. */
export function swapExercise(itemId: number, exerciseId: string): AppThunk {
  return changePlan(async ({ sql, live, state, now }) => {
    const item = live.plan.items.find(({ id }) => id === itemId);
    const isPlanned = live.plan.items.some(
      (other) => other.exerciseId === exerciseId,
    );
    if (!item || isPlanned) return live.plan;
    const plan = await readTrainer(sql, state, [exerciseId], now);
    return withSwap(
      live,
      itemId,
      plan(trainerItem(exerciseId, item.targetSets, item.baseReps)),
    );
  });
}

export function setRestLength(seconds: number): AppThunk {
  return changePlan(({ live, now }) => withRestLength(live.plan, seconds, now));
}

export function skipRest(): AppThunk {
  return changePlan(({ live }) => withoutRest(live.plan));
}

/**
 * Returns the plan with its rest deadline adjusted to `now`. A deadline moved by a
 * clock change is also stored, since each relaunch would otherwise restart the rest.
 */
export async function adjustRestToClock(
  db: Database,
  live: LiveWorkout,
  now: Instant,
): Promise<Plan> {
  const plan = withRestSettled(live.plan, now);
  if (plan !== live.plan && plan.restDeadline !== null) {
    // A failed write must block neither the launch nor the countdown.
    await db.write((sql) => updatePlan(sql, live, plan)).catch(() => undefined);
  }
  return plan;
}

/** Ends the rest if its deadline has passed. That needs no database write. */
export function checkRest(): AppThunk {
  return (dispatch, getState, { db, services, inTurn }) =>
    inTurn(async () => {
      const live = selectLiveWorkout(getState());
      if (!live || live.plan.restDeadline === null) return;
      const now = services.now();
      const plan = await adjustRestToClock(db, live, now);
      if (plan.restDeadline === null)
        dispatch(restEnded({ lateMs: now - live.plan.restDeadline }));
      else if (plan !== live.plan) dispatch(planChanged({ ...live, plan }));
    });
}

import type { UnknownAction } from "@reduxjs/toolkit";
import { writePlan } from "../../db/plans";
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
  withRestSettled,
} from "../../training/rest";
import { trainerItem } from "../../training/templates";
import type { Plan } from "../../training/types";
import type { AppThunk } from "../types";
import { selectLiveWorkout } from "./selectors";
import { planChanged, restEnded } from "./slice";
import { step, type Step } from "./step";
import { readTrainer } from "./trainer";

export async function storePlan(
  { sql, live, now }: Step,
  plan: Plan,
): Promise<UnknownAction> {
  await writePlan(sql, live.workout.id, plan);
  await updateWorkout(sql, live.workout.id, { updatedAt: now });
  return planChanged({
    ...live,
    workout: { ...live.workout, updatedAt: now },
    plan,
  });
}

export function changePlan(
  change: (step: Step) => Plan | Promise<Plan>,
): AppThunk {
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
  return changePlan(({ live }) => withJumpTo(live, itemId));
}

export function addSet(itemId: number): AppThunk {
  return changePlan(({ live }) => withSetAdded(live, itemId));
}

export function addExercise(exerciseId: string): AppThunk {
  return changePlan(async ({ sql, live, state, now }) => {
    const plan = await readTrainer(sql, state, [exerciseId], now);
    return withExerciseAdded(live, plan(trainerItem(exerciseId)));
  });
}

export function swapExercise(itemId: number, exerciseId: string): AppThunk {
  return changePlan(async ({ sql, live, state, now }) => {
    const item = live.plan.items.find(({ id }) => id === itemId);
    if (!item) return live.plan;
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

/** Holds the rest against the clock. It writes nothing: the stored deadline says it all. */
export function checkRest(): AppThunk {
  return (dispatch, getState, { services, inTurn }) =>
    inTurn(() => {
      const live = selectLiveWorkout(getState());
      if (!live || live.plan.restDeadline === null) return;
      const now = services.now();
      const plan = withRestSettled(live.plan, now);
      if (plan.restDeadline === null)
        dispatch(restEnded({ lateMs: now - live.plan.restDeadline }));
      else if (plan !== live.plan) dispatch(planChanged({ ...live, plan }));
    });
}

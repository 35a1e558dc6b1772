import type { UnknownAction } from "@reduxjs/toolkit";
import { markCompleted, markDiscarded } from "../../db/closeWorkout";
import { readLiveWorkout, writePlan } from "../../db/plans";
import { readTally } from "../../db/sensorTally";
import { releasePlannedWeights } from "../../db/templates";
import { insertWorkouts, updateWorkout } from "../../db/workouts";
import { newPlan } from "../../training/plan";
import type { LiveWorkout } from "../../training/types";
import { hasExpired, newWorkout } from "../../training/workoutLife";
import { historyChanged } from "../reads";
import {
  selectEnrollment,
  selectOwnTemplates,
  selectProfile,
} from "../setup/selectors";
import { setupChanged } from "../setup/slice";
import { readSetup } from "../setup/thunks";
import type { AppThunk } from "../types";
import { selectMuscleGroup } from "./muscleGroup";
import { readSuggestions, type Outline } from "./outline";
import { adjustRestToClock } from "./planThunks";
import { selectHasLiveWorkout } from "./selectors";
import {
  planChanged,
  tallyChanged,
  workoutClosed,
  workoutLoaded,
  workoutStarted,
} from "./slice";
import { prepareStep, step, type Step } from "./step";
import type { Suggested } from "./trainer";

export function loadLiveWorkout(): AppThunk {
  return (dispatch, _getState, { db, services, inTurn }) =>
    inTurn(async () => {
      const live = await db.read(readLiveWorkout);
      const tally = await db.read(readTally);
      dispatch(
        workoutLoaded(
          live && {
            ...live,
            plan: await adjustRestToClock(db, live, services.now()),
          },
        ),
      );
      dispatch(tallyChanged(tally));
    });
}

async function insertLiveWorkout(
  { sql, state, now, newId }: Omit<Step, "live">,
  outline: Outline,
  suggestions?: Suggested[],
): Promise<LiveWorkout> {
  const { bodyWeightKg, restDefaultSec } = selectProfile(state);
  const { name, muscleGroup, templateId, challengeDay } = outline;
  // Read at the start, since the challenge can be restarted while a Preview is open.
  const enrollment = challengeDay === null ? null : selectEnrollment(state);
  const workout = newWorkout({
    id: newId(),
    startedAt: now,
    name,
    muscleGroup,
    templateId,
    challengeDay,
    enrollmentId: enrollment?.id ?? null,
    bodyWeightKg,
  });
  const exercises =
    suggestions ?? (await readSuggestions(sql, state, outline, now));
  const plan = newPlan(exercises, restDefaultSec);
  await insertWorkouts(sql, [workout]);
  await writePlan(sql, workout.id, plan);
  return { workout, plan, sets: [] };
}

/**
 * Does nothing while another workout is in progress. Without `suggestions`,
 * which a Preview has already read for `outline`, it reads them.
 */
export function startWorkout(
  outline: Outline,
  suggestions?: Suggested[],
): AppThunk {
  return (dispatch, getState, { db, services: { now, newId }, inTurn }) =>
    inTurn(async () => {
      const state = getState();
      if (selectHasLiveWorkout(state)) return;
      const live = await db.write((sql) =>
        insertLiveWorkout(
          { sql, state, now: now(), newId },
          outline,
          suggestions,
        ),
      );
      dispatch(workoutStarted(live));
    });
}

export function prepareStart(
  outline: Outline,
  suggestions: Suggested[],
): AppThunk {
  return (_dispatch, getState, { db, services: { now, newId } }) =>
    db.prepare((sql) =>
      insertLiveWorkout(
        { sql, state: getState(), now: now(), newId },
        outline,
        suggestions,
      ),
    );
}

export function noteLiveWorkout(note: string): AppThunk {
  return step(async ({ sql, live, now }) => {
    const patch = { note, updatedAt: now };
    await updateWorkout(sql, live.workout.id, patch);
    return [planChanged({ ...live, workout: { ...live.workout, ...patch } })];
  });
}

async function discard({ sql, live, now }: Step): Promise<UnknownAction[]> {
  const workoutId = live.workout.id;
  await markDiscarded(sql, workoutId, now);
  return [workoutClosed({ workoutId, state: "discarded" }), historyChanged()];
}

async function finishWorkout(
  context: Step,
  keepDayOpen: boolean,
): Promise<UnknownAction[]> {
  const { sql, live, state, now } = context;
  const { workout, plan, sets } = live;
  if (sets.length === 0) return discard(context);
  const { healthSync } = selectProfile(state);
  const muscleGroup = selectMuscleGroup(state, workout, sets);
  await markCompleted(sql, live, { now, muscleGroup, healthSync, keepDayOpen });
  // A repeat has the template's id but not its weights.
  const isRepeat = plan.items.some(({ advice }) => advice === "repeat");
  await releasePlannedWeights(sql, selectOwnTemplates(state), {
    templateId: isRepeat ? null : workout.templateId,
    sets,
    endedEarly: plan.currentItemId !== null,
  });
  return [
    setupChanged(await readSetup(sql, ["enrollment", "templates"])),
    workoutClosed({ workoutId: live.workout.id, state: "completed" }),
    historyChanged(),
  ];
}

/** Completes the workout, or discards it if it has no sets. */
export function saveWorkout({
  keepDayOpen = false,
}: { keepDayOpen?: boolean } = {}): AppThunk {
  return step((context) => finishWorkout(context, keepDayOpen));
}

export function prepareSave(): AppThunk {
  return prepareStep((context) => finishWorkout(context, false));
}

export function discardWorkout(): AppThunk {
  return step(discard);
}

export function discardWorkoutIfEmpty(): AppThunk {
  return step(async (context) =>
    context.live.sets.length === 0 ? discard(context) : [],
  );
}

export function closeExpiredWorkout(): AppThunk {
  return step(async (context) =>
    hasExpired(context.live.workout, context.now)
      ? finishWorkout(context, false)
      : [],
  );
}

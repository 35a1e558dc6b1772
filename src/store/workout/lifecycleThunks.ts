import type { UnknownAction } from "@reduxjs/toolkit";
import { changeWorkoutSets } from "../../db/history/changeSets";
import { insertWorkouts, updateWorkout } from "../../db/history/workouts";
import { markCompleted, markDiscarded } from "../../db/workout/closeWorkout";
import { readDrafts } from "../../db/workout/drafts";
import { readActiveWorkout, updatePlan } from "../../db/workout/plans";
import { readProvisionalSetIds } from "../../db/workout/provisionalSets";
import type { ActiveWorkout } from "../../training/types";
import { createWorkout, hasExpired } from "../../training/workout/lifecycle";
import {
  createPlan,
  EMPTY_PLAN,
  hasHalfOfWorkingSets,
  hasOpenSets,
} from "../../training/workout/plan";
import { dropProvisionalSets } from "../followAlong/confirmation";
import { pacedSetsLoaded } from "../followAlong/slice";
import { selectProfile } from "../profile/selectors";
import { setupChanged } from "../profile/slice";
import { readSetup } from "../profile/thunks";
import {
  selectDueDayOfTemplate,
  selectEnrollment,
} from "../programs/selectors";
import { historyChanged } from "../reads";
import { logCountedSet } from "../sensor/countedSet";
import { releasePlannedWeights } from "../templates/planNext";
import {
  getAllSuggestions,
  readPreparedWorkout,
} from "../templates/preparedWorkout";
import type { WorkoutDraft } from "../templates/workoutDraft";
import type { AppThunk } from "../types";
import { selectMuscleGroup } from "./muscleGroup";
import { storePlan } from "./planThunks";
import { adjustRestToClock } from "./restThunks";
import { selectHasActiveWorkout } from "./selectors";
import {
  planChanged,
  workoutClosed,
  workoutLoaded,
  workoutStarted,
} from "./slice";
import type { Suggestion } from "./trainer";
import { runTransaction, type Transaction } from "./transaction";

export function loadActiveWorkout(): AppThunk {
  return (dispatch, _getState, context) =>
    context.runExclusive(async () => {
      const stored = await context.db.read(readActiveWorkout);
      if (stored)
        dispatch(pacedSetsLoaded(await context.db.read(readProvisionalSetIds)));
      dispatch(
        workoutLoaded(
          stored && {
            activeWorkout: await adjustRestToClock(context, stored),
            drafts: await context.db.read(readDrafts),
          },
        ),
      );
    });
}

async function insertActiveWorkout(
  { sql, state, now, newId }: Omit<Transaction, "activeWorkout">,
  draft: WorkoutDraft,
  suggestions?: Suggestion[],
): Promise<ActiveWorkout> {
  const { name, muscleGroup, templateId } = draft;
  const dueDay = draft.isRepeat
    ? null
    : selectDueDayOfTemplate(state, templateId);
  const programId = draft.programId ?? dueDay?.programId ?? null;
  const programDay = draft.programDay ?? dueDay?.day ?? null;
  // Read at the start, since the program can be restarted while a Preview is open.
  const enrollment = selectEnrollment(state, programId);
  const workout = createWorkout({
    id: newId(),
    startedAt: now,
    name,
    muscleGroup,
    templateId,
    programId,
    programDay,
    enrollmentId: enrollment?.id ?? null,
    bodyWeightKg: selectProfile(state).bodyWeightKg,
  });
  const plan = createPlan(
    suggestions ??
      getAllSuggestions(await readPreparedWorkout(sql, state, draft, now)),
  );
  await insertWorkouts(sql, [workout]);
  await updatePlan(sql, workout.id, EMPTY_PLAN, plan);
  return { workout, plan, sets: [] };
}

/**
 * Does nothing while another workout is in progress. Without `suggestions`,
 * which a Preview has already read for `draft`, it reads them.
 */
export function startWorkout(
  draft: WorkoutDraft,
  suggestions?: Suggestion[],
): AppThunk {
  return (dispatch, getState, { db, services: { now, newId }, runExclusive }) =>
    runExclusive(async () => {
      const state = getState();
      if (selectHasActiveWorkout(state)) return;
      const activeWorkout = await db.write((sql) =>
        insertActiveWorkout(
          { sql, state, now: now(), newId },
          draft,
          suggestions,
        ),
      );
      dispatch(workoutStarted(activeWorkout));
    });
}

export function noteActiveWorkout(note: string): AppThunk {
  return runTransaction(async (transaction) => [
    await storePlan(transaction, transaction.activeWorkout.plan, { note }),
  ]);
}

/** Gives the active workout the profile's body weight, and recomputes its calories. */
export function syncBodyWeight(): AppThunk {
  return runTransaction(async ({ sql, activeWorkout, state }) => {
    const { bodyWeightKg } = selectProfile(state);
    const { workout } = activeWorkout;
    if (bodyWeightKg === workout.bodyWeightKg) return [];
    await updateWorkout(sql, workout.id, { bodyWeightKg });
    // A change of settings does not restart the 12 hours.
    const stored = await changeWorkoutSets(
      sql,
      { workoutId: workout.id },
      workout.updatedAt,
    );
    return [planChanged({ activeWorkout: { ...activeWorkout, ...stored } })];
  });
}

async function writeDiscard({
  sql,
  activeWorkout,
  now,
}: Transaction): Promise<UnknownAction[]> {
  const workoutId = activeWorkout.workout.id;
  await markDiscarded(sql, workoutId, now);
  return [workoutClosed({ workoutId, state: "discarded" }), historyChanged()];
}

async function finishWorkout(
  transaction: Transaction,
  keepDayOpen: boolean,
): Promise<UnknownAction[]> {
  const { sql, activeWorkout, state, now } = transaction;
  const { workout, plan, sets } = activeWorkout;
  if (sets.length === 0) return writeDiscard(transaction);
  const { healthSync } = selectProfile(state);
  await markCompleted(sql, activeWorkout, {
    now,
    muscleGroup: selectMuscleGroup(state, workout, sets),
    healthSync,
    keepDayOpen,
  });
  // A repeat has the template's id but not its weights.
  const isRepeat = plan.items.some(
    ({ reasonCode }) =>
      reasonCode === "repeat" || reasonCode === "nearest_to_repeat",
  );
  await releasePlannedWeights(sql, state, {
    templateId: isRepeat ? null : workout.templateId,
    startedAt: workout.startedAt,
    sets,
    endedEarly: hasOpenSets(activeWorkout),
  });
  return [
    setupChanged(await readSetup(sql, ["enrollments", "templates"])),
    workoutClosed({ workoutId: workout.id, state: "completed" }),
    historyChanged(),
  ];
}

interface SaveOptions {
  keepDayOpen?: boolean;
  /** Set by a screen that shows the provisional sets. Without it they are dropped. */
  confirmsPacedSets?: boolean;
}

/** Completes the workout, or discards it if it has no sets. */
export function saveWorkout({
  keepDayOpen = false,
  confirmsPacedSets = false,
}: SaveOptions = {}): AppThunk {
  return runTransaction(async (transaction) =>
    finishWorkout(
      confirmsPacedSets ? transaction : await dropProvisionalSets(transaction),
      keepDayOpen,
    ),
  );
}

export function discardWorkout(): AppThunk {
  return runTransaction(writeDiscard);
}

export function discardWorkoutIfEmpty(): AppThunk {
  return runTransaction(async (transaction) =>
    transaction.activeWorkout.sets.length === 0
      ? writeDiscard(transaction)
      : [],
  );
}

async function finishIfExpired(
  transaction: Transaction,
): Promise<UnknownAction[]> {
  const { activeWorkout, now } = transaction;
  if (!hasExpired(activeWorkout.workout, now)) return [];
  const confirmed = await dropProvisionalSets(await logCountedSet(transaction));
  // Nobody can be asked, so a program day counts only with half of its working sets.
  return finishWorkout(
    confirmed,
    !hasHalfOfWorkingSets(confirmed.activeWorkout),
  );
}

/** The 12-hour rule. If the write fails the workout stays open, whole, and the next check tries again. */
export function closeExpiredWorkout(): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(runTransaction(finishIfExpired)).catch((error) =>
      services.logger.logError("workout.closeExpired", error),
    );
}

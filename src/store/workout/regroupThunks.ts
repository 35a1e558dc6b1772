import type { UnknownAction } from "@reduxjs/toolkit";
import { changeWorkoutSets } from "../../db/history/changeSets";
import { updatePlan } from "../../db/workout/plans";
import {
  regroupSets,
  type Regrouping,
} from "../../training/history/regroupSets";
import { getCountedDraft } from "../../training/sensor/sensedDraft";
import { createDefaultItem } from "../../training/templates/templates";
import type {
  LoggedSet,
  Plan,
  PlanItem,
  PlannedSet,
} from "../../training/types";
import {
  continueAtGroup,
  continueAtItem,
} from "../../training/workout/arrangement";
import { createDraft } from "../../training/workout/draft/setDraft";
import type { SetDrafts } from "../../training/workout/draft/types";
import {
  appendExercises,
  getCurrentPlannedSet,
  getPlannedSet,
  hasOpenSets,
  type Progress,
} from "../../training/workout/plan";
import {
  assignPlannedSet,
  findItem,
  withSetVacated,
} from "../../training/workout/regroupPlan";
import { withoutRest } from "../../training/workout/rest";
import { selectExerciseGetter } from "../profile/selectors";
import type { AppThunk, RootState } from "../types";
import { selectCurrentSet, selectDraft } from "./selectors";
import { setCorrected } from "./slice";
import { readTrainer } from "./trainer";
import { runTransaction, type Transaction } from "./transaction";

/** The current set, if the sensor has counted reps in it. */
function selectSetInProgress(state: RootState): PlannedSet | null {
  return getCountedDraft(selectDraft(state)) && selectCurrentSet(state);
}

/** Returns the plan's item for `exerciseId`, which is appended without sets if there is none. */
async function ensureItem(
  { sql, activeWorkout, state, now }: Transaction,
  exerciseId: string,
): Promise<{ plan: Plan; item: PlanItem }> {
  const item = findItem(activeWorkout, exerciseId);
  if (item) return { plan: activeWorkout.plan, item };
  const suggest = await readTrainer(sql, state, [exerciseId], now);
  const exercise = selectExerciseGetter(state)(exerciseId);
  const plan = appendExercises(activeWorkout.plan, [
    { ...suggest(createDefaultItem(exercise)), sets: [] },
  ]);
  return { plan, item: plan.items.at(-1) as PlanItem };
}

/** Gives a split-off or moved `set` a planned set. `source` is the one that its reps came from. */
async function planSet(
  transaction: Transaction,
  set: LoggedSet,
  source: PlannedSet,
): Promise<{ plan: Plan; set: LoggedSet; itemId: number }> {
  const { activeWorkout, state } = transaction;
  if (set.plannedSetId !== null)
    return { plan: activeWorkout.plan, set, itemId: source.itemId };
  const { plan: planWithItem, item } = await ensureItem(
    transaction,
    set.exerciseId,
  );
  const { plan, plannedSetId } = assignPlannedSet(
    { ...activeWorkout, plan: planWithItem },
    set,
    { ...source, itemId: item.id },
    selectSetInProgress(state)?.itemId === item.id ? 1 : 0,
  );
  const { id: itemId, supersetId } = item;
  return { plan, set: { ...set, plannedSetId, supersetId }, itemId };
}

/** Moves the count of the set in progress to whichever set of its exercise is now current. */
function carryDraft(state: RootState, progress: Progress): SetDrafts {
  const from = selectSetInProgress(state);
  const to = getCurrentPlannedSet(progress);
  const draft = selectDraft(state);
  return from && to && draft
    ? { [from.id]: createDraft(from.target), [to.id]: draft }
    : {};
}

/** The workout continues with the set in progress, or else with the first of `itemIds` that is unfinished. */
function continueWorkout(
  state: RootState,
  progress: Progress,
  itemIds: readonly number[],
): Plan {
  if (!hasOpenSets(progress)) return withoutRest(progress.plan);
  const setInProgress = selectSetInProgress(state);
  if (setInProgress) return continueAtItem(progress, setInProgress.itemId);
  const itemId = itemIds.find((id) => hasOpenSets(progress, id));
  return continueAtGroup(
    progress.plan,
    itemId ?? selectCurrentSet(state)?.itemId,
  );
}

async function writeRegrouping(
  transaction: Transaction,
  setId: string,
  regrouping: Regrouping,
): Promise<UnknownAction[]> {
  const { sql, activeWorkout, state, now, newId } = transaction;
  const { workout, sets } = activeWorkout;
  const { put, remove } = regroupSets(sets, setId, regrouping, {
    getExercise: selectExerciseGetter(state),
    newId,
  });
  const [receiving, ...others] = put;
  const sourceId = sets.find(({ id }) => id === setId)?.plannedSetId;
  const source = getPlannedSet(activeWorkout.plan, sourceId);
  if (!receiving || !source) return [];

  // A planned set must be stored for as long as a logged set refers to it.
  const planned = await planSet(transaction, receiving, source);
  await updatePlan(sql, workout.id, activeWorkout.plan, planned.plan);
  const stored = await changeWorkoutSets(
    sql,
    { workoutId: workout.id, put: [planned.set, ...others], remove },
    now,
  );
  const vacated = withSetVacated({ ...stored, plan: planned.plan }, source);
  const plan = continueWorkout(state, { ...stored, plan: vacated }, [
    planned.itemId,
    source.itemId,
  ]);
  await updatePlan(sql, workout.id, planned.plan, plan);

  const regrouped = { ...stored, plan };
  const drafts = carryDraft(state, regrouped);
  return [setCorrected({ activeWorkout: regrouped, drafts, records: [] })];
}

/** Joins, splits or moves a logged set of the active workout. */
export function regroupSet(setId: string, regrouping: Regrouping): AppThunk {
  return runTransaction((transaction) =>
    writeRegrouping(transaction, setId, regrouping),
  );
}

import { createSelector } from "@reduxjs/toolkit";
import type { Exercise } from "../../catalog/types";
import type { AdaptationContext } from "../../training/progression/adaptSets";
import { isUnloaded } from "../../training/sensor/sensedDraft";
import type {
  ActiveWorkout,
  Instant,
  NewRecord,
  PlanItem,
  PlannedSet,
  Rest,
  SetValues,
} from "../../training/types";
import {
  createDraft,
  getDraftValues,
  reduceDraft,
} from "../../training/workout/draft/setDraft";
import type { RunningTimer } from "../../training/workout/draft/timed";
import type {
  SensedDraft,
  SetDraft,
  SetTimer,
} from "../../training/workout/draft/types";
import {
  getItem,
  getLatestPlannedSet,
  getOpenSets,
} from "../../training/workout/plan";
import {
  findDropSetWeight,
  getPrefilledSet,
} from "../../training/workout/prefill";
import {
  getSetOrdinal,
  getSupersetRound,
  hasRestBetween,
  type Ordinal,
} from "../../training/workout/setPosition";
import {
  selectDial,
  selectExerciseGetter,
  selectUnits,
} from "../profile/selectors";
import { selectSensedDialKg } from "../sensor/selectors";
import type { RootState } from "../types";

/** An open set, with its prefilled target and weight. */
export interface UpcomingSet extends PlannedSet, Ordinal {
  item: PlanItem;
  exercise: Exercise;
  round: Ordinal | null;
  /** It directly follows another set: it is a drop set, later in a superset round, or after a rest of 0 s. */
  startsWithoutRest: boolean;
  isLastOfItem: boolean;
  isLastOfWorkout: boolean;
}

export function selectActiveWorkout(state: RootState): ActiveWorkout | null {
  return state.workout.activeWorkout;
}

export function selectHasActiveWorkout(state: RootState): boolean {
  return selectActiveWorkout(state) !== null;
}

export function selectRest(state: RootState): Rest | null {
  return selectActiveWorkout(state)?.plan.rest ?? null;
}

export function selectRestDeadline(state: RootState): Instant | null {
  return selectRest(state)?.deadline ?? null;
}

export const selectAdaptationContextGetter: (
  state: RootState,
) => (item: PlanItem) => AdaptationContext & { exercise: Exercise } =
  createSelector(
    [selectExerciseGetter, selectDial, selectUnits],
    (getExercise, dial, units) =>
      ({ exerciseId, reasonCode }: PlanItem) => ({
        exercise: getExercise(exerciseId),
        dial,
        units,
        reasonCode,
      }),
  );

/** Returns a function that describes the open set `plannedSetId`, or gives null for any other. */
export const selectUpcomingSetGetter: (
  state: RootState,
) => (plannedSetId: number | undefined) => UpcomingSet | null = createSelector(
  [selectActiveWorkout, selectAdaptationContextGetter],
  (activeWorkout, getContext) => (plannedSetId: number | undefined) => {
    if (!activeWorkout) return null;
    const { plan } = activeWorkout;
    const openSets = getOpenSets(activeWorkout);
    const set = openSets.find(({ id }) => id === plannedSetId);
    const item = set && getItem(plan, set.itemId);
    if (!set || !item) return null;
    const context = getContext(item);
    const previous =
      openSets[openSets.indexOf(set) - 1] ?? getLatestPlannedSet(activeWorkout);
    return {
      ...getPrefilledSet(activeWorkout, set, context),
      ...getSetOrdinal(plan, set),
      item,
      exercise: context.exercise,
      round: getSupersetRound(plan, set),
      startsWithoutRest:
        previous !== undefined &&
        (previous.restSec === 0 || !hasRestBetween(plan, previous, set)),
      isLastOfItem: set === getOpenSets(activeWorkout, item.id).at(-1),
      isLastOfWorkout: set === openSets.at(-1),
    };
  },
);

function createUpcomingSetSelector(
  index: number,
): (state: RootState) => UpcomingSet | null {
  return createSelector(
    [selectActiveWorkout, selectUpcomingSetGetter],
    (activeWorkout, getUpcomingSet) =>
      activeWorkout && getUpcomingSet(getOpenSets(activeWorkout)[index]?.id),
  );
}

/** The set being done, or during a rest the one that comes next. */
export const selectCurrentSet = createUpcomingSetSelector(0);

/** The set after the one of `selectCurrentSet`. */
export const selectFollowingSet = createUpcomingSetSelector(1);

/** The current set's draft, at the dial's reading while the sensor is live. */
export const selectDraft: (state: RootState) => SetDraft | null =
  createSelector(
    [
      selectCurrentSet,
      (state: RootState) => state.workout.drafts,
      selectSensedDialKg,
    ],
    (set, drafts, dialKg) => {
      if (!set) return null;
      const draft = drafts[set.id] ?? createDraft(set.target);
      return dialKg === null
        ? draft
        : reduceDraft(draft, { type: "dialRead", dialKg }, set);
    },
  );

/** The sensor's part in the current set, which outlasts a lost connection. */
export function selectSensedDraft(state: RootState): SensedDraft | null {
  const draft = selectDraft(state);
  return draft?.mode === "sensed" ? draft : null;
}

/** The sensed draft, for as long as the sensor is counting into it. */
export function selectCountingDraft(state: RootState): SensedDraft | null {
  const draft = selectSensedDraft(state);
  return draft && !isUnloaded(draft) && selectSensedDialKg(state) !== null
    ? draft
    : null;
}

/** Null unless the current set is timed. */
export function selectSetTimer(state: RootState): SetTimer | null {
  const draft = selectDraft(state);
  return draft?.mode === "timed" ? draft.timer : null;
}

/** The values in the Player's fields. */
export const selectSetValues: (state: RootState) => SetValues | null =
  createSelector(
    [selectCurrentSet, selectDraft, selectDial, selectSensedDialKg],
    (set, draft, dial, dialKg) =>
      set && draft && getDraftValues(draft, set, dial, dialKg !== null),
  );

export interface TargetedTimer extends RunningTimer {
  targetSec: number;
  /** Null unless the exercise is one-sided. */
  side: "first" | "second" | null;
}

export const selectRunningTimer: (state: RootState) => TargetedTimer | null =
  createSelector(
    [selectCurrentSet, selectSetTimer, selectSetValues],
    (set, timer, values): TargetedTimer | null => {
      if (!set || timer?.status !== "running") return null;
      const side = timer.firstSideSec === null ? "first" : "second";
      return {
        ...timer,
        targetSec: values?.seconds ?? 0,
        side: set.exercise.perSide ? side : null,
      };
    },
  );

/** A record that the latest set broke. */
export function selectFreshRecord(state: RootState): NewRecord | undefined {
  return state.workout.freshRecords[0];
}

/** Whether `setId` broke a record, and is the latest set or in its superset round. */
export function selectIsFreshRecord(state: RootState, setId: string): boolean {
  return state.workout.freshRecords.some((record) => record.setId === setId);
}

/** Null unless `setId` is the latest logged set, no drop set is due, and an easier step exists. */
export function selectDropSetWeightKg(
  state: RootState,
  setId: string,
): number | null {
  const activeWorkout = selectActiveWorkout(state);
  const set = activeWorkout?.sets.at(-1);
  if (!activeWorkout || set?.id !== setId || set.kind === "warmup") return null;
  if (selectCurrentSet(state)?.kind === "drop") return null;
  const itemId = getLatestPlannedSet(activeWorkout)?.itemId;
  const item = itemId !== undefined && getItem(activeWorkout.plan, itemId);
  return item
    ? findDropSetWeight(set, selectAdaptationContextGetter(state)(item))
    : null;
}

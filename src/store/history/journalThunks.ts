import { changeWorkoutSets, type SetChange } from "../../db/history/changeSets";
import { deleteWorkouts } from "../../db/history/deleteWorkouts";
import { readWorkoutWithSets } from "../../db/history/reports";
import type { Sql } from "../../db/sql";
import type { WorkoutWithSets } from "../../db/history/storedTotals";
import {
  insertWorkouts,
  readStartTimesSince,
  updateWorkout,
} from "../../db/history/workouts";
import { updatePlan } from "../../db/workout/plans";
import type { Services } from "../../services/types";
import { withCorrection } from "../../training/workout/corrections";
import {
  regroupSets,
  type Regrouping,
} from "../../training/history/regroupSets";
import { clamp } from "../../training/limits";
import {
  getCommonGroup,
  createLateSets,
  type SetDetails,
  type TypedSet,
} from "../../training/history/pastWorkouts";
import { createPastPlan } from "../../training/history/pastPlan";
import {
  avoidStartTimes,
  getCorrectedTiming,
  getTiming,
  type When,
} from "../../training/history/timing";
import type {
  LoggedSet,
  SetResult,
  Template,
  Workout,
} from "../../training/types";
import { getEndTime, createWorkout } from "../../training/workout/lifecycle";
import { EMPTY_PLAN } from "../../training/workout/plan";
import { normalizeName } from "../../utils/text";
import { historyChanged } from "../reads";
import { selectExerciseGetter, selectProfile } from "../profile/selectors";
import { setupChanged, type Setup } from "../profile/slice";
import { readSetup } from "../profile/thunks";
import {
  rebuildPendingPlan,
  releasePlannedWeights,
} from "../templates/planNext";
import type { AppThunk, RootState } from "../types";
import { loadWorkoutReport } from "./reads";

/** `write` returns the parts of the setup that it changed, if any. */
function changeHistory(
  write: (
    sql: Sql,
    services: Services,
    state: RootState,
  ) => Promise<Partial<Setup> | void>,
): AppThunk {
  return async (dispatch, getState, { db, services }) => {
    const setup = await db.write((sql) => write(sql, services, getState()));
    if (setup) dispatch(setupChanged(setup));
    dispatch(historyChanged());
  };
}

type Edit = Omit<SetChange, "workoutId"> & { patch?: Partial<Workout> };

/** Works from the workout as stored, since a screen's copy may be an edit behind. */
function editWorkout(
  workoutId: string,
  edit: (stored: WorkoutWithSets, services: Services) => Edit,
): AppThunk {
  return async (dispatch, getState, { db, services }) => {
    const setup = await db.write(async (sql) => {
      const stored = await readWorkoutWithSets(sql, workoutId);
      if (stored?.workout.state !== "completed") return;
      const { patch, ...change } = edit(stored, services);
      if (patch) await updateWorkout(sql, workoutId, patch);
      if (change.put?.length || change.remove?.length) {
        const patched = { ...stored, workout: { ...stored.workout, ...patch } };
        await changeWorkoutSets(
          sql,
          { workoutId, ...change, stored: patched },
          services.now(),
        );
        const parts: (keyof Setup)[] = [];
        if (await rebuildPendingPlan(sql, getState(), workoutId))
          parts.push("templates");
        if (patch && stored.workout.enrollmentId) parts.push("enrollments");
        return readSetup(sql, parts);
      }
    });
    if (setup) dispatch(setupChanged(setup));
    dispatch(historyChanged());
    await dispatch(loadWorkoutReport(workoutId));
  };
}

export function editJournalSet(
  workoutId: string,
  setId: string,
  { rpe, ...correction }: Partial<SetDetails>,
): AppThunk {
  return editWorkout(workoutId, ({ sets }) => ({
    put: sets
      .filter((set) => set.id === setId)
      .map((set) => withCorrection(set, correction))
      .map((set) =>
        rpe === undefined || rpe === set.rpe ? set : { ...set, rpe },
      )
      .filter((corrected) => !sets.includes(corrected)),
  }));
}

/** The new set is a working set unless `values` says otherwise, and joins its exercise's superset. */
export function addJournalSet(
  workoutId: string,
  exerciseId: string,
  values: SetResult & Partial<SetDetails>,
): AppThunk {
  return editWorkout(workoutId, ({ workout, sets }, services) => {
    const previousSet = sets.findLast((set) => set.exerciseId === exerciseId);
    const set: TypedSet = {
      kind: "working",
      rpe: null,
      ...values,
      id: services.newId(),
      exerciseId,
      supersetId: previousSet?.supersetId ?? null,
    };
    return { put: createLateSets([set], workout, sets) };
  });
}

export function regroupJournalSet(
  workoutId: string,
  setId: string,
  regrouping: Regrouping,
): AppThunk {
  return (dispatch, getState) => {
    const getExercise = selectExerciseGetter(getState());
    return dispatch(
      editWorkout(workoutId, ({ sets }, { newId }) =>
        regroupSets(sets, setId, regrouping, { getExercise, newId }),
      ),
    );
  };
}

/** A workout keeps its last set: to lose that, delete the workout. */
export function deleteJournalSet(workoutId: string, setId: string): AppThunk {
  return editWorkout(workoutId, ({ sets }) => ({
    remove: sets.length > 1 ? [setId] : [],
  }));
}

export function restoreJournalSet(set: LoggedSet): AppThunk {
  return editWorkout(set.workoutId, ({ workout, sets }) => {
    // Since the deletion, the date may have moved or a new set taken its place.
    const completedAt = clamp(set.completedAt, {
      min: workout.startedAt,
      max: getEndTime(workout, sets),
    });
    const others = sets.filter(({ id }) => id !== set.id);
    const displaced = others.some(({ sequence }) => sequence === set.sequence)
      ? others.filter(({ sequence }) => sequence >= set.sequence)
      : [];
    return {
      put: [
        { ...set, completedAt },
        ...displaced.map((other) => ({
          ...other,
          sequence: other.sequence + 1,
        })),
      ],
    };
  });
}

/** Holds only the fields that change. An empty name restores the default one. */
export type WorkoutCorrection = Partial<When> & { name?: string };

export function correctWorkout(
  workoutId: string,
  { name, ...when }: WorkoutCorrection,
): AppThunk {
  return editWorkout(workoutId, ({ workout, sets }, services) => {
    const renaming =
      name === undefined
        ? undefined
        : { name: normalizeName(name) || null, editedAt: services.now() };
    const timing = getCorrectedTiming(workout, when);
    const shift = timing.startedAt - workout.startedAt;
    if (shift === 0 && timing.endedAt === workout.endedAt)
      return { patch: renaming };
    return {
      patch: { ...renaming, ...timing },
      put: sets.map((set) => ({
        ...set,
        completedAt: Math.min(set.completedAt + shift, timing.endedAt),
      })),
    };
  });
}

export function deleteWorkout(workoutId: string): AppThunk {
  return changeHistory(async (sql) => {
    await deleteWorkouts(sql, [workoutId]);
    return readSetup(sql, ["enrollments"]);
  });
}

export interface PastWorkout extends When {
  id: string;
  /** The template that it followed, if any. */
  template?: Template;
  sets: TypedSet[];
}

export function logPastWorkout({
  id,
  template,
  sets,
  ...when
}: PastWorkout): AppThunk {
  return changeHistory(async (sql, services, state) => {
    const now = services.now();
    const { healthSync } = selectProfile(state);
    const getExercise = selectExerciseGetter(state);
    const workout = createWorkout({
      id,
      state: "completed",
      healthSyncState: healthSync ? "pending" : "off",
      name: template?.source === "user" ? template.name : null,
      templateId: template?.id ?? null,
      muscleGroup:
        template?.muscleGroup ??
        getCommonGroup(
          sets.map((set) => getExercise(set.exerciseId).muscleGroup),
        ),
      ...avoidStartTimes(
        getTiming(when),
        await readStartTimesSince(sql, when.day),
      ),
    });
    await insertWorkouts(sql, [workout]);
    await updatePlan(sql, id, EMPTY_PLAN, createPastPlan(sets));
    const put = createLateSets(sets, workout, []);
    await changeWorkoutSets(sql, { workoutId: id, put }, now, "completion");
    await releasePlannedWeights(sql, state, {
      templateId: workout.templateId,
      startedAt: workout.startedAt,
      sets,
      endedEarly: false,
    });
    return readSetup(sql, ["templates"]);
  });
}

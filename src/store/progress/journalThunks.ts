import { changeWorkoutSets, type SetChange } from "../../db/changeSets";
import { deleteWorkouts } from "../../db/deleteWorkouts";
import { readWorkoutWithSets } from "../../db/reports";
import type { Sql } from "../../db/sql";
import type { WorkoutWithSets } from "../../db/storedTotals";
import { releasePlannedWeights } from "../../db/templates";
import { insertWorkouts, updateWorkout } from "../../db/workouts";
import type { Services } from "../../services/types";
import { withCorrection } from "../../training/corrections";
import { clamp } from "../../training/limits";
import {
  commonGroup,
  lateSets,
  movedTo,
  timingOf,
  type TypedSet,
  type When,
} from "../../training/pastWorkouts";
import type {
  Lift,
  LocalDay,
  LoggedSet,
  Template,
  Workout,
} from "../../training/types";
import { endOf, newWorkout } from "../../training/workoutLife";
import { historyChanged } from "../reads";
import {
  selectExerciseOf,
  selectOwnTemplates,
  selectProfile,
} from "../setup/selectors";
import { setupChanged, type Setup } from "../setup/slice";
import { readSetup } from "../setup/thunks";
import type { AppThunk, RootState } from "../types";
import { loadWorkoutReport } from "./reads";
import { workoutEdited } from "./refreshAfterEdit";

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
  return async (dispatch, _getState, { db, services }) => {
    await db.write(async (sql) => {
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
      }
    });
    dispatch(workoutEdited());
    await dispatch(loadWorkoutReport(workoutId, { forceRefetch: true }));
  };
}

export function editJournalSet(
  workoutId: string,
  setId: string,
  lift: Lift,
): AppThunk {
  return editWorkout(workoutId, ({ sets }) => ({
    put: sets
      .filter((set) => set.id === setId)
      .map((set) => withCorrection(set, lift))
      .filter((corrected) => !sets.includes(corrected)),
  }));
}

export function addJournalSet(
  workoutId: string,
  exerciseId: string,
  lift: Lift,
): AppThunk {
  return editWorkout(workoutId, ({ workout, sets }, services) => ({
    put: lateSets(
      [{ ...lift, exerciseId, id: services.newId() }],
      workout,
      sets,
    ),
  }));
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
      max: endOf(workout, sets),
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

export function moveWorkout(workoutId: string, day: LocalDay): AppThunk {
  return editWorkout(workoutId, ({ workout, sets }, services) => {
    if (day === workout.localDay) return {};
    const patch = movedTo(workout, day, services.now());
    const shift = patch.startedAt - workout.startedAt;
    return {
      patch,
      put: sets.map((set) => ({
        ...set,
        completedAt: set.completedAt + shift,
      })),
    };
  });
}

export function deleteWorkout(workoutId: string): AppThunk {
  return changeHistory((sql) => deleteWorkouts(sql, [workoutId]));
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
    const { bodyWeightKg, healthSync } = selectProfile(state);
    const exerciseOf = selectExerciseOf(state);
    const workout = newWorkout({
      id,
      state: "completed",
      bodyWeightKg,
      healthSyncState: healthSync ? "pending" : "off",
      name: template?.source === "user" ? template.name : null,
      templateId: template?.id ?? null,
      muscleGroup:
        template?.muscleGroup ??
        commonGroup(sets.map((set) => exerciseOf(set.exerciseId).muscleGroup)),
      ...timingOf(when, now),
    });
    await insertWorkouts(sql, [workout]);
    const put = lateSets(sets, workout, []);
    await changeWorkoutSets(sql, { workoutId: id, put }, now, "completion");
    await releasePlannedWeights(sql, selectOwnTemplates(state), {
      templateId: workout.templateId,
      sets,
      endedEarly: false,
    });
    return readSetup(sql, ["templates"]);
  });
}

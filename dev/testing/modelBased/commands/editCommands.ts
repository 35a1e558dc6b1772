import assert from "node:assert/strict";
import {
  addJournalSet,
  deleteJournalSet,
  deleteWorkout,
  editJournalSet,
} from "../../../../src/store/history/journalThunks";
import { correctSet, undoSet } from "../../../../src/store/workout/setThunks";
import {
  applySetEdit,
  correctModelSet,
  type Model,
  type ModelLift,
  type ModelWorkout,
  type WorkoutReference,
} from "../model";
import { createRandomLift, EXERCISE_IDS, pickRandom } from "./randomValues";
import type { Command, CommandFactory, Random } from "./types";

/** One logged set, by its keys in the model and its ids in the database. */
interface SetReference extends WorkoutReference {
  setKey: number;
  exerciseId: string;
  workoutId: string;
  setId: string;
}

/** Returns a factory that targets a random set of a workout in `workoutState`. */
export function targetRandomSet(
  workoutState: ModelWorkout["state"],
  createCommand: (target: SetReference, random: Random) => Command,
): CommandFactory {
  return ({ model, tables, random }) => {
    const candidates = model.workouts.filter(
      ({ state, sets }) => state === workoutState && sets.length > 0,
    );
    if (candidates.length === 0) return undefined;
    const workout = pickRandom(candidates, random);
    const set = pickRandom(workout.sets, random);

    const workoutId = tables.workouts[model.workouts.indexOf(workout)]?.id;
    const storedSets = tables.sets.filter((row) => row.workoutId === workoutId);
    const setId = storedSets[workout.sets.indexOf(set)]?.id;
    assert(workoutId && setId, `Model set ${set.key} has no database row.`);
    return createCommand(
      {
        workoutKey: workout.key,
        workoutState,
        setKey: set.key,
        exerciseId: set.exerciseId,
        workoutId,
        setId,
      },
      random,
    );
  };
}

function applyCorrection(
  model: Model,
  target: SetReference,
  lift: ModelLift,
): void {
  applySetEdit(model, target, ({ sets }) =>
    sets.map((set) =>
      set.key === target.setKey ? correctModelSet(set, lift) : set,
    ),
  );
}

export const EDIT_COMMANDS = {
  correctSet: targetRandomSet("in_progress", (target, random) => {
    const lift = createRandomLift(target.exerciseId, random);
    return {
      thunk: correctSet(target.setId, lift),
      updateModel: (model) => applyCorrection(model, target, lift),
    };
  }),
  undoSet: targetRandomSet("in_progress", (target) => ({
    thunk: undoSet(target.setId),
    updateModel: (model) =>
      applySetEdit(model, target, ({ sets }) =>
        sets.filter(({ key }) => key !== target.setKey),
      ),
  })),
  editJournalSet: targetRandomSet("completed", (target, random) => {
    const lift = createRandomLift(target.exerciseId, random);
    return {
      thunk: editJournalSet(target.workoutId, target.setId, lift),
      updateModel: (model) => applyCorrection(model, target, lift),
    };
  }),
  addJournalSet: targetRandomSet("completed", (target, random) => {
    const exerciseId = pickRandom(EXERCISE_IDS, random);
    const lift = createRandomLift(exerciseId, random);
    return {
      thunk: addJournalSet(target.workoutId, exerciseId, lift),
      updateModel: (model) =>
        applySetEdit(model, target, ({ sets, endedAt }) => {
          assert(endedAt !== null, "A completed workout requires endedAt.");
          const key = model.nextKey++;
          return [
            ...sets,
            {
              ...lift,
              key,
              exerciseId,
              source: "manual",
              completedAt: endedAt,
            },
          ];
        }),
    };
  }),
  deleteJournalSet: targetRandomSet("completed", (target) => ({
    thunk: deleteJournalSet(target.workoutId, target.setId),
    updateModel: (model) =>
      applySetEdit(model, target, ({ sets }) =>
        sets.length > 1
          ? sets.filter(({ key }) => key !== target.setKey)
          : sets,
      ),
  })),
  deleteWorkout: targetRandomSet("completed", ({ workoutKey, workoutId }) => ({
    thunk: deleteWorkout(workoutId),
    updateModel(model) {
      model.workouts = model.workouts.filter(({ key }) => key !== workoutKey);
    },
  })),
} satisfies Record<string, CommandFactory>;

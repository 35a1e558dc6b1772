import assert from "node:assert/strict";
import type { AppThunk } from "../../../../src/store/types";
import {
  discardWorkout,
  saveWorkout,
  startWorkout,
} from "../../../../src/store/workout/lifeThunks";
import {
  challengeOutline,
  EMPTY_OUTLINE,
} from "../../../../src/store/workout/outline";
import * as planThunks from "../../../../src/store/workout/planThunks";
import {
  selectEntry,
  selectSetToDo,
  selectTally,
} from "../../../../src/store/workout/selectors";
import {
  completeSet,
  enterValues,
} from "../../../../src/store/workout/setThunks";
import { trainerItem } from "../../../../src/training/templates";
import {
  applyDiscard,
  applyLiveWrite,
  applyLogSet,
  applySave,
  applyStart,
} from "../model";
import { EXERCISE_IDS, pickRandom, REP_COUNTS } from "./randomValues";
import type { Command, CommandContext, CommandFactory } from "./types";

/** Starts a custom workout, the current challenge day or the previous one. */
function createStartCommand({ app, model, random }: CommandContext): Command {
  const enrollment = model.enrollments.at(-1);
  if (!enrollment || enrollment.status === "abandoned" || random() < 0.3) {
    const setCounts = pickRandom([[], [3], [2, 3], [1, 2, 3]], random);
    const items = setCounts.map((setCount) =>
      trainerItem(pickRandom(EXERCISE_IDS, random), setCount),
    );
    return {
      thunk: startWorkout({ ...EMPTY_OUTLINE, items }),
      updateModel: (next) => applyStart(next, null),
    };
  }
  const { currentDay } = enrollment;
  const day = random() < 0.3 ? Math.max(1, currentDay - 1) : currentDay;
  return {
    thunk: startWorkout(app.select((state) => challengeOutline(state, day))),
    updateModel: (next) =>
      applyStart(next, { enrollmentIndex: next.enrollments.length - 1, day }),
  };
}

/** The expected set is the one displayed at the time of the tap. */
function createCompleteSetCommand({
  app,
}: CommandContext): Command | undefined {
  const set = app.select(selectSetToDo);
  const entry = app.select(selectEntry);
  if (!set || !entry) return undefined;
  const thunk = completeSet(set.slot);

  const tally = app.select(selectTally);
  if (tally?.counted === 0 && tally.repOffset === null && entry.reps === 0) {
    // An empty sensor set is never logged. After a dial change the tap starts the rest.
    return tally.splitFrom === null
      ? { thunk }
      : { thunk, updateModel: applyLiveWrite };
  }
  return {
    thunk,
    updateModel: (model) =>
      applyLogSet(model, { ...entry, exerciseId: set.exercise.id }),
  };
}

/** Returns a factory that changes a random item of the live plan. */
function targetRandomItem(
  createThunk: (itemId: number) => AppThunk,
): CommandFactory {
  return ({ app, random }) => {
    const { items } = app.getLiveWorkout().plan;
    if (items.length === 0) return undefined;
    const thunk = createThunk(pickRandom(items, random).id);
    return { thunk, updateModel: applyLiveWrite };
  };
}

function pickUnplannedExerciseId({
  app,
  random,
}: CommandContext): string | undefined {
  const { items } = app.getLiveWorkout().plan;
  const candidates = EXERCISE_IDS.filter((id) =>
    items.every(({ exerciseId }) => exerciseId !== id),
  );
  return candidates.length > 0 ? pickRandom(candidates, random) : undefined;
}

/** All but `startWorkout` require a workout in progress. */
export const WORKOUT_COMMANDS = {
  startWorkout: createStartCommand,
  completeSet: createCompleteSetCommand,
  enterAndCompleteSet(context) {
    const { app, random } = context;
    const set = app.select(selectSetToDo);
    if (!set) return undefined;
    const reps = pickRandom(REP_COUNTS, random);
    const weightKg = pickRandom(set.steps, random);
    void app.dispatch(enterValues({ reps, weightKg }));
    const entry = app.select(selectEntry);
    assert.deepEqual([entry?.reps, entry?.weightKg], [reps, weightKg]);
    return createCompleteSetCommand(context);
  },
  skipSet({ app }) {
    const set = app.select(selectSetToDo);
    if (!set) return undefined;
    return { thunk: planThunks.skipSet(set.slot), updateModel: applyLiveWrite };
  },
  skipExercise: targetRandomItem(planThunks.skipExercise),
  jumpToExercise: targetRandomItem(planThunks.jumpToExercise),
  addSet: targetRandomItem(planThunks.addSet),
  swapExercise(context) {
    const exerciseId = pickUnplannedExerciseId(context);
    if (!exerciseId) return undefined;
    const createCommand = targetRandomItem((itemId) =>
      planThunks.swapExercise(itemId, exerciseId),
    );
    return createCommand(context);
  },
  addExercise(context) {
    const exerciseId = pickUnplannedExerciseId(context);
    if (!exerciseId) return undefined;
    const thunk = planThunks.addExercise(exerciseId);
    return { thunk, updateModel: applyLiveWrite };
  },
  skipRest: () => ({
    thunk: planThunks.skipRest(),
    updateModel: applyLiveWrite,
  }),
  setRestLength: ({ random }) => ({
    thunk: planThunks.setRestLength(pickRandom([0, 45, 999], random)),
    updateModel: applyLiveWrite,
  }),
  checkRest: () => ({ thunk: planThunks.checkRest() }),
  saveWorkout({ random }) {
    const keepDayOpen = random() < 0.3;
    return {
      thunk: saveWorkout({ keepDayOpen }),
      updateModel: (model) => applySave(model, keepDayOpen),
    };
  },
  discardWorkout: () => ({
    thunk: discardWorkout(),
    updateModel: applyDiscard,
  }),
} satisfies Record<string, CommandFactory>;

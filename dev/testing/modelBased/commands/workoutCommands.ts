import assert from "node:assert/strict";
import {
  discardWorkout,
  saveWorkout,
  startWorkout,
} from "../../../../src/store/workout/lifecycleThunks";
import {
  selectProgramDraft,
  EMPTY_WORKOUT_DRAFT,
} from "../../../../src/store/templates/workoutDraft";
import {
  selectDial,
  selectExerciseGetter,
} from "../../../../src/store/profile/selectors";
import {
  controlTimer,
  enterValues,
} from "../../../../src/store/workout/draftThunks";
import {
  checkRest,
  setRestLength,
  skipRest,
} from "../../../../src/store/workout/restThunks";
import {
  selectCurrentSet,
  selectRest,
  selectSensedDraft,
  selectSetTimer,
  selectSetValues,
} from "../../../../src/store/workout/selectors";
import { completeSet } from "../../../../src/store/workout/setThunks";
import { createRange } from "../../../../src/training/templates/ranges";
import { createTemplateItem } from "../../../../src/training/templates/templates";
import {
  applyDiscard,
  applyActiveWrite,
  applyLogSet,
  applySave,
  applyStart,
} from "../model";
import { findEnrollmentIndex, listDoneDays } from "../programModel";
import { EXERCISE_IDS, AMOUNTS, pickRandom } from "./randomValues";
import type { Command, CommandContext, CommandFactory } from "./types";

const MAX_HOLD_SEC = 3600;

/** Starts a custom workout, a program's due day or the day before it. */
function createStartCommand(context: CommandContext): Command {
  const { app, model, random } = context;
  const programId = model.enrollments.at(random() < 0.5 ? 0 : -1)?.programId;
  if (!programId || random() < 0.3) {
    const setCounts = pickRandom([[], [3], [2, 3], [1, 2, 3]], random);
    const items = setCounts.map((setCount) => {
      const id = pickRandom(EXERCISE_IDS, random);
      const { metric } = app.select(selectExerciseGetter)(id);
      return {
        ...createTemplateItem(id, setCount, createRange(metric, 10)),
        restSec: pickRandom([null, 90], random),
        supersetId: pickRandom([null, 1], random),
      };
    });
    return {
      thunk: startWorkout({ ...EMPTY_WORKOUT_DRAFT, items }),
      updateModel: (next) => applyStart(next, null),
    };
  }
  const doneDays = listDoneDays(model, findEnrollmentIndex(model, programId));
  const dueDay = Math.max(0, ...doneDays) + 1;
  const day = random() < 0.3 ? Math.max(1, dueDay - 1) : dueDay;
  const draft = app.select((state) =>
    selectProgramDraft(state, programId, day),
  );
  // A completed challenge has no due day.
  if (!draft) return createStartCommand(context);
  return {
    thunk: startWorkout(draft),
    updateModel: (next) =>
      applyStart(next, {
        enrollmentIndex: findEnrollmentIndex(next, programId),
        day,
        completesDay: false,
      }),
  };
}

/** The expected set is the one displayed at the time of the tap. */
function createCompleteSetCommand({
  app,
  model: { now },
}: CommandContext): Command | undefined {
  const set = app.select(selectCurrentSet);
  const entry = app.select(selectSetValues);
  if (!set || !entry) return undefined;
  const thunk = completeSet(set.id);

  const draft = app.select(selectSensedDraft);
  if (draft?.count === 0 && draft.enteredReps === null && entry.reps === 0) {
    // An empty sensor set is never logged. After a dial change the tap starts the rest.
    return draft.splitFromId === null
      ? { thunk }
      : { thunk, updateModel: applyActiveWrite };
  }

  const expected = { ...entry, kind: set.kind, exerciseId: set.exercise.id };
  const timer = app.select(selectSetTimer);
  if (timer?.status === "running") {
    const elapsedSec = Math.floor((now - timer.startsAt) / 1000);
    // A tap during the count-in logs nothing.
    if (elapsedSec < 1) return undefined;
    expected.seconds = Math.min(elapsedSec, timer.firstSideSec ?? MAX_HOLD_SEC);
  }
  return { thunk, updateModel: (model) => applyLogSet(model, expected) };
}

/** All but `startWorkout` require a workout in progress. */
export const WORKOUT_COMMANDS = {
  startWorkout: createStartCommand,
  completeSet: createCompleteSetCommand,
  enterAndCompleteSet(context) {
    const { app, random } = context;
    const set = app.select(selectCurrentSet);
    if (!set) return undefined;
    const amount = pickRandom(AMOUNTS, random);
    const values = {
      [set.target.metric === "reps" ? "reps" : "seconds"]: amount,
      weightKg: pickRandom(app.select(selectDial), random),
    };
    void app.dispatch(enterValues(values));
    const entry = app.select(selectSetValues);
    assert.deepEqual(entry, { ...entry, ...values });
    return createCompleteSetCommand(context);
  },
  runTimer({ app }) {
    const timer = app.select(selectSetTimer);
    if (!timer || app.select(selectRest)) return undefined;
    const isRunning = timer.status === "running";
    return { thunk: controlTimer(isRunning ? "sideSwitched" : "timerStarted") };
  },
  skipRest: () => ({
    thunk: skipRest(),
    updateModel: applyActiveWrite,
  }),
  setRestLength: ({ random }) => ({
    thunk: setRestLength(pickRandom([0, 45, 999], random)),
    updateModel: applyActiveWrite,
  }),
  checkRest: () => ({ thunk: checkRest() }),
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

import assert from "node:assert/strict";
import type { ExerciseTraits } from "../../src/catalog/exercises";
import {
  readWorkoutReport,
  type WorkoutReport,
} from "../../src/db/history/reports";
import { logPastWorkout } from "../../src/store/history/journalThunks";
import { saveCustomExercise } from "../../src/store/library/thunks";
import type { ProfileAnswers } from "../../src/store/profile/thunks";
import {
  saveWorkout,
  startWorkout,
} from "../../src/store/workout/lifecycleThunks";
import {
  EMPTY_WORKOUT_DRAFT,
  type WorkoutDraft,
} from "../../src/store/templates/workoutDraft";
import { DAY, MINUTE } from "../../src/training/dates";
import { createTemplateItem } from "../../src/training/templates/templates";
import type { TypedSet } from "../../src/training/history/pastWorkouts";
import type { LocalDay } from "../../src/training/types";
import { launchTestApp, type TestApp } from "./testApp";
import { createExercise } from "./testExercises";
import type { TestServices } from "./testServices";

export const DEFAULT_EXERCISE_ID = "floor-press";

export type TestSet = Omit<TypedSet, "id">;

export function createSet(
  reps: number,
  weightKg: number,
  exerciseId: string = DEFAULT_EXERCISE_ID,
): TestSet {
  return {
    reps,
    seconds: null,
    weightKg,
    exerciseId,
    kind: "working",
    rpe: null,
    supersetId: null,
  };
}

export function createTimedSet(
  seconds: number,
  weightKg: number,
  exerciseId: string,
): TestSet {
  return { ...createSet(0, weightKg, exerciseId), seconds };
}

/** A `TestApp` that builds its history from explicit lists of sets. */
export interface JournalFixture
  extends TestApp, Pick<TestServices, "sql" | "clock"> {
  /** Starts a workout, logs `sets` one minute apart (snapped to the dial), and returns its id. */
  logActiveWorkout(
    sets: TestSet[],
    workoutDraft?: Partial<WorkoutDraft>,
  ): Promise<string>;
  /** Also saves the workout, and advances the clock by one day. */
  logSavedWorkout(
    sets: TestSet[],
    workoutDraft?: Partial<WorkoutDraft>,
  ): Promise<string>;
  /** Saves `sets` exactly as given, as a workout at 18:00 on `day`, and returns its id. */
  enterWorkout(day: LocalDay, sets: TestSet[]): Promise<string>;
  /** Saves a custom exercise named `id`. By default it is done for reps at bodyweight. */
  addExercise(id: string, traits?: Partial<ExerciseTraits>): Promise<unknown>;
  readReport(workoutId: string): Promise<WorkoutReport>;
}

export async function createJournalFixture(
  profile?: ProfileAnswers,
): Promise<JournalFixture> {
  const app = await launchTestApp(profile);
  const { sql, clock } = app.services;

  async function logActiveWorkout(
    sets: TestSet[],
    workoutDraft?: Partial<WorkoutDraft>,
  ): Promise<string> {
    const items = sets.map(({ exerciseId }) =>
      createTemplateItem(exerciseId, 1),
    );
    await app.dispatch(
      startWorkout({ ...EMPTY_WORKOUT_DRAFT, items, ...workoutDraft }),
    );
    for (const { reps, weightKg } of sets) {
      clock.advance(MINUTE);
      await app.logSet({ reps, weightKg });
    }
    return app.getActiveWorkout().workout.id;
  }

  return {
    ...app,
    sql,
    clock,
    logActiveWorkout,
    async logSavedWorkout(sets, workoutDraft) {
      const workoutId = await logActiveWorkout(sets, workoutDraft);
      await app.dispatch(saveWorkout());
      clock.advance(DAY);
      return workoutId;
    },
    async enterWorkout(day, sets) {
      const id = app.services.newId();
      const typedSets = sets.map((set) => ({
        ...set,
        id: app.services.newId(),
      }));
      await app.dispatch(
        logPastWorkout({ id, day, hour: 18, minutes: 45, sets: typedSets }),
      );
      return id;
    },
    addExercise: (id, traits) =>
      app.dispatch(saveCustomExercise(createExercise(id, { id, ...traits }))),
    async readReport(workoutId) {
      const report = await readWorkoutReport(sql, workoutId);
      assert(report, `No workout has id ${workoutId}.`);
      return report;
    },
  };
}

import assert from "node:assert/strict";
import { readWorkoutReport, type WorkoutReport } from "../../src/db/reports";
import type { ProfileAnswers } from "../../src/store/setup/thunks";
import { saveWorkout, startWorkout } from "../../src/store/workout/lifeThunks";
import { EMPTY_OUTLINE, type Outline } from "../../src/store/workout/outline";
import { DAY, MINUTE } from "../../src/training/dates";
import { trainerItem } from "../../src/training/templates";
import type { Lift } from "../../src/training/types";
import { launchTestApp, type TestApp } from "./testApp";
import type { TestServices } from "./testServices";

export const DEFAULT_EXERCISE_ID = "floor-press";

export interface TestSet extends Lift {
  exerciseId: string;
}

export function createSet(
  reps: number,
  weightKg: number,
  exerciseId: string = DEFAULT_EXERCISE_ID,
): TestSet {
  return { reps, weightKg, exerciseId };
}

/** A `TestApp` that builds its history from explicit lists of sets. */
export interface JournalFixture
  extends TestApp, Pick<TestServices, "sql" | "clock"> {
  /** Starts a workout, logs `sets` one minute apart (snapped to the dial), and returns its id. */
  logLiveWorkout(sets: TestSet[], outline?: Partial<Outline>): Promise<string>;
  /** Also saves the workout, and advances the clock by one day. */
  logSavedWorkout(sets: TestSet[], outline?: Partial<Outline>): Promise<string>;
  readReport(workoutId: string): Promise<WorkoutReport>;
}

export async function createJournalFixture(
  profile?: ProfileAnswers,
): Promise<JournalFixture> {
  const app = await launchTestApp(profile);
  const { sql, clock } = app.services;

  async function logLiveWorkout(
    sets: TestSet[],
    outline?: Partial<Outline>,
  ): Promise<string> {
    const items = sets.map(({ exerciseId }) => trainerItem(exerciseId, 1));
    await app.dispatch(startWorkout({ ...EMPTY_OUTLINE, items, ...outline }));
    for (const { reps, weightKg } of sets) {
      clock.advance(MINUTE);
      await app.logSet({ reps, weightKg });
    }
    return app.getLiveWorkout().workout.id;
  }

  return {
    ...app,
    sql,
    clock,
    logLiveWorkout,
    async logSavedWorkout(sets, outline) {
      const workoutId = await logLiveWorkout(sets, outline);
      await app.dispatch(saveWorkout());
      clock.advance(DAY);
      return workoutId;
    },
    async readReport(workoutId) {
      const report = await readWorkoutReport(sql, workoutId);
      assert(report, `No workout has id ${workoutId}.`);
      return report;
    },
  };
}
